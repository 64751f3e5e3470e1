import initializeSqlite from 'sql.js/dist/sql-wasm-inline.js';

// The expo-sqlite methods that the cache calls.
function wrapConnection(connection) {
  return {
    execAsync: async (sql) => connection.exec(sql),
    runAsync: async (sql, parameters) => connection.run(sql, parameters),
    async getAllAsync(sql, parameters) {
      const [{ columns, values } = { values: [] }] = connection.exec(sql, parameters);
      return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
    },
    async withTransactionAsync(runStatements) {
      connection.exec('BEGIN');
      try {
        await runStatements();
        connection.exec('COMMIT');
      } catch (error) {
        connection.exec('ROLLBACK');
        throw error;
      }
    },
  };
}

/** Real SQLite in memory. Its content outlasts a restart of the app, as a file does. */
export function createFakeDatabase() {
  let sqlite;
  let database = null;

  return {
    async openDatabase() {
      sqlite = await initializeSqlite();
      database ??= new sqlite.Database();
      return wrapConnection(database);
    },
    async deleteDatabase() {
      database = null;
    },
    controls: {
      corruptFile() {
        database = new sqlite.Database(new Uint8Array(4096).fill(7));
      },
      /** Returns the stored documents as one string, which is empty while there is no readable table. */
      readFileText() {
        try {
          return database.exec('SELECT json FROM documents')[0].values.join();
        } catch {
          return '';
        }
      },
    },
  };
}
