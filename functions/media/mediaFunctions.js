import { MIMES_BY_KIND, parseMediaUrl } from '@saoek/engine/media.js';
import { findRestriction } from '@saoek/engine/plans.js';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { z } from 'zod';
import { createRefusal, defineUserCallable } from '../common/callable.js';
import { DAY_MS, HOUR_MS } from '../common/time.js';
import { getPendingDrawing, removeAbandonedDrawings } from '../drawing/pendingDrawings.js';
import { eraseProjectRenderings } from '../house/renderings.js';
import { describeEntitlement, updatePlanState } from '../plans/entitlement.js';
import { loadMedia, mediaUrlSchema, storeMedia } from './storeMedia.js';

// A 20 MiB file is in memory as a request body, a base64 string and a buffer.
const TRANSFER_OPTIONS = { memory: '1GiB', concurrency: 4, timeoutSeconds: 540 };

// Each tombstone is visited by several runs, so a failed run or a late upload leaves no file behind.
const TOMBSTONE_WINDOW_MS = 2 * DAY_MS;

const uploadSchema = z.object({
  id: z.uuid(),
  kind: z.enum(Object.keys(MIMES_BY_KIND)),
  mime: z.string().max(100),
  content: z.string(),
  projectId: z.string().min(1).max(128).nullish(),
});
const urlSchema = z.object({ url: mediaUrlSchema });

export function createMediaFunctions(dependencies) {
  const { firestore, getTime, mediaRepository } = dependencies;

  async function assertDrawingTier(uid) {
    const entitlement = await updatePlanState(dependencies, uid, ({ state, time }) => describeEntitlement(state, time));
    if (findRestriction(entitlement, 'boqFromDrawing') === 'tierRequired') {
      throw createRefusal('permission-denied', 'tierRequired', `Tier ${entitlement.tier} cannot upload a drawing.`, {
        entitlement,
      });
    }
  }

  async function uploadMedia({ uid, data: { content, ...fields } }) {
    if (fields.kind === 'drawing') {
      await assertDrawingTier(uid);
      await getPendingDrawing(firestore, uid, fields.id).set({ uploadedAt: getTime() });
    }
    return { url: await storeMedia(dependencies, uid, { ...fields, bytes: Buffer.from(content, 'base64') }) };
  }

  async function downloadMedia({ uid, data }) {
    const { mime, bytes } = await loadMedia(dependencies, uid, data.url);
    return { mime, content: bytes.toString('base64') };
  }

  async function deleteMedia({ uid, data }) {
    await mediaRepository.remove(uid, parseMediaUrl(data.url));
    return {};
  }

  async function removeProjectMedia(tombstone) {
    const uid = tombstone.ref.parent.parent.id;
    await eraseProjectRenderings(dependencies, uid, tombstone.id);
    const manifests = await mediaRepository.list(uid);
    for (const { id, projectId } of manifests) {
      if (projectId === tombstone.id) await mediaRepository.remove(uid, id);
    }
  }

  async function deleteOrphanedMedia() {
    await mediaRepository.removeOrphans(getTime() - HOUR_MS);
    await removeAbandonedDrawings(dependencies);
    const tombstones = await firestore
      .collectionGroup('projects')
      .where('deleted', '==', true)
      .where('serverUpdatedAt', '>', new Date(getTime() - TOMBSTONE_WINDOW_MS))
      .get();
    for (const tombstone of tombstones.docs) await removeProjectMedia(tombstone);
  }

  return {
    uploadMedia: defineUserCallable(dependencies, { schema: uploadSchema, options: TRANSFER_OPTIONS }, uploadMedia),
    downloadMedia: defineUserCallable(dependencies, { schema: urlSchema, options: TRANSFER_OPTIONS }, downloadMedia),
    deleteMedia: defineUserCallable(dependencies, { schema: urlSchema }, deleteMedia),
    deleteOrphanedMedia: onSchedule({ schedule: 'every 6 hours', timeoutSeconds: 540 }, deleteOrphanedMedia),
  };
}
