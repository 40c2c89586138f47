import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { NumberField } from '../../components/common/NumberField';
import { readInputs, runProject } from '../support/projectSteps';
import { openProject, pressRadio, pressTestId, pressText, renderApp, typeInto } from '../support/renderApp';

test('acceptance check 2: a run shows the check table and the SFD and BMD', async () => {
  await openProject({ tool: 'truss', inputs: { span: 10, pitch: 20 } });
  await typeInto('Span', '12');
  await typeInto('Pitch', '15');
  const verdict = await runProject();

  expect(verdict.getByText('Pass')).toBeOnTheScreen();
  expect(screen.getAllByTestId('check-row')[0]).toHaveAccessibleName(/, 0\.\d\d, Pass$/);
  await pressTestId('tab-diagrams');
  expect(screen.getByRole('img', { name: 'Shear (SFD)' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Moment (BMD)' })).toBeOnTheScreen();
});

test('changing the span makes a calculated project stale', async () => {
  const { database, projectId } = await openProject({ tool: 'truss', status: 'calculated' });
  await pressTestId('tab-inputs');
  await typeInto('Span', '14');
  await pressTestId('tab-results');

  expect(await screen.findByText('Results are out of date')).toBeOnTheScreen();
  expect((await database.projects.get(projectId)).status).toBe('stale');
});

test('acceptance check 4: a section that is too small fails its checks and the project', async () => {
  await openProject({ tool: 'truss' });
  await pressTestId('group-sections');
  await pressTestId('field-sections.topChord');
  await typeInto('Search, such as 75x75', '60 x 60 x 2.3');
  await pressRadio(/SHS 60×60×2\.3/);
  const verdict = await runProject();

  expect(verdict.getByText('Fail')).toBeOnTheScreen();
  expect(screen.getAllByTestId('check-row')[0]).toHaveAccessibleName(/^T\d+ .*, [1-9]\d*\.\d\d, Fail$/);
});

test.each([
  ['Span', '81', 'Enter 3 to 80'],
  ['Span', '12,5', 'Use a point for decimals, such as 12.5'],
  ['Span', '', 'Enter a number'],
  ['Pitch', '0', 'Enter 1 to 60'],
  ['Panels', '5000', 'Enter a whole number from 4 to 60'],
])('%s %j gets a message and stays as typed', async (label, text, expectedMessage) => {
  await openProject({ tool: 'truss' });
  await typeInto(label, text);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('an invalid input blocks the run', async () => {
  const { database, projectId } = await openProject({ tool: 'truss' });
  await typeInto('Span', '2');
  await pressTestId('run');
  await screen.findByText('Correct the fields marked in red, then run.');
  expect((await database.projects.get(projectId)).result).toBeNull();
});

test('half-typed text survives a restart', async () => {
  const app = await openProject({ tool: 'truss' });
  await typeInto('Span', '1,2');
  await waitFor(async () => expect((await readInputs(app)).span).not.toBe(12));
  screen.unmount();

  await renderApp({ services: app.services });
  await pressText('Test project');
  expect(await screen.findByLabelText('Span')).toHaveDisplayValue('1,2');
});

test('typing in one field does not render the other fields again', async () => {
  await openProject({ tool: 'truss' });
  const getPitchProps = () =>
    screen.UNSAFE_getAllByType(NumberField).find((field) => field.props.label === 'Pitch').props;
  const propsBefore = getPitchProps();
  await typeInto('Span', '90');
  await screen.findByText('Enter 3 to 80');
  expect(getPitchProps()).toBe(propsBefore);
});

test('a roofing preset sets the dead load', async () => {
  await openProject({ tool: 'truss' });
  await pressTestId('group-loads');
  await pressTestId('field-roofing');
  await pressText('Concrete tile');
  expect(await screen.findByLabelText('Roofing load')).toHaveDisplayValue('0.53');
});

test('a member group opens the steps of its governing check', async () => {
  await openProject({ tool: 'truss', status: 'calculated' });
  await pressTestId('group-result-bottomChord');
  expect(await screen.findByText('Elastic buckling stress')).toBeOnTheScreen();
  expect(screen.getByText('AISC E3-4')).toBeOnTheScreen();
});

test('dragging along a plot reads its value', async () => {
  await openProject({ tool: 'truss', status: 'calculated' });
  await pressTestId('tab-diagrams');
  await pressTestId('select-member');
  await pressText('Top chord T3');
  act(() =>
    fireGestureHandler(getByGestureTestId('diagram-moment-drag'), [{ x: 0 }, { x: 0 }, { x: 5000 }, { x: 5000 }]),
  );
  // The member is 1.5 m / cos 15° long.
  expect(await screen.findByText(/kN·m @ 1\.55 m$/)).toBeOnTheScreen();
});

test('a result from another engine version opens as out of date', async () => {
  const { database, projectIds } = await renderApp({
    projects: [{ tool: 'truss', name: 'Old roof', status: 'calculated' }],
  });
  await database.projects.update(projectIds[0], { engineVersion: 0, result: '{"engineVersion":0}' });
  await pressText('Old roof');
  await pressTestId('tab-results');
  expect(await screen.findByText('Results are out of date')).toBeOnTheScreen();
});
