import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing, TOUCH_TARGET } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { formatDraftNumber, toDraftNumber } from '../../utils/parseNumber';
import { StepButtons } from './StepButtons';
import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

const MAXIMUM_LENGTH = 20;

function NumberStepper({ label, value, step: { size, minimum, maximum }, onChange }) {
  const current = typeof value === 'number' ? value : minimum;
  const moveTo = (stepCount) => onChange(Math.min(maximum, Math.max(minimum, stepCount * size)));
  return (
    <StepButtons
      label={label}
      decreaseProps={{ disabled: current <= minimum, onPress: () => moveTo(Math.ceil(current / size) - 1) }}
      increaseProps={{ disabled: current >= maximum, onPress: () => moveTo(Math.floor(current / size) + 1) }}
    />
  );
}

/**
 * `value` and the argument of `onChange` are draft numbers (utils/parseNumber.js). `step` is
 * `{ size, minimum, maximum }` and adds stepper buttons. `isSigned` adds a sign button, which the iOS keypad lacks.
 */
export function NumberField({ value, onChange, unit, step, isSigned = false, ...props }) {
  const { t } = useTranslation();
  const { decimalSeparator } = useServices();
  const [typedText, setTypedText] = useState(null);
  // Text such as "12." stays as typed for as long as it still means `value`.
  const isTypedTextCurrent =
    typedText !== null && formatDraftNumber(toDraftNumber(typedText)) === formatDraftNumber(value);
  const text = isTypedTextCurrent ? typedText : formatDraftNumber(value);

  function changeText(nextText) {
    setTypedText(nextText);
    onChange(toDraftNumber(nextText));
  }

  const signButton = (
    <Touchable
      aria-label={t('changeSign', { label: props.label })}
      onPress={() => changeText(text.startsWith('-') ? text.slice(1) : `-${text}`)}
      style={styles.signButton}
    >
      <Text color={colors.primary}>±</Text>
    </Touchable>
  );
  const unitLabel = (
    <Text variant="small" color={colors.textMuted} style={styles.unit}>
      {unit}
    </Text>
  );
  return (
    <TextField
      value={text}
      // The iOS keypad has only the region's separator, so in a comma region the comma is the decimal point.
      onChangeText={(typed) => changeText(typed.replace(decimalSeparator, '.'))}
      keyboardType={step ? 'number-pad' : 'decimal-pad'}
      returnKeyType="done"
      inputAccessoryViewButtonLabel={t('done')}
      maxLength={MAXIMUM_LENGTH}
      selectTextOnFocus
      leading={isSigned && signButton}
      trailing={
        step ? (
          <NumberStepper label={props.label} value={value} step={step} onChange={onChange} />
        ) : (
          Boolean(unit) && unitLabel
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: spacing.md },
  signButton: {
    width: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
});
