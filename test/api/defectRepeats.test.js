import { randomUUID } from 'node:crypto';
import { runTransaction } from '../../server/models/database.js';
import { lockVehicle } from '../../server/models/vehicleModel.js';
import { setUpTestApi } from '../support/testApi.js';
import { waitForBlockedQueries } from '../support/testDatabase.js';
import { createTestFleet } from '../support/testFleet.js';
import {
  createTestVehicle,
  getResource,
  listAllIds,
  listAllItems,
  reloadItemResult,
  reportDefect,
  resolveDefect,
  submitInspection,
} from '../support/testRecords.js';

const api = setUpTestApi();
let adminClient;
let driverClient;
let vehicle;
let defect;

beforeAll(async () => {
  ({ adminClient, driverClient } = await createTestFleet(api));
});

beforeEach(async () => {
  vehicle = await createTestVehicle(adminClient);
  defect = await reportDefect(driverClient, { vehicle_id: vehicle.id });
});

function repeatDefect({ id }, fields) {
  return reportDefect(driverClient, {
    vehicle_id: vehicle.id,
    resultFields: { duplicate_of_defect_id: id, note: 'Still not fixed' },
    ...fields,
  });
}

describe('a repeat of an open defect', () => {
  let repeat;

  beforeEach(async () => {
    repeat = await repeatDefect(defect);
  });

  test('has its own note and the history of the original', () => {
    expect(repeat).toMatchObject({
      note: 'Still not fixed',
      defect_id: defect.id,
      reported_at: defect.reported_at,
    });
  });

  test('is listed as an occurrence of the original', async () => {
    expect(await listAllItems(adminClient, '/defects', { vehicle: vehicle.id })).toMatchObject([
      { id: defect.id, occurrence_count: 2 },
    ]);
  });

  test("does not increase the vehicle's open_defect_count", async () => {
    expect(await getResource(adminClient, `/vehicles/${vehicle.id}`)).toMatchObject({
      open_defect_count: 1,
    });
  });

  test('links a further repeat to the original', async () => {
    expect(await repeatDefect(repeat)).toMatchObject({ defect_id: defect.id });
  });

  test('is resolved with the original', async () => {
    await resolveDefect(adminClient, defect);

    expect(await reloadItemResult(adminClient, repeat)).toMatchObject({ resolved: true });
  });

  test('resolves the original', async () => {
    await resolveDefect(adminClient, repeat);

    expect(await reloadItemResult(adminClient, defect)).toMatchObject({ resolved: true });
  });

  test('amends the resolution of the original', async () => {
    await resolveDefect(adminClient, defect);

    await adminClient
      .patch(`/inspections/${repeat.inspection_id}`)
      .send({ item_result_id: repeat.id, resolution_note: 'New horn' })
      .expect(200);

    expect(await reloadItemResult(adminClient, defect)).toMatchObject({
      resolution_note: 'New horn',
    });
  });

  test('acknowledges the original', async () => {
    await resolveDefect(adminClient, defect);

    await submitInspection(driverClient, {
      vehicle_id: vehicle.id,
      acknowledged_defect_ids: [repeat.id],
    });

    expect(await reloadItemResult(adminClient, defect)).toMatchObject({
      defect_status: 'acknowledged',
    });
  });
});

describe('a repeat opens a new defect', () => {
  test('when the original is resolved', async () => {
    await resolveDefect(adminClient, defect);

    const repeat = await repeatDefect(defect);

    expect(repeat).toMatchObject({ defect_id: repeat.id, defect_status: 'open' });
  });

  test('when the original is unknown', async () => {
    const repeat = await repeatDefect({ id: randomUUID() });

    expect(repeat).toMatchObject({ defect_id: repeat.id, defect_status: 'open' });
  });

  test('when the original belongs to another vehicle', async () => {
    const otherVehicle = await createTestVehicle(adminClient);

    const repeat = await repeatDefect(defect, { vehicle_id: otherVehicle.id });

    expect(repeat).toMatchObject({ defect_id: repeat.id, defect_status: 'open' });
  });

  test('when the original is resolved after the submission has started', async () => {
    const pendingRequests = [];
    await runTransaction(api.pool, async (client) => {
      await lockVehicle(client, { vehicleId: vehicle.id });
      pendingRequests.push(resolveDefect(adminClient, defect));
      await waitForBlockedQueries(api.pool, 1);
      pendingRequests.push(repeatDefect(defect));
      await waitForBlockedQueries(api.pool, 2);
    });

    const [, repeat] = await Promise.all(pendingRequests);

    expect(
      await listAllIds(adminClient, '/defects', { vehicle: vehicle.id, status: 'open' }),
    ).toEqual([repeat.id]);
  });
});

test('ignores duplicate_of_defect_id on an item that passed', async () => {
  await submitInspection(driverClient, {
    vehicle_id: vehicle.id,
    resultsByLabel: { Horn: { duplicate_of_defect_id: defect.id } },
  });

  expect(await listAllItems(adminClient, '/defects', { vehicle: vehicle.id })).toMatchObject([
    { occurrence_count: 1 },
  ]);
});
