// `PRAGMA user_version` is the number of migrations applied. Append to this list; never edit a released entry.
const MIGRATIONS = [
  `CREATE TABLE documents (
    collection_path TEXT NOT NULL,
    id TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (collection_path, id)
  )`,
];

const ROWS_PER_STATEMENT = 200;

async function migrateSchema(connection) {
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL');
  const [{ user_version: version }] = await connection.getAllAsync('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new RangeError(`The cache has format version ${version}; this app supports ${MIGRATIONS.length}`);
  }
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[index]}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

async function runForRows(connection, rows, createSql) {
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const chunk = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    const placeholders = chunk.map((row) => `(${row.map(() => '?').join()})`).join();
    await connection.runAsync(createSql(placeholders), chunk.flat());
  }
}

async function selectCollections(connection, condition) {
  const collections = {};
  for (const row of await connection.getAllAsync(
    `SELECT collection_path, id, json FROM documents WHERE ${condition}`,
  )) {
    collections[row.collection_path] ??= {};
    collections[row.collection_path][row.id] = JSON.parse(row.json);
  }
  return collections;
}

/**
 * One SQLite row per document. The cache is a copy of server data, so after any error it is deleted and starts
 * empty, `onReset` is called, and no method rejects.
 */
export function createDocumentCache(database, { onReset }) {
  let connection = null;
  let lastTask = Promise.resolve();

  async function deleteFile() {
    connection = null;
    await database.deleteDatabase();
  }

  async function runWithConnection(runStatements) {
    try {
      if (!connection) {
        connection = await database.openDatabase();
        await migrateSchema(connection);
      }
      return await runStatements(connection);
    } catch (error) {
      console.warn(`Rebuilding the cache after an error of type ${error.name}`);
      await deleteFile();
      onReset();
      return undefined;
    }
  }

  // One queue, because concurrent transactions on a connection fail.
  function enqueueTask(runStatements) {
    lastTask = lastTask
      .then(() => runWithConnection(runStatements))
      .catch((error) => console.warn(`The cache is unavailable: ${error.message}`));
    return lastTask;
  }

  async function readCollections(condition) {
    return (await enqueueTask((openConnection) => selectCollections(openConnection, condition))) ?? {};
  }

  return {
    readTopLevelCollections: () => readCollections("instr(collection_path, '/') = 0"),
    readSubcollections: () => readCollections("instr(collection_path, '/') > 0"),

    writeDocuments(collectionPath, documents) {
      const rows = documents.map((document) => [collectionPath, document.id, JSON.stringify(document)]);
      return enqueueTask((openConnection) =>
        runForRows(openConnection, rows, (values) => `INSERT OR REPLACE INTO documents VALUES ${values}`),
      );
    },

    deleteDocuments(collectionPath, ids) {
      const rows = ids.map((id) => [collectionPath, id]);
      return enqueueTask((openConnection) =>
        runForRows(
          openConnection,
          rows,
          (values) => `DELETE FROM documents WHERE (collection_path, id) IN (VALUES ${values})`,
        ),
      );
    },

    eraseCache: () => enqueueTask(deleteFile),
  };
}
