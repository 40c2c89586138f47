import { getUserDocument } from '../common/documents.js';

// A Firestore document holds at most 1 MiB.
const CHUNK_BYTES = 900 * 1024;

function splitIntoChunks(bytes) {
  return Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, index) =>
    bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
  );
}

/**
 * Creates the `MediaRepository` on chunked Firestore documents. A file exists only while its manifest does. Chunks
 * without a manifest always have a marker in `incompleteMedia`, by which `removeOrphans` finds them.
 */
export function createFirestoreMediaRepository({ firestore, getTime }) {
  const getManifests = (uid) => getUserDocument(firestore, uid).collection('media');
  const getChunks = (uid, id) => getManifests(uid).doc(id).collection('chunks');
  const getMarker = (uid, id) => getUserDocument(firestore, uid).collection('incompleteMedia').doc(id);

  async function remove(uid, id) {
    const marker = getMarker(uid, id);
    await firestore.batch().set(marker, { startedAt: getTime() }).delete(getManifests(uid).doc(id)).commit();
    await firestore.recursiveDelete(getChunks(uid, id));
    await marker.delete();
  }

  return {
    async write(uid, manifest, bytes) {
      const { id } = manifest;
      const marker = getMarker(uid, id);
      await marker.set({ startedAt: getTime() });
      await Promise.all(
        splitIntoChunks(bytes).map((content, index) => getChunks(uid, id).doc(String(index)).set({ content })),
      );
      await firestore.batch().set(getManifests(uid).doc(id), manifest).delete(marker).commit();
    },

    async read(uid, id) {
      const manifest = (await getManifests(uid).doc(id).get()).data();
      if (!manifest) return null;
      const chunks = await Promise.all(
        Array.from({ length: Math.ceil(manifest.size / CHUNK_BYTES) }, (_, index) =>
          getChunks(uid, id).doc(String(index)).get(),
        ),
      );
      const isBeingRemoved = chunks.some((chunk) => !chunk.exists);
      return isBeingRemoved ? null : { ...manifest, bytes: Buffer.concat(chunks.map((chunk) => chunk.get('content'))) };
    },

    async list(uid) {
      return (await getManifests(uid).get()).docs.map((manifest) => manifest.data());
    },

    remove,

    removeAll: (uid) => firestore.recursiveDelete(getManifests(uid)),

    async removeOrphans(cutoffTime) {
      const markers = await firestore.collectionGroup('incompleteMedia').where('startedAt', '<', cutoffTime).get();
      for (const marker of markers.docs) await remove(marker.ref.parent.parent.id, marker.id);
    },
  };
}
