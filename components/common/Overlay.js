import { Portal, PortalProvider } from '@gorhom/portal';
import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackHandler } from '../../hooks/useBackHandler';

const SetOverlayCountContext = createContext(null);

/** Renders every `Overlay` above `children`. Android ignores `aria-modal`, so this hides `children` from TalkBack. */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        <View
          collapsable={false}
          importantForAccessibility={overlayCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </PortalProvider>
    </SetOverlayCountContext>
  );
}

/** Covers the whole window while it is mounted. The Android back button calls `onBack`. */
export function Overlay({ onBack, style, children }) {
  const setOverlayCount = use(SetOverlayCountContext);
  useBackHandler(onBack);
  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal>
      <View aria-modal style={[StyleSheet.absoluteFill, style]}>
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
