// AISC 360-16 chapter F.
import { getAngleMoment, getDoubleAngleMoment } from './flexureAngles.js';
import { getFlangedMajorAxisMoment, getFlangedMinorAxisMoment } from './flexureFlanged.js';
import { getPipeMoment, getTubeMoment } from './flexureHollow.js';

const FLANGED = { x: getFlangedMajorAxisMoment, y: getFlangedMinorAxisMoment };
const METHODS = {
  I: FLANGED,
  weldedI: FLANGED,
  channel: FLANGED,
  rectangularHss: { x: getTubeMoment, y: getTubeMoment },
  roundHss: { x: getPipeMoment, y: getPipeMoment },
  doubleAngle: { x: getDoubleAngleMoment },
  angle: { x: getAngleMoment },
};

/**
 * Returns the `designMoment` and its `clause`. `stemInTension` applies to angles and double angles: it is true when
 * the toe of the long leg is in tension.
 */
export function getFlexuralStrength({ axis = 'x', momentGradientFactor = 1, ...member }, steps) {
  const getNominalMoment = METHODS[member.section.shape]?.[axis];
  if (!getNominalMoment)
    throw new RangeError(`Flexure of shape ${member.section.shape} about axis ${axis} is not implemented.`);
  const strength = getNominalMoment({ ...member, axis, momentGradientFactor }, steps);
  const designMoment = 0.9 * strength.nominalMoment;
  steps?.add(
    'designMoment',
    'φM_n = 0.9 * M_n',
    { M_n: strength.nominalMoment },
    designMoment,
    'N·mm',
    strength.clause,
  );
  return { ...strength, designMoment };
}

/** Returns Cb of F1-1 from the moment magnitudes in an unbraced segment. */
export function getMomentGradientFactor({ maximum, quarter, middle, threeQuarter }, steps) {
  if (maximum === 0) return 1;
  const Cb = (12.5 * maximum) / (2.5 * maximum + 3 * quarter + 4 * middle + 3 * threeQuarter);
  const formula = 'C_b = 12.5 * M_max / (2.5 * M_max + 3 * M_A + 4 * M_B + 3 * M_C)';
  const values = steps && { M_max: maximum, M_A: quarter, M_B: middle, M_C: threeQuarter };
  steps?.add('momentGradientFactor', formula, values, Cb, '', 'AISC F1-1');
  return Cb;
}
