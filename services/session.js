import { COLLECTIONS } from './database/collections';
import { openDatabase } from './database/openDatabase';
import { loadProfileStore } from './sync/profileStore';
import { runSync } from './sync/runSync';
import { createSyncJob } from './sync/syncJob';

export function getDatabaseFileName(uid) {
  return `saoek-${uid}.db`;
}

/**
 * Opens the database of `user` and starts syncing it. `initialProfile` holds the `language` and `disclaimerAcceptedAt`
 * of this phone. `onAccountDeleted` is called when the server reports that the account was deleted elsewhere.
 */
export async function openSession(services, { user, initialProfile, onAccountDeleted }) {
  const fileName = getDatabaseFileName(user.uid);
  const database = await openDatabase(services, fileName);
  const { syncStore } = database;
  const profileStore = await loadProfileStore(syncStore, {
    ...initialProfile,
    email: user.email,
    displayName: '',
    createdAt: Date.now(),
  });

  const context = {
    syncStore,
    profileStore,
    cloud: services.connectCloud(user.uid),
    collections: COLLECTIONS,
    getTime: Date.now,
  };
  const sync = createSyncJob({
    runSync: (options) => runSync({ ...context, ...options }),
    countPending: syncStore.countPending,
    onAccountDeleted,
    reportError: services.crashReports.reportError,
  });
  const unsubscribers = [
    database.subscribe((change) => change.isRemote || sync.notifyEdit()),
    services.subscribeToConnection(sync.setOnline),
    services.subscribeToForeground(sync.syncNow),
  ];

  async function updateProfile(fields) {
    await profileStore.getState().updateProfile(fields);
    sync.notifyEdit();
  }

  function close() {
    unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
    sync.stop();
    return database.close();
  }

  /** Closes the session and removes everything that this phone holds of the account. */
  async function eraseLocalData() {
    await close();
    await services.deleteSqlite(fileName);
  }

  return { user, database, profileStore, sync, updateProfile, close, eraseLocalData };
}
