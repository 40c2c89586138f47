import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../../components/common/Badge';
import { getTableRowStyle } from '../../../../components/common/DataTable';
import { Text } from '../../../../components/common/Text';
import { Touchable } from '../../../../components/common/Touchable';
import { colors, spacing } from '../../../../constants/theme';
import { describeAllowance, describeCalculation, formatMoney } from '../../services/boqText';

/** A long press, or the screen reader's action, calls `onShowActions(item.id)`. */
export const ItemRow = memo(function ItemRow({ line, isAlternate, sourceTool, isOutdated, onOpen, onShowActions }) {
  const { t } = useTranslation('boq');
  const { item, amount, missingRate } = line;
  const allowance = describeAllowance(t, item);
  const badges = [
    isOutdated && { status: 'stale', label: t('outdatedBadge') },
    missingRate && { status: 'attention', label: t(`missing.${missingRate}`) },
    item.needsReview && { status: 'info', label: t('reviewBadge') },
  ].filter(Boolean);
  return (
    <Touchable
      testID="boq-row"
      onPress={() => onOpen(item)}
      onLongPress={() => onShowActions(item.id)}
      accessibilityActions={[{ name: 'longpress', label: t('itemActions') }]}
      onAccessibilityAction={() => onShowActions(item.id)}
      style={[styles.row, getTableRowStyle(Number(isAlternate))]}
    >
      <View style={styles.heading}>
        <Text variant="label" numberOfLines={3} style={styles.description}>
          {item.description}
        </Text>
        <Text variant="label" color={item.conflictOf ? colors.textMuted : colors.text}>
          {missingRate === 'rate' ? '–' : formatMoney(amount)}
        </Text>
      </View>
      <View style={styles.details}>
        <Text variant="small" color={colors.textSecondary}>
          {describeCalculation(t, item)}
        </Text>
        {sourceTool && (
          <Text variant="small" color={colors.primary}>
            {t(`from.${sourceTool}`)}
          </Text>
        )}
      </View>
      {allowance !== '' && (
        <Text variant="caption" color={colors.textMuted}>
          {allowance}
        </Text>
      )}
      {badges.length > 0 && (
        <View style={[styles.details, styles.badges]}>
          {badges.map((badge) => (
            <Badge key={badge.status} {...badge} />
          ))}
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm + 2 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  description: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  badges: { marginTop: spacing.xs, rowGap: spacing.xs },
});
