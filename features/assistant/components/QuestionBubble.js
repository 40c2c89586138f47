import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import { colors, radii, spacing } from '../../../constants/theme';

export function QuestionBubble({ text }) {
  return (
    <View style={styles.bubble}>
      <Text selectable color={colors.onNavy}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.card,
    backgroundColor: colors.navyButton,
  },
});
