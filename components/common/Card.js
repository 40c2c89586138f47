import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';

/** `isFlush` removes the padding, for a card of rows. */
export function Card({ isFlush = false, style, ...props }) {
  return <View style={[styles.card, !isFlush && styles.padded, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.md, gap: spacing.sm },
});
