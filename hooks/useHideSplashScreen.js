import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

/** Hides the splash screen, which App.js keeps up at launch, once the caller has something to show. */
export function useHideSplashScreen(isReady) {
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
}
