import { listInspections } from '../api/inspectionApi';
import { INSPECTION_LIST_QUERY_KEY } from '../constants/feedQueryKeys';
import usePagedQuery from './usePagedQuery';

/** params are the query parameters of GET /inspections. */
export default function useInspectionList(params) {
  return usePagedQuery({
    queryKey: INSPECTION_LIST_QUERY_KEY,
    listPage: listInspections,
    params,
    // It compares by index, so one prepended row would copy and render every other row.
    structuralSharing: false,
  });
}
