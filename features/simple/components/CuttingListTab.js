import { formatCuts, STOCK_LENGTH } from '@saoek/engine/calculators/simple/pieces.js';
import { formatSectionName } from '@saoek/engine/sections/library.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { colors, radii, spacing } from '../../../constants/theme';
import { QuantitiesTab } from '../../calculation/components/results/QuantitiesTab';
import { useEditor } from '../../calculation/hooks/useEditor';

/** One stock length to scale, with its cuts filled and its offcut empty. */
function CuttingPattern({ tool, cuts, barCount }) {
  const { t } = useTranslation(tool);
  return (
    <View style={styles.pattern}>
      <View aria-hidden style={styles.bar}>
        {cuts.map((cut, index) => (
          <View key={index} style={[styles.cut, { width: `${(100 * cut) / STOCK_LENGTH}%` }]} />
        ))}
      </View>
      <Text variant="small" color={colors.textSecondary}>
        {t('cuttingPattern', { count: barCount, cuts: formatCuts(cuts) })}
      </Text>
    </View>
  );
}

export function CuttingListTab() {
  const { tool, result } = useEditor();
  const { t } = useTranslation(tool);
  return (
    <QuantitiesTab>
      <Text variant="title" role="heading">
        {t('cuttingList', { stockLength: STOCK_LENGTH })}
      </Text>
      {result.cuttingList.map(({ sectionId, groupIds, barCount, patterns }) => (
        <Card key={sectionId} isFlush testID={`stock-${sectionId}`}>
          <ListRow
            title={formatSectionName(sectionId)}
            subtitle={groupIds.map((groupId) => t(`group.${groupId}`)).join(', ')}
            trailing={<Text variant="label">{t('barCount', { count: barCount })}</Text>}
          />
          {patterns.map((pattern, index) => (
            <CuttingPattern key={index} tool={tool} {...pattern} />
          ))}
        </Card>
      ))}
      <Text variant="caption" color={colors.textMuted}>
        {t('cuttingNote')}
      </Text>
    </QuantitiesTab>
  );
}

const styles = StyleSheet.create({
  pattern: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  bar: {
    height: 12,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.field / 2,
    backgroundColor: colors.border,
  },
  cut: { borderRightWidth: 2, borderRightColor: colors.card, backgroundColor: colors.primary },
});
