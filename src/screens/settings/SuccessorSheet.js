import EmptyState from '../../components/EmptyState';
import SelectionSheet from '../../components/SelectionSheet';
import { useSession } from '../../context/SessionContext';
import useMemberList from '../../hooks/useMemberList';
import useSearch from '../../hooks/useSearch';

const NO_MEMBER_STATE = (
  <EmptyState
    icon="people-outline"
    title="No one to hand over to"
    hint="Invite or reactivate someone on the Drivers screen first."
  />
);

export default function SuccessorSheet(sheetProps) {
  const { member } = useSession();
  const { search, searchProps } = useSearch('Search members');
  const query = useMemberList({ search, active: true });
  const options = query.data
    ?.filter(({ id }) => id !== member.id)
    .map(({ id, display_name, email }) => ({ value: id, label: display_name, description: email }));

  return (
    <SelectionSheet
      title="New administrator"
      options={options}
      query={query}
      searchProps={searchProps}
      emptyState={search ? undefined : NO_MEMBER_STATE}
      {...sheetProps}
    />
  );
}
