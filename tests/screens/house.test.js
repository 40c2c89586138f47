import { act, screen, waitFor } from '@testing-library/react-native';
import { ServiceError } from '../../services/serviceError';
import { readInputs } from '../support/projectSteps';
import { openProject, pressLabel, pressTestId, pressText, renderApp, typeInto } from '../support/renderApp';
import { failNextCall, holdCalls, interceptCalls } from '../support/serverCalls';

const NOTE_LABEL = 'Anything else (optional)';

async function openHouse(plan) {
  const app = await openProject(
    { tool: 'house', name: 'Baan Suan' },
    { plan: { tier: 'plus', hasAiConsent: true, ...plan } },
  );
  await screen.findByTestId('generate');
  return app;
}

async function generatePicture() {
  await pressTestId('generate');
  await screen.findByText('Save to gallery');
}

async function openSavedPicture() {
  await generatePicture();
  await pressText('Save to gallery');
  await screen.findByText('Saved to the gallery.');
  await pressTestId('rendering');
}

test('shows the cost on the button', async () => {
  await openHouse();
  expect(screen.getByText('Generate · 5 units')).toBeOnTheScreen();
});

test('sends the chosen parameters', async () => {
  const { services } = await openHouse();
  const requests = interceptCalls(services, 'renderHouse');
  for (const label of ['Nordic', '3 storeys', 'Increase Bedrooms', 'Mono-pitch', 'Roof colour: Blue'])
    await pressLabel(label);
  await typeInto(NOTE_LABEL, 'มีสระน้ำ');
  await generatePicture();
  expect(requests[0].house).toEqual({
    style: 'nordic',
    storeys: 3,
    bedrooms: 4,
    bathrooms: 2,
    roofType: 'monoPitch',
    wallColor: 'white',
    roofColor: 'blue',
    note: 'มีสระน้ำ',
  });
});

test('saves the choices in the project', async () => {
  const { database, projectId } = await openHouse();
  await pressLabel('Loft');
  await waitFor(async () => expect((await readInputs({ database, projectId })).style).toBe('loft'));
});

test('says how much of a long note to remove, and disables Generate', async () => {
  await openHouse();
  await typeInto(NOTE_LABEL, 'x'.repeat(503));
  expect(screen.getByText('Remove 3 characters')).toBeOnTheScreen();
  expect(screen.getByTestId('generate')).toBeDisabled();
});

test('a rendering uses 5 units', async () => {
  await openHouse();
  await generatePicture();
  expect(screen.getByText(/95 units left/)).toBeOnTheScreen();
});

test('offers an upgrade with 4 units left', async () => {
  await openHouse({ usedUnits: 96 });
  await screen.findByText(/4 units left/);
  await pressTestId('generate');
  expect(await screen.findByText('Not enough AI units')).toBeOnTheScreen();
});

test('keeps a request running while the screen is closed', async () => {
  const { services } = await openHouse();
  const release = holdCalls(services, 'renderHouse');
  await pressTestId('generate');
  await pressLabel('Back');
  await pressText('Baan Suan');
  await screen.findByText('Creating your picture…');
  await act(async () => release());
  expect(await screen.findByTestId('rendering-image')).toBeOnTheScreen();
});

test('a retry after a timeout repeats the request id', async () => {
  const { services } = await openHouse();
  const requests = failNextCall(services, 'renderHouse', new ServiceError('timeout'));
  await pressTestId('generate');
  await screen.findByText('AI unavailable, try again');
  await pressText('Try again');
  await screen.findByText('Save to gallery');
  expect(requests[1]).toEqual(requests[0]);
});

test('Vary requests the same house under a new id', async () => {
  const { services } = await openHouse();
  const requests = interceptCalls(services, 'renderHouse');
  await generatePicture();
  await pressText('Vary · 5 units');
  await waitFor(() => expect(screen.getAllByTestId('rendering-image')).toHaveLength(2));
  expect(requests[1].house).toEqual(requests[0].house);
  expect(requests[1].requestId).not.toBe(requests[0].requestId);
});

test("shares the picture under the project's name", async () => {
  const { services } = await openHouse();
  await generatePicture();
  await pressText('Share');
  await waitFor(() =>
    expect(services.sharing.sharedFiles).toMatchObject([{ fileName: 'Baan Suan.png', mime: 'image/png' }]),
  );
});

test("the viewer shows a picture's parameters", async () => {
  await openHouse();
  await openSavedPicture();
  expect(await screen.findByText('3 bedrooms · 2 bathrooms · Hip roof in brown · Cream walls')).toBeOnTheScreen();
});

test("reuses a picture's parameters", async () => {
  await openHouse();
  await pressLabel('Loft');
  await openSavedPicture();
  await pressLabel('Close');
  await pressTestId('tab-design');
  await pressLabel('Modern');
  await pressTestId('tab-gallery');
  await pressTestId('rendering');
  await pressText('Edit these choices');
  expect(await screen.findByLabelText('Loft')).toBeChecked();
});

test('reports a picture', async () => {
  await openHouse();
  await openSavedPicture();
  await pressLabel('Report this picture');
  await pressText('It is offensive');
  expect(await screen.findByText('Reported')).toBeOnTheScreen();
});

test('deletes a picture after asking', async () => {
  await openHouse();
  await openSavedPicture();
  await pressLabel('Delete picture');
  await pressText('Delete');
  expect(await screen.findByText('No pictures yet')).toBeOnTheScreen();
});

test('shows the gallery offline after a restart, with its caption', async () => {
  const { services } = await openHouse();
  await generatePicture();
  screen.unmount();
  services.connection.set(false);
  await renderApp({ services });
  await pressText('Baan Suan');
  expect(await screen.findByTestId('rendering-image')).toBeOnTheScreen();
  expect(screen.getByText('An AI picture is an illustration, not a calculated structure.')).toBeOnTheScreen();
});
