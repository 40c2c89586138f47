import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { Banner } from './Banner';
import { Button } from './Button';
import { ListRow } from './ListRow';
import { Sheet, sheetContentStyle } from './Sheet';
import { Text } from './Text';

/** `actions` is `[{ icon, label, isDestructive?, disabled?, onPress }]`. */
export function ActionSheet({ actions, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      {actions.map(({ icon, label, isDestructive, disabled, onPress }, index) => (
        <ListRow
          key={label}
          icon={icon}
          title={label}
          color={isDestructive ? colors.fail : colors.text}
          hasDivider={index > 0}
          disabled={disabled}
          onPress={onPress}
          style={{ paddingHorizontal: spacing.lg }}
        />
      ))}
    </Sheet>
  );
}

/** Asks before a destructive action. */
export function ConfirmSheet({ title, message, confirmLabel, errorMessage, isLoading, onConfirm, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={sheetContentStyle}>
        <Text color={colors.textSecondary}>{message}</Text>
        {errorMessage && <Banner tone="error" message={errorMessage} />}
        <Button variant="danger" label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
        <Button variant="secondary" label={t('cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
