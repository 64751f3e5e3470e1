import { getMessagesPath } from '@dostika/domain/messages';

import { evaluateQuery } from '../../services/queryEvaluation';
import { selectHasDocumentListener } from '../documents/documentSelectors';
import { documentsRemoved } from '../documents/documentsSlice';
import { createThreadQuery } from '../messages/messageQueries';
import { selectSessionUser } from '../session/sessionSlice';
import { createOfflineQuery } from './createOfflineQuery';
import { listOfflineQueries } from './offlineQueries';
import { RECENT_THREADS_QUERY, selectOwnConversations, selectRecentThreadPaths } from './offlineThreads';

function listRetainedQueries(state) {
  const threadPaths = [
    ...selectRecentThreadPaths(state),
    ...selectOwnConversations(state).map(({ id }) => getMessagesPath(id)),
  ];
  const registeredQueries = [RECENT_THREADS_QUERY, ...listOfflineQueries(selectSessionUser(state))];
  const unregisteredPaths = Object.keys(state.documents.collections).filter(
    (path) => !path.includes('/') && !registeredQueries.some(({ collectionPath }) => collectionPath === path),
  );
  return [
    ...registeredQueries,
    ...unregisteredPaths.map((path) => createOfflineQuery(path)),
    ...threadPaths.map(createThreadQuery),
  ];
}

/** Bounds the store and the cache: removes each document that is neither listened to nor retained for offline use. */
export function evictDocuments() {
  return (dispatch, getState, { activeQueries }) => {
    const state = getState();
    const definitions = [...activeQueries, ...listRetainedQueries(state)];

    for (const [collectionPath, documentsById] of Object.entries(state.documents.collections)) {
      const retainedDocuments = new Set(
        definitions
          .filter((definition) => definition.collectionPath === collectionPath)
          .flatMap((definition) => evaluateQuery(documentsById, definition)),
      );
      const ids = Object.keys(documentsById).filter(
        (id) => !retainedDocuments.has(documentsById[id]) && !selectHasDocumentListener(state, collectionPath, id),
      );
      if (ids.length > 0) {
        dispatch(documentsRemoved({ collectionPath, ids }));
      }
    }
  };
}
