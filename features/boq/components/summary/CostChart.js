import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/common/Card';
import { Text } from '../../../../components/common/Text';
import { colors, spacing } from '../../../../constants/theme';
import { formatMoney } from '../../services/boqText';

const PART_COLORS = { material: colors.primary, labour: colors.onNavyAccent, combined: colors.textMuted };
const PARTS = Object.keys(PART_COLORS);

function CategoryBar({ group, subtotal, largestAmount }) {
  const { t } = useTranslation('boq');
  const { category, amount, material, labour } = group;
  const amounts = { material, labour, combined: Math.max(0, amount - material - labour) };
  return (
    <View accessible style={styles.category}>
      <View style={styles.row}>
        <Text variant="smallLabel" style={styles.name}>
          {t(`category.${category}`)}
        </Text>
        <Text variant="small">{formatMoney(amount)}</Text>
        <Text variant="small" color={colors.textMuted} align="right" style={styles.share}>
          {`${Math.round((100 * amount) / subtotal)} %`}
        </Text>
      </View>
      <View style={styles.track}>
        {PARTS.map((part) => (
          <View
            key={part}
            style={{
              width: `${((100 * amounts[part]) / largestAmount).toFixed(2)}%`,
              backgroundColor: PART_COLORS[part],
            }}
          />
        ))}
      </View>
    </View>
  );
}

/** A stacked bar for each category, largest first. `bill.subtotal` must be positive. */
export function CostChart({ bill }) {
  const { t } = useTranslation('boq');
  const groups = [...bill.groups].sort((first, second) => second.amount - first.amount);
  return (
    <Card testID="boq-chart" style={styles.card}>
      <Text variant="label" role="heading">
        {t('costByCategory')}
      </Text>
      {groups.map((group) => (
        <CategoryBar key={group.category} group={group} subtotal={bill.subtotal} largestAmount={groups[0].amount} />
      ))}
      <View style={styles.legend}>
        {PARTS.filter((part) => bill[part] > 0).map((part) => (
          <View key={part} style={styles.row}>
            <View style={[styles.swatch, { backgroundColor: PART_COLORS[part] }]} />
            <Text variant="caption" color={colors.textSecondary}>
              {t(`cost.${part}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  category: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
  share: { minWidth: 44 },
  track: { height: 10, flexDirection: 'row', borderRadius: 2, overflow: 'hidden', backgroundColor: colors.tableHeader },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
