import { fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { App } from '../../App';
import { seedProjects } from '../../dev/seedProjects';
import { createAccountStandIns, STAND_IN_USER } from '../../dev/standIns/accountStandIns';
import { consoleCrashReports } from '../../dev/standIns/consoleCrashReports';
import { createMemoryDocumentServices } from '../../dev/standIns/memoryDocumentServices';
import { createMemorySqlite } from '../../dev/standIns/memorySqlite';
import { openDatabase } from '../../services/database/openDatabase';
import { getDatabaseFileName } from '../../services/session';

/** Returns services that need no phone and no server. `accountOptions` are those of `createAccountStandIns`. */
export function createTestServices({ language = 'en', ...accountOptions } = {}) {
  return {
    ...createMemorySqlite(),
    ...createMemoryDocumentServices(),
    ...createAccountStandIns(accountOptions),
    appVersion: '1.2.3',
    crashReports: { ...consoleCrashReports },
    createId: randomUUID,
    decimalSeparator: '.',
    deviceLanguage: language,
    subscribeToForeground: () => () => {},
  };
}

/**
 * Renders the whole app on real SQLite, signed in, and waits for Home. `projects` are seeded first, and `options` are
 * those of `createTestServices`. Passing the returned `services` to a second call restarts the app on the same data.
 */
export async function renderApp({
  projects = [],
  services: existingServices,
  uid = STAND_IN_USER.uid,
  ...options
} = {}) {
  const services = existingServices ?? createTestServices(options);
  const database = await openDatabase(services, getDatabaseFileName(uid));
  const projectIds = await seedProjects(database, projects);
  render(<App services={services} />);
  await screen.findByTestId('tool-truss');
  return { services, database, projectIds };
}

export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

export async function pressTestId(testId) {
  fireEvent.press(await screen.findByTestId(testId));
}

export async function pressLabel(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function pressRadio(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function typeInto(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Renders the app with one seeded project, and opens that project. */
export async function openProject(project, options) {
  const app = await renderApp({ ...options, projects: [{ name: 'Test project', ...project }] });
  await pressText(project.name ?? 'Test project');
  await screen.findByLabelText('Project actions');
  return { ...app, projectId: app.projectIds[0] };
}
