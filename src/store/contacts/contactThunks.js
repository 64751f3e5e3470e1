import { documentsRemoved } from '../documents/documentsSlice';
import { runOperation } from '../operations/runOperation';
import { enqueueOwnerWrite } from '../outbox/outboxThunks';
import { selectUserId } from '../session/sessionSlice';

export function createContact(contactId, fields) {
  return runOperation('createContact', { contactId, ...fields });
}

export function updateContact(contactId, changes) {
  return runOperation('updateContact', { contactId, changes });
}

export function createCompany(companyId, fields) {
  return runOperation('createCompany', { companyId, ...fields });
}

export function updateCompany(companyId, changes) {
  return runOperation('updateCompany', { companyId, changes });
}

// The detail screen can close, and stop its listener, before that listener reports the deletion.
export function deleteContact(contactId) {
  return async (dispatch) => {
    await dispatch(runOperation('deleteContact', { contactId }));
    dispatch(documentsRemoved({ collectionPath: 'contacts', ids: [contactId] }));
  };
}

export function mergeContacts(input) {
  return async (dispatch) => {
    await dispatch(runOperation('mergeContacts', input));
    dispatch(documentsRemoved({ collectionPath: 'contacts', ids: [input.duplicateId] }));
  };
}

export function deleteCompany(companyId) {
  return async (dispatch) => {
    await dispatch(runOperation('deleteCompany', { companyId }));
    dispatch(documentsRemoved({ collectionPath: 'companies', ids: [companyId] }));
  };
}

/** `input` is `{ contactId or companyId, kind, cursor }`. */
export function fetchTimelinePage(input) {
  return runOperation('listTimelineEntries', input);
}

/** Queues a note. One without an `id` is new. */
export function saveContactNote({ id, contactId, body, createdAt = Date.now() }) {
  return (dispatch, getState, { generateId }) =>
    dispatch(
      enqueueOwnerWrite({
        collectionPath: 'contactNotes',
        id: id ?? generateId(),
        fields: { contactId, authorId: selectUserId(getState()), body, createdAt },
        summary: body,
      }),
    );
}

export function deleteContactNote(id) {
  return enqueueOwnerWrite({ collectionPath: 'contactNotes', id, fields: null });
}
