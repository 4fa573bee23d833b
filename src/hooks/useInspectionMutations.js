import { useQueryClient } from '@tanstack/react-query';
import { patchResolutionNote, postResolution } from '../api/defectApi';
import { markInspectionReviewed } from '../api/inspectionApi';
import { QUERY_KEY } from '../constants/queryKeys';
import { getInspectionQueryKey } from '../sync/inspectionQueries';
import useApiMutation from './useApiMutation';

const { DASHBOARD, DEFECTS, INSPECTIONS, OFFLINE_CACHE, VEHICLES } = QUERY_KEY;

/** Caches the inspection that sendRequest returns, so its screen does not wait for a refetch. */
function useInspectionMutation(sendRequest, resourceKeys) {
  const queryClient = useQueryClient();

  return useApiMutation(async (httpClient, variables) => {
    const inspection = await sendRequest(httpClient, variables);
    queryClient.setQueryData(getInspectionQueryKey(inspection.id), inspection);
  }, resourceKeys);
}

export function useReviewInspection() {
  return useInspectionMutation(markInspectionReviewed, [INSPECTIONS, DASHBOARD]);
}

export function useResolveDefect() {
  return useInspectionMutation(postResolution, [
    INSPECTIONS,
    DEFECTS,
    VEHICLES,
    DASHBOARD,
    OFFLINE_CACHE,
  ]);
}

export function useAmendResolutionNote() {
  return useInspectionMutation(patchResolutionNote, [INSPECTIONS, DEFECTS, OFFLINE_CACHE]);
}
