import { randomUUID } from 'node:crypto';
import { changePlan } from '../../dev/functions/devCallables';
import { createAccount } from './emulators';

/** Creates an account of `tier` on the test server, with AI consent and, if given, `remainingUnits`. */
export async function createSubscriber(server, { tier = 'plus', period = 'month', remainingUnits } = {}) {
  const account = await createAccount();
  await changePlan(server, account.uid, { action: 'purchase', tier, period });
  await server.call('setAiConsent', { hasAiConsent: true }, account);
  if (remainingUnits !== undefined) {
    await changePlan(server, account.uid, { action: 'setRemainingUnits', remainingUnits });
  }
  return account;
}

export async function getUsedUnits(server, account) {
  return (await server.call('refreshEntitlement', {}, account)).usedUnits;
}

export function createChatRequest(fields) {
  return { requestId: randomUUID(), threadId: randomUUID(), language: 'en', question: 'What is buckling?', ...fields };
}
