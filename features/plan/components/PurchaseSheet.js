import { METERED_FUNCTIONS } from '@saoek/engine/plans.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Sheet, sheetContentStyle } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import { colors } from '../../../constants/theme';
import { useServices } from '../../../hooks/useServices';
import { showToast } from '../../../hooks/useToast';
import { useEntitlementMutation } from '../hooks/useEntitlement';
import { describePlanError, formatOfferPrice, formatUnits } from '../services/planText';
import { FunctionRows } from './FunctionRows';

export function PurchaseSheet({ offer, onClose }) {
  const { t } = useTranslation('plan');
  const { billing } = useServices();
  const { tier, period, quotaUnits } = offer;
  const purchase = useEntitlementMutation(() => billing.purchase(tier, period), {
    onSuccess: (entitlement) => {
      showToast({ message: t(entitlement ? 'purchased' : 'checkoutOpened') });
      onClose();
    },
  });

  function describeAllowance(name) {
    const { units, requiredTier = tier } = METERED_FUNCTIONS[name];
    return requiredTier === tier ? t('upTo', { total: formatUnits(Math.floor(quotaUnits / units)) }) : t('notIncluded');
  }

  return (
    <Sheet
      title={`${t(`tier.${tier}.name`)} · ${formatOfferPrice(t, offer)}`}
      subtitle={t('sharedUnits', { units: formatUnits(quotaUnits) })}
      onClose={onClose}
    >
      <FunctionRows getValue={describeAllowance} />
      <View style={sheetContentStyle}>
        <Text variant="small" color={colors.textSecondary}>
          {t('terms')}
        </Text>
        {purchase.isError && <Banner tone="error" message={describePlanError(t, purchase.error)} />}
        <Button
          label={t('buy', { tier: t(`tier.${tier}.name`) })}
          testID="purchase"
          isLoading={purchase.isPending}
          onPress={() => purchase.mutate()}
        />
      </View>
    </Sheet>
  );
}
