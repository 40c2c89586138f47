import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { Card } from './Card';
import { Text } from './Text';

/** One labelled figure, in a row of equal cards. `valueProps` are those of the figure's `Text`. */
export function StatCard({ label, value, ...valueProps }) {
  return (
    <Card style={styles.card}>
      <Text variant="small" color={colors.textSecondary}>
        {label}
      </Text>
      <Text variant="display" {...valueProps}>
        {value}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0 },
});
