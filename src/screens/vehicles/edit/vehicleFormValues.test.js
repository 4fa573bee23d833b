import {
  convertToFormValues,
  existingVehicleFormSchema,
  NEW_VEHICLE_FORM_VALUES,
  newVehicleFormSchema,
} from './vehicleFormValues';

const REQUIRED_VALUES = { unit_number: '104', make: 'Mack', vehicle_type: 'tractor' };

function parseNewVehicle(values) {
  return newVehicleFormSchema.safeParse({
    ...NEW_VEHICLE_FORM_VALUES,
    ...REQUIRED_VALUES,
    ...values,
  });
}

test('parses blank optional fields as null', () => {
  expect(parseNewVehicle({}).data).toEqual({
    ...REQUIRED_VALUES,
    model: null,
    year: null,
    vin: null,
    plate: null,
    current_mileage: null,
  });
});

test.each(['120450', '120,450', ' 120 450 '])('parses current_mileage "%s" as 120450', (text) => {
  expect(parseNewVehicle({ current_mileage: text }).data.current_mileage).toBe(120450);
});

test.each(['120.450', '-1', '2,000,001', '120k'])('rejects current_mileage "%s"', (text) => {
  expect(parseNewVehicle({ current_mileage: text }).error.issues).toMatchObject([
    {
      path: ['current_mileage'],
      message: 'Enter the mileage as a whole number from 0 to 2,000,000',
    },
  ]);
});

test('parses the form values of a vehicle back into its fields', () => {
  const vehicle = { ...REQUIRED_VALUES, model: 'Anthem', year: 2021, vin: null, plate: '007' };

  expect(existingVehicleFormSchema.parse(convertToFormValues(vehicle))).toEqual(vehicle);
});
