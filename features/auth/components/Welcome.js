import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Text } from '../../../components/common/Text';
import { colors } from '../../../constants/theme';
import { AuthFrame } from './AuthFrame';

export function Welcome({ notice, onAccept, onSelectLanguage }) {
  const { t } = useTranslation('auth');
  return (
    <AuthFrame title={t('welcome.title')} message={t('welcome.message')} onSelectLanguage={onSelectLanguage}>
      {notice && <Banner icon="checkmark-circle-outline" message={t(`notice.${notice}`)} />}
      <Text weight={500}>{t('disclaimer')}</Text>
      <Button variant="dark" label={t('welcome.accept')} onPress={onAccept} />
      <Text variant="caption" color={colors.textMuted} align="center">
        {t('welcome.recorded')}
      </Text>
    </AuthFrame>
  );
}
