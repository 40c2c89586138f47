import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DatabaseProvider } from './components/DatabaseProvider';
import { FONT_ASSETS } from './constants/fonts';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { createI18n } from './services/i18n';

// A mutation runs at once even when offline: local writes succeed, and server calls fail with a message.
const QUERY_DEFAULTS = { mutations: { networkMode: 'always', gcTime: 0 } };

/** `services` comes from the entry point: index.js in production, or dev/index.js. */
export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [i18n] = useState(() => createI18n(services.deviceLanguage));
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  useEffect(() => () => queryClient.clear(), [queryClient]);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <DatabaseProvider fileName="saoek.db">
                  <RootNavigator />
                </DatabaseProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
