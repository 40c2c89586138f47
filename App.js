import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { QueryProvider } from './components/QueryProvider';
import { FONT_ASSETS } from './constants/fonts';
import { SessionGate } from './features/auth/components/SessionGate';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { createI18n } from './services/i18n';

// The splash screen covers the loading of the fonts and the session. See useHideSplashScreen.
preventAutoHideAsync();

/** `services` comes from the entry point: index.js in production, or dev/index.js. */
export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [i18n] = useState(() => createI18n(services.deviceLanguage));
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <QueryProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ErrorBoundary onError={services.crashReports.reportError}>
                  <SessionGate>
                    <RootNavigator />
                  </SessionGate>
                </ErrorBoundary>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
