import { formatChange } from '@saoek/engine/utils/format.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { getTableRowStyle, TableHeader } from '../../../components/common/DataTable';
import { StatCard } from '../../../components/common/StatCard';
import { Text } from '../../../components/common/Text';
import { colors, spacing } from '../../../constants/theme';
import { RatioBar } from '../../calculation/components/results/RatioBar';
import { formatCheckRatio } from '../../calculation/services/resultText';
import { getTotalMass } from '../../calculation/services/totalMass';
import { compareGroups, getDirectCost, hasChanges } from '../services/sizingChanges';
import { describeSizingFailure } from '../services/sizingText';

function ChangeCard({ label, change, unit }) {
  return (
    <StatCard
      label={label}
      value={`${formatChange(change)} ${unit}`}
      variant="title"
      color={change < 0 ? colors.pass : colors.text}
    />
  );
}

function GroupChange({ tool, change: { groupId, before, after, isChanged }, index }) {
  const { t } = useTranslation(tool);
  return (
    <View style={[styles.row, getTableRowStyle(index)]}>
      <View style={styles.rowText}>
        <Text variant="caption" color={colors.textSecondary}>
          {t(`group.${groupId}`)}
        </Text>
        <Text variant="label">{after.section}</Text>
        <Text variant="caption" color={colors.textMuted}>
          {isChanged
            ? t('autoSize:was', { section: before.section, ratio: formatCheckRatio(before.check) })
            : t('autoSize:unchanged')}
        </Text>
      </View>
      <RatioBar check={after.check} />
    </View>
  );
}

/** Compares the design before a search with its `outcome`. */
export function SizingOutcome({ tool, beforeResult, outcome: { result, meetsLimits }, priceList }) {
  const { t } = useTranslation(tool);
  const isChanged = hasChanges(beforeResult, result);
  const costChange = priceList && getDirectCost(tool, result, priceList) - getDirectCost(tool, beforeResult, priceList);
  return (
    <>
      {!meetsLimits && <Banner tone="error" message={describeSizingFailure(t, tool, result)} />}
      {meetsLimits && !isChanged && <Banner icon="checkmark-circle-outline" message={t('autoSize:alreadyLightest')} />}
      {meetsLimits && isChanged && (
        <View style={styles.changes}>
          <ChangeCard
            label={t('totalMass')}
            change={getTotalMass(result) - getTotalMass(beforeResult)}
            unit={t('unit.kg')}
          />
          {priceList && <ChangeCard label={t('autoSize:cost')} change={costChange} unit={t('autoSize:baht')} />}
        </View>
      )}
      <View>
        <TableHeader
          title={t(meetsLimits ? 'autoSize:lightestDesign' : 'autoSize:closestDesign')}
          trailingTitle={t('ratio')}
        />
        {compareGroups(beforeResult, result).map((change, index) => (
          <GroupChange key={change.groupId} tool={tool} change={change} index={index} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  changes: { flexDirection: 'row', gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  rowText: { flex: 1 },
});
