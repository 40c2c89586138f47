import { createPriceList } from '@saoek/engine/boq/priceList.js';
import { compareWithSource, planRefresh, planRepricing } from '@saoek/engine/boq/refresh.js';
import { listTakeOffLines } from '@saoek/engine/boq/takeOff.js';

const context = { priceList: createPriceList(), describeLine: (line) => line.name.key };
const CUSTOM_RATE = { rate: 99, materialRate: null, labourRate: null, hasCustomRate: 1 };

function listRoofingLines(quantity, variant = 'insulatedSheet') {
  return listTakeOffLines('truss', [{ id: 'roofing', kind: 'roofing', variant, quantity, unit: 'm²' }]);
}

function listRebarLines(diameter) {
  return listTakeOffLines('foundation', [
    { id: `rebar-${diameter}`, kind: 'rebar', diameter, quantity: 100, unit: 'kg' },
  ]).slice(0, 1);
}

function planItemRefresh(items, lines, knownKeys = []) {
  return planRefresh(compareWithSource(items, lines, knownKeys), context);
}

function createItems(lines, fields) {
  return planItemRefresh([], lines).creations.map((item) => ({ ...item, id: 'item', ...fields }));
}

const NO_WRITES = { creations: [], updates: [], removedIds: [] };

test('a new line is priced from the list', () => {
  expect(createItems(listRoofingLines(100))).toMatchObject([{ quantity: 103, materialRate: 320, labourRate: 72 }]);
});

test('an unchanged source needs no writes, even if the user edited a quantity', () => {
  expect(planItemRefresh(createItems(listRoofingLines(100), { quantity: 5 }), listRoofingLines(100))).toEqual(
    NO_WRITES,
  );
});

test('a changed quantity updates the item and leaves its description and rates', () => {
  const { creations, updates } = planItemRefresh(createItems(listRoofingLines(100)), listRoofingLines(200));
  expect(creations).toEqual([]);
  expect(updates[0].changes).toEqual({ quantity: 206, priceId: 'insulatedSheet', sourceLine: expect.any(String) });
});

test('a changed material is renamed and repriced', () => {
  const { updates } = planItemRefresh(createItems(listRoofingLines(100)), listRoofingLines(100, 'concreteTile'));
  expect(updates[0].changes).toMatchObject({ description: 'concreteTile', materialRate: 220, labourRate: 76 });
});

test('a changed material keeps the rate that the user typed', () => {
  const { updates } = planItemRefresh(
    createItems(listRoofingLines(100), CUSTOM_RATE),
    listRoofingLines(100, 'concreteTile'),
  );
  expect(updates[0].changes).not.toHaveProperty('rate');
});

test('a line that replaces another takes over the rate that the user typed', () => {
  expect(planItemRefresh(createItems(listRebarLines(12), CUSTOM_RATE), listRebarLines(16))).toMatchObject({
    creations: [CUSTOM_RATE],
    removedIds: ['item'],
  });
});

test('a line that the user deleted is not added again', () => {
  expect(planItemRefresh([], listRoofingLines(100), ['roofing'])).toEqual(NO_WRITES);
});

test('a second item of one line is removed', () => {
  const [item] = createItems(listRoofingLines(100));
  expect(planItemRefresh([item, { ...item, id: 'second' }], listRoofingLines(100)).removedIds).toEqual(['second']);
});

test('repricing applies the most recent user rate to items without a typed rate', () => {
  const priceList = createPriceList([
    { priceId: 'insulatedSheet', materialRate: 400, labourRate: 80 },
    { priceId: 'insulatedSheet', materialRate: 1, labourRate: 1 },
  ]);
  const lines = listRoofingLines(100);
  expect(planRepricing([...createItems(lines), ...createItems(lines, CUSTOM_RATE)], priceList)).toEqual([
    { id: 'item', changes: { rate: null, materialRate: 400, labourRate: 80 } },
  ]);
});
