// AISC Design Guide 31, 3.5: horizontal and vertical shear.
import { getShearBucklingCoefficient, getShearStrength } from '../aisc-360-16/shear.js';

export function getHorizontalShearStrength({ tw }, postWidth, { Fy }, steps) {
  const strength = 0.6 * Fy * postWidth * tw;
  const values = { F_y: Fy, e: postWidth, t_w: tw };
  steps?.add('designShearStrength', 'φV_n = 1.0 * 0.6 * F_y * e * t_w', values, strength, 'N', 'AISC J4');
  return strength;
}

/** Returns the design shear strength of the two tees at an opening. */
export function getNetShearStrength({ netTee }, material, steps) {
  const { depth, tw, webSlenderness: λ } = netTee;
  const φ = λ <= 2.24 * Math.sqrt(material.E / material.Fy) ? 1 : 0.9;
  const Cv = getShearBucklingCoefficient(λ, 1.2, material, steps);
  const strength = φ * 0.6 * material.Fy * 2 * depth * tw * Cv;
  const values = { φ, F_y: material.Fy, d_t: depth, t_w: tw, C_v: Cv };
  steps?.add('designShearStrength', 'φV_n = φ * 0.6 * F_y * 2 * d_t * t_w * C_v', values, strength, 'N', 'DG31 3.5');
  return strength;
}

/** Returns the `designStrength` and `shearCoefficient` of the solid web. */
export function getGrossShearStrength({ depth, parent }, material, steps) {
  const { tw, tf, rootRadius } = parent;
  const section = { shape: 'I', d: depth, tw, webSlenderness: (depth - 2 * (tf + rootRadius)) / tw };
  return getShearStrength({ section, material }, steps);
}
