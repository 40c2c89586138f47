import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as boqText from '../../features/boq/services/boqText';
import { chooseAction } from '../support/projectSteps';
import { openProject, pressLabel, pressTestId, pressText, renderApp, typeInto } from '../support/renderApp';

const ITEMS = [
  { description: 'Gutter', quantity: 10, rate: 100 },
  { description: 'Flashing', quantity: 5, rate: 200 },
];

function openEstimate(items = ITEMS) {
  return openProject({ tool: 'boq', items });
}

function expectTotal(text) {
  return waitFor(() => expect(screen.getByTestId('boq-total')).toHaveTextContent(text));
}

function expectRows(...patterns) {
  return waitFor(() => {
    const rows = screen.getAllByTestId('boq-row');
    expect(rows).toHaveLength(patterns.length);
    rows.forEach((row, index) => expect(row).toHaveTextContent(patterns[index]));
  });
}

afterEach(() => jest.restoreAllMocks());

test('acceptance check 6: an item with quantity 10 and rate 250 shows 2,500 and updates the total', async () => {
  await openEstimate([]);
  await pressText('Add item');
  await typeInto('Description', 'Gutter');
  await typeInto('Quantity', '10');
  await typeInto('Unit rate', '250');
  await pressText('Save');

  expect(within(await screen.findByTestId('boq-row')).getByText('2,500.00')).toBeOnTheScreen();
  // 2,500 × 1.10 × 1.07
  await expectTotal('฿2,942.50');
  expect(screen.getByText('สองพันเก้าร้อยสี่สิบสองบาทห้าสิบสตางค์')).toBeOnTheScreen();
});

test.each([
  ['Quantity', '-1', 'Enter a number from 0 to 10,000,000'],
  ['Quantity', '', 'Enter a number'],
  ['Quantity', '12,5', 'Use a point for decimals, such as 12.5'],
  ['Unit rate', 'abc', 'Use digits only, such as 12.5'],
  ['Unit rate', '-250', 'Enter a number from 0 to 100,000,000'],
])('%s %j gets a message and is not saved', async (label, text, expectedMessage) => {
  const { database } = await openEstimate([ITEMS[0]]);
  await pressText('Gutter');
  await typeInto(label, text);
  await pressText('Save');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await database.boqItems.list()).toMatchObject([ITEMS[0]]);
});

test('an emptied rate makes the item unpriced', async () => {
  await openEstimate([ITEMS[0]]);
  await pressText('Gutter');
  await typeInto('Unit rate', '');
  await pressText('Save');
  await waitFor(() => expect(screen.getByTestId('boq-total-bar')).toHaveTextContent(/1 item is unpriced/));
});

test('a split rate is totalled as material and labour', async () => {
  await openEstimate([ITEMS[0]]);
  await pressText('Gutter');
  fireEvent(await screen.findByTestId('item-isSplit'), 'valueChange', true);
  await typeInto('Material rate', '1,200');
  await typeInto('Labour rate', '๓๐');
  await pressText('Save');
  expect(await screen.findByText('12,000.00')).toBeOnTheScreen();
  expect(screen.getByText('300.00')).toBeOnTheScreen();
});

test('an item can take its name, unit and rates from the price list', async () => {
  await openEstimate([]);
  await pressText('Add item');
  fireEvent.press(await screen.findByRole('button', { name: 'Choose from the price list', disabled: false }));
  await pressText('Sand bedding');
  await typeInto('Quantity', '2');
  await pressText('Save');
  await expectRows(/Sand bedding.*2 m³ × \(480 \+ 112\)/);
});

test('leaving a changed item asks first', async () => {
  await openEstimate();
  await pressText('Gutter');
  await typeInto('Quantity', '99');
  await pressLabel('Back');
  await pressText('Discard');
  await expectRows(/10 m × 100/, /Flashing/);
});

test('a failed save shows an error and keeps what was typed', async () => {
  const { database } = await openEstimate([ITEMS[0]]);
  await pressText('Gutter');
  await typeInto('Quantity', '99');
  await database.boqItems.remove((await database.boqItems.list())[0].id);
  await pressText('Save');
  expect(await screen.findByText(/This could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('99');
});

test('a duplicate follows its original', async () => {
  await openEstimate();
  await chooseAction('Gutter', 'Duplicate');
  await expectRows(/Gutter/, /Gutter/, /Flashing/);
});

test('an item moves within its category', async () => {
  await openEstimate();
  await chooseAction('Flashing', 'Move up');
  await screen.findByText('Other work · item 1 of 2');
  await pressLabel('Close');
  await expectRows(/Flashing/, /Gutter/);
});

test('undo returns a deleted item to its position', async () => {
  await openEstimate();
  await chooseAction('Gutter', 'Delete');
  await expectRows(/Flashing/);
  await pressText('Undo');
  await expectRows(/Gutter/, /Flashing/);
});

test('the overhead percentage changes the total', async () => {
  await openEstimate();
  await pressTestId('tab-summary');
  await typeInto('Overhead and profit', '15');
  // 2,000 × 1.15 × 1.07
  await expectTotal('฿2,461.00');
});

test('Factor F replaces overhead and VAT', async () => {
  await openEstimate();
  await pressTestId('tab-summary');
  await pressTestId('markup-method');
  await pressText('Factor F');
  // 2,000 × 1.3073
  await expectTotal('฿2,614.60');
  expect(screen.queryByText('VAT 7 %')).toBeNull();
});

describe('a sync-conflict duplicate', () => {
  async function openConflict() {
    const { database, services } = await renderApp({
      projects: [{ tool: 'boq', name: 'Estimate', items: [ITEMS[0]] }],
    });
    const [original] = await database.boqItems.list();
    await database.boqItems.create({ ...original, description: 'Wide gutter', rate: 300, conflictOf: original.id });
    screen.unmount();
    await renderApp({ services });
    await pressText('Estimate');
  }

  test('stays out of the total', async () => {
    await openConflict();
    await expectTotal('฿1,177.00');
    expect(screen.getByText('Not in the total')).toBeOnTheScreen();
  });

  test.each([
    ['Use the other version', '฿3,531.00'],
    ['Keep both', '฿4,708.00'],
    ['Discard the other version', '฿1,177.00'],
  ])('is resolved by %s', async (choice, expectedTotal) => {
    await openConflict();
    await pressText('Wide gutter');
    await pressText(choice);
    await waitFor(() => expect(screen.queryByText('Not in the total')).toBeNull());
    await expectTotal(expectedTotal);
  });
});

test('editing one of 2,000 items renders no other row', async () => {
  await openEstimate(Array.from({ length: 2000 }, (_, index) => ({ description: `Item ${index}`, rate: 1 })));
  await screen.findByText('Item 3');
  // Every render of a row calls this once.
  const describeCalculation = jest.spyOn(boqText, 'describeCalculation');
  await pressText('Item 3');
  await typeInto('Quantity', '1,001');
  await pressText('Save');

  // 3,000 × 1.10 × 1.07
  await waitFor(() => expect(screen.getByTestId('boq-total-bar')).toHaveTextContent(/฿3,531\.00/));
  expect(describeCalculation.mock.calls.map(([, item]) => item.description)).toEqual(['Item 3']);
});
