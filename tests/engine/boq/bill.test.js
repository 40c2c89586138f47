import { calculateBill, DEFAULT_MARKUP } from '@saoek/engine/boq/bill.js';
import { getFactorF } from '@saoek/engine/boq/factorF.js';
import { calculateAmounts, itemSchema } from '@saoek/engine/boq/items.js';
import { parseInputs } from '@saoek/engine/validation.js';
import fc from 'fast-check';
import { createItem } from '../../support/boqItems';
import { readCsvFixture } from '../../support/fixtures';

const FACTOR_F_MARKUP = { ...DEFAULT_MARKUP, method: 'factorF' };

describe('amounts', () => {
  test('half a satang rounds up where binary arithmetic rounds down', () => {
    expect(calculateAmounts(createItem({ quantity: 0.5, rate: 2.01 })).amount).toBe(1.01);
  });

  test('material and labour are rounded before they are added', () => {
    const item = createItem({ quantity: 0.5, materialRate: 0.01, labourRate: 0.01 });
    expect(calculateAmounts(item)).toEqual({ material: 0.01, labour: 0.01, amount: 0.02 });
  });

  test('the total equals integer arithmetic in satang', () => {
    const hundredths = fc.integer({ min: 0, max: 1e6 });
    const divideHalfUp = (dividend, divisor) => (dividend + divisor / 2n) / divisor;
    fc.assert(
      fc.property(fc.array(fc.tuple(hundredths, hundredths)), (rows) => {
        const items = rows.map(([quantity, rate]) => createItem({ quantity: quantity / 100, rate: rate / 100 }));
        const subtotal = rows.reduce((sum, [quantity, rate]) => sum + divideHalfUp(BigInt(quantity * rate), 100n), 0n);
        const beforeVat = subtotal + divideHalfUp(subtotal * 10n, 100n);
        const expectedTotal = beforeVat + divideHalfUp(beforeVat * 7n, 100n);
        expect(calculateBill(items, DEFAULT_MARKUP).total).toBe(Number(expectedTotal) / 100);
      }),
      { seed: 8 },
    );
  });
});

describe('bill', () => {
  const items = [
    createItem({ category: 'steel', quantity: 100, materialRate: 32, labourRate: 14 }),
    createItem({ category: 'earthwork', quantity: 10, rate: 250 }),
    createItem({ category: 'steel', quantity: 10, labourRate: 36 }),
    createItem({ category: 'steel' }),
  ];

  test('groups follow the order of the categories and have subtotals', () => {
    const { groups } = calculateBill(items, DEFAULT_MARKUP);
    expect(groups.map(({ category, amount }) => [category, amount])).toEqual([
      ['earthwork', 2500],
      ['steel', 4960],
    ]);
  });

  test('material, labour and single rates are totalled apart', () => {
    expect(calculateBill(items, DEFAULT_MARKUP)).toMatchObject({ material: 3200, labour: 1760, combined: 2500 });
  });

  test('an item that lacks any rate counts as unpriced, and a zero rate does not', () => {
    expect(calculateBill([...items, createItem({ rate: 0 })], DEFAULT_MARKUP).unpricedCount).toBe(2);
  });

  test('a sync-conflict duplicate stays out of the totals', () => {
    const bill = calculateBill([items[1], { ...items[1], conflictOf: 'original' }], DEFAULT_MARKUP);
    expect(bill).toMatchObject({ subtotal: 2500, itemCount: 1, conflicts: [{ amount: 2500 }] });
  });

  test('VAT applies to the subtotal and the overhead', () => {
    const bill = calculateBill([createItem({ rate: 260000 })], { ...DEFAULT_MARKUP, overheadPercent: 12 });
    expect(bill).toMatchObject({ overhead: 31200, vat: 20384, total: 311584 });
  });

  test('Factor F replaces overhead and VAT', () => {
    const bill = calculateBill([createItem({ rate: 3500000 })], FACTOR_F_MARKUP);
    expect(bill).toMatchObject({ factorF: 1.3018, total: 4556300 });
  });
});

describe('Factor F', () => {
  test('matches every row of the circular', () => {
    const rows = readCsvFixture('factor-f-building-2569.csv');
    const factors = rows.map((row) =>
      getFactorF(row.direct_cost_million_baht * 1e6 + (row.comparison === '>' ? 0.01 : 0), {
        advancePercent: row.advance_percent,
        retentionPercent: row.retention_percent,
      }),
    );
    expect(factors).toHaveLength(288);
    expect(factors).toEqual(rows.map((row) => Number(row.factor_f)));
  });

  test('is truncated, not rounded', () => {
    // 1.3049 - 0.0015 × 0.01 = 1.304885
    expect(getFactorF(1010000, FACTOR_F_MARKUP)).toBe(1.3048);
  });

  test('is constant below the first row', () => {
    expect(getFactorF(0, FACTOR_F_MARKUP)).toBe(1.3073);
  });
});

test.each([
  [{ quantity: -1 }, 'quantity', 'outOfRange'],
  [{ rate: -0.01 }, 'rate', 'outOfRange'],
  [{ rate: NaN }, 'rate', 'invalidValue'],
  [{ quantity: 1.005 }, 'quantity', 'tooManyDecimals'],
  [{ description: '  ' }, 'description', 'descriptionRequired'],
  [{ rate: 1, labourRate: 1 }, 'rate', 'invalidValue'],
  [{ quantity: 1e6, rate: 1e6 }, 'quantity', 'amountTooLarge'],
])('an item with %j is refused', (fields, path, key) => {
  expect(parseInputs(itemSchema, createItem(fields)).issues).toMatchObject([{ path, key }]);
});
