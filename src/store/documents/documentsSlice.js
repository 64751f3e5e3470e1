import { createSlice, original } from '@reduxjs/toolkit';
import isDeepEqual from 'fast-deep-equal';

/** Holds every Firestore document that the app has loaded, by collection path and id. */
export const documentsSlice = createSlice({
  name: 'documents',
  initialState: { collections: {}, listenerCountsByPath: {} },
  reducers: {
    documentsReceived(state, { payload: { collectionPath, documents } }) {
      // Several listeners can report one change. An equal document keeps its identity, so nothing renders again.
      const storedDocuments = original(state).collections[collectionPath];
      for (const document of documents) {
        if (!isDeepEqual(storedDocuments?.[document.id], document)) {
          state.collections[collectionPath] ??= {};
          state.collections[collectionPath][document.id] = document;
        }
      }
    },
    documentsRemoved(state, { payload: { collectionPath, ids } }) {
      const storedDocuments = original(state).collections[collectionPath] ?? {};
      ids.forEach((id) => delete state.collections[collectionPath]?.[id]);
      // Eviction removes a whole thread at once.
      if (ids.length > 1 && Object.keys(storedDocuments).every((id) => ids.includes(id))) {
        delete state.collections[collectionPath];
      }
    },
    cacheLoaded(state, { payload: cachedCollections }) {
      // A listener may already have delivered newer versions.
      for (const [collectionPath, documentsById] of Object.entries(cachedCollections)) {
        state.collections[collectionPath] = Object.freeze({
          ...documentsById,
          ...original(state).collections[collectionPath],
        });
      }
    },
    documentListenerAdded(state, { payload: documentPath }) {
      state.listenerCountsByPath[documentPath] = (state.listenerCountsByPath[documentPath] ?? 0) + 1;
    },
    documentListenerRemoved(state, { payload: documentPath }) {
      if (state.listenerCountsByPath[documentPath] > 1) {
        state.listenerCountsByPath[documentPath] -= 1;
      } else {
        delete state.listenerCountsByPath[documentPath];
      }
    },
  },
});

export const { cacheLoaded, documentsReceived, documentsRemoved, documentListenerAdded, documentListenerRemoved } =
  documentsSlice.actions;
