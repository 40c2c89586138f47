import { findGoverningChecks } from '@saoek/engine/checks.js';
import { useFormikContext } from 'formik';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { colors, spacing } from '../../../constants/theme';
import { CheckRow } from '../../calculation/components/results/CheckRow';
import { CheckSheet } from '../../calculation/components/results/CheckSheet';
import { useEditor } from '../../calculation/hooks/useEditor';
import { joinDetails } from '../../calculation/services/resultText';
import { useEditPlan } from '../hooks/usePlanEditor';
import { formatTypeTitle, summarizeType } from '../services/footingText';
import { removeFootings } from '../services/planEdits';
import { FootingForm } from './FootingForm';

// The card shows these and every failure. The sheet behind a row has the rest.
const HEADLINE_CHECKS = ['soilBearing', 'pileCompression', 'punchingShear', 'oneWayShear', 'footingFlexure'];
const MAXIMUM_LISTED_ID_COUNT = 8;

function HeadlineChecks({ selectedIds }) {
  const { tool, result } = useEditor();
  const { t } = useTranslation(tool);
  const [openCheck, setOpenCheck] = useState(null);
  const checks = useMemo(() => {
    const selectedChecks = result.checks.filter((check) => selectedIds.includes(check.memberId));
    const governingChecks = [...findGoverningChecks(selectedChecks, 'checkName').values()];
    return governingChecks.filter((check) => !check.pass || HEADLINE_CHECKS.includes(check.checkName));
  }, [result, selectedIds]);
  return (
    <View style={styles.checks}>
      {checks.map((check, index) => (
        <CheckRow
          key={check.checkName}
          tool={tool}
          check={check}
          index={index}
          title={selectedIds.length === 1 ? t(`check.${check.checkName}`) : undefined}
          testID={`footing-check-${check.checkName}`}
          onPress={setOpenCheck}
        />
      ))}
      {openCheck && (
        <CheckSheet memberId={openCheck.memberId} initialCheck={openCheck} onClose={() => setOpenCheck(null)} />
      )}
    </View>
  );
}

function describeSelection(t, selectedIds, footing, design) {
  if (selectedIds.length > 1) {
    const listedIds = selectedIds.slice(0, MAXIMUM_LISTED_ID_COUNT).join(', ');
    return {
      title: t('selectedCount', { count: selectedIds.length }),
      subtitle: selectedIds.length > MAXIMUM_LISTED_ID_COUNT ? `${listedIds} …` : listedIds,
    };
  }
  if (!design?.status)
    return { title: joinDetails(selectedIds[0], t(`option.footingType.${footing.type}`)), subtitle: t('runToDesign') };
  return {
    title: joinDetails(selectedIds[0], formatTypeTitle(t, design.type)),
    subtitle: summarizeType(t, design.type),
  };
}

/** The selected footings: their main checks while the result is fresh, and otherwise, or on request, their form. */
export function SelectionCard({ plan, designs }) {
  const { t } = useTranslation('foundation');
  const { isFresh } = useEditor();
  const { footings } = useFormikContext().values;
  const editPlan = useEditPlan();
  const [isEditing, setIsEditing] = useState(false);
  const { selectedIds, footingIds } = plan;
  const footing = footings[footingIds.indexOf(selectedIds[0])];
  const actions = (
    <View style={styles.actions}>
      {isFresh && (
        <IconButton
          icon={isEditing ? 'stats-chart-outline' : 'create-outline'}
          color={colors.primary}
          label={t(isEditing ? 'showChecks' : 'editFooting')}
          testID="edit-footing"
          onPress={() => setIsEditing(!isEditing)}
        />
      )}
      <IconButton
        icon="trash-outline"
        size={20}
        color={colors.fail}
        label={t('removeFootings')}
        onPress={() => editPlan((values) => removeFootings(values, selectedIds))}
      />
      {!isFresh && <IconButton icon="close" label={t('clearSelection')} onPress={() => plan.selectFootings([])} />}
    </View>
  );
  const hasChecks = isFresh && !isEditing;
  return (
    <>
      <Card isFlush testID="selection">
        <ListRow
          {...describeSelection(t, selectedIds, footing, designs.get(selectedIds[0]))}
          trailing={actions}
          style={styles.header}
        />
        {hasChecks && <HeadlineChecks selectedIds={selectedIds} />}
      </Card>
      {!hasChecks && <FootingForm plan={plan} designs={designs} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 0, paddingRight: spacing.xs },
  actions: { flexDirection: 'row' },
  // The rows have their own side and bottom borders, which the card's border replaces.
  checks: { marginHorizontal: -1, marginBottom: -1, borderTopWidth: 1, borderTopColor: colors.border },
});
