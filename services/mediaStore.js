import { findMediaRefusal, formatMediaUrl, MAXIMUM_MEDIA_BYTES, parseMediaUrl } from '@saoek/engine/media.js';
import { ServiceError } from './serviceError';

const BASE_TIMEOUT_MS = 30000;

// 0.5 Mbit/s, less the overhead of base64.
const SLOWEST_BYTES_PER_MS = 45;

/** The directory in `files.cache` that holds the file that was last shared. */
export const EXPORT_DIRECTORY = 'exports';

/** Returns the directory, in `files.cache` and in `files.documents`, that holds an account's files. */
export function getAccountDirectory(uid) {
  return `accounts/${uid}`;
}

export async function eraseAccountFiles(files, uid) {
  await files.documents.removeDirectory(getAccountDirectory(uid));
  await files.cache.removeDirectory(getAccountDirectory(uid));
  await files.cache.removeDirectory(EXPORT_DIRECTORY);
}

function getMediaId(url) {
  const id = parseMediaUrl(url);
  if (!id) throw new ServiceError('mediaMissing');
  return id;
}

/** Creates the `MediaStore` of the account `uid`. Its methods reject with a `ServiceError`. See docs/report.md. */
export function createMediaStore({ functions, files, createId }, uid) {
  const getCachePath = (id) => `${getAccountDirectory(uid)}/media/${id}`;
  const removalDirectory = `${getAccountDirectory(uid)}/removals`;

  async function transferMedia(name, data, { byteCount, signal, ...options }) {
    const timeout = BASE_TIMEOUT_MS + Math.ceil(byteCount / SLOWEST_BYTES_PER_MS);
    try {
      return await functions.call(name, data, { timeout, signal, ...options });
    } catch (error) {
      throw signal?.aborted ? new ServiceError('cancelled') : error;
    }
  }

  async function removeLater(url) {
    const id = getMediaId(url);
    await files.documents.write(`${removalDirectory}/${id}`, new Uint8Array());
    await files.cache.remove(getCachePath(id));
  }

  async function remove(url) {
    const id = getMediaId(url);
    await functions.call('deleteMedia', { url });
    await files.cache.remove(getCachePath(id));
  }

  async function put(kind, bytes, mime, { id, projectId, onProgress, signal } = {}) {
    const reason = findMediaRefusal(kind, bytes, mime);
    if (reason) throw new ServiceError(reason);

    // Going through the cache file leaves the base64 encoding to native code.
    const mediaId = id ?? createId();
    const path = getCachePath(mediaId);
    await files.cache.write(path, bytes);
    const data = { id: mediaId, kind, mime, projectId, content: await files.cache.readBase64(path) };
    try {
      const onUploadProgress = onProgress && ((event) => onProgress(event.progress ?? 0));
      return (await transferMedia('uploadMedia', data, { byteCount: bytes.length, signal, onUploadProgress })).url;
    } catch (error) {
      // The server may have stored the file although its response was lost. Only a caller with an `id` can reuse it.
      await (id ? files.cache.remove(path) : removeLater(formatMediaUrl(mediaId)));
      throw error;
    }
  }

  /** Downloads the file unless it is cached, and returns its cache path. */
  async function ensureCached(url, { signal } = {}) {
    const path = getCachePath(getMediaId(url));
    if (!(await files.cache.exists(path))) {
      const { content } = await transferMedia('downloadMedia', { url }, { byteCount: MAXIMUM_MEDIA_BYTES, signal });
      await files.cache.writeBase64(path, content);
    }
    return path;
  }

  return {
    put,
    get: async (url, options) => files.cache.read(await ensureCached(url, options)),
    getFileUri: async (url, options) => files.cache.getUri(await ensureCached(url, options)),
    remove,
    removeLater,

    async flushRemovals() {
      for (const id of await files.documents.list(removalDirectory)) {
        await remove(formatMediaUrl(id));
        await files.documents.remove(`${removalDirectory}/${id}`);
      }
    },
  };
}
