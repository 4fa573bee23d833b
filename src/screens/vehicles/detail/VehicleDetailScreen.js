import { DEFECT_STATUS, formatInteger, SERVICE_STATUS } from '@rigwalk/common';
import { RefreshControl, ScrollView } from 'react-native';
import Button from '../../../components/Button';
import QueryStatus from '../../../components/QueryStatus';
import RetryNotice from '../../../components/RetryNotice';
import Screen from '../../../components/Screen';
import { QUERY_KEY } from '../../../constants/queryKeys';
import useResourceRefresh from '../../../hooks/useResourceRefresh';
import useScrollContentStyle from '../../../hooks/useScrollContentStyle';
import useVehicle from '../../../hooks/useVehicle';
import RestoreVehicleButton from '../RestoreVehicleButton';
import DefectSection from './DefectSection';
import InspectionSection from './InspectionSection';
import MileageSection from './MileageSection';
import VehicleSummaryCard from './VehicleSummaryCard';

const TITLE = 'Vehicle';
const RESOURCE_KEYS = [QUERY_KEY.VEHICLES, QUERY_KEY.DEFECTS, QUERY_KEY.INSPECTIONS];

export default function VehicleDetailScreen({ navigation, route }) {
  const { vehicleId } = route.params;
  const query = useVehicle(vehicleId);
  const refreshProps = useResourceRefresh(RESOURCE_KEYS);
  const contentStyle = useScrollContentStyle();
  const vehicle = query.data;

  if (!vehicle) {
    return (
      <Screen title={TITLE}>
        <QueryStatus query={query} />
      </Screen>
    );
  }

  const editAction = {
    icon: 'edit',
    accessibilityLabel: 'Edit vehicle',
    onPress: () => navigation.navigate('VehicleEdit', { vehicleId }),
  };
  const mainButton = vehicle.archived ? (
    <RestoreVehicleButton vehicle={vehicle} />
  ) : (
    <Button
      label="Start inspection"
      icon="fact-check"
      onPress={() => navigation.navigate('StartInspection', { vehicleId })}
    />
  );

  return (
    <Screen title={TITLE} headerAction={editAction} actionBar={mainButton}>
      <ScrollView
        contentContainerStyle={contentStyle}
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        {query.isRefetchError && (
          <RetryNotice
            title="This may be out of date"
            error={query.error}
            onRetry={refreshProps.onRefresh}
          />
        )}
        <VehicleSummaryCard vehicle={vehicle} />
        {vehicle.service_status === SERVICE_STATUS.CERTIFICATION_REQUIRED && (
          <DefectSection
            title={`Open defects (${formatInteger(vehicle.open_defect_count)})`}
            vehicle={vehicle}
            status={DEFECT_STATUS.OPEN}
          />
        )}
        {vehicle.service_status === SERVICE_STATUS.ACKNOWLEDGMENT_REQUIRED && (
          <DefectSection
            title="Resolved defects"
            vehicle={vehicle}
            status={DEFECT_STATUS.RESOLVED}
          />
        )}
        <MileageSection vehicle={vehicle} />
        <InspectionSection vehicle={vehicle} />
      </ScrollView>
    </Screen>
  );
}
