import { setUpTestApi } from '../support/testApi.js';
import {
  createAnonymousClient,
  createTestMember,
  createTestOrganization,
} from '../support/testClients.js';
import { createTestFleet } from '../support/testFleet.js';
import { createTestJpeg, requestPhotoUpload, uploadTestPhoto } from '../support/testPhotos.js';
import {
  createTestTemplate,
  listAllIds,
  reportDefect,
  requestResolution,
} from '../support/testRecords.js';

const api = setUpTestApi();
let clientsByName;
let vehicle;
let template;
let defect;
let inspectionPath;
let photoKey;
let jpegBytes;

beforeAll(async () => {
  const fleet = await createTestFleet(api);
  clientsByName = {
    anonymous: createAnonymousClient(api),
    admin: fleet.adminClient,
    driver: fleet.driverClient,
    otherDriver: await createTestMember(fleet.adminClient),
    otherOrganization: await createTestOrganization(api),
  };
  vehicle = fleet.vehicle;
  template = await createTestTemplate(fleet.adminClient);
  defect = await reportDefect(fleet.driverClient, {
    vehicle_id: vehicle.id,
    resultFields: { has_photo: true },
  });
  inspectionPath = `/inspections/${defect.inspection_id}`;
  photoKey = await uploadTestPhoto(fleet.driverClient, defect);
  jpegBytes = await createTestJpeg();
});

const ANY_MEMBER = { anonymous: 401, driver: 200 };
const ANY_ADMIN = { anonymous: 401, driver: 403 };
const ORGANIZATION_MEMBER = { ...ANY_MEMBER, otherOrganization: 404 };
const ORGANIZATION_ADMIN = { ...ANY_ADMIN, otherOrganization: 404 };
const DRIVER_OR_ADMIN = { ...ORGANIZATION_MEMBER, admin: 200, otherDriver: 404 };
const DRIVER_ONLY = { anonymous: 401, admin: 404, otherDriver: 404, otherOrganization: 404 };

describe.each([
  ['GET /vehicles', ANY_MEMBER, (client) => client.get('/vehicles')],
  ['POST /vehicles', ANY_ADMIN, (client) => client.post('/vehicles')],
  ['GET /vehicles/:id', ORGANIZATION_MEMBER, (client) => client.get(`/vehicles/${vehicle.id}`)],
  ['PATCH /vehicles/:id', ORGANIZATION_ADMIN, (client) => client.patch(`/vehicles/${vehicle.id}`)],
  [
    'POST /vehicles/:id/mileage-corrections',
    ORGANIZATION_ADMIN,
    (client) =>
      client
        .post(`/vehicles/${vehicle.id}/mileage-corrections`)
        .send({ mileage: 5, reason: 'Typo' }),
  ],
  [
    'GET /vehicles/:id/mileage-history',
    ORGANIZATION_ADMIN,
    (client) => client.get(`/vehicles/${vehicle.id}/mileage-history`),
  ],
  ['GET /templates', ANY_MEMBER, (client) => client.get('/templates')],
  ['POST /templates', ANY_ADMIN, (client) => client.post('/templates')],
  ['GET /templates/:id', ORGANIZATION_MEMBER, (client) => client.get(`/templates/${template.id}`)],
  [
    'PATCH /templates/:id',
    ORGANIZATION_ADMIN,
    (client) => client.patch(`/templates/${template.id}`).send({ version: 1 }),
  ],
  ['POST /inspections', { anonymous: 401 }, (client) => client.post('/inspections')],
  ['GET /inspections', ANY_MEMBER, (client) => client.get('/inspections')],
  ['GET /inspections/:id', DRIVER_OR_ADMIN, (client) => client.get(inspectionPath)],
  [
    'POST /inspections/:id/review',
    ORGANIZATION_ADMIN,
    (client) => client.post(`${inspectionPath}/review`),
  ],
  [
    'POST /inspections/:id/resolve',
    ORGANIZATION_ADMIN,
    (client) => requestResolution(client, defect),
  ],
  [
    'PATCH /inspections/:id',
    ORGANIZATION_ADMIN,
    (client) =>
      client.patch(inspectionPath).send({ item_result_id: defect.id, resolution_note: 'Fixed' }),
  ],
  [
    'POST /inspections/:id/photos',
    DRIVER_ONLY,
    (client) => requestPhotoUpload(client, defect, jpegBytes),
  ],
  [
    'DELETE /inspections/:id/pending-photos/:item_result_id',
    DRIVER_ONLY,
    (client) => client.delete(`${inspectionPath}/pending-photos/${defect.id}`),
  ],
  ['GET /photos/:key', DRIVER_OR_ADMIN, (client) => client.get(`/photos/${photoKey}`)],
  ['GET /defects', ANY_MEMBER, (client) => client.get('/defects')],
  ['GET /dashboard', ANY_ADMIN, (client) => client.get('/dashboard')],
])('%s', (routeName, expectedStatuses, sendRequest) => {
  test.each(Object.entries(expectedStatuses))(
    'answers %s with %i',
    async (clientName, expectedStatus) => {
      const response = await sendRequest(clientsByName[clientName]);

      expect(response.status).toBe(expectedStatus);
    },
  );
});

test.each(['/vehicles', '/inspections', '/defects'])(
  "%s omits another organization's records",
  async (path) => {
    expect(
      await listAllIds(clientsByName.otherOrganization, path, { vehicle: vehicle.id }),
    ).toEqual([]);
  },
);

test("/templates omits another organization's templates", async () => {
  expect(await listAllIds(clientsByName.otherOrganization, '/templates')).not.toContain(
    template.id,
  );
});

test("/inspections lists a driver's own inspections only", async () => {
  await reportDefect(clientsByName.otherDriver, { vehicle_id: vehicle.id });

  expect(await listAllIds(clientsByName.driver, '/inspections')).toEqual([defect.inspection_id]);
});

test.each(['/vehicles', '/templates', '/inspections', '/defects'])(
  '%s returns 422 for a cursor that it did not issue',
  async (path) => {
    const cursor = Buffer.from(JSON.stringify(['\0', vehicle.id])).toString('base64url');

    const response = await clientsByName.admin.get(path).query({ cursor });

    expect(response.status).toBe(422);
    expect(response.body.error.field_errors).toMatchObject([{ path: 'cursor' }]);
  },
);
