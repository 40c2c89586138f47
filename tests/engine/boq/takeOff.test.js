import { calculateProject, CALCULATOR_TOOLS, getDefaultInputs } from '@saoek/engine';
import { createPriceList } from '@saoek/engine/boq/priceList.js';
import { listTakeOffLines } from '@saoek/engine/boq/takeOff.js';

function listLines(row, tool = 'foundation') {
  return listTakeOffLines(tool, [{ id: 'row', quantity: 100, unit: 'kg', ...row }]);
}

describe('steel', () => {
  const chord = { kind: 'steel', groupId: 'topChord', sectionId: 'H-200x100x5.5x8', length: 59 };

  test('takes 3 % and is rounded up to 6 m lengths', () => {
    // 59 × 1.03 = 60.77 m, so 11 lengths. The published mass is 21.3 kg/m.
    const [line] = listLines(chord, 'truss');
    expect(line.allowance.values.stockCount).toBe(11);
    expect(line.quantity / 66).toBeCloseTo(21.3, 1);
  });

  test('brings 10 % of its net mass for connections', () => {
    expect(listLines(chord, 'truss')[1]).toMatchObject({ key: 'connections', quantity: 10, priceId: 'trussSteel' });
  });

  test('of purlins brings no connections', () => {
    expect(listLines({ ...chord, groupId: 'purlin' }, 'truss')).toHaveLength(1);
  });
});

test.each([
  [{ kind: 'plate', label: 'PL 200×10×7000' }, 103],
  [{ kind: 'roofing', variant: 'metalSheet' }, 103],
  [{ kind: 'sand' }, 125],
  [{ kind: 'concrete', variant: 'cylinder240' }, 100],
  [{ kind: 'rebar', diameter: 6 }, 105],
  [{ kind: 'rebar', diameter: 9 }, 107],
  [{ kind: 'rebar', diameter: 12 }, 109],
  [{ kind: 'rebar', diameter: 16 }, 111],
  [{ kind: 'rebar', diameter: 20 }, 113],
  [{ kind: 'rebar', diameter: 25 }, 115],
])('a net 100 of %j is billed as %d', (row, expectedQuantity) => {
  expect(listLines(row)[0]).toMatchObject({ netQuantity: 100, quantity: expectedQuantity });
});

test.each([
  [2, 15.6],
  [2.5, 37.5],
])('two pits of 1.5 × 2 m at a depth of %d m are billed as %d m³', (depth, expectedVolume) => {
  // 2 × 1.5 × 2 × 2 × 1.3 = 15.6, and 2 × 2.5 × 3 × 2.5 = 37.5.
  const [line] = listLines({ kind: 'excavation', pits: [{ sizeX: 1.5, sizeY: 2, depth, count: 2 }] });
  expect(line.quantity).toBe(expectedVolume);
});

test('a tonne of billed bars brings 30 kg of tie wire', () => {
  expect(listLines({ kind: 'rebar', diameter: 12, quantity: 1000 / 1.09 })[1]).toMatchObject({
    key: 'tieWire',
    quantity: 30,
  });
});

test('concrete is priced by its cube strength', () => {
  expect(listLines({ kind: 'concrete', variant: 'cylinder210' })[0].priceId).toBe('concrete240');
});

test.each([
  ['i', 260, 21, [null, 'pileDriving260', 'pileCutting260i']],
  ['i', 220, 21, [null, null, 'pileCutting220i']],
  ['spun', 300, 21, [null, null, null]],
  ['bored', 350, 21, [null, null]],
])('a pile %s of %d mm and %d m has only listed prices', (variant, size, length, expectedIds) => {
  expect(listLines({ kind: 'pile', variant, size, length }).map((line) => line.priceId)).toEqual(expectedIds);
});

test('an unknown kind becomes an unpriced line', () => {
  expect(listLines({ kind: 'gutter' })).toMatchObject([{ category: 'other', quantity: 100, priceId: null }]);
});

describe.each(CALCULATOR_TOOLS)('the default %s', (tool) => {
  const lines = listTakeOffLines(tool, calculateProject(tool, getDefaultInputs(tool)).quantities);

  test('has no line of an unknown kind', () => {
    expect(lines.filter((line) => line.category === 'other')).toEqual([]);
  });

  test('has a distinct key for each line', () => {
    expect(new Set(lines.map((line) => line.key)).size).toBe(lines.length);
  });

  test('is priced in the units of the price list', () => {
    const pricedLines = lines.filter((line) => line.priceId);
    expect(pricedLines.map((line) => createPriceList().get(line.priceId).unit)).toEqual(
      pricedLines.map((line) => line.unit),
    );
  });
});
