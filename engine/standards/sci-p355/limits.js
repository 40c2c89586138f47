// SCI P355 Table 2.1 for unstiffened circular openings, in mm and MPa. A limit is
// `{ name, value, minimum or maximum, isSatisfied }`.
import { ROUND_OFF_TOLERANCE } from '../../utils/numbers.js';
import { FLANGE_CLASS_LIMITS, getFlangeSlenderness } from './classification.js';

function defineMinimum(name, value, minimum) {
  return { name, value, minimum, isSatisfied: value >= minimum - ROUND_OFF_TOLERANCE };
}

function defineMaximum(name, value, maximum) {
  return { name, value, maximum, isSatisfied: value <= maximum + ROUND_OFF_TOLERANCE };
}

/** The openings are equally spaced, so the post width of the high-shear zone applies to the whole beam. */
export function listP355Limits({ parent, depth, openingHeight, postWidth, netTee }, material) {
  return [
    defineMinimum('highShearPostWidth', postWidth, 0.4 * openingHeight),
    defineMaximum('openingDepthRatio', openingHeight / depth, 0.8),
    defineMinimum('minimumTeeDepth', netTee.depth, parent.tf + 30),
    defineMaximum('flangeClass', getFlangeSlenderness(parent, material), FLANGE_CLASS_LIMITS.elastic),
  ];
}
