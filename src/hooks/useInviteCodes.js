import { createInviteCode, listInviteCodes, revokeInviteCode } from '../api/inviteCodeApi';
import { QUERY_KEY } from '../constants/queryKeys';
import useApiMutation from './useApiMutation';
import usePagedQuery from './usePagedQuery';

export function useInviteCodeList() {
  return usePagedQuery({ queryKey: [QUERY_KEY.INVITE_CODES, 'list'], listPage: listInviteCodes });
}

export function useCreateInviteCode() {
  return useApiMutation(createInviteCode, [QUERY_KEY.INVITE_CODES]);
}

export function useRevokeInviteCode() {
  return useApiMutation(revokeInviteCode, [QUERY_KEY.INVITE_CODES]);
}
