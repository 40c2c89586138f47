import { getFootingResults } from '@saoek/engine/calculators/foundation/planDrawing.js';
import { useFormikContext } from 'formik';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { screenContentStyle } from '../../../components/common/Screen';
import { Text } from '../../../components/common/Text';
import { colors, spacing } from '../../../constants/theme';
import { InputForm } from '../../calculation/components/form/InputForm';
import { useEditor } from '../../calculation/hooks/useEditor';
import { usePlanEditor } from '../hooks/usePlanEditor';
import { listEmptyPoints } from '../services/planEdits';
import { SITE_GROUPS } from '../services/siteFields';
import { LinkBanner } from './LinkBanner';
import { PlanCanvas } from './PlanCanvas';
import { PointListSheet } from './PointListSheet';
import { SelectionCard } from './SelectionCard';

/** Maps a point id to its design. A stale result keeps its sizes but loses its `status`. */
function useDesigns() {
  const { result, isFresh } = useEditor();
  return useMemo(() => {
    const designs = result ? [...getFootingResults(result)] : [];
    return new Map(designs.map(([pointId, design]) => [pointId, isFresh ? design : { type: design.type }]));
  }, [result, isFresh]);
}

function PlanSummary({ plan }) {
  const { t } = useTranslation('foundation');
  const { values } = useFormikContext();
  const count = plan.footingIds.length;
  return (
    <Card>
      <View>
        <Text variant="label" weight={600} role="heading">
          {count > 0 ? t('footingCount', { count }) : t('noFootings')}
        </Text>
        <Text variant="small" color={colors.textMuted}>
          {t(plan.isMultiSelect ? 'multiSelectHint' : 'planHint')}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('placeAll')}
          disabled={listEmptyPoints(values).length === 0}
          onPress={plan.fillGrid}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label={t('selectAll')}
          testID="select-all"
          disabled={count === 0}
          onPress={() => plan.selectFootings(plan.footingIds)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

/** Points to an invalid footing whose form is not the one that shows. */
function FootingErrorBanner({ plan }) {
  const { t } = useTranslation('foundation');
  const { footings: errors } = useFormikContext().errors;
  const invalidIds = Array.isArray(errors) ? plan.footingIds.filter((_, index) => errors[index]) : [];
  if (invalidIds.length === 0 || invalidIds.includes(plan.selectedIds[0])) return null;
  const [pointId] = invalidIds;
  return (
    <Banner
      tone="error"
      message={t('footingHasError', { pointId })}
      actionLabel={t('show')}
      onAction={() => plan.selectFootings([pointId])}
    />
  );
}

export function PlanTab({ tool, definition }) {
  const { link } = useFormikContext().values;
  const plan = usePlanEditor();
  const designs = useDesigns();
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <FormScrollView style={styles.scrollView}>
      <PlanCanvas plan={plan} designs={designs} onOpenList={() => setIsListOpen(true)} />
      <View style={screenContentStyle}>
        <FootingErrorBanner plan={plan} />
        <LinkBanner />
        {plan.selectedIds.length > 0 ? <SelectionCard plan={plan} designs={designs} /> : <PlanSummary plan={plan} />}
        {/* A linked foundation takes its grid from its source. */}
        <InputForm tool={tool} groups={link ? SITE_GROUPS : definition.formGroups} />
      </View>
      {isListOpen && <PointListSheet plan={plan} designs={designs} onClose={() => setIsListOpen(false)} />}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
