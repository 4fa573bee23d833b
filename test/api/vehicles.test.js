import { setUpTestApi } from '../support/testApi.js';
import {
  createTestMember,
  createTestOrganization,
  DAYTIME_TIME_ZONE,
} from '../support/testClients.js';
import {
  createTestVehicle,
  getResource,
  listAllIds,
  listAllItems,
  reportDefect,
  submitInspection,
} from '../support/testRecords.js';

const VEHICLE_FIELDS = {
  unit_number: 'T-104',
  make: 'Citroën',
  model: 'Jumper',
  year: 2021,
  vin: '1FUJGLDR5CLBP8834',
  plate: '7ABC123',
  vehicle_type: 'van',
};

const api = setUpTestApi();
let adminClient;

beforeEach(async () => {
  adminClient = await createTestOrganization(api, { time_zone: DAYTIME_TIME_ZONE });
});

describe('POST /vehicles', () => {
  test('returns 201 with the vehicle', async () => {
    const response = await adminClient
      .post('/vehicles')
      .send({ ...VEHICLE_FIELDS, current_mileage: 120000 });

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      ...VEHICLE_FIELDS,
      id: expect.any(String),
      org_id: adminClient.session.organization.id,
      current_mileage: 120000,
      archived: false,
      updated_at: new Date(response.body.updated_at).toISOString(),
      last_inspected_at: null,
      service_status: 'ready',
      open_defect_count: 0,
    });
  });

  test('leaves omitted optional fields empty', async () => {
    const vehicle = await createTestVehicle(adminClient);

    expect(vehicle).toMatchObject({
      model: null,
      year: null,
      vin: null,
      plate: null,
      current_mileage: 0,
    });
  });

  test('returns 422 that names each missing field', async () => {
    const response = await adminClient.post('/vehicles').send({});

    expect(response.status).toBe(422);
    expect(response.body.error.field_errors).toEqual([
      { path: 'unit_number', message: 'Enter a unit number' },
      { path: 'make', message: 'Enter the make' },
      { path: 'vehicle_type', message: 'Choose a vehicle type' },
    ]);
  });

  test('returns 409 when unit_number differs from a stored one only by case', async () => {
    await createTestVehicle(adminClient, { unit_number: 't-104' });

    const response = await adminClient.post('/vehicles').send(VEHICLE_FIELDS);

    expect(response.status).toBe(409);
    expect(response.body.error.code).toBe('unit_number_in_use');
  });

  test('accepts a unit_number that another organization uses', async () => {
    await createTestVehicle(await createTestOrganization(api), VEHICLE_FIELDS);

    const response = await adminClient.post('/vehicles').send(VEHICLE_FIELDS);

    expect(response.status).toBe(201);
  });
});

describe('PATCH /vehicles/:id', () => {
  let vehicle;

  beforeEach(async () => {
    vehicle = await createTestVehicle(adminClient, VEHICLE_FIELDS);
  });

  test('changes only the fields in the body', async () => {
    const response = await adminClient.patch(`/vehicles/${vehicle.id}`).send({ year: 2022 });

    expect(response.body).toEqual({ ...vehicle, year: 2022, updated_at: expect.any(String) });
  });

  test('clears an optional field that is blank or null', async () => {
    const response = await adminClient
      .patch(`/vehicles/${vehicle.id}`)
      .send({ vin: '', year: null });

    expect(response.body).toMatchObject({ vin: null, year: null });
  });

  test('restores an archived vehicle', async () => {
    await adminClient.patch(`/vehicles/${vehicle.id}`).send({ archived: true }).expect(200);

    await adminClient.patch(`/vehicles/${vehicle.id}`).send({ archived: false }).expect(200);

    expect(await listAllIds(adminClient, '/vehicles')).toEqual([vehicle.id]);
  });

  test('returns 422 for current_mileage', async () => {
    const response = await adminClient
      .patch(`/vehicles/${vehicle.id}`)
      .send({ current_mileage: 5 });

    expect(response.status).toBe(422);
    expect(response.body.error.field_errors).toMatchObject([{ path: 'current_mileage' }]);
  });

  test('returns 409 for the unit_number of another vehicle', async () => {
    const { unit_number } = await createTestVehicle(adminClient);

    const response = await adminClient.patch(`/vehicles/${vehicle.id}`).send({ unit_number });

    expect(response.status).toBe(409);
    expect(response.body.error.code).toBe('unit_number_in_use');
  });
});

describe('an archived vehicle', () => {
  let vehicle;

  beforeEach(async () => {
    vehicle = await createTestVehicle(adminClient);
    await adminClient.patch(`/vehicles/${vehicle.id}`).send({ archived: true }).expect(200);
  });

  test('is omitted from the default list', async () => {
    expect(await getResource(adminClient, '/vehicles')).toEqual({ items: [], next_cursor: null });
  });

  test('is listed for an administrator with archived=true', async () => {
    expect(await listAllIds(adminClient, '/vehicles', { archived: true })).toEqual([vehicle.id]);
  });

  test('is not listed for a driver with archived=true', async () => {
    const driverClient = await createTestMember(adminClient);

    expect(await listAllIds(driverClient, '/vehicles', { archived: true })).toEqual([]);
  });

  test('returns 404 to a driver', async () => {
    const driverClient = await createTestMember(adminClient);

    const response = await driverClient.get(`/vehicles/${vehicle.id}`);

    expect(response.status).toBe(404);
  });
});

describe('GET /vehicles', () => {
  test('sorts unit numbers by numeric value and without regard to case, across pages', async () => {
    const expectedUnitNumbers = ['02', '2', '10', '01035', 'a9', 'B1', 't-2', 'T-10'];
    for (const unit_number of expectedUnitNumbers.toReversed()) {
      await createTestVehicle(adminClient, { unit_number });
    }

    const vehicles = await listAllItems(adminClient, '/vehicles', { limit: 1 });

    expect(vehicles.map((vehicle) => vehicle.unit_number)).toEqual(expectedUnitNumbers);
  });

  test.each([
    ['unit number', 't-10'],
    ['make', 'CITROËN'],
    ['model', 'jump'],
    ['make and model', 'citroën jumper'],
    ['plate', '7abc1'],
    ['VIN', 'bp8834'],
  ])('searches by %s without regard to case', async (fieldName, search) => {
    const vehicle = await createTestVehicle(adminClient, VEHICLE_FIELDS);
    await createTestVehicle(adminClient, { unit_number: '7' });

    expect(await listAllIds(adminClient, '/vehicles', { search })).toEqual([vehicle.id]);
  });

  test.each(['t18', 'T 18', '#T-18', 'Trailer T-18', 'unit t18', 'F150', 'ford f150'])(
    'finds the Ford F-150 with unit_number T-18 for the search "%s"',
    async (search) => {
      const fields = { unit_number: 'T-18', make: 'Ford', model: 'F-150' };
      const vehicle = await createTestVehicle(adminClient, fields);
      await createTestVehicle(adminClient, { unit_number: '18' });

      expect(await listAllIds(adminClient, '/vehicles', { search })).toEqual([vehicle.id]);
    },
  );

  test('lists the exact unit number, then partial ones, then other matches, across pages', async () => {
    const expectedUnitNumbers = ['104', '7-104', '1040', '1', '2'];
    for (const unit_number of expectedUnitNumbers) {
      await createTestVehicle(adminClient, { unit_number, plate: 'ABC104' });
    }

    const vehicles = await listAllItems(adminClient, '/vehicles', { search: '104', limit: 1 });

    expect(vehicles.map((vehicle) => vehicle.unit_number)).toEqual(expectedUnitNumbers);
  });

  test.each(['%', '_', '\\', "'"])('searches for %s as literal text', async (search) => {
    const vehicle = await createTestVehicle(adminClient, { unit_number: `A${search}1` });
    await createTestVehicle(adminClient);

    expect(await listAllIds(adminClient, '/vehicles', { search })).toEqual([vehicle.id]);
  });

  test('filters by service_status', async () => {
    const vehicle = await createTestVehicle(adminClient);
    await createTestVehicle(adminClient);
    await reportDefect(adminClient, { vehicle_id: vehicle.id });

    const vehicleIds = await listAllIds(adminClient, '/vehicles', {
      service_status: 'certification_required',
    });

    expect(vehicleIds).toEqual([vehicle.id]);
  });

  test.each([
    [true, 'inspected'],
    [false, 'uninspected'],
  ])('filters by inspected_today=%s', async (inspected_today, expectedUnitNumber) => {
    const vehicle = await createTestVehicle(adminClient, { unit_number: 'inspected' });
    await createTestVehicle(adminClient, { unit_number: 'uninspected' });
    await submitInspection(adminClient, { vehicle_id: vehicle.id });

    const vehicles = await listAllItems(adminClient, '/vehicles', { inspected_today });

    expect(vehicles).toMatchObject([{ unit_number: expectedUnitNumber }]);
  });
});
