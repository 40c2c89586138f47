import { createRefusal } from '../common/callable.js';
import { getUserDocument } from '../common/documents.js';
import { createServerRecord, getNextUpdatedAt } from '../common/serverRecord.js';

const TITLE_LENGTH = 80;
const HISTORY_MESSAGE_COUNT = 10;
const HISTORY_TEXT_LENGTH = 2000;

export function getThreads(firestore, uid) {
  return getUserDocument(firestore, uid).collection('chatThreads');
}

export function getMessages(firestore, uid) {
  return getUserDocument(firestore, uid).collection('chatMessages');
}

function truncateText(text, characterCount) {
  return [...text].slice(0, characterCount).join('');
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

/**
 * Returns the `{ reply, commit }` of a metered callable that adds one question and its answer to the snapshot `thread`.
 * `content` of the answer is `{ blocks, ... }`; the app renders it, and `text` is its plain form. The optional
 * `attachment` of the question is `{ url, fileName }`.
 */
export function createExchange({ firestore, getTime }, exchange) {
  const { uid, thread, requestId, projectId, question, attachment, answer } = exchange;
  const askedAt = getNextUpdatedAt(thread, getTime());
  const answeredAt = askedAt + 1;
  const createMessage = (role, time, fields) => ({
    id: `${requestId}-${role}`,
    threadId: thread.id,
    requestId,
    projectId,
    role,
    content: null,
    citations: '[]',
    tokens: 0,
    reportedAt: null,
    createdAt: time,
    updatedAt: time,
    ...fields,
  });
  const reply = {
    thread: {
      id: thread.id,
      title: thread.get('title') ?? truncateText(question, TITLE_LENGTH),
      projectId: projectId ?? thread.get('projectId') ?? null,
      createdAt: thread.get('createdAt') ?? askedAt,
      updatedAt: answeredAt,
    },
    messages: [
      createMessage('user', askedAt, { text: question, content: attachment ? JSON.stringify({ attachment }) : null }),
      createMessage('assistant', answeredAt, {
        text: answer.content.blocks.map((block) => block.text).join('\n'),
        content: JSON.stringify(answer.content),
        citations: JSON.stringify(answer.citations),
        tokens: answer.tokenCount,
      }),
    ],
  };

  function commit(transaction) {
    transaction.set(thread.ref, createServerRecord(reply.thread));
    for (const message of reply.messages) {
      transaction.set(getMessages(firestore, uid).doc(message.id), createServerRecord(message));
    }
  }

  return { reply, commit };
}
