import { useQuery } from '@tanstack/react-query';
import { getExportCount } from '../api/exportApi';
import { EXPORT_COUNT_QUERY_KEY } from '../constants/feedQueryKeys';
import { useHttpClient } from '../context/SessionContext';

/** A query for the number of inspections that an export with params would contain. */
export default function useExportCount(params, { enabled }) {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: [...EXPORT_COUNT_QUERY_KEY, params],
    queryFn: () => getExportCount(httpClient, params),
    select: (body) => body.inspection_count,
    enabled,
  });
}
