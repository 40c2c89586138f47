import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { colors, radii, spacing } from '../../../constants/theme';

/** `fileName` is that of an attachment. A question without words of its own has it as its `text`. */
export function QuestionBubble({ text, fileName }) {
  return (
    <View style={styles.bubble}>
      {Boolean(fileName) && (
        <View style={styles.attachment}>
          <Icon name="document-attach-outline" size={18} color={colors.onNavyAccent} />
          <Text variant="label" color={colors.onNavy} numberOfLines={2} style={styles.fileName}>
            {fileName}
          </Text>
        </View>
      )}
      {text !== fileName && (
        <Text selectable color={colors.onNavy}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  attachment: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fileName: { flexShrink: 1 },
  bubble: {
    gap: spacing.xs,
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.card,
    backgroundColor: colors.navyButton,
  },
});
