import { selectStoredCollection } from '../documents/documentSelectors';
import { documentsReceived, documentsRemoved } from '../documents/documentsSlice';
import { selectUserId } from '../session/sessionSlice';

/** Mirrors the store's documents in the cache, writing only the rows that changed. */
export function createCacheMiddleware(documentCache) {
  return ({ getState }) =>
    (next) =>
    (action) => {
      if (documentsRemoved.match(action)) {
        documentCache.deleteDocuments(action.payload.collectionPath, action.payload.ids);
      }
      if (!documentsReceived.match(action)) {
        return next(action);
      }
      // A response can arrive after sign-out, and must reach neither the store nor the cache.
      if (selectUserId(getState()) === null) {
        return action;
      }

      const { collectionPath, documents } = action.payload;
      const previousDocuments = selectStoredCollection(getState(), collectionPath);
      const result = next(action);
      const storedDocuments = selectStoredCollection(getState(), collectionPath);
      const changedDocuments = documents.filter(({ id }) => storedDocuments[id] !== previousDocuments[id]);
      if (changedDocuments.length > 0) {
        documentCache.writeDocuments(collectionPath, changedDocuments);
      }
      return result;
    };
}
