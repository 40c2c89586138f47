import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../../components/common/Badge';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { Text } from '../../../../components/common/Text';
import { colors, spacing } from '../../../../constants/theme';
import { formatBaht, formatBahtInWords, listCostRows, listMarkupRows } from '../../services/boqText';

function AmountRows({ rows }) {
  return rows.map(({ label, value }) => (
    <View key={label} style={styles.row}>
      <Text color={colors.textSecondary} style={styles.label}>
        {label}
      </Text>
      <Text>{value}</Text>
    </View>
  ));
}

/** `onChangeMarkup` is optional, and adds a link. */
export function TotalsCard({ bill, onChangeMarkup }) {
  const { t } = useTranslation('boq');
  const costRows = listCostRows(t, bill);
  return (
    <Card>
      <AmountRows rows={costRows} />
      {costRows.length > 0 && <View style={styles.divider} />}
      <AmountRows rows={listMarkupRows(t, bill)} />
      <View style={styles.divider} />
      <View style={styles.row}>
        <Text variant="label" style={styles.label}>
          {t('total')}
        </Text>
        <Text variant="display" testID="boq-total">
          {formatBaht(bill.total)}
        </Text>
      </View>
      <Text variant="small" color={colors.textSecondary} align="right">
        {formatBahtInWords(bill.total)}
      </Text>
      {bill.unpricedCount > 0 && (
        <View style={styles.unpriced}>
          <Badge status="attention" label={t('unpricedCount', { count: bill.unpricedCount })} />
        </View>
      )}
      {onChangeMarkup && (
        <Button variant="link" icon="options-outline" label={t('changeMarkup')} onPress={onChangeMarkup} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.border },
  unpriced: { alignItems: 'flex-end' },
});
