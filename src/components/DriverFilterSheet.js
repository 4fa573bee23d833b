import useMemberList from '../hooks/useMemberList';
import useSearch from '../hooks/useSearch';
import FilterSheet from './FilterSheet';

function createOption(member) {
  return { value: member.id, label: member.display_name, description: member.email };
}

/** Takes selectedOption, onSelect and onClose, as FilterSheet describes them. */
export default function DriverFilterSheet(sheetProps) {
  const { search, searchProps } = useSearch('Search drivers');
  const query = useMemberList({ search });

  return (
    <FilterSheet
      title="Driver"
      allLabel="All drivers"
      search={search}
      searchProps={searchProps}
      query={query}
      createOption={createOption}
      {...sheetProps}
    />
  );
}
