import { FieldValue } from 'firebase-admin/firestore';

/** Adds the fields that the app's sync job needs to `record`, which has an `id` and an `updatedAt`. */
export function createServerRecord(record) {
  return { deleted: false, ...record, writerId: 'server', serverUpdatedAt: FieldValue.serverTimestamp() };
}

/** Returns the fields of the document `snapshot` without `serverUpdatedAt`, which a reply cannot hold as JSON. */
export function readRecord(snapshot) {
  const { serverUpdatedAt: _serverUpdatedAt, ...record } = snapshot.data();
  return record;
}

/** Returns an `updatedAt` that is later than that of the document `snapshot`, if it exists. */
export function getNextUpdatedAt(snapshot, time) {
  return Math.max(time, (snapshot.get('updatedAt') ?? 0) + 1);
}

/** Returns the record that replaces the document `snapshot` and removes it from every device. */
export function createTombstone(snapshot, time) {
  return createServerRecord({ id: snapshot.id, updatedAt: getNextUpdatedAt(snapshot, time), deleted: true });
}
