import { formatChange } from '@saoek/engine/utils/format.js';
import { findMaximumBy } from '@saoek/engine/utils/numbers.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { Card } from '../../../components/common/Card';
import { getTableRowStyle, TableHeader } from '../../../components/common/DataTable';
import { Text } from '../../../components/common/Text';
import { colors, spacing } from '../../../constants/theme';
import { RatioBar } from '../../calculation/components/results/RatioBar';
import { formatCheckRatio, formatCheckTitle } from '../../calculation/services/resultText';
import { compareGroups, getDirectCost, getTotalMass, hasChanges } from '../services/sizingChanges';

function ChangeCard({ label, change, unit }) {
  return (
    <Card style={styles.changeCard}>
      <Text variant="small" color={colors.textSecondary}>
        {label}
      </Text>
      <Text variant="title" color={change < 0 ? colors.pass : colors.text}>{`${formatChange(change)} ${unit}`}</Text>
    </Card>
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

/** Names the check that no section satisfies, and the input that would relieve it. */
export function describeImpasse(t, tool, result) {
  if (result.pass) return t('autoSize:limitsTooTight');
  const check = findMaximumBy(result.checks, (candidate) => candidate.ratio);
  const adviceKeys = [check.checkName, `${tool}.${check.groupId}`, `${tool}.default`].map(
    (key) => `autoSize:advice.${key}`,
  );
  return t('autoSize:nothingPasses', {
    check: formatCheckTitle(t, check),
    ratio: formatCheckRatio(check),
    advice: t(adviceKeys),
  });
}

/** Compares the design before a search with its `outcome`. */
export function SizingOutcome({ tool, beforeResult, outcome: { result, meetsLimits }, priceList }) {
  const { t } = useTranslation(tool);
  const isChanged = hasChanges(beforeResult, result);
  const costChange = priceList && getDirectCost(tool, result, priceList) - getDirectCost(tool, beforeResult, priceList);
  return (
    <>
      {!meetsLimits && <Banner tone="error" message={describeImpasse(t, tool, result)} />}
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
  changeCard: { flex: 1, gap: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  rowText: { flex: 1 },
});
