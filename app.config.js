const { version } = require('./package.json');

const NAVY = '#0F1B2D';
const APPLICATION_ID = 'app.saoek';

// iOS shows these when it asks for a permission.
const PERMISSION_MESSAGES = {
  en: {
    NSCameraUsageDescription: 'SaoEk uses the camera to photograph a drawing for a bill of quantities.',
    NSPhotoLibraryUsageDescription: 'SaoEk opens the photo of a drawing that you choose for a bill of quantities.',
  },
  th: {
    NSCameraUsageDescription: 'SaoEk ใช้กล้องเพื่อถ่ายแบบก่อสร้างสำหรับถอดปริมาณงาน',
    NSPhotoLibraryUsageDescription: 'SaoEk เปิดภาพถ่ายแบบก่อสร้างที่คุณเลือกเพื่อถอดปริมาณงาน',
  },
};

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
  locales: { en: { ios: PERMISSION_MESSAGES.en }, th: { ios: PERMISSION_MESSAGES.th } },
  plugins: [
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 220, backgroundColor: NAVY }],
    ['expo-localization', { supportedLocales: ['th', 'en'] }],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_MESSAGES.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_MESSAGES.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    'expo-sqlite',
    '@sentry/react-native/expo',
  ],
};
