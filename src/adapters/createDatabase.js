import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'cache.db';

export function createDatabase() {
  // Android can mount the app twice in one process, and expo-sqlite deletes a file only after every open is closed.
  let connection = null;

  return {
    async openDatabase() {
      connection ??= await openDatabaseAsync(DATABASE_NAME);
      return connection;
    },

    /** Closes the connection and deletes the file. */
    async deleteDatabase() {
      const openConnection = connection;
      connection = null;
      await openConnection?.closeAsync();
      await deleteDatabaseAsync(DATABASE_NAME);
    },
  };
}
