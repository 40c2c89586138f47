import { findClause } from '@saoek/engine';
import { formatStep } from '@saoek/engine/steps.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../../components/common/Badge';
import { Text } from '../../../../components/common/Text';
import { Touchable } from '../../../../components/common/Touchable';
import { colors, spacing } from '../../../../constants/theme';
import { formatClause } from '../../services/resultText';

/** Lays out formula spans word by word, because nested text cannot be raised or lowered on a phone. */
export function Formula({ spans, color, weight, children }) {
  const words = spans.flatMap(({ text, script }) => text.match(/\S+\s*|\s+/g).map((word) => ({ word, script })));
  return (
    <View style={styles.formula}>
      {words.map(({ word, script }, index) => (
        <Text
          key={index}
          variant={script ? 'caption' : 'body'}
          color={color}
          weight={weight}
          style={[styles.word, styles[script]]}
        >
          {word.replaceAll(' ', '\u00A0')}
        </Text>
      ))}
      {children}
    </View>
  );
}

/** Tapping a step shows the summary of its clause. */
function Step({ tool, step, verdict }) {
  const { t, i18n } = useTranslation(tool);
  const [isClauseShown, setIsClauseShown] = useState(false);
  const { formula, substitution, result } = formatStep(step);
  const clause = findClause(step.clause);
  const resultText = (
    <Text weight={600} color={verdict?.color} style={styles.word}>
      {`\u00A0= ${verdict?.text ?? result}`}
    </Text>
  );
  return (
    <Touchable aria-expanded={isClauseShown} onPress={() => setIsClauseShown(!isClauseShown)} style={styles.step}>
      <View style={styles.heading}>
        <Text variant="smallLabel" color={colors.textSecondary} style={styles.name}>
          {t(`step.${step.name}`)}
        </Text>
        <Badge status="info" label={formatClause(t, step.clause)} />
      </View>
      <Formula spans={formula} weight={500}>
        {!substitution && resultText}
      </Formula>
      {substitution && (
        <Formula spans={[{ text: '= ' }, ...substitution]} color={colors.textSecondary}>
          {resultText}
        </Formula>
      )}
      {isClauseShown && (
        <Text variant="small" color={colors.textSecondary}>
          {`${clause.standard[i18n.language]} ${clause.number}: ${clause.summary[i18n.language]}`}
        </Text>
      )}
    </Touchable>
  );
}

/** `verdict` is an optional `{ text, color }` that replaces the result of the last step. */
export function StepList({ tool, steps, verdict }) {
  return steps.map((step, index) => (
    <Step key={index} tool={tool} step={step} verdict={index === steps.length - 1 ? verdict : undefined} />
  ));
}

const styles = StyleSheet.create({
  step: {
    gap: 2,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  formula: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  word: { fontVariant: [], paddingVertical: 2 },
  subscript: { top: 4, fontSize: 11 },
  superscript: { top: -5, fontSize: 11 },
});
