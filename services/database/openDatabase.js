import { COLLECTIONS } from './collections';
import { migrateDatabase } from './migrations';
import { createRecordStore } from './recordStore';

/** Returns a function that runs tasks one at a time. expo-sqlite does not keep the order of concurrent statements. */
function createTaskQueue() {
  let tail = Promise.resolve();
  return function enqueue(task) {
    const outcome = tail.then(task);
    tail = Promise.allSettled([outcome]);
    return outcome;
  };
}

/** Opens and migrates the database `fileName`. Returns a record store for each collection, and `subscribe`. */
export async function openDatabase({ openSqlite, createId }, fileName) {
  const sqlite = await openSqlite(fileName);
  await sqlite.execAsync('PRAGMA journal_mode = WAL');
  await migrateDatabase(sqlite);

  const listeners = new Set();
  const context = {
    sqlite,
    createId,
    enqueue: createTaskQueue(),
    emitChange: (change) => listeners.forEach((listener) => listener(change)),
  };
  return {
    ...Object.fromEntries(COLLECTIONS.map((collection) => [collection.name, createRecordStore(collection, context)])),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
