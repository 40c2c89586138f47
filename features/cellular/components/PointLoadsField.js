import { MAXIMUM_POINT_LOAD_COUNT } from '@saoek/engine/calculators/cellular/inputs.js';
import { useFormikContext } from 'formik';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/common/Button';
import { Text } from '../../../components/common/Text';
import { colors, spacing } from '../../../constants/theme';
import { showToast } from '../../../hooks/useToast';
import { FieldGrid } from '../../calculation/components/form/InputForm';

const FIELD_UNITS = { position: 'm', deadLoad: 'kN', liveLoad: 'kN' };

function PointLoad({ tool, index, onRemove }) {
  const { t } = useTranslation(tool);
  const name = `P${index + 1}`;
  const fields = useMemo(
    () =>
      Object.entries(FIELD_UNITS).map(([key, unit]) => ({
        name: `pointLoads.${index}.${key}`,
        labelKey: `pointLoadField.${key}`,
        type: 'number',
        isWide: key === 'position',
        unit,
      })),
    [index],
  );
  return (
    <View style={styles.load}>
      <View style={styles.heading}>
        <Text variant="label" role="heading">
          {t('pointLoadTitle', { name })}
        </Text>
        <IconButton
          icon="trash-outline"
          size={20}
          color={colors.fail}
          label={t('removePointLoad', { name })}
          onPress={onRemove}
        />
      </View>
      <FieldGrid tool={tool} fields={fields} />
    </View>
  );
}

export function PointLoadsField({ tool, value: pointLoads, hint, style, onChange }) {
  const { t } = useTranslation(tool);
  const { values, setValues } = useFormikContext();
  const isFull = pointLoads.length >= MAXIMUM_POINT_LOAD_COUNT;

  function addPointLoad() {
    const position = typeof values.span === 'number' ? values.span / 2 : 0;
    onChange([...pointLoads, { position, deadLoad: 0, liveLoad: 0 }]);
  }

  function removePointLoad(index) {
    const restorePointLoad = () =>
      setValues((draft) => ({
        ...draft,
        pointLoads: [...draft.pointLoads.slice(0, index), pointLoads[index], ...draft.pointLoads.slice(index)],
      }));
    onChange(pointLoads.filter((_, candidate) => candidate !== index));
    showToast({ message: t('pointLoadRemoved'), actionLabel: t('undo'), onAction: restorePointLoad });
  }

  return (
    <View style={[style, styles.list]}>
      {pointLoads.map((_, index) => (
        <PointLoad key={index} tool={tool} index={index} onRemove={() => removePointLoad(index)} />
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('addPointLoad')}
        disabled={isFull}
        testID="add-point-load"
        onPress={addPointLoad}
      />
      <Text variant="caption" color={colors.textMuted}>
        {isFull ? t('pointLoadLimit', { maximum: MAXIMUM_POINT_LOAD_COUNT }) : hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  load: { paddingBottom: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
