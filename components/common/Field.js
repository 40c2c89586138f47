import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET } from '../../constants/theme';
import { Text } from './Text';

/** The label above a control, and its error or hint below. */
export function Field({ label, error, hint, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Text variant="small" color={colors.textSecondary}>
          {label}
        </Text>
      )}
      {children}
      {Boolean(error || hint) && (
        <Text variant="caption" role={error ? 'alert' : undefined} color={error ? colors.fail : colors.textMuted}>
          {error || hint}
        </Text>
      )}
    </View>
  );
}

/** Returns the style of the bordered box around a control. */
export function getControlStyle({ hasError, isFocused }) {
  return [styles.control, isFocused && styles.focused, hasError && styles.invalid];
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  control: {
    minHeight: TOUCH_TARGET + 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.fail },
});
