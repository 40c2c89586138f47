// The whole-beam resistances that SCI P355 takes from EN 1993-1-1 and EN 1993-1-5, in N and mm. γM0 and γM1 are 1.0.
import { getReductionFactor, IMPERFECTION_FACTORS } from './bucklingCurve.js';
import { getEpsilon } from './classification.js';
import { getOpeningMomentResistance } from './opening.js';

/** In MPa. */
export const EUROCODE_MODULI = { E: 210000, G: 81000 };

/** Uses the section properties at the centre of an opening and buckling curve c. */
export function getLateralBucklingResistance(beam, material, { unbracedLength: L, momentGradientFactor: C1 }, steps) {
  const { E, G } = material;
  const Iz = 2 * beam.netTee.Iy;
  const It = 2 * beam.netTee.J;
  const hf = beam.depth - beam.parent.tf;
  const sectionMoment = getOpeningMomentResistance(beam, material, steps);
  const Nz = (Math.PI ** 2 * E * Iz) / L ** 2;
  const Mcr = C1 * Nz * Math.sqrt(hf ** 2 / 4 + (G * It) / Nz);
  const λ = Math.sqrt(sectionMoment / Mcr);
  const values = { E, G, L, I_z: Iz, I_t: It, h_f: hf, C_1: C1, N_z: Nz, M_cr: Mcr, M_o_Rd: sectionMoment };
  const clause = 'EC3-1 6.3.2';
  if (steps) {
    steps.add('eulerLoad', 'N_z = pi^2 * E * I_z / L^2', values, Nz, 'N', clause);
    const formula = 'M_cr = C_1 * N_z * sqrt(h_f^2 / 4 + G * I_t / N_z)';
    steps.add('elasticBucklingMoment', formula, values, Mcr, 'N·mm', clause);
    steps.add('relativeSlenderness', 'λ = sqrt(M_o_Rd / M_cr)', values, λ, '', clause);
  }
  const χ = getReductionFactor(λ, IMPERFECTION_FACTORS.c, clause, steps);
  steps?.add('designMoment', 'M_b_Rd = χ * M_o_Rd', { χ, M_o_Rd: sectionMoment }, χ * sectionMoment, 'N·mm', clause);
  return χ * sectionMoment;
}

/** Returns the shear resistance of the solid web, with a non-rigid end post and η = 1. */
export function getWebShearResistance({ parent, depth }, material, steps) {
  const hw = depth - 2 * parent.tf;
  const ε = getEpsilon(material);
  const λ = hw / (86.4 * parent.tw * ε);
  const χ = Math.min(1, 0.83 / λ);
  const resistance = (χ * hw * parent.tw * material.Fy) / Math.sqrt(3);
  if (steps) {
    const values = { h_w: hw, t_w: parent.tw, ε, λ, χ, f_y: material.Fy };
    steps.add('relativeSlenderness', 'λ = h_w / (86.4 * t_w * ε)', values, λ, '', 'EC3-5 5');
    steps.add('bucklingReduction', 'χ = min(1, 0.83 / λ)', values, χ, '', 'EC3-5 5');
    steps.add('designShearStrength', 'V_Rd = χ * h_w * t_w * f_y / sqrt(3)', values, resistance, 'N', 'EC3-5 5');
  }
  return resistance;
}

/** Returns the buckling coefficient kF and the loaded length ly, with m2 = 0, which is conservative. */
function describeLoadedWeb({ bf, tf, tw }, hw, { E, Fy }, { length, isAtEnd }, steps) {
  const ss = Math.min(length, hw);
  const m1 = bf / tw;
  if (!isAtEnd) {
    const ly = ss + 2 * tf * (1 + Math.sqrt(m1));
    const values = { s_s: ss, t_f: tf, m_1: m1 };
    steps?.add('loadedLength', 'l_y = s_s + 2 * t_f * (1 + sqrt(m_1))', values, ly, 'mm', 'EC3-5 6');
    return { kF: 6, ly };
  }
  const kF = Math.min(6, 2 + (6 * ss) / hw);
  const le = Math.min(ss, (kF * E * tw ** 2) / (2 * Fy * hw));
  const ly = le + tf * Math.sqrt(Math.min(m1, m1 / 2 + (le / tf) ** 2));
  const formula = 'l_y = l_e + t_f * sqrt(min(m_1, m_1 / 2 + (l_e / t_f)^2))';
  steps?.add('loadedLength', formula, { l_e: le, t_f: tf, m_1: m1 }, ly, 'mm', 'EC3-5 6');
  return { kF, ly };
}

/** Returns the resistance of the solid web to a force on one flange. `bearing` is `{ length, isAtEnd }`. */
export function getTransverseResistance({ parent, depth }, material, bearing, steps) {
  const { E, Fy } = material;
  const { tw } = parent;
  const hw = depth - 2 * parent.tf;
  const { kF, ly } = describeLoadedWeb(parent, hw, material, bearing, steps);
  const Fcr = (0.9 * kF * E * tw ** 3) / hw;
  const χ = Math.min(1, 0.5 / Math.sqrt((ly * tw * Fy) / Fcr));
  const resistance = χ * ly * tw * Fy;
  if (steps) {
    const values = { k_F: kF, E, t_w: tw, h_w: hw, l_y: ly, f_y: Fy, F_cr: Fcr, χ };
    steps.add('webCriticalForce', 'F_cr = 0.9 * k_F * E * t_w^3 / h_w', values, Fcr, 'N', 'EC3-5 6');
    steps.add('bucklingReduction', 'χ = min(1, 0.5 / sqrt(l_y * t_w * f_y / F_cr))', values, χ, '', 'EC3-5 6');
    steps.add('bearingStrength', 'F_Rd = χ * l_y * t_w * f_y', values, resistance, 'N', 'EC3-5 6');
  }
  return resistance;
}

/** Combines a transverse `force` with the `moment` at the same section, given their two resistances. */
export function getTransverseInteraction(resistances, { force, moment }, steps) {
  const utilization = (force / resistances.force + (0.8 * moment) / resistances.moment) / 1.4;
  const values = steps && { F_Ed: force, F_Rd: resistances.force, M_Ed: moment, M_o_Rd: resistances.moment };
  steps?.add('interaction', 'u = (F_Ed / F_Rd + 0.8 * M_Ed / M_o_Rd) / 1.4', values, utilization, '', 'EC3-5 7.2');
  return utilization;
}

/** Returns the gross moment of inertia, reduced for the additional deflection of `openingCount` circular openings. */
export function getEquivalentInertia({ grossInertia, openingHeight, depth }, { openingCount, span }, steps) {
  const addedFraction = (0.47 * openingCount * openingHeight ** 2) / (depth * span);
  const inertia = grossInertia / (1 + addedFraction);
  if (steps) {
    const values = { n: openingCount, h_o: openingHeight, h: depth, L: span, I_g: grossInertia, k: addedFraction };
    steps.add('addedDeflection', 'k = 0.47 * n * (h_o / h)^2 * h / L', values, addedFraction, '', 'P355 6');
    steps.add('effectiveInertia', 'I_eff = I_g / (1 + k)', values, inertia, 'mm⁴', 'P355 6');
  }
  return inertia;
}
