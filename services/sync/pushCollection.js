const PARALLEL_PUSH_COUNT = 6;

function convertToDocument(collection, row, writerId) {
  const columns = row.deleted ? [] : collection.columns.map((column) => [column, row[column]]);
  return { ...Object.fromEntries(columns), id: row.id, updatedAt: row.updatedAt, deleted: row.deleted, writerId };
}

/** Returns whether the server refused the record. A version that another device wrote is merged for the next run. */
async function pushRecord({ syncStore, cloud, collection }, id) {
  const row = await syncStore.readRow(collection, id);
  const document = convertToDocument(collection, row, syncStore.writerId);
  let remote;
  try {
    remote = await cloud.pushRecord(collection.name, document, row.syncedUpdatedAt);
  } catch (error) {
    if (error.reason === 'refused') return true;
    throw error;
  }
  if (remote) {
    await syncStore.mergeRecords(collection, [remote]);
  } else {
    await syncStore.markSynced(collection, id, row.updatedAt);
  }
  return false;
}

/** Waits for every push of a batch, so that none outlives a failed run. */
async function pushBatch(context, ids) {
  const outcomes = await Promise.allSettled(ids.map((id) => pushRecord(context, id)));
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
  return outcomes.filter((outcome) => outcome.value).length;
}

/**
 * Pushes the records that changed on this device, and returns how many the server refused. Marked duplicates go first,
 * so that a losing edit is on the server before the winner replaces it there.
 */
export async function pushCollection(context) {
  const pendingRecords = await context.syncStore.listPendingRecords(context.collection);
  const duplicates = pendingRecords.filter((record) => record.conflictOf);
  const originals = pendingRecords.filter((record) => !record.conflictOf);

  let refusedCount = 0;
  for (const records of [duplicates, originals]) {
    for (let index = 0; index < records.length; index += PARALLEL_PUSH_COUNT) {
      const ids = records.slice(index, index + PARALLEL_PUSH_COUNT).map((record) => record.id);
      refusedCount += await pushBatch(context, ids);
    }
  }
  return refusedCount;
}
