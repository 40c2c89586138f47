import { createRefusal } from '../common/callable.js';
import { getUserDocument } from '../common/documents.js';
import { createServerRecord, getNextUpdatedAt } from '../common/serverRecord.js';
import { createExchangeRecords, truncateText } from './exchangeRecords.js';

const HISTORY_MESSAGE_COUNT = 10;
const HISTORY_TEXT_LENGTH = 2000;

export function getThreads(firestore, uid) {
  return getUserDocument(firestore, uid).collection('chatThreads');
}

export function getMessages(firestore, uid) {
  return getUserDocument(firestore, uid).collection('chatMessages');
}

/** Returns the snapshot of a thread, which does not exist before its first reply. Refuses a deleted thread. */
export async function readThread(firestore, uid, threadId) {
  const thread = await getThreads(firestore, uid).doc(threadId).get();
  if (thread.get('deleted')) throw createRefusal('not-found', 'threadDeleted', `Thread ${threadId} is deleted.`);
  return thread;
}

/** Returns the latest messages of a thread as `{ role, content }`, oldest first and bounded in count and length. */
export async function readHistory(firestore, uid, threadId) {
  const { docs } = await getMessages(firestore, uid)
    .where('threadId', '==', threadId)
    .orderBy('createdAt', 'desc')
    .limit(HISTORY_MESSAGE_COUNT)
    .get();
  return docs
    .map((message) => ({ role: message.get('role'), content: truncateText(message.get('text'), HISTORY_TEXT_LENGTH) }))
    .reverse();
}

/** Returns the `{ reply, commit }` of a metered callable that adds an exchange to the snapshot `thread`. */
export function createExchange({ firestore, getTime }, { uid, thread, ...exchange }) {
  const reply = createExchangeRecords({
    ...exchange,
    thread: { ...thread.data(), id: thread.id },
    askedAt: getNextUpdatedAt(thread, getTime()),
  });

  function commit(transaction) {
    transaction.set(thread.ref, createServerRecord(reply.thread));
    for (const message of reply.messages) {
      transaction.set(getMessages(firestore, uid).doc(message.id), createServerRecord(message));
    }
  }

  return { reply, commit };
}
