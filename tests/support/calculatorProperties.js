// Tests that hold for every result of a steel calculator.
import { explainResult, findClause, getCalculator } from '@saoek/engine';
import { findGoverningChecks } from '@saoek/engine/checks.js';
import { expectRelativelyClose, findInconsistentSteps, findNonFinitePaths, findOverlappingLabels } from './assertions';

const VIEWPORT = { width: 328, height: 200 };

/** Returns the governing check of each name in each group. */
function sampleChecks({ checks }) {
  const groupIds = [...new Set(checks.map((check) => check.groupId))];
  return groupIds.flatMap((groupId) => {
    const groupChecks = checks.filter((check) => check.groupId === groupId);
    return [...findGoverningChecks(groupChecks, 'checkName').values()];
  });
}

/** Defines the tests of the steps and derivations of `results`. */
export function testSteps(tool, results) {
  describe('steps', () => {
    const explanations = results.map((result) => ({ result, ...explainResult(tool, result) }));
    const explainedChecks = explanations.flatMap(({ result, getSteps }) =>
      sampleChecks(result).map((check) => ({ check, steps: getSteps(check) })),
    );
    const derivations = explanations.flatMap(({ getDerivations }) => getDerivations());
    const allSteps = [...explainedChecks, ...derivations].flatMap(({ steps = [] }) => steps);

    test('each printed formula evaluates to its value', () => {
      expect(findInconsistentSteps(allSteps)).toEqual([]);
    });

    test('the last step of a check is its ratio', () => {
      for (const { check, steps } of explainedChecks) {
        if (!check.cause && check.groupId !== 'scope') expectRelativelyClose(steps.at(-1).value, check.ratio, 1e-9);
      }
    });

    test('each cited clause is in the registry', () => {
      const clauses = [...explainedChecks.map(({ check }) => check), ...allSteps].map(({ clause }) => clause);
      expect(clauses.filter((clause) => !findClause(clause))).toEqual([]);
    });
  });
}

/** Defines the tests of the drawings of `results`, with the views of the ids that `selectMemberIds(members)` returns. */
export function testDiagrams(tool, results, selectMemberIds = () => []) {
  describe('diagrams', () => {
    const { drawPreview, drawRatios } = getCalculator(tool);
    const diagrams = results.flatMap((result) => {
      const { getViews, members } = explainResult(tool, result);
      const views = [null, ...selectMemberIds(members)].flatMap((memberId) => getViews({ memberId }));
      return [
        drawPreview(result.inputs, VIEWPORT),
        drawRatios(result, VIEWPORT),
        ...views.map((view) => view.draw(VIEWPORT)),
      ];
    });

    test('every coordinate is finite', () => {
      expect(findNonFinitePaths(diagrams)).toEqual([]);
    });

    test('no two labels overlap', () => {
      expect(diagrams.flatMap(findOverlappingLabels)).toEqual([]);
    });
  });
}
