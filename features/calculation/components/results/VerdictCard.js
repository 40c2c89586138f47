import { getRatioStatus } from '@saoek/engine/checks.js';
import { formatFixed } from '@saoek/engine/utils/format.js';
import { findMaximumBy } from '@saoek/engine/utils/numbers.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../../components/common/Badge';
import { Card } from '../../../../components/common/Card';
import { Text } from '../../../../components/common/Text';
import { colors, spacing, statusStyles } from '../../../../constants/theme';
import {
  describeCheckCount,
  describeFailure,
  formatCheckRatio,
  formatCheckTitle,
  joinDetails,
  listVerdictNotes,
} from '../../services/resultText';

/** A stale result keeps its numbers but gives no verdict, because the inputs have changed since. */
export function VerdictCard({ tool, result, isFresh }) {
  const { t } = useTranslation(tool);
  const { checks, pass, steelMass } = result;
  const governingCheck = findMaximumBy(checks, (check) => check.ratio);
  const status = isFresh ? getRatioStatus(result.maxRatio) : 'neutral';
  const { color } = statusStyles[status];
  const mass = steelMass > 0 && t('steelMass', { mass: formatFixed(steelMass, 0) });
  const verdict = t(pass ? 'pass' : 'fail');

  return (
    <Card testID="verdict" style={[styles.card, { borderLeftColor: color }]}>
      <View style={styles.row}>
        <Text variant="headline" color={color}>
          {formatCheckRatio(governingCheck)}
        </Text>
        <Text variant="label" style={styles.summary}>
          {describeCheckCount(t, result)}
        </Text>
        <Badge status={status} label={isFresh ? verdict : t('previousResult')} />
      </View>
      <Text variant="small" color={colors.textSecondary}>
        {joinDetails(
          pass ? t('governedBy', { check: formatCheckTitle(t, governingCheck) }) : describeFailure(t, governingCheck),
          mass,
        )}
      </Text>
      {listVerdictNotes(t, result.notices).map((note) => (
        <Text key={note} variant="smallLabel" color={colors.warning}>
          {note}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, borderLeftWidth: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
});
