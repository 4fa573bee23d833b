import { MAX_INSPECTION_ID_FILTER_COUNT } from '@rigwalk/common';
import { listInspections } from '../api/inspectionApi';
import { FEED_REFETCH_THROTTLE_MS, FEED_ROW_THROTTLE_MS } from '../config/timeouts';
import { EXPORT_COUNT_QUERY_KEY, INSPECTION_LIST_QUERY_KEY } from '../constants/feedQueryKeys';
import { QUERY_KEY } from '../constants/queryKeys';
import createThrottledTask from './createThrottledTask';
import mergeInspectionRows from './mergeInspectionRows';

const DEPENDENT_QUERY_KEYS = [
  [QUERY_KEY.DASHBOARD],
  [QUERY_KEY.DEFECTS],
  [QUERY_KEY.VEHICLES],
  [QUERY_KEY.INSPECTIONS, 'detail'],
  EXPORT_COUNT_QUERY_KEY,
];

/** A running fetch can have read the server's data before the event, and would overwrite newer data. */
function waitUntilFetched(queryClient, queryKey) {
  return new Promise((resolve) => {
    const unsubscribe = queryClient.getQueryCache().subscribe(resolveIfFetched);

    function resolveIfFetched() {
      if (queryClient.isFetching({ queryKey }) === 0) {
        unsubscribe();
        resolve();
      }
    }
    resolveIfFetched();
  });
}

/**
 * Applies feed events to the queries on screen. An inspection list loads only the changed rows, so
 * the number of requests does not depend on how many of its pages are loaded.
 */
export default function createFeedUpdater({ httpClient, queryClient }) {
  const pendingIds = new Set();
  const listTask = createThrottledTask(updateLists, FEED_ROW_THROTTLE_MS);
  const dependentTask = createThrottledTask(
    () => Promise.all(DEPENDENT_QUERY_KEYS.map(refetchQueries)),
    FEED_REFETCH_THROTTLE_MS,
  );

  async function refetchQueries(queryKey) {
    await waitUntilFetched(queryClient, queryKey);
    await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }

  async function updateList(queryKey, changedIds) {
    const listParams = queryKey.at(-1);
    const page = await listInspections(httpClient, {
      ...listParams,
      ids: changedIds.join(','),
      limit: changedIds.length,
    }).catch(() => null);
    await waitUntilFetched(queryClient, queryKey);

    if (page && queryClient.getQueryState(queryKey)?.status === 'success') {
      queryClient.setQueryData(queryKey, (pagedData) =>
        mergeInspectionRows(pagedData, { changedIds, matchingRows: page.items }),
      );
    } else {
      // After a failed request, the list can lack more than changedIds.
      await refetchQueries(queryKey);
    }
  }

  async function updateLists() {
    const changedIds = [...pendingIds].slice(0, MAX_INSPECTION_ID_FILTER_COUNT);
    changedIds.forEach((id) => pendingIds.delete(id));

    const lists = queryClient
      .getQueryCache()
      .findAll({ queryKey: INSPECTION_LIST_QUERY_KEY, type: 'active' });
    await Promise.all(lists.map((list) => updateList(list.queryKey, changedIds)));
    if (pendingIds.size > 0) {
      listTask.run();
    }
  }

  function applyEvent({ id }) {
    pendingIds.add(id);
    listTask.run();
    dependentTask.run();
  }

  function refetchAll() {
    refetchQueries(INSPECTION_LIST_QUERY_KEY);
    dependentTask.run();
  }

  function stopUpdates() {
    listTask.stop();
    dependentTask.stop();
  }

  return { applyEvent, refetchAll, stopUpdates };
}
