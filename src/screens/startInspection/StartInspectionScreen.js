import { useCachedFleet, useFleetDownload } from '../../hooks/useOfflineCache';
import TripStep from './TripStep';
import VehicleStep from './VehicleStep';

export default function StartInspectionScreen({ navigation, route }) {
  const { vehicleId, vehicleType } = route.params ?? {};
  const fleet = useCachedFleet();
  const download = useFleetDownload();
  const vehicle = fleet.vehicles.find(({ id }) => id === vehicleId);

  if (vehicle) {
    return (
      <TripStep
        fleet={fleet}
        vehicle={vehicle}
        onChangeVehicle={() => navigation.setParams({ vehicleId: null })}
      />
    );
  }
  return (
    <VehicleStep
      fleet={fleet}
      download={download}
      vehicleType={vehicleType}
      onClearVehicleType={() => navigation.setParams({ vehicleType: null })}
      onSelect={(selectedId) => navigation.setParams({ vehicleId: selectedId })}
    />
  );
}
