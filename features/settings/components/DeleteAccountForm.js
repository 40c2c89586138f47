import { DELETION_CONFIRMATION } from '@saoek/engine/account.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { sheetContentStyle } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import { TextField } from '../../../components/common/TextField';
import { colors } from '../../../constants/theme';
import { useSession } from '../../../hooks/useSession';
import { ErrorBanner } from '../../auth/components/ErrorBanner';

export function DeleteAccountForm() {
  const { t } = useTranslation('settings');
  const { user, deleteAccount } = useSession();
  const [confirmation, setConfirmation] = useState('');
  const deletion = useMutation({ mutationFn: deleteAccount });
  const isConfirmed = confirmation.trim() === DELETION_CONFIRMATION;

  function submitDeletion() {
    if (isConfirmed) deletion.mutate();
  }

  return (
    <View style={sheetContentStyle}>
      <Text>{t('deletion.message', { email: user.email })}</Text>
      <Text variant="small" color={colors.textSecondary}>
        {t('deletion.details')}
      </Text>
      <TextField
        label={t('deletion.label', { word: DELETION_CONFIRMATION })}
        hint={t('deletion.hint')}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ErrorBanner mutation={deletion} onRetry={submitDeletion} />
      <Button
        variant="danger"
        label={t('deletion.confirm')}
        disabled={!isConfirmed}
        isLoading={deletion.isPending}
        onPress={submitDeletion}
      />
    </View>
  );
}
