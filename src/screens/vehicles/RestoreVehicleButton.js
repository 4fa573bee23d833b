import { formatVehicleName } from '@rigwalk/common';
import Button from '../../components/Button';
import useAsyncAction from '../../hooks/useAsyncAction';
import { useUpdateVehicle } from '../../hooks/useVehicleMutations';
import { showSuccessToast } from '../../utils/toasts';

export default function RestoreVehicleButton({ vehicle, ...buttonProps }) {
  const updateVehicle = useUpdateVehicle();
  const [restoreVehicle, isRestoring] = useAsyncAction(async () => {
    await updateVehicle({ vehicleId: vehicle.id, archived: false });
    showSuccessToast(`${formatVehicleName(vehicle)} restored`);
  });

  return (
    <Button
      label="Restore vehicle"
      icon="unarchive"
      isLoading={isRestoring}
      onPress={restoreVehicle}
      {...buttonProps}
    />
  );
}
