import { screen, waitFor } from '@testing-library/react-native';
import { chooseAction } from '../support/projectSteps';
import { pressLabel, pressTestId, pressText, renderApp, typeInto } from '../support/renderApp';

const PROJECTS = [
  { tool: 'truss', name: 'Warehouse roof' },
  { tool: 'boq', name: 'Carport estimate' },
];

async function openProjectList(projects = PROJECTS) {
  const app = await renderApp({ projects });
  await pressTestId('navigation-Projects');
  return app;
}

test('acceptance check 1: a new truss project replaces the empty state', async () => {
  await openProjectList([]);
  expect(await screen.findByText('No projects yet — create one')).toBeOnTheScreen();

  await pressText('New project');
  await pressText('Size a steel roof truss for gravity and wind.');
  await typeInto('Project name', 'Warehouse roof');
  await pressText('Create');
  await screen.findByLabelText('Span');
  await pressLabel('Back');

  expect(await screen.findByText('Draft')).toBeOnTheScreen();
  expect(screen.getByText('Warehouse roof')).toBeOnTheScreen();
  expect(screen.queryByText('No projects yet — create one')).toBeNull();
});

test('a tool on Home opens the projects of that tool', async () => {
  await renderApp({ projects: PROJECTS });
  await pressTestId('tool-truss');
  await screen.findByLabelText('Search projects');
  expect(screen.getByText('Warehouse roof')).toBeOnTheScreen();
  expect(screen.queryByText('Carport estimate')).toBeNull();
});

test('search ignores letter case', async () => {
  await openProjectList();
  await typeInto('Search projects', 'CARPORT');
  expect(screen.getByText('Carport estimate')).toBeOnTheScreen();
  expect(screen.queryByText('Warehouse roof')).toBeNull();
});

test('a renamed project shows its new name', async () => {
  await openProjectList();
  await chooseAction('Warehouse roof', 'Rename');
  await typeInto('Project name', '  หลังคาโกดัง ');
  await pressText('Save');
  expect(await screen.findByText('หลังคาโกดัง')).toBeOnTheScreen();
});

test.each([
  ['   ', 'Enter a name'],
  ['a'.repeat(81), 'Use at most 80 characters'],
])('the name %j is refused', async (name, expectedMessage) => {
  await openProjectList();
  await chooseAction('Warehouse roof', 'Rename');
  await typeInto('Project name', name);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a duplicate appears in the list', async () => {
  await openProjectList();
  await chooseAction('Warehouse roof', 'Duplicate');
  expect(await screen.findByText('Warehouse roof (copy)')).toBeOnTheScreen();
});

test('a project is deleted after confirmation', async () => {
  await openProjectList();
  await chooseAction('Warehouse roof', 'Delete');
  await screen.findByText('Delete this project?');
  await pressText('Delete');
  await waitFor(() => expect(screen.queryAllByText('Warehouse roof')).toHaveLength(0));
});

test('the language follows the device', async () => {
  await renderApp({ language: 'th' });
  expect(screen.getByText('โครงถักหลังคา')).toBeOnTheScreen();
});
