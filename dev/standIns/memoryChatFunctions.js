import { chatRequestSchema } from '@saoek/engine/chat.js';
import { resolveAnswer } from '../../functions/chat/answer';
import { createExchangeRecords } from '../../functions/chat/exchangeRecords';
import { createQuestionMessage } from '../../functions/chat/prompt';
import { answerChat } from '../functions/ai/answerChat';

/** Returns the chat functions by name, for tests and scenes without a server. */
export function createMemoryChatFunctions(defineMetered) {
  const threads = new Map();
  const messages = [];

  function answerQuestion({ requestId, ...data }) {
    const request = chatRequestSchema.parse(data);
    const thread = threads.get(request.threadId) ?? { id: request.threadId, updatedAt: 0 };
    const reply = createExchangeRecords({
      thread,
      askedAt: Math.max(Date.now(), thread.updatedAt + 1),
      requestId,
      projectId: request.calculation?.projectId ?? null,
      question: request.question,
      answer: { ...resolveAnswer(answerChat({ messages: [createQuestionMessage(request)] }), request), tokenCount: 0 },
    });
    threads.set(thread.id, reply.thread);
    messages.push(...reply.messages);
    return reply;
  }

  function deleteThread({ threadId }) {
    const createTombstone = ({ id, updatedAt }) => ({ id, updatedAt: updatedAt + 1, deleted: true });
    return {
      thread: createTombstone(threads.get(threadId)),
      messages: messages.filter((message) => message.threadId === threadId).map(createTombstone),
    };
  }

  function reportReply({ requestId }) {
    const message = messages.findLast((candidate) => candidate.requestId === requestId);
    return { message: Object.assign(message, { reportedAt: Date.now(), updatedAt: message.updatedAt + 1 }) };
  }

  return { chat: defineMetered('chat', answerQuestion), deleteThread, reportReply };
}
