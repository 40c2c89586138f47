// SCI P355, 3.2 and 3.4: a circular opening in a non-composite beam with equal tees. γM0 is 1.0.
import { createOpeningTee, createTee } from '../../sections/tee.js';
import { getEffectiveTeeDepth, hasPlasticFlange } from './classification.js';

/** Returns the length of the rectangle that is equivalent to a circular opening. */
export function getEquivalentLength({ openingHeight }) {
  return 0.45 * openingHeight;
}

/** Returns the resistance of a tee to axial force and, if `isPlastic`, to plastic bending, else to elastic bending. */
export function getTeeResistance(tee, { Fy }, isPlastic, steps) {
  const axial = tee.A * Fy;
  const W = isPlastic ? tee.Z : tee.S;
  if (steps) {
    const formula = isPlastic ? 'M_T_Rd = W_pl * f_y' : 'M_T_Rd = W_el * f_y';
    steps.add('teeAxialResistance', 'N_T_Rd = A_T * f_y', { A_T: tee.A, f_y: Fy }, axial, 'N', 'P355 3.2');
    steps.add('teeMomentResistance', formula, { W_pl: W, W_el: W, f_y: Fy }, W * Fy, 'N·mm', 'P355 3.4');
  }
  return { axial, moment: W * Fy };
}

/** Returns the moment that two tees of `area` resist by axial force, `effectiveDepth` apart. */
export function getTeePairResistance(area, effectiveDepth, { Fy }, steps) {
  const resistance = area * Fy * effectiveDepth;
  const values = { A_T: area, f_y: Fy, h_eff: effectiveDepth };
  steps?.add('openingMomentResistance', 'M_o_Rd = A_T * f_y * h_eff', values, resistance, 'N·mm', 'P355 3.2');
  return resistance;
}

/** Returns the bending resistance at the centre of an opening. A Class 3 flange limits it to first yield. */
export function getOpeningMomentResistance(beam, material, steps) {
  const { parent, netTee, depth, netInertia } = beam;
  const { A } = createTee(parent, getEffectiveTeeDepth(netTee, beam.openingHeight, material, steps));
  const plasticMoment = getTeePairResistance(A, netTee.effectiveDepth, material, steps);
  if (hasPlasticFlange(parent, material)) return plasticMoment;
  const resistance = Math.min(plasticMoment, (2 * netInertia * material.Fy) / depth);
  const values = { M_pl: plasticMoment, I_net: netInertia, f_y: material.Fy, h: depth };
  const formula = 'M_o_Rd = min(M_pl, 2 * I_net * f_y / h)';
  steps?.add('openingMomentResistance', formula, values, resistance, 'N·mm', 'P355 3.2');
  return resistance;
}

export function getOpeningShearResistance({ parent, netTee }, { Fy }, steps) {
  const { bf, tf, tw, rootRadius: r } = parent;
  const Av = netTee.A - bf * tf + 0.5 * (tw + 2 * r) * tf;
  const resistance = (2 * Av * Fy) / Math.sqrt(3);
  if (steps) {
    const values = { A_T: netTee.A, b_f: bf, t_f: tf, t_w: tw, r, A_v: Av, f_y: Fy };
    steps.add('teeShearArea', 'A_v = A_T - b_f * t_f + 0.5 * (t_w + 2 * r) * t_f', values, Av, 'mm²', 'P355 3.2');
    steps.add('designShearStrength', 'V_Rd = 2 * A_v * f_y / sqrt(3)', values, resistance, 'N', 'P355 3.2');
  }
  return resistance;
}

/** Returns what every opening of `beam` shares: the tees of the equivalent rectangle and their resistances. */
export function describeEquivalentOpening(beam, material, steps) {
  const { parent, depth, openingHeight } = beam;
  const tee = createOpeningTee(parent, depth, (depth - 0.9 * openingHeight) / 2);
  const length = getEquivalentLength(beam);
  const values = { h: depth, h_o: openingHeight };
  steps?.add('equivalentLength', 'l_e = 0.45 * h_o', values, length, 'mm', 'P355 3.4');
  steps?.add('teeDepth', 'd_t = (h - 0.9 * h_o) / 2', values, tee.depth, 'mm', 'P355 3.4');
  const effectiveTee = createTee(parent, getEffectiveTeeDepth(tee, openingHeight, material, steps));
  const isPlastic = hasPlasticFlange(parent, material);
  return {
    length,
    effectiveDepth: tee.effectiveDepth,
    effectiveTee,
    isPlastic,
    shearResistance: getOpeningShearResistance(beam, material),
    teeResistance: getTeeResistance(effectiveTee, material, isPlastic),
  };
}

/** Returns the forces in one tee of a rectangular opening for the global `moment` and `shear` magnitudes. */
export function getTeeActions({ length, effectiveDepth }, { moment, shear }, steps) {
  const axialForce = moment / effectiveDepth;
  const vierendeelMoment = (shear * length) / 4;
  if (steps) {
    const values = { M_Ed: moment, V_Ed: shear, h_eff: effectiveDepth, l_e: length };
    steps.add('teeAxialForce', 'N_T_Ed = M_Ed / h_eff', values, axialForce, 'N', 'P355 3.2');
    steps.add('vierendeelMoment', 'M_T_Ed = V_Ed * l_e / 4', values, vierendeelMoment, 'N·mm', 'P355 3.4');
  }
  return { axialForce, vierendeelMoment };
}

/** Shear above half of the resistance thins the stem that is left for axial force and bending. */
function getResistanceUnderShear(opening, material, shear, steps) {
  const { effectiveTee, isPlastic, shearResistance } = opening;
  if (shear <= shearResistance / 2) {
    return steps ? getTeeResistance(effectiveTee, material, isPlastic, steps) : opening.teeResistance;
  }
  const tw = effectiveTee.tw * (1 - (2 * Math.min(1, shear / shearResistance) - 1) ** 2);
  const formula = 't_w_eff = t_w * (1 - (2 * min(1, V_Ed / V_Rd) - 1)^2)';
  const values = steps && { t_w: effectiveTee.tw, V_Ed: shear, V_Rd: shearResistance };
  steps?.add('effectiveWebThickness', formula, values, tw, 'mm', 'P355 3.2');
  return getTeeResistance(createTee({ ...effectiveTee, tw }, effectiveTee.depth), material, isPlastic, steps);
}

/**
 * Returns equations 14 and 20 rearranged as an interaction, which reaches 1 at the same load and stays finite when the
 * axial force alone exhausts the tee. The axial term is linear for a Class 3 flange.
 */
export function getVierendeelUtilization(opening, material, actions, steps) {
  const { axialForce, vierendeelMoment } = getTeeActions(opening, actions, steps);
  const { axial, moment } = getResistanceUnderShear(opening, material, actions.shear, steps);
  const axialRatio = axialForce / axial;
  const utilization = vierendeelMoment / moment + (opening.isPlastic ? axialRatio * axialRatio : axialRatio);
  if (steps) {
    const formula = `u = M_T_Ed / M_T_Rd + ${opening.isPlastic ? '(N_T_Ed / N_T_Rd)^2' : 'N_T_Ed / N_T_Rd'}`;
    const values = { M_T_Ed: vierendeelMoment, M_T_Rd: moment, N_T_Ed: axialForce, N_T_Rd: axial };
    steps.add('interaction', formula, values, utilization, '', 'P355 3.4');
  }
  return utilization;
}
