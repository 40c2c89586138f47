import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

function wrapDatabase(database) {
  async function getAllAsync(query, parameters = []) {
    const [table] = database.exec(query, parameters);
    return (table?.values ?? []).map((row) =>
      Object.fromEntries(table.columns.map((column, index) => [column, row[index]])),
    );
  }
  return {
    getAllAsync,
    getFirstAsync: async (query, parameters) => (await getAllAsync(query, parameters))[0] ?? null,
    execAsync: async (script) => {
      database.exec(script);
    },
    runAsync: async (query, parameters = []) => ({ changes: database.run(query, parameters).getRowsModified() }),
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}

/** Returns a stand-in for expo-sqlite's `openDatabaseAsync`: real SQLite in memory, one database for each file name. */
export function createMemorySqlite() {
  const databases = new Map();
  return async function openSqlite(fileName) {
    const { Database } = await initSqlJs();
    if (!databases.has(fileName)) databases.set(fileName, wrapDatabase(new Database()));
    return databases.get(fileName);
  };
}
