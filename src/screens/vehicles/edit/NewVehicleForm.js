import { zodResolver } from '@hookform/resolvers/zod';
import { formatVehicleName } from '@rigwalk/common';
import { useForm } from 'react-hook-form';
import FormTextField from '../../../components/FormTextField';
import Screen from '../../../components/Screen';
import SubmitButton from '../../../components/SubmitButton';
import useFormSubmission from '../../../hooks/useFormSubmission';
import { useCreateVehicle } from '../../../hooks/useVehicleMutations';
import useCloseAfterSave from '../../useCloseAfterSave';
import VehicleFields from './VehicleFields';
import { NEW_VEHICLE_FORM_VALUES, newVehicleFormSchema } from './vehicleFormValues';

export default function NewVehicleForm() {
  const createVehicle = useCreateVehicle();
  const form = useForm({
    resolver: zodResolver(newVehicleFormSchema),
    defaultValues: NEW_VEHICLE_FORM_VALUES,
  });
  const closeScreen = useCloseAfterSave(form.formState.isDirty);

  const submission = useFormSubmission(form, async (fields) => {
    const vehicle = await createVehicle(fields);
    closeScreen(`${formatVehicleName(vehicle)} added`);
  });

  return (
    <Screen
      title="Add vehicle"
      actionBar={<SubmitButton label="Save vehicle" submission={submission} />}
    >
      <VehicleFields form={form}>
        <FormTextField
          control={form.control}
          name="current_mileage"
          label="Starting mileage"
          labelDetail="Optional"
          hint="After this, each inspection updates the mileage."
          inputMode="numeric"
        />
      </VehicleFields>
    </Screen>
  );
}
