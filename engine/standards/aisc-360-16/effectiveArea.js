// AISC 360-16 E7: members with slender elements.
import { clamp } from '../../utils/numbers.js';

// Imperfection adjustment factors of Table E7.1.
const STIFFENED = { c1: 0.18, c2: 1.31 };
const TUBE_WALL = { c1: 0.2, c2: 1.38 };
const UNSTIFFENED = { c1: 0.22, c2: 1.49 };

/** Returns kc of Table B4.1, note a, for the flange of a welded I-section. */
export function getFlangeBucklingCoefficient(webSlenderness) {
  return clamp(4 / Math.sqrt(webSlenderness), 0.35, 0.76);
}

/** Lists the plate elements of a section. `limit` is λr of Table B4.1a divided by sqrt(E/Fy). */
function listElements(section) {
  const { shape, flangeSlenderness, webSlenderness, t, tf, tw } = section;
  if (shape === 'rectangularHss') {
    return [flangeSlenderness, webSlenderness].map((λ) => ({ λ, t, count: 2, limit: 1.4, factors: TUBE_WALL }));
  }
  if (shape === 'angle' || shape === 'doubleAngle') {
    const count = shape === 'angle' ? 1 : 2;
    return [section.longLeg, section.shortLeg].map((b) => ({ λ: b / t, t, count, limit: 0.45, factors: UNSTIFFENED }));
  }
  if (shape === 'tee') {
    return [
      { λ: flangeSlenderness, t: tf, count: 2, limit: 0.56, factors: UNSTIFFENED },
      { λ: webSlenderness, t: tw, count: 1, limit: 0.75, factors: UNSTIFFENED },
    ];
  }
  const flangeLimit = shape === 'weldedI' ? 0.64 * Math.sqrt(getFlangeBucklingCoefficient(webSlenderness)) : 0.56;
  return [
    { λ: flangeSlenderness, t: tf, count: shape === 'channel' ? 2 : 4, limit: flangeLimit, factors: UNSTIFFENED },
    { λ: webSlenderness, t: tw, count: 1, limit: 1.49, factors: STIFFENED },
  ];
}

function getIneffectiveArea({ λ, t, count, limit, factors }, { E, Fy }, Fcr, steps) {
  const limitingSlenderness = limit * Math.sqrt(E / Fy);
  if (λ <= limitingSlenderness * Math.sqrt(Fy / Fcr)) return 0;
  const { c1, c2 } = factors;
  const b = λ * t;
  const Fel = ((c2 * limitingSlenderness) / λ) ** 2 * Fy;
  const stressRatio = Math.sqrt(Fel / Fcr);
  const be = Math.min(b, b * (1 - c1 * stressRatio) * stressRatio);
  if (steps) {
    const stressValues = { c_2: c2, λ_r: limitingSlenderness, λ, F_y: Fy };
    steps.add('localBucklingStress', 'F_el = (c_2 * λ_r / λ)^2 * F_y', stressValues, Fel, 'MPa', 'AISC E7-5');
    const formula = 'b_e = min(b, b * (1 - c_1 * sqrt(F_el / F_cr)) * sqrt(F_el / F_cr))';
    steps.add('effectiveWidth', formula, { b, c_1: c1, F_el: Fel, F_cr: Fcr }, be, 'mm', 'AISC E7-3');
  }
  return count * (b - be) * t;
}

function getPipeEffectiveArea({ A, diameterThicknessRatio: λ }, { E, Fy }, steps) {
  if (λ <= (0.11 * E) / Fy) return A;
  if (λ >= (0.45 * E) / Fy) return 0;
  const Ae = ((0.038 * E) / (Fy * λ) + 2 / 3) * A;
  const formula = 'A_e = (0.038 * E / (F_y * λ) + 2 / 3) * A_g';
  steps?.add('effectiveArea', formula, { E, F_y: Fy, λ, A_g: A }, Ae, 'mm²', 'AISC E7-7');
  return Ae;
}

/** Returns the effective area at the critical stress `Fcr` of the gross section. */
export function getEffectiveArea(section, material, Fcr, steps) {
  if (section.shape === 'roundHss') return getPipeEffectiveArea(section, material, steps);
  let lostArea = 0;
  for (const element of listElements(section)) lostArea += getIneffectiveArea(element, material, Fcr, steps);
  const Ae = section.A - lostArea;
  if (lostArea > 0)
    steps?.add('effectiveArea', 'A_e = A_g - ΔA', { A_g: section.A, ΔA: lostArea }, Ae, 'mm²', 'AISC E7');
  return Ae;
}
