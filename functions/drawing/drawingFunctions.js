import { LANGUAGES } from '@saoek/engine/account.js';
import { MAXIMUM_QUESTION_LENGTH } from '@saoek/engine/chat.js';
import { findDrawingRefusal, MAXIMUM_FILE_NAME_LENGTH } from '@saoek/engine/drawing.js';
import { parseMediaUrl } from '@saoek/engine/media.js';
import { z } from 'zod';
import { createExchange, readThread } from '../chat/threads.js';
import { createRefusal } from '../common/callable.js';
import { loadMedia, mediaUrlSchema } from '../media/storeMedia.js';
import { defineMeteredCallable } from '../plans/quota.js';
import { modelDraftSchema, resolveDraft } from './draft.js';
import { describeDraftExchange } from './exchange.js';
import { getPendingDrawing } from './pendingDrawings.js';
import { createDrawingMessage, createInstructions } from './prompt.js';

const PROVIDER_TIMEOUT_MS = 240000;
const MAXIMUM_OUTPUT_TOKENS = 32000;

// A 20 MiB drawing is in memory as a buffer, a base64 string and a request body.
const DRAFT_OPTIONS = { memory: '1GiB', concurrency: 4, timeoutSeconds: 300 };

const requestSchema = z.object({
  threadId: z.uuid(),
  language: z.enum(LANGUAGES),
  drawingUrl: mediaUrlSchema,
  fileName: z.string().trim().min(1).max(MAXIMUM_FILE_NAME_LENGTH),
  note: z.string().trim().max(MAXIMUM_QUESTION_LENGTH).default(''),
});

export function createDrawingFunctions(dependencies) {
  const { aiProvider, firestore } = dependencies;

  async function loadDrawing(uid, drawingUrl) {
    const drawing = await loadMedia(dependencies, uid, drawingUrl);
    const reason = drawing.kind === 'drawing' ? findDrawingRefusal(drawing.bytes) : 'mediaTypeInvalid';
    if (reason) throw createRefusal('invalid-argument', reason, `The file at ${drawingUrl} is not a usable drawing.`);
    return drawing;
  }

  async function draftBoq({ uid, data }) {
    const { threadId, language, drawingUrl, note } = data;
    await readThread(firestore, uid, threadId);
    const { output, tokenCount } = await aiProvider.generateObject({
      task: 'boqDraft',
      instructions: createInstructions(language),
      messages: [createDrawingMessage(await loadDrawing(uid, drawingUrl), note)],
      schema: modelDraftSchema,
      maxOutputTokens: MAXIMUM_OUTPUT_TOKENS,
      timeoutMs: PROVIDER_TIMEOUT_MS,
    });
    const draft = resolveDraft(output);
    const exchange = createExchange(dependencies, {
      uid,
      // The thread is read again, because it can be deleted while the model runs.
      thread: await readThread(firestore, uid, threadId),
      ...describeDraftExchange(data, draft, tokenCount),
    });
    return {
      reply: exchange.reply,
      commit(transaction) {
        exchange.commit(transaction);
        transaction.delete(getPendingDrawing(firestore, uid, parseMediaUrl(drawingUrl)));
      },
    };
  }

  return {
    boqFromDrawing: defineMeteredCallable(
      dependencies,
      { name: 'boqFromDrawing', schema: requestSchema, options: DRAFT_OPTIONS },
      draftBoq,
    ),
  };
}
