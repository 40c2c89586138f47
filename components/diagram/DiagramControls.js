import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';

/** A bar of icon buttons along the bottom edge of a diagram. `style` sets its side. */
export function DiagramControls({ palette, style, children }) {
  return <View style={[styles.bar, styles[palette], style]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', bottom: spacing.sm, flexDirection: 'row', borderWidth: 1, borderRadius: radii.button },
  light: { borderColor: colors.fieldBorder, backgroundColor: colors.card },
  blueprint: { borderColor: colors.navyButton, backgroundColor: colors.navyPanel },
});
