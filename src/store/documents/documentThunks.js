import {
  countOnServer,
  readQueryFromServer,
  subscribeToDocument,
  subscribeToQuery,
} from '../../services/firebase/firestoreReads';
import { findStaleIds } from '../../services/queryEvaluation';
import { reportError } from '../../services/reportError';
import { RequestError } from '../../services/RequestError';
import { recordThreadOpened } from '../cache/offlineThreads';
import { verifySession } from '../session/sessionEndThunks';
import { selectWorkspaceId } from '../session/sessionSlice';
import { selectHasDocumentListener, selectStoredCollection } from './documentSelectors';
import { documentListenerAdded, documentListenerRemoved, documentsReceived, documentsRemoved } from './documentsSlice';

/** Returns the `workspace` argument of the Firestore services. */
export function getWorkspace(state, firebaseClient) {
  return { firestore: firebaseClient.firestore, workspaceId: selectWorkspaceId(state) };
}

function handleListenerError(error) {
  return (dispatch) => (error.reason === 'permission-denied' ? dispatch(verifySession()) : reportError(error));
}

// A stale document with its own listener is about to receive its new values, so it stays until that listener stops.
function removeStaleDocuments(collectionPath, staleIds) {
  return (dispatch, getState, { staleDocuments }) => {
    const hasListener = (id) => selectHasDocumentListener(getState(), collectionPath, id);
    const documentsById = selectStoredCollection(getState(), collectionPath);
    staleIds.filter(hasListener).forEach((id) => staleDocuments.add(documentsById[id]));

    const ids = staleIds.filter((id) => !hasListener(id));
    if (ids.length > 0) {
      dispatch(documentsRemoved({ collectionPath, ids }));
    }
  };
}

export function applyQueryResult(definition, result) {
  return (dispatch, getState) => {
    const { collectionPath } = definition;
    if (result.documents.length > 0) {
      dispatch(documentsReceived({ collectionPath, documents: result.documents }));
    }
    const staleIds = findStaleIds(selectStoredCollection(getState(), collectionPath), definition, result);
    dispatch(removeStaleDocuments(collectionPath, staleIds));
  };
}

/** Records that a document's listener has stopped, and removes the document if it is still stale. */
export function releaseDocument({ collectionPath, id }) {
  return (dispatch, getState, { staleDocuments }) => {
    dispatch(documentListenerRemoved(`${collectionPath}/${id}`));
    if (staleDocuments.has(selectStoredCollection(getState(), collectionPath)[id])) {
      dispatch(removeStaleDocuments(collectionPath, [id]));
    }
  };
}

/** Keeps the store current with a query. Returns the function that stops the listener. */
export function watchQuery(definition, { onLoad, onError }) {
  return (dispatch, getState, { firebaseClient, activeQueries }) => {
    // A copy, because two listeners can share one definition object.
    const activeQuery = { ...definition };
    activeQueries.add(activeQuery);
    if (definition.collectionPath.includes('/')) {
      dispatch(recordThreadOpened(definition.collectionPath));
    }
    const unsubscribe = subscribeToQuery(getWorkspace(getState(), firebaseClient), definition, {
      onResult(result) {
        dispatch(applyQueryResult(definition, result));
        if (result.isFromServer) {
          onLoad();
        }
      },
      onError(error) {
        dispatch(handleListenerError(error));
        onError(error);
      },
    });
    return () => {
      unsubscribe();
      activeQueries.delete(activeQuery);
    };
  };
}

/** Reads a query from the server once, stores the result and returns its documents. */
export function fetchQuery(definition) {
  return async (dispatch, getState, { firebaseClient }) => {
    const { session } = getState();
    const result = await readQueryFromServer(getWorkspace(getState(), firebaseClient), definition);
    if (getState().session !== session) {
      throw new RequestError('session-revoked');
    }
    dispatch(applyQueryResult(definition, result));
    return result.documents;
  };
}

/** Keeps the store current with the document `{ collectionPath, id }`. Returns the function that stops the listener. */
export function watchDocument(documentKey, { onLoad, onError } = {}) {
  return (dispatch, getState, { firebaseClient }) => {
    const { collectionPath, id } = documentKey;
    dispatch(documentListenerAdded(`${collectionPath}/${id}`));
    const unsubscribe = subscribeToDocument(getWorkspace(getState(), firebaseClient), documentKey, {
      onResult(document) {
        dispatch(
          document
            ? documentsReceived({ collectionPath, documents: [document] })
            : documentsRemoved({ collectionPath, ids: [id] }),
        );
        onLoad?.();
      },
      onError(error) {
        dispatch(handleListenerError(error));
        onError?.(error);
      },
    });
    return () => {
      unsubscribe();
      dispatch(releaseDocument(documentKey));
    };
  };
}

/** Counts up to the definition's `limit`. */
export function countDocuments(definition) {
  return (dispatch, getState, { firebaseClient }) =>
    countOnServer(getWorkspace(getState(), firebaseClient), definition);
}
