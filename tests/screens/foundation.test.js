import { getDefaultInputs } from '@saoek/engine';
import { drawLayout } from '@saoek/engine/calculators/foundation/planDrawing.js';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { readInputs, readProject, runProject } from '../support/projectSteps';
import { openProject, pressLabel, pressTestId, pressText, renderApp, typeInto } from '../support/renderApp';

const EMPTY_GRID = { spacingsX: [5], spacingsY: [4], footings: [] };

const openFoundation = (project) => openProject({ tool: 'foundation', ...project });

/** Taps a grid point of `layout` on the canvas, which has the window's size until it is measured. */
function tapPoint(layout, pointId, designs = new Map()) {
  const { primitives } = drawLayout(layout, designs, Dimensions.get('window'), []);
  const [point] = primitives.findLast((primitive) => primitive.memberId === pointId).points;
  act(() => fireGestureHandler(getByGestureTestId('plan-tap'), [point, point]));
}

test('acceptance check 5: four footings placed on the grid each get a size and shear checks', async () => {
  const app = await openFoundation({ inputs: EMPTY_GRID });
  const pointIds = ['A-1', 'A-2', 'B-1', 'B-2'];
  for (const pointId of pointIds) {
    tapPoint(EMPTY_GRID, pointId);
    await screen.findByText(`${pointId} · Square spread footing`);
  }
  expect((await runProject()).getByText('Pass')).toBeOnTheScreen();

  await pressTestId('tab-inputs');
  const { result } = await readProject(app);
  const designs = new Map(pointIds.map((pointId) => [pointId, { type: result.types[0] }]));
  for (const pointId of pointIds) {
    tapPoint(result.inputs, pointId, designs);
    await screen.findByText(`${pointId} · F1 spread footing`);
    const card = within(screen.getByTestId('selection'));
    expect(card.getByText(/^\d\.\d0 × \d\.\d0 × 0\.\d\d m \d+-DB\d\d each way$/)).toBeOnTheScreen();
    expect(card.getByLabelText(/^Punching shear, 0\.\d\d, Pass$/)).toBeOnTheScreen();
    expect(card.getByLabelText(/^One-way shear, 0\.\d\d, Pass$/)).toBeOnTheScreen();
  }
});

describe('the plan', () => {
  test('places a footing on every point, and undoes it', async () => {
    await openFoundation({ inputs: EMPTY_GRID });
    await pressText('Place all');
    await screen.findByText('4 footings');
    await pressLabel('Undo');
    expect(await screen.findByText('No footings yet')).toBeOnTheScreen();
  });

  test('places and selects from the list of grid points', async () => {
    await openFoundation({ inputs: EMPTY_GRID });
    await pressTestId('point-list');
    await pressLabel('Place a footing at B-2');
    expect(await screen.findByRole('checkbox', { name: /^B-2/ })).toBeChecked();
  });

  test('applies a typed load to the selected footings only', async () => {
    const app = await openFoundation();
    await pressTestId('multi-select');
    await screen.findByText('Tap the footings that you want to edit together.');
    tapPoint(getDefaultInputs('foundation'), 'A-1');
    await screen.findByTestId('selection');
    tapPoint(getDefaultInputs('foundation'), 'B-2');
    await screen.findByText('2 footings selected');
    await pressTestId('group-deadLoad');
    await typeInto('Axial load, + down', '60');
    await waitFor(async () => {
      const { footings } = await readInputs(app);
      expect(footings.map((footing) => footing.loads.dead.axial)).toEqual([60, 25, 25, 25, 60, 25]);
    });
  });

  test('returns an emptied lock to automatic', async () => {
    const app = await openFoundation();
    await pressText('Select all');
    await pressTestId('group-locks');
    await typeInto('Thickness', '500');
    await screen.findByText('1 value locked');
    await typeInto('Thickness', '');
    await runProject();
    expect((await readInputs(app)).footings[5].locks).toEqual({});
  });

  test('locks the calculated design', async () => {
    const app = await openFoundation({ status: 'calculated' });
    await pressTestId('tab-inputs');
    await pressText('Select all');
    await pressTestId('edit-footing');
    await pressText('Lock this design');
    await screen.findByText('8 values locked');
    const { inputs, result } = await readProject(app);
    expect(inputs.footings[0].locks).toMatchObject({
      sizeX: result.types[0].sizeX,
      thickness: result.types[0].thickness,
    });
  });

  test('points to an invalid footing that is no longer selected', async () => {
    await openFoundation();
    tapPoint(getDefaultInputs('foundation'), 'B-3');
    await typeInto('Column side X', '2,5');
    await pressLabel('Clear the selection');
    expect(await screen.findByText('Footing B-3 has a value that needs correcting')).toBeOnTheScreen();
  });

  test('asks for a dead load that was emptied', async () => {
    await openFoundation();
    tapPoint(getDefaultInputs('foundation'), 'B-3');
    await pressTestId('group-deadLoad');
    await typeInto('Axial load, + down', '');
    expect(await screen.findByText('Enter the weight that this column carries')).toBeOnTheScreen();
  });

  test('removes the footings on a grid line that is removed', async () => {
    await openFoundation();
    await pressTestId('group-grid');
    await pressLabel('Decrease Numbered lines (X)');
    expect(await screen.findByText('4 footings')).toBeOnTheScreen();
  });
});

describe('the result', () => {
  test('says in the verdict that the soil is assumed', async () => {
    await openFoundation();
    expect((await runProject()).getByText('Soil capacity is assumed: 20 kPa net')).toBeOnTheScreen();
  });

  test('says that overlapping footings need a combined footing', async () => {
    await openFoundation({ inputs: { spacingsX: [1, 4] } });
    expect((await runProject()).getByText(/a combined footing or piles are needed/)).toBeOnTheScreen();
  });

  test('has a schedule with a plan and a section', async () => {
    await openFoundation({ status: 'calculated' });
    await pressTestId('tab-schedule');
    expect(await screen.findByText('F1 spread footing · 6 footings')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Section along X' })).toBeOnTheScreen();
  });
});

describe('linked loads', () => {
  const TRUSS = { tool: 'truss', name: 'Roof', status: 'calculated' };

  async function addFootings() {
    const app = await openProject(TRUSS);
    await pressText('Add footings');
    await screen.findByText(/^Loads from Roof/);
    const [{ id }] = await app.database.projects.list({ tool: 'foundation' });
    return { ...app, projectId: id };
  }

  async function changeSourceSpan() {
    await pressLabel('Open');
    await pressTestId('tab-inputs');
    await typeInto('Span', '14');
    await pressLabel('Back');
  }

  test('one tap on a truss result creates its calculated foundation', async () => {
    const app = await addFootings();
    expect(await readProject(app)).toMatchObject({
      status: 'calculated',
      result: { pass: true },
      inputs: { link: { projectId: app.projectIds[0] } },
    });
  });

  test('a change of the source makes the foundation stale', async () => {
    const app = await addFootings();
    await changeSourceSpan();
    await waitFor(async () => expect((await readProject(app)).status).toBe('stale'));
  });

  test('a foundation whose source has changed cannot be exported', async () => {
    await addFootings();
    await changeSourceSpan();
    await pressText('Roof · footings');
    await screen.findByText('Roof has changed since its loads were imported');
    await pressTestId('tab-results');
    expect(await screen.findByRole('button', { name: 'Report' })).toBeDisabled();
  });

  test('a source that changed while the app was closed shows its foundation as stale in the list', async () => {
    const app = await addFootings();
    screen.unmount();
    const inputs = JSON.stringify({ ...getDefaultInputs('truss'), liveLoad: 1 });
    await app.database.projects.update(app.projectIds[0], { inputs });
    await renderApp({ services: app.services });
    expect(await screen.findByText('Out of date')).toBeOnTheScreen();
  });

  test('refreshing takes the new loads and grid', async () => {
    const app = await addFootings();
    await changeSourceSpan();
    await pressText('Roof · footings');
    await pressText('Refresh loads');
    await screen.findByText(/^Loads from Roof/);
    expect(await readProject(app)).toMatchObject({ status: 'calculated', inputs: { spacingsX: [14] } });
  });

  test('a deleted source leaves the loads in place and says so', async () => {
    const app = await addFootings();
    const { status, inputs, result } = await readProject(app);
    await app.database.projects.remove(app.projectIds[0]);
    screen.unmount();
    await renderApp({ services: app.services });
    await pressText('Roof · footings');
    expect(await screen.findByText(/was deleted\. The loads are kept/)).toBeOnTheScreen();
    expect(await readProject(app)).toEqual(expect.objectContaining({ status, inputs, result }));
  });

  test('importing a truss asks for its columns', async () => {
    const { database, projectIds } = await renderApp({ projects: [TRUSS, { tool: 'foundation', name: 'Footings' }] });
    await pressText('Footings');
    await pressTestId('import-loads');
    await pressText('Roof');
    await typeInto('Column side', '500');
    await pressTestId('confirm-import');
    await screen.findByTestId('verdict');
    const { inputs } = await readProject({ database, projectId: projectIds[1] });
    expect(inputs.link.columns).toEqual({ size: 500, weight: 6, hasWalls: true });
  });

  test('importing with no structure says what to create', async () => {
    await openFoundation();
    await pressTestId('import-loads');
    expect(await screen.findByText('No structure to import')).toBeOnTheScreen();
  });
});
