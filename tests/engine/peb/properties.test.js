import { calculateProject, explainResult, findClause, getCalculator } from '@saoek/engine';
import { findGoverningChecks } from '@saoek/engine/checks.js';
import { sumBy } from '@saoek/engine/utils/numbers.js';
import fc from 'fast-check';
import {
  expectRelativelyClose,
  findInconsistentSteps,
  findNonFinitePaths,
  findOverlappingLabels,
} from '../../support/assertions';
import { pebInputs } from '../../support/pebArbitraries';

const VIEWPORT = { width: 328, height: 200 };
const results = fc.sample(pebInputs, { seed: 25, numRuns: 50 }).map((inputs) => calculateProject('peb', inputs));
const explained = results.slice(0, 14).map((result) => ({ result, explanation: explainResult('peb', result) }));

function sumReactions(result, loadCase, getValue) {
  return sumBy(
    result.reactions.filter((reaction) => reaction.loadCase === loadCase),
    getValue,
  );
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

describe('steps', () => {
  const explainedChecks = explained.flatMap(({ result, explanation }) =>
    [...findGoverningChecks(result.checks, 'checkName').values()]
      .filter((check) => !check.cause && check.groupId !== 'scope')
      .map((check) => ({ check, steps: explanation.getSteps(check) })),
  );

  test('each printed formula evaluates to its value', () => {
    const derivations = explained.slice(0, 3).flatMap(({ explanation }) => explanation.getDerivations());
    expect(findInconsistentSteps([...explainedChecks, ...derivations].flatMap(({ steps = [] }) => steps))).toEqual([]);
  });

  test('the last step of a check is its ratio', () => {
    for (const { check, steps } of explainedChecks) expectRelativelyClose(steps.at(-1).value, check.ratio, 1e-9);
  });

  test('each cited clause is in the registry', () => {
    const clauses = explainedChecks.flatMap(({ check, steps }) => [check, ...steps].map(({ clause }) => clause));
    expect(clauses.filter((clause) => !findClause(clause))).toEqual([]);
  });
});

describe('diagrams', () => {
  const { drawPreview, drawRatios } = getCalculator('peb');
  const diagrams = explained.flatMap(({ result, explanation }) => [
    drawPreview(result.inputs, VIEWPORT),
    drawRatios(result, VIEWPORT),
    ...[null, 'R1'].flatMap((memberId) => explanation.getViews({ memberId })).map((view) => view.draw(VIEWPORT)),
  ]);

  test('every coordinate is finite', () => {
    expect(findNonFinitePaths(diagrams)).toEqual([]);
  });

  test('no two labels overlap', () => {
    expect(diagrams.flatMap(findOverlappingLabels)).toEqual([]);
  });
});
