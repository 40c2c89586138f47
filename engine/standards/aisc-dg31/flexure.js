// AISC Design Guide 31, 3.6 and 3.7: flexure and stiffness of the whole beam.
import { createWeldedIShape } from '../../sections/shapes.js';
import { getFlexuralStrength } from '../aisc-360-16/flexure.js';

export function createGrossSection({ parent, depth }) {
  return createWeldedIShape({ d: depth, bf: parent.bf, tw: parent.tw, tf: parent.tf });
}

/** Returns the design moment of the gross section. `bracing` is `{ unbracedLength, momentGradientFactor }`. */
export function getGrossDesignMoment(beam, material, bracing, steps) {
  return getFlexuralStrength({ section: createGrossSection(beam), material, ...bracing }, steps).designMoment;
}

/** Returns the lesser of the braced gross section's design moment and the plastic strength of the two tees. */
export function getSectionDesignMoment(beam, material, steps) {
  const { A, effectiveDepth } = beam.netTee;
  const grossMoment = getGrossDesignMoment(beam, material, { unbracedLength: 0 }, steps);
  const designMoment = Math.min(grossMoment, 0.9 * material.Fy * A * effectiveDepth);
  const values = { φM_n: grossMoment, F_y: material.Fy, A_t: A, d_eff: effectiveDepth };
  steps?.add('netDesignMoment', 'M_c = min(φM_n, 0.9 * F_y * A_t * d_eff)', values, designMoment, 'N·mm', 'DG31 3.6');
  return designMoment;
}

/** Returns the moment of inertia of the prismatic beam that deflects as much as the beam with openings. */
export function getDeflectionInertia({ netInertia }, steps) {
  steps?.add('effectiveInertia', 'I_eff = 0.9 * I_net', { I_net: netInertia }, 0.9 * netInertia, 'mm⁴', 'DG31 3.7');
  return 0.9 * netInertia;
}
