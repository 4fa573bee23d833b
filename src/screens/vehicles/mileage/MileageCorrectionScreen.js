import { zodResolver } from '@hookform/resolvers/zod';
import {
  formatVehicleName,
  MAX_NOTE_LENGTH,
  mileageCorrectionSchema,
  typedMileageSchema,
} from '@rigwalk/common';
import { useForm } from 'react-hook-form';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import FormTextField from '../../../components/FormTextField';
import IconRow from '../../../components/IconRow';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import SubmitButton from '../../../components/SubmitButton';
import { COLOR_TOKENS } from '../../../constants/theme';
import useFormSubmission from '../../../hooks/useFormSubmission';
import useVehicle from '../../../hooks/useVehicle';
import { useCorrectMileage } from '../../../hooks/useVehicleMutations';
import useCloseAfterSave from '../../useCloseAfterSave';
import formatMileage from '../formatMileage';

const correctionFormSchema = mileageCorrectionSchema.extend({ mileage: typedMileageSchema });

export default function MileageCorrectionScreen({ route }) {
  const { vehicleId } = route.params;
  const vehicle = useVehicle(vehicleId).data;
  const correctMileage = useCorrectMileage();
  const form = useForm({
    resolver: zodResolver(correctionFormSchema),
    defaultValues: { mileage: '', reason: '' },
  });
  const closeScreen = useCloseAfterSave(form.formState.isDirty);

  const submission = useFormSubmission(form, async (correction) => {
    await correctMileage({ vehicleId, ...correction });
    closeScreen('Mileage corrected');
  });

  return (
    <Screen
      title="Correct mileage"
      actionBar={<SubmitButton label="Save correction" submission={submission} />}
    >
      <ScreenScrollView>
        {vehicle && (
          <Card stripeColor={COLOR_TOKENS.brand}>
            <CardHeader title={formatVehicleName(vehicle)} />
            <IconRow icon="speed" text={formatMileage(vehicle.current_mileage)} />
          </Card>
        )}
        <FormTextField
          control={form.control}
          name="mileage"
          label="Actual mileage"
          placeholder="Odometer"
          inputMode="numeric"
        />
        <FormTextField
          control={form.control}
          name="reason"
          label="Reason"
          placeholder="For example, an extra digit was typed"
          hint="Saved in the mileage history with your name. Signed inspections do not change."
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
      </ScreenScrollView>
    </Screen>
  );
}
