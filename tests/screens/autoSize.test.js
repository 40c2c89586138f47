import { getDefaultInputs } from '@saoek/engine';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { readInputs } from '../support/projectSteps';
import { openProject, pressTestId, pressText, typeInto } from '../support/renderApp';

const DEFAULT_SECTIONS = getDefaultInputs('truss').sections;

async function readSections(app) {
  return (await readInputs(app)).sections;
}

async function openAutoSize(inputs) {
  const app = await openProject({ tool: 'truss', inputs });
  await pressTestId('auto-size');
  return app;
}

async function applyLightestDesign() {
  await screen.findByText('Lightest design');
  await pressTestId('apply-sections');
  await screen.findByTestId('verdict');
}

test('Auto-size shows the mass and cost that it saves', async () => {
  await openAutoSize();
  expect(await screen.findByText(/^−[\d,]+ kg$/)).toBeOnTheScreen();
  expect(screen.getByText(/^−[\d,]+ baht$/)).toBeOnTheScreen();
});

test('Apply stores the new sections with a passing result', async () => {
  const app = await openAutoSize();
  await applyLightestDesign();
  expect(within(screen.getByTestId('verdict')).getByText('Pass')).toBeOnTheScreen();
  expect(await readSections(app)).not.toEqual(DEFAULT_SECTIONS);
});

test('Undo restores the earlier sections', async () => {
  const app = await openAutoSize();
  await applyLightestDesign();
  await pressText('Undo');
  await waitFor(async () => expect(await readSections(app)).toEqual(DEFAULT_SECTIONS));
});

test('a locked group keeps its section', async () => {
  const app = await openAutoSize();
  await pressTestId('tab-limits');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Top chord' }));
  await pressText('Search with these limits');
  await applyLightestDesign();
  expect((await readSections(app)).topChord).toBe(DEFAULT_SECTIONS.topChord);
});

test('a target ratio above 1 is refused', async () => {
  await openAutoSize();
  await pressTestId('tab-limits');
  await typeInto('Highest ratio', '1.2');
  expect(await screen.findByText('Enter 0.3 to 1')).toBeOnTheScreen();
});

test('a search can be cancelled', async () => {
  await openAutoSize({ span: 80, panelCount: 40 });
  await pressText('Cancel');
  expect(await screen.findByText('The search was cancelled. Nothing has changed.')).toBeOnTheScreen();
});

test('when nothing passes it names the check and the input to change', async () => {
  await openAutoSize({ span: 3, panelCount: 4, eaveHeight: 12 });
  expect(await screen.findByText(/Height limit of the wind method .* Lower the eave height/)).toBeOnTheScreen();
});

test('Compare types ranks the four truss types by mass', async () => {
  await openAutoSize({ span: 6, panelCount: 4 });
  await pressTestId('tab-types');
  const masses = (await screen.findAllByText(/kg a truss$/)).map((text) => parseInt(text.props.children, 10));
  expect(masses).toHaveLength(4);
  expect(masses).toEqual([...masses].sort((first, second) => first - second));
});

test('a failing result is fixed in one tap', async () => {
  await openProject({ tool: 'truss', status: 'calculated', inputs: { span: 14 } });
  await pressTestId('apply-fix');
  expect(await within(screen.getByTestId('verdict')).findByText('Pass')).toBeOnTheScreen();
});

test('the section picker shows the ratio and mass difference of a candidate', async () => {
  await openProject({ tool: 'truss' });
  await pressTestId('group-sections');
  await pressTestId('field-sections.bottomChord');
  await typeInto('Search, such as 75x75', 'SHS 75x75x3.2');
  const row = within(await screen.findByRole('radio', { name: /SHS 75×75×3\.2/ }));
  expect(row.getByText(/^\d\.\d\d$/)).toBeOnTheScreen();
  expect(row.getByText('−19 kg')).toBeOnTheScreen();
});
