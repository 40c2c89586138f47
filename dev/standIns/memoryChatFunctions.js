import { chatRequestSchema } from '@saoek/engine/chat.js';
import { resolveAnswer } from '../../functions/chat/answer';
import { createExchangeRecords } from '../../functions/chat/exchangeRecords';
import { createQuestionMessage } from '../../functions/chat/prompt';
import { describeDraftExchange } from '../../functions/drawing/exchange';
import { ServiceError } from '../../services/serviceError';
import { answerChat } from '../functions/ai/answerChat';
import { createExampleDraft } from '../functions/ai/draftBoq';

/** Returns the chat functions by name, for tests and scenes without a server. */
export function createMemoryChatFunctions(defineMetered) {
  const threads = new Map();
  const messages = [];

  function addExchange(threadId, exchange) {
    const thread = threads.get(threadId) ?? { id: threadId, updatedAt: 0 };
    const reply = createExchangeRecords({ ...exchange, thread, askedAt: Math.max(Date.now(), thread.updatedAt + 1) });
    threads.set(thread.id, reply.thread);
    messages.push(...reply.messages);
    return reply;
  }

  function answerQuestion({ requestId, ...data }) {
    const request = chatRequestSchema.parse(data);
    return addExchange(request.threadId, {
      requestId,
      projectId: request.calculation?.projectId ?? null,
      question: request.question,
      answer: { ...resolveAnswer(answerChat({ messages: [createQuestionMessage(request)] }), request), tokenCount: 0 },
    });
  }

  function answerDrawing({ threadId, ...request }) {
    const draft = createExampleDraft(request);
    if (!draft.isReadable) throw new ServiceError('drawingUnreadable');
    return addExchange(threadId, describeDraftExchange(request, draft, 0));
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

  return {
    chat: defineMetered('chat', answerQuestion),
    boqFromDrawing: defineMetered('boqFromDrawing', answerDrawing),
    deleteThread,
    reportReply,
  };
}
