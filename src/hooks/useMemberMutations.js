import { useQueryClient } from '@tanstack/react-query';
import { createResetCode, updateMember } from '../api/memberApi';
import { QUERY_KEY } from '../constants/queryKeys';
import { useSession } from '../context/SessionContext';
import useApiMutation from './useApiMutation';

function replaceMember(listData, member) {
  const pages = listData.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (item.id === member.id ? member : item)),
  }));
  return { ...listData, pages };
}

export function useUpdateMember() {
  const queryClient = useQueryClient();
  const { updateAccount } = useSession();

  return useApiMutation(
    async (httpClient, fields) => {
      const member = await updateMember(httpClient, fields);
      // The refetch alone would show the change only after one request for each loaded page.
      queryClient.setQueriesData(
        { queryKey: [QUERY_KEY.MEMBERS, 'list'] },
        (listData) => listData && replaceMember(listData, member),
      );
      // Administrators can change their own role. updateAccount ignores every other member.
      await updateAccount({ member });
    },
    [QUERY_KEY.MEMBERS],
  );
}

export function useCreateResetCode() {
  return useApiMutation(createResetCode);
}
