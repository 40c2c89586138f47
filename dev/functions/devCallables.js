// Callables that exist only in the emulator, for the Billing stand-in and the developer panel.
import { PAID_TIERS, PERIODS, TRIAL_DAYS } from '@saoek/engine/plans.js';
import { z } from 'zod';
import { defineUserCallable } from '../../functions/common/callable.js';
import { DAY_MS } from '../../functions/common/time.js';
import { getQuotaUnits } from '../../functions/plans/catalog.js';
import { resolvePlan, updatePlanState } from '../../functions/plans/entitlement.js';
import { cancelPurchases, expirePurchases, recordPurchase } from '../../functions/plans/purchases.js';
import { FAULTS, SERVER_STAND_INS } from './faults.js';

const planChangeSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('purchase'), tier: z.enum(PAID_TIERS), period: z.enum(PERIODS) }),
  z.object({ action: z.literal('setRemainingUnits'), remainingUnits: z.int().min(0) }),
  z.object({ action: z.enum(['trial', 'cancel', 'expire']) }),
]);
const faultsSchema = z.partialRecord(z.enum(SERVER_STAND_INS), z.enum(FAULTS));

export function getFaultDocument(firestore) {
  return firestore.collection('devSettings').doc('faults');
}

/** Applies one change of `planChangeSchema`. The entitlement shows it after `refreshEntitlement`. */
export function changePlan(dependencies, uid, change) {
  const updateState = (getChanges) =>
    updatePlanState(dependencies, uid, ({ state, saveState, time }) => saveState(getChanges(state, time)));

  const actions = {
    purchase: () => recordPurchase(dependencies, uid, change),
    cancel: () => cancelPurchases(dependencies, uid),
    async trial() {
      await expirePurchases(dependencies, uid);
      await updateState((_state, time) => ({ trialStartedAt: time, usedUnitsByCycle: {} }));
    },
    async expire() {
      await expirePurchases(dependencies, uid);
      await updateState((_state, time) => ({ trialStartedAt: time - TRIAL_DAYS * DAY_MS }));
    },
    setRemainingUnits: () =>
      updateState((state, time) => {
        const { tier, cycleId } = resolvePlan(state, time);
        return { usedUnitsByCycle: { [cycleId]: Math.max(0, getQuotaUnits(tier) - change.remainingUnits) } };
      }),
  };
  return actions[change.action]();
}

export function createDevCallables(dependencies) {
  async function applyPlanChange({ uid, data }) {
    await changePlan(dependencies, uid, data);
    return {};
  }

  /** Returns the fault of every stand-in after the update. */
  async function updateFaults({ data }) {
    const document = getFaultDocument(dependencies.firestore);
    await document.set(data, { merge: true });
    return (await document.get()).data();
  }

  return {
    devChangePlan: defineUserCallable(dependencies, { schema: planChangeSchema }, applyPlanChange),
    devUpdateFaults: defineUserCallable(dependencies, { schema: faultsSchema }, updateFaults),
  };
}
