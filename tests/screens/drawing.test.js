import { MAXIMUM_MEDIA_BYTES } from '@saoek/engine/media.js';
import { act, screen, waitFor } from '@testing-library/react-native';
import { ServiceError } from '../../services/serviceError';
import { createDrawingPdf, createEncryptedPdf, HEIC_BYTES, JPEG_BYTES } from '../support/drawings';
import { pressLabel, pressTestId, pressText, renderApp } from '../support/renderApp';
import { failNextCall, holdCalls, interceptCalls } from '../support/serverCalls';

async function openChat(tier = 'engineer') {
  const app = await renderApp({ plan: { tier, hasAiConsent: true } });
  await pressTestId('navigation-Assistant');
  await pressTestId('new-chat');
  await screen.findAllByText(/units left/);
  return { ...app, uploads: interceptCalls(app.services, 'uploadMedia') };
}

function offerFile(services, bytes, name = 'Baan Suan.pdf') {
  const uri = `data:application/octet-stream;base64,${bytes.toString('base64')}`;
  services.pickers.pickFile = async () => ({ uri, name, size: bytes.length });
}

async function chooseFile(services, bytes, name) {
  offerFile(services, bytes, name);
  await pressTestId('attach-drawing');
  await pressText('Choose a file');
}

async function sendDrawing(services, bytes = createDrawingPdf(), name) {
  await chooseFile(services, bytes, name);
  await screen.findByLabelText(/^Remove /);
  await pressTestId('send');
}

test('acceptance check 8: on the Plus tier a drawing is locked and an upgrade is offered', async () => {
  await openChat('plus');
  await pressLabel('Drawing, locked');
  expect(await screen.findByText('Drawings need the Engineer plan')).toBeOnTheScreen();
  expect(screen.queryByText('Choose a file')).toBeNull();
  await pressText('See plans');
  expect(await screen.findByText('Compare plans')).toBeOnTheScreen();
});

test('lists each drafted item with its category, sheet and assumption', async () => {
  await sendDrawing((await openChat()).services);
  await screen.findByText('Footing excavation');
  for (const text of ['25.92 m³', 'Earthwork · S-01', '12 pits of 1.2 × 1.2 m, assumed 1.5 m deep']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('Open as BOQ creates items that are marked for review and priced from the list', async () => {
  const { services, database } = await openChat();
  await sendDrawing(services);
  await pressText('Open as BOQ');
  await screen.findByLabelText('Project actions');
  const items = await database.boqItems.list();
  expect(items.map(({ source, needsReview }) => [source, needsReview])).toEqual(Array(6).fill(['ai', 1]));
  expect(items.find(({ unit }) => unit === 'kg')).toMatchObject({
    quantity: 324,
    materialRate: 24.4,
    labourRate: 3.9,
    note: 'S-02: Assumed 90 kg per m³ of concrete',
  });
});

test('opening a draft again shows the same project', async () => {
  const { services, database } = await openChat();
  await sendDrawing(services);
  await pressText('Open as BOQ');
  await screen.findByLabelText('Project actions');
  await pressLabel('Back');
  await pressText('Open as BOQ');
  await screen.findByLabelText('Project actions');
  expect(await database.projects.list()).toMatchObject([{ name: 'Baan Suan', tool: 'boq' }]);
});

test.each([
  ['one byte over 20 MiB', () => createDrawingPdf({ size: MAXIMUM_MEDIA_BYTES + 1 }), /larger than 20 MB/],
  ['empty', () => Buffer.alloc(0), /is empty/],
  ['encrypted', createEncryptedPdf, /is encrypted/],
  ['of another type', () => Buffer.from('AC1032'), /not a PDF, JPG or PNG/],
])('refuses a .pdf file that is %s before any upload', async (_name, createBytes, expectedMessage) => {
  const { services, uploads } = await openChat();
  await chooseFile(services, createBytes());
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(uploads).toEqual([]);
});

test.each([
  ['a JPEG named as a PDF', JPEG_BYTES, 'scan.pdf'],
  ['a HEIC photo', HEIC_BYTES, 'IMG_0001.HEIC'],
])('uploads %s as a JPEG', async (_name, bytes, fileName) => {
  const { services, uploads } = await openChat();
  await sendDrawing(services, bytes, fileName);
  await screen.findByText('Open as BOQ');
  expect(uploads).toMatchObject([{ mime: 'image/jpeg' }]);
});

test('keeps the file picker when the camera is denied', async () => {
  const { services } = await openChat();
  services.pickers.pickFile = () => Promise.reject(new ServiceError('cameraDenied'));
  await pressTestId('attach-drawing');
  await pressText('Take a photo');
  await screen.findByText(/may not use the camera/);
  offerFile(services, createDrawingPdf());
  await pressText('Choose a file');
  expect(await screen.findByLabelText('Remove Baan Suan.pdf')).toBeOnTheScreen();
});

test('a cancelled upload requests no draft and keeps the attachment', async () => {
  const { services } = await openChat();
  const requests = interceptCalls(services, 'boqFromDrawing');
  interceptCalls(services, 'uploadMedia', (_callServer, { onUploadProgress, signal }) => {
    onUploadProgress({ progress: 0.4 });
    return new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(new ServiceError('unreachable'))),
    );
  });
  await sendDrawing(services);
  await screen.findByText('Uploading… 40%');
  await pressText('Cancel');
  await waitFor(() => expect(screen.getByLabelText('Remove Baan Suan.pdf')).toBeEnabled());
  expect(requests).toEqual([]);
});

test('a failed upload says so and requests no draft', async () => {
  const { services } = await openChat();
  const requests = interceptCalls(services, 'boqFromDrawing');
  failNextCall(services, 'uploadMedia', new ServiceError('timeout'));
  await sendDrawing(services);
  expect(await screen.findByText(/was not uploaded/)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('reports an unreadable drawing and removes its upload', async () => {
  const { services } = await openChat();
  const removals = interceptCalls(services, 'deleteMedia');
  const requests = failNextCall(services, 'boqFromDrawing', new ServiceError('drawingUnreadable'));
  await sendDrawing(services);
  await screen.findByText(/could not read this drawing/);
  await waitFor(() => expect(removals).toEqual([{ url: requests[0].drawingUrl }]));
});

test('reports a failure after the user has left the chat', async () => {
  const { services } = await openChat();
  failNextCall(services, 'boqFromDrawing', new ServiceError('aiUnavailable'));
  const release = holdCalls(services, 'boqFromDrawing');
  await sendDrawing(services);
  await screen.findByText('Reading the drawing…');
  await pressLabel('Back');
  await act(async () => release());
  expect(await screen.findByText(/draft has not arrived/)).toBeOnTheScreen();
});

test('a retry after a timeout repeats the request without another upload', async () => {
  const { services, uploads } = await openChat();
  const requests = failNextCall(services, 'boqFromDrawing', new ServiceError('timeout'));
  await sendDrawing(services);
  await pressText('Try again');
  await screen.findByText('Open as BOQ');
  expect([requests[1], uploads.length]).toEqual([requests[0], 1]);
});
