import { z } from 'zod';
import { createRefusal, defineUserCallable } from '../common/callable.js';
import { listOffers } from './catalog.js';
import { describeEntitlement, findActivePurchase, updatePlanState } from './entitlement.js';
import { listUnexpiredPurchases } from './purchases.js';

const emptySchema = z.object({});
const consentSchema = z.object({ hasAiConsent: z.boolean() });

export function createPlanFunctions(dependencies) {
  /** Saves the recorded purchases and the result of `getChanges(state, time)`, and returns the entitlement. */
  async function updateEntitlement(uid, getChanges) {
    const purchases = await listUnexpiredPurchases(dependencies, uid);
    return updatePlanState(dependencies, uid, ({ state, saveState, time }) =>
      describeEntitlement(saveState({ purchases, ...getChanges?.({ ...state, purchases }, time) }), time),
    );
  }

  function getOffers() {
    return { offers: listOffers(dependencies.getPrices()) };
  }

  function refreshEntitlement({ uid }) {
    return updateEntitlement(uid);
  }

  function startTrial({ uid }) {
    return updateEntitlement(uid, (state, time) => {
      if (state.trialStartedAt !== null) {
        throw createRefusal('failed-precondition', 'trialUsed', 'The account has already had its trial.');
      }
      if (findActivePurchase(state.purchases, time)) {
        throw createRefusal('failed-precondition', 'planActive', 'The account has a paid plan.');
      }
      return { trialStartedAt: time };
    });
  }

  function setAiConsent({ uid, data }) {
    return updateEntitlement(uid, (_state, time) => ({ aiConsentAt: data.hasAiConsent ? time : null }));
  }

  return {
    getOffers: defineUserCallable(dependencies, { schema: emptySchema }, getOffers),
    refreshEntitlement: defineUserCallable(dependencies, { schema: emptySchema }, refreshEntitlement),
    startTrial: defineUserCallable(dependencies, { schema: emptySchema }, startTrial),
    setAiConsent: defineUserCallable(dependencies, { schema: consentSchema }, setAiConsent),
  };
}
