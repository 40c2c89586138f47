// ACI 318-19 force transfer between a column and its footing, in N, mm and MPa.

export const BEARING_FACTOR = 0.65;
export const MINIMUM_DOWEL_RATIO = 0.005;

/** Returns √(A2/A1), at most 2, for a frustum that spreads 2 to 1 inside the footing. Sizes are `{ x, y }`. */
function getConfinementFactor({ column, size, thickness }) {
  const getSideRatio = (axis) => Math.min(size[axis], column[axis] + 4 * thickness) / column[axis];
  return Math.min(2, getSideRatio('x'), getSideRatio('y'));
}

/** Returns φBn of Table 22.8.3.2 for the column and for the footing, and the lesser as `strength`. */
export function getBearingStrengths(geometry, columnFc, footingFc, steps) {
  const A1 = geometry.column.x * geometry.column.y;
  const k = getConfinementFactor(geometry);
  const column = BEARING_FACTOR * 0.85 * columnFc * A1;
  const footing = BEARING_FACTOR * 0.85 * footingFc * A1 * k;
  if (steps) {
    const columnValues = { "f'_c": columnFc, A_1: A1 };
    const footingValues = { "f'_c": footingFc, A_1: A1, k };
    steps.add('columnBearingStrength', "φB_c = 0.65 * 0.85 * f'_c * A_1", columnValues, column, 'N', 'ACI 22.8.3.2');
    const formula = "φB_f = 0.65 * 0.85 * f'_c * A_1 * k";
    steps.add('footingBearingStrength', formula, footingValues, footing, 'N', 'ACI 22.8.3.2');
  }
  return { column, footing, strength: Math.min(column, footing) };
}

/** Returns the compression that the concrete cannot bear, which the dowels carry (16.3.1.2). */
export function getDowelForce(Pu, bearingStrength) {
  return Math.max(0, Pu - bearingStrength);
}
