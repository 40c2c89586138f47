// Bearing and stability of a spread footing, in kN and m. The subject is `{ inputs, profile, size, loads }`.
import { ASSUMED_SOIL_CAPACITY } from './inputs.js';
import { getBaseForce } from './loads.js';
import { findGoverningOutcome } from './outcomes.js';
import { getContactArea, getCornerPressure, solveSoilPressure } from './soilPressure.js';

const STABILITY_FACTOR = 1.5;

/** Returns the allowable total pressure at the underside. A net capacity is in addition to the soil that is dug out. */
export function getGrossCapacity({ hasSoilReport, soilCapacity, pressureBasis, soilUnitWeight }, baseDepth, steps) {
  if (hasSoilReport && pressureBasis === 'gross') {
    steps?.add('grossCapacity', 'q_a', {}, soilCapacity, 'kPa', 'ACI 13.3.1.1');
    return soilCapacity;
  }
  const netCapacity = hasSoilReport ? soilCapacity : ASSUMED_SOIL_CAPACITY;
  const capacity = netCapacity + soilUnitWeight * baseDepth;
  if (steps) {
    const values = { q_net: netCapacity, γ_s: soilUnitWeight, D_f: baseDepth };
    steps.add('grossCapacity', 'q_a = q_net + γ_s * D_f', values, capacity, 'kPa', 'ACI 13.3.1.1');
  }
  return capacity;
}

/** Returns the pressure that the footing and fill leave for the column, and the area that a concentric load needs. */
export function getRequiredArea(columnLoad, grossCapacity, overburden) {
  const netCapacity = grossCapacity - overburden;
  return { netCapacity, area: netCapacity > 0 ? columnLoad / netCapacity : Infinity };
}

function recordPressureSteps(load, size, force, plane, steps) {
  const pressure = getCornerPressure(plane, size, 1);
  const values = { N: force, M_x: Math.abs(load.momentX), M_y: Math.abs(load.momentY), L_x: size.x, L_y: size.y };
  steps.add('baseMomentX', 'M_x', {}, values.M_x, 'kN·m', 'MR 6');
  steps.add('baseMomentY', 'M_y', {}, values.M_y, 'kN·m', 'MR 6');
  if (getCornerPressure(plane, size, -1) >= 0) {
    const formula = 'q_max = N / (L_x * L_y) + 6 * M_x / (L_y * L_x^2) + 6 * M_y / (L_x * L_y^2)';
    steps.add('maximumPressure', formula, values, pressure, 'kPa', 'ACI 13.3.1.1');
  } else {
    steps.add('contactArea', 'A_c', {}, getContactArea(plane, size), 'm²', 'ACI 13.3.1.1');
    steps.add('liftOffPressure', 'q_max', {}, pressure, 'kPa', 'ACI 13.3.1.1');
  }
}

function checkBearing(load, { inputs, profile, size }, steps) {
  const force = getBaseForce(load, size, steps);
  const plane = solveSoilPressure(size, force, load.momentX, load.momentY);
  if (steps && plane) recordPressureSteps(load, size, force, plane, steps);
  const capacity = getGrossCapacity(inputs, profile.baseDepth, steps);
  if (!plane) return { demand: Infinity, capacity, combination: load.id, cause: 'noEquilibrium' };
  return { demand: getCornerPressure(plane, size, 1), capacity, combination: load.id };
}

/** A combination that reduces the dead load holds its own margin, so it takes no further factor. */
function getSafetyFactor(load, steps) {
  const factor = load.deadFactor < 1 ? 1 : STABILITY_FACTOR;
  steps?.add('safetyFactor', 'FS', {}, factor, '', 'FR 31');
  return factor;
}

function getHoldingForce(load, size, steps) {
  const baseForce = getBaseForce(load, size, steps);
  const force = baseForce + load.uplift;
  steps?.add('upliftForce', 'U', {}, load.uplift, 'kN', 'MR 6');
  steps?.add('holdingForce', 'G = N + U', { N: baseForce, U: load.uplift }, force, 'kN', 'FR 31');
  return force;
}

function checkUplift(load, { size }, steps) {
  if (load.uplift === 0) return null;
  const capacity = getHoldingForce(load, size, steps) / getSafetyFactor(load, steps);
  return { demand: load.uplift, capacity, combination: load.id };
}

function checkOverturning(load, { size }, steps) {
  if (load.momentX === 0 && load.momentY === 0) return null;
  const isAlongX = Math.abs(load.momentX) / size.x >= Math.abs(load.momentY) / size.y;
  const M = Math.abs(isAlongX ? load.momentX : load.momentY);
  const L = isAlongX ? size.x : size.y;
  const G = getHoldingForce(load, size, steps);
  const FS = getSafetyFactor(load, steps);
  const demand = M + (load.uplift * L) / 2;
  const capacity = (G * L) / 2 / FS;
  steps?.add('overturningMoment', 'M_o = M + U * L / 2', { M, U: load.uplift, L }, demand, 'kN·m', 'FR 31');
  steps?.add('resistingMoment', 'M_r = G * L / (2 * FS)', { G, L, FS }, capacity, 'kN·m', 'FR 31');
  return { demand, capacity, combination: load.id };
}

/** Friction on the base, plus passive pressure on the narrower side face, which is scaled like the dead load. */
function checkSliding(load, { inputs, profile, size }, steps) {
  if (load.shear === 0) return null;
  const { frictionCoefficient: μ, passiveCoefficient, soilUnitWeight } = inputs;
  const N = Math.max(0, getBaseForce(load, size, steps));
  const B = Math.min(size.x, size.y);
  const h = profile.thickness;
  const passiveForce = load.deadFactor * passiveCoefficient * soilUnitWeight * (profile.baseDepth - h / 2) * h * B;
  const FS = getSafetyFactor(load, steps);
  const capacity = (μ * N + passiveForce) / FS;
  if (steps) {
    const values = { k_D: load.deadFactor, K_p: passiveCoefficient, γ_s: soilUnitWeight, D_f: profile.baseDepth, h, B };
    const passiveFormula = 'H_p = k_D * K_p * γ_s * (D_f - h / 2) * h * B';
    steps.add('passiveForce', passiveFormula, values, passiveForce, 'kN', 'FR 31');
    steps.add(
      'slidingResistance',
      'H_r = (μ * N + H_p) / FS',
      { μ, N, H_p: passiveForce, FS },
      capacity,
      'kN',
      'FR 31',
    );
  }
  return { demand: load.shear, capacity, combination: load.id };
}

function defineSoilCheck(checkName, clause, unit, loadGroup, checkLoad) {
  const evaluate = (subject, steps) => findGoverningOutcome(subject.loads[loadGroup], checkLoad, subject, steps);
  return { checkName, clause, unit, evaluate };
}

// `loads.stability` is the service loads and 0.9D + 1.6W, whose equilibrium the concrete design needs.
export const SOIL_CHECKS = [
  defineSoilCheck('soilBearing', 'ACI 13.3.1.1', 'kPa', 'service', checkBearing),
  defineSoilCheck('overturning', 'FR 31', 'kN·m', 'stability', checkOverturning),
  defineSoilCheck('sliding', 'FR 31', 'kN', 'service', checkSliding),
  defineSoilCheck('uplift', 'FR 31', 'kN', 'stability', checkUplift),
];
