import { StyleSheet, View } from 'react-native';
import { radii, spacing, statusStyles } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** `status` is a key of statusStyles. */
export function Badge({ status = 'neutral', label }) {
  const { color, tint, icon } = statusStyles[status];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="smallLabel" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
});
