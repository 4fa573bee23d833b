import openapiDocument from '../../docs/openapi.json';
import * as responseSchemas from '../../scripts/openapi/responseSchemas.js';
import { setUpTestApi } from '../support/testApi.js';
import { createTestMember, postLogin, requestAccountDeletion } from '../support/testClients.js';
import { createTestFleet } from '../support/testFleet.js';
import { createTestJpeg, requestPhotoUpload } from '../support/testPhotos.js';
import { reportDefect, resolveDefect, submitInspection } from '../support/testRecords.js';

const SCHEMAS_BY_NAME = new Map(Object.entries(responseSchemas));

const api = setUpTestApi();
let adminClient;
let driverClient;
let vehicle;

/** Throws for a status or value that the document does not allow, and drops undocumented fields. */
function parseDocumentedBody(pathTemplate, response) {
  const { responses } = openapiDocument.paths[pathTemplate][response.request.method.toLowerCase()];
  const { $ref } = responses[response.status].content['application/json'].schema;
  return SCHEMAS_BY_NAME.get($ref.split('/').at(-1)).parse(response.body);
}

beforeAll(async () => {
  ({ adminClient, driverClient, vehicle } = await createTestFleet(api));
  await adminClient.post('/invite-codes').send({}).expect(201);
  await adminClient
    .post(`/vehicles/${vehicle.id}/mileage-corrections`)
    .send({ mileage: 100, reason: 'New odometer' })
    .expect(201);
  await reportDefect(driverClient, { vehicle_id: vehicle.id });

  // A deleted account leaves null references in the lists.
  const deletedClient = await createTestMember(adminClient);
  await reportDefect(deletedClient, { vehicle_id: vehicle.id });
  await requestAccountDeletion(deletedClient).expect(204);
});

describe('docs/openapi.json describes the response of', () => {
  test.each([
    '/dashboard',
    '/defects',
    '/health',
    '/inspections',
    '/invite-codes',
    '/me',
    '/members',
    '/templates',
    '/vehicles',
    '/vehicles/{id}',
    '/vehicles/{id}/mileage-history',
  ])('GET %s', async (pathTemplate) => {
    const response = await adminClient.get(pathTemplate.replace('{id}', vehicle.id));

    expect(parseDocumentedBody(pathTemplate, response)).toEqual(response.body);
  });

  test('GET /defects for a driver', async () => {
    const response = await driverClient.get('/defects');

    expect(parseDocumentedBody('/defects', response)).toEqual(response.body);
  });

  test('GET /inspections/{id} with a defect and an acknowledgment', async () => {
    const defect = await reportDefect(driverClient, { vehicle_id: vehicle.id });
    await resolveDefect(adminClient, defect);
    const inspection = await submitInspection(driverClient, {
      vehicle_id: vehicle.id,
      acknowledged_defect_ids: [defect.id],
      resultsByLabel: { Tires: { result: 'defect', note: 'Flat' } },
    });

    const response = await adminClient.get(`/inspections/${inspection.id}`);

    expect(parseDocumentedBody('/inspections/{id}', response)).toEqual(response.body);
  });

  test('POST /auth/login', async () => {
    const response = await postLogin(api, driverClient.credentials);

    expect(parseDocumentedBody('/auth/login', response)).toEqual(response.body);
  });

  test('POST /inspections/{id}/photos', async () => {
    const defect = await reportDefect(driverClient, {
      vehicle_id: vehicle.id,
      resultFields: { has_photo: true },
    });

    const response = await requestPhotoUpload(driverClient, defect, await createTestJpeg());

    expect(parseDocumentedBody('/inspections/{id}/photos', response)).toEqual(response.body);
  });

  test('POST /members/{id}/reset-code', async () => {
    const response = await adminClient.post(
      `/members/${driverClient.session.member.id}/reset-code`,
    );

    expect(parseDocumentedBody('/members/{id}/reset-code', response)).toEqual(response.body);
  });

  test('POST /vehicles/import with an invalid row', async () => {
    const response = await adminClient
      .post('/vehicles/import')
      .type('text/csv')
      .send('Unit,Make,Color\n7,Ford,Red\n,Ram,Blue');

    expect(parseDocumentedBody('/vehicles/import', response)).toEqual(response.body);
  });
});
