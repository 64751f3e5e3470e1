import { canEditTicket, canReassignTicket, isTicketOverdue } from '@dostika/domain/tickets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import FieldCard from '../../../components/FieldCard';
import TicketStatusPill from '../../../components/TicketStatusPill';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { updateTicket } from '../../../store/tickets/ticketThunks';
import { useAssigneeName } from '../hooks/useAssigneeName';
import { useDueTimeFormatter } from '../hooks/useDueTimeFormatter';
import PropertyEditor from './PropertyEditor';
import PropertyRow from './PropertyRow';

// Each property saves on its own, so that a slow save does not block the next edit.
function EditableProperty({ ticket, field, now, ...rowProps }) {
  const dispatch = useDispatch();
  const [isEditing, setIsEditing] = useState(false);
  const saving = useAsyncAction((value) => dispatch(updateTicket(ticket.id, { [field]: value })));

  return (
    <>
      <PropertyRow isPending={saving.isPending} onPress={() => setIsEditing(true)} {...rowProps} />
      {isEditing && !saving.isPending && (
        <PropertyEditor
          field={field}
          title={rowProps.label}
          value={ticket[field]}
          now={now}
          onChange={saving.runAction}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

export default function TicketProperties({ ticket, user, now }) {
  const { t } = useTranslation();
  const formatDueTime = useDueTimeFormatter(now);
  const { status, priority, assigneeId, contactName, dueAt } = ticket;
  const assigneeName = useAssigneeName(assigneeId);
  const isOverdue = isTicketOverdue(ticket, now);
  const sharedProps = { ticket, now, isDisabled: !canEditTicket(user, ticket) };

  return (
    <FieldCard>
      <EditableProperty
        {...sharedProps}
        field="status"
        icon="ellipse-outline"
        label={t('tickets.status')}
        valueText={t(`tickets.statuses.${status}`)}
      >
        <TicketStatusPill status={status} />
      </EditableProperty>
      <EditableProperty
        {...sharedProps}
        field="priority"
        icon="flag-outline"
        label={t('tickets.priority')}
        valueText={t(`tickets.priorities.${priority}`)}
        isAlert={priority === 'urgent'}
      />
      <EditableProperty
        {...sharedProps}
        field="assigneeId"
        icon="person-circle-outline"
        label={t('tickets.assignee')}
        valueText={assigneeName}
        isDisabled={!canReassignTicket(user, ticket)}
      />
      <EditableProperty
        {...sharedProps}
        field="dueAt"
        icon={isOverdue ? 'alert-circle-outline' : 'calendar-outline'}
        label={t('tickets.dueDate')}
        valueText={dueAt === null ? t('tickets.none') : formatDueTime(dueAt)}
        isAlert={isOverdue}
      />
      <EditableProperty
        {...sharedProps}
        field="contactId"
        icon="person-outline"
        label={t('tickets.contact')}
        valueText={contactName || t('tickets.none')}
      />
    </FieldCard>
  );
}
