import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing, TOUCH_TARGET } from '../../constants/theme';
import { hideToast, useToast } from '../../hooks/useToast';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 6000;
const FOOTER_CLEARANCE = 84;

/** Renders the toast that `showToast` set, above the screen's footer and the keyboard. */
export function Toast() {
  const toast = useToast((state) => state.toast);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(hideToast, DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);
  if (!toast) return null;

  function runAction() {
    hideToast();
    toast.onAction();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.toast, { bottom: insets.bottom + FOOTER_CLEARANCE }]}
    >
      <Text variant="small" color={colors.onNavy} style={styles.message}>
        {toast.message}
      </Text>
      {toast.actionLabel && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="label" color={colors.onNavyAccent}>
            {toast.actionLabel}
          </Text>
        </Touchable>
      )}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.navyPanel,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
