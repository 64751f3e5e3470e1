import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import { evaluateQuery } from '../../services/queryEvaluation';
import { selectOutboxEntries } from '../outbox/outboxSlice';
import { applyOwnerWrites } from './applyOwnerWrites';

const EMPTY_COLLECTION = {};
const SHARED_SELECTOR_COUNT = 20;
const applyOwnerWritesOnce = weakMapMemoize(applyOwnerWrites);

/** Returns the documents of a collection, by id, as the server last reported them. */
export function selectStoredCollection(state, collectionPath) {
  return state.documents.collections[collectionPath] ?? EMPTY_COLLECTION;
}

/** Returns the loaded documents of a collection, by id, with the user's unsent changes. */
export function selectCollection(state, collectionPath) {
  const documentsById = selectStoredCollection(state, collectionPath);
  const outboxEntries = selectOutboxEntries(state);
  // Memoizing every call would keep an entry for each thread that was ever opened.
  return outboxEntries.length === 0
    ? documentsById
    : applyOwnerWritesOnce(documentsById, outboxEntries, collectionPath);
}

export function selectDocument(state, collectionPath, id) {
  return selectCollection(state, collectionPath)[id];
}

export function selectHasDocumentListener(state, collectionPath, id) {
  return `${collectionPath}/${id}` in state.documents.listenerCountsByPath;
}

// `shallowEqual` would first convert every index of both arrays to a string.
function hasSameDocuments(first, second) {
  return first.length === second.length && first.every((document, index) => document === second[index]);
}

function createQuerySelector(definitionJson) {
  const definition = JSON.parse(definitionJson);
  return createSelector(
    [(state) => selectCollection(state, definition.collectionPath)],
    (documentsById) => evaluateQuery(documentsById, definition),
    { memoize: lruMemoize, argsMemoize: lruMemoize, memoizeOptions: { resultEqualityCheck: hasSameDocuments } },
  );
}

const getSharedSelector = lruMemoize(createQuerySelector, { maxSize: SHARED_SELECTOR_COUNT });

/** Returns a selector that evaluates a query definition over the loaded documents. Equal definitions share one. */
export function getQuerySelector(definition) {
  return getSharedSelector(JSON.stringify(definition));
}
