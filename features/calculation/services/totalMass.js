import { sumBy } from '@saoek/engine/utils/numbers.js';

/** Returns the steel of the whole building in kg. */
export function getTotalMass(result) {
  return sumBy(result.quantities, (item) => (item.unit === 'kg' ? item.quantity : 0));
}
