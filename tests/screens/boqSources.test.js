import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addToBoq, readInputs } from '../support/projectSteps';
import { openProject, pressLabel, pressTestId, pressText, renderApp, typeInto } from '../support/renderApp';

async function openTrussEstimate() {
  const app = await openProject({ tool: 'truss', name: 'Roof', status: 'calculated' });
  await addToBoq();
  return app;
}

async function findItem(database, description) {
  return (await database.boqItems.list()).find((item) => item.description === description);
}

/** Doubles the building's length in the calculator, without running it, and returns to Home. */
async function lengthenBuilding({ database, projectId }) {
  const { buildingLength } = await readInputs({ database, projectId });
  await pressLabel('Back');
  await pressTestId('tab-inputs');
  await pressTestId('group-wind');
  await typeInto('Building length', String(2 * buildingLength));
  await pressLabel('Back');
}

test('Add to BOQ opens a priced estimate that shows its source and allowances', async () => {
  await openTrussEstimate();
  expect(screen.getByText('Roof estimate')).toBeOnTheScreen();
  expect((await screen.findAllByText('from truss')).length).toBeGreaterThan(4);
  expect(screen.getAllByText(/^Net [\d,.]+ kg \+ 3 %, as \d+ × 6 m$/).length).toBeGreaterThan(2);
  expect(screen.getByText('No material rate')).toBeOnTheScreen();
});

test('adding a result twice adds no duplicates', async () => {
  const { database } = await openTrussEstimate();
  const items = await database.boqItems.list();
  await pressLabel('Back');
  await pressTestId('tab-quantities');
  await pressTestId('add-to-boq');
  await pressTestId('boq-confirm-add');
  await screen.findAllByTestId('boq-row');
  expect(await database.boqItems.list()).toEqual(items);
});

test('a stale result cannot be added', async () => {
  await openProject({ tool: 'truss', status: 'stale' });
  await pressTestId('tab-quantities');
  expect(await screen.findByTestId('add-to-boq')).toBeDisabled();
});

test.each([
  [true, 2],
  [false, 1],
])('a foundation with "also add the structure" %j brings %d sources', async (includesStructure, expectedCount) => {
  const { database } = await openProject({ tool: 'simple', name: 'Carport', status: 'calculated' });
  await pressTestId('add-footings');
  await screen.findByTestId('tab-schedule');
  await pressTestId('add-to-boq-row');
  const structureSwitch = await screen.findByLabelText('Also add “Carport”');
  if (!includesStructure) fireEvent(structureSwitch, 'valueChange', false);
  await pressTestId('boq-confirm-add');
  await screen.findAllByTestId('boq-row');
  expect(new Set((await database.boqItems.list()).map((item) => item.sourceProjectId)).size).toBe(expectedCount);
});

test('an estimate adds a calculated project from its own screen', async () => {
  await renderApp({
    projects: [
      { tool: 'boq', name: 'Estimate' },
      { tool: 'peb', name: 'Warehouse', status: 'calculated' },
    ],
  });
  await pressText('Estimate');
  await pressText('Add from a calculation');
  await pressText('Warehouse');
  await pressTestId('boq-confirm-add');
  expect(await screen.findAllByText('from PEB frame')).not.toHaveLength(0);
});

test('a changed source marks the items and blocks the export', async () => {
  await lengthenBuilding(await openTrussEstimate());
  await pressText('Roof estimate');
  expect(await screen.findAllByText('Out of date')).not.toHaveLength(0);
  await pressTestId('boq-export');
  expect(await screen.findByRole('button', { name: /^Excel/ })).toBeDisabled();
});

test('Refresh updates the quantities and keeps a typed rate', async () => {
  const app = await openTrussEstimate();
  await pressText('Metal sheet roofing');
  await typeInto('Material rate', '199');
  await pressText('Save');
  await screen.findByText(/× \(199 \+ 72\)/);
  const { id, quantity } = await findItem(app.database, 'Metal sheet roofing');

  await lengthenBuilding(app);
  await pressText('Roof estimate');
  await pressText('Refresh');
  await waitFor(() => expect(screen.queryByText('Refresh')).toBeNull());
  expect(await findItem(app.database, 'Metal sheet roofing')).toMatchObject({
    id,
    materialRate: 199,
    quantity: expect.closeTo(2 * quantity, 1),
  });
});

test('an edited price is saved for the user and can be applied to the estimate', async () => {
  const { database } = await openTrussEstimate();
  await pressTestId('tab-prices');
  await pressText('Rust-proof paint');
  await typeInto('Material rate', '45');
  await pressText('Save');
  await pressText('Update');
  await waitFor(async () => expect(await findItem(database, 'Rust-proof paint')).toMatchObject({ materialRate: 45 }));
  expect(await database.prices.list()).toMatchObject([{ priceId: 'paint', materialRate: 45, labourRate: 36 }]);
});

test('Export shares a spreadsheet', async () => {
  const { services } = await openTrussEstimate();
  await pressTestId('boq-export');
  await pressText('Excel (XLSX)');
  await waitFor(() => expect(services.sharing.sharedFiles).toMatchObject([{ fileName: 'Roof estimate.xlsx' }]));
});

test('Export prints a PDF in which user text is escaped', async () => {
  const { services } = await openProject({
    tool: 'boq',
    items: [{ description: '<b>Gutter', quantity: 10, rate: 250 }],
  });
  await pressTestId('boq-export');
  await pressText('PDF');
  await pressTestId('export-report');
  await waitFor(() => expect(services.printer.printedHtml).toHaveLength(1));
  expect(services.printer.printedHtml[0]).toMatch(/2,942\.50.*&lt;b&gt;Gutter/s);
});
