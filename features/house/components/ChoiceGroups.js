import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { StepButtons } from '../../../components/common/StepButtons';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useTranslation } from 'react-i18next';
import { colors, radii, spacing, TOUCH_TARGET } from '../../../constants/theme';

const SWATCH_SIZE = 34;

function ChoiceGroup({ title, detail, children }) {
  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <View style={styles.heading}>
        <Text variant="label" role="heading">
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" color={colors.textMuted}>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** `options` is `[{ value, label, picture }]`, in rows of `columnCount`. */
export function PictureChoice({ title, options, value, columnCount, aspectRatio, onChange }) {
  return (
    <ChoiceGroup title={title}>
      <View style={styles.grid}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              onPress={() => onChange(option.value)}
              style={[styles.cell, { width: `${100 / columnCount}%` }]}
            >
              <View style={[styles.picture, { aspectRatio }, isSelected && styles.selectedPicture]}>
                <View style={StyleSheet.absoluteFill}>{option.picture}</View>
                <View style={[styles.outline, isSelected && styles.selectedOutline]} />
                {isSelected && (
                  <View style={styles.tick}>
                    <Icon name="checkmark" size={13} color={colors.onNavy} />
                  </View>
                )}
              </View>
              <Text
                variant="caption"
                weight={isSelected ? 600 : 400}
                color={isSelected ? colors.primary : colors.textSecondary}
                align="center"
                numberOfLines={2}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ChoiceGroup>
  );
}

/** `palette` maps each colour's name to its value. */
export function ColorChoice({ title, palette, value, onChange }) {
  const { t } = useTranslation('house');
  return (
    <ChoiceGroup title={title} detail={t(`color.${value}`)}>
      <View style={styles.swatches}>
        {Object.entries(palette).map(([name, backgroundColor]) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === value}
            aria-label={`${title}: ${t(`color.${name}`)}`}
            onPress={() => onChange(name)}
            style={[styles.swatchTarget, name === value && styles.selectedOutline]}
          >
            <View style={[styles.swatch, { backgroundColor }]} />
          </Touchable>
        ))}
      </View>
    </ChoiceGroup>
  );
}

export function CountStepper({ icon, label, value, range, onChange }) {
  return (
    <View style={styles.stepper}>
      <Icon name={icon} />
      <Text variant="label" style={styles.stepperLabel}>
        {label}
      </Text>
      <StepButtons
        label={label}
        decreaseProps={{ disabled: value <= range.minimum, onPress: () => onChange(value - 1) }}
        increaseProps={{ disabled: value >= range.maximum, onPress: () => onChange(value + 1) }}
      >
        <Text variant="title" align="center" aria-live="polite" style={styles.count}>
          {String(value)}
        </Text>
      </StepButtons>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { gap: spacing.xs, padding: spacing.xs },
  picture: { borderRadius: radii.button, backgroundColor: colors.card, overflow: 'hidden' },
  selectedPicture: { backgroundColor: colors.primaryTint },
  outline: { position: 'absolute', inset: 0, borderWidth: 1, borderColor: colors.border, borderRadius: radii.button },
  selectedOutline: { borderWidth: 2, borderColor: colors.primary },
  tick: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 3,
    borderBottomLeftRadius: radii.field,
    backgroundColor: colors.primary,
  },
  swatches: { flexDirection: 'row', gap: spacing.xs },
  swatchTarget: {
    flex: 1,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.button + 2,
  },
  swatch: { height: SWATCH_SIZE, borderWidth: 1, borderColor: colors.fieldBorder, borderRadius: radii.field },
  stepper: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md, paddingVertical: spacing.xs },
  stepperLabel: { flex: 1, marginLeft: spacing.md },
  count: { minWidth: spacing.xl },
});
