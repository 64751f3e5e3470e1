import { createOfflineQuery } from '../cache/createOfflineQuery';

function createReferenceQuery(collectionPath, limit) {
  return { collectionPath, filters: [], orderBy: [], limit };
}

/** Names appear on most screens, so every user is kept on the phone. A deactivated user's document stays. */
export const ALL_USERS_QUERY = { ...createOfflineQuery('users', { limit: 5000 }), hasNoDeletions: true };

/** Each change moves its user to the top of this query. The cache's periodic refresh covers a larger burst. */
export const CHANGED_USERS_QUERY = createOfflineQuery('users', { limit: 5 });

export const TEAMS_QUERY = createReferenceQuery('teams', 200);
export const CHANNELS_QUERY = createReferenceQuery('channels', 200);
