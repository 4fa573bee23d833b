import {
  getMaxVehicleYear,
  MAX_NAME_LENGTH,
  MAX_PLATE_LENGTH,
  MAX_UNIT_NUMBER_LENGTH,
  MIN_VEHICLE_YEAR,
  VEHICLE_TYPE_LABELS,
  VIN_LENGTH,
} from '@rigwalk/common';
import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import FormTextField from '../../../components/FormTextField';
import PickerField from '../../../components/PickerField';
import ScreenScrollView from '../../../components/ScreenScrollView';
import SectionTitle from '../../../components/SectionTitle';
import createOptions from '../../../utils/createOptions';
import { createNextKeyProps } from '../../../utils/enterKeyProps';
import MakeField from './MakeField';

const VEHICLE_TYPE_OPTIONS = createOptions(VEHICLE_TYPE_LABELS);
const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
};

function createYearOptions() {
  const maxYear = getMaxVehicleYear();
  return Array.from({ length: maxYear - MIN_VEHICLE_YEAR + 1 }, (_value, index) => {
    const year = String(maxYear - index);
    return { value: year, label: year };
  });
}

function FormPickerField({ control, name, ...pickerFieldProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <PickerField
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChange={field.onChange}
      {...pickerFieldProps}
    />
  );
}

/** The fields that a new and an existing vehicle share. children fill the Mileage section. */
export default function VehicleFields({ form, children }) {
  const { control, formState } = form;
  const scrollViewRef = useRef(null);
  const hasVehicleTypeError = Boolean(formState.errors.vehicle_type);

  // Focus scrolls an invalid text field into view, but a picker cannot take the focus.
  useEffect(() => {
    if (hasVehicleTypeError) {
      scrollViewRef.current.scrollTo({ y: 0 });
    }
  }, [hasVehicleTypeError, formState.submitCount]);

  return (
    <ScreenScrollView ref={scrollViewRef}>
      <SectionTitle title="Vehicle" hasRule />
      <FormTextField
        control={control}
        name="unit_number"
        label="Unit number"
        placeholder="The number on the vehicle"
        maxLength={MAX_UNIT_NUMBER_LENGTH}
        {...IDENTIFIER_INPUT_PROPS}
      />
      <FormPickerField
        control={control}
        name="vehicle_type"
        label="Vehicle type"
        placeholder="Choose a type"
        options={VEHICLE_TYPE_OPTIONS}
      />
      <MakeField control={control} {...createNextKeyProps(form, 'model')} />
      <FormTextField
        control={control}
        name="model"
        label="Model"
        labelDetail="Optional"
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormPickerField
        control={control}
        name="year"
        label="Year"
        labelDetail="Optional"
        placeholder="Not set"
        options={createYearOptions()}
      />
      <SectionTitle title="Registration" hasRule />
      <FormTextField
        control={control}
        name="vin"
        label="VIN"
        labelDetail="Optional"
        placeholder={`${VIN_LENGTH} letters and digits`}
        {...IDENTIFIER_INPUT_PROPS}
        {...createNextKeyProps(form, 'plate')}
      />
      <FormTextField
        control={control}
        name="plate"
        label="Plate"
        labelDetail="Optional"
        maxLength={MAX_PLATE_LENGTH}
        {...IDENTIFIER_INPUT_PROPS}
      />
      <SectionTitle title="Mileage" hasRule />
      {children}
    </ScreenScrollView>
  );
}
