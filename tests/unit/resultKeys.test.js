import { calculateProject, explainResult } from '@saoek/engine';
import { findGoverningChecks } from '@saoek/engine/checks.js';
import fc from 'fast-check';
import { getIn } from 'formik';
import { resources } from '../../locales';
import { foundationInputs } from '../support/foundationArbitraries';
import { pebInputs } from '../support/pebArbitraries';
import { simpleInputs } from '../support/simpleArbitraries';
import { trussInputs } from '../support/trussArbitraries';

const SHARED_NAMESPACES = ['calculation', 'steel', 'common'];

function listMessageKeys(tool, result) {
  const explanation = explainResult(tool, result);
  const derivations = explanation.getDerivations();
  const steps = [
    ...[...findGoverningChecks(result.checks, 'checkName').values()].flatMap(explanation.getSteps),
    ...derivations.flatMap((derivation) => derivation.steps ?? []),
  ];
  return [
    ...result.checks.map(({ checkName }) => `check.${checkName}`),
    // Footing types such as F1 print as they are.
    ...result.checks.flatMap(({ groupId }) => (tool === 'foundation' ? [] : `group.${groupId}`)),
    ...result.checks.flatMap(({ cause, checkName }) => (cause ? `cause.${cause}` : `failure.${checkName}`)),
    ...result.assumptions.map(({ key }) => `assumption.${key}`),
    ...result.notices.map(({ key }) => `notice.${key}`),
    ...result.quantities.flatMap(({ kind, sectionId, label }) => (sectionId || label ? [] : `quantity.${kind}`)),
    ...derivations.flatMap(({ table }) => table?.rows.flat().flatMap((cell) => cell.key ?? []) ?? []),
    ...result.excludedChecks.map((key) => `excluded.${key}`),
    ...derivations.map(({ name }) => `derivation.${name}`),
    ...derivations.flatMap(({ table }) => table?.columns.map((column) => `column.${column}`) ?? []),
    ...steps.map(({ name }) => `step.${name}`),
  ];
}

test.each([
  ['truss', trussInputs],
  ['peb', pebInputs],
  ['simple', simpleInputs],
  ['foundation', foundationInputs],
])('every key of a %s result has a text', (tool, arbitrary) => {
  const results = fc.sample(arbitrary, { seed: 25, numRuns: 25 }).map((inputs) => calculateProject(tool, inputs));
  const keys = [...new Set(results.flatMap((result) => listMessageKeys(tool, result)))];
  const namespaces = [tool, ...SHARED_NAMESPACES];
  expect(keys.filter((key) => !namespaces.some((namespace) => getIn(resources.en[namespace], key)))).toEqual([]);
});
