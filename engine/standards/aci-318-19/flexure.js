// ACI 318-19 flexure and minimum steel of a singly reinforced rectangular section, in N, mm and MPa.
import { SHEAR_FACTOR } from './shear.js';

const FLEXURE_FACTOR = 0.9;
const STEEL_MODULUS = 200000;
const CRUSHING_STRAIN = 0.003;

/** Returns φMn of a tension-controlled section. `getMaximumSteelArea` gives the limit of that assumption. */
export function getFlexuralStrength({ b, d, As, fc, fy }, steps) {
  const a = (As * fy) / (0.85 * fc * b);
  const strength = FLEXURE_FACTOR * As * fy * (d - a / 2);
  if (steps) {
    const values = { A_s: As, f_y: fy, "f'_c": fc, b, d, a };
    steps.add('stressBlockDepth', "a = A_s * f_y / (0.85 * f'_c * b)", values, a, 'mm', 'ACI 22.2');
    steps.add('momentStrength', 'φM_n = 0.9 * A_s * f_y * (d - a / 2)', values, strength, 'N·mm', 'ACI 22.2');
  }
  return strength;
}

/** Returns the steel area at which φMn = `Mu`, or Infinity when the concrete alone limits the strength. */
export function getRequiredSteelArea({ b, d, Mu, fc, fy }) {
  const discriminant = d * d - (2 * Mu) / (FLEXURE_FACTOR * 0.85 * fc * b);
  return discriminant < 0 ? Infinity : (0.85 * fc * b * (d - Math.sqrt(discriminant))) / fy;
}

/** Returns the largest steel area of a tension-controlled section (Table 21.2.2). */
export function getMaximumSteelArea({ b, d, fc, fy }) {
  const β1 = Math.min(0.85, Math.max(0.65, 0.85 - (0.05 * (fc - 28)) / 7));
  const neutralAxisDepth = (d * CRUSHING_STRAIN) / (2 * CRUSHING_STRAIN + fy / STEEL_MODULUS);
  return (0.85 * fc * b * β1 * neutralAxisDepth) / fy;
}

/** Returns the minimum steel of 8.6.1.1. Thai rules raise `ratio` for SD30 bars. */
export function getMinimumSteelArea({ b, h, ratio = 0.0018 }, steps) {
  const area = ratio * b * h;
  steps?.add('minimumSteelArea', 'A_min = ρ_min * b * h', { ρ_min: ratio, b, h }, area, 'mm²', 'ACI 8.6.1.1');
  return area;
}

/** Returns the steel that 8.6.1.2 requires in a strip of width `bSlab`: zero while the direct stress `vuv` is low. */
export function getPunchingSteelArea({ vuv, bSlab, b0, αs, fc, fy, λs }, steps) {
  if (vuv <= SHEAR_FACTOR * 0.17 * λs * Math.sqrt(fc)) return 0;
  const area = (5 * vuv * bSlab * b0) / (SHEAR_FACTOR * αs * fy);
  if (steps) {
    const formula = 'A_p = 5 * v_uv * b * b_0 / (0.75 * α_s * f_y)';
    const values = { v_uv: vuv, b: bSlab, b_0: b0, α_s: αs, f_y: fy };
    steps.add('punchingSteelArea', formula, values, area, 'mm²', 'ACI 8.6.1.2');
  }
  return area;
}

/** Returns the share of the short bars that belongs in the central band of a footing of side ratio `β` (13.3.3.3). */
export function getCentralBandFraction(β) {
  return 2 / (β + 1);
}
