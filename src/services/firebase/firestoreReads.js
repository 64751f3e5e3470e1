import { decodeFields } from '@dostika/domain/documentCodec';
import { getCountFromServer, getDocsFromServer, onSnapshot } from 'firebase/firestore';

import { convertToRequestError, throwRequestError } from '../RequestError';
import { buildFirestoreQuery, getDocumentRef } from './firestoreReferences';

// Without metadata changes, the server's confirmation of a cached result raises no snapshot.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function decodeSnapshot(snapshot) {
  return { ...decodeFields(snapshot.data({ serverTimestamps: 'estimate' })), id: snapshot.id };
}

function getLastId(querySnapshot, { limit }) {
  return querySnapshot.size < limit ? null : querySnapshot.docs.at(-1).id;
}

/**
 * Calls `onResult({ documents, isFromServer })` with the changed documents. A result from the server also has the
 * fields that `findStaleIds` reads: `lastId`, and either all `resultIds` or, while an earlier such result covers its
 * sort range, only `removedIds`.
 */
export function subscribeToQuery(workspace, definition, { onResult, onError }) {
  let wasFromServer = false;
  let previousLastId = null;

  function handleSnapshot(snapshot) {
    const changes = snapshot.docChanges();
    const documents = changes.filter(({ type }) => type !== 'removed').map((change) => decodeSnapshot(change.doc));
    const isFromServer = !snapshot.metadata.fromCache;
    const lastId = getLastId(snapshot, definition);
    const canRangeHaveGrown = lastId === null ? previousLastId !== null : documents.some(({ id }) => id === lastId);
    const membership =
      wasFromServer && !canRangeHaveGrown
        ? { removedIds: changes.filter(({ type }) => type === 'removed').map((change) => change.doc.id) }
        : { resultIds: snapshot.docs.map(({ id }) => id) };
    wasFromServer = isFromServer;
    previousLastId = lastId;
    onResult({ documents, isFromServer, ...(isFromServer && { ...membership, lastId }) });
  }

  return onSnapshot(buildFirestoreQuery(workspace, definition), LISTEN_OPTIONS, handleSnapshot, (error) =>
    onError(convertToRequestError(error)),
  );
}

/** Calls `onResult(document)`, with null only when the server confirms that the document does not exist. */
export function subscribeToDocument(workspace, documentKey, { onResult, onError }) {
  function handleSnapshot(snapshot) {
    if (snapshot.exists()) {
      onResult(decodeSnapshot(snapshot));
    } else if (!snapshot.metadata.fromCache) {
      onResult(null);
    }
  }

  return onSnapshot(getDocumentRef(workspace, documentKey), LISTEN_OPTIONS, handleSnapshot, (error) =>
    onError(convertToRequestError(error)),
  );
}

/** Reads a query once. The result has the shape of a listener's first result from the server. */
export async function readQueryFromServer(workspace, definition) {
  const snapshot = await getDocsFromServer(buildFirestoreQuery(workspace, definition)).catch(throwRequestError);
  const documents = snapshot.docs.map(decodeSnapshot);
  return { documents, resultIds: documents.map(({ id }) => id), lastId: getLastId(snapshot, definition) };
}

export async function countOnServer(workspace, definition) {
  const snapshot = await getCountFromServer(buildFirestoreQuery(workspace, definition)).catch(throwRequestError);
  return snapshot.data().count;
}
