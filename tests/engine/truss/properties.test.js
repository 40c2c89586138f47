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
import { trussInputs } from '../../support/trussArbitraries';

const VIEWPORT = { width: 328, height: 200 };
const results = fc.sample(trussInputs, { seed: 1311, numRuns: 80 }).map((inputs) => calculateProject('truss', inputs));

function listReactions(result, loadCase) {
  return result.reactions.filter((reaction) => reaction.loadCase === loadCase);
}

function listSampledSteps(result) {
  const explanation = explainResult('truss', result);
  const checks = result.groups.flatMap(({ groupId }) => [
    ...findGoverningChecks(
      result.checks.filter((check) => check.groupId === groupId),
      'checkName',
    ).values(),
  ]);
  return checks.map((check) => ({ check, steps: explanation.getSteps(check) }));
}

function listDiagrams(result) {
  const { drawPreview, drawRatios } = getCalculator('truss');
  const explanation = explainResult('truss', result);
  const views = [...explanation.getViews({}), ...explanation.getViews({ memberId: 'T2' })];
  return [
    drawPreview(result.inputs, VIEWPORT),
    drawRatios(result, VIEWPORT),
    ...views.map((view) => view.draw(VIEWPORT)),
  ];
}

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

describe('steps', () => {
  const explainedChecks = results.slice(0, 30).flatMap(listSampledSteps);

  test('each printed formula evaluates to its value', () => {
    const derivations = results.slice(0, 5).flatMap((result) => explainResult('truss', result).getDerivations());
    expect(findInconsistentSteps([...explainedChecks, ...derivations].flatMap(({ steps = [] }) => steps))).toEqual([]);
  });

  test('the last step of a check is its ratio', () => {
    for (const { check, steps } of explainedChecks.filter(({ check: candidate }) => !candidate.cause)) {
      expectRelativelyClose(steps.at(-1).value, check.ratio, 1e-9);
    }
  });

  test('each cited clause is in the registry', () => {
    const clauses = explainedChecks.flatMap(({ check, steps }) => [check, ...steps].map(({ clause }) => clause));
    expect(clauses.filter((clause) => !findClause(clause))).toEqual([]);
  });
});

describe('diagrams', () => {
  const diagrams = results.slice(0, 20).flatMap(listDiagrams);

  test('every coordinate is finite', () => {
    expect(findNonFinitePaths(diagrams)).toEqual([]);
  });

  test('no two labels overlap', () => {
    expect(diagrams.flatMap(findOverlappingLabels)).toEqual([]);
  });
});
