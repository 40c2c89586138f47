import { getCalculator, validateInputs } from '@saoek/engine';
import { useFormikContext } from 'formik';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Blueprint } from '../../../../components/common/Blueprint';
import { Text } from '../../../../components/common/Text';
import { FittedDiagram } from '../../../../components/diagram/FittedDiagram';
import { colors, spacing } from '../../../../constants/theme';

const PREVIEW_HEIGHT = 184;

/**
 * Draws the draft as it is typed. While the draft is invalid, the last valid drawing stays, dimmed. A form whose values
 * are not the inputs passes `parseValues`, which returns the inputs or null.
 */
export function LivePreview({ tool, parseValues }) {
  const { t } = useTranslation(tool);
  const values = useDeferredValue(useFormikContext().values);
  const inputs = useMemo(
    () => (parseValues ? parseValues(values) : validateInputs(tool, values).inputs),
    [tool, parseValues, values],
  );
  const [drawnInputs, setDrawnInputs] = useState(inputs);
  if (inputs && inputs !== drawnInputs) setDrawnInputs(inputs);
  const draw = useCallback((viewport) => getCalculator(tool).drawPreview(drawnInputs, viewport), [tool, drawnInputs]);

  return (
    <Blueprint style={styles.surface}>
      <View style={!inputs && styles.dimmed}>
        {drawnInputs && <FittedDiagram draw={draw} height={PREVIEW_HEIGHT} palette="blueprint" label={t('preview')} />}
      </View>
      {!inputs && (
        <Text variant="caption" color={colors.onNavy} style={styles.note}>
          {t('previewPaused')}
        </Text>
      )}
    </Blueprint>
  );
}

const styles = StyleSheet.create({
  surface: { height: PREVIEW_HEIGHT },
  dimmed: { opacity: 0.35 },
  note: { position: 'absolute', top: spacing.sm, left: spacing.lg, right: spacing.lg },
});
