import { formatLineLetter } from '@saoek/engine/calculators/foundation/grid.js';
import { useFormikContext } from 'formik';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { StepButtons } from '../../../components/common/StepButtons';
import { Text } from '../../../components/common/Text';
import { spacing } from '../../../constants/theme';
import { FieldGrid } from '../../calculation/components/form/InputForm';
import { useEditPlan } from '../hooks/usePlanEditor';
import { addGridLine, canAddGridLine, removeGridLine } from '../services/planEdits';
import { UndoableForm } from './UndoableForm';

const formatLineNumber = (index) => index + 1;

/** The lines that cross one axis, with the spacing between each pair. */
export function GridField({ tool, field: { name }, label, value: spacings, style }) {
  const { values } = useFormikContext();
  const editPlan = useEditPlan();
  const bayCount = spacings.length;
  const fields = useMemo(() => {
    const formatLine = name === 'spacingsX' ? formatLineNumber : formatLineLetter;
    return Array.from({ length: bayCount }, (_, index) => ({
      name: `${name}.${index}`,
      labelKey: 'field.spacing',
      labelValues: { start: formatLine(index), end: formatLine(index + 1) },
      type: 'number',
      unit: 'm',
    }));
  }, [name, bayCount]);

  return (
    <View style={style}>
      <View style={styles.header}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <StepButtons
          variant="circled"
          label={label}
          decreaseProps={{
            disabled: bayCount === 0,
            onPress: () => editPlan((current) => removeGridLine(current, name)),
          }}
          increaseProps={{
            disabled: !canAddGridLine(values, name),
            onPress: () => editPlan((current) => addGridLine(current, name)),
          }}
        >
          <Text variant="label">{String(bayCount + 1)}</Text>
        </StepButtons>
      </View>
      <UndoableForm editKey={name}>
        <FieldGrid tool={tool} fields={fields} />
      </UndoableForm>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
});
