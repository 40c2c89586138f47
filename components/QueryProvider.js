import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

// A mutation runs at once even when offline: local writes succeed, and server calls fail with a message.
const QUERY_DEFAULTS = { mutations: { networkMode: 'always', gcTime: 0 } };

/** Gives `children` a query cache of their own, which is emptied when they unmount. */
export function QueryProvider({ children }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
