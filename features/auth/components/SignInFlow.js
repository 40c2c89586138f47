import { useState } from 'react';
import { CodeForm } from './CodeForm';
import { SignInForm } from './SignInForm';

/** Asks for the e-mail address, then for its code or password. `onPasswordPurpose` receives the step that follows. */
export function SignInFlow({ onPasswordPurpose, onSelectLanguage }) {
  const [typedEmail, setTypedEmail] = useState('');
  // `{ email, isPasswordReset }` once a code has been sent.
  const [codeRequest, setCodeRequest] = useState(null);

  function choosePasswordStep({ isNewAccount }) {
    if (isNewAccount) onPasswordPurpose('create');
    else onPasswordPurpose(codeRequest.isPasswordReset ? 'reset' : null);
  }

  function returnToEmail() {
    onPasswordPurpose(null);
    setCodeRequest(null);
  }

  if (codeRequest) return <CodeForm email={codeRequest.email} onVerified={choosePasswordStep} onBack={returnToEmail} />;
  return (
    <SignInForm
      typedEmail={typedEmail}
      onChangeEmail={setTypedEmail}
      onCodeSent={setCodeRequest}
      onSelectLanguage={onSelectLanguage}
    />
  );
}
