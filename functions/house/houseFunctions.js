import { houseSchema } from '@saoek/engine/house/parameters.js';
import { detectMime, findMediaRefusal } from '@saoek/engine/media.js';
import { z } from 'zod';
import { InvalidReplyError } from '../ai/invalidReplyError.js';
import { reportRecord, reportSchema } from '../ai/reportRecord.js';
import { createRefusal, defineUserCallable } from '../common/callable.js';
import { createServerRecord, getNextUpdatedAt, readRecord } from '../common/serverRecord.js';
import { storeMedia } from '../media/storeMedia.js';
import { defineMeteredCallable } from '../plans/quota.js';
import { createHousePrompt } from './prompt.js';
import { eraseRendering, getRenderings } from './renderings.js';

const PROVIDER_TIMEOUT_MS = 150000;
const RENDER_OPTIONS = { memory: '512MiB', concurrency: 10, timeoutSeconds: 180 };

const renderSchema = z.object({ projectId: z.uuid(), house: houseSchema });
const renderingIdSchema = z.object({ renderingId: z.uuid() });

export function createHouseFunctions(dependencies) {
  const { aiProvider, firestore, getTime } = dependencies;

  /** The record is written with the charge, so a paid rendering reaches the phone by sync if the response is lost. */
  async function renderHouse({ uid, data: { requestId, projectId, house } }) {
    const reference = getRenderings(firestore, uid).doc(requestId);
    if ((await reference.get()).exists) {
      throw createRefusal('already-exists', 'renderingExists', `Request ${requestId} was already charged.`);
    }
    const { bytes } = await aiProvider.generateImage({
      prompt: createHousePrompt(house, requestId),
      timeoutMs: PROVIDER_TIMEOUT_MS,
    });
    const mime = detectMime(bytes);
    if (findMediaRefusal('rendering', bytes, mime)) throw new InvalidReplyError('notAnImage');

    const imageUrl = await storeMedia(dependencies, uid, { id: requestId, kind: 'rendering', mime, bytes, projectId });
    const createdAt = getTime();
    const params = JSON.stringify(house);
    const rendering = {
      id: requestId,
      projectId,
      params,
      imageUrl,
      savedAt: null,
      reportedAt: null,
      createdAt,
      updatedAt: createdAt,
    };
    return { reply: { rendering }, commit: (transaction) => transaction.set(reference, createServerRecord(rendering)) };
  }

  function saveRendering({ uid, data: { renderingId } }) {
    return firestore.runTransaction(async (transaction) => {
      const stored = await transaction.get(getRenderings(firestore, uid).doc(renderingId));
      if (!stored.exists || stored.get('deleted')) {
        throw createRefusal('not-found', 'renderingMissing', `Rendering ${renderingId} does not exist.`);
      }
      const rendering = { ...readRecord(stored), savedAt: getTime(), updatedAt: getNextUpdatedAt(stored, getTime()) };
      transaction.set(stored.ref, createServerRecord(rendering));
      return { rendering };
    });
  }

  async function reportRendering(request) {
    const rendering = await reportRecord(dependencies, request, {
      reference: getRenderings(firestore, request.uid).doc(request.data.requestId),
      getText: ({ imageUrl, params }) => `${imageUrl} ${params}`,
      missingReason: 'renderingMissing',
    });
    return { rendering };
  }

  /** Returns the tombstone as `rendering`. */
  async function deleteRendering({ uid, data: { renderingId } }) {
    const stored = await getRenderings(firestore, uid).doc(renderingId).get();
    if (!stored.exists)
      throw createRefusal('not-found', 'renderingMissing', `Rendering ${renderingId} does not exist.`);
    if (!stored.get('deleted')) await eraseRendering(dependencies, uid, stored);
    return { rendering: readRecord(await stored.ref.get()) };
  }

  return {
    renderHouse: defineMeteredCallable(
      dependencies,
      { name: 'renderHouse', schema: renderSchema, options: RENDER_OPTIONS },
      renderHouse,
    ),
    saveRendering: defineUserCallable(dependencies, { schema: renderingIdSchema }, saveRendering),
    reportRendering: defineUserCallable(dependencies, { schema: reportSchema }, reportRendering),
    deleteRendering: defineUserCallable(dependencies, { schema: renderingIdSchema }, deleteRendering),
  };
}
