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
    // The data stays in memory until deleteSqlite, as it stays in a closed file.
    closeAsync: async () => {},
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

/** Returns stand-ins for `openSqlite` and `deleteSqlite`: real SQLite in memory, one database for each file name. */
export function createMemorySqlite() {
  const databases = new Map();
  return {
    async openSqlite(fileName) {
      const { Database } = await initSqlJs();
      if (!databases.has(fileName)) databases.set(fileName, wrapDatabase(new Database()));
      return databases.get(fileName);
    },
    async deleteSqlite(fileName) {
      databases.delete(fileName);
    },
  };
}
