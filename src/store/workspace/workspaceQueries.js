import { MAX_CHANNEL_COUNT, MAX_TEAM_COUNT } from '@dostika/domain/administrationSchemas';

import { createOfflineQuery } from '../cache/createOfflineQuery';

function createReferenceQuery(collectionPath, limit) {
  return { collectionPath, filters: [], orderBy: [], limit };
}

/** Names appear on most screens, so every user is kept on the phone. A deactivated user's document stays. */
export const ALL_USERS_QUERY = { ...createOfflineQuery('users', { limit: 5000 }), hasNoDeletions: true };

/** Each change moves its user to the top of this query. The cache's periodic refresh covers a larger burst. */
export const CHANGED_USERS_QUERY = createOfflineQuery('users', { limit: 5 });

export const TEAMS_QUERY = createReferenceQuery('teams', MAX_TEAM_COUNT);
export const CHANNELS_QUERY = createReferenceQuery('channels', MAX_CHANNEL_COUNT);
