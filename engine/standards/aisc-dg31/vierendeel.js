// AISC Design Guide 31, 3.2: the tees above and below an opening of a non-composite beam.
import { getCriticalStress } from '../aisc-360-16/compression.js';
import { getEffectiveArea } from '../aisc-360-16/effectiveArea.js';
import { getInteractionRatio } from '../aisc-360-16/interaction.js';
import { getEulerStress } from '../aisc-360-16/torsionalBuckling.js';

function getTeeLength({ shape, postWidth, openingHeight }) {
  return shape === 'circular' ? openingHeight / 2 : postWidth;
}

/** Uses E3 with E7, as the guide's tabulated interaction does. E4 is not applied to so short a tee. */
function getTeeCompressiveStrength(tee, L, material, steps) {
  const { E, Fy } = material;
  const rx = Math.sqrt(tee.Ix / tee.A);
  const ry = Math.sqrt(tee.Iy / tee.A);
  const λ = Math.max((0.65 * L) / rx, L / ry);
  const Fe = getEulerStress(E, λ);
  steps?.add('teeSlenderness', 'λ = max(0.65 * L / r_x, L / r_y)', { L, r_x: rx, r_y: ry }, λ, '', 'DG31 3.2');
  steps?.add('elasticBucklingStress', 'F_e = pi^2 * E / λ^2', { E, λ }, Fe, 'MPa', 'AISC E3-4');
  const Fcr = getCriticalStress(Fy, Fe, steps);
  const Ae = getEffectiveArea(tee, material, Fcr, steps);
  const Pn = Fcr * Ae;
  steps?.add(
    'designCompressiveStrength',
    'φP_n = 0.9 * F_cr * A_e',
    { F_cr: Fcr, A_e: Ae },
    0.9 * Pn,
    'N',
    'AISC E7-1',
  );
  return Pn;
}

function getStemBucklingStress(λ, { E, Fy }, steps) {
  const rootRatio = Math.sqrt(E / Fy);
  if (λ <= 0.84 * rootRatio) {
    steps?.add('stemBucklingStress', 'F_s = F_y', { F_y: Fy }, Fy, 'MPa', 'AISC F9-17');
    return Fy;
  }
  const isSlender = λ > 1.52 * rootRatio;
  const Fs = isSlender ? (1.52 * E) / λ ** 2 : (1.43 - (0.515 * λ) / rootRatio) * Fy;
  const formula = isSlender ? 'F_s = 1.52 * E / λ^2' : 'F_s = (1.43 - 0.515 * λ * sqrt(F_y / E)) * F_y';
  steps?.add('stemBucklingStress', formula, { E, F_y: Fy, λ }, Fs, 'MPa', isSlender ? 'AISC F9-19' : 'AISC F9-18');
  return Fs;
}

/** F9 with the stem in compression, which is weaker than the flange in compression for every rolled parent. */
function getTeeDesignMoment({ depth, webSlenderness, Iy, J, S }, Lb, material, steps) {
  const { E, Fy } = material;
  const Fs = Math.min(Fy, getStemBucklingStress(webSlenderness, material, steps));
  const B = -2.3 * (depth / Lb) * Math.sqrt(Iy / J);
  const Mcr = ((1.95 * E) / Lb) * Math.sqrt(Iy * J) * (B + Math.sqrt(1 + B * B));
  const designMoment = 0.9 * Math.min(Fs * S, Mcr);
  if (steps) {
    const formula = 'M_cr = 1.95 * E / L_b * sqrt(I_y * J) * (B + sqrt(1 + B^2))';
    steps.add('elasticBucklingMoment', formula, { E, L_b: Lb, I_y: Iy, J, B }, Mcr, 'N·mm', 'AISC F9-10');
    const values = { F_s: Fs, S_min: S, M_cr: Mcr };
    steps.add('designMoment', 'φM_n = 0.9 * min(F_s * S_min, M_cr)', values, designMoment, 'N·mm', 'AISC F9');
  }
  return designMoment;
}

export function getTeeStrength(beam, material, steps) {
  const length = getTeeLength(beam);
  return {
    nominalCompression: getTeeCompressiveStrength(beam.criticalTee, length, material, steps),
    designMoment: getTeeDesignMoment(beam.criticalTee, length, material, steps),
  };
}

/** Returns the forces in one tee for the global `moment` and `shear` magnitudes at the centre of an opening. */
export function getTeeForces(beam, { moment, shear }, steps) {
  const { effectiveDepth } = beam.criticalTee;
  const L = getTeeLength(beam);
  const axialForce = moment / effectiveDepth;
  const vierendeelMoment = (shear * L) / 4;
  if (steps) {
    const values = { M_r: moment, V_r: shear, d_eff: effectiveDepth, L };
    steps.add('teeAxialForce', 'P_r = M_r / d_eff', values, axialForce, 'N', 'DG31 3.2');
    steps.add('vierendeelMoment', 'M_vr = V_r / 2 * L / 2', values, vierendeelMoment, 'N·mm', 'DG31 3.2');
  }
  return { axialForce, vierendeelMoment };
}

/** `strength` comes from `getTeeStrength`. */
export function getVierendeelInteraction(beam, strength, actions, steps) {
  const { axialForce, vierendeelMoment } = getTeeForces(beam, actions, steps);
  const designCompression = 0.9 * strength.nominalCompression;
  const axialRatio = axialForce / designCompression;
  const momentRatio = vierendeelMoment / strength.designMoment;
  if (steps) {
    const values = { P_r: axialForce, φP_n: designCompression, M_vr: vierendeelMoment, φM_n: strength.designMoment };
    steps.add('axialRatio', 'u_P = P_r / φP_n', values, axialRatio, '', 'AISC H1');
    steps.add('momentRatio', 'u_M = M_vr / φM_n', values, momentRatio, '', 'AISC H1');
  }
  return getInteractionRatio(axialRatio, momentRatio, steps);
}
