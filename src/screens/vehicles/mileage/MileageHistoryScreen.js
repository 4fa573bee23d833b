import { formatVehicleName } from '@rigwalk/common';
import EmptyState from '../../../components/EmptyState';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import SectionTitle from '../../../components/SectionTitle';
import useMileageHistory from '../../../hooks/useMileageHistory';
import useVehicle from '../../../hooks/useVehicle';
import MileageEntryListItem from './MileageEntryListItem';

function renderEntry({ item }) {
  return <MileageEntryListItem entry={item} />;
}

export default function MileageHistoryScreen({ route }) {
  const { vehicleId } = route.params;
  const vehicle = useVehicle(vehicleId).data;
  const query = useMileageHistory(vehicleId);

  return (
    <Screen title="Mileage history">
      <PagedList
        query={query}
        renderItem={renderEntry}
        header={vehicle && <SectionTitle title={formatVehicleName(vehicle)} />}
        emptyState={
          <EmptyState icon="speed" title="No readings yet" hint="Each inspection adds one." />
        }
      />
    </Screen>
  );
}
