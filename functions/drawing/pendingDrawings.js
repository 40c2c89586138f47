import { getUserDocument } from '../common/documents.js';
import { DAY_MS } from '../common/time.js';

/** The marker of a drawing that no draft uses yet. `uploadMedia` writes it, and a charged draft deletes it. */
export function getPendingDrawing(firestore, uid, mediaId) {
  return getUserDocument(firestore, uid).collection('pendingDrawings').doc(mediaId);
}

/** Removes each drawing that is still pending a day after its upload. */
export async function removeAbandonedDrawings({ firestore, getTime, mediaRepository }) {
  const markers = await firestore
    .collectionGroup('pendingDrawings')
    .where('uploadedAt', '<', getTime() - DAY_MS)
    .get();
  for (const marker of markers.docs) {
    await mediaRepository.remove(marker.ref.parent.parent.id, marker.id);
    await marker.ref.delete();
  }
}
