import { screen, within } from '@testing-library/react-native';
import { readProjectOfTool } from '../support/projectSteps';
import { openProject, pressRadio, pressTestId, pressText, renderApp, typeInto } from '../support/renderApp';

async function openTemplate() {
  const app = await renderApp();
  await pressTestId('tool-simple');
  await pressText('New project');
  await screen.findByTestId('calculate-template');
  return app;
}

test('five taps from Home give a passing 6 × 6 m carport in Chiang Mai', async () => {
  const { database } = await openTemplate();
  await pressTestId('field-province');
  await pressRadio(/Chiang Mai/);
  await pressTestId('calculate-template');

  expect(within(await screen.findByTestId('verdict')).getByText(/^The steel is strong enough/)).toBeOnTheScreen();
  expect(await readProjectOfTool(database, 'simple')).toMatchObject({
    name: 'Carport 6 × 6 m',
    status: 'calculated',
    inputs: { province: 'chiang-mai', widthBays: [6], lengthBays: [3, 3], enclosure: 'open' },
  });
});

test('choosing the simple structure among all tools opens the template', async () => {
  await renderApp();
  await pressText('Projects');
  await pressText('New project');
  await pressRadio(/Simple structure/);
  expect(await screen.findByRole('radio', { name: 'Carport' })).toBeChecked();
});

test('Edit details opens a draft with the typed size', async () => {
  const { database } = await openTemplate();
  await pressTestId('template-house');
  await typeInto('Length', ' ๑๒ ');
  await pressTestId('edit-details');

  expect(await screen.findByText('12 m in 3 bays')).toBeOnTheScreen();
  expect(await readProjectOfTool(database, 'simple')).toMatchObject({
    status: 'draft',
    inputs: { roofing: 'concreteTile' },
  });
});

test('a width outside the template range gets a message and creates no project', async () => {
  const { database } = await openTemplate();
  await typeInto('Width', '40');
  await pressTestId('calculate-template');

  expect(await screen.findByText('Enter 3 to 16')).toBeOnTheScreen();
  expect(await database.projects.list()).toEqual([]);
});

test('an added bay can have its own length', async () => {
  const { database } = await openProject({ tool: 'simple' });
  await pressTestId('field-lengthBays-add');
  await typeInto('3–4', '2.5');
  await pressTestId('run');
  await screen.findByTestId('verdict');

  expect((await readProjectOfTool(database, 'simple')).inputs.lengthBays).toEqual([3, 3, 2.5]);
});

test.each([
  ['1–2', '', 'Enter a number'],
  ['1–2', '13', 'Enter 1 to 12'],
  ['A–B', '2', 'The bays must add up to at least 3 m'],
])('bay %s of %j gets a message', async (label, text, expectedMessage) => {
  await openProject({ tool: 'simple' });
  await typeInto(label, text);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a failure is named in everyday Thai', async () => {
  const project = { tool: 'simple', name: 'โรงรถ', inputs: { widthBays: [9] }, status: 'calculated' };
  await renderApp({ language: 'th', projects: [project] });
  await pressText('โรงรถ');
  const verdict = within(await screen.findByTestId('verdict'));
  expect(verdict.getByText(/^ยังสร้างไม่ได้/)).toBeOnTheScreen();
  expect(verdict.getByText(/^จันทัน/)).toBeOnTheScreen();
});

test('a member has its shear and moment diagrams', async () => {
  await openProject({ tool: 'simple', status: 'calculated' });
  await pressTestId('tab-diagrams');
  await pressTestId('select-member');
  await pressRadio(/Eaves beams A1-2/);

  expect(await screen.findByRole('img', { name: 'Shear (SFD)' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Moment (BMD)' })).toBeOnTheScreen();
});

test('the cutting list counts the 6 m lengths to buy', async () => {
  await openProject({ tool: 'simple', status: 'calculated' });
  await pressTestId('tab-quantities');
  const eavesBeams = within(await screen.findByTestId('stock-RHS-125x75x4'));
  expect(eavesBeams.getByText('2 lengths, each cut to 2 × 3.000 m')).toBeOnTheScreen();
});

test('the reactions show one column at a time', async () => {
  await openProject({ tool: 'simple', status: 'calculated' });
  await pressTestId('detail-reactions');
  await pressTestId('tab-B2');
  expect(screen.getAllByText('Dead')).toHaveLength(1);
  expect(screen.getAllByText('A1')).toHaveLength(1);
});
