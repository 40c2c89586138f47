import { randomUUID } from 'node:crypto';
import { detectMime, MAXIMUM_MEDIA_BYTES } from '@saoek/engine/media.js';
import { DAY_MS } from '../../functions/common/time';
import { createFirestoreMediaRepository } from '../../functions/media/firestoreRepository';
import { storeMedia } from '../../functions/media/storeMedia';
import { createDrawingPdf, createEncryptedPdf, JPEG_BYTES } from '../support/drawings';
import { connectFunctions, listServerDocuments } from '../support/emulators';
import { respondWithCompletion, respondWithError, setUpModelServer } from '../support/modelServer';
import { createSubscriber, getUsedUnits } from '../support/plans';
import { createTestServer, expectRefusal } from '../support/testServer';

const ITEM = {
  category: 'concrete',
  description: 'Footing concrete',
  sheet: 'S-01',
  assumption: '12 footings of 1.0 × 1.0 × 0.3 m',
  unit: 'm³',
  quantity: 3.6,
};

const modelServer = setUpModelServer();
let server;
let account;

function respondWithDraft(items, isReadable = true) {
  return respondWithCompletion({ content: JSON.stringify({ isReadable, summary: 'A house.', items }) });
}

function createUpload(bytes) {
  return { id: randomUUID(), kind: 'drawing', mime: detectMime(bytes), content: bytes.toString('base64') };
}

function createRequest(drawingUrl) {
  return { requestId: randomUUID(), threadId: randomUUID(), language: 'en', drawingUrl, fileName: 'Baan Suan.pdf' };
}

async function draftBoq(bytes = createDrawingPdf()) {
  const { url } = await server.call('uploadMedia', createUpload(bytes), account);
  return (await server.call('boqFromDrawing', createRequest(url), account)).reply;
}

const readItems = (reply) => JSON.parse(reply.messages[1].content).draft.items;
const getSentAttachment = () => modelServer.requests[0].body.messages[1].content[0];
const listFiles = () => server.mediaRepository.list(account.uid);

async function expectNothingChanged() {
  const messages = await listServerDocuments(`users/${account.uid}/chatMessages`);
  expect([await getUsedUnits(server, account), messages]).toEqual([0, []]);
}

beforeEach(async () => {
  const mediaRepository = createFirestoreMediaRepository(createTestServer());
  server = createTestServer({ aiProvider: modelServer.provider, mediaRepository });
  account = await createSubscriber(server, { tier: 'engineer' });
  modelServer.respond = respondWithDraft([ITEM]);
});

describe.each(['plus', 'pro', 'max'])('acceptance check 8: on the %s tier', (tier) => {
  beforeEach(async () => {
    account = await createSubscriber(server, { tier });
  });

  test('the server refuses the upload of a drawing', async () => {
    await expectRefusal(server.call('uploadMedia', createUpload(createDrawingPdf()), account), 'tierRequired');
  });

  test('the server refuses a draft of a stored drawing, whatever tier the request claims', async () => {
    const url = await storeMedia(server, account.uid, { kind: 'drawing', mime: 'image/jpeg', bytes: JPEG_BYTES });
    await expectRefusal(
      server.call('boqFromDrawing', { ...createRequest(url), tier: 'engineer' }, account),
      'tierRequired',
    );
  });
});

test('answers with the drafted items', async () => {
  expect(readItems(await draftBoq())).toEqual([ITEM]);
});

test('charges 10 units for a draft', async () => {
  await draftBoq();
  expect(await getUsedUnits(server, account)).toBe(10);
});

test('a 20 MiB PDF reaches the provider intact through the production repository', async () => {
  const bytes = createDrawingPdf({ size: MAXIMUM_MEDIA_BYTES });
  await draftBoq(bytes);
  expect(getSentAttachment().file.file_data === `data:application/pdf;base64,${bytes.toString('base64')}`).toBe(true);
});

test('a 20 MiB PDF is drafted through the Functions emulator', async () => {
  const functions = connectFunctions(account);
  const upload = createUpload(createDrawingPdf({ size: MAXIMUM_MEDIA_BYTES }));
  const { url } = await functions.call('uploadMedia', upload, { timeout: 55000 });
  const { entitlement } = await functions.call('boqFromDrawing', createRequest(url), { timeout: 55000 });
  expect(entitlement.usedUnits).toBe(10);
}, 120000);

test("sends a PDF as a file without the user's file name", async () => {
  await draftBoq();
  expect(getSentAttachment()).toMatchObject({ type: 'file', file: { filename: 'drawing.pdf' } });
});

test('sends a photo as an image in high detail', async () => {
  await draftBoq(JPEG_BYTES);
  expect(getSentAttachment()).toEqual({
    type: 'image_url',
    image_url: { url: `data:image/jpeg;base64,${JPEG_BYTES.toString('base64')}`, detail: 'high' },
  });
});

test.each([
  ['an unreadable drawing', respondWithDraft([ITEM], false), 'drawingUnreadable'],
  ['a draft without items', respondWithDraft([]), 'drawingUnreadable'],
  ['a negative quantity', respondWithDraft([{ ...ITEM, quantity: -1 }]), 'aiUnavailable'],
  ['an item without its sheet', respondWithDraft([{ ...ITEM, sheet: ' ' }]), 'aiUnavailable'],
  ['an unknown category', respondWithDraft([{ ...ITEM, category: 'furniture' }]), 'aiUnavailable'],
  ['a provider error', respondWithError(500, 'server_error'), 'aiUnavailable'],
])('changes nothing after %s', async (_name, respond, expectedReason) => {
  modelServer.respond = respond;
  await expectRefusal(draftBoq(), expectedReason);
  await expectNothingChanged();
});

test('changes nothing for an encrypted PDF', async () => {
  await expectRefusal(draftBoq(createEncryptedPdf()), 'drawingEncrypted');
  await expectNothingChanged();
});

test('changes nothing when the drawing cannot be loaded', async () => {
  jest.spyOn(server.mediaRepository, 'read').mockRejectedValue(new Error('The read was refused.'));
  await expectRefusal(draftBoq(), 'aiUnavailable');
  await expectNothingChanged();
});

test("refuses another user's drawing", async () => {
  const { url } = await server.call('uploadMedia', createUpload(JPEG_BYTES), account);
  const otherAccount = await createSubscriber(server, { tier: 'engineer' });
  await expectRefusal(server.call('boqFromDrawing', createRequest(url), otherAccount), 'mediaMissing');
});

test('deleting the thread removes its drawing', async () => {
  const { thread } = await draftBoq();
  await server.call('deleteThread', { threadId: thread.id }, account);
  expect(await listFiles()).toEqual([]);
});

test('deleting the account removes its drawings', async () => {
  await draftBoq();
  await server.call('deleteAccount', { confirmation: 'DELETE' }, account);
  expect(await listFiles()).toEqual([]);
});

describe('the scheduled function', () => {
  // Test files share the emulator, so the upload expires only on this server's clock, and no other file's upload does.
  const MARGIN_MS = 10 * 60000;

  async function runSweepAfter(milliseconds) {
    server.advanceTime(milliseconds);
    await server.functions.deleteOrphanedMedia.run({});
  }

  beforeEach(async () => {
    server.advanceTime(MARGIN_MS - DAY_MS);
    account = await createSubscriber(server, { tier: 'engineer' });
  });

  test('keeps an unused drawing for a day', async () => {
    await server.call('uploadMedia', createUpload(JPEG_BYTES), account);
    await runSweepAfter(DAY_MS);
    expect(await listFiles()).toHaveLength(1);
  });

  test('removes an unused drawing after a day', async () => {
    await server.call('uploadMedia', createUpload(JPEG_BYTES), account);
    await runSweepAfter(DAY_MS + 1);
    expect(await listFiles()).toEqual([]);
  });

  test('keeps the drawing of a draft', async () => {
    await draftBoq();
    await runSweepAfter(DAY_MS + 1);
    expect(await listFiles()).toHaveLength(1);
  });
});
