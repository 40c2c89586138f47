import { roundToHundredths } from './money.js';

/**
 * Creates the take-off line of a row of `result.quantities`. `key` identifies the line within its source from one run
 * to the next. `name` and `allowance` are messages `{ key, values }`; `allowance` explains how `netQuantity` became
 * `quantity`. A line with a null `priceId` is unpriced.
 */
export function createLine(
  row,
  { key = row.id, category, name = { key: row.kind }, priceId = null, quantity = row.quantity, allowance = null },
) {
  return {
    key,
    category,
    name,
    priceId,
    unit: row.unit,
    netQuantity: roundToHundredths(row.quantity),
    quantity: roundToHundredths(quantity),
    allowance,
  };
}

/** Returns the `quantity` and `allowance` of a row with `percent` added. */
export function addWaste(row, percent) {
  return { quantity: row.quantity * (1 + percent / 100), allowance: { key: 'waste', values: { percent } } };
}
