import { TRIAL_DAYS } from '@saoek/engine/plans.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { colors, radii, spacing, TOUCH_TARGET } from '../../../constants/theme';
import { useEntitlement } from '../hooks/useEntitlement';
import { formatUnits } from '../services/planText';
import { QuotaBar } from './QuotaBar';

function describeQuota(t, entitlement) {
  if (!entitlement) return { title: t('panel.unknown'), detail: t('seePlans') };
  if (entitlement.canStartTrial) return { title: t('panel.trial', { days: TRIAL_DAYS }), detail: t('panel.noCard') };
  const { tier, remainingUnits, quotaUnits, trialDaysLeft } = entitlement;
  if (tier === 'none') return { title: t('panel.none'), detail: t('seePlans') };
  return {
    title: t('panel.remaining', { remaining: formatUnits(remainingUnits), total: formatUnits(quotaUnits) }),
    detail: tier === 'trial' ? t('panel.trialDaysLeft', { count: trialDaysLeft }) : t(`tier.${tier}.name`),
  };
}

/** The remaining quota, for the Home header. */
export function QuotaPanel({ onPress }) {
  const { t } = useTranslation('plan');
  const { entitlement } = useEntitlement();
  const { title, detail } = describeQuota(t, entitlement);
  return (
    <Touchable testID="quota-panel" aria-label={`${title}, ${detail}`} onPress={onPress} style={styles.panel}>
      <View style={styles.row}>
        <Icon name="sparkles-outline" size={18} color={colors.onNavyAccent} />
        <Text variant="smallLabel" color={colors.onNavy} style={styles.title}>
          {title}
        </Text>
        <Text variant="small" color={colors.onNavyMuted}>
          {detail}
        </Text>
      </View>
      {entitlement?.quotaUnits > 0 && <QuotaBar entitlement={entitlement} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.navyPanel,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
