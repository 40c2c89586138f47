import { createStore } from 'zustand/vanilla';

export const DEVICE_STATE_KEY = 'saoek.device';

/**
 * Loads what this phone remembers between launches, as a zustand store that saves every change. `user` is kept here
 * because Firebase reports its stored user only after a request, which can take a minute on a poor connection.
 */
export async function loadDeviceStore({ keyValueStorage, deviceLanguage, crashReports }) {
  const savedState = JSON.parse(await keyValueStorage.getItem(DEVICE_STATE_KEY));
  const store = createStore(() => ({
    user: null,
    disclaimerAcceptedAt: null,
    language: deviceLanguage,
    ...savedState,
  }));
  store.subscribe((state) =>
    keyValueStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)).catch(crashReports.reportError),
  );
  return store;
}

/** Records the user that Firebase reports. When a session ends, the next person accepts the disclaimer themselves. */
export function recordUser(deviceStore, user) {
  const previousUser = deviceStore.getState().user;
  if (previousUser?.uid === user?.uid) return;
  deviceStore.setState(user ? { user } : { user, disclaimerAcceptedAt: null });
}
