import { listNextStatuses, TICKET_PRIORITIES } from '@dostika/domain/tickets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getNextFullHour } from '../../../components/DateTimeField';
import ListRow from '../../../components/ListRow';
import OptionSheet from '../../../components/OptionSheet';
import Sheet from '../../../components/Sheet';
import { usePlatformAdapters } from '../../../hooks/usePlatformAdapters';
import { PRIORITY_ICONS } from '../priorityIcons';
import AssigneeSheet from './AssigneeSheet';
import TicketContactSheet from './TicketContactSheet';

function DueDateEditor({ title, value, now, onChange, onClose }) {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatformAdapters();
  const [isPicking, setIsPicking] = useState(value === null);

  function removeDueDate() {
    onClose();
    onChange(null);
  }

  if (isPicking) {
    return (
      <DateTimePicker
        title={title}
        mode="datetime"
        value={value ?? getNextFullHour(now)}
        onChange={onChange}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <ListRow icon="calendar-outline" title={t('tickets.changeDueDate')} onPress={() => setIsPicking(true)} />
      <ListRow icon="close-circle-outline" title={t('tickets.removeDueDate')} onPress={removeDueDate} />
    </Sheet>
  );
}

/** The sheet that chooses a new value of a ticket's `field`. Takes `{ title, value, onChange, onClose }`. */
export default function PropertyEditor({ field, now, ...props }) {
  const { t } = useTranslation();
  const { value, onChange, onClose } = props;

  switch (field) {
    case 'status': {
      const options = [value, ...listNextStatuses(value)].map((status) => ({
        value: status,
        label: t(`tickets.statuses.${status}`),
        subtitle: t(`tickets.statusHints.${status}`),
      }));
      return <OptionSheet options={options} {...props} />;
    }
    case 'priority': {
      const options = TICKET_PRIORITIES.map((priority) => ({
        value: priority,
        label: t(`tickets.priorities.${priority}`),
        icon: PRIORITY_ICONS[priority],
      }));
      return <OptionSheet options={options} {...props} />;
    }
    case 'assigneeId':
      return <AssigneeSheet {...props} />;
    case 'dueAt':
      return <DueDateEditor now={now} {...props} />;
    case 'contactId':
      return (
        <TicketContactSheet
          canClear={value !== null}
          onSelect={(contact) => onChange(contact?.id ?? null)}
          onClose={onClose}
        />
      );
    default:
      throw new RangeError(`Ticket field ${field} has no editor`);
  }
}
