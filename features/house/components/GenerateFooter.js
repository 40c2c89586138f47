import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { ScreenFooter } from '../../../components/common/Screen';
import { formatCost } from '../../plan/services/planText';

/** `restriction` is that of `useAiGate`. A restricted button shows a lock, and `onPress` then offers the upgrade. */
export function GenerateFooter({ restriction, isValid, isGenerating, onPress }) {
  const { t } = useTranslation('house');
  const cost = formatCost(t, 'renderHouse');
  return (
    <ScreenFooter>
      <Button
        variant={restriction ? 'secondary' : 'primary'}
        icon={restriction ? 'lock-closed-outline' : 'sparkles-outline'}
        label={isGenerating ? t('generating') : t('generate', { cost })}
        testID="generate"
        disabled={!isValid}
        isLoading={isGenerating}
        onPress={onPress}
        style={{ flex: 1 }}
      />
    </ScreenFooter>
  );
}
