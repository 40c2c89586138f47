import { deleteApp, getApp } from 'firebase-admin/app';
import { createDevDependencies } from '../functions/dependencies.js';

export const TEST_PASSWORD = 'saoek-dev-1234';
export const TEST_LOGINS = [{ email: 'somchai@saoek.test' }, { email: 'malee@saoek.test' }];

/** Creates each test login that the Auth emulator does not have yet. */
export async function seedTestLogins() {
  const { auth } = createDevDependencies();
  const { notFound } = await auth.getUsers(TEST_LOGINS.map(({ email }) => ({ email })));
  for (const { email } of notFound) {
    await auth.createUser({ email, password: TEST_PASSWORD, emailVerified: true });
  }
  await deleteApp(getApp());
}
