import { findRestriction, METERED_FUNCTIONS, PAID_TIERS, TRIAL_DAYS } from '@saoek/engine/plans.js';
import { DAY_MS } from '../../functions/common/time';
import { addMonths } from '../../functions/plans/calendar';
import { getQuotaUnits, listOffers } from '../../functions/plans/catalog';
import { ServiceError } from '../../services/serviceError';
import { DEV_PRICES } from '../functions/prices';

function createPlan(tier, period = 'month') {
  const time = Date.now();
  const plan = { tier, period: null, quotaUnits: getQuotaUnits(tier), usedUnits: 0, isCancelled: false };
  if (PAID_TIERS.includes(tier)) {
    return { ...plan, period, resetAt: addMonths(time, 1), expiresAt: addMonths(time, period === 'year' ? 12 : 1) };
  }
  const trialEndsAt = tier === 'trial' ? time + TRIAL_DAYS * DAY_MS : null;
  return { ...plan, trialEndsAt, resetAt: trialEndsAt, expiresAt: trialEndsAt };
}

/**
 * Returns the plan `functions` by name, for tests and scenes without a server, and `defineMetered(name, handler)`, which
 * charges for a handler's reply. `plan` overrides fields of the entitlement.
 */
export function createMemoryPlanFunctions(plan = {}) {
  const entitlement = {
    trialEndsAt: null,
    hasAiConsent: false,
    ...createPlan(plan.tier ?? 'none', plan.period),
    ...plan,
  };
  const updateEntitlement = (changes) => ({ ...Object.assign(entitlement, changes), serverTime: Date.now() });

  function defineMetered(name, handler) {
    return async (data) => {
      const restriction = findRestriction(entitlement, name);
      if (restriction) throw new ServiceError(restriction, { details: { entitlement: updateEntitlement() } });
      const reply = await handler(data);
      const usedUnits = entitlement.usedUnits + METERED_FUNCTIONS[name].units;
      return { reply, entitlement: updateEntitlement({ usedUnits }) };
    };
  }

  const functions = {
    getOffers: () => ({ offers: listOffers(DEV_PRICES) }),
    refreshEntitlement: () => updateEntitlement(),
    startTrial: () => updateEntitlement(createPlan('trial')),
    setAiConsent: ({ hasAiConsent }) => updateEntitlement({ hasAiConsent }),
    devChangePlan: ({ tier, period }) => updateEntitlement(createPlan(tier, period)),
  };
  return { functions, defineMetered };
}
