import { getSection } from '../../sections/library.js';
import { roundUp } from '../../utils/numbers.js';

// Cut dimensions are multiples of this, in mm.
const DIMENSION_STEP = 5;

/** Returns the opening inputs of `openingShape` that expand `parentSection` to about 1.5 times its depth. */
export function getTypicalOpenings({ parentSection, openingShape }) {
  const { d, tw } = getSection(parentSection);
  if (openingShape === 'circular') {
    // A spacing of 1.45 diameters lies in the range of both methods.
    const openingDiameter = roundUp(d, DIMENSION_STEP);
    return { openingDiameter, openingSpacing: Math.round(1.45 * openingDiameter) };
  }
  const postWidth = roundUp(Math.max(10 * tw, 0.3 * d), DIMENSION_STEP);
  return { openingHeight: Math.max(roundUp(d, DIMENSION_STEP), 2 * postWidth), postWidth };
}
