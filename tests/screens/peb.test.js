import { screen, waitFor } from '@testing-library/react-native';
import { readInputs, runProject } from '../support/projectSteps';
import { openProject, pressRadio, pressTestId, typeInto } from '../support/renderApp';

async function selectOption(fieldName, optionName) {
  await pressTestId(`field-${fieldName}`);
  await pressRadio(optionName);
}

test('the default frame passes and shows its force and ratio diagrams', async () => {
  await openProject({ tool: 'peb' });
  expect((await runProject()).getByText('Pass')).toBeOnTheScreen();
  await pressTestId('tab-diagrams');
  for (const name of ['Axial force', 'Shear (SFD)', 'Moment (BMD)', 'Deflection', 'Utilisation']) {
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  }
});

test('an added segment continues the last one', async () => {
  const app = await openProject({ tool: 'peb' });
  await pressTestId('group-column');
  await selectOption('column.segments', '2 segments');

  expect(await screen.findByLabelText('C2 web depth at end')).toHaveDisplayValue('800');
  await waitFor(async () => expect((await readInputs(app)).column.segments[1].startPercent).toBe(50));
});

test('removing a segment removes its error too', async () => {
  await openProject({ tool: 'peb' });
  await pressTestId('group-rafter');
  await typeInto('R2 flange width', '5');
  await screen.findByText('Enter 100 to 600');
  await selectOption('rafter.segments', '1 segment');

  await waitFor(() => expect(screen.queryByLabelText('R2 flange width')).toBeNull());
  expect(screen.queryByText('A value needs correcting')).toBeNull();
});

test('a splice too near the knee names its limit', async () => {
  await openProject({ tool: 'peb' });
  await pressTestId('group-rafter');
  await typeInto('R2 starts at this share of the way to the ridge', '5');
  expect(await screen.findByText('Enter at least 10, or use fewer segments')).toBeOnTheScreen();
});

test('the interior plates appear with the first interior column', async () => {
  await openProject({ tool: 'peb' });
  await pressTestId('group-supports');
  expect(screen.queryByLabelText('Interior web depth')).toBeNull();
  await typeInto('Interior columns', '1');
  expect(await screen.findByLabelText('Interior web depth')).toBeOnTheScreen();
});

test('a frame that buckles fails with its cause and no ratio', async () => {
  await openProject({ tool: 'peb', inputs: { span: 60 } });
  const verdict = await runProject();
  expect(verdict.getByText(/the whole frame buckles/)).toBeOnTheScreen();
  expect(verdict.getByText('–')).toBeOnTheScreen();
});

test('the quantities list each plate with its size and count', async () => {
  await openProject({ tool: 'peb', status: 'calculated' });
  await pressTestId('tab-quantities');
  expect(await screen.findByText('PL 300–800×5×7000')).toBeOnTheScreen();
  expect(screen.getByText(/^Column part 1 · web · 18 /)).toBeOnTheScreen();
});
