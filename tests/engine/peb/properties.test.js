import { calculateProject } from '@saoek/engine';
import { sumBy } from '@saoek/engine/utils/numbers.js';
import fc from 'fast-check';
import { expectRelativelyClose, findNonFinitePaths } from '../../support/assertions';
import { testDiagrams, testSteps } from '../../support/calculatorProperties';
import { pebInputs } from '../../support/pebArbitraries';
import { listReactions } from '../../support/results';

const results = fc.sample(pebInputs, { seed: 25, numRuns: 50 }).map((inputs) => calculateProject('peb', inputs));

function sumReactions(result, loadCase, getValue) {
  return sumBy(listReactions(result, loadCase), getValue);
}

test('no result holds NaN or Infinity', () => {
  expect(findNonFinitePaths(results)).toEqual([]);
});

test('every check is computable', () => {
  const checks = results.flatMap((result) => result.checks);
  expect(checks.filter(({ cause }) => cause && cause !== 'frameBuckling')).toEqual([]);
});

test('live load reactions balance the load on plan', () => {
  for (const result of results) {
    const { liveLoad, span, baySpacing } = result.inputs;
    const total = sumReactions(result, 'live', (reaction) => reaction.forceY);
    expectRelativelyClose(total, liveLoad * span * baySpacing, 1e-6);
  }
});

test('live load reactions balance its moment about the left base', () => {
  for (const result of results) {
    const { liveLoad, span, baySpacing } = result.inputs;
    const moment = sumReactions(result, 'live', ({ x, forceY, momentZ }) => x * forceY + momentZ);
    expectRelativelyClose(moment, (liveLoad * baySpacing * span ** 2) / 2, 1e-6);
  }
});

test('dead load has no net horizontal reaction', () => {
  for (const result of results) expect(sumReactions(result, 'dead', ({ forceX }) => forceX)).toBeCloseTo(0, 3);
});

test('the plate list weighs as much as all of the frames', () => {
  for (const { quantities, steelMass, assumptions } of results) {
    const { frameCount } = assumptions.find(({ key }) => key === 'portalCount').values;
    const plateMass = sumBy(quantities, ({ kind, quantity }) => (kind === 'plate' ? quantity : 0));
    expectRelativelyClose(plateMass, frameCount * steelMass, 1e-9);
  }
});

testSteps('peb', results.slice(0, 14));
testDiagrams('peb', results.slice(0, 14), () => ['R1']);
