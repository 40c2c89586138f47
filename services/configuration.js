/** Returns the app's settings, or throws an error that names each missing one. Expo inlines them at build time. */
export function readConfiguration() {
  const settings = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
  };
  const missingNames = Object.keys(settings).filter((name) => !settings[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`Missing settings: ${missingNames.join(', ')}. See docs/deployment.md.`);
  }
  return {
    firebase: {
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    functionsUrl: settings.EXPO_PUBLIC_FUNCTIONS_URL,
    checkoutUrl: process.env.EXPO_PUBLIC_CHECKOUT_URL,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  };
}
