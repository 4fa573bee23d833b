import { subHours } from 'date-fns/subHours';
import { setUpTestApi } from '../support/testApi.js';
import {
  createTestMember,
  createTestOrganization,
  requestAccountDeletion,
} from '../support/testClients.js';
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
let historyPath;

beforeAll(async () => {
  adminClient = await createTestOrganization(api);
  driverClient = await createTestMember(adminClient);
});

beforeEach(async () => {
  vehicle = await createTestVehicle(adminClient, { current_mileage: 120000 });
  historyPath = `/vehicles/${vehicle.id}/mileage-history`;
});

function submitReading(odometer, fields) {
  return submitInspection(driverClient, { vehicle_id: vehicle.id, odometer, ...fields });
}

function requestCorrection(mileage, { client = adminClient, reason = 'Extra digit' } = {}) {
  return client.post(`/vehicles/${vehicle.id}/mileage-corrections`).send({ mileage, reason });
}

async function getCurrentMileage() {
  const { current_mileage } = await getResource(adminClient, `/vehicles/${vehicle.id}`);
  return current_mileage;
}

describe('an odometer reading', () => {
  test('raises current_mileage when it is higher', async () => {
    await submitReading(120450);

    expect(await getCurrentMileage()).toBe(120450);
  });

  test('keeps current_mileage when it is lower', async () => {
    await submitReading(119000);

    expect(await getCurrentMileage()).toBe(120000);
  });

  test('leaves the highest of concurrent readings', async () => {
    const odometers = [120300, 120900, 120100, 120800, 120200, 120700];

    await Promise.all(odometers.map((odometer) => submitReading(odometer)));

    expect(await getCurrentMileage()).toBe(120900);
  });
});

describe('POST /vehicles/:id/mileage-corrections', () => {
  test('lowers current_mileage and returns 201 with the vehicle', async () => {
    await submitReading(1999105);

    const response = await requestCorrection(199105);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ id: vehicle.id, current_mileage: 199105 });
  });

  test('is not undone by a reading signed before it and uploaded after it', async () => {
    await requestCorrection(199105).expect(201);

    await submitReading(1999105, { submitted_at: subHours(new Date(), 1) });

    expect(await getCurrentMileage()).toBe(199105);
  });

  test('lets a reading signed after it raise current_mileage', async () => {
    await requestCorrection(100000).expect(201);

    await submitReading(100200);

    expect(await getCurrentMileage()).toBe(100200);
  });

  test('returns 422 without a reason', async () => {
    const response = await requestCorrection(100000, { reason: ' ' });

    expect(response.status).toBe(422);
    expect(response.body.error.field_errors).toMatchObject([{ path: 'reason' }]);
  });

  test("leaves another organization's vehicle unchanged", async () => {
    await requestCorrection(5, { client: await createTestOrganization(api) }).expect(404);

    expect(await getCurrentMileage()).toBe(120000);
  });
});

describe('GET /vehicles/:id/mileage-history', () => {
  test('describes a reading', async () => {
    const inspection = await submitReading(120450, { type: 'post_trip' });

    expect(await listAllItems(adminClient, historyPath)).toEqual([
      {
        id: inspection.id,
        entry_type: 'reading',
        mileage: 120450,
        recorded_at: inspection.submitted_at,
        member_name: 'Dana Driver',
        inspection_type: 'post_trip',
        previous_mileage: null,
        reason: null,
      },
    ]);
  });

  test('describes a correction', async () => {
    await requestCorrection(12000).expect(201);

    expect(await listAllItems(adminClient, historyPath)).toMatchObject([
      {
        entry_type: 'correction',
        mileage: 12000,
        previous_mileage: 120000,
        reason: 'Extra digit',
        member_name: 'Alex Admin',
      },
    ]);
  });

  test('shows "Deleted user" for a correction by a deleted member', async () => {
    const client = await createTestMember(adminClient, { role: 'admin' });
    await requestCorrection(12000, { client }).expect(201);

    await requestAccountDeletion(client).expect(204);

    expect(await listAllItems(adminClient, historyPath)).toMatchObject([
      { member_name: 'Deleted user' },
    ]);
  });

  test('merges readings and corrections by signing time, newest first, across pages', async () => {
    await submitReading(2, { submitted_at: subHours(new Date(), 1) });
    await requestCorrection(3).expect(201);
    await submitReading(4);
    await submitReading(1, { submitted_at: subHours(new Date(), 2) });

    const entries = await listAllItems(adminClient, historyPath, { limit: 1 });

    expect(entries.map((entry) => entry.mileage)).toEqual([4, 3, 2, 1]);
  });

  test('pages through readings with equal timestamps', async () => {
    const submitted_at = subHours(new Date(), 1);
    const inspections = await Promise.all(
      [1, 2, 3].map((odometer) => submitReading(odometer, { submitted_at })),
    );

    const entryIds = await listAllIds(adminClient, historyPath, { limit: 1 });

    expect(entryIds.toSorted()).toEqual(inspections.map(({ id }) => id).toSorted());
  });
});
