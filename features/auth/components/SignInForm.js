import { emailSchema } from '@saoek/engine/account.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { TextField } from '../../../components/common/TextField';
import { useServices } from '../../../hooks/useServices';
import { AuthFrame } from './AuthFrame';
import { ErrorBanner } from './ErrorBanner';
import { PasswordField } from './PasswordField';

export function SignInForm({ typedEmail, onChangeEmail, onCodeSent, onSelectLanguage }) {
  const { t, i18n } = useTranslation('auth');
  const { auth } = useServices();
  const [method, setMethod] = useState('code');
  const [password, setPassword] = useState('');
  // The last action that was pressed: `code`, `password` or `reset`. Field errors appear once there is one.
  const [action, setAction] = useState(null);
  const email = emailSchema.safeParse(typedEmail).data;

  async function performAction(nextAction) {
    if (nextAction === 'password') return auth.signInWithPassword({ email, password });
    await auth.requestCode({ email, language: i18n.language });
    return onCodeSent({ email, isPasswordReset: nextAction === 'reset' });
  }

  const request = useMutation({ mutationFn: performAction });

  function submitAction(nextAction) {
    if (request.isPending) return;
    setAction(nextAction);
    if (email && (nextAction !== 'password' || password)) request.mutate(nextAction);
  }

  function switchMethod() {
    request.reset();
    setAction(null);
    setMethod(method === 'code' ? 'password' : 'code');
  }

  return (
    <AuthFrame title={t('signIn.title')} message={t(`signIn.${method}.message`)} onSelectLanguage={onSelectLanguage}>
      <TextField
        label={t('email')}
        value={typedEmail}
        error={action && !email && t('emailInvalid')}
        onChangeText={onChangeEmail}
        onSubmitEditing={method === 'code' ? () => submitAction('code') : undefined}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType={method === 'code' ? 'send' : 'done'}
      />
      {method === 'password' && (
        <PasswordField
          label={t('password')}
          value={password}
          error={action === 'password' && !password && t('passwordRequired')}
          onChangeText={setPassword}
          onSubmitEditing={() => submitAction('password')}
          autoComplete="current-password"
        />
      )}
      <ErrorBanner mutation={request} onRetry={() => submitAction(action)} />
      <Button
        variant="dark"
        label={t(`signIn.${method}.submit`)}
        isLoading={request.isPending && action === method}
        onPress={() => submitAction(method)}
      />
      <View style={styles.links}>
        <Button
          variant="link"
          label={t(`signIn.${method}.switch`)}
          disabled={request.isPending}
          onPress={switchMethod}
        />
        {method === 'password' && (
          <Button
            variant="link"
            label={t('signIn.forgotPassword')}
            isLoading={request.isPending && action === 'reset'}
            onPress={() => submitAction('reset')}
          />
        )}
      </View>
    </AuthFrame>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
