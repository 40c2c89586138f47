import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ fraction, label, color = colors.primary, trackColor = colors.border }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * fraction)}
      style={[styles.bar, { backgroundColor: trackColor }]}
    >
      <View style={[styles.bar, { width: `${100 * fraction}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3, overflow: 'hidden' },
});
