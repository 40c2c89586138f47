// The range of the AISC Design Guide 31 web-post equations. A limit is `{ name, value, minimum, maximum, isSatisfied }`.
import { ROUND_OFF_TOLERANCE } from '../../utils/numbers.js';

/** The web-post curves of each cut angle hold within this many degrees of it. */
const ANGLE_TOLERANCE = 2;

function defineOpenRange(name, value, minimum, maximum) {
  const isSatisfied = value > minimum + ROUND_OFF_TOLERANCE && value < maximum - ROUND_OFF_TOLERANCE;
  return { name, value, minimum, maximum, isSatisfied };
}

function defineClosedRange(name, value, minimum, maximum) {
  const isSatisfied = value >= minimum - ROUND_OFF_TOLERANCE && value <= maximum + ROUND_OFF_TOLERANCE;
  return { name, value, minimum, maximum, isSatisfied };
}

/** Returns the angle in degrees of the web-post curves that are nearest to `cutAngle`. */
export function getCurveAngle(cutAngle) {
  return cutAngle < 52.5 ? 45 : 60;
}

export function listCastellatedLimits({ parent, cutAngle, postWidth, openingHeight }) {
  const curveAngle = getCurveAngle(cutAngle);
  return [
    defineClosedRange('cutAngle', cutAngle, curveAngle - ANGLE_TOLERANCE, curveAngle + ANGLE_TOLERANCE),
    defineClosedRange('postSlenderness', postWidth / parent.tw, 10, 30),
    defineClosedRange('postAspectRatio', openingHeight / postWidth, 2, 8),
  ];
}

export function listCellularLimits({ spacing, depth, openingHeight }) {
  return [
    defineOpenRange('spacingRatio', spacing / openingHeight, 1.08, 1.5),
    defineOpenRange('depthRatio', depth / openingHeight, 1.25, 1.75),
  ];
}
