import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

// Requests run immediately even when offline: local ones succeed, and server calls fail with a message and a retry.
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', retry: false },
  mutations: { networkMode: 'always', gcTime: 0 },
};

/** Gives `children` a query cache of their own, which is emptied when they unmount. */
export function QueryProvider({ children }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
