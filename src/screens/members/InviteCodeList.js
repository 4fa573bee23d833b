import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import { useInviteCodeList } from '../../hooks/useInviteCodes';
import InviteCodeListItem from './InviteCodeListItem';

export default function InviteCodeList() {
  const query = useInviteCodeList();

  return (
    <PagedList
      query={query}
      keyExtractor={(inviteCode) => inviteCode.code}
      renderItem={({ item }) => <InviteCodeListItem inviteCode={item} />}
      emptyState={
        <EmptyState
          icon="vpn-key"
          title="No open invite codes"
          hint="Tap Invite to create one. It stays here until it is used or expires."
        />
      }
    />
  );
}
