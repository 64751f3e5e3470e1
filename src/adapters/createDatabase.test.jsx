import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createDatabase } from './createDatabase';

test('opens and deletes the same file', async () => {
  await createDatabase().openDatabase();
  await createDatabase().deleteDatabase();

  expect([openDatabaseAsync.mock.lastCall, deleteDatabaseAsync.mock.lastCall]).toEqual([['cache.db'], ['cache.db']]);
});
