import { Keyboard } from 'react-native';
import { useCachedFleet } from '../../hooks/useOfflineCache';
import TripStep from './TripStep';
import VehicleStep from './VehicleStep';

/** Each step is its own stack entry, so Back returns from the second step to the vehicle list. */
export default function StartInspectionScreen({ navigation, route }) {
  const { vehicleId, vehicleType } = route.params ?? {};
  const fleet = useCachedFleet();
  const vehicle = fleet.vehicles.find(({ id }) => id === vehicleId);

  function openTripStep(selectedId) {
    Keyboard.dismiss();
    navigation.push('StartInspection', { vehicleId: selectedId });
  }

  if (vehicle) {
    return <TripStep fleet={fleet} vehicle={vehicle} />;
  }
  return (
    <VehicleStep
      fleet={fleet}
      vehicleType={vehicleType}
      onClearVehicleType={() => navigation.setParams({ vehicleType: null })}
      onSelect={openTripStep}
    />
  );
}
