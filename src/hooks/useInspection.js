import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getInspection } from '../api/inspectionApi';
import { useHttpClient } from '../context/SessionContext';
import { useSyncServices } from '../context/SyncContext';
import { getInspectionQueryKey } from '../sync/inspectionQueries';
import { convertToInspection } from '../sync/recordConversions';
import { useUnsentRecords } from './useLocalRecords';

/** An acknowledged defect that has left the cache keeps only its id. */
function describeUnsentRecord(record, cachedDefects) {
  const inspection = convertToInspection(record);
  const acknowledged_defects = inspection.acknowledged_defects.map(
    (defect) => cachedDefects.find(({ id }) => id === defect.id) ?? defect,
  );
  return { ...inspection, acknowledged_defects };
}

/**
 * Returns a signed inspection from the server or, until the server has it, from the phone. Its
 * status is "queued" or "failed" while any part of it is unsent.
 */
export default function useInspection(inspectionId) {
  const httpClient = useHttpClient();
  const { offlineCache } = useSyncServices();
  const cachedDefects = useStore(offlineCache.store, ({ defects }) => defects);
  const unsentRecord = useUnsentRecords().find((record) => record.id === inspectionId);
  const query = useQuery({
    queryKey: getInspectionQueryKey(inspectionId),
    queryFn: () => getInspection(httpClient, inspectionId),
    enabled: !unsentRecord || unsentRecord.is_report_stored,
  });

  const inspection = useMemo(() => {
    if (!unsentRecord) {
      return query.data;
    }
    const report = query.data ?? describeUnsentRecord(unsentRecord, cachedDefects);
    return { ...report, status: unsentRecord.status };
  }, [query.data, unsentRecord, cachedDefects]);

  return { inspection, isOnServer: query.data !== undefined, query };
}
