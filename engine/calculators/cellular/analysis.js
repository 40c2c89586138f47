// A simply supported beam under downward loads, in any consistent units.
import { getMemberDisplacement, solveFrame } from '../../analysis/frameSolver.js';
import { getForcesAt } from '../../analysis/memberForces.js';
import { bindCombinations, combineMemberForces } from '../../analysis/superposition.js';
import { expandCombinations, HALF_SPAN_LIVE_CASES } from '../../loads/combinations.js';
import { createRange } from '../../utils/numbers.js';

// Live load on half of the span gives the openings near midspan their largest shear.
const LOAD_CASES = [
  { id: 'dead', field: 'deadLoad', startFraction: 0, endFraction: 1 },
  { id: 'live', field: 'liveLoad', startFraction: 0, endFraction: 1 },
  { id: 'liveLeft', field: 'liveLoad', startFraction: 0, endFraction: 0.5 },
  { id: 'liveRight', field: 'liveLoad', startFraction: 0.5, endFraction: 1 },
];

// Under downward loads the largest deflection of a simple span lies within 0.077 of the span from midspan.
const PEAK_DEFLECTION_FRACTIONS = createRange(17).map((index) => 0.42 + index / 100);

function createLoadCase(loading, { id, field, startFraction, endFraction }) {
  const load = { member: 0, direction: 'globalY' };
  const intensity = -loading[field];
  const pointLoads = loading.pointLoads
    .map((point, index) => ({ index, positionFraction: point.position / loading.span, force: -point[field] }))
    .filter(({ positionFraction }) => positionFraction >= startFraction && positionFraction <= endFraction);
  const memberLoads = [
    { ...load, type: 'distributed', startIntensity: intensity, endIntensity: intensity, startFraction, endFraction },
    ...pointLoads.map((point) => ({ ...load, type: 'point', ...point })),
  ];
  return { id, nodalLoads: [], memberLoads, pointLoads };
}

/** Returns the factored magnitude of each of `count` point loads under the `terms` of a combination. */
function combinePointLoads(terms, loadCases, count) {
  const forces = Array(count).fill(0);
  for (const { loadCase, factor } of terms) {
    for (const { index, force } of loadCases.find(({ id }) => id === loadCase).pointLoads)
      forces[index] -= factor * force;
  }
  return forces;
}

/**
 * Solves `loading`: `{ span, flexuralRigidity, deadLoad, liveLoad, pointLoads: [{ position, deadLoad, liveLoad }] }`,
 * with self-weight inside `deadLoad`. `factorRows` lists the `{ D, L }` factors of the strength combinations. Each
 * returned combination has an `id`, the `forces` array of memberForces.js and the factored `pointForces`.
 */
export function analyzeBeam(loading, factorRows) {
  const loadCases = LOAD_CASES.map((loadCase) => createLoadCase(loading, loadCase));
  const model = {
    nodes: [
      { x: 0, y: 0 },
      { x: loading.span, y: 0 },
    ],
    members: [{ startNode: 0, endNode: 1, elasticModulus: loading.flexuralRigidity, area: 1, momentOfInertia: 1 }],
    supports: [
      { node: 0, fixedX: true, fixedY: true },
      { node: 1, fixedY: true },
    ],
  };
  const frame = solveFrame(model, loadCases);

  function combineLoads({ id, terms: allTerms }) {
    // The beam has one dead load case, because no combination uses dead load as a resistance.
    const terms = allTerms.filter((term) => term.loadCase !== 'superimposedDead');
    const [bound] = bindCombinations([{ id, terms }], loadCases, frame.solutions);
    const pointForces = combinePointLoads(terms, loadCases, loading.pointLoads.length);
    return { id, forces: combineMemberForces(bound, 0), pointForces };
  }

  return {
    frame,
    breakpoints: frame.breakpoints[0],
    reactions: { dead: frame.solutions[0].reactions, live: frame.solutions[1].reactions },
    strengthCombinations: expandCombinations(factorRows, [], HALF_SPAN_LIVE_CASES).map(combineLoads),
    serviceCombinations: {
      live: combineLoads({ id: 'L', terms: [{ loadCase: 'live', factor: 1 }] }),
      total: combineLoads(expandCombinations([{ D: 1, L: 1 }], [])[0]),
    },
  };
}

/** Returns the vertical displacement at `fraction` of the span, positive upwards. */
export function getDisplacement({ frame, breakpoints }, { forces }, fraction) {
  // Neither support translates, so the nodal displacements of any load case serve every combination.
  return getMemberDisplacement(frame.elements[0], breakpoints, forces, frame.solutions[0].displacements, fraction).y;
}

export function findPeakDeflection(analysis, combination) {
  return Math.max(
    ...PEAK_DEFLECTION_FRACTIONS.map((fraction) => Math.abs(getDisplacement(analysis, combination, fraction))),
  );
}

/** Returns `{ combination, shear, moment }` magnitudes at `position`, for each strength combination. */
export function listSectionActions({ breakpoints, strengthCombinations }, position) {
  return strengthCombinations.map(({ id, forces }) => {
    const { shear, moment } = getForcesAt(breakpoints, forces, position);
    return { combination: id, shear: Math.abs(shear), moment: Math.abs(moment) };
  });
}

/** Returns the larger shear and the larger moment of two lists from `listSectionActions`. */
export function envelopeActions(leftActions, rightActions) {
  return leftActions.map((left, index) => ({
    combination: left.combination,
    shear: Math.max(left.shear, rightActions[index].shear),
    moment: Math.max(left.moment, rightActions[index].moment),
  }));
}

/** Returns the larger `shear` and the `averageShear` between two sections that are `length` apart. */
export function listPostActions(leftActions, rightActions, length) {
  return leftActions.map((left, index) => ({
    combination: left.combination,
    shear: Math.max(left.shear, rightActions[index].shear),
    averageShear: Math.abs(rightActions[index].moment - left.moment) / length,
  }));
}

/** Returns the change of the tee force over `length`, which the post there carries as horizontal shear. */
export function getHorizontalShear({ averageShear }, length, effectiveDepth, clause, steps) {
  const horizontalShear = (averageShear * length) / effectiveDepth;
  const values = steps && { V_m: averageShear, s: length, d_eff: effectiveDepth };
  steps?.add('horizontalShear', 'V_h = V_m * s / d_eff', values, horizontalShear, 'N', clause);
  return horizontalShear;
}
