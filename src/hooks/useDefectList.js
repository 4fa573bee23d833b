import { listDefects } from '../api/defectApi';
import { QUERY_KEY } from '../constants/queryKeys';
import usePagedQuery from './usePagedQuery';

/** params are the query parameters of GET /defects. */
export default function useDefectList(params) {
  return usePagedQuery({ queryKey: [QUERY_KEY.DEFECTS, 'list'], listPage: listDefects, params });
}
