import { useInfiniteQuery } from '@tanstack/react-query';
import { useHttpClient } from '../context/SessionContext';

function flattenPages({ pages }) {
  return pages.flatMap((page) => page.items);
}

/** An infinite query over listPage(httpClient, params). Its data is the items of all loaded pages. */
export default function usePagedQuery({ queryKey, listPage, params, ...queryOptions }) {
  const httpClient = useHttpClient();

  return useInfiniteQuery({
    queryKey: [...queryKey, params],
    queryFn: ({ pageParam }) => listPage(httpClient, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next_cursor,
    select: flattenPages,
    ...queryOptions,
  });
}
