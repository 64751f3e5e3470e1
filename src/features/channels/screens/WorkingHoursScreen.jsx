import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import RecordForm from '../../../components/RecordForm';
import RowGroup from '../../../components/RowGroup';
import SwitchRow from '../../../components/SwitchRow';
import TimeZoneField from '../../../components/TimeZoneField';
import { useTimeZones } from '../../../hooks/useTimeZones';
import { useFormatters } from '../../../i18n/useFormatters';
import ClosedDatesField from '../components/ClosedDatesField';
import DayHours from '../components/DayHours';
import { useSettingsForm } from '../hooks/useSettingsForm';
import { DEFAULT_WORKING_HOURS, listWeekdays } from '../shifts';

export default function WorkingHoursScreen({ channel }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const timeZones = useTimeZones();
  const { control, formProps } = useSettingsForm(channel, {
    workingHours: channel.workingHours,
    timeZone: channel.timeZone,
    closedDates: channel.closedDates,
  });
  const { value: timeZone, onChange: setTimeZone } = useController({ control, name: 'timeZone' }).field;
  const { value: workingHours, onChange: setWorkingHours } = useController({ control, name: 'workingHours' }).field;
  const [previousHours, setPreviousHours] = useState(DEFAULT_WORKING_HOURS);
  const isAlwaysOpen = workingHours.length === 0;

  function changeAlwaysOpen(shouldBeAlwaysOpen) {
    if (shouldBeAlwaysOpen) {
      setPreviousHours(workingHours);
    }
    setWorkingHours(shouldBeAlwaysOpen ? [] : previousHours);
  }

  return (
    <RecordForm title={t('workingHours.title')} {...formProps}>
      <TimeZoneField timeZones={timeZones} value={timeZone} onChange={setTimeZone} />
      <ClosedDatesField control={control} />
      <RowGroup label={t('workingHours.weekly')}>
        <SwitchRow title={t('workingHours.alwaysOpen')} isOn={isAlwaysOpen} onChange={changeAlwaysOpen} />
        {!isAlwaysOpen &&
          listWeekdays(formatters).map(({ day, name }) => (
            <DayHours key={day} day={day} name={name} workingHours={workingHours} onChange={setWorkingHours} />
          ))}
      </RowGroup>
    </RecordForm>
  );
}
