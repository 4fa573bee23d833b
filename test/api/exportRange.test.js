import { setUpTestApi } from '../support/testApi.js';
import { createTestOrganization } from '../support/testClients.js';
import { getCurrentRange, submitInspectionAt } from '../support/testExports.js';
import { createTestFleet } from '../support/testFleet.js';
import { createTestVehicle, getResource, submitInspection } from '../support/testRecords.js';

const EXPORT_PATHS = ['/export/count', '/export.csv', '/export.pdf'];

const api = setUpTestApi();
let adminClient;
let driverClient;
let vehicle;

beforeEach(async () => {
  ({ adminClient, driverClient, vehicle } = await createTestFleet(api, {
    time_zone: 'America/Los_Angeles',
  }));
});

async function getInspectionCount(query, client = adminClient) {
  const body = await getResource(client, '/export/count', { ...getCurrentRange(), ...query });
  return body.inspection_count;
}

test.each([
  ['2026-01-31T23:30:00-08:00', '2026-01-01', '2026-01-31', 1],
  ['2026-01-31T23:30:00-08:00', '2026-02-01', '2026-02-28', 0],
  // Daylight saving time begins on March 8 and ends on November 1.
  ['2026-03-08T00:00:00-08:00', '2026-03-08', '2026-03-08', 1],
  ['2026-03-09T00:00:00-07:00', '2026-03-08', '2026-03-08', 0],
  ['2026-03-31T23:30:00-07:00', '2026-03-01', '2026-03-31', 1],
  ['2026-11-01T23:30:00-08:00', '2026-11-01', '2026-11-01', 1],
  ['2026-10-31T23:30:00-07:00', '2026-11-01', '2026-11-30', 0],
])(
  'counts a report signed at %s in Los Angeles from %s to %s as %i',
  async (submittedAt, from, to, expectedCount) => {
    await submitInspectionAt(driverClient, submittedAt, { vehicle_id: vehicle.id });

    expect(await getInspectionCount({ from, to })).toBe(expectedCount);
  },
);

test.each(['0001-01-01', '9999-12-31'])('accepts the extreme date %s', async (date) => {
  expect(await getInspectionCount({ from: date, to: date })).toBe(0);
});

test('filters by vehicle', async () => {
  const otherVehicle = await createTestVehicle(adminClient);
  await submitInspection(driverClient, { vehicle_id: vehicle.id });
  await submitInspection(driverClient, { vehicle_id: otherVehicle.id });

  expect(await getInspectionCount({ vehicle: vehicle.id })).toBe(1);
});

test('filters by driver', async () => {
  await submitInspection(driverClient, { vehicle_id: vehicle.id });
  await submitInspection(adminClient, { vehicle_id: vehicle.id });

  expect(await getInspectionCount({ driver: driverClient.session.member.id })).toBe(1);
});

test('matches nothing for the vehicle of another organization', async () => {
  await submitInspection(driverClient, { vehicle_id: vehicle.id });
  const otherAdminClient = await createTestOrganization(api);

  expect(await getInspectionCount({ vehicle: vehicle.id }, otherAdminClient)).toBe(0);
});

test.each(['/export.csv', '/export.pdf'])(
  '%s returns 404 no_inspections for an empty range',
  async (path) => {
    const response = await adminClient.get(path).query(getCurrentRange()).expect(404);

    expect(response.body.error.code).toBe('no_inspections');
  },
);

describe.each(EXPORT_PATHS)('%s', (path) => {
  test.each([
    ['a range over 12 months', { from: '2025-01-01', to: '2026-01-01' }, 'to'],
    ['SQL in a filter', { vehicle: "' OR true --" }, 'vehicle'],
  ])('returns 422 for %s', async (description, query, expectedPath) => {
    const response = await adminClient
      .get(path)
      .query({ ...getCurrentRange(), ...query })
      .expect(422);

    expect(response.body.error.field_errors).toMatchObject([{ path: expectedPath }]);
  });
});
