import { MAX_IMPORT_BYTES } from '@rigwalk/common';
import { setUpTestApi } from '../support/testApi.js';
import { createTestOrganization } from '../support/testClients.js';
import { createTestVehicle } from '../support/testRecords.js';

const FLEET_CSV = [
  'Unit #,Make,Model,Year,VIN,License Plate,Type,Odometer,Yard',
  '01035,Freightliner,Cascadia,2019,3AKJHHDR5KSKA1234,ABC 123,Semi,"120,450",North',
  'T-18,,,,,,Reefer,,South',
].join('\r\n');

const api = setUpTestApi();
let adminClient;

beforeEach(async () => {
  adminClient = await createTestOrganization(api);
});

function importFile(content, client = adminClient) {
  return client.post('/vehicles/import').type('text/csv').send(content);
}

async function listVehicles() {
  const response = await adminClient.get('/vehicles').expect(200);
  return response.body.items;
}

test('stores each field of the imported vehicles', async () => {
  await importFile(FLEET_CSV).expect(200);

  expect(await listVehicles()).toMatchObject([
    {
      unit_number: '01035',
      make: 'Freightliner',
      model: 'Cascadia',
      year: 2019,
      vin: '3AKJHHDR5KSKA1234',
      plate: 'ABC 123',
      vehicle_type: 'tractor',
      current_mileage: 120450,
    },
    {
      unit_number: 'T-18',
      make: 'Unknown',
      model: null,
      vehicle_type: 'trailer',
      current_mileage: 0,
    },
  ]);
});

test('reports counts, columns, and problems by row number', async () => {
  const response = await importFile('Unit,Year,Yard\n101,1975,North\n,2020,South\n');

  expect(response.body).toEqual({
    created_count: 1,
    skipped_count: 0,
    columns: [
      { header: 'Unit', field: 'unit_number' },
      { header: 'Year', field: 'year' },
      { header: 'Yard', field: null },
    ],
    errors: [{ row_number: 3, message: 'The unit number is missing.' }],
    warnings: [{ row_number: 2, message: expect.stringContaining('Year "1975"') }],
  });
});

test('stores nothing in a dry run', async () => {
  await importFile(FLEET_CSV).query({ dry_run: true }).expect(200);

  expect(await listVehicles()).toEqual([]);
});

test('predicts the result of the import in a dry run', async () => {
  await createTestVehicle(adminClient, { unit_number: 'É-1' });
  const content = 'Unit\né-1\n102\n102\n';

  const dryRunResponse = await importFile(content).query({ dry_run: true }).expect(200);
  const response = await importFile(content);

  expect(dryRunResponse.body).toEqual(response.body);
});

test('skips every row when a file is imported again', async () => {
  await importFile(FLEET_CSV);

  const response = await importFile(FLEET_CSV);

  expect(response.body).toMatchObject({ created_count: 0, skipped_count: 2 });
});

test('leaves a stored vehicle unchanged when the file has its unit number in another case', async () => {
  const vehicle = await createTestVehicle(adminClient, { unit_number: 'T-18' });

  await importFile('Unit,Make,Mileage\nt-18,Wabash,900\n').expect(200);

  expect(await listVehicles()).toEqual([vehicle]);
});

test('warns when a skipped unit number belongs to an archived vehicle', async () => {
  const vehicle = await createTestVehicle(adminClient, { unit_number: 'T-18' });
  await adminClient.patch(`/vehicles/${vehicle.id}`).send({ archived: true }).expect(200);

  const response = await importFile(FLEET_CSV);

  expect(response.body.warnings).toEqual([
    { row_number: 3, message: expect.stringContaining('archived') },
  ]);
});

test.each([true, false])(
  'ignores the vehicles of another organization when dry_run is %s',
  async (dry_run) => {
    await importFile(FLEET_CSV, await createTestOrganization(api));

    const response = await importFile(FLEET_CSV).query({ dry_run });

    expect(response.body.created_count).toBe(2);
  },
);

test('creates each vehicle once when files in opposite orders are imported concurrently', async () => {
  const unitNumbers = Array.from({ length: 2000 }, (_, index) => `U${index}`);

  const responses = await Promise.all(
    [unitNumbers, unitNumbers.toReversed()].map((rows) =>
      importFile(['Unit', ...rows].join('\n')).expect(200),
    ),
  );

  expect(responses[0].body.created_count + responses[1].body.created_count).toBe(2000);
});

test('stores no vehicle when the database fails on the last row', async () => {
  await api.pool.query(`
    ALTER TABLE vehicles ADD CHECK (
      CASE WHEN unit_number = 'Z-DISCONNECT' THEN pg_terminate_backend(pg_backend_pid()) END
    )`);

  await importFile('Unit\n101\n102\nZ-DISCONNECT\n').expect(503);

  expect(await listVehicles()).toEqual([]);
});

test.each([
  ['no body', undefined, 422, /empty/],
  ['text that is not UTF-8', Buffer.from('Unit\nCitroën\n', 'latin1'), 422, /not UTF-8/],
  ['a file over the size limit', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'), 413, /larger than 5 MB/],
])('rejects %s with a field error for the file', async (description, content, status, pattern) => {
  const response = await importFile(content).expect(status);

  expect(response.body.error.field_errors).toEqual([
    { path: 'file', message: expect.stringMatching(pattern) },
  ]);
});

test('returns 415 for a JSON body', async () => {
  const response = await adminClient.post('/vehicles/import').send({ unit_number: '101' });

  expect(response.status).toBe(415);
});
