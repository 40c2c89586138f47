// Parts of the models and load cases that calculators pass to `solveFrame`, in kN and m.
import { STEEL_ELASTIC_MODULUS } from '../sections/grades.js';

/** A load closer than this to a node acts on the node. */
export const NODE_TOLERANCE = 1e-6;

/** A shorter overhang is omitted, because its stiffness would make the equations ill-conditioned. */
export const MINIMUM_OVERHANG = 0.01;

/** Returns the stiffness fields of a frame member, for bending about `axis` (x or y). */
export function getFrameProperties(section, axis = 'x') {
  return {
    elasticModulus: STEEL_ELASTIC_MODULUS * 1e3,
    area: section.A / 1e6,
    momentOfInertia: (axis === 'x' ? section.Ix : section.Iy) / 1e12,
  };
}

export function createUniformLoad(member, direction, intensity, startFraction = 0, endFraction = 1) {
  return {
    member,
    type: 'distributed',
    direction,
    startIntensity: intensity,
    endIntensity: intensity,
    startFraction,
    endFraction,
  };
}
