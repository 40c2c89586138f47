import { Portal, PortalProvider } from '@gorhom/portal';
import { createContext, use, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackHandler } from '../../hooks/useBackHandler';

// The state of the ids of the open overlays, lowest first.
const OverlayIdsContext = createContext(null);

/** Android ignores `aria-modal`, so whatever is covered is hidden from TalkBack explicitly. */
function Layer({ isCovered, ...props }) {
  return <View collapsable={false} importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'} {...props} />;
}

/** Renders every `Overlay` above `children`. */
export function OverlayHost({ children }) {
  const [overlayIds, setOverlayIds] = useState([]);
  return (
    <OverlayIdsContext value={{ overlayIds, setOverlayIds }}>
      <PortalProvider>
        <Layer isCovered={overlayIds.length > 0} style={styles.screens}>
          {children}
        </Layer>
      </PortalProvider>
    </OverlayIdsContext>
  );
}

/** Covers the whole window while it is mounted. The Android back button calls `onBack` of the top overlay. */
export function Overlay({ onBack, style, children }) {
  const id = useId();
  const { overlayIds, setOverlayIds } = use(OverlayIdsContext);
  const isTop = overlayIds.at(-1) === id;
  useBackHandler(onBack);
  useEffect(() => {
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((openId) => openId !== id));
  }, [id, setOverlayIds]);

  return (
    <Portal>
      <Layer aria-modal={isTop} isCovered={!isTop} style={[StyleSheet.absoluteFill, style]}>
        {children}
      </Layer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
