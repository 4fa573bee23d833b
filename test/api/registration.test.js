import { setUpTestApi } from '../support/testApi.js';
import {
  createAnonymousClient,
  createTestEmail,
  createTestOrganization,
  TEST_PASSWORD,
} from '../support/testClients.js';

const api = setUpTestApi();

function postRegistration(fields) {
  return createAnonymousClient(api)
    .post('/auth/register-org')
    .send({
      org_name: 'Cascade Haulage',
      display_name: 'Alex Admin',
      email: createTestEmail(),
      password: TEST_PASSWORD,
      ...fields,
    });
}

describe('POST /auth/register-org', () => {
  test('returns a session for the administrator of a new organization', async () => {
    const email = createTestEmail();

    const response = await postRegistration({ email, time_zone: 'America/Denver' });

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      access_token: expect.any(String),
      refresh_token: expect.any(String),
      member: {
        id: expect.any(String),
        org_id: response.body.organization.id,
        user_id: expect.any(String),
        display_name: 'Alex Admin',
        email,
        role: 'admin',
        active: true,
        created_at: expect.any(String),
      },
      organization: {
        id: expect.any(String),
        name: 'Cascade Haulage',
        time_zone: 'America/Denver',
        usdot_number: null,
        created_at: expect.any(String),
      },
    });
  });

  test('creates the three standard templates as defaults', async () => {
    const adminClient = await createTestOrganization(api);

    const response = await adminClient.get('/templates');

    expect(response.body.items).toMatchObject([
      { name: 'Standard DVIR', vehicle_type: null, is_default: true },
      { name: 'Standard tractor DVIR', vehicle_type: 'tractor', is_default: true },
      { name: 'Standard trailer DVIR', vehicle_type: 'trailer', is_default: true },
    ]);
  });

  test('returns 409 email_in_use for an e-mail address that differs only in case', async () => {
    const { credentials } = await createTestOrganization(api);

    const response = await postRegistration({ email: credentials.email.toUpperCase() });

    expect(response.status).toBe(409);
    expect(response.body.error).toMatchObject({
      code: 'email_in_use',
      field_errors: [{ path: 'email' }],
    });
  });

  test('creates one organization for concurrent requests with one e-mail address', async () => {
    const fields = { org_name: 'Concurrent Freight', email: createTestEmail() };

    await Promise.all([postRegistration(fields), postRegistration(fields)]);

    const { rowCount } = await api.pool.query('SELECT FROM organizations WHERE name = $1', [
      fields.org_name,
    ]);
    expect(rowCount).toBe(1);
  });

  test('stores the password as an argon2id hash', async () => {
    const { session } = await createTestOrganization(api);

    const { rows } = await api.pool.query('SELECT password_hash FROM users WHERE id = $1', [
      session.member.user_id,
    ]);

    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  });

  test('returns 422 for an unknown time_zone', async () => {
    const response = await postRegistration({ time_zone: 'America/Springfield' });

    expect(response.status).toBe(422);
    expect(response.body.error.field_errors).toMatchObject([{ path: 'time_zone' }]);
  });

  test('returns 422 with one message for each invalid field', async () => {
    const response = await postRegistration({ org_name: 'A', password: 'short' });

    expect(response.status).toBe(422);
    expect(response.body.error.field_errors).toEqual([
      { path: 'org_name', message: 'Use at least 2 characters' },
      { path: 'password', message: 'Use at least 8 characters' },
    ]);
  });
});
