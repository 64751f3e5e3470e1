import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { createDocumentCache } from '../services/cache/createDocumentCache';
import { rewriteCache } from './cache/cacheThunks';
import { createCacheMiddleware } from './cache/createCacheMiddleware';
import { callsSlice } from './calls/callsSlice';
import { deviceSlice } from './device/deviceSlice';
import { documentsSlice } from './documents/documentsSlice';
import { draftsSlice } from './drafts/draftsSlice';
import { inboxSlice } from './inbox/inboxSlice';
import { confirmOutboxEntries } from './outbox/confirmOutboxEntries';
import { outboxSlice } from './outbox/outboxSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { sessionEnded, sessionSlice } from './session/sessionSlice';
import { toastSlice } from './toast/toastSlice';

const reduceSlices = combineSlices(
  callsSlice,
  deviceSlice,
  documentsSlice,
  draftsSlice,
  inboxSlice,
  outboxSlice,
  preferencesSlice,
  sessionSlice,
  toastSlice,
);

// Only the state of the phone itself outlasts a session.
function reduceRootState(state, action) {
  const retainedState = sessionEnded.match(action) ? { device: state.device, preferences: state.preferences } : state;
  return reduceSlices(retainedState, action);
}

/**
 * Thunks receive the platform adapters, and:
 * - `documentCache`: the SQLite copy of the loaded documents.
 * - `activeQueries`: the query definitions that have a listener.
 * - `staleDocuments`: the stored versions that have left a query on the server while they had their own listener.
 * - `sessionServices`: the signed-in user's `outbox`, the `pendingVerification` and the state of the cache tasks.
 */
export function createAppStore(platformAdapters) {
  const documentCache = createDocumentCache(platformAdapters.database, {
    onReset: () => store.dispatch(rewriteCache()),
  });
  const thunkServices = {
    ...platformAdapters,
    documentCache,
    activeQueries: new Set(),
    staleDocuments: new WeakSet(),
    sessionServices: {},
  };
  const store = configureStore({
    reducer: reduceRootState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkServices },
        // Both development checks traverse every loaded document on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(confirmOutboxEntries, createCacheMiddleware(documentCache)),
  });
  return store;
}
