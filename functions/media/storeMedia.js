import { randomUUID } from 'node:crypto';
import { findMediaRefusal, formatMediaUrl, MAXIMUM_ACCOUNT_MEDIA_BYTES, parseMediaUrl } from '@saoek/engine/media.js';
import { z } from 'zod';
import { createRefusal } from '../common/callable.js';

export const mediaUrlSchema = z.string().refine((url) => parseMediaUrl(url) !== null);

function sumSizes(manifests) {
  return manifests.reduce((total, manifest) => total + manifest.size, 0);
}

function createStorageRefusal() {
  return createRefusal(
    'resource-exhausted',
    'storageFull',
    `The account exceeds ${MAXIMUM_ACCOUNT_MEDIA_BYTES} bytes.`,
  );
}

/**
 * Checks and stores a file of `uid`, and returns its URL. Repeating a call with the same `id` stores nothing more.
 * A file with a `projectId` is removed after that project is deleted.
 */
export async function storeMedia(dependencies, uid, { id = randomUUID(), kind, mime, bytes, projectId = null }) {
  const { mediaRepository, getTime } = dependencies;
  const reason = findMediaRefusal(kind, bytes, mime);
  if (reason) {
    throw createRefusal('invalid-argument', reason, `Kind ${kind} does not accept these ${bytes.length} bytes.`);
  }

  const manifests = await mediaRepository.list(uid);
  if (manifests.some((manifest) => manifest.id === id)) return formatMediaUrl(id);
  if (sumSizes(manifests) + bytes.length > MAXIMUM_ACCOUNT_MEDIA_BYTES) throw createStorageRefusal();

  await mediaRepository.write(uid, { id, kind, mime, size: bytes.length, projectId, createdAt: getTime() }, bytes);
  // Parallel uploads can each pass the first check.
  if (sumSizes(await mediaRepository.list(uid)) > MAXIMUM_ACCOUNT_MEDIA_BYTES) {
    await mediaRepository.remove(uid, id);
    throw createStorageRefusal();
  }
  return formatMediaUrl(id);
}

/** Returns `{ kind, mime, size, bytes }` of a file of `uid`. Another user's file is refused as `mediaMissing`. */
export async function loadMedia({ mediaRepository }, uid, url) {
  const media = await mediaRepository.read(uid, parseMediaUrl(url));
  if (!media) throw createRefusal('not-found', 'mediaMissing', `The account has no file at ${url}.`);
  return media;
}
