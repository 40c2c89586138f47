import { ServiceError } from '../../services/serviceError';

/** A stand-in for `connectFirestoreCloud` that keeps one account's documents in memory. It validates no field. */
export function createMemoryCloud() {
  const collections = new Map();
  let profile = null;
  let isDeleted = false;
  let serverTime = 0;

  function getRecords(collectionName) {
    if (isDeleted) throw new ServiceError('refused');
    if (!collections.has(collectionName)) collections.set(collectionName, new Map());
    return collections.get(collectionName);
  }

  /** Writes as the server does. Removing the old entry keeps the map in the order of `serverTime`. */
  function writeRecord(collectionName, record) {
    const records = getRecords(collectionName);
    serverTime += 1000;
    records.delete(record.id);
    records.set(record.id, { ...record, serverTime });
  }

  function listRecords(collectionName) {
    return [...getRecords(collectionName).values()];
  }

  return {
    writeRecord,
    listRecords,

    deleteAccount() {
      isDeleted = true;
    },

    async pullPage(collectionName, position, pageSize) {
      return listRecords(collectionName)
        .filter((record) => record.serverTime > position.serverTime)
        .slice(0, pageSize);
    },

    async pushRecord(collectionName, record, syncedUpdatedAt) {
      const stored = getRecords(collectionName).get(record.id);
      if (stored && stored.updatedAt > (syncedUpdatedAt ?? -1)) return stored;
      if (stored && record.updatedAt <= stored.updatedAt) throw new ServiceError('refused');
      writeRecord(collectionName, record);
      return null;
    },

    async readProfile() {
      if (isDeleted) throw new ServiceError('refused');
      return profile;
    },

    async createProfile(fields) {
      profile = fields;
    },

    async updateProfile(changes) {
      profile = { ...profile, ...changes };
    },

    isAccountDeleted: async () => isDeleted,
  };
}
