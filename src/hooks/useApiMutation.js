import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useHttpClient } from '../context/SessionContext';

/**
 * Returns an async function that calls sendRequest(httpClient, variables) and then invalidates
 * resourceKeys. A failure invalidates them too, since a conflict means that the data is stale.
 */
export default function useApiMutation(sendRequest, resourceKeys = []) {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();

  const { mutateAsync } = useMutation({
    mutationFn: (variables) => sendRequest(httpClient, variables),
    onSettled: () => {
      for (const resourceKey of resourceKeys) {
        queryClient.invalidateQueries({ queryKey: [resourceKey] });
      }
    },
  });
  return mutateAsync;
}
