import { randomUUID } from 'node:crypto';
import { setUpTestApi } from '../support/testApi.js';
import { createTestFleet } from '../support/testFleet.js';
import {
  buildSubmission,
  getResource,
  getStandardTemplate,
  reloadItemResult,
  reportDefect,
  resolveDefect,
  submitInspection,
} from '../support/testRecords.js';

const api = setUpTestApi();
let adminClient;
let driverClient;
let vehicle;
let otherFleet;

beforeAll(async () => {
  ({ adminClient, driverClient, vehicle } = await createTestFleet(api));
  otherFleet = await createTestFleet(api);
});

async function postSubmission(fields) {
  const submission = await buildSubmission(driverClient, { vehicle_id: vehicle.id, ...fields });
  return driverClient.post('/inspections').send(submission);
}

test("returns 409 when driver_member_id is not the token's member", async () => {
  const response = await postSubmission({ driver_member_id: adminClient.session.member.id });

  expect(response.status).toBe(409);
  expect(response.body.error.code).toBe('driver_mismatch');
});

test('returns 422 that names an unanswered required item', async () => {
  const template = await getStandardTemplate(driverClient);
  const items = template.items.filter((item) => item.label !== 'Horn');

  const response = await postSubmission({ template: { ...template, items } });

  expect(response.status).toBe(422);
  expect(response.body.error.field_errors).toEqual([
    { path: 'item_results', message: 'Choose Pass or Defect for "Horn"' },
  ]);
});

test.each([
  ['an unknown vehicle', { vehicle_id: randomUUID() }, 'vehicle_id'],
  ['an unknown template', { template_id: randomUUID() }, 'template_id'],
  ['an unknown template version', { template_version: 2 }, 'template_id'],
  [
    'an unknown template item',
    { resultsByLabel: { 'Coupling devices': { template_item_id: randomUUID() } } },
    'item_results.10.template_item_id',
  ],
  [
    'a defect without a note',
    { resultsByLabel: { Horn: { result: 'defect' } } },
    'item_results.3.note',
  ],
  ['an unconfirmed signature', { signature_confirmed: false }, 'signature_confirmed'],
])('returns 422 for %s', async (description, fields, expectedPath) => {
  const response = await postSubmission(fields);

  expect(response.status).toBe(422);
  expect(response.body.error.field_errors).toMatchObject([{ path: expectedPath }]);
});

test("returns 422 for another organization's vehicle", async () => {
  const response = await postSubmission({ vehicle_id: otherFleet.vehicle.id });

  expect(response.status).toBe(422);
  expect(response.body.error.field_errors).toMatchObject([{ path: 'vehicle_id' }]);
});

test("returns 422 for another organization's template, also when its version is cached", async () => {
  const template = await getStandardTemplate(otherFleet.driverClient);
  await submitInspection(otherFleet.driverClient, { vehicle_id: otherFleet.vehicle.id, template });

  const response = await postSubmission({ template });

  expect(response.status).toBe(422);
  expect(response.body.error.field_errors).toMatchObject([{ path: 'template_id' }]);
});

describe('a reused defect id', () => {
  let storedDefect;
  let resultsByLabel;

  beforeEach(async () => {
    storedDefect = await reportDefect(driverClient, { vehicle_id: vehicle.id });
    resultsByLabel = { Tires: { id: storedDefect.id, result: 'defect', note: 'Flat' } };
  });

  test('returns 422', async () => {
    const response = await postSubmission({ resultsByLabel });

    expect(response.status).toBe(422);
    expect(response.body.error.field_errors).toMatchObject([{ path: 'item_results' }]);
  });

  test('rolls back the whole submission', async () => {
    await resolveDefect(adminClient, storedDefect);
    const expectedVehicle = await getResource(adminClient, `/vehicles/${vehicle.id}`);
    const id = randomUUID();

    await postSubmission({
      id,
      resultsByLabel,
      odometer: 500000,
      acknowledged_defect_ids: [storedDefect.id],
    });

    await driverClient.get(`/inspections/${id}`).expect(404);
    expect(await getResource(adminClient, `/vehicles/${vehicle.id}`)).toEqual(expectedVehicle);
    expect(await reloadItemResult(adminClient, storedDefect)).toMatchObject({
      defect_status: 'resolved',
    });
  });
});
