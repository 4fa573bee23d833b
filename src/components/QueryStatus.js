import { getErrorMessage } from '../utils/errorMessages';
import EmptyState from './EmptyState';
import LoadingIndicator from './LoadingIndicator';

/** The offline, error or loading state of a query that has no data. */
export default function QueryStatus({ query }) {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off"
        title="You're offline"
        hint="This will load when you reconnect."
      />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <EmptyState
        icon="error-outline"
        title="Couldn't load this"
        hint={getErrorMessage(query.error)}
        actionLabel="Try again"
        onAction={query.refetch}
      />
    );
  }
  return <LoadingIndicator />;
}
