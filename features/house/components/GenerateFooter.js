import { METERED_FUNCTIONS } from '@saoek/engine/plans.js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { ScreenFooter } from '../../../components/common/Screen';

/** `restriction` is that of `useAiGate`. A restricted button shows a lock, and `onPress` then offers the upgrade. */
export function GenerateFooter({ restriction, isValid, isGenerating, onPress }) {
  const { t } = useTranslation('house');
  const cost = t('plan:cost', { count: METERED_FUNCTIONS.renderHouse.units });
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
