/**
 * Creates the store of one collection. `enqueue` runs database work in call order, and `emitChange` receives
 * `{ collection, id, changes }` after each write; `changes` is present only when some columns of a record changed.
 */
export function createRecordStore(
  { name, columns, largeColumns = [], clearedOnDelete = {} },
  { sqlite, enqueue, emitChange, createId },
) {
  const recordColumns = ['id', 'updatedAt', 'syncedUpdatedAt', ...columns];
  const listColumns = recordColumns.filter((column) => !largeColumns.includes(column));
  const tombstoneValues = { ...clearedOnDelete, deleted: 1 };

  function insertRow(id, values) {
    const row = [id, Date.now(), null, ...columns.map((column) => values[column] ?? null)];
    return sqlite.runAsync(
      `INSERT INTO ${name} (${recordColumns.join(', ')}) VALUES (${row.map(() => '?').join(', ')})`,
      row,
    );
  }

  /** Copies the record to a marked duplicate unless its `column` holds one of `values`. */
  async function keepUnseenVersion(id, { column, values }) {
    const copiedColumns = ['updatedAt', ...columns.filter((copied) => copied !== 'conflictOf')].join(', ');
    await sqlite.runAsync(
      `INSERT INTO ${name} (id, conflictOf, ${copiedColumns}) SELECT ?, id, ${copiedColumns} FROM ${name}
       WHERE id = ? AND deleted = 0 AND ${column} NOT IN (${values.map(() => '?').join(', ')})`,
      [createId(), id, ...values],
    );
  }

  async function updateRow(id, values, seen) {
    if (seen) await keepUnseenVersion(id, seen);
    const assignments = Object.keys(values).map((column) => `${column} = ?`);
    // An edit raises updatedAt even when the clock is behind the previous write.
    const row = await sqlite.getFirstAsync(
      `UPDATE ${name} SET ${assignments.join(', ')}, updatedAt = MAX(?, updatedAt + 1) WHERE id = ? AND deleted = 0 RETURNING updatedAt`,
      [...Object.values(values), Date.now(), id],
    );
    if (!row) throw new Error(`Collection ${name} has no record with id ${id}.`);
    return row.updatedAt;
  }

  return {
    /** Returns the records whose columns equal those of `filter`, most recently updated first. */
    list(filter = {}) {
      const conditions = ['deleted = 0', ...Object.keys(filter).map((column) => `${column} = ?`)];
      const query = `SELECT ${listColumns.join(', ')} FROM ${name} WHERE ${conditions.join(' AND ')} ORDER BY updatedAt DESC`;
      return enqueue(() => sqlite.getAllAsync(query, Object.values(filter)));
    },

    /** Returns the whole record, or null. */
    get(id) {
      return enqueue(() =>
        sqlite.getFirstAsync(`SELECT ${recordColumns.join(', ')} FROM ${name} WHERE id = ? AND deleted = 0`, [id]),
      );
    },

    /** Inserts the collection's columns of `values` under a new id, and returns that id. */
    async create(values) {
      const id = createId();
      await enqueue(() => insertRow(id, values));
      emitChange({ collection: name, id });
      return id;
    },

    /**
     * An editor passes `seen`: the `values` of one `column` that it has shown. A stored version with another value was
     * pulled in the meantime, and is kept as a marked duplicate.
     */
    async update(id, changes, seen) {
      const updatedAt = await enqueue(() => updateRow(id, changes, seen));
      emitChange({ collection: name, id, changes: { ...changes, updatedAt } });
    },

    async remove(id) {
      await enqueue(() => updateRow(id, tombstoneValues));
      emitChange({ collection: name, id });
    },

    /** Applies all of the writes or none. `updates` is `[{ id, changes }]`. */
    async writeBatch({ creations = [], updates = [], removedIds = [] }) {
      if (creations.length + updates.length + removedIds.length === 0) return;
      await enqueue(() =>
        sqlite.withTransactionAsync(async () => {
          for (const values of creations) await insertRow(createId(), values);
          for (const { id, changes } of updates) await updateRow(id, changes);
          for (const id of removedIds) await updateRow(id, tombstoneValues);
        }),
      );
      emitChange({ collection: name });
    },
  };
}
