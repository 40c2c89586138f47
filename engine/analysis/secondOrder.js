// Second-order elastic analysis, as a correction to a superposed first-order solution. The geometric stiffness gives
// P-Δ exactly and P-δ at the nodes, so a member in compression needs several elements.
import { factorizeMatrix, getTermIndex, solveFactorized } from './bandedCholesky.js';
import { getElasticEndForces, getGeometricEndForces, getGlobalStiffness, toGlobalEndForces } from './element.js';
import { NO_EQUATION } from './equationNumbering.js';
import { UnstableFrameError } from './frameSolver.js';
import { addStartForces, getForcesAt } from './memberForces.js';
import { combineMemberForces } from './superposition.js';

// The iteration ends when no axial force changes by more than this fraction of the largest one. The error in the
// result is this fraction of the second-order part only.
const AXIAL_TOLERANCE = 0.02;
const MAXIMUM_ITERATION_COUNT = 30;

/** Lists the non-zero terms of an element's geometric stiffness under unit tension, by index in the banded matrix. */
function listGeometricTerms(element, equations, matrix) {
  const stiffness = getGlobalStiffness(element, getGeometricEndForces);
  const terms = { indices: [], values: [] };
  for (let row = 0; row < 6; row += 1) {
    for (let column = 0; column < 6; column += 1) {
      const value = stiffness[row][column];
      if (equations[column] === NO_EQUATION || equations[column] > equations[row] || value === 0) continue;
      terms.indices.push(getTermIndex(matrix, equations[row], equations[column]));
      terms.values.push(value);
    }
  }
  return terms;
}

function combineDisplacements({ solutions, factors }, stiffnessFactor) {
  const sum = new Array(solutions[0].displacements.length).fill(0);
  for (let term = 0; term < solutions.length; term += 1) {
    const { displacements } = solutions[term];
    const factor = factors[term] / stiffnessFactor;
    for (let index = 0; index < sum.length; index += 1) sum[index] += factor * displacements[index];
  }
  return sum;
}

function getEnds(displacements, { startNode, endNode }) {
  const start = 3 * startNode;
  const end = 3 * endNode;
  return [
    displacements[start],
    displacements[start + 1],
    displacements[start + 2],
    displacements[end],
    displacements[end + 1],
    displacements[end + 2],
  ];
}

/** Solves (K + Kg) Δu = −Kg u for the displacements Δu that the `tensions` add to the first-order displacements u. */
function solveIncrements({ elements, equations, elementEquations, geometricTerms, elastic }, firstOrder, tensions) {
  const values = elastic.values.slice();
  const vector = new Float64Array(elastic.size);
  for (let index = 0; index < elements.length; index += 1) {
    const element = elements[index];
    const tension = tensions[index];
    const { indices, values: unitValues } = geometricTerms[index];
    for (let term = 0; term < indices.length; term += 1) values[indices[term]] += tension * unitValues[term];
    const forces = toGlobalEndForces(element, getGeometricEndForces(element, getEnds(firstOrder, element), tension));
    const ends = elementEquations[index];
    for (let end = 0; end < 6; end += 1) if (ends[end] !== NO_EQUATION) vector[ends[end]] -= forces[end];
  }
  const matrix = { size: elastic.size, bandwidth: elastic.bandwidth, values };
  const failedEquation = factorizeMatrix(matrix);
  if (failedEquation >= 0) {
    throw new UnstableFrameError('buckling', `the tangent stiffness pivot ${failedEquation} is not positive`);
  }
  solveFactorized(matrix, vector);
  return equations.map((equation) => (equation === NO_EQUATION ? 0 : vector[equation]));
}

function haveConverged(tensions, nextTensions) {
  let largestChange = 0;
  let largestForce = 0;
  for (let index = 0; index < tensions.length; index += 1) {
    largestChange = Math.max(largestChange, Math.abs(nextTensions[index] - tensions[index]));
    largestForce = Math.max(largestForce, Math.abs(nextTensions[index]));
  }
  return largestChange <= AXIAL_TOLERANCE * largestForce;
}

/** Iterates on the axial forces. Returns the `increments`, their `elasticForces` and the `tensions` that they used. */
function iterateAxialForces(system, firstOrder, firstOrderTensions) {
  let tensions = firstOrderTensions;
  for (let iteration = 0; iteration < MAXIMUM_ITERATION_COUNT; iteration += 1) {
    const increments = solveIncrements(system, firstOrder, tensions);
    const elasticForces = system.elements.map((element) => getElasticEndForces(element, getEnds(increments, element)));
    const nextTensions = firstOrderTensions.map((tension, index) => tension + elasticForces[index][3]);
    if (haveConverged(tensions, nextTensions)) return { increments, elasticForces, tensions };
    tensions = nextTensions;
  }
  throw new UnstableFrameError('buckling', `the axial forces diverge after ${MAXIMUM_ITERATION_COUNT} iterations`);
}

function createSystem(frame, stiffnessFactor) {
  const { stiffness, numbering, endIndices } = frame.system;
  const elementEquations = endIndices.map((indices) => indices.map((index) => numbering.equations[index]));
  return {
    elements: frame.elements.map((element) => ({
      ...element,
      axialStiffness: stiffnessFactor * element.axialStiffness,
      startStiffness: stiffnessFactor * element.startStiffness,
      couplingStiffness: stiffnessFactor * element.couplingStiffness,
      endStiffness: stiffnessFactor * element.endStiffness,
    })),
    equations: numbering.equations,
    elementEquations,
    geometricTerms: frame.elements.map((element, index) =>
      listGeometricTerms(element, elementEquations[index], stiffness),
    ),
    elastic: { ...stiffness, values: stiffness.values.map((value) => stiffnessFactor * value) },
  };
}

/**
 * Returns a function that solves one bound combination (superposition.js) of `frame`, the result of `solveFrame`, with
 * every stiffness multiplied by `stiffnessFactor`. The function throws UnstableFrameError at or above the buckling load.
 *
 * Its solution has `displacements`, `memberForces`, whose shear is normal to the displaced chord, and
 * `addedEndForces`: each element's local end forces, in the undeformed axes, less their first-order values.
 */
export function createSecondOrderSolver(frame, stiffnessFactor = 1) {
  const system = createSystem(frame, stiffnessFactor);
  const { elements } = system;
  const { breakpoints } = frame;

  return function solveSecondOrder(combination) {
    const displacements = combineDisplacements(combination, stiffnessFactor);
    const memberForces = elements.map((_, index) => combineMemberForces(combination, index));
    const { increments, elasticForces, tensions } = iterateAxialForces(
      system,
      displacements,
      elements.map((element, index) => getForcesAt(breakpoints[index], memberForces[index], element.length / 2).axial),
    );
    for (let index = 0; index < increments.length; index += 1) displacements[index] += increments[index];

    const addedEndForces = elements.map((element, index) => {
      const added = getGeometricEndForces(element, getEnds(displacements, element), tensions[index]);
      const elastic = elasticForces[index];
      for (let end = 0; end < 6; end += 1) added[end] += elastic[end];
      const chordShear = (added[2] + added[5]) / element.length;
      addStartForces(breakpoints[index], memberForces[index], -added[0], chordShear, -added[2]);
      return added;
    });
    return { displacements, memberForces, addedEndForces };
  };
}
