import { seedTestLogins, TEST_PASSWORD } from '../../dev/server/testLogins.mjs';
import { connectFunctions, fetchIdToken } from '../support/emulators';

beforeAll(seedTestLogins);

test.each(['trial', 'plus', 'pro', 'max', 'engineer'])('the %s login has its tier', async (tier) => {
  const idToken = await fetchIdToken({ email: `${tier}@saoek.test`, password: TEST_PASSWORD });
  expect((await connectFunctions({ idToken }).call('refreshEntitlement')).tier).toBe(tier);
});
