import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { STAND_IN_USER } from '../../dev/standIns/accountStandIns';
import { COLLECTIONS } from '../../services/database/collections';
import {
  createTestServices,
  openProject,
  pressLabel,
  pressTestId,
  pressText,
  renderApp,
  typeInto,
} from '../support/renderApp';

const PROJECTS = COLLECTIONS.find(({ name }) => name === 'projects');

/** Opens a synced truss, and returns it with `otherEdit`: a later version from another phone, with a span of 20 m. */
async function openSyncedTruss() {
  const app = await openProject({ tool: 'truss' });
  const cloud = app.services.connectCloud(STAND_IN_USER.uid);
  await waitFor(() => expect(cloud.listRecords('projects')).toHaveLength(1));
  const [record] = cloud.listRecords('projects');
  const inputs = JSON.stringify({ ...JSON.parse(record.inputs), span: 20 });
  return { ...app, cloud, otherEdit: { ...record, inputs, updatedAt: record.updatedAt + 1, writerId: 'other' } };
}

async function listSpans(database) {
  const projects = await Promise.all((await database.projects.list()).map(({ id }) => database.projects.get(id)));
  return projects
    .map(({ inputs, conflictOf }) => [JSON.parse(inputs).span, conflictOf ? 'duplicate' : 'original'])
    .sort();
}

test('Projects says when the phone is offline', async () => {
  await renderApp({ isOnline: false });
  await pressTestId('navigation-Projects');
  expect(await screen.findByText('Offline. Your work is saved on this phone and syncs later.')).toBeOnTheScreen();
});

test('the status on Home counts the changes that are only on this phone', async () => {
  await renderApp({ isOnline: false, projects: [{ tool: 'truss', name: 'Roof' }] });
  await pressLabel('Offline');
  expect(await screen.findByText('Changes only on this phone: 1')).toBeOnTheScreen();
});

test('returning to the foreground pulls the changes of another phone', async () => {
  const listeners = [];
  const services = {
    ...createTestServices(),
    subscribeToForeground: (listener) => listeners.push(listener) && (() => {}),
  };
  await renderApp({ services, projects: [{ tool: 'truss', name: 'Roof' }] });
  await screen.findByLabelText('Everything is synced');
  const cloud = services.connectCloud(STAND_IN_USER.uid);
  cloud.writeRecord('projects', { ...cloud.listRecords('projects')[0], id: 'other', name: 'From the tablet' });
  await act(async () => listeners.forEach((listener) => listener()));
  expect(await screen.findByText('From the tablet')).toBeOnTheScreen();
});

test('an open editor shows a pulled edit, and the next edit builds on it', async () => {
  const { services, database, cloud, otherEdit } = await openSyncedTruss();
  cloud.writeRecord('projects', otherEdit);
  act(() => services.connection.set(false));
  act(() => services.connection.set(true));
  await screen.findByDisplayValue('20');
  await typeInto('Span', '21');
  await waitFor(async () => expect(await listSpans(database)).toEqual([[21, 'original']]));
});

test('a keystroke that lands before the editor shows a pulled edit loses neither', async () => {
  const { database, otherEdit } = await openSyncedTruss();
  // The test's own connection to the database sends the editor no change event.
  await database.syncStore.mergeRecords(PROJECTS, [otherEdit]);
  await typeInto('Span', '15');
  await waitFor(async () =>
    expect(await listSpans(database)).toEqual([
      [15, 'original'],
      [20, 'duplicate'],
    ]),
  );
});

test('a marked duplicate is labelled until the user keeps it', async () => {
  const { database } = await renderApp({ projects: [{ tool: 'truss', name: 'Roof', conflictOf: 'other' }] });
  fireEvent(await screen.findByText(/^Conflicting copy/), 'longPress');
  await pressText('Keep as a separate project');
  await waitFor(async () => expect(await database.projects.list()).toMatchObject([{ conflictOf: null }]));
});

test('the list of a first sync is usable while later pages are still loading', async () => {
  const services = createTestServices();
  const cloud = services.connectCloud(STAND_IN_USER.uid);
  const fields = { tool: 'truss', site: '', owner: '', status: 'draft', inputs: '{}', createdAt: 1, deleted: false };
  for (let index = 1; index <= 1000; index += 1) {
    cloud.writeRecord('projects', { ...fields, id: `p${index}`, name: `Job ${index}`, updatedAt: index });
  }
  const { pullPage } = cloud;
  const stalledPage = new Promise(() => {});
  cloud.pullPage = (name, position, size) => (position.id === 'p500' ? stalledPage : pullPage(name, position, size));

  await renderApp({ services });
  await pressTestId('navigation-Projects');
  await screen.findByText('Job 495');
  expect(screen.getByLabelText('Syncing')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Job /).length).toBeLessThan(100);
});
