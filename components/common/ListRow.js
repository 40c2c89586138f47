import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row with an `icon` or `leading` element, two lines of text and a `trailing` element. It is a button if `onPress` is set. */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  subtitleColor = colors.textMuted,
  trailing,
  color = colors.text,
  hasDivider = false,
  hasChevron = false,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, hasDivider && styles.divider, style]} {...props}>
      {leading ?? (icon && <Icon name={icon} color={color === colors.text ? colors.textSecondary : color} />)}
      <View style={styles.text}>
        <Text variant="label" color={color} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color={subtitleColor} numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} color={colors.textMuted} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  text: { flex: 1 },
});
