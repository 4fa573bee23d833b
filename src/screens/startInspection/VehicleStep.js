import { useNavigation } from '@react-navigation/native';
import { formatVehicleName, VEHICLE_TYPE_LABELS } from '@rigwalk/common';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import FilterChip from '../../components/FilterChip';
import FilterChipRow from '../../components/FilterChipRow';
import OptionRow from '../../components/OptionRow';
import QueryStatus from '../../components/QueryStatus';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import SectionTitle from '../../components/SectionTitle';
import { SERVICE_STATUS_STYLES } from '../../constants/statusStyles';
import { SPACING_TOKENS } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { useFleetDownload } from '../../hooks/useOfflineCache';
import usePullToRefresh from '../../hooks/usePullToRefresh';
import useScrollContentStyle from '../../hooks/useScrollContentStyle';
import { formatAge } from '../../utils/dateFormats';
import { formatVehicleDescription } from '../../utils/textFormats';
import { getServiceStatus, searchVehicles, sortRecentVehiclesFirst } from './vehicleSelection';

function EmptyVehicleList({ fleet, download }) {
  const navigation = useNavigation();
  const { isAdmin } = useSession();
  const refreshProps = { actionLabel: 'Refresh list', onAction: download.refetch };

  if (fleet.updated_at === null) {
    return <QueryStatus query={download} />;
  }
  if (fleet.vehicles.length > 0) {
    return (
      <EmptyState
        icon="search-off"
        title="No match"
        hint="Try the unit number, plate or VIN."
        {...refreshProps}
      />
    );
  }
  if (isAdmin) {
    return (
      <EmptyState
        icon="local-shipping"
        title="No vehicles yet"
        hint="Add a vehicle, then inspect it here."
        actionLabel="Add vehicle"
        onAction={() => navigation.navigate('VehicleEdit', {})}
      />
    );
  }
  return (
    <EmptyState
      icon="local-shipping"
      title="No vehicles yet"
      hint="Ask your administrator to add your vehicle."
      {...refreshProps}
    />
  );
}

/** vehicleType limits the list until the driver clears its chip. */
export default function VehicleStep({ fleet, vehicleType, onClearVehicleType, onSelect }) {
  const download = useFleetDownload();
  const [searchText, setSearchText] = useState('');
  // A debounced search would move the rows just as the driver taps one.
  const search = useDeferredValue(searchText);
  const refreshProps = usePullToRefresh(download.refetch);
  const contentStyle = useScrollContentStyle();

  const vehicles = useMemo(() => {
    const vehiclesOfType = fleet.vehicles.filter(
      (vehicle) => !vehicleType || vehicle.vehicle_type === vehicleType,
    );
    return searchVehicles(
      sortRecentVehiclesFirst(vehiclesOfType, fleet.recent_inspections),
      search,
    );
  }, [fleet, vehicleType, search]);

  function renderVehicleRow({ item: vehicle }) {
    return (
      <OptionRow
        label={formatVehicleName(vehicle)}
        description={formatVehicleDescription(vehicle)}
        statusStyle={SERVICE_STATUS_STYLES[getServiceStatus(vehicle, fleet.defects)]}
        isSelected={false}
        onPress={() => onSelect(vehicle.id)}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <SectionTitle title="Choose a vehicle" />
      <SearchField placeholder="Search vehicles" value={searchText} onChangeText={setSearchText} />
      {vehicleType && (
        <FilterChipRow>
          <FilterChip
            label={VEHICLE_TYPE_LABELS[vehicleType]}
            isActive
            onPress={onClearVehicleType}
          />
        </FilterChipRow>
      )}
      {fleet.updated_at && (
        <AppText variant="detail">List updated {formatAge(fleet.updated_at)}</AppText>
      )}
    </View>
  );

  return (
    <Screen title="Start inspection">
      <FlatList
        data={vehicles}
        renderItem={renderVehicleRow}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyVehicleList fleet={fleet} download={download} />}
        contentContainerStyle={[contentStyle, styles.list]}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...refreshProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING_TOKENS.sm },
  list: { gap: SPACING_TOKENS.sm },
});
