import { reportError } from '../../services/reportError';
import { documentsReceived } from '../documents/documentsSlice';
import { selectQueueEntries } from './outboxSlice';
import { removeOutboxEntry } from './outboxThunks';

// The server withdraws a pending message when the provider throttles it, so only a later status confirms one.
function isConfirmedBy(entry, documents) {
  return documents.some(({ id, deliveryStatus }) => id === entry.id && deliveryStatus !== 'pending');
}

/** Middleware: removes an outbox entry once its document arrives, even when the operation's response was lost. */
export function confirmOutboxEntries({ dispatch, getState }) {
  return (next) => (action) => {
    const result = next(action);
    if (documentsReceived.match(action)) {
      selectQueueEntries(getState(), action.payload.collectionPath)
        .filter((entry) => isConfirmedBy(entry, action.payload.documents))
        .forEach((entry) => dispatch(removeOutboxEntry(entry.id)).catch(reportError));
    }
    return result;
  };
}
