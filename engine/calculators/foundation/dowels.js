// Force transfer from the column to the footing, in N, mm and MPa.
import {
  BEARING_FACTOR,
  getBearingStrengths,
  getDowelForce,
  MINIMUM_DOWEL_RATIO,
} from '../../standards/aci-318-19/bearing.js';
import { getCompressionLength, getHookFactors, getHookLength } from '../../standards/aci-318-19/development.js';
import { findMaximumBy, N_PER_KN, NMM_PER_KNM } from '../../utils/numbers.js';
import { BAR_DIAMETERS, getBarArea } from './materials.js';

/** The distance from the column face to the centre of a dowel. */
export const DOWEL_INSET = 60;
const MINIMUM_DOWEL_SPACING = 75;

/** Returns the force that all dowels must resist for those on one face to take the column's moment and uplift. */
function getTensionForce({ column }, load, steps) {
  const Pu = load.columnLoad * N_PER_KN;
  const Mx = Math.abs(load.columnMomentX) * NMM_PER_KNM;
  const My = Math.abs(load.columnMomentY) * NMM_PER_KNM;
  const jx = column.x - 2 * DOWEL_INSET;
  const jy = column.y - 2 * DOWEL_INSET;
  const force = Math.max(0, 2 * (Mx / jx + My / jy) - Pu);
  if (steps) {
    const values = { M_x: Mx, M_y: My, j_x: jx, j_y: jy, P_u: Pu };
    steps.add('dowelTension', 'T_u = max(0, 2 * (M_x / j_x + M_y / j_y) - P_u)', values, force, 'N', 'ACI 16.3');
  }
  return force;
}

function getRequiredArea(slab, { heaviestLoad, tensileLoad }, steps) {
  const { fc, fy } = slab.materials;
  const Ag = slab.column.x * slab.column.y;
  const Tu = getTensionForce(slab, tensileLoad, steps);
  const Cu = getDowelForce(heaviestLoad.columnLoad * N_PER_KN, getBearingStrengths(slab, fc, fc).strength);
  const area = Math.max(MINIMUM_DOWEL_RATIO * Ag, Tu / (0.9 * fy), Cu / (BEARING_FACTOR * fy));
  if (steps) {
    const formula = 'A_req = max(0.005 * A_g, T_u / (0.9 * f_y), C_u / (0.65 * f_y))';
    steps.add('dowelCompression', 'C_u', {}, Cu, 'N', 'ACI 16.3');
    steps.add('requiredSteelArea', formula, { A_g: Ag, T_u: Tu, C_u: Cu, f_y: fy }, area, 'mm²', 'ACI 16.3');
  }
  return area;
}

function getDowelPerimeter(column) {
  return 2 * (column.x + column.y) - 8 * DOWEL_INSET;
}

/** Returns the largest multiple of four dowels that fits around `column`. */
export function getMaximumDowelCount(column) {
  return 4 * Math.floor(getDowelPerimeter(column) / MINIMUM_DOWEL_SPACING / 4);
}

/** Returns the smallest bars that fit and give the required area. `locks` may fix `dowelDiameter` and `dowelCount`. */
export function designDowels(slab, locks = {}) {
  const heaviestLoad = findMaximumBy(slab.loads, (load) => load.columnLoad);
  const tensileLoad = findMaximumBy(slab.loads, (load) => getTensionForce(slab, load));
  const requiredArea = getRequiredArea(slab, { heaviestLoad, tensileLoad });
  const maximumCount = locks.dowelCount ?? getMaximumDowelCount(slab.column);
  const diameter =
    locks.dowelDiameter ??
    BAR_DIAMETERS.find((db) => maximumCount * getBarArea(db) >= requiredArea) ??
    BAR_DIAMETERS.at(-1);
  const count = locks.dowelCount ?? Math.min(maximumCount, 4 * Math.ceil(requiredArea / getBarArea(diameter) / 4));
  const area = count * getBarArea(diameter);
  const spacing = getDowelPerimeter(slab.column) / count;
  return { diameter, count, area, spacing, requiredArea, heaviestLoad, tensileLoad };
}

function checkColumnBearing({ slab, dowels }, steps) {
  const { fc, fy } = slab.materials;
  const { column, footing, strength } = getBearingStrengths(slab, fc, fc, steps);
  const capacity = strength + BEARING_FACTOR * fy * dowels.area;
  if (steps) {
    const values = { φB_c: column, φB_f: footing, f_y: fy, A_s: dowels.area };
    steps.add('transferStrength', 'φP_n = min(φB_c, φB_f) + 0.65 * f_y * A_s', values, capacity, 'N', 'ACI 16.3');
  }
  const { id, columnLoad } = dowels.heaviestLoad;
  return { demand: Math.max(0, columnLoad), capacity: capacity / N_PER_KN, combination: id };
}

function checkDowelArea({ slab, dowels }, steps) {
  if (steps) getRequiredArea(slab, dowels, steps);
  const hasTension = getTensionForce(slab, dowels.tensileLoad) > 0;
  return { demand: dowels.requiredArea, capacity: dowels.area, combination: hasTension ? dowels.tensileLoad.id : null };
}

/** Returns the embedment that the dowels need: in compression, and with a hook when they also take tension. */
function getDowelEmbedment(slab, { diameter: db, spacing, tensileLoad }, steps) {
  const { fc, fy } = slab.materials;
  const compressionLength = getCompressionLength({ db, fc, fy }, steps);
  if (getTensionForce(slab, tensileLoad) === 0) return compressionLength;
  const sideCover = Math.min(slab.size.x - slab.column.x, slab.size.y - slab.column.y) / 2 + DOWEL_INSET;
  const { ψr, ψo } = getHookFactors({ db, spacing, sideCover });
  return Math.max(compressionLength, getHookLength({ db, fc, fy, ψr, ψo }, steps));
}

export function checkDowelEmbedment({ slab, dowels, bottomMat }, steps) {
  const demand = getDowelEmbedment(slab, dowels, steps);
  const capacity = slab.thickness - slab.bottomCover - 2 * bottomMat.diameter;
  if (steps) {
    const values = { h: slab.thickness, c: slab.bottomCover, d_b: bottomMat.diameter };
    steps.add('availableLength', 'l_a = h - c - 2 * d_b', values, capacity, 'mm', 'ACI 25.4.9');
  }
  return { demand, capacity };
}

/** The checks that depend on the column and that no footing size can satisfy. */
export const COLUMN_CHECKS = [
  { checkName: 'columnBearing', clause: 'ACI 22.8.3.2', unit: 'kN', evaluate: checkColumnBearing },
  { checkName: 'dowelArea', clause: 'ACI 16.3', unit: 'mm²', evaluate: checkDowelArea },
];
