// Tiers and unit costs, declared once for the app and the server. Quotas and prices come only from the server.

/** In ascending order. */
export const PAID_TIERS = ['plus', 'pro', 'max', 'engineer'];
export const PERIODS = ['month', 'year'];
export const TRIAL_DAYS = 7;

/** The cost of each metered function in `units`, and the `requiredTier` of one that a single tier includes. */
export const METERED_FUNCTIONS = {
  chat: { units: 1 },
  renderHouse: { units: 5 },
  boqFromDrawing: { units: 10, requiredTier: 'engineer' },
};

/** Returns why `entitlement` does not allow the metered function `name`, or null if it does. */
export function findRestriction({ tier, quotaUnits, usedUnits }, name) {
  const { units, requiredTier } = METERED_FUNCTIONS[name];
  if (requiredTier && tier !== requiredTier) return 'tierRequired';
  if (tier === 'none') return 'planRequired';
  return quotaUnits - usedUnits < units ? 'quotaExhausted' : null;
}
