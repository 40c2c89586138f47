import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET } from '../../constants/theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A choice that needs no sheet of its own. `options` is `[{ value, label, icon? }]`. */
export function ChipGroup({ label, options, selectedValues, isMultiple = false, onPress }) {
  return (
    <Field label={label}>
      <View style={styles.chips}>
        {options.map((option) => {
          const isSelected = selectedValues.includes(option.value);
          const color = isSelected ? colors.primary : colors.textSecondary;
          return (
            <Touchable
              key={option.value}
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-checked={isSelected}
              aria-label={option.label}
              onPress={() => onPress(option.value)}
              style={[styles.chip, isSelected && styles.selectedChip]}
            >
              {option.icon && <Icon name={option.icon} size={14} color={color} />}
              <Text variant="smallLabel" color={color}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
