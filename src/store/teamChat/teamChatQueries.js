import { createOfflineQuery } from '../cache/createOfflineQuery';

const PAGE_SIZE = 30;

export function createChangedThreadsQuery(userId, limit) {
  return {
    ...createOfflineQuery('teamThreads', { filters: [['memberIds', 'array-contains', userId]], limit }),
    shouldDetectDeletions: true,
  };
}

export function createTeamThreadsQuery(userId) {
  return {
    collectionPath: 'teamThreads',
    filters: [['memberIds', 'array-contains', userId]],
    orderBy: [['lastMessageAt', 'desc']],
    limit: PAGE_SIZE,
  };
}
