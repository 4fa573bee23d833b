import ExistingVehicleForm from './ExistingVehicleForm';
import NewVehicleForm from './NewVehicleForm';

export default function VehicleEditScreen({ route }) {
  const vehicleId = route.params?.vehicleId;
  return vehicleId ? <ExistingVehicleForm vehicleId={vehicleId} /> : <NewVehicleForm />;
}
