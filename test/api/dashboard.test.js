import { subMilliseconds } from 'date-fns/subMilliseconds';
import { getCurrentDay } from '../../server/models/dateRange.js';
import { setUpTestApi } from '../support/testApi.js';
import { createTestOrganization, DAYTIME_TIME_ZONE } from '../support/testClients.js';
import {
  createTestVehicle,
  getResource,
  listAllIds,
  reportDefect,
  resolveDefect,
  submitInspection,
} from '../support/testRecords.js';

const api = setUpTestApi();
let adminClient;
let vehicle;

beforeEach(async () => {
  adminClient = await createTestOrganization(api, { time_zone: DAYTIME_TIME_ZONE });
  vehicle = await createTestVehicle(adminClient);
});

function getDashboard() {
  return getResource(adminClient, '/dashboard');
}

test('returns zero counts for a new organization', async () => {
  await reportDefect(adminClient, { vehicle_id: vehicle.id });
  const newAdminClient = await createTestOrganization(api, { time_zone: DAYTIME_TIME_ZONE });

  expect(await getResource(newAdminClient, '/dashboard')).toEqual({
    unreviewed_count: 0,
    submitted_today_count: 0,
    open_defect_count: 0,
    uninspected_vehicle_count: 0,
    service_status_counts: { ready: 0, certification_required: 0, acknowledgment_required: 0 },
    today: getCurrentDay(DAYTIME_TIME_ZONE).date,
  });
});

test('subtracts an inspection from unreviewed_count once after concurrent reviews', async () => {
  await submitInspection(adminClient, { vehicle_id: vehicle.id });
  const { id } = await submitInspection(adminClient, { vehicle_id: vehicle.id });

  await Promise.all(
    Array.from({ length: 3 }, () => adminClient.post(`/inspections/${id}/review`).expect(200)),
  );

  expect(await getDashboard()).toMatchObject({ unreviewed_count: 1 });
});

test.each([
  [0, { submitted_today_count: 1, uninspected_vehicle_count: 0 }],
  [1, { submitted_today_count: 0, uninspected_vehicle_count: 1 }],
])('counts a report signed %i ms before local midnight as %j', async (offsetMs, expectedCounts) => {
  const submitted_at = subMilliseconds(getCurrentDay(DAYTIME_TIME_ZONE).startTime, offsetMs);

  await submitInspection(adminClient, { vehicle_id: vehicle.id, submitted_at });

  expect(await getDashboard()).toMatchObject(expectedCounts);
});

test.each([
  [0, true],
  [1, false],
])(
  'lists a vehicle inspected %i ms before local midnight under inspected_today=%s',
  async (offsetMs, inspected_today) => {
    const submitted_at = subMilliseconds(getCurrentDay(DAYTIME_TIME_ZONE).startTime, offsetMs);

    await submitInspection(adminClient, { vehicle_id: vehicle.id, submitted_at });

    expect(await listAllIds(adminClient, '/vehicles', { inspected_today })).toEqual([vehicle.id]);
  },
);

test('omits resolved defects from open_defect_count', async () => {
  await reportDefect(adminClient, { vehicle_id: vehicle.id });

  await resolveDefect(adminClient, await reportDefect(adminClient, { vehicle_id: vehicle.id }));

  expect(await getDashboard()).toMatchObject({ open_defect_count: 1 });
});

test('counts vehicles by service status', async () => {
  const [repairedVehicle] = await Promise.all(
    Array.from({ length: 3 }, () => createTestVehicle(adminClient)),
  );
  await reportDefect(adminClient, { vehicle_id: vehicle.id });
  await resolveDefect(
    adminClient,
    await reportDefect(adminClient, { vehicle_id: repairedVehicle.id }),
  );

  const { service_status_counts } = await getDashboard();

  expect(service_status_counts).toEqual({
    ready: 2,
    certification_required: 1,
    acknowledgment_required: 1,
  });
});

describe('an archived vehicle', () => {
  beforeEach(() =>
    adminClient.patch(`/vehicles/${vehicle.id}`).send({ archived: true }).expect(200),
  );

  test('is omitted from the vehicle counts', async () => {
    expect(await getDashboard()).toMatchObject({
      uninspected_vehicle_count: 0,
      service_status_counts: { ready: 0 },
    });
  });

  test('keeps its reports and defects in the counts, as in their lists', async () => {
    await reportDefect(adminClient, { vehicle_id: vehicle.id });

    expect(await getDashboard()).toMatchObject({ unreviewed_count: 1, open_defect_count: 1 });
  });
});
