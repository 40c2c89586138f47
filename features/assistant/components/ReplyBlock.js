import { StyleSheet, View } from 'react-native';
import { Bullet } from '../../../components/common/Bullet';
import { Text } from '../../../components/common/Text';
import { colors, spacing } from '../../../constants/theme';
import { Formula } from '../../calculation/components/results/StepList';
import { parseEquation } from '../services/equationText';

/** Shows `**bold**` in bold. No other markup is interpreted, so a reply cannot contain a link or an image. */
function RichText({ text, ...props }) {
  const renderPart = (part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} {...props} style={styles.inherited} weight={600}>
        {part}
      </Text>
    );
  return (
    <Text selectable {...props}>
      {text.split(/\*\*(.+?)\*\*/).map(renderPart)}
    </Text>
  );
}

export function ReplyBlock({ block: { type, text, name, equation } }) {
  if (type === 'heading') return <RichText text={text} weight={600} role="heading" />;
  if (type === 'bullet') {
    return (
      <Bullet>
        <RichText text={text} />
      </Bullet>
    );
  }
  if (type === 'step') {
    return (
      <View testID="reply-step" style={styles.step}>
        <Text variant="smallLabel" color={colors.textSecondary}>
          {name}
        </Text>
        {parseEquation(equation).map((spans, index) => (
          <Formula key={index} spans={spans} weight={index === 0 ? 500 : 400} />
        ))}
        <RichText text={text} variant="small" color={colors.textSecondary} />
      </View>
    );
  }
  return <RichText text={text} />;
}

const styles = StyleSheet.create({
  inherited: { lineHeight: undefined },
  step: { marginVertical: 2, paddingLeft: spacing.md, borderLeftWidth: 2, borderLeftColor: colors.border },
});
