import { LANGUAGES } from '@saoek/engine/account.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { OptionSheet } from '../../../components/common/SelectField';
import { Text } from '../../../components/common/Text';
import { colors } from '../../../constants/theme';
import { useProfile, useSession } from '../../../hooks/useSession';
import { showToast } from '../../../hooks/useToast';

export function PreferencesCard() {
  const { t } = useTranslation('settings');
  const { updateProfile } = useSession();
  const { language } = useProfile();
  const [isChoosing, setIsChoosing] = useState(false);

  function selectLanguage(nextLanguage) {
    setIsChoosing(false);
    updateProfile({ language: nextLanguage }).catch(() => showToast({ message: t('saveFailed') }));
  }

  return (
    <Card isFlush>
      <ListRow
        icon="globe-outline"
        title={t('language')}
        trailing={<Text color={colors.textMuted}>{t(`languageName.${language}`)}</Text>}
        hasChevron
        onPress={() => setIsChoosing(true)}
      />
      <ListRow
        icon="resize-outline"
        title={t('units')}
        trailing={<Text color={colors.textMuted}>SI · kN, m, MPa</Text>}
        hasDivider
      />
      {isChoosing && (
        <OptionSheet
          title={t('language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`languageName.${value}`) }))}
          value={language}
          onSelect={selectLanguage}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Card>
  );
}
