import { useQuery } from '@tanstack/react-query';
import { getDashboard } from '../api/dashboardApi';
import { QUERY_KEY } from '../constants/queryKeys';
import { useHttpClient } from '../context/SessionContext';

export default function useDashboard(queryOptions) {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: [QUERY_KEY.DASHBOARD],
    queryFn: () => getDashboard(httpClient),
    ...queryOptions,
  });
}
