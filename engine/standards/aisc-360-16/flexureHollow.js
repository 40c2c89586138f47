// AISC 360-16 F7 and F8: hollow sections.
import { getInelasticBucklingMoment } from './flexureFlanged.js';

function orientTube(section, axis) {
  const { flangeSlenderness, webSlenderness, depth, width } = section;
  return axis === 'x'
    ? { Z: section.Zx, S: section.Sx, I: section.Ix, depth, flange: flangeSlenderness, web: webSlenderness }
    : { Z: section.Zy, S: section.Sy, I: section.Iy, depth: width, flange: webSlenderness, web: flangeSlenderness };
}

function getTubeFlangeBuckling({ S, I, depth, flange: λ }, t, Mp, { E, Fy }, steps) {
  const rootRatio = Math.sqrt(E / Fy);
  if (λ <= 1.12 * rootRatio) return { Mn: Mp };
  if (λ <= 1.4 * rootRatio) {
    const Mn = Mp - (Mp - Fy * S) * ((3.57 * λ) / rootRatio - 4);
    const formula = 'M_n = M_p - (M_p - F_y * S) * (3.57 * λ * sqrt(F_y / E) - 4)';
    steps?.add('flangeLocalBuckling', formula, { M_p: Mp, F_y: Fy, S, λ, E }, Mn, 'N·mm', 'AISC F7-2');
    return { Mn };
  }
  const b = λ * t;
  const be = Math.min(b, 1.92 * t * rootRatio * (1 - (0.38 * rootRatio) / λ));
  // The ineffective width is removed from both flanges, which is conservative and keeps the neutral axis in position.
  const Se = (I - 2 * (b - be) * t * (t ** 2 / 12 + (depth - t) ** 2 / 4)) / (depth / 2);
  if (steps) {
    const formula = 'b_e = min(b, 1.92 * t * sqrt(E / F_y) * (1 - 0.38 / λ * sqrt(E / F_y)))';
    steps.add('effectiveWidth', formula, { b, t, E, F_y: Fy, λ }, be, 'mm', 'AISC F7-4');
    steps.add('flangeLocalBuckling', 'M_n = F_y * S_e', { F_y: Fy, S_e: Se }, Fy * Se, 'N·mm', 'AISC F7-3');
  }
  return { Mn: Fy * Se, effectiveFlangeWidth: be, effectiveSectionModulus: Se };
}

/** A slender web gives zero strength: F7.3(c) is not implemented, and no library tube has one. */
function getTubeWebBuckling({ S, web: λ }, Mp, { E, Fy }, steps) {
  const rootRatio = Math.sqrt(E / Fy);
  if (λ <= 2.42 * rootRatio) return Mp;
  if (λ > 5.7 * rootRatio) return 0;
  const Mn = Mp - (Mp - Fy * S) * ((0.305 * λ) / rootRatio - 0.738);
  const formula = 'M_n = M_p - (M_p - F_y * S) * (0.305 * λ * sqrt(F_y / E) - 0.738)';
  steps?.add('webLocalBuckling', formula, { M_p: Mp, F_y: Fy, S, λ, E }, Mn, 'N·mm', 'AISC F7-6');
  return Mn;
}

function getTubeLateralBuckling({ section, material, unbracedLength: Lb, momentGradientFactor: Cb }, Mp, steps) {
  const { A, J, ry, Sx } = section;
  const { E, Fy } = material;
  const Lp = (0.13 * E * ry * Math.sqrt(J * A)) / Mp;
  const Lr = (2 * E * ry * Math.sqrt(J * A)) / (0.7 * Fy * Sx);
  const formula = 'L_p = 0.13 * E * r_y * sqrt(J * A_g) / M_p';
  steps?.add('limitingLengthLp', formula, { E, r_y: ry, J, A_g: A, M_p: Mp }, Lp, 'mm', 'AISC F7-12');
  const limits = { limitingLengthLp: Lp, limitingLengthLr: Lr };
  if (Lb <= Lp) return { Mn: Mp, limits };
  if (Lb <= Lr) return { Mn: getInelasticBucklingMoment({ Cb, Mp, Fy, Sx, Lb, Lp, Lr }, 'AISC F7-10', steps), limits };
  const Mn = (2 * E * Cb * Math.sqrt(J * A)) / (Lb / ry);
  const elasticFormula = 'M_n = 2 * E * C_b * sqrt(J * A_g) / (L_b / r_y)';
  const values = steps && { E, C_b: Cb, J, A_g: A, L_b: Lb, r_y: ry };
  steps?.add('lateralTorsionalBuckling', elasticFormula, values, Mn, 'N·mm', 'AISC F7-11');
  return { Mn, limits };
}

export function getTubeMoment(member, steps) {
  const { section, material, axis } = member;
  const tube = orientTube(section, axis);
  const Mp = material.Fy * tube.Z;
  steps?.add('plasticMoment', 'M_p = F_y * Z', { F_y: material.Fy, Z: tube.Z }, Mp, 'N·mm', 'AISC F7-1');
  const { Mn: flangeMoment, ...effectiveProperties } = getTubeFlangeBuckling(tube, section.t, Mp, material, steps);
  const webMoment = getTubeWebBuckling(tube, Mp, material, steps);
  const bendsAboutMajorAxis = axis === 'x' && section.depth > section.width;
  const lateral = bendsAboutMajorAxis ? getTubeLateralBuckling(member, Mp, steps) : { Mn: Mp };
  return {
    nominalMoment: Math.min(Mp, flangeMoment, webMoment, lateral.Mn),
    clause: 'AISC F7',
    ...effectiveProperties,
    ...lateral.limits,
  };
}

function getPipeLocalBuckling({ Sx: S, diameterThicknessRatio: λ }, { E, Fy }, steps) {
  if (λ <= (0.07 * E) / Fy) return Infinity;
  if (λ >= (0.45 * E) / Fy) return 0;
  const isSlender = λ > (0.31 * E) / Fy;
  const Mn = isSlender ? (0.33 * E * S) / λ : ((0.021 * E) / λ + Fy) * S;
  const formula = isSlender ? 'M_n = 0.33 * E / λ * S' : 'M_n = (0.021 * E / λ + F_y) * S';
  steps?.add('wallLocalBuckling', formula, { E, λ, F_y: Fy, S }, Mn, 'N·mm', isSlender ? 'AISC F8-3' : 'AISC F8-2');
  return Mn;
}

export function getPipeMoment({ section, material }, steps) {
  const Mp = material.Fy * section.Zx;
  steps?.add('plasticMoment', 'M_p = F_y * Z', { F_y: material.Fy, Z: section.Zx }, Mp, 'N·mm', 'AISC F8-1');
  return { nominalMoment: Math.min(Mp, getPipeLocalBuckling(section, material, steps)), clause: 'AISC F8' };
}
