import { explainResult, getCalculator } from '@saoek/engine';
import { findGoverningChecks } from '@saoek/engine/checks.js';
import { formatFixed } from '@saoek/engine/utils/format.js';
import {
  describeCheckCount,
  describeFailure,
  formatCheckRatio,
  formatCheckTitle,
  formatCheckValues,
  formatGroupName,
  formatGroupSection,
  joinDetails,
  translateMessage,
} from '../../calculation/services/resultText';
import { formatEquation } from './equationText';

// These limits keep the context within MAXIMUM_CALCULATION_LENGTH at any project size.
const MAXIMUM_CHECK_COUNT = 12;
const MAXIMUM_STEP_COUNT = 80;
const MAXIMUM_NOTE_COUNT = 40;
const MAXIMUM_INPUT_LENGTH = 1500;

function describeCheck(t, result, check) {
  const group = result.groups.find(({ groupId }) => groupId === check.groupId);
  return {
    title: formatCheckTitle(t, check),
    details: joinDetails(
      check.pass ? formatGroupName(t, check.groupId) : describeFailure(t, check),
      formatGroupSection(group),
      formatCheckValues(t, check),
      check.combination,
    ),
    ratio: formatCheckRatio(check),
    pass: check.pass,
    clause: check.clause,
  };
}

/** Returns the governing check of each group, highest ratio first. Each has all of its steps, or none past the limit. */
function describeChecks(t, tool, result) {
  const explanation = explainResult(tool, result);
  const checks = [...findGoverningChecks(result.checks, 'groupId').values()]
    .sort((first, second) => second.ratio - first.ratio)
    .slice(0, MAXIMUM_CHECK_COUNT);
  let stepCount = 0;
  return checks.map((check, checkIndex) => {
    const steps = explanation.getSteps(check);
    stepCount += steps.length;
    const includedSteps = checkIndex === 0 || stepCount <= MAXIMUM_STEP_COUNT ? steps : [];
    return {
      ...describeCheck(t, result, check),
      steps: includedSteps.map((step, stepIndex) => ({
        id: `${checkIndex + 1}.${stepIndex + 1}`,
        name: t(`step.${step.name}`),
        equation: formatEquation(step),
        clause: step.clause ?? null,
      })),
    };
  });
}

function describeVerdict(t, { checks, pass, steelMass }) {
  return joinDetails(
    describeCheckCount(t, { checks, pass }),
    steelMass > 0 && t('steelMass', { mass: formatFixed(steelMass, 0) }),
  );
}

function listNotes(t, result) {
  return [
    `${t('excludedChecks')}: ${result.excludedChecks.map((key) => t(`excluded.${key}`)).join(', ')}`,
    ...result.notices.map((message) => translateMessage(t, 'notice', message)),
    ...result.assumptions.map((message) => translateMessage(t, 'assumption', message)),
  ].slice(0, MAXIMUM_NOTE_COUNT);
}

/** Returns the `calculation` of a chat request for a calculated `project`. `t` translates the namespace of its tool. */
export function createCalculationContext(t, project) {
  const { id, name, tool } = project;
  const result = JSON.parse(project.result);
  const inputs = Object.entries(result.inputs).filter(
    ([, value]) => JSON.stringify(value).length <= MAXIMUM_INPUT_LENGTH,
  );
  return {
    projectId: id,
    projectName: name,
    tool: t(`common:tool.${tool}.name`),
    inputs: Object.fromEntries(inputs),
    verdict: describeVerdict(t, result),
    canResize: Boolean(getCalculator(tool).sizing),
    checks: describeChecks(t, tool, result),
    notes: listNotes(t, result),
  };
}
