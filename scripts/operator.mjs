// Records plans that were bought or cancelled outside the app, and lists reported replies. See docs/plans.md.
import { PAID_TIERS, PERIODS } from '@saoek/engine/plans.js';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  cancelPurchases,
  expirePurchases,
  listUnexpiredPurchases,
  recordPurchase,
} from '../functions/plans/purchases.js';

const USAGE = `Usage: GCLOUD_PROJECT=<project id> npm run operator -- <command>
  purchase <email> <${PAID_TIERS.join('|')}> <${PERIODS.join('|')}>
  cancel <email>
  expire <email>
  show <email>
  reports`;

const PLAN_COMMANDS = {
  purchase: async (dependencies, uid, plan) => [await recordPurchase(dependencies, uid, plan)],
  cancel: cancelPurchases,
  expire: expirePurchases,
  show: listUnexpiredPurchases,
};

function formatTime(time) {
  return new Date(time).toISOString();
}

async function printReports(firestore) {
  const { docs } = await firestore.collectionGroup('replyReports').orderBy('reportedAt', 'desc').limit(100).get();
  for (const report of docs) {
    const { reportedAt, reason, text } = report.data();
    console.log(formatTime(reportedAt), reason, report.ref.path, JSON.stringify(text));
  }
}

async function runCommand([command, email, tier, period]) {
  const isPlanValid = command !== 'purchase' || (PAID_TIERS.includes(tier) && PERIODS.includes(period));
  const isPlanCommand = Object.hasOwn(PLAN_COMMANDS, command) && email && isPlanValid;
  if (!process.env.GCLOUD_PROJECT || !(isPlanCommand || command === 'reports')) throw new Error(USAGE);

  const app = initializeApp({ projectId: process.env.GCLOUD_PROJECT });
  const firestore = getFirestore(app);
  if (command === 'reports') return printReports(firestore);

  const { uid } = await getAuth(app).getUserByEmail(email.trim().toLowerCase());
  const purchases = await PLAN_COMMANDS[command]({ firestore, getTime: Date.now }, uid, { tier, period });
  console.table(
    purchases.map((purchase) => ({
      ...purchase,
      startedAt: formatTime(purchase.startedAt),
      expiresAt: formatTime(purchase.expiresAt),
    })),
  );
}

await runCommand(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
