import { useState } from 'react';
import InspectionListItem from '../../components/InspectionListItem';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useSession } from '../../context/SessionContext';
import useInspectionList from '../../hooks/useInspectionList';
import DriverEmptyState from './DriverEmptyState';
import InspectionFeedList from './InspectionFeedList';
import { createListParams, EMPTY_FILTERS } from './inspectionFilters';

function AdminInspectionList({ initialFilters }) {
  const [filters, setFilters] = useState({ ...EMPTY_FILTERS, ...initialFilters });
  const query = useInspectionList(createListParams(filters));

  return (
    <Screen title="Inspections">
      <InspectionFeedList filters={filters} query={query} onFiltersChange={setFilters} />
    </Screen>
  );
}

function DriverInspectionList() {
  const query = useInspectionList();

  return (
    <Screen title="My inspections">
      <PagedList
        query={query}
        renderItem={({ item }) => <InspectionListItem inspection={item} />}
        emptyState={<DriverEmptyState />}
      />
    </Screen>
  );
}

/** For an administrator, route.params holds initial values for the keys of EMPTY_FILTERS. */
export default function InspectionListScreen({ route }) {
  const { isAdmin } = useSession();
  return isAdmin ? <AdminInspectionList initialFilters={route.params} /> : <DriverInspectionList />;
}
