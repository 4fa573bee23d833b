import { setUpTestApi } from '../support/testApi.js';
import { createTestMember, createTestOrganization } from '../support/testClients.js';
import {
  createTestTemplate,
  getResource,
  listAllIds,
  listAllItems,
} from '../support/testRecords.js';

const api = setUpTestApi();
let adminClient;

beforeEach(async () => {
  adminClient = await createTestOrganization(api);
});

function requestEdit(template, changes) {
  return adminClient
    .patch(`/templates/${template.id}`)
    .send({ version: template.version, ...changes });
}

async function listDefaultIds(vehicleType) {
  const templates = await listAllItems(adminClient, '/templates');
  return templates
    .filter((template) => template.is_default && template.vehicle_type === vehicleType)
    .map((template) => template.id);
}

describe('POST /templates', () => {
  test('returns 201 with version 1 and the items in array order', async () => {
    const items = [
      { section: 'Reefer', label: 'Temperature', required: true },
      { section: 'Cab', label: 'Dash camera', required: false },
    ];

    const response = await adminClient.post('/templates').send({ name: 'Reefer', items });

    const itemIdFields = { id: expect.any(String), template_id: response.body.id };
    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      id: expect.any(String),
      org_id: adminClient.session.organization.id,
      name: 'Reefer',
      vehicle_type: null,
      is_default: false,
      version: 1,
      archived: false,
      updated_at: expect.any(String),
      items: [
        { ...itemIdFields, ...items[0], position: 0 },
        { ...itemIdFields, ...items[1], position: 1 },
      ],
    });
  });

  test('returns 422 without items', async () => {
    const response = await adminClient.post('/templates').send({ name: 'Reefer', items: [] });

    expect(response.status).toBe(422);
    expect(response.body.error.field_errors).toEqual([
      { path: 'items', message: 'Add at least one item' },
    ]);
  });
});

describe('GET /templates', () => {
  test('sorts by name across pages, also with equal names', async () => {
    for (const name of ['yard', 'Bus', 'Bus']) {
      await createTestTemplate(adminClient, { name });
    }

    const templates = await listAllItems(adminClient, '/templates', { limit: 1 });

    expect(templates.map((template) => template.name)).toEqual([
      'Bus',
      'Bus',
      'Standard DVIR',
      'Standard tractor DVIR',
      'Standard trailer DVIR',
      'yard',
    ]);
  });

  test('returns one template with its items to a driver', async () => {
    const template = await createTestTemplate(adminClient);
    const driverClient = await createTestMember(adminClient);

    expect(await getResource(driverClient, `/templates/${template.id}`)).toEqual(template);
  });
});

describe('PATCH /templates/:id', () => {
  let template;

  beforeEach(async () => {
    template = await createTestTemplate(adminClient, { vehicle_type: 'van' });
  });

  test('adds a version with the new items', async () => {
    const items = [{ section: 'Body', label: 'Lift gate', required: true }];

    const response = await requestEdit(template, { items });

    expect(response.body).toMatchObject({ version: 2, items });
  });

  test('keeps the fields that the body omits', async () => {
    const response = await requestEdit(template, { name: 'Van checklist' });

    expect(response.body).toMatchObject({
      name: 'Van checklist',
      vehicle_type: 'van',
      items: [{ label: 'Parking brake' }, { label: 'Horn' }],
    });
  });

  test('clears vehicle_type with null', async () => {
    const response = await requestEdit(template, { vehicle_type: null });

    expect(response.body.vehicle_type).toBeNull();
  });

  test('returns 409 for a stale version', async () => {
    await requestEdit(template, { name: 'First edit' }).expect(200);

    const response = await requestEdit(template, { name: 'Second edit' });

    expect(response.status).toBe(409);
    expect(response.body.error.code).toBe('version_conflict');
  });

  test('accepts one of two concurrent edits of a version', async () => {
    const responses = await Promise.all(
      ['First', 'Second'].map((name) => requestEdit(template, { name })),
    );

    expect(responses.map((response) => response.status).toSorted()).toEqual([200, 409]);
  });

  test('moves an archived template to the archived list', async () => {
    await requestEdit(template, { archived: true }).expect(200);

    expect(await listAllIds(adminClient, '/templates')).not.toContain(template.id);
    expect(await listAllIds(adminClient, '/templates', { archived: true })).toEqual([template.id]);
  });
});

describe('a default template', () => {
  function createDefaultTemplate(vehicle_type) {
    return createTestTemplate(adminClient, { vehicle_type, is_default: true });
  }

  test.each(['tractor', null])(
    'replaces the previous default of vehicle_type %s',
    async (vehicleType) => {
      const template = await createDefaultTemplate(vehicleType);

      expect(await listDefaultIds(vehicleType)).toEqual([template.id]);
    },
  );

  test('leaves the default of another vehicle type unchanged', async () => {
    const vanTemplate = await createDefaultTemplate('van');

    await createDefaultTemplate(null);

    expect(await listDefaultIds('van')).toEqual([vanTemplate.id]);
  });

  test("leaves another organization's default unchanged", async () => {
    const template = await createDefaultTemplate(null);

    await createTestTemplate(await createTestOrganization(api), { is_default: true });

    expect(await listDefaultIds(null)).toEqual([template.id]);
  });

  test('replaces the previous default when an edit sets is_default', async () => {
    const template = await createTestTemplate(adminClient);

    await requestEdit(template, { is_default: true }).expect(200);

    expect(await listDefaultIds(null)).toEqual([template.id]);
  });

  test('replaces the default of the vehicle type that an edit moves it to', async () => {
    const template = await createDefaultTemplate('van');

    await requestEdit(template, { vehicle_type: 'tractor' }).expect(200);

    expect(await listDefaultIds('tractor')).toEqual([template.id]);
  });

  test('is unique after concurrent creations', async () => {
    await Promise.all(Array.from({ length: 6 }, () => createDefaultTemplate('bus')));

    expect(await listDefaultIds('bus')).toHaveLength(1);
  });

  test('stops being the default when it is archived', async () => {
    const template = await createDefaultTemplate('van');

    const response = await requestEdit(template, { archived: true });

    expect(response.body).toMatchObject({ archived: true, is_default: false });
  });
});
