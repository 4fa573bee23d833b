import { setUpTestApi } from '../support/testApi.js';
import { createTestMember, createTestOrganization } from '../support/testClients.js';

const api = setUpTestApi();
let adminClient;

beforeEach(async () => {
  adminClient = await createTestOrganization(api);
});

describe('/me', () => {
  test('GET returns the member and the organization', async () => {
    const { member, organization } = adminClient.session;

    const response = await adminClient.get('/me');

    expect(response.body).toEqual({ member, organization });
  });

  test('PATCH changes display_name and no other field', async () => {
    const driverClient = await createTestMember(adminClient);
    const { member, organization } = driverClient.session;

    const response = await driverClient
      .patch('/me')
      .send({ display_name: ' Dana Díaz ', role: 'admin' });

    expect(response.body).toEqual({
      member: { ...member, display_name: 'Dana Díaz' },
      organization,
    });
  });
});

describe('PATCH /organization', () => {
  const FIELDS = { name: 'Cascade Haulage', time_zone: 'America/Denver', usdot_number: '1234567' };

  test('stores the name, time zone and USDOT number', async () => {
    await adminClient.patch('/organization').send(FIELDS).expect(200);

    const response = await adminClient.get('/me');
    expect(response.body.organization).toMatchObject(FIELDS);
  });

  test('keeps omitted fields', async () => {
    await adminClient.patch('/organization').send(FIELDS).expect(200);

    const response = await adminClient.patch('/organization').send({});

    expect(response.body).toMatchObject(FIELDS);
  });

  test.each(['', null])('clears usdot_number with %j', async (usdot_number) => {
    await adminClient.patch('/organization').send(FIELDS).expect(200);

    const response = await adminClient.patch('/organization').send({ usdot_number });

    expect(response.body.usdot_number).toBeNull();
  });

  test('returns 422 for a time zone abbreviation', async () => {
    const response = await adminClient.patch('/organization').send({ time_zone: 'EST' });

    expect(response.status).toBe(422);
    expect(response.body.error.field_errors).toMatchObject([{ path: 'time_zone' }]);
  });

  test.each(['/dashboard', '/inspections', '/export/count'])(
    'keeps GET %s working in a time zone that PostgreSQL lacks',
    async (path) => {
      await adminClient.patch('/organization').send({ time_zone: 'US/Pacific-New' }).expect(200);

      const response = await adminClient.get(path).query({ from: '2026-03-01', to: '2026-03-31' });

      expect(response.status).toBe(200);
    },
  );
});
