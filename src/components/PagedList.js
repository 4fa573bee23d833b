import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING_TOKENS } from '../constants/theme';
import usePullToRefresh from '../hooks/usePullToRefresh';
import useScrollContentStyle from '../hooks/useScrollContentStyle';
import LoadingIndicator from './LoadingIndicator';
import QueryStatus from './QueryStatus';
import RetryNotice from './RetryNotice';

function NextPageStatus({ query }) {
  if (query.isFetchingNextPage) {
    return <LoadingIndicator />;
  }
  if (query.isFetchNextPageError) {
    return (
      <RetryNotice title="Couldn't load more" error={query.error} onRetry={query.fetchNextPage} />
    );
  }
  return null;
}

/** Shows a usePagedQuery result, with pull to refresh, endless scroll and every query state. */
export default function PagedList({
  query,
  header,
  emptyState,
  refreshData = query.refetch,
  ...flatListProps
}) {
  const contentStyle = useScrollContentStyle();
  const refreshProps = usePullToRefresh(refreshData);

  async function loadNextPage() {
    if (!query.hasNextPage || query.isFetchingNextPage || query.isFetchNextPageError) {
      return;
    }
    if (query.isRefetching) {
      // Waits for the running refetch, which fetchNextPage would cancel.
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage();
  }

  const listHeader = (header || query.isRefetchError) && (
    <View style={styles.header}>
      {header}
      {query.isRefetchError && (
        <RetryNotice
          title="This list may be out of date"
          error={query.error}
          onRetry={refreshData}
        />
      )}
    </View>
  );

  return (
    <FlatList
      data={query.data}
      ListHeaderComponent={listHeader || null}
      ListEmptyComponent={query.data ? emptyState : <QueryStatus query={query} />}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={loadNextPage}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...refreshProps}
      {...flatListProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING_TOKENS.md },
});
