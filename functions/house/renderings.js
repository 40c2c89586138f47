import { parseMediaUrl } from '@saoek/engine/media.js';
import { getUserDocument } from '../common/documents.js';
import { createTombstone } from '../common/serverRecord.js';
import { getStoredReplyDocument } from '../plans/quota.js';

export function getRenderings(firestore, uid) {
  return getUserDocument(firestore, uid).collection('renderings');
}

/** Removes the image and the stored reply of the document `rendering`, and leaves a tombstone. It can be repeated. */
export async function eraseRendering({ firestore, getTime, mediaRepository }, uid, rendering) {
  await mediaRepository.remove(uid, parseMediaUrl(rendering.get('imageUrl')));
  await firestore
    .batch()
    .set(rendering.ref, createTombstone(rendering, getTime()))
    .delete(getStoredReplyDocument(firestore, uid, 'renderHouse', rendering.id))
    .commit();
}

export async function eraseProjectRenderings(dependencies, uid, projectId) {
  const { docs } = await getRenderings(dependencies.firestore, uid).where('projectId', '==', projectId).get();
  for (const rendering of docs) await eraseRendering(dependencies, uid, rendering);
}
