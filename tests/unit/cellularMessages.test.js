import { calculateProject, explainResult, validateInputs } from '@saoek/engine';
import { findGoverningChecks } from '@saoek/engine/checks.js';
import fc from 'fast-check';
import { createI18n } from '../../services/i18n';
import { cellularCandidates } from '../support/cellularArbitraries';

function listMessageKeys(candidate) {
  const { inputs, issues } = validateInputs('cellular', candidate);
  if (!inputs) return issues.map(({ key }) => `validation.${key}`);
  const result = calculateProject('cellular', inputs);
  const { getSteps, getDerivations } = explainResult('cellular', result);
  const checks = [...findGoverningChecks(result.checks, 'checkName').values()];
  const steps = [...checks.flatMap(getSteps), ...getDerivations().flatMap((derivation) => derivation.steps ?? [])];
  return [
    ...checks.flatMap(({ checkName, groupId }) => [`check.${checkName}`, `failure.${checkName}`, `group.${groupId}`]),
    ...steps.map(({ name }) => `step.${name}`),
    ...result.assumptions.map(({ key }) => `assumption.${key}`),
    ...result.notices.map(({ key }) => `notice.${key}`),
    ...result.excludedChecks.map((key) => `excluded.${key}`),
  ];
}

test('every key that the cellular beam calculator returns has a text', () => {
  const i18n = createI18n('en');
  const keys = new Set(fc.sample(cellularCandidates, { seed: 31, numRuns: 300 }).flatMap(listMessageKeys));
  expect([...keys].filter((key) => !i18n.exists(key, { ns: 'cellular' }))).toEqual([]);
});
