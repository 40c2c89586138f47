import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { useServices } from '../../../hooks/useServices';
import { AuthFrame } from './AuthFrame';
import { ErrorBanner } from './ErrorBanner';
import { PasswordField } from './PasswordField';

const MINIMUM_PASSWORD_LENGTH = 8;

/** Offers a password right after a sign-in by code. `purpose` is `create` or `reset`. */
export function PasswordSetup({ purpose, onDone }) {
  const { t } = useTranslation('auth');
  const { auth } = useServices();
  const [password, setPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const save = useMutation({ mutationFn: () => auth.setPassword(password), onSuccess: onDone });
  const isLongEnough = password.length >= MINIMUM_PASSWORD_LENGTH;
  const lengthText = t('passwordSetup.length', { minimum: MINIMUM_PASSWORD_LENGTH });

  function submitPassword() {
    setIsSubmitted(true);
    if (isLongEnough && !save.isPending) save.mutate();
  }

  return (
    <AuthFrame title={t(`passwordSetup.${purpose}.title`)} message={t(`passwordSetup.${purpose}.message`)}>
      <PasswordField
        label={t('passwordSetup.label')}
        value={password}
        hint={lengthText}
        error={isSubmitted && !isLongEnough && lengthText}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
        autoComplete="new-password"
      />
      <ErrorBanner mutation={save} onRetry={submitPassword} />
      <Button variant="dark" label={t('passwordSetup.submit')} isLoading={save.isPending} onPress={submitPassword} />
      <Button variant="link" label={t('passwordSetup.skip')} disabled={save.isPending} onPress={onDone} />
    </AuthFrame>
  );
}
