import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../../components/common/ProgressBar';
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
    <ProgressBar
      fraction={usedFraction}
      label={t('quotaUsed')}
      color={getFillColor(usedFraction)}
      trackColor={colors.navyTrack}
    />
  );
}
