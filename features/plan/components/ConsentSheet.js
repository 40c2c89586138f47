import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { Sheet, sheetContentStyle } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import { colors, spacing } from '../../../constants/theme';
import { useConsentMutation } from '../hooks/useEntitlement';
import { describePlanError } from '../services/planText';

const POINTS = [
  { id: 'sent', icon: 'cloud-upload-outline' },
  { id: 'notSent', icon: 'lock-closed-outline' },
  { id: 'review', icon: 'alert-circle-outline' },
];

export function ConsentSheet({ onConsent, onClose }) {
  const { t } = useTranslation('plan');
  const consent = useConsentMutation();
  return (
    <Sheet title={t('consent.title')} subtitle={t('consent.subtitle')} onClose={onClose}>
      <View style={sheetContentStyle}>
        {POINTS.map(({ id, icon }) => (
          <View key={id} style={styles.point}>
            <Icon name={icon} color={colors.primary} />
            <Text color={colors.textSecondary} style={styles.text}>
              {t(`consent.${id}`)}
            </Text>
          </View>
        ))}
        {consent.isError && <Banner tone="error" message={describePlanError(t, consent.error)} />}
        <Button
          label={t('consent.allow')}
          testID="allow-ai"
          isLoading={consent.isPending}
          onPress={() => consent.mutate(true, { onSuccess: onConsent })}
        />
        <Button variant="secondary" label={t('consent.decline')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
