import { chatRequestSchema } from '@saoek/engine/chat.js';
import { parseMediaUrl } from '@saoek/engine/media.js';
import { METERED_FUNCTIONS } from '@saoek/engine/plans.js';
import { z } from 'zod';
import { reportRecord, reportSchema } from '../ai/reportRecord.js';
import { defineUserCallable } from '../common/callable.js';
import { createTombstone } from '../common/serverRecord.js';
import { defineMeteredCallable, getStoredReplyDocument } from '../plans/quota.js';
import { modelAnswerSchema, resolveAnswer } from './answer.js';
import { createInstructions, createQuestionMessage } from './prompt.js';
import { createExchange, getMessages, getThreads, readHistory, readThread } from './threads.js';

const PROVIDER_TIMEOUT_MS = 75000;
const FUNCTION_TIMEOUT_SECONDS = 90;
const MAXIMUM_OUTPUT_TOKENS = 8000;

const deleteThreadSchema = z.object({ threadId: z.uuid() });

export function createChatFunctions(dependencies) {
  const { aiProvider, firestore, getTime, mediaRepository } = dependencies;

  async function answerQuestion({ uid, data }) {
    const { threadId, requestId, question, calculation } = data;
    await readThread(firestore, uid, threadId);
    const { output, tokenCount } = await aiProvider.generateObject({
      task: 'chat',
      instructions: createInstructions(data.language),
      messages: [...(await readHistory(firestore, uid, threadId)), createQuestionMessage(data)],
      schema: modelAnswerSchema,
      maxOutputTokens: MAXIMUM_OUTPUT_TOKENS,
      timeoutMs: PROVIDER_TIMEOUT_MS,
    });
    return createExchange(dependencies, {
      uid,
      // The thread is read again, because it can be deleted while the model runs.
      thread: await readThread(firestore, uid, threadId),
      requestId,
      projectId: calculation?.projectId ?? null,
      question,
      answer: { ...resolveAnswer(output, data), tokenCount },
    });
  }

  /** Erases the thread and its messages, with their attachments and stored replies. Returns the tombstones. */
  async function deleteThread({ uid, data: { threadId } }) {
    const thread = await getThreads(firestore, uid).doc(threadId).get();
    const messages = await getMessages(firestore, uid).where('threadId', '==', threadId).get();
    for (const message of messages.docs) {
      const attachment = JSON.parse(message.get('content'))?.attachment;
      if (attachment) await mediaRepository.remove(uid, parseMediaUrl(attachment.url));
    }
    const batch = firestore.batch();
    const [threadTombstone, ...messageTombstones] = [thread, ...messages.docs].map((document) => {
      const tombstone = createTombstone(document, getTime());
      batch.set(document.ref, tombstone);
      return { id: tombstone.id, updatedAt: tombstone.updatedAt, deleted: true };
    });
    for (const requestId of new Set(messages.docs.map((message) => message.get('requestId')))) {
      for (const name of Object.keys(METERED_FUNCTIONS)) {
        batch.delete(getStoredReplyDocument(firestore, uid, name, requestId));
      }
    }
    await batch.commit();
    return { thread: threadTombstone, messages: messageTombstones };
  }

  async function reportReply(request) {
    const message = await reportRecord(dependencies, request, {
      reference: getMessages(firestore, request.uid).doc(`${request.data.requestId}-assistant`),
      getText: ({ text }) => text,
      missingReason: 'messageMissing',
    });
    return { message };
  }

  return {
    chat: defineMeteredCallable(
      dependencies,
      { name: 'chat', schema: chatRequestSchema, options: { timeoutSeconds: FUNCTION_TIMEOUT_SECONDS } },
      answerQuestion,
    ),
    deleteThread: defineUserCallable(dependencies, { schema: deleteThreadSchema }, deleteThread),
    reportReply: defineUserCallable(dependencies, { schema: reportSchema }, reportReply),
  };
}
