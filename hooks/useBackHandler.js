import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Makes the Android back button call `onBack` while the calling component is mounted. */
export function useBackHandler(onBack) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
