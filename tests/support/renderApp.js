import { fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { App } from '../../App';
import { seedProjects } from '../../dev/seedProjects';
import { createMemorySqlite } from '../../dev/standIns/memorySqlite';
import { openDatabase } from '../../services/database/openDatabase';

/**
 * Renders the whole app on real SQLite and waits for Home. `projects` are seeded first. Passing the returned `services`
 * to a second call restarts the app on the same data.
 */
export async function renderApp({ language = 'en', projects = [], services: existingServices } = {}) {
  const services = existingServices ?? {
    deviceLanguage: language,
    createId: randomUUID,
    openSqlite: createMemorySqlite(),
  };
  const database = await openDatabase(services, 'saoek.db');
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
