// The direct analysis method of AISC 360-16 C2, in kN and m.
import { solveFrame, UnstableFrameError } from '../../analysis/frameSolver.js';
import { createSecondOrderSolver } from '../../analysis/secondOrder.js';
import { bindCombinations, bindServiceCombinations } from '../../analysis/superposition.js';
import { createStrengthCombinations } from '../../loads/combinations.js';
import { createServiceCombinations } from '../../loads/serviceCombinations.js';
import { sumBy } from '../../utils/numbers.js';
import { createPebLoadCases, SUPPORT_IDS } from './loadCases.js';
import { createPebMesh } from './mesh.js';

export const STIFFNESS_FACTOR = 0.8;

/** 0.002 for out-of-plumbness, and the 0.001 with which C2.3(c) permits τb = 1. It acts in every combination. */
const NOTIONAL_LOAD_RATIO = 0.003;

/** Returns the mean horizontal displacement of the knees under a bound combination. */
export function getSway({ kneeNodes: [left, right] }, { solutions, factors }) {
  return sumBy(
    solutions,
    ({ displacements }, term) => (factors[term] * (displacements[3 * left] + displacements[3 * right])) / 2,
  );
}

/**
 * Adds the notional load to each combination, in the direction of its sway. A combination that sways less than the
 * notional load alone appears twice, once for each direction.
 */
function addNotionalLoads(combinations, mesh, solutionsById, windCaseIds) {
  const notionalSolution = solutionsById.get('notional');
  const unitSway = getSway(mesh, { solutions: [notionalSolution], factors: [1] });
  const windSolutions = new Set(windCaseIds.map((id) => solutionsById.get(id)));
  return combinations.flatMap(({ id, solutions, factors }) => {
    const gravityLoad = sumBy(solutions, (solution, term) =>
      windSolutions.has(solution) ? 0 : factors[term] * sumBy(solution.reactions, (reaction) => reaction.forceY),
    );
    const notionalLoad = NOTIONAL_LOAD_RATIO * gravityLoad;
    const sway = getSway(mesh, { solutions, factors });
    return (Math.abs(sway) > notionalLoad * unitSway ? [Math.sign(sway)] : [1, -1]).map((direction) => ({
      id: `${id} ${direction > 0 ? '+' : '−'} N`,
      solutions: [...solutions, notionalSolution],
      factors: [...factors, direction * notionalLoad],
    }));
  });
}

/** Solves every load case to first order at nominal stiffness, and binds the combinations to the solutions. */
export function analyzeFirstOrder(inputs, geometry, selectedWindCaseIds) {
  const mesh = createPebMesh(inputs, geometry);
  const { loadCases, liveCases, wind } = createPebLoadCases(inputs, geometry, mesh, selectedWindCaseIds);
  const frame = solveFrame(mesh.model, loadCases);
  const solutionsById = new Map(loadCases.map(({ id }, index) => [id, frame.solutions[index]]));
  const windCaseIds = wind.cases.map((windCase) => windCase.id);
  const combinations = createStrengthCombinations(inputs.combinationSet, windCaseIds, liveCases);
  const strength = bindCombinations(combinations, loadCases, frame.solutions);
  const service = createServiceCombinations(wind, inputs.interiorColumnCount > 0 ? liveCases : ['live']);
  return {
    mesh,
    frame,
    solutionsById,
    liveCases,
    windCaseIds,
    strengthCombinations: addNotionalLoads(strength, mesh, solutionsById, windCaseIds),
    serviceCombinations: bindServiceCombinations(service, loadCases, frame.solutions),
  };
}

/**
 * Solves each strength combination to second order at reduced stiffness. Returns `{ combinations }`, each bound to its own
 * solution, or `{ unstableCombination }` with the id of the first one under which the frame buckles.
 */
export function analyzeSecondOrder({ frame, strengthCombinations }) {
  const solveSecondOrder = createSecondOrderSolver(frame, STIFFNESS_FACTOR);
  const solved = [];
  for (const combination of strengthCombinations) {
    try {
      solved.push({ id: combination.id, solutions: [solveSecondOrder(combination)], factors: [1] });
    } catch (error) {
      if (error instanceof UnstableFrameError) return { unstableCombination: combination.id };
      throw error;
    }
  }
  return { combinations: solved };
}

/** Returns the unfactored first-order reactions of one frame. */
export function listPebReactions({ mesh: { model }, solutionsById, liveCases, windCaseIds }) {
  return ['dead', 'superimposedDead', ...liveCases, ...windCaseIds].flatMap((loadCase) =>
    solutionsById.get(loadCase).reactions.map(({ forceX, forceY, moment }, index) => ({
      supportId: SUPPORT_IDS[index],
      x: model.nodes[model.supports[index].node].x,
      z: 0,
      loadCase,
      forceX,
      forceY,
      forceZ: 0,
      momentX: 0,
      momentZ: moment,
    })),
  );
}
