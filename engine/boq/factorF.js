import Big from 'big.js';
import { FACTORS, TABULATED_COSTS } from './factorTable.js';

export const ADVANCE_PERCENTS = Object.keys(FACTORS).map(Number);
export const RETENTION_PERCENTS = Object.keys(FACTORS[0]).map(Number);

const BAHT_PER_MILLION = 1e6;

/** Lists `{ cost, factor }`, with `cost` in baht. The last row has no cost: it applies above the row before it. */
export function listFactorRows({ advancePercent, retentionPercent }) {
  return FACTORS[advancePercent][retentionPercent].map((factor, index) => ({
    cost: index < TABULATED_COSTS.length ? TABULATED_COSTS[index] * BAHT_PER_MILLION : null,
    factor,
  }));
}

/** Interpolates Factor F for `directCost` in baht, and truncates it to four decimals. */
export function getFactorF(directCost, terms) {
  const rows = listFactorRows(terms);
  const upperIndex = rows.findIndex(({ cost }) => cost === null || directCost <= cost);
  const upper = rows[upperIndex];
  if (upperIndex === 0 || upper.cost === null) return upper.factor;
  const lower = rows[upperIndex - 1];
  return Big(upper.factor)
    .minus(lower.factor)
    .times(Big(directCost).minus(lower.cost))
    .div(upper.cost - lower.cost)
    .plus(lower.factor)
    .round(4, Big.roundDown)
    .toNumber();
}
