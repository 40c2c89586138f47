import { CODE_LENGTH, CODE_LIFETIME_MINUTES, extractDigits } from '@saoek/engine/account.js';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { TextField } from '../../../components/common/TextField';
import { useServices } from '../../../hooks/useServices';
import { AuthFrame } from './AuthFrame';
import { ErrorBanner } from './ErrorBanner';

export function CodeForm({ email, onVerified, onBack }) {
  const { t, i18n } = useTranslation('auth');
  const { auth } = useServices();
  const [code, setCode] = useState('');
  // A code works once, so a retry after a failed sign-in reuses the token that it gave.
  const verification = useRef(null);

  async function signInWithCode(fullCode) {
    verification.current ??= await auth.verifyCode({ email, code: fullCode });
    onVerified(verification.current);
    await auth.signInWithToken(verification.current.customToken);
  }

  const signIn = useMutation({ mutationFn: signInWithCode });
  const resend = useMutation({
    mutationFn: () => auth.requestCode({ email, language: i18n.language }),
    onSuccess: () => {
      verification.current = null;
      setCode('');
      signIn.reset();
    },
  });

  function submitCode(digits) {
    if (digits.length < CODE_LENGTH || signIn.isPending) return;
    resend.reset();
    signIn.mutate(digits);
  }

  function changeCode(text) {
    const digits = extractDigits(text).slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits !== code) submitCode(digits);
  }

  return (
    <AuthFrame title={t('code.title')} message={t('code.message', { email })} onBack={onBack}>
      <TextField
        label={t('code.label')}
        hint={t('code.hint', { minutes: CODE_LIFETIME_MINUTES })}
        value={code}
        onChangeText={changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      {resend.isSuccess && <Banner icon="mail-outline" message={t('code.resent')} />}
      <ErrorBanner mutation={signIn} onRetry={() => submitCode(code)} />
      <ErrorBanner mutation={resend} onRetry={resend.mutate} />
      <Button
        variant="dark"
        label={t('code.submit')}
        disabled={code.length < CODE_LENGTH}
        isLoading={signIn.isPending}
        onPress={() => submitCode(code)}
      />
      <Button variant="link" label={t('code.resend')} isLoading={resend.isPending} onPress={() => resend.mutate()} />
    </AuthFrame>
  );
}
