import { COLLECTIONS } from './collections';
import { migrateDatabase } from './migrations';
import { createRecordStore } from './recordStore';
import { openSyncStore } from './syncStore';

/** Returns a function that runs tasks one at a time. expo-sqlite does not keep the order of concurrent statements. */
function createTaskQueue() {
  let tail = Promise.resolve();
  return function enqueueTask(task) {
    const outcome = tail.then(task);
    tail = Promise.allSettled([outcome]);
    return outcome;
  };
}

/**
 * Opens and migrates the database `fileName`. Returns a record store for each collection, `syncStore`, `subscribe` and
 * `close`, which waits for the writes that are queued.
 */
export async function openDatabase({ openSqlite, createId }, fileName) {
  const sqlite = await openSqlite(fileName);
  await sqlite.execAsync('PRAGMA journal_mode = WAL');
  await migrateDatabase(sqlite);

  const listeners = new Set();
  const enqueue = createTaskQueue();
  let closing = null;
  const context = {
    sqlite,
    createId,
    enqueue: (task) => (closing ? Promise.reject(new Error(`Database ${fileName} is closed.`)) : enqueue(task)),
    emitChange: (change) => listeners.forEach((listener) => listener(change)),
  };
  return {
    ...Object.fromEntries(COLLECTIONS.map((collection) => [collection.name, createRecordStore(collection, context)])),
    syncStore: await openSyncStore(COLLECTIONS, context),
    close() {
      closing ??= enqueue(() => sqlite.closeAsync());
      return closing;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
