import { calculateProject, explainResult } from '@saoek/engine';
import { findGoverningChecks } from '@saoek/engine/checks.js';
import fc from 'fast-check';
import { getIn } from 'formik';
import { resources } from '../../locales';
import { pebInputs } from '../support/pebArbitraries';

const NAMESPACES = ['peb', 'calculation', 'steel', 'common'];

function listMessageKeys(result) {
  const explanation = explainResult('peb', result);
  const derivations = explanation.getDerivations();
  const steps = [
    ...[...findGoverningChecks(result.checks, 'checkName').values()].flatMap(explanation.getSteps),
    ...derivations.flatMap((derivation) => derivation.steps ?? []),
  ];
  return [
    ...result.checks.flatMap(({ checkName, groupId }) => [`check.${checkName}`, `group.${groupId}`]),
    ...result.checks.flatMap(({ cause, checkName }) => (cause ? `cause.${cause}` : `failure.${checkName}`)),
    ...result.assumptions.map(({ key }) => `assumption.${key}`),
    ...result.excludedChecks.map((key) => `excluded.${key}`),
    ...derivations.map(({ name }) => `derivation.${name}`),
    ...derivations.flatMap(({ table }) => table?.columns.map((column) => `column.${column}`) ?? []),
    ...steps.map(({ name }) => `step.${name}`),
  ];
}

test('every key of a portal frame result has a text', () => {
  const results = fc.sample(pebInputs, { seed: 25, numRuns: 25 }).map((inputs) => calculateProject('peb', inputs));
  const keys = [...new Set(results.flatMap(listMessageKeys))];
  expect(keys.filter((key) => !NAMESPACES.some((namespace) => getIn(resources.en[namespace], key)))).toEqual([]);
});
