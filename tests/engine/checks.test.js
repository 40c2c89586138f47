import { createCheck, getRatioStatus } from '@saoek/engine/checks.js';
import { formatStep } from '@saoek/engine/steps.js';
import { formatNumber, formatRatio } from '@saoek/engine/utils/format.js';

test.each([
  [0, 0],
  [1, -1],
  [NaN, 1],
  [1, Infinity],
  [undefined, 1],
  [-1, 1],
])('demand %p against capacity %p fails with a cause', (demand, capacity) => {
  expect(createCheck({ demand, capacity })).toMatchObject({ pass: false, cause: expect.any(String) });
});

test('ratios are compared unrounded', () => {
  expect(createCheck({ demand: 1.004, capacity: 1 }).pass).toBe(false);
});

test('a failing ratio never prints as 1.00', () => {
  expect(formatRatio(1.004)).toBe('1.01');
});

test.each([
  [0.9, 'pass'],
  [1, 'warning'],
  [1.0001, 'fail'],
  [NaN, 'fail'],
])('ratio %p has status %s', (ratio, expected) => {
  expect(getRatioStatus(ratio)).toBe(expected);
});

test.each([
  [200000, '200,000'],
  [0.12345, '0.123'],
  [-12.5, '−12.5'],
  [10, '10'],
])('%d prints as %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test('a step prints its formula, substituted values and result', () => {
  const step = { symbol: 'P_y', expression: 'F_y * A^2', values: { F_y: 245, A: 10 }, value: 24500, unit: 'N' };
  expect(formatStep(step)).toEqual({
    formula: [
      { text: 'P' },
      { text: 'y', script: 'subscript' },
      { text: ' = F' },
      { text: 'y', script: 'subscript' },
      { text: ' A²' },
    ],
    substitution: [{ text: '245 × 10²' }],
    result: '24.5 kN',
  });
});
