import { randomUUID } from 'node:crypto';
import { MAXIMUM_MEDIA_BYTES, PDF_MIME } from '@saoek/engine/media.js';
import { createMemoryFiles } from '../../../dev/standIns/memoryFiles';
import { createMemoryMediaFunctions } from '../../../dev/standIns/memoryMediaFunctions';
import { createMediaStore, eraseAccountFiles } from '../../../services/mediaStore';
import { ServiceError } from '../../../services/serviceError';
import { createPdfBytes } from '../../support/mediaFiles';

const bytes = new Uint8Array(createPdfBytes());
let storedMedia;
let handlers;
let mediaStore;

function createStore() {
  const functions = { call: (name, data, options) => handlers[name](data, options) };
  return createMediaStore({ functions, files: createMemoryFiles(), createId: randomUUID }, 'uid');
}

const failWith = (reason) => () => Promise.reject(new ServiceError(reason));

beforeEach(() => {
  storedMedia = new Map();
  handlers = createMemoryMediaFunctions(storedMedia);
  mediaStore = createStore();
});

test('another device gets the bytes that were put', async () => {
  const url = await mediaStore.put('report', bytes, PDF_MIME);
  expect(await createStore().get(url)).toEqual(bytes);
});

test('gets a cached file while the server is unreachable', async () => {
  const url = await mediaStore.put('report', bytes, PDF_MIME);
  handlers.downloadMedia = failWith('unreachable');
  expect(await mediaStore.get(url)).toEqual(bytes);
});

test('a removed file is missing', async () => {
  const url = await mediaStore.put('report', bytes, PDF_MIME);
  await mediaStore.remove(url);
  await expect(mediaStore.get(url)).rejects.toMatchObject({ reason: 'mediaMissing' });
});

test('refuses an oversized file without calling the server', async () => {
  const upload = mediaStore.put('drawing', createPdfBytes(MAXIMUM_MEDIA_BYTES + 1), PDF_MIME);
  await expect(upload).rejects.toMatchObject({ reason: 'mediaTooLarge' });
  expect(storedMedia.size).toBe(0);
});

test('reports upload progress as a fraction', async () => {
  handlers.uploadMedia = async (_data, { onUploadProgress }) => {
    onUploadProgress({ progress: 0.5 });
    return { url: 'media://file' };
  };
  const onProgress = jest.fn();
  await mediaStore.put('drawing', bytes, PDF_MIME, { onProgress });
  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('an aborted upload rejects as cancelled', async () => {
  handlers.uploadMedia = failWith('unreachable');
  const upload = mediaStore.put('drawing', bytes, PDF_MIME, { signal: AbortSignal.abort() });
  await expect(upload).rejects.toMatchObject({ reason: 'cancelled' });
});

test('removes a file that was stored although its upload timed out', async () => {
  const { uploadMedia } = handlers;
  handlers.uploadMedia = (data) => uploadMedia(data).then(failWith('timeout'));
  await expect(mediaStore.put('drawing', bytes, PDF_MIME)).rejects.toMatchObject({ reason: 'timeout' });
  await mediaStore.flushRemovals();
  expect(storedMedia.size).toBe(0);
});

test('keeps a queued removal until the server is reachable', async () => {
  await mediaStore.removeLater(await mediaStore.put('report', bytes, PDF_MIME));
  const { deleteMedia } = handlers;
  handlers.deleteMedia = failWith('unreachable');
  await expect(mediaStore.flushRemovals()).rejects.toMatchObject({ reason: 'unreachable' });
  handlers.deleteMedia = deleteMedia;
  await mediaStore.flushRemovals();
  expect(storedMedia.size).toBe(0);
});

test("erasing an account's files keeps those of another account", async () => {
  const files = createMemoryFiles();
  await files.documents.write('accounts/deleted/reports/file', bytes);
  await files.documents.write('accounts/other/reports/file', bytes);
  await eraseAccountFiles(files, 'deleted');
  expect(await files.documents.list('accounts')).toEqual(['other/reports/file']);
});
