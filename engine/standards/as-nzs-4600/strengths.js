// AS/NZS 4600 design strengths of single and paired lipped channels, in N and mm.
import { CAPACITY_FACTORS, getBeamStrengths, getColumnStrengths } from './directStrength.js';
import { getDistortionalStress } from './distortionalBuckling.js';
import { getColumnBuckling, getMajorAxisBuckling, getMinorAxisBucklingMoment } from './globalBuckling.js';
import { getLocalBuckling } from './localBuckling.js';

// Table 3.3.6.2: one-flange loading of a single web with stiffened flanges that are fastened to the support.
const BEARING_COEFFICIENTS = {
  end: { C: 4, Cr: 0.14, Cl: 0.35, Cw: 0.02, φ: 0.85 },
  interior: { C: 13, Cr: 0.23, Cl: 0.14, Cw: 0.01, φ: 0.9 },
};

const SHEAR_BUCKLING_COEFFICIENT = 5.34;

function isPrequalified({ depth, width, lip, t }, { E, Fy }) {
  const hasQualifiedPlates = depth / t < 321 && width / t < 75 && lip / t < 34;
  return hasQualifiedPlates && depth / width > 1.5 && depth / width < 17 && lip / width < 0.7 && E / Fy > 421;
}

function getCapacityFactor({ section, material }, action) {
  return CAPACITY_FACTORS[isPrequalified(section.channel, material) ? action : 'notPrequalified'];
}

/** The inside corner radius equals the thickness. */
function getFlatWebDepth({ depth, t }) {
  return depth - 4 * t;
}

/** Returns the `elastic` values of directStrength.js for the area or elastic `modulus` of a fully braced member. */
export function getSectionBuckling({ section, material }, action, modulus, steps) {
  return {
    yielding: modulus * material.Fy,
    global: Infinity,
    local: modulus * getLocalBuckling(section.channel, material, action, steps).stress,
    distortional: modulus * getDistortionalStress(section.channel, material, action, steps),
  };
}

export function getTensileStrengths({ grossArea: Ag, netArea: An, correctionFactor: kt }, { Fy, Fu }, steps) {
  const φ = CAPACITY_FACTORS.tension;
  const yielding = φ * Ag * Fy;
  const rupture = φ * 0.85 * kt * An * Fu;
  const designStrength = Math.min(yielding, rupture);
  const formula = 'φN_t = φ * min(A_g * f_y, 0.85 * k_t * A_n * f_u)';
  const values = steps && { φ, A_g: Ag, f_y: Fy, k_t: kt, A_n: An, f_u: Fu };
  steps?.add('designTensileStrength', formula, values, designStrength, 'N', 'AS/NZS 3.2.2');
  return { yielding, rupture, designStrength, clause: 'AS/NZS 3.2.2' };
}

export function getCompressiveStrength(member, steps) {
  const { A } = member.section;
  const global = getColumnBuckling(member, steps).load;
  const elastic = { ...getSectionBuckling(member, 'compression', A, steps), global };
  steps?.add('yieldStrength', 'N_y = A * f_y', { A, f_y: member.material.Fy }, elastic.yielding, 'N', 'AS/NZS 7.2');
  const { local, distortional, nominal, clause } = getColumnStrengths(elastic, steps);
  const φ = getCapacityFactor(member, 'compression');
  const values = steps && { φ, N_cl: local, N_cd: distortional };
  steps?.add('designCompressiveStrength', 'φN_c = φ * min(N_cl, N_cd)', values, φ * nominal, 'N', clause);
  return { designStrength: φ * nominal, clause };
}

function getDesignMoment(member, action, Zf, global, steps) {
  const elastic = { ...getSectionBuckling(member, action, Zf, steps), global };
  const yieldValues = steps && { Z_f: Zf, f_y: member.material.Fy };
  steps?.add('yieldStrength', 'M_y = Z_f * f_y', yieldValues, elastic.yielding, 'N·mm', 'AS/NZS 7.2');
  const { local, distortional, nominal, clause } = getBeamStrengths(elastic, steps);
  const φ = getCapacityFactor(member, 'bending');
  const values = steps && { φ, M_bl: local, M_bd: distortional };
  steps?.add('designMoment', 'φM_b = φ * min(M_bl, M_bd)', values, φ * nominal, 'N·mm', clause);
  return { designStrength: φ * nominal, clause };
}

/** Returns the design moment about x between restraints against twist that are `unbracedLength` apart. */
export function getMajorMomentStrength({ section, material }, unbracedLength, steps) {
  const segment = { section, material, lengthY: unbracedLength, lengthZ: unbracedLength };
  return getDesignMoment(segment, 'bending', section.Sx, getMajorAxisBuckling(segment, steps).moment, steps);
}

/** Returns the design moment about x without lateral buckling. */
export function getSectionMomentStrength(member, steps) {
  return getDesignMoment(member, 'bending', member.section.Sx, Infinity, steps);
}

/** Bending about y uses the buckling stresses of uniform compression, which are lower than its own. */
export function getMinorMomentStrength(member, steps) {
  return getDesignMoment(member, 'compression', member.section.Sy, getMinorAxisBucklingMoment(member, steps), steps);
}

function selectShearCurve(Vy, Vcr) {
  const slenderness = Math.sqrt(Vy / Vcr);
  if (slenderness <= 0.815) return { Vv: Vy, expression: 'V_y' };
  if (slenderness <= 1.227) return { Vv: 0.815 * Math.sqrt(Vcr * Vy), expression: '0.815 * sqrt(V_cr * V_y)' };
  return { Vv: Vcr, expression: 'V_cr' };
}

export function getShearStrength({ section, material }, steps) {
  const { t, channelCount: n } = section;
  const { E, Fy, poissonRatio: ν } = material;
  const d1 = getFlatWebDepth(section.channel);
  const Vy = 0.6 * Fy * d1 * t;
  const Vcr = (SHEAR_BUCKLING_COEFFICIENT * Math.PI ** 2 * E * t ** 3) / (12 * (1 - ν * ν) * d1);
  const { Vv, expression } = selectShearCurve(Vy, Vcr);
  const φ = CAPACITY_FACTORS.shear;
  const clause = 'AS/NZS 7.2.3';
  if (steps) {
    steps.add('yieldStrength', 'V_y = 0.6 * f_y * d_1 * t', { f_y: Fy, d_1: d1, t }, Vy, 'N', clause);
    const buckling = 'V_cr = k_v * pi^2 * E * t^3 / (12 * (1 - ν^2) * d_1)';
    steps.add('shearBucklingLoad', buckling, { k_v: SHEAR_BUCKLING_COEFFICIENT, E, t, ν, d_1: d1 }, Vcr, 'N', clause);
    const values = { φ, n, V_y: Vy, V_cr: Vcr };
    steps.add('designShearStrength', `φV_v = φ * n * ${expression}`, values, φ * n * Vv, 'N', clause);
  }
  return { designStrength: φ * n * Vv, clause };
}

/** Returns the web crippling strength at `position` (end or interior). Each web of a pair acts alone. */
export function getBearingStrength({ section, material, bearingLength: lb }, position, steps) {
  const { t, channelCount: n } = section;
  const { C, Cr, Cl, Cw, φ } = BEARING_COEFFICIENTS[position];
  const d1 = getFlatWebDepth(section.channel);
  const Rb = C * t * t * material.Fy * (1 - Cr) * (1 + Cl * Math.sqrt(lb / t)) * (1 - Cw * Math.sqrt(d1 / t));
  const clause = 'AS/NZS 3.3.6';
  if (steps) {
    const formula =
      'φR_b = φ * n * C * t^2 * f_y * (1 - C_r * sqrt(r_i / t)) * (1 + C_l * sqrt(l_b / t)) * (1 - C_w * sqrt(d_1 / t))';
    const values = { φ, n, C, t, f_y: material.Fy, C_r: Cr, r_i: t, C_l: Cl, l_b: lb, C_w: Cw, d_1: d1 };
    steps.add('designBearingStrength', formula, values, φ * n * Rb, 'N', clause);
  }
  return { designStrength: φ * n * Rb, clause };
}
