import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'cache.db';

export function createDatabase() {
  return {
    openDatabase: () => openDatabaseAsync(DATABASE_NAME),
    deleteDatabase: () => deleteDatabaseAsync(DATABASE_NAME),
  };
}
