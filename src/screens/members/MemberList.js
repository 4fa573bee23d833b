import { MEMBER_ROLE } from '@rigwalk/common';
import { useState } from 'react';
import EmptyState from '../../components/EmptyState';
import FilterChip from '../../components/FilterChip';
import FilterChipRow from '../../components/FilterChipRow';
import PagedList from '../../components/PagedList';
import SearchField from '../../components/SearchField';
import useMemberList from '../../hooks/useMemberList';
import useSearch from '../../hooks/useSearch';
import MemberListItem from './MemberListItem';
import MemberSheet from './MemberSheet';

const FILTERS = [
  { label: 'Administrators', params: { role: MEMBER_ROLE.ADMIN } },
  { label: 'Deactivated', params: { active: false } },
];

export default function MemberList() {
  const { search, searchProps } = useSearch('Search members');
  const [activeFilter, setActiveFilter] = useState(null);
  const [selectedMember, setSelectedMember] = useState(null);
  const query = useMemberList({ search, ...activeFilter?.params });

  const header = (
    <>
      <SearchField {...searchProps} />
      <FilterChipRow>
        {FILTERS.map((filter) => (
          <FilterChip
            key={filter.label}
            label={filter.label}
            isActive={filter === activeFilter}
            onPress={() => setActiveFilter(filter === activeFilter ? null : filter)}
          />
        ))}
      </FilterChipRow>
    </>
  );

  return (
    <>
      <PagedList
        query={query}
        header={header}
        renderItem={({ item }) => <MemberListItem member={item} onSelect={setSelectedMember} />}
        emptyState={
          <EmptyState
            icon="search-off"
            title="No one matches"
            hint="Try a different search or filter."
          />
        }
      />
      {selectedMember && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </>
  );
}
