import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Sheet, sheetContentStyle } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import { colors } from '../../../constants/theme';
import { useEntitlement } from '../hooks/useEntitlement';
import { formatCost, formatUnitsLeft } from '../services/planText';
import { TrialButton } from './TrialButton';

/** Says why the metered function `name` is locked, and offers the trial or the plans. */
export function UpgradeSheet({ name, restriction, onClose }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { entitlement } = useEntitlement();
  const isTrialOffered = restriction === 'planRequired' && entitlement.canStartTrial;

  function showPlans() {
    onClose();
    navigation.navigate('Upgrade');
  }

  return (
    <Sheet title={t(`restriction.${restriction}.title`)} subtitle={formatUnitsLeft(t, entitlement)} onClose={onClose}>
      <View style={sheetContentStyle}>
        <Text color={colors.textSecondary}>
          {isTrialOffered ? t('trial.message') : t(`restriction.${restriction}.message`, { cost: formatCost(t, name) })}
        </Text>
        {isTrialOffered && <TrialButton onStarted={onClose} />}
        <Button
          variant={isTrialOffered ? 'secondary' : 'primary'}
          label={t('seePlans')}
          testID="see-plans"
          onPress={showPlans}
        />
      </View>
    </Sheet>
  );
}
