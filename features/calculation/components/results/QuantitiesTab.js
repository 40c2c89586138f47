import { formatFixed } from '@saoek/engine/utils/format.js';
import { sumBy } from '@saoek/engine/utils/numbers.js';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/common/Card';
import { getTableRowStyle, TableHeader } from '../../../../components/common/DataTable';
import { ListRow } from '../../../../components/common/ListRow';
import { screenContentStyle } from '../../../../components/common/Screen';
import { Text } from '../../../../components/common/Text';
import { colors, spacing } from '../../../../constants/theme';
import { useEditor } from '../../hooks/useEditor';
import { formatQuantityItem } from '../../services/resultText';

function MassCard({ label, mass, unit }) {
  return (
    <Card style={styles.massCard}>
      <Text variant="small" color={colors.textSecondary}>
        {label}
      </Text>
      <Text variant="display">{`${formatFixed(mass, 0)} ${unit}`}</Text>
    </Card>
  );
}

/** `children` follow the quantity table. */
export function QuantitiesTab({ children }) {
  const { tool, result } = useEditor();
  const { t } = useTranslation(tool);
  const totalMass = sumBy(result.quantities, (item) => (item.unit === 'kg' ? item.quantity : 0));
  const hasRepeatedStructure = result.steelMass > 0 && Math.abs(totalMass - result.steelMass) >= 1;
  return (
    <ScrollView contentContainerStyle={screenContentStyle}>
      <View style={styles.masses}>
        {hasRepeatedStructure && <MassCard label={t('structureMass')} mass={result.steelMass} unit={t('unit.kg')} />}
        <MassCard label={t('totalMass')} mass={totalMass} unit={t('unit.kg')} />
      </View>
      <View>
        <TableHeader title={t('itemColumn')} trailingTitle={t('quantityColumn')} />
        {result.quantities.map((item, index) => {
          const { title, detail, amount } = formatQuantityItem(t, item);
          return (
            <ListRow
              key={item.id}
              title={title}
              subtitle={detail}
              trailing={<Text variant="label">{amount}</Text>}
              style={getTableRowStyle(index)}
            />
          );
        })}
      </View>
      <Text variant="caption" color={colors.textMuted}>
        {t('quantitiesNote')}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  masses: { flexDirection: 'row', gap: spacing.sm },
  massCard: { flex: 1, gap: 0 },
});
