import { PAID_TIERS } from '@saoek/engine/plans.js';
import { deleteApp, getApp } from 'firebase-admin/app';
import { createDevDependencies } from '../functions/dependencies.js';
import { changePlan } from '../functions/devCallables.js';

export const TEST_PASSWORD = 'saoek-dev-1234';
export const TEST_LOGINS = [
  { email: 'owner@saoek.test' },
  { email: 'other@saoek.test' },
  { email: 'trial@saoek.test', planChange: { action: 'trial' } },
  ...PAID_TIERS.map((tier) => ({
    email: `${tier}@saoek.test`,
    planChange: { action: 'purchase', tier, period: 'year' },
  })),
];

/** Creates each test login that the Auth emulator does not have yet. */
export async function seedTestLogins() {
  const dependencies = createDevDependencies();
  const { auth } = dependencies;
  const { notFound } = await auth.getUsers(TEST_LOGINS.map(({ email }) => ({ email })));
  for (const { email } of notFound) {
    const { uid } = await auth.createUser({ email, password: TEST_PASSWORD, emailVerified: true });
    const { planChange } = TEST_LOGINS.find((login) => login.email === email);
    if (planChange) await changePlan(dependencies, uid, planChange);
  }
  await deleteApp(getApp());
}
