import { REMINDER_MINUTES } from '@dostika/domain/calendarItems';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';
import DateTimeField from '../../../components/DateTimeField';
import OptionSheet from '../../../components/OptionSheet';
import SelectField from '../../../components/SelectField';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useNow } from '../../../hooks/useNow';
import { usePlatformAdapters } from '../../../hooks/usePlatformAdapters';
import { getReminderLabel } from '../itemLabels';

/** The start, end and reminder fields of the item form. */
export default function ScheduleFields({ control, isAppointment }) {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatformAdapters();
  const notificationPermission = useNotificationPermission();
  const now = useNow();
  const { value: start, onChange: setStart } = useController({ control, name: 'start' }).field;
  const { value: reminderMin, onChange: setReminderMin } = useController({ control, name: 'reminderMin' }).field;
  const {
    field: { value: end, onChange: setEnd },
    fieldState: { error: endError },
  } = useController({ control, name: 'end' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // Moving the start keeps the duration.
  function moveStart(nextStart) {
    setStart(nextStart);
    setEnd(end > start ? nextStart + end - start : end);
  }

  return (
    <>
      <DateTimeField
        Picker={DateTimePicker}
        label={isAppointment ? t('calendar.start') : t('calendar.due')}
        value={start}
        now={now}
        onChange={moveStart}
      />
      {isAppointment && (
        <DateTimeField
          Picker={DateTimePicker}
          label={t('calendar.end')}
          value={end}
          now={now}
          errorText={endError && t(`validation.${endError.message}`)}
          onChange={setEnd}
        />
      )}
      <SelectField
        label={t('calendar.reminder')}
        icon="notifications-outline"
        valueText={getReminderLabel(t, reminderMin)}
        onPress={() => setIsSheetOpen(true)}
      />
      {reminderMin !== null && notificationPermission.areNotificationsOff && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          message={t('calendar.notificationsOff')}
          action={{ label: t('notifications.turnOn'), onPress: notificationPermission.enableNotifications }}
        />
      )}
      {isSheetOpen && (
        <OptionSheet
          title={t('calendar.reminder')}
          options={[null, ...REMINDER_MINUTES].map((value) => ({ value, label: getReminderLabel(t, value) }))}
          value={reminderMin}
          onChange={setReminderMin}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
