// AISC 360-16 chapter E.
import { getEffectiveArea } from './effectiveArea.js';
import { getEulerStress, getTorsionalBuckling } from './torsionalBuckling.js';

/** Returns the E6 slenderness of a double angle with welded connectors. */
function modifySlenderness(slenderness, a, ri, steps) {
  if (a / ri <= 40) return slenderness;
  const modified = Math.hypot(slenderness, (0.5 * a) / ri);
  const formula = 'λ_y = sqrt(λ_o^2 + (0.5 * a / r_i)^2)';
  steps?.add('modifiedSlenderness', formula, { λ_o: slenderness, a, r_i: ri }, modified, '', 'AISC E6-2b');
  return modified;
}

/** Returns the E5(a) slenderness of a planar truss angle that is loaded through `connectedLeg` (long or short). */
function getSingleAngleSlenderness(section, L, connectedLeg, steps) {
  const ra = connectedLeg === 'long' ? section.ry : section.rx;
  const isShort = L / ra <= 80;
  const slenderness = isShort ? 72 + (0.75 * L) / ra : 32 + (1.25 * L) / ra;
  const formula = isShort ? 'λ = 72 + 0.75 * L / r_a' : 'λ = 32 + 1.25 * L / r_a';
  steps?.add('singleAngleSlenderness', formula, { L, r_a: ra }, slenderness, '', isShort ? 'AISC E5-1' : 'AISC E5-2');
  if (connectedLeg === 'long' || section.longLeg === section.shortLeg) return slenderness;
  return Math.max(slenderness + 4 * ((section.longLeg / section.shortLeg) ** 2 - 1), (0.95 * L) / section.rz);
}

function getAngleSlenderness({ section, lengthX, lengthY, connectedLeg, hasTransverseLoad }, steps) {
  const L = Math.max(lengthX, lengthY);
  const eccentric = connectedLeg ? getSingleAngleSlenderness(section, L, connectedLeg, steps) : 0;
  if (connectedLeg && !hasTransverseLoad) return eccentric;
  // E5 does not cover transverse load, so buckling about the minor principal axis bounds the strength too.
  const slenderness = Math.max(eccentric, L / section.rz);
  const values = steps && { λ: eccentric, L, r_z: section.rz };
  steps?.add('minorAxisSlenderness', 'λ_z = max(λ, L / r_z)', values, slenderness, '', 'AISC E2');
  return slenderness;
}

/** Returns the governing `slenderness` Lc/r and, except for a single angle, its value about each axis. */
export function getSlenderness(member, steps) {
  const { section, lengthX, lengthY, connectorSpacing } = member;
  if (section.shape === 'angle') return { slenderness: getAngleSlenderness(member, steps) };
  const slendernessX = lengthX / section.rx;
  let slendernessY = lengthY / section.ry;
  steps?.add('slendernessX', 'λ_x = L_cx / r_x', { L_cx: lengthX, r_x: section.rx }, slendernessX, '', 'AISC E2');
  steps?.add('slendernessY', 'λ_y = L_cy / r_y', { L_cy: lengthY, r_y: section.ry }, slendernessY, '', 'AISC E2');
  if (section.shape === 'doubleAngle') {
    slendernessY = modifySlenderness(slendernessY, connectorSpacing, section.singleAngleRz, steps);
  }
  return { slenderness: Math.max(slendernessX, slendernessY), slendernessX, slendernessY };
}

/** Returns Fcr of the column curve for the elastic buckling stress `Fe`. */
export function getCriticalStress(Fy, Fe, steps) {
  if (Fy / Fe <= 2.25) {
    const Fcr = 0.658 ** (Fy / Fe) * Fy;
    steps?.add('criticalStress', 'F_cr = 0.658^(F_y / F_e) * F_y', { F_y: Fy, F_e: Fe }, Fcr, 'MPa', 'AISC E3-2');
    return Fcr;
  }
  steps?.add('criticalStress', 'F_cr = 0.877 * F_e', { F_e: Fe }, 0.877 * Fe, 'MPa', 'AISC E3-3');
  return 0.877 * Fe;
}

/**
 * Returns the design compressive strength of `member`: `{ section, material, lengthX, lengthY, lengthZ }`, with
 * effective lengths. A double angle also needs `connectorSpacing`. A single angle that is loaded through one leg needs
 * `connectedLeg`, and `hasTransverseLoad` if load acts between its ends.
 */
export function getCompressiveStrength(member, steps) {
  const { section, material } = member;
  const { E, Fy } = material;
  const slendernesses = getSlenderness(member, steps);
  const λ = slendernesses.slenderness;
  const flexuralStress = getEulerStress(E, λ);
  steps?.add('elasticBucklingStress', 'F_e = pi^2 * E / λ^2', { E, λ }, flexuralStress, 'MPa', 'AISC E3-4');

  const torsion = getTorsionalBuckling(member, slendernesses, steps);
  const Fe = Math.min(flexuralStress, torsion?.governingStress ?? Infinity);
  const Fcr = getCriticalStress(Fy, Fe, steps);
  const Ae = getEffectiveArea(section, material, Fcr, steps);
  const designStrength = 0.9 * Fcr * Ae;

  const isSlender = Ae < section.A;
  if (steps) {
    const formula = isSlender ? 'φP_n = 0.9 * F_cr * A_e' : 'φP_n = 0.9 * F_cr * A_g';
    const values = { F_cr: Fcr, A_e: Ae, A_g: section.A };
    steps.add('designCompressiveStrength', formula, values, designStrength, 'N', isSlender ? 'AISC E7-1' : 'AISC E3-1');
  }
  let clause = 'AISC E3';
  if (isSlender) clause = 'AISC E7';
  else if (Fe < flexuralStress) clause = 'AISC E4';
  else if (member.connectedLeg && section.shape === 'angle') clause = 'AISC E5';
  return {
    ...slendernesses,
    ...torsion,
    elasticBucklingStress: Fe,
    criticalStress: Fcr,
    effectiveArea: Ae,
    designStrength,
    clause,
  };
}
