import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../../../components/common/ListRow';
import { Text } from '../../../../components/common/Text';
import { colors, spacing } from '../../../../constants/theme';
import { formatBaht } from '../../services/boqText';

export function TotalBar({ bill: { total, unpricedCount }, onPress }) {
  const { t } = useTranslation('boq');
  return (
    <ListRow
      testID="boq-total-bar"
      title={t('total')}
      subtitle={unpricedCount > 0 ? t('unpricedCount', { count: unpricedCount }) : undefined}
      subtitleColor={colors.warning}
      trailing={<Text variant="title">{formatBaht(total)}</Text>}
      hasDivider
      hasChevron
      onPress={onPress}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, backgroundColor: colors.primaryTint },
});
