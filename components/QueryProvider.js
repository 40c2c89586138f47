import { InvalidInputsError } from '@saoek/engine/validation.js';
import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../hooks/useServices';
import { ServiceError } from '../services/serviceError';

// Requests run immediately even when offline: local ones succeed, and server calls fail with a message and a retry.
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', retry: false },
  mutations: { networkMode: 'always', gcTime: 0 },
};

/** A screen shows every failure. One that is neither a failed service call nor invalid input is also a defect. */
function createQueryClient(crashReports) {
  function onError(error) {
    if (!(error instanceof ServiceError || error instanceof InvalidInputsError)) crashReports.reportError(error);
  }

  return new QueryClient({
    defaultOptions: QUERY_DEFAULTS,
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
  });
}

/** Gives `children` a query cache of their own, which is emptied when they unmount. */
export function QueryProvider({ children }) {
  const { crashReports } = useServices();
  const [queryClient] = useState(() => createQueryClient(crashReports));
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
