import { StyleSheet, Switch, View } from 'react-native';
import { colors, spacing, TOUCH_TARGET } from '../../constants/theme';
import { Field } from './Field';
import { Text } from './Text';

const TRACK_COLORS = { true: colors.primary, false: colors.fieldBorder };

export function SwitchField({ label, value, onChange, testID, ...fieldProps }) {
  return (
    <Field {...fieldProps}>
      <View style={styles.row}>
        <Text style={styles.label}>{label}</Text>
        <Switch
          aria-label={label}
          testID={testID}
          value={value}
          onValueChange={onChange}
          trackColor={TRACK_COLORS}
          thumbColor={colors.card}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
