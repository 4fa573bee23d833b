import { randomUUID } from 'node:crypto';
import { setUpTestApi } from '../support/testApi.js';
import { createTestFleet } from '../support/testFleet.js';
import {
  buildSubmission,
  createTestVehicle,
  getResource,
  listAllIds,
  reportDefect,
  resolveDefect,
} from '../support/testRecords.js';

const api = setUpTestApi();
let adminClient;
let driverClient;
let vehicle;
let submission;

beforeAll(async () => {
  ({ adminClient, driverClient } = await createTestFleet(api));
});

beforeEach(async () => {
  vehicle = await createTestVehicle(adminClient);
  submission = await buildSubmission(driverClient, {
    vehicle_id: vehicle.id,
    resultsByLabel: { Horn: { result: 'defect', note: 'No sound', has_photo: true } },
  });
});

function postSubmission(changes) {
  return driverClient.post('/inspections').send({ ...submission, ...changes });
}

test.each([
  ['the same body', {}],
  ['another odometer', { odometer: 130000 }],
  ['an unknown vehicle', { vehicle_id: randomUUID() }],
  ['an unknown template version', { template_version: 9 }],
])('returns 200 with the stored record for a repeat with %s', async (description, changes) => {
  const firstResponse = await postSubmission().expect(201);

  const response = await postSubmission(changes);

  expect(response.status).toBe(200);
  expect(response.body).toEqual(firstResponse.body);
});

test('applies no mileage, defect or acknowledgment of a repeat', async () => {
  const resolvedDefect = await reportDefect(driverClient, { vehicle_id: vehicle.id });
  await resolveDefect(adminClient, resolvedDefect);
  await postSubmission().expect(201);
  const expectedVehicle = await getResource(adminClient, `/vehicles/${vehicle.id}`);
  const expectedDefects = await getResource(adminClient, '/defects', { vehicle: vehicle.id });
  const differentBody = await buildSubmission(driverClient, {
    id: submission.id,
    vehicle_id: vehicle.id,
    odometer: 130000,
    resultsByLabel: { Tires: { result: 'defect', note: 'Flat' } },
    acknowledged_defect_ids: [resolvedDefect.id],
  });

  await postSubmission(differentBody).expect(200);

  expect(await getResource(adminClient, `/vehicles/${vehicle.id}`)).toEqual(expectedVehicle);
  expect(await getResource(adminClient, '/defects', { vehicle: vehicle.id })).toEqual(
    expectedDefects,
  );
});

describe('ten concurrent posts of one id', () => {
  let responses;

  beforeEach(async () => {
    responses = await Promise.all(Array.from({ length: 10 }, () => postSubmission()));
  });

  test('return 201 once and 200 nine times', () => {
    const statuses = responses.map((response) => response.status);

    expect(statuses.toSorted()).toEqual([...Array(9).fill(200), 201]);
  });

  test('all return the whole record', async () => {
    const storedRecord = await getResource(driverClient, `/inspections/${submission.id}`);

    expect(responses.map((response) => response.body)).toEqual(Array(10).fill(storedRecord));
  });

  test('store one inspection with one defect', async () => {
    expect(await listAllIds(adminClient, '/inspections', { vehicle: vehicle.id })).toHaveLength(1);
    expect(await getResource(adminClient, `/vehicles/${vehicle.id}`)).toMatchObject({
      open_defect_count: 1,
    });
  });
});

test.each([
  ['an administrator of the organization', () => ({ adminClient, vehicle })],
  ['a member of another organization', () => createTestFleet(api)],
])('returns 409 with no record when %s reuses the id', async (description, getFleet) => {
  await postSubmission().expect(201);
  const fleet = await getFleet();
  const otherSubmission = await buildSubmission(fleet.adminClient, {
    id: submission.id,
    vehicle_id: fleet.vehicle.id,
  });

  const response = await fleet.adminClient.post('/inspections').send(otherSubmission);

  expect(response.status).toBe(409);
  expect(response.body).toEqual({
    error: { code: 'inspection_id_in_use', message: expect.any(String) },
  });
});
