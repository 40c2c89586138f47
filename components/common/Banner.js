import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET } from '../../constants/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  info: {
    icon: 'information-circle-outline',
    color: colors.textSecondary,
    backgroundColor: colors.card,
    borderColor: colors.border,
  },
  warning: {
    icon: 'alert-circle-outline',
    color: colors.warning,
    backgroundColor: colors.warningTint,
    borderColor: colors.warningBorder,
  },
  error: {
    icon: 'alert-circle-outline',
    color: colors.fail,
    backgroundColor: colors.failTint,
    borderColor: colors.failBorder,
  },
};

export function Banner({ tone = 'info', icon, message, actionLabel, isActionLoading, onAction, style }) {
  const { icon: toneIcon, color, ...surface } = TONES[tone];
  return (
    <View role={tone === 'info' ? undefined : 'alert'} style={[styles.banner, surface, style]}>
      <Icon name={icon ?? toneIcon} color={color} />
      <Text variant={tone === 'info' ? 'small' : 'smallLabel'} color={color} style={styles.message}>
        {message}
      </Text>
      {actionLabel && (
        <Button
          variant="link"
          label={actionLabel}
          isLoading={isActionLoading}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '45%' },
});
