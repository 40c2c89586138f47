import { act, render, screen, waitFor } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore/lite';
import { App } from '../../App';
import { openDatabase } from '../../services/database/openDatabase';
import { getDatabaseFileName } from '../../services/session';
import { deleteAccount, requestCode, signInWithPassword, waitForHome } from '../support/accountSteps';
import {
  connectFunctions,
  createAccount,
  createEmail,
  fetchIdToken,
  listServerDocuments,
  readMails,
} from '../support/emulators';
import { pressText, renderApp, typeInto } from '../support/renderApp';
import { createEmulatorPhone, renderOnEmulators } from '../support/renderOnEmulators';

setLogLevel('silent');

const ROOF = { tool: 'truss', name: 'Warehouse roof' };

const listProjects = (account) => listServerDocuments(`users/${account.uid}/projects`);

async function renderSignedOut() {
  const services = await createEmulatorPhone();
  render(<App services={services} />);
  return services;
}

async function enterMailedCode(email) {
  await screen.findByLabelText('6-digit code');
  await typeInto('6-digit code', readMails(email).at(-1).code);
}

async function savePassword(password) {
  await typeInto('New password', password);
  await pressText('Save password');
  await waitForHome();
}

test('a new account verifies its address by code and sets a password', async () => {
  const email = createEmail();
  await renderSignedOut();
  await requestCode(email);
  await enterMailedCode(email);
  await savePassword('my new password');
  await expect(fetchIdToken({ email, password: 'my new password' })).resolves.toEqual(expect.any(String));
});

test('a forgotten password is reset by code', async () => {
  const account = await createAccount();
  await renderSignedOut();
  await signInWithPassword({ ...account, password: 'forgotten' });
  await screen.findByText(/The e-mail or password is not right/);
  await pressText('Forgot password?');
  await enterMailedCode(account.email);
  await savePassword('my new password');
  await expect(fetchIdToken({ ...account, password: 'my new password' })).resolves.toEqual(expect.any(String));
});

test('the password of an unverified account does not open the app', async () => {
  const account = await createAccount({ emailVerified: false });
  await renderSignedOut();
  await signInWithPassword(account);
  expect(await screen.findByText(/This address is not confirmed yet/)).toBeOnTheScreen();
});

test('the acceptance of the disclaimer is recorded on the user', async () => {
  const account = await createAccount();
  const services = await renderSignedOut();
  const startTime = Date.now();
  await signInWithPassword(account);
  await screen.findByLabelText('Everything is synced');
  const profile = await services.connectCloud(account.uid).readProfile();
  expect(profile.disclaimerAcceptedAt).toBeGreaterThanOrEqual(startTime);
});

test('a user finds their projects on another phone', async () => {
  const { account } = await renderOnEmulators({ projects: [ROOF] });
  await screen.findByLabelText('Everything is synced');
  screen.unmount();

  await renderSignedOut();
  await signInWithPassword(account);
  expect(await screen.findByText(ROOF.name)).toBeOnTheScreen();
});

test('the session survives a restart', async () => {
  const { account, services } = await renderOnEmulators();
  screen.unmount();

  await renderApp({ services: await createEmulatorPhone({ restartOf: services }), uid: account.uid });
  expect(await screen.findByLabelText('Everything is synced')).toBeOnTheScreen();
});

test('acceptance check 10: a project is edited and run in airplane mode, and syncs after reconnecting', async () => {
  const { account, services } = await renderOnEmulators({ projects: [ROOF] });
  await screen.findByLabelText('Everything is synced');
  act(() => services.connection.set(false));

  await pressText(ROOF.name);
  await typeInto('Span', '10');
  await pressText('Run');
  await screen.findByTestId('verdict');
  expect(await listProjects(account)).toMatchObject([{ status: 'draft' }]);

  act(() => services.connection.set(true));
  await waitFor(async () => expect(await listProjects(account)).toMatchObject([{ status: 'calculated' }]));
  const [project] = await listProjects(account);
  expect(JSON.parse(project.result).inputs.span).toBe(10);
});

test('acceptance check 12: after deletion the old session fails and the server has no projects', async () => {
  const { account, services } = await renderOnEmulators({ projects: [ROOF] });
  await waitFor(async () => expect(await listProjects(account)).toHaveLength(1));

  await deleteAccount();
  await screen.findByText(/Your account has been deleted/);

  expect(await listProjects(account)).toEqual([]);
  await expect(fetchIdToken(account)).rejects.toMatchObject({ status: 400 });
  await expect(connectFunctions(account).call('deleteAccount')).rejects.toMatchObject({ reason: 'accountDeleted' });
  const database = await openDatabase(services, getDatabaseFileName(account.uid));
  expect(await database.projects.list()).toEqual([]);
});
