import { vehicleCreationSchema } from './vehicleSchemas.js';

const NEXT_YEAR = new Date().getFullYear() + 1;
const VEHICLE = { unit_number: '101', make: 'Hino', vehicle_type: 'van' };

test.each([
  ['unit_number', ' 007 ', '007'],
  ['vin', ' 5pvnj8jv4l4s12345 ', '5PVNJ8JV4L4S12345'],
  ['vin', '', null],
  ['year', 1980, 1980],
  ['year', NEXT_YEAR, NEXT_YEAR],
])('parses %s %j as %j', (fieldName, value, expectedValue) => {
  const vehicle = vehicleCreationSchema.parse({ ...VEHICLE, [fieldName]: value });

  expect(vehicle[fieldName]).toBe(expectedValue);
});

test.each([
  ['unit_number', '1'.repeat(21)],
  ['vin', '5PVNJ8JV4L4S1234'],
  ['vin', '=PVNJ8JV4L4S12345'],
  ['year', 1979],
  ['year', NEXT_YEAR + 1],
  ['vehicle_type', 'truck'],
  ['current_mileage', 100.5],
])('rejects %s %j', (fieldName, value) => {
  const { error } = vehicleCreationSchema.safeParse({ ...VEHICLE, [fieldName]: value });

  expect(error.issues).toMatchObject([{ path: [fieldName] }]);
});
