import { setUpTestApi } from '../support/testApi.js';
import {
  createAnonymousClient,
  createSessionClient,
  createTestEmail,
  createTestOrganization,
  requestAccountDeletion,
  TEST_PASSWORD,
} from '../support/testClients.js';
import { listAllItems } from '../support/testRecords.js';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

const api = setUpTestApi();
let adminClient;

beforeEach(async () => {
  adminClient = await createTestOrganization(api);
});

async function createInviteCode(fields) {
  const response = await adminClient.post('/invite-codes').send(fields).expect(201);
  return response.body.code;
}

function postJoin(inviteCode, fields) {
  return createAnonymousClient(api)
    .post('/auth/join')
    .send({
      invite_code: inviteCode,
      display_name: 'Dana Driver',
      email: createTestEmail(),
      password: TEST_PASSWORD,
      ...fields,
    });
}

function expireInviteCode(code) {
  return api.pool.query(
    "UPDATE invite_codes SET expires_at = now() - interval '1 second' WHERE code = $1",
    [code],
  );
}

async function joinAndDeleteAccount(code) {
  const { body: session } = await postJoin(code).expect(201);
  await requestAccountDeletion(createSessionClient(api, session)).expect(204);
}

const INVALIDATIONS = [
  ['used', (code) => postJoin(code).expect(201)],
  ['used by a deleted account', joinAndDeleteAccount],
  ['expired', expireInviteCode],
  ['revoked', (code) => adminClient.delete(`/invite-codes/${code}`).expect(204)],
];

describe('POST /invite-codes', () => {
  test('creates a driver code of 8 unambiguous characters for a request without a body', async () => {
    const response = await adminClient.post('/invite-codes');

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      code: expect.stringMatching(/^[2-9A-HJ-NP-Z]{8}$/),
      org_id: adminClient.session.organization.id,
      role: 'driver',
      expires_at: expect.any(String),
      used_by: null,
    });
  });

  test('sets the expiry to 7 days from now', async () => {
    const response = await adminClient.post('/invite-codes');

    expect((Date.parse(response.body.expires_at) - Date.now()) / MS_PER_DAY).toBeCloseTo(7, 1);
  });
});

describe('GET /invite-codes', () => {
  test('pages through the codes, newest first', async () => {
    const olderCode = await createInviteCode();
    const newerCode = await createInviteCode();

    const inviteCodes = await listAllItems(adminClient, '/invite-codes', { limit: 1 });

    expect(inviteCodes).toMatchObject([{ code: newerCode }, { code: olderCode }]);
  });

  test.each(INVALIDATIONS)('omits a code that is %s', async (description, invalidateCode) => {
    await invalidateCode(await createInviteCode());

    const response = await adminClient.get('/invite-codes');

    expect(response.body.items).toEqual([]);
  });

  test("omits another organization's codes", async () => {
    await createInviteCode();
    const otherAdminClient = await createTestOrganization(api);

    const response = await otherAdminClient.get('/invite-codes');

    expect(response.body.items).toEqual([]);
  });
});

describe('DELETE /invite-codes/:code', () => {
  test("returns 404 for another organization's code", async () => {
    const code = await createInviteCode();
    const otherAdminClient = await createTestOrganization(api);

    const response = await otherAdminClient.delete(`/invite-codes/${code}`);

    expect(response.status).toBe(404);
  });
});

describe('POST /auth/join', () => {
  test.each(['driver', 'admin'])("creates a member with the code's role %s", async (role) => {
    const code = await createInviteCode({ role });

    const response = await postJoin(code);

    expect(response.status).toBe(201);
    expect(response.body.member).toMatchObject({
      role,
      org_id: adminClient.session.organization.id,
    });
  });

  test('ignores case, spaces and hyphens in the code', async () => {
    const code = await createInviteCode();

    const response = await postJoin(` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase());

    expect(response.status).toBe(201);
  });

  test.each(INVALIDATIONS)(
    'returns 404 for a code that is %s',
    async (description, invalidateCode) => {
      const code = await createInviteCode();
      await invalidateCode(code);

      const response = await postJoin(code);

      expect(response.status).toBe(404);
      expect(response.body.error.field_errors).toEqual([
        { path: 'invite_code', message: 'Invite code not valid' },
      ]);
    },
  );

  test('leaves the code usable after a failed join', async () => {
    const code = await createInviteCode();
    await postJoin(code, { email: adminClient.credentials.email }).expect(409);

    const response = await postJoin(code);

    expect(response.status).toBe(201);
  });

  test('accepts one of several concurrent requests with one code', async () => {
    const code = await createInviteCode();

    const responses = await Promise.all([postJoin(code), postJoin(code), postJoin(code)]);

    expect(responses.map((response) => response.status).sort()).toEqual([201, 404, 404]);
  });
});
