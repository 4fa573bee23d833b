import { createResetCode, updateMember } from '../api/memberApi';
import { QUERY_KEY } from '../constants/queryKeys';
import { useSession } from '../context/SessionContext';
import useApiMutation from './useApiMutation';

export function useMemberUpdate() {
  const { updateAccount } = useSession();
  const requestUpdate = useApiMutation(updateMember, [QUERY_KEY.MEMBERS]);

  // Administrators can change their own role. updateAccount ignores every other member.
  return async (fields) => updateAccount({ member: await requestUpdate(fields) });
}

export function useResetCodeCreation() {
  return useApiMutation(createResetCode);
}
