import { getGridLetter } from '@saoek/engine/calculators/simple/geometry.js';
import { formatNumber } from '@saoek/engine/utils/format.js';
import { sumBy } from '@saoek/engine/utils/numbers.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../../components/common/Field';
import { NumberField } from '../../../components/common/NumberField';
import { StepButtons } from '../../../components/common/StepButtons';
import { Text } from '../../../components/common/Text';
import { colors, spacing } from '../../../constants/theme';

const GRID_LINE_NAMES = { widthBays: getGridLetter, lengthBays: (index) => index + 1 };

/** Edits a list of column spacings. `error` is a message for the list, or a list of messages by bay. */
export function BaysField({ tool, field, label, value: bays, error, style, testID, onChange }) {
  const { t } = useTranslation(tool);
  const getLineName = GRID_LINE_NAMES[field.name];
  const total = bays.every((bay) => typeof bay === 'number') ? formatNumber(sumBy(bays, Number), 4) : '–';
  return (
    <Field error={Array.isArray(error) ? undefined : error} style={style}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text variant="small" color={colors.textSecondary}>
            {label}
          </Text>
          <Text variant="label">{t('baysTotal', { count: bays.length, total })}</Text>
        </View>
        <StepButtons
          variant="circled"
          label={label}
          decreaseProps={{
            label: t('removeBay', { label }),
            disabled: bays.length <= 1,
            onPress: () => onChange(bays.slice(0, -1)),
          }}
          increaseProps={{
            label: t('addBay', { label }),
            testID: `${testID}-add`,
            disabled: bays.length >= field.maximumCount,
            onPress: () => onChange([...bays, bays.at(-1)]),
          }}
        />
      </View>
      <View style={styles.bays}>
        {bays.map((bay, index) => (
          <NumberField
            key={index}
            label={`${getLineName(index)}–${getLineName(index + 1)}`}
            unit={field.unit}
            value={bay}
            error={Array.isArray(error) ? error[index] : undefined}
            testID={`${testID}.${index}`}
            onChange={(nextBay) => onChange(bays.map((other, otherIndex) => (otherIndex === index ? nextBay : other)))}
            style={styles.bay}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  bays: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  bay: { flexBasis: '28%', flexGrow: 1 },
});
