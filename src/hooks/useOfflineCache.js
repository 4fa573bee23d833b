// The offline cache holds the data. These queries only schedule its downloads and report their state.

import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { RECORD_STATUS } from '../constants/localStatuses';
import { QUERY_KEY } from '../constants/queryKeys';
import { useSyncServices } from '../context/SyncContext';
import applyInspection from '../sync/applyInspection';
import getFleetRefreshOptions from '../sync/getFleetRefreshOptions';
import { RECENT_INSPECTIONS_QUERY_KEY } from '../sync/inspectionQueries';
import { convertToInspection } from '../sync/recordConversions';
import { useUnsentRecords } from './useLocalRecords';

function useDownloadQuery({ downloadData, ...queryOptions }) {
  return useQuery({ ...queryOptions, queryFn: () => downloadData().then(() => true) });
}

/** Downloads all vehicles, templates and defects. */
export function useFleetDownload() {
  const { offlineCache } = useSyncServices();
  const refreshOptions = useStore(offlineCache.store, useShallow(getFleetRefreshOptions));

  return useDownloadQuery({
    queryKey: [QUERY_KEY.OFFLINE_CACHE, 'fleet'],
    downloadData: offlineCache.refreshFleet,
    ...refreshOptions,
  });
}

/** Downloads the mileage and defects of one vehicle. */
export function useVehicleDownload(vehicleId) {
  const { offlineCache } = useSyncServices();
  return useDownloadQuery({
    queryKey: [QUERY_KEY.OFFLINE_CACHE, 'vehicle', vehicleId],
    downloadData: () => offlineCache.refreshVehicle(vehicleId),
  });
}

export function useRecentInspectionDownload() {
  const { offlineCache } = useSyncServices();
  return useDownloadQuery({
    queryKey: RECENT_INSPECTIONS_QUERY_KEY,
    downloadData: offlineCache.refreshRecentInspections,
  });
}

/** Returns the cached data with the mileage, defects and sign-offs of this member's queued reports. */
export function useCachedFleet() {
  const { offlineCache } = useSyncServices();
  const cachedData = useStore(offlineCache.store);
  const unsentRecords = useUnsentRecords();

  return useMemo(
    () =>
      unsentRecords
        .filter((record) => record.status === RECORD_STATUS.QUEUED && !record.is_report_stored)
        .map(convertToInspection)
        .reduceRight(applyInspection, cachedData),
    [cachedData, unsentRecords],
  );
}

/** Returns this member's latest inspections on the server, newest first. */
export function useCachedRecentInspections() {
  const { offlineCache } = useSyncServices();
  return useStore(offlineCache.store, (cachedData) => cachedData.recent_inspections);
}
