import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getInspection } from '../api/inspectionApi';
import { useHttpClient } from '../context/SessionContext';
import { getInspectionQueryKey } from '../sync/inspectionQueries';
import { convertToInspection } from '../sync/recordConversions';
import { useUnsentRecords } from './useLocalRecords';

/**
 * Returns a signed inspection from the server or, until the server has it, from the phone. Its
 * status is "queued" or "failed" while any part of it is unsent.
 */
export default function useInspection(inspectionId) {
  const httpClient = useHttpClient();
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
    return { ...(query.data ?? convertToInspection(unsentRecord)), status: unsentRecord.status };
  }, [query.data, unsentRecord]);

  return { inspection, isOnServer: query.data !== undefined, query };
}
