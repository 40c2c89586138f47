import { COLLECTIONS } from './database/collections';
import { openDatabase } from './database/openDatabase';
import { loadEntitlementStore } from './entitlementStore';
import { createMediaStore, eraseAccountFiles } from './mediaStore';
import { createReportArchive } from './reportArchive';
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

  const entitlementStore = await loadEntitlementStore(syncStore, services.billing);
  const { refresh: refreshEntitlement } = entitlementStore.getState();
  const mediaStore = createMediaStore(services, user.uid);
  const reportArchive = createReportArchive(services, { uid: user.uid, database, mediaStore });

  const context = {
    syncStore,
    profileStore,
    cloud: services.connectCloud(user.uid),
    collections: COLLECTIONS,
    getTime: Date.now,
  };

  /** Files go last, so that a failed upload holds back no record. */
  async function syncRecordsAndFiles(options) {
    const refusedCount = await runSync({ ...context, ...options });
    await reportArchive.sync();
    return refusedCount;
  }

  const sync = createSyncJob({
    runSync: syncRecordsAndFiles,
    countPending: syncStore.countPending,
    onAccountDeleted,
    reportError: services.crashReports.reportError,
  });
  const unsubscribers = [
    database.subscribe((change) => change.isRemote || sync.notifyEdit()),
    services.subscribeToConnection(sync.setOnline),
    services.subscribeToForeground(sync.syncNow),
    services.subscribeToConnection((isOnline) => isOnline && refreshEntitlement()),
    services.subscribeToForeground(refreshEntitlement),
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
    await eraseAccountFiles(services.files, user.uid);
  }

  return {
    user,
    database,
    profileStore,
    entitlementStore,
    mediaStore,
    reportArchive,
    sync,
    updateProfile,
    close,
    eraseLocalData,
  };
}
