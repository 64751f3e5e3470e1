import { commitOwnedDocument } from '../../services/firebase/writeOwnedDocument';
import { selectStoredCollection } from '../documents/documentSelectors';
import { documentsReceived, documentsRemoved } from '../documents/documentsSlice';
import { getWorkspace } from '../documents/documentThunks';
import { runOperation } from '../operations/runOperation';
import { verifySession } from '../session/sessionEndThunks';
import { uploadEntryAttachments } from './entryUploads';
import { uploadProgressed } from './outboxSlice';

// The server deletes an upload that stays unsent for a week, so a file that it no longer has is uploaded again.
function runOperationWithUploads(entry) {
  return async (dispatch) => {
    async function uploadAndRun() {
      await dispatch(uploadEntryAttachments(entry));
      return dispatch(runOperation(entry.operationName, entry.input));
    }

    try {
      return await uploadAndRun();
    } catch (error) {
      if (error.reason !== 'not-found' || !error.details.attachmentId) {
        throw error;
      }
      dispatch(uploadProgressed({ entryId: entry.id, percentage: 0 }));
      return uploadAndRun();
    }
  };
}

// Each sender stores its result, which closes the gap between the entry's removal and the listener's snapshot.

function sendOperation(entry) {
  return async (dispatch, getState) => {
    const { session } = getState();
    const { collectionPath, document } = await dispatch(runOperationWithUploads(entry));

    const storedDocument = selectStoredCollection(getState(), collectionPath)[document.id];
    const isListenerBehind = !storedDocument || storedDocument.deliveryStatus === 'pending';
    if (isListenerBehind && getState().session === session) {
      dispatch(documentsReceived({ collectionPath, documents: [document] }));
    }
  };
}

function sendOwnerWrite({ documentKey, fields, isCreation }) {
  return async (dispatch, getState, { firebaseClient }) => {
    const { collectionPath, id } = documentKey;
    try {
      await commitOwnedDocument(getWorkspace(getState(), firebaseClient), documentKey, fields);
    } catch (error) {
      if (error.reason === 'permission-denied') {
        await dispatch(verifySession());
      }
      throw error;
    }

    const storedDocument = selectStoredCollection(getState(), collectionPath)[id];
    if (fields === null) {
      dispatch(documentsRemoved({ collectionPath, ids: [id] }));
    } else if (storedDocument || isCreation) {
      dispatch(
        documentsReceived({ collectionPath, documents: [{ updatedAt: Date.now(), ...storedDocument, ...fields, id }] }),
      );
    }
  };
}

const SENDERS_BY_KIND = { operation: sendOperation, ownerWrite: sendOwnerWrite };

export function sendOutboxEntry(entry) {
  return SENDERS_BY_KIND[entry.kind](entry);
}
