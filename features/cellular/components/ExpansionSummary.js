import { formatSectionName } from '@saoek/engine/sections/library.js';
import { formatFixed } from '@saoek/engine/utils/format.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import { colors, spacing } from '../../../constants/theme';
import { useEditor } from '../../calculation/hooks/useEditor';

function formatGain(ratio) {
  return `${ratio >= 1 ? '+' : ''}${formatFixed(100 * (ratio - 1), 0)} %`;
}

function Figure({ value, label }) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="title">{value}</Text>
      <Text variant="caption" color={colors.textMuted}>
        {label}
      </Text>
    </View>
  );
}

/** What cutting and welding gained over the parent section. */
export function ExpansionSummary() {
  const { tool, result } = useEditor();
  const { t } = useTranslation(tool);
  const { depth, depthRatio, stiffnessRatio, openingCount, spacing: openingSpacing } = result.expansion;
  return (
    <Card testID="expansion">
      <Text variant="smallLabel" color={colors.textSecondary} role="heading">
        {t('expansion.title', { section: formatSectionName(result.inputs.parentSection) })}
      </Text>
      <View style={styles.figures}>
        <Figure value={formatGain(depthRatio)} label={t('expansion.depth', { depth: formatFixed(depth, 0) })} />
        <Figure value={formatGain(stiffnessRatio)} label={t('expansion.stiffness')} />
        <Figure value={openingCount} label={t('expansion.openings', { spacing: formatFixed(openingSpacing, 0) })} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: spacing.sm },
  figure: { flex: 1 },
});
