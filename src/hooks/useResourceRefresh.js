import { useQueryClient } from '@tanstack/react-query';
import usePullToRefresh from './usePullToRefresh';

/** Returns pull-to-refresh props for a screen with several queries. resourceKeys are QUERY_KEY values. */
export default function useResourceRefresh(resourceKeys) {
  const queryClient = useQueryClient();

  return usePullToRefresh(() =>
    queryClient.invalidateQueries({
      predicate: ({ queryKey }) => resourceKeys.includes(queryKey[0]),
    }),
  );
}
