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
      ids.forEach((id) => delete state.collections[collectionPath]?.[id]);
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

export const { documentsReceived, documentsRemoved, documentListenerAdded, documentListenerRemoved } =
  documentsSlice.actions;
