import { getMemberState, getTeamMessagesPath } from '@dostika/domain/teamChat';
import { createSelector } from '@reduxjs/toolkit';

import { selectStoredCollection } from '../documents/documentSelectors';
import { selectUserId } from '../session/sessionSlice';

function selectThreadsById(state) {
  return selectStoredCollection(state, 'teamThreads');
}

export const selectUnreadThreadCount = createSelector(
  [selectThreadsById, selectUserId],
  (threadsById, userId) =>
    Object.values(threadsById)
      .map((thread) => getMemberState(thread, userId))
      .filter(({ unreadCount, isMuted }) => unreadCount > 0 && !isMuted).length,
);

export function selectDirectThread(state, teammateId) {
  return Object.values(selectThreadsById(state)).find(
    ({ kind, memberIds }) => kind === 'direct' && memberIds.includes(teammateId),
  );
}

/** Returns the id of a thread that the user has lost but whose messages are still on the phone, if there is one. */
export const selectOrphanedThreadId = createSelector([(state) => state.documents.collections], (collections) =>
  Object.keys(collections)
    .filter((path) => path.startsWith('teamThreads/'))
    .map((path) => path.split('/')[1])
    .find((id) => !collections.teamThreads?.[id] && Object.keys(collections[getTeamMessagesPath(id)]).length > 0),
);
