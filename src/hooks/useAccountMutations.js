import { updateOrganization, updatePassword, updateProfile } from '../api/accountApi';
import { QUERY_KEY } from '../constants/queryKeys';
import { useSession } from '../context/SessionContext';
import useApiMutation from './useApiMutation';

export function useUpdateProfile() {
  const { updateAccount } = useSession();
  const requestUpdate = useApiMutation(updateProfile, [QUERY_KEY.MEMBERS]);

  return async (fields) => updateAccount(await requestUpdate(fields));
}

export function useUpdatePassword() {
  return useApiMutation(updatePassword);
}

export function useUpdateOrganization() {
  const { updateAccount } = useSession();
  // time_zone decides which reports these queries count as today's or as within a date range.
  const requestUpdate = useApiMutation(updateOrganization, [
    QUERY_KEY.DASHBOARD,
    QUERY_KEY.INSPECTIONS,
    QUERY_KEY.VEHICLES,
  ]);

  return async (fields) => updateAccount({ organization: await requestUpdate(fields) });
}
