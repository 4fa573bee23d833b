import { useNavigation } from '@react-navigation/native';
import { formatVehicleName } from '@rigwalk/common';
import Button from '../../../components/Button';
import { usePlatform } from '../../../context/PlatformContext';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { useUpdateVehicle } from '../../../hooks/useVehicleMutations';
import { showSuccessToast } from '../../../utils/toasts';

export default function ArchiveVehicleButton({ vehicle }) {
  const navigation = useNavigation();
  const { confirmationDialog } = usePlatform();
  const updateVehicle = useUpdateVehicle();
  const vehicleName = formatVehicleName(vehicle);

  const [archiveVehicle, isArchiving] = useAsyncAction(async () => {
    const isConfirmed = await confirmationDialog.requestConfirmation({
      title: `Archive ${vehicleName}?`,
      message:
        'Drivers will no longer see it. Its inspections are kept, and you can restore it at any time.',
      confirmLabel: 'Archive',
      isDestructive: true,
    });
    if (isConfirmed) {
      await updateVehicle({ vehicleId: vehicle.id, archived: true });
      showSuccessToast(`${vehicleName} archived`);
      // The member can leave the screen during a slow request.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  });

  return (
    <Button
      label="Archive vehicle"
      icon="archive"
      variant="outline"
      isLoading={isArchiving}
      onPress={archiveVehicle}
    />
  );
}
