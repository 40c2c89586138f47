// Flexure of a tapered member. Design Guide 25 gives each section the strength of a prismatic member that buckles at
// the same elastic stress, so a taper of zero gives the result of AISC 360-16 F2 to F5.
import { classifyWeb, getFlangedMajorAxisMoment } from '../aisc-360-16/flexureFlanged.js';

const MAXIMUM_GRADIENT_FACTOR = 2.3;

/** Returns Cb from the flange stresses at the ends and middle of an unbraced length, positive in compression. */
export function getStressGradientFactor(startStress, middleStress, endStress, steps) {
  const f2 = Math.max(startStress, endStress);
  const f0 = Math.min(startStress, endStress);
  if (f2 <= 0 || middleStress >= f2) {
    steps?.add('momentGradientFactor', 'C_b', {}, 1, '', 'DG25 5.4-1');
    return 1;
  }
  const f1 = Math.abs(middleStress) < Math.abs(f0 + f2) / 2 ? f0 : Math.max(2 * middleStress - f2, f0);
  const Cb = Math.min(MAXIMUM_GRADIENT_FACTOR, 1.75 - (1.05 * f1) / f2 + 0.3 * (f1 / f2) ** 2);
  const formula = 'C_b = min(2.3, 1.75 - 1.05 * f_1 / f_2 + 0.3 * (f_1 / f_2)^2)';
  steps?.add('momentGradientFactor', formula, { f_1: f1, f_2: f2 }, Cb, '', 'DG25 5.4-1');
  return Cb;
}

/** Returns the elastic lateral-torsional buckling stress for Cb = 1. A slender web in the length removes J. */
export function getFlangeBucklingStress(middleSection, material, Lb, hasSlenderWeb, steps) {
  const { E } = material;
  const { rt, torsionRatio } = classifyWeb(middleSection, material);
  const j = hasSlenderWeb ? 0 : torsionRatio;
  const Fe = ((Math.PI ** 2 * E) / (Lb / rt) ** 2) * Math.sqrt(1 + 0.078 * j * (Lb / rt) ** 2);
  const formula = 'F_e = pi^2 * E / (L_b / r_t)^2 * sqrt(1 + 0.078 * j * (L_b / r_t)^2)';
  steps?.add('flangeBucklingStress', formula, { E, L_b: Lb, r_t: rt, j }, Fe, 'MPa', 'DG25 5.4-10');
  return Fe;
}

/** Solves the elastic buckling equation for the length at which a prismatic member buckles at the stress `F`. */
function getEquivalentLength({ rt, torsionRatio: j }, E, F, steps) {
  const k = (Math.PI * Math.PI * E) / F;
  const torsionTerm = 0.039 * j * k;
  const length = rt * Math.sqrt(k * (torsionTerm + Math.sqrt(torsionTerm * torsionTerm + 1)));
  if (steps) {
    steps.add('bucklingParameter', 'k = pi^2 * E / F', { E, F }, k, '', 'DG25 5.4');
    const formula = 'L_b = r_t * sqrt(k * (0.039 * j * k + sqrt((0.039 * j * k)^2 + 1)))';
    steps.add('equivalentLength', formula, { r_t: rt, k, j }, length, 'mm', 'DG25 5.4');
  }
  return length;
}

/**
 * Returns the `nominalMoment` and `clause` at a `station` (stations.js) whose compression flange carries `stress`.
 * `flange` describes its unbraced length: `{ bucklingStress, peakStress, Cb, isSingleTaper }`. Cb multiplies the
 * strength of a single taper, and only the elastic stress of a length that crosses a splice.
 */
export function getTaperedNominalMoment({ section, material, web }, stress, flange, steps) {
  const { bucklingStress, peakStress, Cb, isSingleTaper } = flange;
  const F = ((isSingleTaper ? 1 : Cb) * bucklingStress * stress) / peakStress;
  if (steps) {
    const formula = isSingleTaper ? 'F = F_e * f_r / f_max' : 'F = C_b * F_e * f_r / f_max';
    const values = { C_b: Cb, F_e: bucklingStress, f_r: stress, f_max: peakStress };
    steps.add('sectionBucklingStress', formula, values, F, 'MPa', 'DG25 5.4-13');
  }
  const unbracedLength = getEquivalentLength(web, material.E, F, steps);
  const momentGradientFactor = isSingleTaper ? Cb : 1;
  return getFlangedMajorAxisMoment({ section, material, unbracedLength, momentGradientFactor }, steps);
}
