// Net pressure coefficients CN of open-sided roofs: ASCE 7-16 figures 27.3-4, 27.3-5 and 27.3-7. They hold no gust
// factor. A positive coefficient acts towards the top surface.
import { interpolate } from '../utils/numbers.js';

export const MAXIMUM_FREE_ROOF_PITCH = 45;

/** The ratios of mean roof height to roof width that the figures cover. */
export const FREE_ROOF_HEIGHT_RATIOS = { minimum: 0.25, maximum: 1 };

const PITCH_STEP = 7.5;

// A row lists the windward and the leeward half of the roof for four patterns: load cases A and B with clear flow, then
// A and B with the space below obstructed. Rows run from 7.5° to 45° in steps of PITCH_STEP.
const FLAT_ROW = [1.2, 0.3, -1.1, -0.1, -0.5, -1.2, -1.1, -0.6];

const MONO_PITCH_FROM_HIGH_EAVE = [
  [-0.6, -1, -1.4, 0, -1, -1.5, -1.7, -0.8],
  [-0.9, -1.3, -1.9, 0, -1.1, -1.5, -2.1, -0.6],
  [-1.5, -1.6, -2.4, -0.3, -1.5, -1.7, -2.3, -0.9],
  [-1.8, -1.8, -2.5, -0.5, -1.5, -1.8, -2.3, -1.1],
  [-1.8, -1.8, -2.4, -0.6, -1.5, -1.8, -2.2, -1.1],
  [-1.6, -1.8, -2.3, -0.7, -1.3, -1.8, -1.9, -1.2],
];

const MONO_PITCH_FROM_LOW_EAVE = [
  [0.9, 1.5, 1.6, 0.3, -0.2, -1.2, 0.8, -0.3],
  [1.3, 1.6, 1.8, 0.6, 0.4, -1.1, 1.2, -0.3],
  [1.7, 1.8, 2.2, 0.7, 0.5, -1, 1.3, 0],
  [2.1, 2.1, 2.6, 1, 0.6, -1, 1.6, 0.1],
  [2.1, 2.2, 2.7, 1.1, 0.7, -0.9, 1.9, 0.3],
  [2.2, 2.5, 2.6, 1.4, 0.8, -0.9, 2.1, 0.4],
];

const GABLE = [
  [1.1, -0.3, 0.2, -1.2, -1.6, -1, -0.9, -1.7],
  [1.1, -0.4, 0.1, -1.1, -1.2, -1, -0.6, -1.6],
  [1.1, 0.1, -0.1, -0.8, -1.2, -1.2, -0.8, -1.7],
  [1.3, 0.3, -0.1, -0.9, -0.7, -0.7, -0.2, -1.1],
  [1.3, 0.6, -0.2, -0.6, -0.6, -0.6, -0.3, -0.9],
  [1.1, 0.9, -0.3, -0.5, -0.5, -0.5, -0.3, -0.7],
];

/** The extreme coefficients for wind along the ridge. They are those of the windward end, applied to the whole roof. */
export const ALONG_RIDGE_COEFFICIENTS = [-1.2, 0.8];

/** The figures use the flat row for every pitch below 7.5°, and interpolate above it. */
function interpolateRow(rows, pitch) {
  if (pitch < PITCH_STEP) return FLAT_ROW;
  const position = pitch / PITCH_STEP - 1;
  const index = Math.min(Math.floor(position), rows.length - 2);
  return rows[index].map((value, column) => interpolate(value, rows[index + 1][column], position - index));
}

/**
 * Returns `[{ windward, leeward }]` for wind across the ridge from `side` (left or right). The low eave of a
 * mono-pitch roof is on the left.
 */
export function listFreeRoofCoefficients({ pitch, isGable }, side) {
  if (pitch > MAXIMUM_FREE_ROOF_PITCH) {
    throw new RangeError(`pitch must be at most ${MAXIMUM_FREE_ROOF_PITCH} for a free roof; received ${pitch}.`);
  }
  const monoPitchRows = side === 'left' ? MONO_PITCH_FROM_LOW_EAVE : MONO_PITCH_FROM_HIGH_EAVE;
  const row = interpolateRow(isGable ? GABLE : monoPitchRows, pitch);
  return [0, 2, 4, 6].map((column) => ({ windward: row[column], leeward: row[column + 1] }));
}
