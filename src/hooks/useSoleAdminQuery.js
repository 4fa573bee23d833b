import { MEMBER_ROLE } from '@rigwalk/common';
import { useQuery } from '@tanstack/react-query';
import { listMembers } from '../api/memberApi';
import { QUERY_KEY } from '../constants/queryKeys';
import { useSession } from '../context/SessionContext';

/** Its data is true for the only active administrator. The query does not run for a driver. */
export default function useSoleAdminQuery() {
  const { httpClient, isAdmin } = useSession();

  return useQuery({
    queryKey: [QUERY_KEY.MEMBERS, 'activeAdmins'],
    queryFn: () => listMembers(httpClient, { role: MEMBER_ROLE.ADMIN, active: true, limit: 2 }),
    select: (page) => page.items.length === 1,
    enabled: isAdmin,
  });
}
