// SCI P355, 3.5: the web post between closely spaced circular openings. γM0 and γM1 are 1.0.
import { getReductionFactor } from './bucklingCurve.js';

export function getPostShearResistance({ tw }, postWidth, { Fy }, steps) {
  const resistance = (postWidth * tw * Fy) / Math.sqrt(3);
  const values = { s_o: postWidth, t_w: tw, f_y: Fy };
  steps?.add('designShearStrength', 'V_Rd = s_o * t_w * f_y / sqrt(3)', values, resistance, 'N', 'P355 3.5');
  return resistance;
}

/** Returns the resistance of the equivalent strut. With equal tees its force is the horizontal shear. */
export function getPostBucklingResistance(beam, { E, Fy }, imperfectionFactor, steps) {
  const { postWidth: so, openingHeight: ho, parent } = beam;
  const bucklingLength = Math.min(0.5 * Math.hypot(so, ho), 0.7 * ho);
  const λ = (Math.sqrt(12) * bucklingLength) / (parent.tw * Math.PI * Math.sqrt(E / Fy));
  const values = { s_o: so, h_o: ho, l_w: bucklingLength, t_w: parent.tw, E, f_y: Fy };
  const lengthFormula = 'l_w = min(0.5 * sqrt(s_o^2 + h_o^2), 0.7 * h_o)';
  steps?.add('postBucklingLength', lengthFormula, values, bucklingLength, 'mm', 'P355 3.5');
  steps?.add('relativeSlenderness', 'λ = sqrt(12) * l_w / (t_w * pi * sqrt(E / f_y))', values, λ, '', 'P355 3.5');
  const χ = getReductionFactor(λ, imperfectionFactor, 'P355 3.5', steps);
  const resistance = χ * so * parent.tw * Fy;
  steps?.add('postBucklingResistance', 'N_Rd = χ * s_o * t_w * f_y', { ...values, χ }, resistance, 'N', 'P355 3.5');
  return { bucklingLength, relativeSlenderness: λ, resistance };
}
