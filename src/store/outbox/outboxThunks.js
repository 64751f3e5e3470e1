import { createOutbox } from '../../services/outbox/createOutbox';
import { reportError } from '../../services/reportError';
import { RequestError } from '../../services/RequestError';
import { createRecordStorage } from '../../services/storage/userStorage';
import { selectDocument } from '../documents/documentSelectors';
import { assertOnline } from '../operations/runOperation';
import { selectUserId } from '../session/sessionSlice';
import { listEntryAttachments } from './entryUploads';
import { outboxChanged, selectQueueEntries } from './outboxSlice';
import { sendOutboxEntry } from './sendOutboxEntry';

const QUEUE_POLL_INTERVAL_MS = 50;

export function openOutbox(userId) {
  return async (dispatch, getState, { keyValueStorage, attachmentFiles, sessionServices }) => {
    const outbox = await createOutbox({
      recordStorage: createRecordStorage(keyValueStorage, userId, 'outbox'),
      sendEntry: (entry) => dispatch(sendOutboxEntry(entry)),
      onEntriesChange(entries) {
        // A request can finish after its session has ended.
        if (sessionServices.outbox === outbox && selectUserId(getState()) === userId) {
          dispatch(outboxChanged(entries));
        }
      },
    });
    sessionServices.outbox = outbox;
    sessionServices.uploadControllers = new Map();
    dispatch(outboxChanged(outbox.getEntries()));

    // A sent file stays until now, because its bubble may still be showing it.
    const queuedAttachments = outbox.getEntries().flatMap(listEntryAttachments);
    await attachmentFiles.removeImportedFiles({ exceptIds: queuedAttachments.map(({ id }) => id) }).catch(reportError);
  };
}

export function setOutboxOnline(isOnline) {
  return (dispatch, getState, { sessionServices }) => sessionServices.outbox.setOnline(isOnline);
}

/**
 * Queues an idempotent operation that creates `document` in `collectionPath` and returns
 * `{ collectionPath, document }`. Screens show the given `document` until the server's replaces it. Each collection is
 * one queue. The document's `attachments`, from `importDraftFiles`, are uploaded first. Resolves once the entry is
 * stored on the phone.
 */
export function enqueueOperation({ operationName, input, collectionPath, document }) {
  return (dispatch, getState, { sessionServices }) =>
    sessionServices.outbox.addEntry({
      kind: 'operation',
      id: document.id,
      queueKey: collectionPath,
      operationName,
      input,
      document,
    });
}

/**
 * Queues a merge of `fields` into a document that the user owns, or its deletion when `fields` is null. Selectors show
 * the change at once. `summary` is the text that identifies it in the list of unsent items.
 */
export function enqueueOwnerWrite({ collectionPath, id, fields, summary }) {
  return (dispatch, getState, { sessionServices, generateId }) =>
    sessionServices.outbox.addEntry({
      kind: 'ownerWrite',
      id: generateId(),
      queueKey: `${collectionPath}/${id}`,
      documentKey: { collectionPath, id },
      // The fields of an update are not a whole document, and are shown only on top of the loaded one.
      isCreation: !selectDocument(getState(), collectionPath, id),
      fields,
      summary,
    });
}

export function retryOutboxEntry(entryId) {
  return (dispatch, getState, { sessionServices }) => sessionServices.outbox.retryEntry(entryId);
}

export function removeOutboxEntry(entryId) {
  return (dispatch, getState, { sessionServices }) => {
    sessionServices.uploadControllers.get(entryId)?.abort();
    return sessionServices.outbox.removeEntry(entryId);
  };
}

/** Resolves when the queue is empty. Rejects when offline, after `timeoutMs`, or when an entry needs Retry or Discard. */
export function waitUntilQueueEmpty(queueKey, { timeoutMs = Infinity } = {}) {
  return async (dispatch, getState) => {
    const deadline = Date.now() + timeoutMs;
    while (selectQueueEntries(getState(), queueKey).length > 0) {
      assertOnline(getState());
      const hasFailedEntry = selectQueueEntries(getState(), queueKey).some(({ status }) => status !== 'pending');
      if (hasFailedEntry || Date.now() > deadline) {
        throw new RequestError('unsent-messages');
      }
      await new Promise((resolve) => setTimeout(resolve, QUEUE_POLL_INTERVAL_MS));
    }
  };
}
