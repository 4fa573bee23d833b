import { setUpTestApi } from '../support/testApi.js';
import {
  createAnonymousClient,
  createTestMember,
  createTestOrganization,
  patchMember,
  postLogin,
} from '../support/testClients.js';
import { acquireLock, waitForBlockedQueries } from '../support/testDatabase.js';
import { listAllIds } from '../support/testRecords.js';

const api = setUpTestApi();
let adminClient;

async function listMemberNames(query) {
  const response = await adminClient.get('/members').query(query).expect(200);
  return response.body.items.map((member) => member.display_name);
}

describe('GET /members', () => {
  beforeAll(async () => {
    await createTestOrganization(api, { display_name: 'Other Organization' });
    adminClient = await createTestOrganization(api, { display_name: 'Zoe Admin' });
    await createTestMember(adminClient, { display_name: 'Relief 10' });
    await createTestMember(adminClient, { display_name: 'relief 2', email: 'nights@example.test' });
    const inactiveClient = await createTestMember(adminClient, { display_name: 'Émile 100%' });
    await patchMember(adminClient, inactiveClient, { active: false }).expect(200);
  });

  test("lists the organization's members in natural order", async () => {
    expect(await listMemberNames({})).toEqual(['Émile 100%', 'relief 2', 'Relief 10', 'Zoe Admin']);
  });

  test.each([
    [{ search: 'RELIEF' }, ['relief 2', 'Relief 10']],
    [{ search: 'émile' }, ['Émile 100%']],
    [{ search: 'Nights@' }, ['relief 2']],
    [{ search: '%' }, ['Émile 100%']],
    [{ search: '_' }, []],
    [{ search: '\\' }, []],
    [{ role: 'admin' }, ['Zoe Admin']],
    [{ active: false }, ['Émile 100%']],
  ])('filters by %j', async (query, expectedNames) => {
    expect(await listMemberNames(query)).toEqual(expectedNames);
  });

  test('returns 422 for a malformed cursor', async () => {
    const response = await adminClient.get('/members').query({ cursor: 'not-a-cursor' });

    expect(response.status).toBe(422);
    expect(response.body.error.field_errors).toMatchObject([{ path: 'cursor' }]);
  });

  test('pages through 5,000 members with repeated names, each once', async () => {
    const largeFleetClient = await createTestOrganization(api);
    await api.pool.query(
      `WITH new_users AS (
         INSERT INTO users (email, password_hash)
         SELECT number || '@example.test', '' FROM generate_series(1, 4999) AS number
         RETURNING id
       )
       INSERT INTO members (org_id, user_id, display_name, role)
       SELECT $1, id, 'Driver ' || (row_number() OVER () % 7), 'driver' FROM new_users`,
      [largeFleetClient.session.organization.id],
    );

    const memberIds = await listAllIds(largeFleetClient, '/members', { limit: 200 });

    expect(memberIds).toHaveLength(5000);
    expect(new Set(memberIds).size).toBe(5000);
  });
});

describe('PATCH /members/:id', () => {
  let driverClient;

  beforeEach(async () => {
    adminClient = await createTestOrganization(api);
    driverClient = await createTestMember(adminClient);
  });

  test('returns the changed member', async () => {
    const response = await patchMember(adminClient, driverClient, { role: 'admin' });

    expect(response.body).toEqual({ ...driverClient.session.member, role: 'admin' });
  });

  test('applies a promotion to an existing access token', async () => {
    await patchMember(adminClient, driverClient, { role: 'admin' }).expect(200);

    expect((await driverClient.get('/members')).status).toBe(200);
  });

  test('applies a demotion to an existing access token', async () => {
    const secondAdminClient = await createTestMember(adminClient, { role: 'admin' });

    await patchMember(adminClient, secondAdminClient, { role: 'driver' }).expect(200);

    expect((await secondAdminClient.get('/members')).status).toBe(403);
  });

  test.each([
    ['next request', () => driverClient.get('/me')],
    ['sign-in', () => postLogin(api, driverClient.credentials)],
    ['refresh', () => createAnonymousClient(api).post('/auth/refresh').send(driverClient.session)],
  ])(
    "answers a deactivated member's %s with 401 member_deactivated",
    async (description, sendRequest) => {
      await patchMember(adminClient, driverClient, { active: false }).expect(200);

      const response = await sendRequest();

      expect(response.status).toBe(401);
      expect(response.body.error.code).toBe('member_deactivated');
    },
  );

  describe('after a reactivation', () => {
    beforeEach(async () => {
      await patchMember(adminClient, driverClient, { active: false }).expect(200);
      await patchMember(adminClient, driverClient, { active: true }).expect(200);
    });

    test('an earlier session gets 401', async () => {
      expect((await driverClient.get('/me')).status).toBe(401);
    });

    test('the member can sign in', async () => {
      expect((await postLogin(api, driverClient.credentials)).status).toBe(200);
    });
  });

  test.each([{ role: 'driver' }, { active: false }])(
    'returns 409 last_admin for %j on the only active administrator',
    async (fields) => {
      await patchMember(adminClient, driverClient, { role: 'admin', active: false }).expect(200);

      const response = await patchMember(adminClient, adminClient, fields);

      expect(response.status).toBe(409);
      expect(response.body.error.code).toBe('last_admin');
    },
  );

  test('refuses one request when two administrators demote each other at once', async () => {
    const secondAdminClient = await createTestMember(adminClient, { role: 'admin' });
    // The lock holds both requests until each has passed the role check.
    const releaseLock = await acquireLock(api.pool, 'SELECT FROM members FOR UPDATE');

    const demotions = Promise.all([
      patchMember(adminClient, secondAdminClient, { role: 'driver' }),
      patchMember(secondAdminClient, adminClient, { role: 'driver' }),
    ]);
    await waitForBlockedQueries(api.pool, 2);
    await releaseLock();

    expect((await demotions).map((response) => response.status).sort()).toEqual([200, 409]);
  });

  test("returns 404 for another organization's member", async () => {
    const otherAdminClient = await createTestOrganization(api);

    const response = await patchMember(otherAdminClient, driverClient, { active: false });

    expect(response.status).toBe(404);
  });
});
