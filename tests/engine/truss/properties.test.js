import { calculateProject } from '@saoek/engine';
import { findGoverningChecks } from '@saoek/engine/checks.js';
import { sumBy } from '@saoek/engine/utils/numbers.js';
import fc from 'fast-check';
import { expectRelativelyClose, findNonFinitePaths } from '../../support/assertions';
import { testDiagrams, testSteps } from '../../support/calculatorProperties';
import { listReactions } from '../../support/results';
import { trussInputs } from '../../support/trussArbitraries';

const results = fc.sample(trussInputs, { seed: 1311, numRuns: 80 }).map((inputs) => calculateProject('truss', inputs));

test('no result holds NaN or Infinity', () => {
  expect(findNonFinitePaths(results)).toEqual([]);
});

test('live load reactions balance the load on plan', () => {
  for (const result of results) {
    const { liveLoad, span, overhang, trussSpacing } = result.inputs;
    const total = sumBy(listReactions(result, 'live'), (reaction) => reaction.forceY);
    expectRelativelyClose(total, liveLoad * (span + 2 * overhang) * trussSpacing, 1e-5);
  }
});

test('ceiling load reactions are half of the load each', () => {
  for (const result of results) {
    const { superimposedDeadLoad, span, trussSpacing } = result.inputs;
    expectRelativelyClose(
      listReactions(result, 'superimposedDead')[1].forceY,
      (superimposedDeadLoad * span * trussSpacing) / 2,
      1e-5,
    );
  }
});

test('the supports share the horizontal wind load equally', () => {
  for (const result of results) {
    const [left, right] = listReactions(result, 'W1');
    expect(left.forceX).toBeCloseTo(right.forceX, 2);
  }
});

test('mirrored members of a gable truss have equal ratios', () => {
  for (const result of results.filter(({ inputs }) => inputs.roofShape === 'gable')) {
    for (const groupId of ['topChord', 'bottomChord']) {
      const checks = result.checks.filter((check) => check.groupId === groupId);
      const ratios = [...findGoverningChecks(checks, 'memberId').values()].map((check) => check.ratio);
      ratios.forEach((ratio, index) => expectRelativelyClose(ratio, ratios.at(-1 - index), 1e-3));
    }
  }
});

testSteps('truss', results.slice(0, 30));
testDiagrams('truss', results.slice(0, 20), () => ['T2']);
