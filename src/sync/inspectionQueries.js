// Keeps the query cache current as the queue delivers, so that a receipt does not show older data
// when its local record is deleted.

import { PHOTO_STATUS } from '@rigwalk/common';
import { QUERY_KEY } from '../constants/queryKeys';

export const RECENT_INSPECTIONS_QUERY_KEY = [QUERY_KEY.OFFLINE_CACHE, 'recentInspections'];

export function getInspectionQueryKey(inspectionId) {
  return [QUERY_KEY.INSPECTIONS, 'detail', inspectionId];
}

export function cacheStoredReport(queryClient, inspection) {
  queryClient.setQueryData(getInspectionQueryKey(inspection.id), inspection);
  for (const resourceKey of [
    QUERY_KEY.INSPECTIONS,
    QUERY_KEY.VEHICLES,
    QUERY_KEY.DEFECTS,
    QUERY_KEY.DASHBOARD,
  ]) {
    queryClient.invalidateQueries({ queryKey: [resourceKey] });
  }
}

/** photoKey is null for a photo that the driver skipped. */
export function cacheSettledPhoto(queryClient, { inspectionId, itemId, photoKey }) {
  const changes = {
    photo_key: photoKey,
    photo_status: photoKey ? PHOTO_STATUS.STORED : PHOTO_STATUS.UNAVAILABLE,
  };
  const updateItem = (item) => (item.id === itemId ? { ...item, ...changes } : item);

  queryClient.setQueryData(
    getInspectionQueryKey(inspectionId),
    (inspection) =>
      inspection && { ...inspection, item_results: inspection.item_results.map(updateItem) },
  );
  queryClient.invalidateQueries({ queryKey: [QUERY_KEY.INSPECTIONS] });
  queryClient.invalidateQueries({ queryKey: RECENT_INSPECTIONS_QUERY_KEY });
}
