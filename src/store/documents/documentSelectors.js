import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { evaluateQuery } from '../../services/queryEvaluation';

const EMPTY_COLLECTION = {};

/** Returns the loaded documents of a collection, by id. */
export function selectCollection(state, collectionPath) {
  return state.documents.collections[collectionPath] ?? EMPTY_COLLECTION;
}

export function selectDocument(state, collectionPath, id) {
  return selectCollection(state, collectionPath)[id];
}

export function selectHasDocumentListener(state, collectionPath, id) {
  return `${collectionPath}/${id}` in state.documents.listenerCountsByPath;
}

/** Returns a selector that evaluates a query definition over the loaded documents. */
export function createQuerySelector(definition) {
  return createSelector(
    [(state) => selectCollection(state, definition.collectionPath)],
    (documentsById) => evaluateQuery(documentsById, definition),
    { memoize: lruMemoize, argsMemoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
}
