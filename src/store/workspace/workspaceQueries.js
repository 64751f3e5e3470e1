function createReferenceQuery(collectionPath, limit) {
  return { collectionPath, filters: [], orderBy: [], limit };
}

// Loaded whole for the length of a session: names, availability and channels appear on most screens.
export const USERS_QUERY = createReferenceQuery('users', 5000);
export const TEAMS_QUERY = createReferenceQuery('teams', 200);
export const CHANNELS_QUERY = createReferenceQuery('channels', 200);
