import {
  collection as getCollectionReference,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  updateDoc,
} from 'firebase/firestore/lite';
import { rejectOnTimeout, ServiceError } from '../serviceError';
import { packRecord, unpackRecord } from './resultPacking';

const TIMEOUT_MS = 45000;
const REFUSAL_CODES = ['permission-denied', 'invalid-argument', 'failed-precondition'];
const MICROSECONDS_PER_SECOND = 1e6;

function sendRequest(request) {
  const converted = request.catch((error) => {
    throw new ServiceError(REFUSAL_CODES.includes(error.code) ? 'refused' : 'unreachable', { cause: error });
  });
  return rejectOnTimeout(converted, TIMEOUT_MS);
}

function convertToTimestamp(microseconds) {
  const seconds = Math.floor(microseconds / MICROSECONDS_PER_SECOND);
  return new Timestamp(seconds, (microseconds - seconds * MICROSECONDS_PER_SECOND) * 1000);
}

function convertToRecord(snapshot) {
  const { serverUpdatedAt, ...fields } = snapshot.data();
  const serverTime = serverUpdatedAt.seconds * MICROSECONDS_PER_SECOND + serverUpdatedAt.nanoseconds / 1000;
  return { ...unpackRecord(fields), id: snapshot.id, serverTime };
}

/** Returns the sync job's access to the Firestore documents of `uid`. A `serverTime` is in microseconds. */
export function connectFirestoreCloud(firestore, uid) {
  const userReference = doc(firestore, 'users', uid);

  return {
    /** Returns up to `pageSize` records in server order, after `serverTime` or, with an `id`, after that record. */
    async pullPage(collectionName, { serverTime, id }, pageSize) {
      const timestamp = convertToTimestamp(serverTime);
      const pageQuery = query(
        getCollectionReference(userReference, collectionName),
        orderBy('serverUpdatedAt'),
        orderBy(documentId()),
        id === undefined ? startAfter(timestamp) : startAfter(timestamp, id),
        limit(pageSize),
      );
      return (await sendRequest(getDocs(pageQuery))).docs.map(convertToRecord);
    },

    /** Writes `record` and returns null, or returns the server's version if that is newer than `syncedUpdatedAt`. */
    pushRecord(collectionName, record, syncedUpdatedAt) {
      const reference = doc(userReference, collectionName, record.id);
      async function compareAndSet(transaction) {
        const snapshot = await transaction.get(reference);
        if (snapshot.exists() && snapshot.get('updatedAt') > (syncedUpdatedAt ?? -1)) return convertToRecord(snapshot);
        transaction.set(reference, { ...packRecord(record), serverUpdatedAt: serverTimestamp() });
        return null;
      }
      return sendRequest(runTransaction(firestore, compareAndSet, { maxAttempts: 2 }));
    },

    async readProfile() {
      return (await sendRequest(getDoc(userReference))).data() ?? null;
    },

    createProfile: (profile) => sendRequest(setDoc(userReference, profile)),
    updateProfile: (changes) => sendRequest(updateDoc(userReference, changes)),

    async isAccountDeleted() {
      return (await sendRequest(getDoc(doc(firestore, 'deletions', uid)))).exists();
    },
  };
}
