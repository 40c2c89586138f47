import { formatFixed } from '@saoek/engine/utils/format.js';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getTableRowStyle, TableHeader } from '../../../../components/common/DataTable';
import { ListRow } from '../../../../components/common/ListRow';
import { screenContentStyle } from '../../../../components/common/Screen';
import { StatCard } from '../../../../components/common/StatCard';
import { Text } from '../../../../components/common/Text';
import { colors, spacing } from '../../../../constants/theme';
import { useEditor } from '../../hooks/useEditor';
import { formatQuantityItem } from '../../services/resultText';
import { getTotalMass } from '../../services/totalMass';

/** `children` follow the quantity table. */
export function QuantitiesTab({ children }) {
  const { tool, result } = useEditor();
  const { t } = useTranslation(tool);
  const totalMass = getTotalMass(result);
  const formatMass = (mass) => `${formatFixed(mass, 0)} ${t('unit.kg')}`;
  const hasRepeatedStructure = result.steelMass > 0 && Math.abs(totalMass - result.steelMass) >= 1;
  return (
    <ScrollView contentContainerStyle={screenContentStyle}>
      <View style={styles.masses}>
        {hasRepeatedStructure && <StatCard label={t('structureMass')} value={formatMass(result.steelMass)} />}
        <StatCard label={t('totalMass')} value={formatMass(totalMass)} />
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
});
