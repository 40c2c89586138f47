import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { colors, spacing } from '../../../constants/theme';
import { useServices } from '../../../hooks/useServices';
import { useProfile } from '../../../hooks/useSession';
import { formatDate } from '../../../utils/dates';

export function AboutCard() {
  const { t, i18n } = useTranslation('settings');
  const { appVersion } = useServices();
  const { disclaimerAcceptedAt } = useProfile();
  return (
    <Card isFlush>
      <View style={styles.disclaimer}>
        <Icon name="shield-checkmark-outline" />
        <View style={styles.text}>
          <Text variant="label">{t('disclaimerTitle')}</Text>
          <Text variant="small" color={colors.textSecondary}>
            {t('disclaimer')}
          </Text>
          <Text variant="caption" color={colors.textMuted}>
            {t('disclaimerAccepted', { date: formatDate(disclaimerAcceptedAt, i18n.language) })}
          </Text>
        </View>
      </View>
      <ListRow
        icon="information-circle-outline"
        title={t('version')}
        trailing={<Text color={colors.textMuted}>{appVersion}</Text>}
        hasDivider
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  disclaimer: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
