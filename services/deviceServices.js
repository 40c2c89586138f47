import NetInfo from '@react-native-community/netinfo';
import { LANGUAGES } from '@saoek/engine/account.js';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { AsyncStorage } from 'expo-sqlite/kv-store';
import { AppState } from 'react-native';

/** Calls `listener(isOnline)` with the current state and on every change. An unknown state counts as online. */
function subscribeToConnection(listener) {
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}

function subscribeToForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

/** Builds the services that come from the phone itself. */
export function createDeviceServices() {
  // The app reads only isConnected. On iOS, NetInfo would otherwise poll a Google server every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    deviceLanguage: getLocales().find((locale) => LANGUAGES.includes(locale.languageCode))?.languageCode ?? 'en',
    decimalSeparator: getLocales()[0].decimalSeparator ?? '.',
    createId: randomUUID,
    openSqlite: openDatabaseAsync,
    deleteSqlite: deleteDatabaseAsync,
    keyValueStorage: AsyncStorage,
    appVersion: Constants.expoConfig.version,
    subscribeToConnection,
    subscribeToForeground,
  };
}
