import { drawLayout } from '@saoek/engine/calculators/foundation/planDrawing.js';
import { useFormikContext } from 'formik';
import { useCallback, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Blueprint } from '../../../components/common/Blueprint';
import { IconButton } from '../../../components/common/Button';
import { DiagramControls } from '../../../components/diagram/DiagramControls';
import { ZoomableDiagram } from '../../../components/diagram/ZoomableDiagram';
import { colors, radii, spacing } from '../../../constants/theme';
import { useEditor } from '../../calculation/hooks/useEditor';
import { toDrawableLayout } from '../services/planEdits';

const WINDOW_FRACTION = 0.42;

export function PlanCanvas({ plan, designs, onOpenList }) {
  const { t } = useTranslation('foundation');
  const height = Math.round(WINDOW_FRACTION * useWindowDimensions().height);
  const pileSize = useEditor().result?.inputs.pileSize;
  const { spacingsX, spacingsY, footings } = useFormikContext().values;
  const { selectedIds, isMultiSelect } = plan;
  const drawPlan = useCallback(
    (viewport) =>
      drawLayout({ ...toDrawableLayout({ spacingsX, spacingsY, footings }), pileSize }, designs, viewport, selectedIds),
    [spacingsX, spacingsY, footings, pileSize, designs, selectedIds],
  );
  const draw = useDeferredValue(drawPlan);

  return (
    <Blueprint style={{ height }}>
      <ZoomableDiagram
        draw={draw}
        palette="blueprint"
        label={t('planLabel', { count: footings.length })}
        testID="plan"
        onSelectMember={(pointId) => plan.pressPoint(pointId)}
      />
      <DiagramControls palette="blueprint" style={styles.tools}>
        <IconButton
          icon="arrow-undo-outline"
          color={colors.onNavy}
          label={t('undo')}
          disabled={!plan.canUndo}
          onPress={plan.undoEdit}
        />
        <IconButton
          icon="checkmark-done-outline"
          color={colors.onNavy}
          label={t('multiSelect')}
          role="switch"
          aria-checked={isMultiSelect}
          testID="multi-select"
          onPress={plan.toggleMultiSelect}
          style={isMultiSelect && styles.activeTool}
        />
        <IconButton
          icon="list-outline"
          color={colors.onNavy}
          label={t('pointList')}
          testID="point-list"
          onPress={onOpenList}
        />
      </DiagramControls>
    </Blueprint>
  );
}

const styles = StyleSheet.create({
  tools: { left: spacing.md },
  activeTool: { backgroundColor: colors.primary, borderRadius: radii.field },
});
