import { randomUUID } from 'node:crypto';
import { deleteApp, getApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createEmulatorServices } from '../../dev/emulatorServices';
import { createAccount, emulatorSettings } from './emulators';
import { createTestServices, renderApp } from './renderApp';

/**
 * Returns the services of one phone that talks to the emulators, signed in as `account` if there is one. With
 * `restartOf`, it is that phone after a restart: the same storage, and a new Firebase client.
 */
export async function createEmulatorPhone({ account, restartOf, ...options } = {}) {
  const standIns =
    restartOf ??
    createTestServices({
      ...options,
      user: account ? { uid: account.uid, email: account.email } : null,
    });
  const persistence = getReactNativePersistence(standIns.keyValueStorage);
  // Firebase stores its user under the name of its app, which a restart keeps.
  if (restartOf) await deleteApp(getApp(restartOf.appName));
  const appName = restartOf?.appName ?? randomUUID();
  const services = { ...standIns, appName, ...createEmulatorServices(emulatorSettings, { persistence, appName }) };
  if (account) await services.auth.signInWithPassword(account);
  return services;
}

/** Like `renderApp`, but against the emulators, as a new account unless `account` is given. Also returns `account`. */
export async function renderOnEmulators({ account: existingAccount, projects, ...options } = {}) {
  const account = existingAccount ?? (await createAccount());
  const services = await createEmulatorPhone({ ...options, account });
  return { account, ...(await renderApp({ services, projects, uid: account.uid })) };
}
