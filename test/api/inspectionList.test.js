import { setUpTestApi } from '../support/testApi.js';
import { createTestFleet } from '../support/testFleet.js';
import {
  createTestVehicle,
  getResource,
  listAllIds,
  listAllItems,
  submitInspection,
} from '../support/testRecords.js';

const api = setUpTestApi();
let adminClient;
let driverClient;
let vehicle;

beforeEach(async () => {
  ({ adminClient, driverClient, vehicle } = await createTestFleet(api, {
    time_zone: 'America/Los_Angeles',
  }));
});

function submitReport(client = driverClient) {
  return submitInspection(client, { vehicle_id: vehicle.id });
}

// The API sets received_at itself and replaces an old submitted_at, so fixed times need SQL.
async function insertReportWithTimes(submittedAt, receivedAt = submittedAt) {
  const { id } = await submitReport();
  await api.pool.query('UPDATE inspections SET submitted_at = $2, received_at = $3 WHERE id = $1', [
    id,
    submittedAt,
    receivedAt,
  ]);
  return id;
}

function listInspectionIds(query) {
  return listAllIds(adminClient, '/inspections', query);
}

test('returns the fields of the record without its details', async () => {
  const {
    item_results,
    acknowledged_defects,
    vin,
    signature_statement,
    reviewer_name,
    reviewed_at,
    ...expectedRow
  } = await submitReport();

  expect(await listAllItems(adminClient, '/inspections')).toEqual([expectedRow]);
});

test('lists a late upload first', async () => {
  const promptId = await insertReportWithTimes('2026-03-09T12:00Z');
  const lateId = await insertReportWithTimes('2026-03-01T12:00Z', '2026-03-10T12:00Z');

  expect(await listInspectionIds()).toEqual([lateId, promptId]);
});

describe('filters', () => {
  test('status selects the reports with that status', async () => {
    await submitReport();
    const { id } = await submitReport();
    await adminClient.post(`/inspections/${id}/review`).expect(200);

    expect(await listInspectionIds({ status: 'reviewed' })).toEqual([id]);
  });

  test('ids selects the listed reports', async () => {
    const firstReport = await submitReport();
    await submitReport();
    const thirdReport = await submitReport();
    const expectedIds = [thirdReport.id, firstReport.id];

    expect(await listInspectionIds({ ids: expectedIds.join(',') })).toEqual(expectedIds);
  });

  test("ids does not give a driver another member's inspection", async () => {
    const { id } = await submitReport(adminClient);

    expect(await listAllIds(driverClient, '/inspections', { ids: id })).toEqual([]);
  });

  test('vehicle selects the reports of that vehicle', async () => {
    const otherVehicle = await createTestVehicle(adminClient);
    await submitInspection(driverClient, { vehicle_id: otherVehicle.id });
    const { id } = await submitReport();

    expect(await listInspectionIds({ vehicle: vehicle.id })).toEqual([id]);
  });

  test('driver selects the reports of that driver', async () => {
    await submitReport(adminClient);
    const { id, driver_member_id } = await submitReport();

    expect(await listInspectionIds({ driver: driver_member_id })).toEqual([id]);
  });

  test("driver does not give a driver another member's inspections", async () => {
    const { driver_member_id } = await submitReport(adminClient);

    expect(await listAllIds(driverClient, '/inspections', { driver: driver_member_id })).toEqual(
      [],
    );
  });
});

describe('date range', () => {
  // Daylight saving time began on this date, so it lasted from 08:00Z to 07:00Z in Los Angeles.
  const RANGE = { from: '2026-03-08', to: '2026-03-08' };

  test("includes both dates, in the organization's time zone", async () => {
    await insertReportWithTimes('2026-03-08T07:59:59.999Z');
    const firstId = await insertReportWithTimes('2026-03-08T08:00:00.000Z');
    const lastId = await insertReportWithTimes('2026-03-09T06:59:59.999Z');
    await insertReportWithTimes('2026-03-09T07:00:00.000Z');

    expect(await listInspectionIds(RANGE)).toEqual([lastId, firstId]);
  });

  test('includes each report signed in the range once, whenever it was received', async () => {
    const receivedTimes = [
      '2026-09-01T00:00:00.000Z',
      '2026-03-09T08:00:00.000Z',
      '2026-03-09T07:59:59.999Z',
      '2026-03-09T06:59:59.999Z',
    ];
    const expectedIds = await Promise.all(
      receivedTimes.map((receivedAt) =>
        insertReportWithTimes('2026-03-09T06:59:59.999Z', receivedAt),
      ),
    );

    expect(await listInspectionIds({ ...RANGE, limit: 1 })).toEqual(expectedIds);
  });

  test('omits a report received in the range and signed before it', async () => {
    await insertReportWithTimes('2026-03-07T12:00Z', '2026-03-08T12:00Z');

    expect(await listInspectionIds(RANGE)).toEqual([]);
  });

  test.each([{ from: '0001-01-01' }, { to: '9999-12-31' }])(
    'accepts the bound %j alone',
    async (query) => {
      const { id } = await submitReport();

      expect(await listInspectionIds(query)).toEqual([id]);
    },
  );

  test('returns 422 when to is before from', async () => {
    const response = await adminClient.get('/inspections').query({ ...RANGE, to: '2026-03-07' });

    expect(response.status).toBe(422);
    expect(response.body.error.field_errors).toMatchObject([{ path: 'to' }]);
  });
});

describe('paging', () => {
  let expectedIds;

  beforeEach(async () => {
    const ids = await Promise.all(
      Array.from({ length: 5 }, () => insertReportWithTimes('2026-03-08T12:00:00.123Z')),
    );
    expectedIds = ids.toSorted().toReversed();
  });

  test('returns each report once when timestamps are equal', async () => {
    expect(await listInspectionIds({ limit: 2 })).toEqual(expectedIds);
  });

  test('returns no cursor when the last page is full', async () => {
    const page = await getResource(adminClient, '/inspections', { limit: 5 });

    expect(page.next_cursor).toBeNull();
  });
});
