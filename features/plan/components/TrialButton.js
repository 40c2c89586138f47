import { TRIAL_DAYS } from '@saoek/engine/plans.js';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { useServices } from '../../../hooks/useServices';
import { showToast } from '../../../hooks/useToast';
import { useEntitlement, useEntitlementMutation } from '../hooks/useEntitlement';
import { describePlanError } from '../services/planText';

export function TrialButton({ onStarted }) {
  const { t } = useTranslation('plan');
  const { billing } = useServices();
  const { refresh } = useEntitlement();
  const trial = useEntitlementMutation(billing.startTrial, {
    onSuccess: () => {
      showToast({ message: t('trial.started') });
      onStarted?.();
    },
    // The trial may have started although its response was lost.
    onError: () => void refresh(),
  });
  return (
    <>
      {trial.isError && <Banner tone="error" message={describePlanError(t, trial.error)} />}
      <Button
        label={t('trial.start', { days: TRIAL_DAYS })}
        testID="start-trial"
        isLoading={trial.isPending}
        onPress={() => trial.mutate()}
      />
    </>
  );
}
