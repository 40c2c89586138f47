import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { colors, radii, spacing, TOUCH_TARGET } from '../../../constants/theme';

/** A small button inside a full-size touch target. `isActive` tints it. */
export function ContextChip({ icon, trailingIcon, label, isActive = false, ...props }) {
  const color = isActive ? colors.primary : colors.textSecondary;
  return (
    <Touchable aria-label={label} style={styles.target} {...props}>
      <View style={[styles.chip, isActive && styles.active]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="smallLabel" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, flexShrink: 1, justifyContent: 'center' },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.tableHeader,
  },
  active: { backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
});
