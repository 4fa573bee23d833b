import { RefreshControl, ScrollView } from 'react-native';
import Button from '../../components/Button';
import InspectionListItem from '../../components/InspectionListItem';
import QueryStatus from '../../components/QueryStatus';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { useSession } from '../../context/SessionContext';
import { useUnsentRecords } from '../../hooks/useLocalRecords';
import {
  useCachedFleet,
  useCachedRecentInspections,
  useRecentInspectionDownload,
} from '../../hooks/useOfflineCache';
import usePullToRefresh from '../../hooks/usePullToRefresh';
import useScrollContentStyle from '../../hooks/useScrollContentStyle';
import DriverEmptyState from './DriverEmptyState';
import LocalRecordSections from './LocalRecordSections';
import StartInspectionButton from './StartInspectionButton';
import useDeliveredInspections from './useDeliveredInspections';

function EmptyHistory({ download }) {
  const isDownloaded = useCachedFleet().updated_at !== null || download.isSuccess;
  return isDownloaded ? <DriverEmptyState /> : <QueryStatus query={download} />;
}

export default function DriverHomeScreen({ navigation }) {
  const { organization } = useSession();
  const download = useRecentInspectionDownload();
  const inspections = useDeliveredInspections(useCachedRecentInspections());
  const hasUnsentRecords = useUnsentRecords().length > 0;
  const refreshProps = usePullToRefresh(download.refetch);
  const contentStyle = useScrollContentStyle();

  return (
    <Screen title={organization.name} actionBar={<StartInspectionButton />}>
      <ScrollView
        contentContainerStyle={contentStyle}
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        <LocalRecordSections />
        {inspections.length === 0 && !hasUnsentRecords && <EmptyHistory download={download} />}
        {inspections.length > 0 && (
          <>
            <SectionTitle title="Recent inspections" />
            {inspections.map((inspection) => (
              <InspectionListItem key={inspection.id} inspection={inspection} />
            ))}
            <Button
              label="See all my inspections"
              variant="outline"
              onPress={() => navigation.navigate('InspectionList')}
            />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}
