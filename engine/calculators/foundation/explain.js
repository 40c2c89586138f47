import { describeStrengthCombinations, expandCombinations } from '../../loads/combinations.js';
import { recordSteps } from '../../steps.js';
import { findMaximumBy } from '../../utils/numbers.js';
import { designFooting } from './design.js';
import { drawTypePlan, drawTypeSection } from './detailDrawings.js';
import { formatPointId } from './grid.js';
import { LOAD_COMPONENTS } from './inputs.js';
import { createLoadCombiner, getLoadCases, GRAVITY_SYMBOLS, SERVICE_FACTORS } from './loads.js';
import { formatBars, formatMat, formatMetres, formatTypeSize } from './schedule.js';

const NONE = '–';
const DETAIL_DRAWINGS = { footingPlan: drawTypePlan, footingSection: drawTypeSection };

// At this width in pixels, a report puts the plan and the section of a type side by side.
const DETAIL_WIDTH = 390;

function recordCheckSteps(inputs, check, steps) {
  const footing = inputs.footings.find((candidate) => formatPointId(candidate) === check.memberId);
  const { evaluations } = designFooting(inputs, footing, createLoadCombiner(inputs)(footing));
  const evaluation = evaluations.find(({ definition }) => definition.checkName === check.checkName);
  evaluation?.definition.evaluate(evaluation.subject, steps);
  if (check.cause) return;
  steps.add('footingDemand', 'S', {}, check.demand, check.unit, check.clause);
  steps.add('footingCapacity', 'S_max', {}, check.capacity, check.unit, check.clause);
  steps.add('ratio', 'u = S / S_max', { S: check.demand, S_max: check.capacity }, check.ratio, '', check.clause);
}

function deriveSchedule({ types }) {
  const rows = types.map((type) => [
    type.id,
    type.count,
    formatTypeSize(type),
    type.piles ? `${type.piles.count}${type.piles.count > 1 ? ` @ ${formatMetres(type.piles.spacing)} m` : ''}` : NONE,
    formatMat(type.bottomBars),
    type.topBars ? formatMat(type.topBars) : NONE,
    `${type.columnSizeX} × ${type.columnSizeY} mm, ${formatBars(type.dowels.count, type.dowels.diameter)}`,
  ]);
  const columns = ['footingType', 'footingCount', 'footingSize', 'piles', 'bottomBars', 'topBars', 'pedestal'];
  return { name: 'footingSchedule', table: { columns, rows } };
}

/** Keeps the gravity cases that carry load, and the wind cases that hold the extreme of a component in either sense. */
function selectListedCases(cases) {
  const windCases = cases.filter(([id]) => !(id in GRAVITY_SYMBOLS));
  const extremeCases = LOAD_COMPONENTS.flatMap((_, index) =>
    [1, -1].map((sign) => {
      const getValue = ([, values]) => sign * values[index];
      return findMaximumBy(
        windCases.filter((windCase) => getValue(windCase) > 0),
        getValue,
      );
    }),
  );
  return cases.filter((loadCase) =>
    windCases.includes(loadCase) ? extremeCases.includes(loadCase) : loadCase[1].some(Boolean),
  );
}

/** Lists each distinct set of unfactored loads once. */
function deriveLoads({ footings, link }) {
  const groups = new Map();
  for (const footing of footings) {
    const key = JSON.stringify([footing.loads, footing.loadSetIndex]);
    if (!groups.has(key)) groups.set(key, { footing, pointIds: [] });
    groups.get(key).pointIds.push(formatPointId(footing));
  }
  const rows = [...groups.values()].flatMap(({ footing, pointIds }) => {
    return selectListedCases([...getLoadCases(footing, link)]).map(([id, values], index) => [
      index === 0 ? pointIds.join(', ') : '',
      GRAVITY_SYMBOLS[id] ?? id,
      ...values,
    ]);
  });
  const columns = ['gridPoints', 'loadCase', 'axialLoad', 'shearX', 'shearY', 'momentX', 'momentY'];
  return { name: 'footingLoads', table: { columns, rows } };
}

function deriveCombinations({ combinationSet }) {
  const rows = [
    ...expandCombinations(SERVICE_FACTORS, ['W']).map(({ id }) => [id, 'MR 6']),
    ...describeStrengthCombinations(combinationSet).map(({ formula, clause }) => [
      formula,
      clause === 'MR 7' ? clause : 'ACI 5.3',
    ]),
  ];
  return { name: 'combinations', table: { columns: ['combination', 'clause'], rows } };
}

export function explainFoundation(result) {
  const { inputs, footings, types } = result;

  function createTypeViews(type) {
    return Object.entries(DETAIL_DRAWINGS).map(([name, drawDetail]) => ({
      name,
      unit: 'm',
      caption: type.id,
      draw: ({ width, height }) => drawDetail(inputs, type, { width: Math.min(width, DETAIL_WIDTH), height }),
    }));
  }

  return {
    members: footings.map(({ id, typeId }) => ({ id, groupId: typeId })),
    combinationIds: [],
    getSteps: (check) => recordSteps((steps) => recordCheckSteps(inputs, check, steps)),
    getDerivations: () => [deriveSchedule(result), deriveLoads(inputs), deriveCombinations(inputs)],
    getViews({ memberId = null }) {
      const typeId = footings.find((footing) => footing.id === memberId)?.typeId;
      return types.filter((type) => memberId === null || type.id === typeId).flatMap(createTypeViews);
    },
  };
}
