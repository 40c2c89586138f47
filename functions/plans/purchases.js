// The record of purchases, which the operator script writes and `refreshEntitlement` reads.
import { PAID_TIERS } from '@saoek/engine/plans.js';
import { getUserDocument } from '../common/documents.js';
import { addMonths, countWholeMonths } from './calendar.js';

const MONTH_COUNTS = { month: 1, year: 12 };

function getPurchases(firestore, uid) {
  return getUserDocument(firestore, uid).collection('purchases');
}

export async function listUnexpiredPurchases({ firestore, getTime }, uid) {
  const snapshot = await getPurchases(firestore, uid).where('expiresAt', '>', getTime()).get();
  return snapshot.docs.map((document) => document.data());
}

function renewPurchase(purchase) {
  const monthCount = countWholeMonths(purchase.startedAt, purchase.expiresAt) + MONTH_COUNTS[purchase.period];
  return { ...purchase, expiresAt: addMonths(purchase.startedAt, monthCount), isCancelled: false };
}

/** An upgrade starts at `time`. Any other plan starts when the plans of its tier or higher have expired. */
function createPurchase({ id, tier, period }, purchases, time) {
  const earlierPurchases = purchases.filter((other) => PAID_TIERS.indexOf(other.tier) >= PAID_TIERS.indexOf(tier));
  const startedAt = Math.max(time, ...earlierPurchases.map((other) => other.expiresAt));
  return { id, tier, period, startedAt, expiresAt: addMonths(startedAt, MONTH_COUNTS[period]), isCancelled: false };
}

/** Records the payment for one `period` of `tier`, and returns the purchase. Paying for the same plan extends it. */
export async function recordPurchase(dependencies, uid, { tier, period }) {
  const collection = getPurchases(dependencies.firestore, uid);
  const purchases = await listUnexpiredPurchases(dependencies, uid);
  const samePlan = purchases.find((other) => other.tier === tier && other.period === period);
  const purchase = samePlan
    ? renewPurchase(samePlan)
    : createPurchase({ id: collection.doc().id, tier, period }, purchases, dependencies.getTime());
  await collection.doc(purchase.id).set(purchase);
  return purchase;
}

async function updateUnexpiredPurchases(dependencies, uid, changes) {
  const purchases = await listUnexpiredPurchases(dependencies, uid);
  for (const { id } of purchases) await getPurchases(dependencies.firestore, uid).doc(id).update(changes);
  return purchases.map((purchase) => ({ ...purchase, ...changes }));
}

/** Marks the user's plans as cancelled. They run to their expiry. */
export function cancelPurchases(dependencies, uid) {
  return updateUnexpiredPurchases(dependencies, uid, { isCancelled: true });
}

/** Ends the user's plans now, as after a refund. */
export function expirePurchases(dependencies, uid) {
  return updateUnexpiredPurchases(dependencies, uid, { expiresAt: dependencies.getTime() });
}
