import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Blueprint } from '../../../components/common/Blueprint';
import { Text } from '../../../components/common/Text';
import { colors, radii, spacing } from '../../../constants/theme';
import { formatDate } from '../../../utils/dates';
import { formatUnits } from '../services/planText';
import { QuotaBar } from './QuotaBar';
import { TrialButton } from './TrialButton';

function Detail({ label, value }) {
  return (
    <View style={styles.row}>
      <Text variant="small" color={colors.onNavyMuted} style={styles.label}>
        {label}
      </Text>
      <Text variant="smallLabel" color={colors.onNavy}>
        {value}
      </Text>
    </View>
  );
}

function Usage({ entitlement }) {
  const { t, i18n } = useTranslation('plan');
  const { tier, usedUnits, quotaUnits, resetAt, expiresAt, isCancelled } = entitlement;
  const isEnding = tier === 'trial' || isCancelled;
  const willReset = resetAt !== null && (!isEnding || resetAt < expiresAt);
  const usage = t('usage', { used: formatUnits(usedUnits), total: formatUnits(quotaUnits) });
  return (
    <>
      <Detail label={t('quotaUsed')} value={usage} />
      <QuotaBar entitlement={entitlement} />
      {willReset && <Detail label={t('resetDate')} value={formatDate(resetAt, i18n.language)} />}
      <Detail label={t(isEnding ? 'endDate' : 'paidUntil')} value={formatDate(expiresAt, i18n.language)} />
    </>
  );
}

function describeTerm(t, { tier, period, trialDaysLeft, isCancelled }) {
  if (tier === 'none') return '';
  if (tier === 'trial') return t('daysLeft', { count: trialDaysLeft });
  return t(isCancelled ? 'cancelled' : `period.${period}`);
}

export function CurrentPlanCard({ entitlement }) {
  const { t } = useTranslation('plan');
  const { tier, canStartTrial } = entitlement;
  return (
    <Blueprint testID="current-plan" style={styles.card}>
      <View>
        <Text variant="small" color={colors.onNavyMuted}>
          {t('currentPlan')}
        </Text>
        <View style={styles.row}>
          <Text variant="display" color={colors.onNavy} style={styles.label}>
            {t(`tier.${tier}.name`)}
          </Text>
          <Text variant="label" color={colors.onNavyAccent}>
            {describeTerm(t, entitlement)}
          </Text>
        </View>
      </View>
      {tier === 'none' ? (
        <Text color={colors.onNavyMuted}>{t(canStartTrial ? 'trial.message' : 'tier.none.description')}</Text>
      ) : (
        <Usage entitlement={entitlement} />
      )}
      {canStartTrial && <TrialButton />}
    </Blueprint>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
