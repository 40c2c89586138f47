import { getSection } from '../../sections/library.js';

// Cut dimensions are multiples of this, in mm.
const DIMENSION_STEP = 5;

function roundUp(length) {
  return DIMENSION_STEP * Math.ceil(length / DIMENSION_STEP);
}

/** Returns the opening inputs of `openingShape` that expand `parentSection` to about 1.5 times its depth. */
export function getTypicalOpenings({ parentSection, openingShape }) {
  const { d, tw } = getSection(parentSection);
  if (openingShape === 'circular') {
    // A spacing of 1.45 diameters lies in the range of both methods.
    const openingDiameter = roundUp(d);
    return { openingDiameter, openingSpacing: Math.round(1.45 * openingDiameter) };
  }
  const postWidth = roundUp(Math.max(10 * tw, 0.3 * d));
  return { openingHeight: Math.max(roundUp(d), 2 * postWidth), postWidth };
}
