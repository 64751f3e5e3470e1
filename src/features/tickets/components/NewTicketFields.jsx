import { TICKET_PRIORITIES } from '@dostika/domain/tickets';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import DateTimeField from '../../../components/DateTimeField';
import SelectField from '../../../components/SelectField';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useNow } from '../../../hooks/useNow';
import { usePlatformAdapters } from '../../../hooks/usePlatformAdapters';
import { SPACING } from '../../../theme/metrics';
import { useAssigneeName } from '../hooks/useAssigneeName';
import { PRIORITY_ICONS } from '../priorityIcons';
import AssigneeSheet from './AssigneeSheet';
import TicketContactSheet from './TicketContactSheet';

/** The properties of a new ticket. An existing ticket changes them on its detail screen. */
export default function NewTicketFields({ control }) {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatformAdapters();
  const now = useNow();
  const { value: priority, onChange: setPriority } = useController({ control, name: 'priority' }).field;
  const { value: contactId, onChange: setContactId } = useController({ control, name: 'contactId' }).field;
  const { value: assigneeId, onChange: setAssigneeId } = useController({ control, name: 'assigneeId' }).field;
  const { value: dueAt, onChange: setDueAt } = useController({ control, name: 'dueAt' }).field;
  const contact = useLiveDocument('contacts', contactId).document;
  const assigneeName = useAssigneeName(assigneeId);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <View>
        <AppText size="label" weight="medium" color="textSecondary">
          {t('tickets.priority')}
        </AppText>
        <View style={styles.priorities}>
          {TICKET_PRIORITIES.map((value) => (
            <Chip
              key={value}
              icon={PRIORITY_ICONS[value]}
              label={t(`tickets.priorities.${value}`)}
              isActive={value === priority}
              onPress={() => setPriority(value)}
            />
          ))}
        </View>
      </View>
      <SelectField
        label={t('tickets.contact')}
        icon="person-outline"
        valueText={contactId && (contact?.name || t('common.unnamedCustomer'))}
        placeholder={t('tickets.none')}
        onPress={() => setOpenSheet('contact')}
        onClear={() => setContactId(null)}
      />
      <SelectField
        label={t('tickets.assignee')}
        icon="person-circle-outline"
        valueText={assigneeName}
        onPress={() => setOpenSheet('assignee')}
      />
      <DateTimeField
        Picker={DateTimePicker}
        label={t('tickets.dueDate')}
        value={dueAt}
        now={now}
        placeholder={t('tickets.none')}
        onChange={setDueAt}
        onClear={() => setDueAt(null)}
      />
      {openSheet === 'contact' && <TicketContactSheet onSelect={({ id }) => setContactId(id)} onClose={closeSheet} />}
      {openSheet === 'assignee' && <AssigneeSheet value={assigneeId} onChange={setAssigneeId} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  priorities: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
