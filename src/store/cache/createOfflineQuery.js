const OFFLINE_DOCUMENT_COUNT = 200;

/** Returns the definition of a collection's most recently changed documents. */
export function createOfflineQuery(collectionPath, { filters = [], limit = OFFLINE_DOCUMENT_COUNT } = {}) {
  return { collectionPath, filters, orderBy: [['updatedAt', 'desc']], limit };
}
