import { PAID_TIERS, TRIAL_DAYS } from '@saoek/engine/plans.js';
import { getUserDocument } from '../common/documents.js';
import { DAY_MS } from '../common/time.js';
import { addMonths, countWholeMonths } from './calendar.js';
import { getQuotaUnits } from './catalog.js';

// Parallel requests of one user contend for one document, and the default of 5 attempts is too few for that.
const TRANSACTION_OPTIONS = { maxAttempts: 20 };

const INITIAL_STATE = {
  trialStartedAt: null,
  aiConsentAt: null,
  purchases: [],
  usedUnitsByCycle: {},
  reservations: [],
};

/**
 * Runs `update({ state, saveState, transaction, time })` in a transaction on the user's plan state, and returns its
 * result. `saveState(changes)` writes the changed fields and returns the new state.
 */
export function updatePlanState({ firestore, getTime }, uid, update) {
  const reference = getUserDocument(firestore, uid).collection('entitlements').doc('current');
  return firestore.runTransaction(async (transaction) => {
    const state = { ...INITIAL_STATE, ...(await transaction.get(reference)).data() };
    function saveState(changes) {
      transaction.set(reference, changes, { mergeFields: Object.keys(changes) });
      return { ...state, ...changes };
    }
    return update({ state, saveState, transaction, time: getTime() });
  }, TRANSACTION_OPTIONS);
}

function getTrialEnd({ trialStartedAt }) {
  return trialStartedAt === null ? null : trialStartedAt + TRIAL_DAYS * DAY_MS;
}

/** Returns the highest of `purchases` that runs at `time`, or undefined. */
export function findActivePurchase(purchases, time) {
  return purchases
    .filter(({ startedAt, expiresAt }) => startedAt <= time && time < expiresAt)
    .sort((first, second) => PAID_TIERS.indexOf(second.tier) - PAID_TIERS.indexOf(first.tier))[0];
}

/** Returns the plan that applies at `time`. Usage is counted under its `cycleId`, which changes at each reset. */
export function resolvePlan(state, time) {
  const noPlan = { tier: 'none', period: null, expiresAt: null, isCancelled: false, resetAt: null, cycleId: 'none' };
  const purchase = findActivePurchase(state.purchases, time);
  if (purchase) {
    const { id, tier, period, startedAt, expiresAt, isCancelled } = purchase;
    const monthIndex = countWholeMonths(startedAt, time);
    const resetAt = addMonths(startedAt, monthIndex + 1);
    return { tier, period, expiresAt, isCancelled, resetAt, cycleId: `${id}-${monthIndex}` };
  }
  const trialEndsAt = getTrialEnd(state);
  if (trialEndsAt === null || time >= trialEndsAt) return noPlan;
  return { ...noPlan, tier: 'trial', expiresAt: trialEndsAt, resetAt: trialEndsAt, cycleId: 'trial' };
}

/** Returns the entitlement as the app receives it. */
export function describeEntitlement(state, time) {
  const { cycleId, ...plan } = resolvePlan(state, time);
  return {
    ...plan,
    quotaUnits: getQuotaUnits(plan.tier),
    usedUnits: state.usedUnitsByCycle[cycleId] ?? 0,
    trialEndsAt: getTrialEnd(state),
    hasAiConsent: state.aiConsentAt !== null,
    serverTime: time,
  };
}
