import { findDefaultTemplate, getServiceStatus, searchVehicles } from './vehicleSelection';

describe('searchVehicles', () => {
  const vehicles = [
    { unit_number: '7', make: 'Ford', model: 'F-150', vin: '1FTFW1E50MFA00012' },
    { unit_number: '112', make: 'Volvo', plate: 'ABC 987' },
    { unit_number: '12', make: 'Mack' },
    { unit_number: 'T-18', make: 'Wabash', vehicle_type: 'trailer' },
  ];

  function searchUnitNumbers(searchText) {
    return searchVehicles(vehicles, searchText).map((vehicle) => vehicle.unit_number);
  }

  test('lists the exact unit number, then partial unit numbers, then other matches', () => {
    expect(searchUnitNumbers('12')).toEqual(['12', '112', '7']);
  });

  test.each([
    ['t1', 'T-18'],
    ['Unit 112', '112'],
    ['trailer', 'T-18'],
    ['abc-987', '112'],
    ['FORD f150', '7'],
  ])('finds a vehicle by %j', (searchText, expectedUnitNumber) => {
    expect(searchUnitNumbers(searchText)).toEqual([expectedUnitNumber]);
  });
});

describe('findDefaultTemplate', () => {
  const fallbackDefault = { vehicle_type: null, is_default: true };
  const vanDefault = { vehicle_type: 'van', is_default: true };
  const busTemplate = { vehicle_type: 'bus', is_default: false };

  test("prefers the default of the vehicle's type", () => {
    expect(findDefaultTemplate([fallbackDefault, vanDefault], { vehicle_type: 'van' })).toBe(
      vanDefault,
    );
  });

  test('uses the default without a vehicle type when the type has no default', () => {
    expect(findDefaultTemplate([busTemplate, fallbackDefault], { vehicle_type: 'bus' })).toBe(
      fallbackDefault,
    );
  });

  test('never returns a template of another vehicle type', () => {
    expect(findDefaultTemplate([vanDefault], { vehicle_type: 'bus' })).toBeUndefined();
  });
});

test.each([
  [[], 'ready'],
  [['resolved'], 'acknowledgment_required'],
  [['resolved', 'open'], 'certification_required'],
])('getServiceStatus maps the defect statuses %j to %s', (statuses, expectedStatus) => {
  const defects = statuses.map((status) => ({ vehicle_id: 'truck', status }));

  expect(
    getServiceStatus({ id: 'truck' }, [...defects, { vehicle_id: 'van', status: 'open' }]),
  ).toBe(expectedStatus);
});
