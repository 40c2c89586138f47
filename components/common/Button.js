import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.primary, borderColor: colors.primary, color: colors.onNavy },
  dark: { backgroundColor: colors.navyButton, borderColor: colors.navyButton, color: colors.onNavy },
  secondary: { backgroundColor: colors.card, borderColor: colors.fieldBorder, color: colors.text },
  danger: { backgroundColor: colors.fail, borderColor: colors.fail, color: colors.onNavy },
  link: { backgroundColor: 'transparent', borderColor: 'transparent', color: colors.primary },
};

export function Button({ label, icon, variant = 'primary', isLoading = false, disabled = false, style, ...props }) {
  const { color, ...surface } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, variant === 'link' && styles.link, surface, style]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator size="small" color={color} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant="label" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, label, color = colors.text, size = 22, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.iconButton, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  link: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
  iconButton: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
