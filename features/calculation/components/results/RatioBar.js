import { getRatioStatus } from '@saoek/engine/checks.js';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../../components/common/Icon';
import { Text } from '../../../../components/common/Text';
import { colors, spacing, statusStyles } from '../../../../constants/theme';
import { formatCheckRatio } from '../../services/resultText';

/** `check` needs only a `ratio`, and a `cause` if it has no finite ratio. */
export function RatioBar({ check }) {
  const { color, icon } = statusStyles[getRatioStatus(check.ratio)];
  return (
    <View style={styles.container}>
      <View style={styles.value}>
        <Icon name={icon} size={14} color={color} />
        <Text variant="label" color={color}>
          {formatCheckRatio(check)}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${100 * Math.min(check.ratio, 1)}%`, backgroundColor: color }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minWidth: 68, gap: 2 },
  value: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  track: { height: 5, borderRadius: 2.5, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: 5, borderRadius: 2.5 },
});
