import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { QueryState } from '../../../components/common/QueryState';
import { useHideSplashScreen } from '../../../hooks/useHideSplashScreen';
import { useServices } from '../../../hooks/useServices';
import { loadDeviceStore, recordUser } from '../services/deviceStore';
import { PasswordSetup } from './PasswordSetup';
import { SessionProvider } from './SessionProvider';
import { SignInFlow } from './SignInFlow';
import { Welcome } from './Welcome';

function AccountGate({ deviceStore, children }) {
  const { auth } = useServices();
  const { i18n } = useTranslation();
  const { user, disclaimerAcceptedAt, language } = useStore(deviceStore);
  // Why the last session ended, and the password step that follows a sign-in by code: `create`, `reset` or null.
  const [notice, setNotice] = useState(null);
  const [passwordPurpose, setPasswordPurpose] = useState(null);

  useHideSplashScreen(!disclaimerAcceptedAt || !user);
  useEffect(() => auth.subscribe((nextUser) => recordUser(deviceStore, nextUser)), [auth, deviceStore]);
  useEffect(() => {
    i18n.changeLanguage(language);
  }, [i18n, language]);

  function acceptDisclaimer() {
    setNotice(null);
    deviceStore.setState({ disclaimerAcceptedAt: Date.now() });
  }

  const selectLanguage = (nextLanguage) => deviceStore.setState({ language: nextLanguage });

  if (!disclaimerAcceptedAt)
    return <Welcome notice={notice} onAccept={acceptDisclaimer} onSelectLanguage={selectLanguage} />;
  if (!user) return <SignInFlow onPasswordPurpose={setPasswordPurpose} onSelectLanguage={selectLanguage} />;
  if (passwordPurpose) return <PasswordSetup purpose={passwordPurpose} onDone={() => setPasswordPurpose(null)} />;
  return (
    <SessionProvider key={user.uid} user={user} deviceStore={deviceStore} onEnding={setNotice}>
      {children}
    </SessionProvider>
  );
}

/** Shows `children` to a signed-in user who has accepted the disclaimer, and the steps to get there to anyone else. */
export function SessionGate({ children }) {
  const services = useServices();
  const { i18n } = useTranslation();

  async function loadDevice() {
    const deviceStore = await loadDeviceStore(services);
    await i18n.changeLanguage(deviceStore.getState().language);
    return deviceStore;
  }

  const query = useQuery({ queryKey: ['device'], queryFn: loadDevice, staleTime: Infinity });
  useHideSplashScreen(query.isError);
  return (
    <QueryState query={query}>
      {(deviceStore) => <AccountGate deviceStore={deviceStore}>{children}</AccountGate>}
    </QueryState>
  );
}
