import { listMembers } from '../api/memberApi';
import { QUERY_KEY } from '../constants/queryKeys';
import usePagedQuery from './usePagedQuery';

/** params are the query parameters of GET /members. */
export default function useMemberList(params) {
  return usePagedQuery({ queryKey: [QUERY_KEY.MEMBERS, 'list'], listPage: listMembers, params });
}
