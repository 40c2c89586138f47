import { createInstance } from 'i18next';
import { resources } from '../locales';

/** A key that a tool's namespace lacks is looked up in the shared calculation namespaces. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    fallbackNS: ['calculation', 'steel', 'common'],
    initAsync: false,
    // React Native renders strings as text. The report escapes text where it builds HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
