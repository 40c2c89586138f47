import { explainResult, getCalculator } from '@saoek/engine';
import { findMaximumBy } from '@saoek/engine/utils/numbers.js';
import {
  describeCheckCount,
  describeFailure,
  formatCheckRatio,
  formatCheckTitle,
  listVerdictNotes,
} from '../../../calculation/services/resultText';
import { VIEWPORTS } from '../document/figure';
import { createAssumptionBlocks, createCriteriaBlocks, createDerivationBlocks } from './basisBlocks';
import { createCheckTable, createGoverningStepBlocks, groupChecks } from './checkBlocks';
import { createDiagramBlocks } from './diagramBlocks';
import { createInputBlocks } from './inputBlocks';
import { createQuantityBlocks, createReactionBlocks, createScheduleBlocks } from './scheduleBlocks';

function createGoverningCheckBlocks(context) {
  return [{ type: 'note', text: context.t('report:governingNote') }, createCheckTable(context, 'governingChecks')];
}

/** The table is left out when the governing checks are already all of them. */
function createAllCheckBlocks(context) {
  const hasMoreChecks = context.checkGroups.some((group) => group.checks.length > group.governingChecks.length);
  return hasMoreChecks ? [createCheckTable(context, 'checks')] : [];
}

const SECTIONS = [
  { id: 'criteria', createBlocks: createCriteriaBlocks },
  { id: 'inputs', createBlocks: createInputBlocks },
  { id: 'derivations', createBlocks: createDerivationBlocks },
  { id: 'diagrams', createBlocks: createDiagramBlocks },
  { id: 'reactions', createBlocks: createReactionBlocks },
  { id: 'schedule', createBlocks: createScheduleBlocks },
  { id: 'governingChecks', createBlocks: createGoverningCheckBlocks },
  { id: 'steps', createBlocks: createGoverningStepBlocks, isFullOnly: true },
  { id: 'allChecks', createBlocks: createAllCheckBlocks, isFullOnly: true },
  { id: 'quantities', createBlocks: createQuantityBlocks },
  { id: 'assumptions', createBlocks: createAssumptionBlocks },
];

function createVerdict(t, { pass, checks, notices }) {
  const governingCheck = findMaximumBy(checks, (check) => check.ratio);
  const title = describeCheckCount(t, { checks, pass });
  const governing = `${formatCheckTitle(t, governingCheck)} = ${formatCheckRatio(governingCheck)}`;
  const notes = listVerdictNotes(t, notices).map((note) => `(${note})`);
  return pass
    ? {
        pass,
        title,
        detail: [t('report:highestRatio', { check: governing }), ...notes].join(' '),
      }
    : {
        pass,
        title,
        detail: t('report:doNotBuild', { failure: describeFailure(t, governingCheck) }),
      };
}

/** Memoises the calls that interpolate nothing. A long check table looks up the same few keys thousands of times. */
function memoizeTranslations(t) {
  const texts = new Map();
  return function translate(key, options) {
    if (options && !('defaultValue' in options)) return t(key, options);
    if (!texts.has(key)) texts.set(key, t(key, options));
    return texts.get(key);
  };
}

/** Returns the chapter content of any calculator's `result`. `t` is bound to the report's language and to `tool`. */
export function createCalculatorContent({ t: toolT, tool, definition, result, detail }) {
  const t = memoizeTranslations(toolT);
  const explanation = explainResult(tool, result);
  const isFull = detail === 'full';
  const derivations = explanation.getDerivations();
  const context = {
    t,
    tool,
    definition,
    result,
    explanation,
    derivations,
    isFull,
    checkGroups: groupChecks(t, result),
  };
  return {
    verdict: createVerdict(t, result),
    coverDiagram: getCalculator(tool).drawPreview(result.inputs, VIEWPORTS.structure),
    sections: SECTIONS.filter(({ isFullOnly }) => isFull || !isFullOnly)
      .map(({ id, createBlocks }) => ({ title: t(`report:section.${id}`), blocks: createBlocks(context) }))
      .filter(({ blocks }) => blocks.length > 0),
  };
}
