import { randomUUID } from 'node:crypto';
import { ACKNOWLEDGMENT_STATEMENT } from '@rigwalk/common';
import { subHours } from 'date-fns/subHours';
import { setUpTestApi } from '../support/testApi.js';
import { createTestMember } from '../support/testClients.js';
import { createTestFleet } from '../support/testFleet.js';
import {
  createTestVehicle,
  getResource,
  reloadItemResult,
  reportDefect,
  resolveDefect,
  submitInspection,
} from '../support/testRecords.js';

const api = setUpTestApi();
let adminClient;
let driverClient;
let nextDriverClient;
let vehicle;
let defect;

beforeAll(async () => {
  ({ adminClient, driverClient } = await createTestFleet(api));
  nextDriverClient = await createTestMember(adminClient, { display_name: 'Minh Nguyễn' });
});

beforeEach(async () => {
  vehicle = await createTestVehicle(adminClient);
  defect = await reportDefect(driverClient, { vehicle_id: vehicle.id });
});

function submitAcknowledgment(client, fields) {
  return submitInspection(client, {
    vehicle_id: vehicle.id,
    acknowledged_defect_ids: [defect.id],
    ...fields,
  });
}

function reloadVehicle() {
  return getResource(driverClient, `/vehicles/${vehicle.id}`);
}

describe('acknowledging a resolved defect', () => {
  beforeEach(() => resolveDefect(adminClient, defect));

  test("stores the report's signer and time with the acknowledgment wording", async () => {
    const inspection = await submitAcknowledgment(nextDriverClient);

    expect(await reloadItemResult(adminClient, defect)).toMatchObject({
      resolved: true,
      defect_status: 'acknowledged',
      acknowledged_by: inspection.driver_member_id,
      acknowledged_at: inspection.submitted_at,
      acknowledgment_signature_name: 'Minh Nguyễn',
      acknowledgment_statement: ACKNOWLEDGMENT_STATEMENT,
    });
  });

  test('lists the defect on the acknowledging report, without its first driver', async () => {
    const inspection = await submitAcknowledgment(nextDriverClient);

    expect(inspection.acknowledged_defects).toEqual([
      {
        id: defect.id,
        section: 'Cab',
        item_label: 'Horn',
        note: 'No sound',
        reported_at: defect.reported_at,
        resolution_type: 'repaired',
        resolution_note: 'Replaced the fuse',
        resolution_note_amended_at: null,
        resolved_at: expect.any(String),
        acknowledgment_statement: ACKNOWLEDGMENT_STATEMENT,
      },
    ]);
  });

  test('returns the record that GET /inspections/:id returns', async () => {
    const inspection = await submitAcknowledgment(nextDriverClient);

    expect(await getResource(nextDriverClient, `/inspections/${inspection.id}`)).toEqual(
      inspection,
    );
  });

  test('keeps the first acknowledgment', async () => {
    await submitAcknowledgment(nextDriverClient);

    await submitAcknowledgment(driverClient);

    expect(await reloadItemResult(adminClient, defect)).toMatchObject({
      acknowledgment_signature_name: 'Minh Nguyễn',
    });
  });

  test('stores one of two concurrent acknowledgments', async () => {
    const inspections = await Promise.all(
      [driverClient, nextDriverClient].map((client) => submitAcknowledgment(client)),
    );

    expect(inspections.flatMap((inspection) => inspection.acknowledged_defects)).toHaveLength(1);
  });

  test('is not dated before the resolution by a slow phone clock', async () => {
    await submitAcknowledgment(nextDriverClient, { submitted_at: subHours(new Date(), 1) });

    const { acknowledged_at, resolved_at } = await reloadItemResult(adminClient, defect);
    expect(acknowledged_at).toBe(resolved_at);
  });

  test('is ignored on a report about another vehicle', async () => {
    const otherVehicle = await createTestVehicle(adminClient);

    await submitAcknowledgment(nextDriverClient, { vehicle_id: otherVehicle.id });

    expect(await reloadItemResult(adminClient, defect)).toMatchObject({
      defect_status: 'resolved',
    });
  });
});

test('ignores an acknowledgment of an open defect', async () => {
  await submitAcknowledgment(nextDriverClient);

  expect(await reloadItemResult(adminClient, defect)).toEqual(defect);
});

test('ignores an acknowledgment of an unknown id', async () => {
  const inspection = await submitAcknowledgment(nextDriverClient, {
    acknowledged_defect_ids: [randomUUID()],
  });

  expect(inspection.acknowledged_defects).toEqual([]);
});

test('lets an owner-operator give all three signatures', async () => {
  defect = await reportDefect(adminClient, { vehicle_id: vehicle.id });
  await resolveDefect(adminClient, defect);

  await submitAcknowledgment(adminClient);

  expect(await reloadItemResult(adminClient, defect)).toMatchObject({
    defect_status: 'acknowledged',
  });
});

describe('service_status', () => {
  test('stays certification_required after a later clean report', async () => {
    await submitInspection(nextDriverClient, { vehicle_id: vehicle.id });

    expect(await reloadVehicle()).toMatchObject({
      service_status: 'certification_required',
      open_defect_count: 1,
    });
  });

  test('stays certification_required while one of two defects is open', async () => {
    await reportDefect(driverClient, { vehicle_id: vehicle.id });

    await resolveDefect(adminClient, defect);

    expect(await reloadVehicle()).toMatchObject({
      service_status: 'certification_required',
      open_defect_count: 1,
    });
  });

  test('is acknowledgment_required after the resolution', async () => {
    await resolveDefect(adminClient, defect);

    expect(await reloadVehicle()).toMatchObject({
      service_status: 'acknowledgment_required',
      open_defect_count: 0,
    });
  });

  test('is ready after the acknowledgment', async () => {
    await resolveDefect(adminClient, defect);

    await submitAcknowledgment(nextDriverClient);

    expect(await reloadVehicle()).toMatchObject({ service_status: 'ready' });
  });
});
