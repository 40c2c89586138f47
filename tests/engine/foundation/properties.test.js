import { calculateProject, explainResult, findClause } from '@saoek/engine';
import { getTypeLocks } from '@saoek/engine/calculators/foundation/schedule.js';
import { findMaximumBy } from '@saoek/engine/utils/numbers.js';
import fc from 'fast-check';
import { findInconsistentSteps, findNonFinitePaths } from '../../support/assertions';
import { extremeFoundationInputs, foundationInputs } from '../../support/foundationArbitraries';

const SEED = 318;

function assertProperty(numRuns, verifyResult, arbitrary = foundationInputs) {
  fc.assert(
    fc.property(arbitrary, (inputs) => verifyResult(calculateProject('foundation', inputs))),
    { seed: SEED, numRuns },
  );
}

function recalculateFooting({ inputs }, changes) {
  return calculateProject('foundation', { ...inputs, footings: [{ ...inputs.footings[0], ...changes }] });
}

/** Exchanges every pair of keys that differ only in a final X and Y, at any depth. */
function swapAxes(value) {
  if (value === 'x' || value === 'y') return value === 'x' ? 'y' : 'x';
  if (value === null || typeof value !== 'object') return value;
  const swapKey = (key) => key.replace(/[XY]$/, (axis) => (axis === 'X' ? 'Y' : 'X'));
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [swapKey(key), swapAxes(item)]));
}

test('an automatic design passes', () => {
  assertProperty(500, (result) => expect(result.checks.filter((check) => !check.pass)).toEqual([]));
});

test('an automatic design gives the same checks when it is locked and run again', () => {
  assertProperty(300, (result) => {
    const locked = recalculateFooting(result, { locks: getTypeLocks(result.types[0]) });
    expect(locked.types).toEqual(result.types);
    expect(locked.checks).toEqual(result.checks);
  });
});

test('swapping X and Y swaps the design and keeps every ratio', () => {
  assertProperty(300, (result) => {
    const swapped = recalculateFooting(result, swapAxes(result.inputs.footings[0]));
    const { x, y } = result.types[0].tieBeamMoments;
    expect(swapped.types[0]).toEqual({ ...swapAxes(result.types[0]), tieBeamMoments: { x: y, y: x } });
    expect(swapped.checks.map((check) => check.ratio)).toEqual(
      result.checks.map((check) => expect.closeTo(check.ratio, 6)),
    );
  });
});

test('every printed step evaluates to its value and cites a known clause', () => {
  assertProperty(25, (result) => {
    const steps = result.checks.flatMap(explainResult('foundation', result).getSteps);
    expect(findInconsistentSteps(steps)).toEqual([]);
    expect([...steps, ...result.checks].filter(({ clause }) => !findClause(clause))).toEqual([]);
  });
});

test.each([
  ['ordinary', foundationInputs],
  ['extreme', extremeFoundationInputs],
])('the result and drawings of %s inputs hold only finite numbers', (description, arbitrary) => {
  function verifyResult(result) {
    const explanation = explainResult('foundation', result);
    const drawings = explanation.getViews({}).map((view) => view.draw({ width: 328, height: 220 }));
    const steps = explanation.getSteps(findMaximumBy(result.checks, (check) => check.ratio));
    expect(findNonFinitePaths({ result, drawings, stepCount: steps.length })).toEqual([]);
  }
  assertProperty(200, verifyResult, arbitrary);
});
