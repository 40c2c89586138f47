import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { STAND_IN_PASSWORD, STAND_IN_USER } from '../../dev/standIns/accountStandIns';
import { deleteAccount, signInWithPassword, signOut, waitForHome } from '../support/accountSteps';
import { createTestServices, pressTestId, pressText, renderApp, typeInto } from '../support/renderApp';

const UNSYNCED_WORK = { isOnline: false, projects: [{ tool: 'truss', name: 'Unsynced roof' }] };

async function openSettings(options) {
  const app = await renderApp(options);
  await pressTestId('navigation-Settings');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test.each([/^SI/, /A licensed engineer must review/, '1.2.3', STAND_IN_USER.email])(
  'Settings shows %s',
  async (text) => {
    await openSettings();
    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test('the chosen language survives a restart', async () => {
  const { services } = await openSettings({ isOnline: false });
  await pressText('Language');
  await pressText('ไทย');
  await screen.findByText('ออกจากระบบ');
  screen.unmount();

  await renderApp({ services });
  expect(screen.getByText('เสาเอก')).toBeOnTheScreen();
});

test('the display name reaches the server', async () => {
  const { services } = await openSettings();
  await pressText('Add your name');
  await typeInto('Display name', ' Site office ');
  await pressText('Save');
  const cloud = services.connectCloud(STAND_IN_USER.uid);
  await waitFor(async () => expect(await cloud.readProfile()).toMatchObject({ displayName: 'Site office' }));
});

test("unsynced work syncs at that account's next sign-in", async () => {
  const { services } = await renderApp(UNSYNCED_WORK);
  await signOut();
  await screen.findByText('Before you start');
  act(() => services.connection.set(true));
  await signInWithPassword({ email: STAND_IN_USER.email, password: STAND_IN_PASSWORD });
  const cloud = services.connectCloud(STAND_IN_USER.uid);
  await waitFor(() => expect(cloud.listRecords('projects')).toMatchObject([{ name: 'Unsynced roof' }]));
});

test('a second account sees none of the work of the first', async () => {
  const { services } = await renderApp(UNSYNCED_WORK);
  await screen.findByText('Unsynced roof');
  await signOut();
  await screen.findByText('Before you start');
  act(() => services.connection.set(true));
  await signInWithPassword({ email: 'other@saoek.test', password: STAND_IN_PASSWORD });
  await screen.findByLabelText('Everything is synced');
  await pressTestId('navigation-Projects');
  expect(await screen.findByText('No projects yet — create one')).toBeOnTheScreen();
  expect(services.connectCloud('other').listRecords('projects')).toEqual([]);
});

test('deletion stays disabled until DELETE is typed', async () => {
  await openSettings();
  await pressText('Delete account');
  await typeInto('Type DELETE to confirm', 'delete');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('a deletion that fails keeps the local data', async () => {
  const { database } = await renderApp(UNSYNCED_WORK);
  await deleteAccount();
  await screen.findByText('Cannot reach the server. Check your connection.');
  expect(await database.projects.list()).toHaveLength(1);
});

test('an account that was deleted on another phone is erased from this one', async () => {
  const { services } = await renderApp(UNSYNCED_WORK);
  const deleteSqlite = jest.spyOn(services, 'deleteSqlite');
  services.connectCloud(STAND_IN_USER.uid).deleteAccount();
  act(() => services.connection.set(true));
  await screen.findByText(/Your account has been deleted/);
  expect(deleteSqlite).toHaveBeenCalledWith('saoek-owner.db');
});

test('a rendering error is reported, and the app can be reopened', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = {
    ...createTestServices(),
    appVersion: { isRenderable: false },
    crashReports: { reportError: jest.fn() },
  };
  await openSettings({ services });
  await pressText('Reopen');
  await waitForHome();
  expect(services.crashReports.reportError).toHaveBeenCalledWith(expect.any(Error));
});

test('a database that cannot be opened offers a retry', async () => {
  const services = { ...createTestServices(), crashReports: { reportError: jest.fn() } };
  jest.spyOn(services, 'openSqlite').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  render(<App services={services} />);
  await pressText('Try again');
  expect(await waitForHome()).toBeOnTheScreen();
});
