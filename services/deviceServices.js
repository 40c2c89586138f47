import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { LANGUAGES } from './i18n';

/** Builds the services that come from the phone itself. */
export function createDeviceServices() {
  return {
    deviceLanguage: getLocales().find((locale) => LANGUAGES.includes(locale.languageCode))?.languageCode ?? 'en',
    createId: randomUUID,
    openSqlite: openDatabaseAsync,
  };
}
