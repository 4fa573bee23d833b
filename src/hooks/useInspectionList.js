import { listInspections } from '../api/inspectionApi';
import { QUERY_KEY } from '../constants/queryKeys';
import usePagedQuery from './usePagedQuery';

/** params are the query parameters of GET /inspections. */
export default function useInspectionList(params) {
  return usePagedQuery({
    queryKey: [QUERY_KEY.INSPECTIONS, 'list'],
    listPage: listInspections,
    params,
  });
}
