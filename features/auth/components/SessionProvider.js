import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { QueryState } from '../../../components/common/QueryState';
import { QueryProvider } from '../../../components/QueryProvider';
import { useHideSplashScreen } from '../../../hooks/useHideSplashScreen';
import { applyRecordChange, DatabaseContext } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { SessionContext } from '../../../hooks/useSession';
import { hideToast } from '../../../hooks/useToast';
import { useOpenSession } from '../hooks/useOpenSession';

function OpenSession({ session, deviceStore, children }) {
  const { database, profileStore } = session;
  const queryClient = useQueryClient();
  const language = useStore(profileStore, (state) => state.profile.language);

  useEffect(() => database.subscribe((change) => applyRecordChange(queryClient, change)), [database, queryClient]);
  useEffect(() => {
    deviceStore.setState({ language });
  }, [deviceStore, language]);
  useEffect(() => hideToast, []);

  return (
    <SessionContext value={session}>
      <DatabaseContext value={database}>{children}</DatabaseContext>
    </SessionContext>
  );
}

/**
 * Gives `children` the database, query cache and sync job of `user`, which no other account shares. `onEnding` receives
 * the notice to show after the session.
 */
export function SessionProvider({ user, deviceStore, onEnding, children }) {
  const { auth, crashReports } = useServices();

  async function endDeletedSession(session) {
    onEnding('accountDeleted');
    await session.eraseLocalData().catch(crashReports.reportError);
    await auth.signOut();
  }

  function addActions(session) {
    return {
      ...session,
      signOut: auth.signOut,
      deleteAccount: () => auth.deleteAccount().then(() => endDeletedSession(session)),
    };
  }

  const query = useOpenSession({ user, deviceStore, onAccountDeleted: endDeletedSession });
  useHideSplashScreen(Boolean(query.data || query.isError));
  return (
    <QueryState query={query}>
      {(session) => (
        <QueryProvider>
          <OpenSession session={addActions(session)} deviceStore={deviceStore}>
            {children}
          </OpenSession>
        </QueryProvider>
      )}
    </QueryState>
  );
}
