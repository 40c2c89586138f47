import { sampleForces } from '../../analysis/memberForces.js';
import { createEnvelope, createPlotView, ENVELOPE } from '../../diagrams/forceViews.js';
import { expandCombinations } from '../../loads/combinations.js';
import { recordSteps } from '../../steps.js';
import { createRange, GRAVITY, MM_PER_M, N_PER_KN, NMM_PER_KNM } from '../../utils/numbers.js';
import { getDisplacement } from './analysis.js';
import { recordCheckSteps } from './checkRules.js';
import { drawCuttingPattern } from './cuttingPattern.js';
import { createBeam } from './layout.js';
import { createModel } from './model.js';
import { listParts } from './parts.js';

const SEGMENT_INTERVAL_COUNT = 12;
const DEFLECTION_INTERVAL_COUNT = 48;

function recordExpansion({ inputs, expansion }, { method, beam, layout, inertia }, steps) {
  const clause = beam.shape === 'circular' ? 'DG31 4.2' : 'DG31 4.1';
  const values = { d_g: beam.depth, d: beam.parent.d, I_eff: inertia, I_x: beam.parent.Ix };
  createBeam(inputs, steps);
  method.getInertia(beam, layout, steps);
  steps.add('depthGain', 'k_d = d_g / d', values, expansion.depthRatio, '', clause);
  steps.add('stiffnessGain', 'k_I = I_eff / I_x', values, expansion.stiffnessRatio, '', clause);
}

function recordDeadLoad({ inputs, mass, loading }, steps) {
  const values = { w_D: inputs.deadLoad, m: mass, g: GRAVITY, L: inputs.span };
  steps.add('totalDeadLoad', 'D = w_D + m * g / (1000 * L)', values, loading.deadLoad, 'kN/m', 'AISC B3');
}

function createCombinationTable({ loadFactors }) {
  const rows = loadFactors.flatMap(({ rows: factorRows, clause }) =>
    expandCombinations(factorRows, []).map(({ id }) => [id, clause]),
  );
  return { columns: ['combination', 'clause'], rows };
}

function createOpeningTable({ layout }) {
  const rows = layout.openings.map(({ id, center, isFilled }) => [
    id,
    center,
    isFilled ? { key: 'filledOpening' } : '–',
  ]);
  return { columns: ['opening', 'openingCenter', 'infill'], rows };
}

/** An envelope of deflections covers service loads only. */
function createForcePlots({ inputs, analysis }, combinationId) {
  const { breakpoints, strengthCombinations } = analysis;
  const serviceCombinations = Object.values(analysis.serviceCombinations);
  const selected = [...strengthCombinations, ...serviceCombinations].filter(({ id }) => id === combinationId);
  const isEnvelope = combinationId === ENVELOPE;
  const forceArrays = (isEnvelope ? strengthCombinations : selected).map(({ forces }) => forces);
  const { positions, shear, moment } = sampleForces(breakpoints, forceArrays, SEGMENT_INTERVAL_COUNT);
  const divideValues = (values, divisor) => values.map((value) => value / divisor);
  const createSeries = (rows, divisor) =>
    createEnvelope(
      divideValues(positions, MM_PER_M),
      rows.map((row) => divideValues(row, divisor)),
    );
  const fractions = divideValues(createRange(DEFLECTION_INTERVAL_COUNT + 1), DEFLECTION_INTERVAL_COUNT);
  const deflections = createEnvelope(
    fractions.map((fraction) => fraction * inputs.span),
    (isEnvelope ? serviceCombinations : selected).map((combination) =>
      fractions.map((fraction) => getDisplacement(analysis, combination, fraction)),
    ),
  );
  return [
    createPlotView('shear', 'kN', createSeries(shear, N_PER_KN)),
    createPlotView('moment', 'kN·m', createSeries(moment, NMM_PER_KNM)),
    createPlotView('deflection', 'mm', deflections),
  ];
}

export function explainCellularBeam(result) {
  const model = createModel(result.inputs);
  const parts = listParts(model);
  const { strengthCombinations, serviceCombinations } = model.analysis;
  return {
    members: [],
    combinationIds: [...strengthCombinations, ...Object.values(serviceCombinations)].map(({ id }) => id),
    getSteps: (check) => recordSteps((steps) => recordCheckSteps(parts, check, steps)),
    getDerivations: () => [
      { name: 'expansion', steps: recordSteps((steps) => recordExpansion(result, model, steps)) },
      { name: 'openingLayout', table: createOpeningTable(model) },
      { name: 'gravityLoads', steps: recordSteps((steps) => recordDeadLoad(model, steps)) },
      { name: 'combinations', table: createCombinationTable(model) },
    ],
    getViews: ({ combinationId = ENVELOPE }) => [
      { name: 'cuttingPattern', unit: 'mm', draw: (viewport) => drawCuttingPattern(model.beam, viewport) },
      ...createForcePlots(model, combinationId),
    ],
  };
}
