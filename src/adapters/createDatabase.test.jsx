import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createDatabase } from './createDatabase';

test('opens and deletes the same file', async () => {
  await createDatabase().openDatabase();
  await createDatabase().deleteDatabase();

  expect([openDatabaseAsync.mock.lastCall, deleteDatabaseAsync.mock.lastCall]).toEqual([['cache.db'], ['cache.db']]);
});

test('a database that was opened twice has no open connection at its deletion', async () => {
  let connectionCount = 0;
  let connectionCountAtDeletion;
  openDatabaseAsync.mockImplementation(async () => {
    connectionCount += 1;
    return { closeAsync: async () => (connectionCount -= 1) };
  });
  deleteDatabaseAsync.mockImplementation(async () => (connectionCountAtDeletion = connectionCount));
  const database = createDatabase();
  await database.openDatabase();
  await database.openDatabase();

  await database.deleteDatabase();

  expect(connectionCountAtDeletion).toBe(0);
});
