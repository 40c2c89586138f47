const { version } = require('./package.json');

const NAVY = '#0F1B2D';
const APPLICATION_ID = 'app.saoek';

module.exports = {
  name: 'SaoEk',
  slug: 'saoek',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/logo.png', backgroundColor: NAVY },
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 220, backgroundColor: NAVY }],
    ['expo-localization', { supportedLocales: ['th', 'en'] }],
    'expo-sqlite',
    '@sentry/react-native/expo',
  ],
};
