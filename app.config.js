const { version } = require('./package.json');

const NAVY = '#0F1B2D';
const APPLICATION_ID = 'app.saoek';

// The name under the icon, and the messages that iOS shows when it asks for a permission.
const LOCALES = {
  en: {
    android: { app_name: 'SaoEk' },
    ios: {
      CFBundleDisplayName: 'SaoEk',
      NSCameraUsageDescription: 'SaoEk uses the camera to photograph a drawing for a bill of quantities.',
      NSPhotoLibraryUsageDescription: 'SaoEk opens the photo of a drawing that you choose for a bill of quantities.',
    },
  },
  th: {
    android: { app_name: 'เสาเอก' },
    ios: {
      CFBundleDisplayName: 'เสาเอก',
      NSCameraUsageDescription: 'เสาเอกใช้กล้องเพื่อถ่ายแบบก่อสร้างสำหรับถอดปริมาณงาน',
      NSPhotoLibraryUsageDescription: 'เสาเอกเปิดภาพถ่ายแบบก่อสร้างที่คุณเลือกเพื่อถอดปริมาณงาน',
    },
  },
};

// Expo's template and the libraries declare these. WRITE_EXTERNAL_STORAGE stays: the camera needs it before Android 10.
const UNUSED_PERMISSIONS = ['ACCESS_WIFI_STATE', 'READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'];

module.exports = {
  name: 'SaoEk',
  slug: 'saoek',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/logo.png', monochromeImage: './assets/logo.png', backgroundColor: NAVY },
    // A backup would copy the sign-in token to another phone. Sync restores the projects.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  locales: LOCALES,
  plugins: [
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 220, backgroundColor: NAVY }],
    ['expo-localization', { supportedLocales: ['th', 'en'] }],
    [
      'expo-image-picker',
      {
        cameraPermission: LOCALES.en.ios.NSCameraUsageDescription,
        photosPermission: LOCALES.en.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    'expo-sqlite',
    '@sentry/react-native/expo',
  ],
};
