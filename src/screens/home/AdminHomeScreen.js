import { useState } from 'react';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { useSession } from '../../context/SessionContext';
import useDashboard from '../../hooks/useDashboard';
import useInspectionList from '../../hooks/useInspectionList';
import useLiveFeed from '../../hooks/useLiveFeed';
import DashboardTiles from './DashboardTiles';
import FeedStatusIndicator from './FeedStatusIndicator';
import InspectionFeedList from './InspectionFeedList';
import { createListParams, EMPTY_FILTERS, isEmptyHistory } from './inspectionFilters';
import LocalRecordSections from './LocalRecordSections';
import SetupSteps from './SetupSteps';
import StartInspectionButton from './StartInspectionButton';
import useDeliveredInspections from './useDeliveredInspections';

export default function AdminHomeScreen() {
  const { organization } = useSession();
  // Home stays mounted below every other screen, so its feed updates them too.
  const feedStatus = useLiveFeed();
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const dashboard = useDashboard();
  const query = useInspectionList(createListParams(filters));
  const inspections = useDeliveredInspections(query.data);
  const isNewOrganization = isEmptyHistory(query.data, filters);

  const header = (
    <>
      <DashboardTiles dashboard={dashboard} />
      <LocalRecordSections />
      {isNewOrganization && dashboard.data && <SetupSteps counts={dashboard.data} />}
      <SectionTitle title="Inspections">
        <FeedStatusIndicator status={feedStatus} />
      </SectionTitle>
    </>
  );

  return (
    <Screen title={organization.name} actionBar={<StartInspectionButton />}>
      <InspectionFeedList
        filters={filters}
        query={query}
        data={inspections}
        header={header}
        onFiltersChange={setFilters}
        refreshData={() => Promise.all([query.refetch(), dashboard.refetch()])}
      />
    </Screen>
  );
}
