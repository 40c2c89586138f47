import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { openSession } from '../../../services/session';

/** Keeps the session of `user` open while the component is mounted. Returns the `query` of `QueryState`. */
export function useOpenSession({ user, deviceStore, onAccountDeleted }) {
  const services = useServices();
  const [outcome, setOutcome] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);
  const handleAccountDeleted = useEffectEvent(onAccountDeleted);

  useEffect(() => {
    const { language, disclaimerAcceptedAt } = deviceStore.getState();
    const opening = openSession(services, {
      user,
      initialProfile: { language, disclaimerAcceptedAt },
      onAccountDeleted: () => opening.then((session) => handleAccountDeleted(session)),
    }).catch(services.crashReports.reportError);

    opening.then((session) => setOutcome(session ? { data: session } : { isError: true }));
    return () => {
      opening.then((session) => session?.close()).catch(services.crashReports.reportError);
    };
  }, [services, user, deviceStore, attemptCount]);

  return { ...outcome, refetch: () => setAttemptCount(attemptCount + 1) };
}
