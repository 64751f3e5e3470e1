import { cacheLoaded } from '../documents/documentsSlice';

const REWRITE_INTERVAL_MS = 60000;

/** Loads the lists, which the first screen needs. */
export function loadCachedLists() {
  return async (dispatch, getState, { documentCache }) => {
    dispatch(cacheLoaded(await documentCache.readTopLevelCollections()));
  };
}

/** Starts loading the threads, which are most of the cache. `sessionServices.threadLoad` resolves when it is done. */
export function loadCachedThreads() {
  return (dispatch, getState, { documentCache, sessionServices }) => {
    const { session } = getState();
    sessionServices.threadLoad = documentCache.readSubcollections().then((collections) => {
      if (getState().session === session) {
        dispatch(cacheLoaded(collections));
      }
    });
  };
}

/** Fills a rebuilt cache from the store. A cache that keeps failing, as on a full disk, is retried once a minute. */
export function rewriteCache() {
  return (dispatch, getState, { documentCache, sessionServices }) => {
    if (Date.now() - (sessionServices.cacheRewrittenAt ?? 0) < REWRITE_INTERVAL_MS) {
      return;
    }
    sessionServices.cacheRewrittenAt = Date.now();
    for (const [collectionPath, documentsById] of Object.entries(getState().documents.collections)) {
      documentCache.writeDocuments(collectionPath, Object.values(documentsById));
    }
  };
}
