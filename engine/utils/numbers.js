export const MM_PER_M = 1e3;
export const N_PER_KN = 1e3;
export const NMM_PER_KNM = 1e6;

/** Standard gravity in m/s². */
export const GRAVITY = 9.80665;

/** A difference below this is floating-point error, in a value of ordinary magnitude. */
export const ROUND_OFF_TOLERANCE = 1e-9;

export function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Converts a mass in kg to a weight in kN. */
export function toWeight(mass) {
  return (mass * GRAVITY) / N_PER_KN;
}

export function clamp(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the least multiple of `step` that is not below `value`. */
export function roundUp(value, step) {
  return Math.ceil(value / step - ROUND_OFF_TOLERANCE) * step;
}

/** Rounds to `decimalCount` decimals. Adding zero turns −0 into 0, which JSON would do on saving. */
export function roundTo(value, decimalCount) {
  return Number(value.toFixed(decimalCount)) + 0;
}

/** Returns the value at `fraction` of the interval from `start` to `end`. */
export function interpolate(start, end, fraction) {
  return start + (end - start) * fraction;
}

export function sumBy(items, getValue) {
  return items.reduce((total, item, index) => total + getValue(item, index), 0);
}

/** Returns whether `value` replaces `largest` in a search for a maximum. NaN replaces any number and is never replaced. */
export function exceedsLargest(value, largest) {
  return value > largest || value !== value;
}

/** Returns the first item with the largest `getValue(item)`, or undefined for an empty array. */
export function findMaximumBy(items, getValue) {
  let maximumItem;
  let maximumValue = -Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value > maximumValue) {
      maximumItem = item;
      maximumValue = value;
    }
  }
  return maximumItem;
}

/** Returns the integers from 0 to `count` - 1. */
export function createRange(count) {
  return Array.from({ length: count }, (_, index) => index);
}

/** Returns the least number of equal intervals of `length` that are each at most `maximumSpacing`. */
export function countIntervals(length, maximumSpacing) {
  return Math.max(1, Math.ceil(length / maximumSpacing - ROUND_OFF_TOLERANCE));
}
