import { N_PER_KN, NMM_PER_KNM } from '../utils/numbers.js';
import { getMemberDisplacement } from './frameSolver.js';
import { findForceExtremes, isPurelyAxial } from './memberForces.js';

/**
 * Binds each combination `{ id, terms }` to the solutions of its load cases. `solutions[i]` belongs to `loadCases[i]`.
 * Combinations with the same `leadingKey` differ only in their last term.
 */
export function bindCombinations(combinations, loadCases, solutions) {
  const solutionsById = new Map(loadCases.map((loadCase, index) => [loadCase.id, solutions[index]]));
  return combinations.map(({ id, terms }) => ({
    id,
    leadingKey: JSON.stringify(terms.slice(0, -1)),
    factors: terms.map((term) => term.factor),
    solutions: terms.map((term) => solutionsById.get(term.loadCase)),
  }));
}

function addScaledForces(sum, forces, factor) {
  const size = sum.length;
  for (let index = 0; index < size; index += 1) {
    // Most load terms are zero, and an interpreter skips them faster than it adds them.
    const value = forces[index];
    if (value !== 0) sum[index] += factor * value;
  }
  return sum;
}

function sumLeadingTerms({ solutions, factors }, memberIndex, termCount) {
  const sum = solutions[0].memberForces[memberIndex].slice().fill(0);
  for (let term = 0; term < termCount; term += 1) {
    addScaledForces(sum, solutions[term].memberForces[memberIndex], factors[term]);
  }
  return sum;
}

/** Returns a member's `forces` array (memberForces.js) under a bound combination. */
export function combineMemberForces(combination, memberIndex) {
  return sumLeadingTerms(combination, memberIndex, combination.solutions.length);
}

/** Converts force `extremes` in kN and m, plus a constant `axialForce`, to a design demand in N and mm. */
function createDemand(combination, extremes, axialForce) {
  const { maximumMoment, minimumMoment } = extremes;
  const maximumAxial = extremes.maximumAxial + axialForce;
  const minimumAxial = extremes.minimumAxial + axialForce;
  return {
    combination,
    tension: maximumAxial < 0 ? 0 : maximumAxial * N_PER_KN,
    compression: minimumAxial > 0 ? 0 : -minimumAxial * N_PER_KN,
    sagging: maximumMoment < 0 ? 0 : maximumMoment * NMM_PER_KNM,
    hogging: minimumMoment > 0 ? 0 : -minimumMoment * NMM_PER_KNM,
    shear: extremes.maximumShear * N_PER_KN,
  };
}

/** Returns a member's design demand in N and mm for each bound combination, from an analysis in kN and m. */
export function listMemberDemands(frame, combinations, memberIndex) {
  const breakpoints = frame.breakpoints[memberIndex];
  // Consecutive combinations mostly differ in their last term only, so they share the sum of the others.
  let leadingKey;
  let leadingSum;
  let leadingExtremes;
  return combinations.map((combination) => {
    const { id, solutions, factors } = combination;
    const last = solutions.length - 1;
    if (combination.leadingKey !== leadingKey) {
      leadingKey = combination.leadingKey;
      leadingSum = sumLeadingTerms(combination, memberIndex, last);
      leadingExtremes = null;
    }
    const lastForces = solutions[last].memberForces[memberIndex];
    if (isPurelyAxial(lastForces)) {
      leadingExtremes ??= findForceExtremes(breakpoints, leadingSum);
      return createDemand(id, leadingExtremes, factors[last] * lastForces[0]);
    }
    const forces = addScaledForces(leadingSum.slice(), lastForces, factors[last]);
    return createDemand(id, findForceExtremes(breakpoints, forces), 0);
  });
}

/** Returns the global displacement `{ x, y }` at `fraction` of a member under a bound combination. */
export function combineDisplacement(frame, { solutions, factors }, memberIndex, fraction) {
  const element = frame.elements[memberIndex];
  const total = { x: 0, y: 0 };
  for (let term = 0; term < solutions.length; term += 1) {
    const { memberForces, displacements } = solutions[term];
    const { x, y } = getMemberDisplacement(
      element,
      frame.breakpoints[memberIndex],
      memberForces[memberIndex],
      displacements,
      fraction,
    );
    total.x += factors[term] * x;
    total.y += factors[term] * y;
  }
  return total;
}

/** Binds each list of service combinations in `{ live, total, wind }` as `bindCombinations` does. */
export function bindServiceCombinations({ live, total, wind }, loadCases, solutions) {
  const bindList = (combinations) => bindCombinations(combinations, loadCases, solutions);
  return { live: bindList(live), total: bindList(total), wind: bindList(wind) };
}
