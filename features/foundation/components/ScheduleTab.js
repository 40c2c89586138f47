import { drawTypePlan, drawTypeSection } from '@saoek/engine/calculators/foundation/detailDrawings.js';
import { findGoverningChecks, getRatioStatus } from '@saoek/engine/checks.js';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { screenContentStyle } from '../../../components/common/Screen';
import { Text } from '../../../components/common/Text';
import { DiagramCard } from '../../../components/diagram/DiagramCard';
import { colors, spacing } from '../../../constants/theme';
import { useEditor } from '../../calculation/hooks/useEditor';
import { formatCheckRatio, joinDetails } from '../../calculation/services/resultText';
import { formatTypeTitle, listTypeDetails } from '../services/footingText';

function TypeSchedule({ type, governingCheck }) {
  const { tool, result, isFresh } = useEditor();
  const { t } = useTranslation(tool);
  const { inputs } = result;
  const drawPlan = useCallback((viewport) => drawTypePlan(inputs, type, viewport), [inputs, type]);
  const drawSection = useCallback((viewport) => drawTypeSection(inputs, type, viewport), [inputs, type]);
  const pointIds = result.footings.filter((footing) => footing.typeId === type.id).map((footing) => footing.id);
  const caption = joinDetails(type.id, t('unit.m'));
  return (
    <View style={styles.type}>
      <Card isFlush testID={`schedule-${type.id}`}>
        <ListRow
          title={joinDetails(formatTypeTitle(t, type), t('footingCount', { count: type.count }))}
          subtitle={pointIds.join(', ')}
          trailing={
            <Badge
              status={isFresh ? getRatioStatus(governingCheck.ratio) : 'neutral'}
              label={formatCheckRatio(governingCheck)}
            />
          }
        />
        {listTypeDetails(t, type, inputs).map(([label, value], index) => (
          <View key={label} accessible style={[styles.detail, index % 2 === 0 && styles.alternateDetail]}>
            <Text variant="small" color={colors.textSecondary}>
              {label}
            </Text>
            <Text variant="smallLabel" align="right" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </Card>
      <DiagramCard title={t('view.footingPlan')} caption={caption} draw={drawPlan} height={220} />
      <DiagramCard title={t('view.footingSection')} caption={caption} draw={drawSection} height={190} />
    </View>
  );
}

/** Each footing type with its bars and its dimensioned plan and section. */
export function ScheduleTab() {
  const { tool, result } = useEditor();
  const { t } = useTranslation(tool);
  const { concreteGrade, rebarGrade, cover } = result.inputs;
  const governingChecks = useMemo(() => findGoverningChecks(result.checks, 'groupId'), [result]);
  return (
    <FlatList
      data={result.types}
      renderItem={({ item }) => <TypeSchedule type={item} governingCheck={governingChecks.get(item.id)} />}
      ListFooterComponent={
        <Text variant="caption" color={colors.textMuted}>
          {t('scheduleNote', { concrete: t(`option.concrete.${concreteGrade}`), rebarGrade, cover })}
        </Text>
      }
      initialNumToRender={2}
      windowSize={5}
      contentContainerStyle={screenContentStyle}
    />
  );
}

const styles = StyleSheet.create({
  type: { gap: spacing.sm, marginBottom: spacing.md },
  detail: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  alternateDetail: { backgroundColor: colors.alternateRow },
  value: { flex: 1 },
});
