// ACI 318-19 shear strength of normalweight concrete without shear reinforcement, in N, mm and MPa.

export const SHEAR_FACTOR = 0.75;

/** Returns √f'c, which 22.5.3.1 and 22.6.3.1 limit to 8.3 MPa. */
function getRootStrength(fc) {
  return Math.min(Math.sqrt(fc), 8.3);
}

/** Returns λs. 13.2.6.2 exempts footings on soil from the size effect, but not pile caps. */
export function getSizeEffectFactor(d, isNeglected, steps) {
  if (isNeglected) {
    steps?.add('sizeEffectFactor', 'λ_s', {}, 1, '', 'ACI 13.2.6.2');
    return 1;
  }
  const λs = Math.min(1, Math.sqrt(2 / (1 + 0.004 * d)));
  steps?.add('sizeEffectFactor', 'λ_s = min(1, sqrt(2 / (1 + 0.004 * d)))', { d }, λs, '', 'ACI 22.5.5.1');
  return λs;
}

/** Returns φVc of Table 22.5.5.1(c). `As` is the tension steel that is provided across the width `b`. */
export function getOneWayStrength({ b, d, As, fc, λs }, steps) {
  const ρw = As / (b * d);
  const strength = SHEAR_FACTOR * Math.min(0.42, 0.66 * λs * Math.cbrt(ρw)) * getRootStrength(fc) * b * d;
  if (steps) {
    const formula = "φV_c = 0.75 * min(0.42, 0.66 * λ_s * ρ_w^(1 / 3)) * sqrt(f'_c) * b * d";
    steps.add('steelRatio', 'ρ_w = A_s / (b * d)', { A_s: As, b, d }, ρw, '', 'ACI 22.5.5.1');
    steps.add('oneWayStrength', formula, { λ_s: λs, ρ_w: ρw, "f'_c": fc, b, d }, strength, 'N', 'ACI 22.5.5.1');
  }
  return strength;
}

/** Returns the tension steel area at which Table 22.5.5.1(c) gives φVc = `Vu`. */
export function getSteelAreaForShear({ b, d, Vu, fc, λs }) {
  return (Vu / (SHEAR_FACTOR * 0.66 * λs * getRootStrength(fc) * b * d)) ** 3 * b * d;
}

/** Returns φvc of Table 22.6.5.2. `β` is the side ratio of the loaded area. */
export function getTwoWayStrength({ b0, d, β, αs, fc, λs }, steps) {
  const coefficient = Math.min(0.33, 0.17 * (1 + 2 / β), 0.083 * (2 + (αs * d) / b0));
  const strength = SHEAR_FACTOR * λs * getRootStrength(fc) * coefficient;
  if (steps) {
    const formula = "φv_c = 0.75 * λ_s * sqrt(f'_c) * min(0.33, 0.17 * (1 + 2 / β), 0.083 * (2 + α_s * d / b_0))";
    const values = { λ_s: λs, "f'_c": fc, β, α_s: αs, d, b_0: b0 };
    steps.add('twoWayStrength', formula, values, strength, 'MPa', 'ACI 22.6.5.2');
  }
  return strength;
}

/** Returns the shear stress that a unit moment along side `b1` causes on a closed perimeter (8.4.4.2). */
export function getMomentTransferFactor(b1, b2, d, steps) {
  const γv = 1 - 1 / (1 + (2 / 3) * Math.sqrt(b1 / b2));
  const Jc = (d * b1 ** 3) / 6 + (b1 * d ** 3) / 6 + (d * b2 * b1 ** 2) / 2;
  if (steps) {
    const values = { b_1: b1, b_2: b2, d };
    const polarFormula = 'J_c = d * b_1^3 / 6 + b_1 * d^3 / 6 + d * b_2 * b_1^2 / 2';
    steps.add('shearFraction', 'γ_v = 1 - 1 / (1 + 2 / 3 * sqrt(b_1 / b_2))', values, γv, '', 'ACI 8.4.4.2');
    steps.add('perimeterInertia', polarFormula, values, Jc, 'mm⁴', 'ACI 8.4.4.2');
  }
  return (γv * b1) / 2 / Jc;
}

/** Returns the share of a pile's reaction that acts on a section, for a centre `distance` outside it (13.4.6.5). */
export function getPileShare(distance, pileSize) {
  return Math.min(1, Math.max(0, 0.5 + distance / pileSize));
}

/** Returns the CRSI limit on shear at the column face of a cap whose piles are `w` from that face. */
export function getFaceShearLimit({ b, d, w, fc }, steps) {
  const coefficient = Math.min(0.83, 0.17 * Math.max(1, d / w) * Math.max(1, 3.5 - (2.5 * w) / d));
  const strength = SHEAR_FACTOR * coefficient * getRootStrength(fc) * b * d;
  if (steps) {
    const formula = "φV_c = 0.75 * min(0.83, 0.17 * max(1, d / w) * max(1, 3.5 - 2.5 * w / d)) * sqrt(f'_c) * b * d";
    steps.add('faceShearLimit', formula, { d, w, "f'_c": fc, b }, strength, 'N', 'ACI 13.4.6');
  }
  return strength;
}
