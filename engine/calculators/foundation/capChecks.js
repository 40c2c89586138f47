// The shear checks that only a pile cap needs, in N, mm and MPa. The subject is that of `concreteChecks.js`.
import { getFaceShearLimit, getSizeEffectFactor, getTwoWayStrength } from '../../standards/aci-318-19/shear.js';
import { MM_PER_M, N_PER_KN } from '../../utils/numbers.js';
import { findGoverningOutcome } from './outcomes.js';
import { getExtremeReaction } from './pileChecks.js';
import { POSITION_ERROR } from './pileGroup.js';
import { getMeanDepth } from './reinforcement.js';

/**
 * Returns the shortest line at d/2 from `pile` that cuts it off: closed, or to one or two edges. It is Infinity when
 * that line would span the cap, which then fails in one-way shear instead.
 */
function getPilePerimeter({ size }, pile, side) {
  const reachX = size.x / 2 - Math.abs(pile.x) * MM_PER_M + side / 2;
  const reachY = size.y / 2 - Math.abs(pile.y) * MM_PER_M + side / 2;
  if (reachX >= size.x || reachY >= size.y) return Infinity;
  return Math.min(4 * side, 2 * Math.min(reachX, reachY) + side, reachX + reachY);
}

/** The largest factored reaction, in compression or tension, acts on the shortest perimeter of any pile. */
function checkPilePunching({ slab, bottomMat }, steps) {
  const { cap, loads, materials } = slab;
  if (cap.group.piles.length === 1) return null;
  const d = getMeanDepth(slab, bottomMat.diameter);
  const b0 = Math.min(...cap.group.piles.map((pile) => getPilePerimeter(slab, pile, cap.pileSide + d)));
  if (b0 === Infinity) return null;
  steps?.add('criticalPerimeter', 'b_0', {}, b0, 'mm', 'ACI 22.6.5.2');
  const λs = getSizeEffectFactor(d, false, steps);
  const capacity = getTwoWayStrength({ b0, d, β: 1, αs: 20, fc: materials.fc, λs }, steps);

  function checkLoad(load, subject, loadSteps) {
    const reaction = Math.max(getExtremeReaction(load, cap, 1, true), getExtremeReaction(load, cap, -1, true));
    const Ru = reaction * N_PER_KN;
    const demand = Ru / (b0 * d);
    loadSteps?.add('pileReaction', 'R_u', {}, Ru, 'N', 'FR 28');
    loadSteps?.add('punchingStress', 'v_u = R_u / (b_0 * d)', { R_u: Ru, b_0: b0, d }, demand, 'MPa', 'ACI 22.6.5.2');
    return { demand, capacity, combination: load.id };
  }
  return findGoverningOutcome(loads, checkLoad, slab, steps);
}

/** A pile within d of the column escapes the sectional check, so the shear at the face is limited instead. */
function checkFaceShear({ face, axis, b, d }, { slab }, steps) {
  const distances = slab.cap.group.piles
    .filter((pile) => pile[axis] !== 0)
    .map((pile) => Math.abs(pile[axis]) * MM_PER_M - slab.column[axis] / 2);
  if (!distances.some((distance) => distance < d + slab.cap.pileSide / 2)) return null;
  const w = Math.max(0, ...distances) + POSITION_ERROR * MM_PER_M;
  const { value, combination } = slab.statics.getShears(axis, 0)[face];
  steps?.add('faceShear', 'V_u', {}, value, 'kN', 'ACI 13.4.6');
  steps?.add('pileDistance', 'w', {}, w, 'mm', 'FR 28');
  const strength = getFaceShearLimit({ b, d, w, fc: slab.materials.fc }, steps);
  return { demand: value, capacity: strength / N_PER_KN, combination };
}

export const CAP_CHECKS = [
  { checkName: 'pilePunching', clause: 'ACI 22.6.5.2', unit: 'MPa', evaluate: checkPilePunching },
  {
    checkName: 'faceShear',
    clause: 'ACI 13.4.6',
    unit: 'kN',
    evaluate: (subject, steps) => findGoverningOutcome(subject.layers, checkFaceShear, subject, steps),
  },
];
