import { randomUUID } from 'node:crypto';
import { createDevDependencies } from '../../dev/functions/dependencies';
import { createFunctions } from '../../functions/createFunctions';

/**
 * Runs the functions in the test's process against the Auth and Firestore emulators. `overrides` replace dev
 * dependencies, and the clock advances only through `advanceTime`. Each server is a caller with its own address.
 */
export function createTestServer(overrides = {}) {
  let currentTime = Date.now();
  const callerAddress = randomUUID();
  const dependencies = { ...createDevDependencies(), getTime: () => currentTime, ...overrides };
  const functions = createFunctions(dependencies);

  return {
    ...dependencies,
    functions,
    advanceTime(milliseconds) {
      currentTime += milliseconds;
    },
    /** Calls the function `name` as `account`, or signed out. A refusal rejects with `details.reason`. */
    call(name, data, account) {
      const auth = account && { uid: account.uid, rawToken: account.idToken };
      return functions[name].run({ data, auth, rawRequest: { headers: { 'x-forwarded-for': callerAddress } } });
    },
  };
}

export function expectRefusal(call, reason) {
  return expect(call).rejects.toMatchObject({ details: { reason } });
}
