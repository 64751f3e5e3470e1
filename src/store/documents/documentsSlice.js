import { createSlice, original } from '@reduxjs/toolkit';
import isDeepEqual from 'fast-deep-equal';

// Immer visits every document of a changed collection, unless the state that it receives is frozen.
function replaceCollections(state, collections) {
  return Object.freeze({ ...state, collections });
}

// With thousands of documents, an object spread takes twice as long.
function copyCollection(documentsById) {
  const copy = {};
  for (const id in documentsById) {
    copy[id] = documentsById[id];
  }
  return copy;
}

/** Holds every Firestore document that the app has loaded, by collection path and id. */
export const documentsSlice = createSlice({
  name: 'documents',
  initialState: { collections: {}, listenerCountsByPath: {} },
  reducers: {
    documentsReceived(draft, { payload: { collectionPath, documents } }) {
      const state = original(draft);
      const storedDocuments = state.collections[collectionPath];
      // Several listeners can report one change. An equal document keeps its identity, so nothing renders again.
      const changedDocuments = documents.filter((document) => !isDeepEqual(storedDocuments?.[document.id], document));
      if (changedDocuments.length === 0) {
        return draft;
      }
      const documentsById = copyCollection(storedDocuments);
      for (const document of changedDocuments) {
        documentsById[document.id] = document;
      }
      return replaceCollections(state, { ...state.collections, [collectionPath]: documentsById });
    },
    documentsRemoved(draft, { payload: { collectionPath, ids } }) {
      const state = original(draft);
      const { [collectionPath]: storedDocuments, ...otherCollections } = state.collections;
      const documentsById = copyCollection(storedDocuments);
      ids.forEach((id) => delete documentsById[id]);
      const isEmpty = Object.keys(documentsById).length === 0;
      return replaceCollections(
        state,
        isEmpty ? otherCollections : { ...otherCollections, [collectionPath]: documentsById },
      );
    },
    cacheLoaded(draft, { payload: cachedCollections }) {
      const state = original(draft);
      const collections = { ...state.collections };
      // A listener may already have delivered newer versions.
      for (const [collectionPath, documentsById] of Object.entries(cachedCollections)) {
        collections[collectionPath] = { ...documentsById, ...collections[collectionPath] };
      }
      return replaceCollections(state, collections);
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
