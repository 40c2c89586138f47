import { randomUUID } from 'node:crypto';
import { getReactNativePersistence } from 'firebase/auth';
import { createEmulatorServices } from '../../dev/emulatorServices';
import { createAccount, emulatorSettings } from './emulators';
import { createTestServices, renderApp } from './renderApp';

/** Returns the services of one phone that talks to the emulators, signed in as `account` if there is one. */
export async function createEmulatorPhone({ account, ...options } = {}) {
  const standIns = createTestServices({
    ...options,
    user: account ? { uid: account.uid, email: account.email } : null,
  });
  const persistence = getReactNativePersistence(standIns.keyValueStorage);
  const services = { ...standIns, ...createEmulatorServices(emulatorSettings, { persistence, appName: randomUUID() }) };
  if (account) await services.auth.signInWithPassword(account);
  return services;
}

/** Like `renderApp`, but against the emulators, as a new account unless `account` is given. Also returns `account`. */
export async function renderOnEmulators({ account: existingAccount, projects, ...options } = {}) {
  const account = existingAccount ?? (await createAccount());
  const services = await createEmulatorPhone({ ...options, account });
  return { account, ...(await renderApp({ services, projects, uid: account.uid })) };
}
