import { RESOLUTION_STATEMENTS } from '@rigwalk/common';
import { setUpTestApi } from '../support/testApi.js';
import { createTestMember } from '../support/testClients.js';
import { createTestFleet } from '../support/testFleet.js';
import {
  createTestVehicle,
  findItemResult,
  getResource,
  reloadItemResult,
  reportDefect,
  requestResolution,
  resolveDefect,
  submitInspection,
} from '../support/testRecords.js';

const api = setUpTestApi();
let adminClient;
let otherAdminClient;
let driverClient;
let vehicle;
let defect;

beforeAll(async () => {
  ({ adminClient, driverClient } = await createTestFleet(api));
  otherAdminClient = await createTestMember(adminClient, { role: 'admin' });
});

beforeEach(async () => {
  vehicle = await createTestVehicle(adminClient);
  defect = await reportDefect(driverClient, { vehicle_id: vehicle.id });
});

describe('POST /inspections/:id/resolve', () => {
  test.each(['repaired', 'repair_unnecessary'])(
    'stores the signer, time and wording of a "%s" resolution',
    async (resolution_type) => {
      const resolution = {
        resolution_type,
        resolution_note: 'Checked the relay',
        mechanic_name: 'José Muñoz',
      };

      const inspection = await resolveDefect(adminClient, defect, {
        ...resolution,
        signature_name: 'A. Admin',
      });

      expect(findItemResult(inspection, 'Horn')).toEqual({
        ...defect,
        ...resolution,
        resolved: true,
        defect_status: 'resolved',
        resolved_by: adminClient.session.member.id,
        resolved_at: expect.any(String),
        resolution_signature_name: 'A. Admin',
        resolution_statement: RESOLUTION_STATEMENTS[resolution_type],
      });
    },
  );

  test('returns 409 for a resolved defect', async () => {
    await resolveDefect(adminClient, defect);

    const response = await requestResolution(adminClient, defect);

    expect(response.status).toBe(409);
    expect(response.body.error.code).toBe('already_resolved');
  });

  test('stores one of two concurrent resolutions', async () => {
    const clients = [adminClient, otherAdminClient];

    const responses = await Promise.all(clients.map((client) => requestResolution(client, defect)));

    const statuses = responses.map((response) => response.status);
    expect(statuses.toSorted()).toEqual([200, 409]);
    expect(await reloadItemResult(adminClient, defect)).toMatchObject({
      resolved_by: clients[statuses.indexOf(200)].session.member.id,
    });
  });

  test.each([
    ['resolution_type', 'ignored'],
    ['resolution_note', ' '],
    ['signature_name', ''],
    ['signature_confirmed', false],
  ])('returns 422 for %s %j', async (fieldName, value) => {
    const response = await requestResolution(adminClient, defect, { [fieldName]: value });

    expect(response.status).toBe(422);
    expect(response.body.error.field_errors).toMatchObject([{ path: fieldName }]);
  });

  test('returns 422 for an item that passed', async () => {
    const inspection = await submitInspection(driverClient, { vehicle_id: vehicle.id });

    const response = await requestResolution(adminClient, findItemResult(inspection, 'Tires'));

    expect(response.status).toBe(422);
  });

  test('returns 422 for a defect of another inspection', async () => {
    const otherDefect = await reportDefect(driverClient, { vehicle_id: vehicle.id });

    const response = await requestResolution(adminClient, defect, {
      item_result_id: otherDefect.id,
    });

    expect(response.status).toBe(422);
  });
});

describe('PATCH /inspections/:id', () => {
  function requestAmendment(client, fields) {
    return client.patch(`/inspections/${defect.inspection_id}`).send({
      item_result_id: defect.id,
      resolution_note: 'Replaced the relay',
      ...fields,
    });
  }

  test('changes only the note and its amendment history', async () => {
    const resolvedDefect = findItemResult(await resolveDefect(adminClient, defect), 'Horn');

    const response = await requestAmendment(adminClient);

    expect(findItemResult(response.body, 'Horn')).toEqual({
      ...resolvedDefect,
      resolution_note: 'Replaced the relay',
      resolution_note_amended_at: expect.any(String),
      earlier_resolution_notes: ['Replaced the fuse'],
    });
  });

  test('keeps every replaced note, oldest first', async () => {
    await resolveDefect(adminClient, defect, { resolution_note: 'First' });
    await requestAmendment(adminClient, { resolution_note: 'Second' }).expect(200);

    const response = await requestAmendment(adminClient, { resolution_note: 'Third' });

    expect(findItemResult(response.body, 'Horn').earlier_resolution_notes).toEqual([
      'First',
      'Second',
    ]);
  });

  test('records no amendment for an unchanged note', async () => {
    const inspection = await resolveDefect(adminClient, defect, { resolution_note: 'Fixed' });

    const response = await requestAmendment(adminClient, { resolution_note: 'Fixed' });

    expect(response.body).toEqual(inspection);
  });

  test('returns 403 to an administrator who did not sign the resolution', async () => {
    await resolveDefect(adminClient, defect);

    const response = await requestAmendment(otherAdminClient);

    expect(response.status).toBe(403);
  });

  test('returns 409 for an open defect', async () => {
    const response = await requestAmendment(adminClient);

    expect(response.status).toBe(409);
    expect(response.body.error.code).toBe('not_resolved');
  });

  test('returns 409 for a field of the report', async () => {
    const response = await adminClient
      .patch(`/inspections/${defect.inspection_id}`)
      .send({ odometer: 5 });

    expect(response.status).toBe(409);
    expect(response.body.error.code).toBe('inspection_immutable');
  });

  test('changes nothing when an amendment includes another field', async () => {
    const inspection = await resolveDefect(adminClient, defect);

    await requestAmendment(adminClient, { resolution_type: 'repair_unnecessary' }).expect(409);

    expect(await getResource(adminClient, `/inspections/${inspection.id}`)).toEqual(inspection);
  });
});
