import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet, sheetContentStyle } from '../../../components/common/Sheet';
import { Spinner } from '../../../components/common/Spinner';
import { SwitchField } from '../../../components/common/SwitchField';
import { Text } from '../../../components/common/Text';
import { colors, spacing } from '../../../constants/theme';
import { useServices } from '../../../hooks/useServices';
import { showToast } from '../../../hooks/useToast';
import { useConsentMutation, useEntitlementMutation } from '../hooks/useEntitlement';
import { describePlanError } from '../services/planText';
import { ConsentSheet } from './ConsentSheet';

export function ManageCard({ entitlement }) {
  const { t } = useTranslation('plan');
  const { billing } = useServices();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const onError = (error) => showToast({ message: describePlanError(t, error) });
  const consent = useConsentMutation({ onError });
  const restoration = useEntitlementMutation(billing.restore, {
    onSuccess: ({ tier, period }) =>
      showToast({ message: period ? t('restored', { tier: t(`tier.${tier}.name`) }) : t('nothingToRestore') }),
    onError,
  });

  return (
    <Card isFlush>
      <ListRow
        icon="refresh-outline"
        title={t('restore')}
        subtitle={t('restoreHint')}
        trailing={restoration.isPending && <Spinner />}
        disabled={restoration.isPending}
        onPress={() => restoration.mutate()}
      />
      <ListRow
        icon="options-outline"
        title={t('manage.title')}
        hasDivider
        hasChevron
        onPress={() => setOpenSheet('manage')}
      />
      {entitlement && (
        <SwitchField
          label={t('consent.switch')}
          value={entitlement.hasAiConsent && !consent.isPending}
          onChange={(isOn) => (isOn ? setOpenSheet('consent') : consent.mutate(false))}
          style={styles.consent}
        />
      )}
      {openSheet === 'consent' && <ConsentSheet onConsent={closeSheet} onClose={closeSheet} />}
      {openSheet === 'manage' && (
        <Sheet title={t('manage.title')} onClose={closeSheet}>
          <View style={sheetContentStyle}>
            {['where', 'after', 'trial'].map((id) => (
              <Text key={id} color={colors.textSecondary}>
                {t(`manage.${id}`)}
              </Text>
            ))}
          </View>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  consent: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
