import { evaluateQuery } from '../../services/queryEvaluation';
import { selectStoredCollection } from '../documents/documentSelectors';
import { documentsReceived } from '../documents/documentsSlice';
import { createUnfilteredInboxQuery } from '../inbox/inboxQueries';
import { selectUserId } from '../session/sessionSlice';
import { createOfflineQuery } from './createOfflineQuery';

// A thread is any subcollection. Its latest page stays on the phone when it is one of the user's own open
// conversations or was opened recently.

const OWN_THREAD_COUNT = 200;

/** This collection exists only on the phone. The id of each document is a thread's path. */
export const RECENT_THREADS_QUERY = createOfflineQuery('recentThreads', { limit: 30 });

export function recordThreadOpened(collectionPath) {
  return documentsReceived({
    collectionPath: RECENT_THREADS_QUERY.collectionPath,
    documents: [{ id: collectionPath, updatedAt: Date.now() }],
  });
}

export function selectRecentThreadPaths(state) {
  return evaluateQuery(selectStoredCollection(state, RECENT_THREADS_QUERY.collectionPath), RECENT_THREADS_QUERY).map(
    ({ id }) => id,
  );
}

export function createOwnConversationsQuery(userId) {
  return { ...createUnfilteredInboxQuery('mine', userId), limit: OWN_THREAD_COUNT };
}

export function selectOwnConversations(state) {
  return evaluateQuery(
    selectStoredCollection(state, 'conversations'),
    createOwnConversationsQuery(selectUserId(state)),
  );
}
