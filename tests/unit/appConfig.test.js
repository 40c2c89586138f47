import appConfig from '../../app.config';
import thai from '../../locales/th/common.json';

const THAI_CHARACTER = /[\u0E00-\u0E7F]/;

test('a Thai phone shows the Thai app name under the icon', () => {
  const { ios, android } = appConfig.locales.th;
  expect([ios.CFBundleDisplayName, android.app_name]).toEqual([thai.appName, thai.appName]);
});

test.each(Object.keys(appConfig.locales.en.ios))('%s has a Thai translation', (key) => {
  expect(appConfig.locales.th.ios[key]).toMatch(THAI_CHARACTER);
});
