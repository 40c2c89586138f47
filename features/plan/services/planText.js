import { formatFixed } from '@saoek/engine/utils/format.js';
import { METERED_FUNCTIONS } from '@saoek/engine/plans.js';

export function formatUnits(units) {
  return formatFixed(units, 0);
}

/** Returns the units that one call of the metered function `name` costs. */
export function formatCost(t, name) {
  return t('plan:cost', { count: METERED_FUNCTIONS[name].units });
}

export function formatOfferPrice(t, { price, period }) {
  return t(`plan:price.${period}`, { price: formatFixed(price, 0) });
}

/** Returns the remaining units, or nothing if the entitlement is unknown or has no plan. */
export function formatUnitsLeft(t, entitlement) {
  if (!entitlement || entitlement.tier === 'none') return undefined;
  return t('plan:unitsLeft', { count: entitlement.remainingUnits, units: formatUnits(entitlement.remainingUnits) });
}

export function describePlanError(t, error) {
  return t([`plan:error.${error.reason}`, 'plan:error.unknown']);
}

/** Returns the message of a failed metered call. */
export function describeAiError(t, { reason }) {
  return t([`plan:aiError.${reason}`, `plan:restriction.${reason}.title`, 'plan:aiError.unavailable']);
}
