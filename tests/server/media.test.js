import { randomUUID } from 'node:crypto';
import { MAXIMUM_ACCOUNT_MEDIA_BYTES, MAXIMUM_MEDIA_BYTES } from '@saoek/engine/media.js';
import { injectFaults } from '../../dev/functions/faults';
import { connectFunctions, createAccount } from '../support/emulators';
import { createPdfBytes } from '../support/mediaFiles';
import { createTestServer, expectRefusal } from '../support/testServer';

let server;
let account;

beforeEach(async () => {
  server = createTestServer();
  account = await createAccount();
});

function createUpload({ bytes = createPdfBytes(), ...fields } = {}) {
  return { id: randomUUID(), kind: 'report', mime: 'application/pdf', content: bytes.toString('base64'), ...fields };
}

const uploadMedia = (fields) => server.call('uploadMedia', createUpload(fields), account);
const listFiles = () => server.mediaRepository.list(account.uid);

test('a file of exactly 20 MiB goes up and down over HTTP', async () => {
  const functions = connectFunctions(account);
  const data = createUpload({ bytes: createPdfBytes(MAXIMUM_MEDIA_BYTES) });
  const { url } = await functions.call('uploadMedia', data, { timeout: 55000 });
  const { content } = await functions.call('downloadMedia', { url }, { timeout: 55000 });
  expect(content === data.content).toBe(true);
});

test('refuses a file one byte over 20 MiB', async () => {
  await expectRefusal(uploadMedia({ bytes: createPdfBytes(MAXIMUM_MEDIA_BYTES + 1) }), 'mediaTooLarge');
});

test.each([
  ['magic bytes that differ from the MIME type', { kind: 'rendering', mime: 'image/png' }],
  ['a type that the kind does not accept', { kind: 'rendering' }],
  ['an empty file', { bytes: Buffer.alloc(0) }],
])('refuses %s', async (_name, fields) => {
  await expectRefusal(uploadMedia(fields), 'mediaTypeInvalid');
});

test('refuses a signed-out upload', async () => {
  await expectRefusal(server.call('uploadMedia', createUpload()), 'signedOut');
});

test('refuses a URL that is not a media URL', async () => {
  await expectRefusal(server.call('downloadMedia', { url: 'media://a/b' }, account), 'invalidArgument');
});

test('a repeated upload stores one file', async () => {
  const id = randomUUID();
  await uploadMedia({ id });
  await uploadMedia({ id });
  expect(await listFiles()).toHaveLength(1);
});

test("another user cannot download the owner's file", async () => {
  await expectRefusal(server.call('downloadMedia', await uploadMedia(), await createAccount()), 'mediaMissing');
});

test("another user cannot delete the owner's file", async () => {
  await server.call('deleteMedia', await uploadMedia(), await createAccount());
  expect(await listFiles()).toHaveLength(1);
});

test('the owner can delete a file', async () => {
  await server.call('deleteMedia', await uploadMedia(), account);
  expect(await listFiles()).toEqual([]);
});

describe('with 100 bytes of storage left', () => {
  beforeEach(() =>
    server.mediaRepository.write(
      account.uid,
      { id: 'large', size: MAXIMUM_ACCOUNT_MEDIA_BYTES - 100 },
      createPdfBytes(),
    ),
  );

  test('accepts 100 bytes', async () => {
    await expect(uploadMedia({ bytes: createPdfBytes(100) })).resolves.toHaveProperty('url');
  });

  test('refuses 101 bytes', async () => {
    await expectRefusal(uploadMedia({ bytes: createPdfBytes(101) }), 'storageFull');
  });
});

test('an upload fails while the fault of the repository is `fail`', async () => {
  const failingServer = createTestServer({ mediaRepository: injectFaults(server.mediaRepository, () => 'fail') });
  await expect(failingServer.call('uploadMedia', createUpload(), account)).rejects.toThrow('set this stand-in to fail');
  expect(await listFiles()).toEqual([]);
});

test("the scheduled function removes only a deleted project's files", async () => {
  await uploadMedia({ projectId: 'deleted' });
  await uploadMedia({ projectId: 'kept' });
  const projects = server.firestore.collection(`users/${account.uid}/projects`);
  await projects.doc('deleted').set({ deleted: true, serverUpdatedAt: new Date() });
  await projects.doc('kept').set({ deleted: false, serverUpdatedAt: new Date() });
  await server.functions.deleteOrphanedMedia.run({});
  expect(await listFiles()).toMatchObject([{ projectId: 'kept' }]);
});

test('deleting the account removes its files', async () => {
  await uploadMedia();
  await server.call('deleteAccount', { confirmation: 'DELETE' }, account);
  expect(await listFiles()).toEqual([]);
});
