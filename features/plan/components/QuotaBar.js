import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../constants/theme';

const WARNING_FRACTION = 0.7;
const CRITICAL_FRACTION = 0.9;

function getFillColor(usedFraction) {
  if (usedFraction >= CRITICAL_FRACTION) return colors.onNavyFail;
  return usedFraction >= WARNING_FRACTION ? colors.warningBorder : colors.onNavyAccent;
}

/** The used part of the quota, for a navy surface. */
export function QuotaBar({ entitlement: { usedUnits, quotaUnits } }) {
  const { t } = useTranslation('plan');
  const usedFraction = quotaUnits > 0 ? Math.min(1, usedUnits / quotaUnits) : 0;
  return (
    <View
      role="progressbar"
      aria-label={t('quotaUsed')}
      aria-valuemin={0}
      aria-valuemax={quotaUnits}
      aria-valuenow={usedUnits}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${100 * usedFraction}%`, backgroundColor: getFillColor(usedFraction) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.navyTrack, overflow: 'hidden' },
  fill: { height: 6, borderRadius: 3 },
});
