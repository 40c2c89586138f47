import { mergeRecord } from './mergeRecord';

/** Opens the sync job's view of the database, which includes tombstones. The options are those of a record store. */
export async function openSyncStore(collections, { sqlite, enqueue, emitChange, createId }) {
  async function readState(key) {
    const row = await enqueue(() => sqlite.getFirstAsync('SELECT value FROM syncState WHERE key = ?', [key]));
    return row && JSON.parse(row.value);
  }

  async function writeState(key, value) {
    await enqueue(() =>
      sqlite.runAsync('REPLACE INTO syncState (key, value) VALUES (?, ?)', [key, JSON.stringify(value)]),
    );
  }

  async function selectRow(collection, id) {
    const row = await sqlite.getFirstAsync(`SELECT * FROM ${collection.name} WHERE id = ?`, [id]);
    return row && { ...row, deleted: row.deleted === 1 };
  }

  function replaceRow(collection, row) {
    const columns = ['id', 'updatedAt', 'syncedUpdatedAt', 'deleted', ...collection.columns];
    const values = { ...row, ...(row.deleted && collection.clearedOnDelete), deleted: Number(row.deleted) };
    return sqlite.runAsync(
      `REPLACE INTO ${collection.name} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
      columns.map((column) => values[column] ?? null),
    );
  }

  const writerId = (await readState('writerId')) ?? createId();
  await writeState('writerId', writerId);

  /** Merges the server's version of each of `records` in one transaction. */
  async function mergeRecords(collection, records) {
    let writeCount = 0;
    async function mergeAll() {
      for (const remote of records) {
        const local = await selectRow(collection, remote.id);
        for (const row of mergeRecord({ collection, local, remote, writerId, createId })) {
          await replaceRow(collection, row);
          writeCount += 1;
        }
      }
    }
    await enqueue(() => sqlite.withTransactionAsync(mergeAll));
    if (writeCount > 0) emitChange({ collection: collection.name, isRemote: true });
  }

  /** Returns `{ id, conflictOf }` of each record that has changed since it was last synced. */
  function listPendingRecords({ name, columns }) {
    const selection = columns.includes('conflictOf') ? 'id, conflictOf' : 'id';
    return enqueue(() =>
      sqlite.getAllAsync(`SELECT ${selection} FROM ${name} WHERE syncedUpdatedAt IS NOT updatedAt`, []),
    );
  }

  return {
    writerId,
    readState,
    writeState,
    mergeRecords,
    listPendingRecords,
    readRow: (collection, id) => enqueue(() => selectRow(collection, id)),

    /**
     * Restores, as a marked duplicate, each project that one device deleted while another edited its BOQ items. Without
     * its project such an edit could not be opened.
     */
    async restoreProjectsOfEditedItems() {
      const { changes } = await enqueue(() =>
        sqlite.runAsync(
          `UPDATE projects SET deleted = 0, conflictOf = id, updatedAt = MAX(?, updatedAt + 1)
           WHERE deleted = 1 AND EXISTS (
             SELECT 1 FROM boqItems AS item WHERE item.projectId = projects.id AND item.deleted = 0
               AND (item.syncedUpdatedAt IS NOT item.updatedAt OR projects.syncedUpdatedAt IS NOT projects.updatedAt))`,
          [Date.now()],
        ),
      );
      if (changes > 0) emitChange({ collection: 'projects', isRemote: true });
    },

    async countPending() {
      return (await Promise.all(collections.map(listPendingRecords))).flat().length;
    },

    /** Records that the server has version `updatedAt`. A record that was edited during the push stays pending. */
    async markSynced({ name }, id, updatedAt) {
      await enqueue(() => sqlite.runAsync(`UPDATE ${name} SET syncedUpdatedAt = ? WHERE id = ?`, [updatedAt, id]));
    },
  };
}
