import {
  applyItemEdits,
  CALENDAR_ITEM_KINDS,
  calendarItemSchema,
  MAX_ITEM_TITLE_LENGTH,
} from '@dostika/domain/calendarItems';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getNextFullHour } from '../../../components/DateTimeField';
import FormTextField from '../../../components/FormTextField';
import RecordForm from '../../../components/RecordForm';
import RecordLoadScreen from '../../../components/RecordLoadScreen';
import SegmentedControl from '../../../components/SegmentedControl';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useLiveForm } from '../../../hooks/useLiveForm';
import { useQueuedSave } from '../../../hooks/useQueuedSave';
import { saveCalendarItem } from '../../../store/calendar/calendarThunks';
import ItemContactField from '../components/ItemContactField';
import ScheduleFields from '../components/ScheduleFields';

const DEFAULT_DURATION_MS = 30 * 60 * 1000;
const DEFAULT_REMINDER_MIN = 15;

function createFormValues(item, defaultStart) {
  const { kind = 'appointment', start = defaultStart, reminderMin = DEFAULT_REMINDER_MIN } = item;
  return {
    kind,
    title: item.title ?? '',
    start,
    end: item.end ?? start + DEFAULT_DURATION_MS,
    contactId: item.contactId ?? null,
    contactName: item.contactName ?? '',
    reminderMin,
    note: item.note ?? '',
  };
}

function ItemForm({ item }) {
  const { t } = useTranslation();
  const [defaultStart] = useState(() => getNextFullHour(Date.now()));
  const { control, handleSubmit, formState } = useLiveForm(calendarItemSchema, createFormValues(item, defaultStart));
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const saving = useQueuedSave((values) => saveCalendarItem(applyItemEdits(item, values)));

  return (
    <RecordForm
      title={item.id ? t(`calendar.editTitles.${kind}`) : t(`calendar.newTitles.${kind}`)}
      saving={saving}
      isDirty={formState.isDirty && !saving.isSaved}
      onSubmit={handleSubmit(saving.runAction)}
    >
      <SegmentedControl
        options={CALENDAR_ITEM_KINDS.map((value) => ({ value, label: t(`calendar.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('calendar.titleField')}
        autoFocus={!item.id}
        maxLength={MAX_ITEM_TITLE_LENGTH}
      />
      <ScheduleFields control={control} isAppointment={kind === 'appointment'} />
      <ItemContactField control={control} />
      <FormTextField multiline control={control} name="note" label={t('wrapUp.noteField')} />
    </RecordForm>
  );
}

/** Edits `itemId`, or creates an item with the given `start`, `contactId` and `contactName`. */
export default function CalendarItemFormScreen({ route }) {
  const { itemId, ...newItem } = route.params;
  const query = useLiveDocument('calendarItems', itemId);
  return itemId && !query.document ? <RecordLoadScreen query={query} /> : <ItemForm item={query.document ?? newItem} />;
}
