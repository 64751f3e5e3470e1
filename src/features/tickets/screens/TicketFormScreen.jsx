import { MAX_SUBJECT_LENGTH, TICKET_FIELD_SCHEMAS } from '@dostika/domain/tickets';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import * as z from 'zod/mini';

import FormTextField from '../../../components/FormTextField';
import RecordForm from '../../../components/RecordForm';
import RecordLoadScreen from '../../../components/RecordLoadScreen';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useSaveRecord } from '../../../hooks/useSaveRecord';
import { selectUserId } from '../../../store/session/sessionSlice';
import { createTicket, updateTicket } from '../../../store/tickets/ticketThunks';
import NewTicketFields from '../components/NewTicketFields';

const ticketSchema = z.object(TICKET_FIELD_SCHEMAS);

function TicketForm({ ticket }) {
  const { t } = useTranslation();
  const { id, conversationId, callId } = ticket;
  const { control, handleSubmit, formState } = useForm({ resolver: zodResolver(ticketSchema), defaultValues: ticket });
  const saving = useSaveRecord({
    recordId: id,
    initialFields: ticket,
    createRecord: (ticketId, fields) => createTicket(ticketId, { ...fields, conversationId, callId }),
    updateRecord: updateTicket,
    getDetailRoute: (ticketId) => ({ name: 'Ticket', params: { ticketId } }),
  });

  return (
    <RecordForm
      title={id ? t('tickets.edit') : t('tickets.new')}
      saving={saving}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(saving.runAction)}
    >
      <FormTextField
        control={control}
        name="subject"
        label={t('tickets.subject')}
        autoFocus={ticket.subject === ''}
        maxLength={MAX_SUBJECT_LENGTH}
      />
      <FormTextField multiline control={control} name="description" label={t('tickets.description')} />
      {!id && <NewTicketFields control={control} />}
    </RecordForm>
  );
}

/** Edits the text of `ticketId`, or creates a ticket from the given contact, conversation or call. */
export default function TicketFormScreen({ route }) {
  const { ticketId, contactId = null, conversationId, callId, subject } = route.params ?? {};
  const userId = useSelector(selectUserId);
  const query = useLiveDocument('tickets', ticketId);

  if (ticketId && !query.document) {
    return <RecordLoadScreen query={query} />;
  }
  const newTicket = {
    subject: subject ?? '',
    description: '',
    priority: 'normal',
    assigneeId: userId,
    dueAt: null,
    contactId,
    conversationId,
    callId,
  };
  return <TicketForm ticket={query.document ?? newTicket} />;
}
