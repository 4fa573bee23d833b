import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const MAX_QUERY_RETRY_COUNT = 1;

function shouldRetryQuery(retryCount, error) {
  const isClientError = error.status < 500;
  return !isClientError && retryCount < MAX_QUERY_RETRY_COUNT;
}

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: shouldRetryQuery },
      // By default an offline mutation pauses and runs later, after its form has closed.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Mounted once per session, so the next member on a shared phone starts with no cached queries. */
export default function QueryProvider({ children }) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
