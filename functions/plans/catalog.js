import { PAID_TIERS, PERIODS } from '@saoek/engine/plans.js';

const BASE_UNITS = 100;
const MULTIPLIERS = { none: 0, trial: 1, plus: 1, pro: 5, max: 20, engineer: 50 };

/** Returns the units that `tier` grants each month. */
export function getQuotaUnits(tier) {
  return BASE_UNITS * MULTIPLIERS[tier];
}

/** `prices` holds baht by tier and period. */
export function listOffers(prices) {
  return PAID_TIERS.flatMap((tier) =>
    PERIODS.map((period) => ({ tier, period, quotaUnits: getQuotaUnits(tier), price: prices[tier][period] })),
  );
}
