import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../components/common/Banner';
import { Card } from '../components/common/Card';
import { Screen, screenContentStyle, ScreenHeader } from '../components/common/Screen';
import { Spinner } from '../components/common/Spinner';
import { Text } from '../components/common/Text';
import { colors, spacing } from '../constants/theme';
import { CurrentPlanCard } from '../features/plan/components/CurrentPlanCard';
import { FunctionRows } from '../features/plan/components/FunctionRows';
import { ManageCard } from '../features/plan/components/ManageCard';
import { OfferList } from '../features/plan/components/OfferList';
import { useEntitlement } from '../features/plan/hooks/useEntitlement';
import { formatCost } from '../features/plan/services/planText';
import { useServices } from '../hooks/useServices';

function Heading({ children }) {
  return (
    <Text variant="smallLabel" color={colors.textSecondary} role="heading" style={{ marginTop: spacing.sm }}>
      {children}
    </Text>
  );
}

/** The Plan tab. An upgrade offer pushes it as the route `Upgrade`, so that the user returns to their work. */
export function PlanScreen({ navigation, route }) {
  const { t } = useTranslation('plan');
  const { PlanAccessory } = useServices();
  const { entitlement, status, refresh } = useEntitlement();
  const insets = useSafeAreaInsets();
  const isPushed = route.name === 'Upgrade';
  useFocusEffect(useCallback(() => void refresh(), [refresh]));

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={isPushed ? navigation.goBack : undefined}>
        {status === 'refreshing' && <Spinner aria-label={t('loading')} style={{ marginRight: spacing.md }} />}
        {PlanAccessory && <PlanAccessory />}
      </ScreenHeader>
      <ScrollView
        contentContainerStyle={[screenContentStyle, isPushed && { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {status === 'failed' && (
          <Banner
            tone="warning"
            message={t(entitlement ? 'refreshFailed' : 'entitlementUnknown')}
            actionLabel={t('retry')}
            onAction={refresh}
          />
        )}
        {entitlement && <CurrentPlanCard entitlement={entitlement} />}
        <Heading>{t('comparePlans')}</Heading>
        <OfferList entitlement={entitlement} />
        <Heading>{t('unitCosts')}</Heading>
        <Card isFlush>
          <FunctionRows getValue={(name) => formatCost(t, name)} />
        </Card>
        <Text variant="small" color={colors.textMuted}>
          {t('costNote')}
        </Text>
        <ManageCard entitlement={entitlement} />
      </ScrollView>
    </Screen>
  );
}
