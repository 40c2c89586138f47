// Service loads on the piles of a cap, in kN and m. The subject is `{ inputs, size, group, spacing, loads }`.
import { MM_PER_M } from '../../utils/numbers.js';
import { AXES } from './grid.js';
import { getBaseForce } from './loads.js';
import { checkLimit, findGoverningOutcome } from './outcomes.js';
import { getPileReactions, POSITION_ERROR } from './pileGroup.js';

export const MINIMUM_SPACING_RATIO = 3;
const DISPLACED_OVERLOAD = 1.1;

function recordReactionSteps(load, { piles, inertia }, force, index, reaction, steps) {
  const { x, y } = piles[index];
  const terms = ['N / n', inertia.x > 0 && 'M_x * x / I_x', inertia.y > 0 && 'M_y * y / I_y'].filter(Boolean);
  const values = {
    N: force,
    n: piles.length,
    M_x: load.momentX,
    M_y: load.momentY,
    x,
    y,
    I_x: inertia.x,
    I_y: inertia.y,
  };
  steps.add('pileReaction', `R = ${terms.join(' + ')}`, values, reaction, 'kN', 'ACI 13.4.1.1');
}

/** Returns the largest compression (`sign` 1) or tension (`sign` −1) in a pile, as a positive number. */
export function getExtremeReaction(load, { group, size }, sign, isDisplaced, steps) {
  const { piles } = group;
  const force = getBaseForce(load, size, steps);
  const reactions = getPileReactions(group, force, load);
  const displacementMoment = isDisplaced ? Math.abs(load.columnLoad) * POSITION_ERROR : 0;
  let extreme = -Infinity;
  let extremeIndex = 0;
  for (let index = 0; index < piles.length; index += 1) {
    const value = sign * reactions[index] + displacementMoment * piles[index].worstInfluence;
    if (value <= extreme) continue;
    extreme = value;
    extremeIndex = index;
  }
  if (steps) recordReactionSteps(load, group, force, extremeIndex, reactions[extremeIndex], steps);
  if (steps && isDisplaced) {
    const k = group.piles[extremeIndex].worstInfluence;
    const values = { R: reactions[extremeIndex], P: load.columnLoad, e: POSITION_ERROR, k };
    steps.add('displacedReaction', `R_e = ${sign > 0 ? 'R' : '-R'} + abs(P) * e * k`, values, extreme, 'kN', 'FR 28');
  }
  return extreme;
}

function checkCompression(load, subject, steps) {
  const demand = Math.max(0, getExtremeReaction(load, subject, 1, false, steps));
  return { demand, capacity: subject.inputs.pileCompression, combination: load.id };
}

function checkDisplacedCompression(load, subject, steps) {
  if (subject.group.piles.length === 1) return null;
  const demand = Math.max(0, getExtremeReaction(load, subject, 1, true, steps));
  const safeLoad = subject.inputs.pileCompression;
  const capacity = DISPLACED_OVERLOAD * safeLoad;
  steps?.add('displacedCapacity', 'R_max = 1.1 * R_a', { R_a: safeLoad }, capacity, 'kN', 'FR 28');
  return { demand, capacity, combination: load.id };
}

function checkTension(load, subject, steps) {
  const demand = getExtremeReaction(load, subject, -1, true, steps);
  return demand > 0 ? { demand, capacity: subject.inputs.pileTension, combination: load.id } : null;
}

function checkLateralLoad(load, { inputs, group }, steps) {
  if (load.shear === 0) return null;
  const n = group.piles.length;
  steps?.add('lateralLoad', 'H_1 = H / n', { H: load.shear, n }, load.shear / n, 'kN', 'ACI 13.4.1.1');
  return { demand: load.shear / n, capacity: inputs.pileLateral, combination: load.id };
}

/** Returns the largest distance of a pile centre from the column centre along `axis`. */
export function getGroupExtent(piles, axis) {
  return Math.max(...piles.map((pile) => Math.abs(pile[axis])));
}

function checkSpacing({ inputs, group, spacing }) {
  return group.piles.length > 1 ? checkLimit(MINIMUM_SPACING_RATIO * inputs.pileSize, spacing) : null;
}

function checkEdgeDistance({ inputs, group, size }) {
  const distance = Math.min(...AXES.map((axis) => size[axis] / 2 - getGroupExtent(group.piles, axis)));
  return checkLimit(inputs.pileSize, Math.round(distance * MM_PER_M));
}

function definePileCheck(checkName, clause, checkLoad) {
  const evaluate = (subject, steps) => findGoverningOutcome(subject.loads.service, checkLoad, subject, steps);
  return { checkName, clause, unit: 'kN', evaluate };
}

export const PILE_CHECKS = [
  definePileCheck('pileCompression', 'ACI 13.4.1.1', checkCompression),
  definePileCheck('pilePosition', 'FR 28', checkDisplacedCompression),
  definePileCheck('pileTension', 'ACI 13.4.1.1', checkTension),
  definePileCheck('pileLateral', 'ACI 13.4.1.1', checkLateralLoad),
  { checkName: 'pileSpacing', clause: 'FR 21', unit: 'mm', evaluate: checkSpacing },
  { checkName: 'edgeDistance', clause: 'FR 22', unit: 'mm', evaluate: checkEdgeDistance },
];

/** Returns the factored moment that a tie beam along each axis must take: zero where the piles take the moment. */
export function getTieBeamMoments({ group, loads }) {
  const getMoment = (axis, component) =>
    group.inertia[axis] > 0
      ? 0
      : Math.max(
          ...loads.strength.map((load) => Math.abs(load[component]) + Math.abs(load.columnLoad) * POSITION_ERROR),
        );
  return { x: getMoment('x', 'momentX'), y: getMoment('y', 'momentY') };
}
