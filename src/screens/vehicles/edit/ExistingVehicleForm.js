import { zodResolver } from '@hookform/resolvers/zod';
import { formatVehicleName } from '@rigwalk/common';
import { useForm } from 'react-hook-form';
import QueryStatus from '../../../components/QueryStatus';
import Screen from '../../../components/Screen';
import SubmitButton from '../../../components/SubmitButton';
import TextField from '../../../components/TextField';
import useFormSubmission from '../../../hooks/useFormSubmission';
import useVehicle from '../../../hooks/useVehicle';
import { useUpdateVehicle } from '../../../hooks/useVehicleMutations';
import useCloseAfterSave from '../../useCloseAfterSave';
import formatMileage from '../formatMileage';
import RestoreVehicleButton from '../RestoreVehicleButton';
import ArchiveVehicleButton from './ArchiveVehicleButton';
import VehicleFields from './VehicleFields';
import { convertToFormValues, existingVehicleFormSchema } from './vehicleFormValues';

const TITLE = 'Edit vehicle';

function LoadedVehicleForm({ vehicle }) {
  const updateVehicle = useUpdateVehicle();
  const form = useForm({
    resolver: zodResolver(existingVehicleFormSchema),
    defaultValues: convertToFormValues(vehicle),
  });
  const { dirtyFields, isDirty } = form.formState;
  const closeScreen = useCloseAfterSave(isDirty);

  const submission = useFormSubmission(form, async (fields) => {
    // Sending an unedited field could overwrite another administrator's change.
    const changes = Object.fromEntries(
      Object.entries(fields).filter(([name]) => dirtyFields[name]),
    );
    const savedVehicle = await updateVehicle({ vehicleId: vehicle.id, ...changes });
    closeScreen(`${formatVehicleName(savedVehicle)} saved`);
  });

  return (
    <Screen title={TITLE} actionBar={<SubmitButton label="Save vehicle" submission={submission} />}>
      <VehicleFields form={form}>
        <TextField
          label="Current mileage"
          value={formatMileage(vehicle.current_mileage)}
          hint="Inspections update this. To fix a wrong number, go back and tap Correct mileage."
          readOnly
        />
        {vehicle.archived ? (
          <RestoreVehicleButton vehicle={vehicle} variant="outline" />
        ) : (
          <ArchiveVehicleButton vehicle={vehicle} />
        )}
      </VehicleFields>
    </Screen>
  );
}

export default function ExistingVehicleForm({ vehicleId }) {
  const query = useVehicle(vehicleId);

  if (!query.data) {
    return (
      <Screen title={TITLE}>
        <QueryStatus query={query} />
      </Screen>
    );
  }
  return <LoadedVehicleForm vehicle={query.data} />;
}
