import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * Makes the Android back button call `onBack` while the calling component is mounted. Android calls the newest
 * listener, so each component subscribes once: a render of a lower sheet must not take the button from the top one.
 */
export function useBackHandler(onBack) {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
