import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { Text } from './Text';

/** One item of a bulleted list. */
export function Bullet({ children }) {
  return (
    <View style={styles.item}>
      <Text color={colors.textMuted}>•</Text>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.sm },
  content: { flex: 1 },
});
