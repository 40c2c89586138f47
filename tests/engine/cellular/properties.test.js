import { calculateProject, validateInputs } from '@saoek/engine';
import { findGoverningChecks } from '@saoek/engine/checks.js';
import { sumBy, toWeight } from '@saoek/engine/utils/numbers.js';
import fc from 'fast-check';
import { expectRelativelyClose, findNonFinitePaths } from '../../support/assertions';
import { testDiagrams, testSteps } from '../../support/calculatorProperties';
import { cellularCandidates } from '../../support/cellularArbitraries';
import { listReactions } from '../../support/results';

const results = fc
  .sample(cellularCandidates, { seed: 355, numRuns: 500 })
  .filter((candidate) => validateInputs('cellular', candidate).inputs)
  .map((inputs) => calculateProject('cellular', inputs));

test.each([
  ['dg31', 'circular'],
  ['dg31', 'hexagonal'],
  ['p355', 'circular'],
])('the sample covers %s with %s openings', (method, openingShape) => {
  const matches = results.filter(({ inputs }) => inputs.method === method && inputs.openingShape === openingShape);
  expect(matches.length).toBeGreaterThan(25);
});

test('no result holds NaN or Infinity', () => {
  expect(findNonFinitePaths(results)).toEqual([]);
});

test('every check is computable', () => {
  expect(results.flatMap(({ checks }) => checks.filter(({ cause }) => cause === 'notComputable'))).toEqual([]);
});

test('the dead load reactions balance the loads and the self-weight', () => {
  for (const result of results) {
    const { deadLoad, span, pointLoads } = result.inputs;
    const expected = deadLoad * span + toWeight(result.steelMass) + sumBy(pointLoads, (load) => load.deadLoad);
    expectRelativelyClose(
      sumBy(listReactions(result, 'dead'), (reaction) => reaction.forceY),
      expected,
      1e-9,
    );
  }
});

test('the live load reaction at B balances the moment about A', () => {
  for (const result of results) {
    const { liveLoad, span, pointLoads } = result.inputs;
    const moment = (liveLoad * span ** 2) / 2 + sumBy(pointLoads, (load) => load.liveLoad * load.position);
    expect(listReactions(result, 'live')[1].forceY).toBeCloseTo(moment / span, 5);
  }
});

test('mirrored openings and posts have equal ratios under uniform load', () => {
  for (const { checks } of results.filter(({ inputs }) => inputs.pointLoads.length === 0)) {
    for (const groupId of ['openings', 'posts']) {
      const groupChecks = checks.filter((check) => check.groupId === groupId);
      const ratios = [...findGoverningChecks(groupChecks, 'memberId').values()].map((check) => check.ratio);
      const asymmetries = ratios.map((ratio, index) => Math.abs(ratio - ratios.at(-1 - index)) / (1 + ratio));
      expect(Math.max(...asymmetries)).toBeLessThan(1e-6);
    }
  }
});

test('an end post is never narrower than half of the opening height', () => {
  for (const { inputs, expansion } of results) {
    const openingHeight = inputs.openingShape === 'circular' ? inputs.openingDiameter : inputs.openingHeight;
    expect(expansion.endPostWidth).toBeGreaterThanOrEqual(openingHeight / 2 - 1e-6);
  }
});

test('more load never lowers the governing ratio', () => {
  for (const { inputs, maxRatio } of results.filter((result) => result.maxRatio < 100)) {
    const heavier = calculateProject('cellular', { ...inputs, deadLoad: inputs.deadLoad + 1 });
    expect(heavier.maxRatio).toBeGreaterThanOrEqual(maxRatio - 1e-9);
  }
});

testSteps('cellular', results.slice(0, 60));
testDiagrams('cellular', results.slice(0, 30));
