import useAsyncAction from './useAsyncAction';
import useIsOnline from './useIsOnline';

/** Returns the props of a RefreshControl or FlatList. A background refetch shows no spinner. */
export default function usePullToRefresh(refreshData) {
  const [onRefresh, isRefreshing] = useAsyncAction(() => refreshData());
  // Offline, a refetch pauses until the phone reconnects.
  const isOnline = useIsOnline();

  return { onRefresh, refreshing: isRefreshing && isOnline };
}
