import { fireEvent, screen, within } from '@testing-library/react-native';
import { pressTestId, pressText } from './renderApp';

/** Presses Run, and returns the queries of the verdict card. */
export async function runProject() {
  await pressTestId('run');
  return within(await screen.findByTestId('verdict'));
}

export async function addToBoq() {
  await pressTestId('add-to-boq-row');
  await pressTestId('boq-confirm-add');
  await screen.findAllByTestId('boq-row');
}

/** Long-presses the row that shows `rowText`, and presses `action` in its sheet. */
export async function chooseAction(rowText, action) {
  fireEvent(await screen.findByText(rowText), 'longPress');
  await pressText(action);
}

/** Returns the stored project with its `inputs` and `result` parsed. */
export async function readProject({ database, projectId }) {
  const project = await database.projects.get(projectId);
  return { ...project, inputs: JSON.parse(project.inputs), result: JSON.parse(project.result) };
}

export async function readInputs(app) {
  return (await readProject(app)).inputs;
}

/** Like `readProject`, for the most recently updated project of `tool`. */
export async function readProjectOfTool(database, tool) {
  const [{ id }] = await database.projects.list({ tool });
  return readProject({ database, projectId: id });
}
