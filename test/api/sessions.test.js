import jwt from 'jsonwebtoken';
import { setUpTestApi, TEST_JWT_SECRET } from '../support/testApi.js';
import {
  createAnonymousClient,
  createSecondSession,
  createSessionClient,
  createTestEmail,
  createTestOrganization,
  postLogin,
} from '../support/testClients.js';
import { findTablesMatching } from '../support/testDatabase.js';

const api = setUpTestApi();
let adminClient;

beforeEach(async () => {
  adminClient = await createTestOrganization(api);
});

function postRefresh({ refresh_token }) {
  return createAnonymousClient(api).post('/auth/refresh').send({ refresh_token });
}

function setSessionExpiry(interval) {
  return api.pool.query(
    'UPDATE sessions SET expires_at = now() + $2::interval WHERE member_id = $1',
    [adminClient.session.member.id, interval],
  );
}

describe('POST /auth/login', () => {
  test('ignores case and surrounding spaces in the e-mail address', async () => {
    const { email, password } = adminClient.credentials;

    const response = await postLogin(api, { email: ` ${email.toUpperCase()} `, password });

    expect(response.status).toBe(200);
    expect(response.body.member).toEqual(adminClient.session.member);
  });

  test('accepts the password in another Unicode normalization form', async () => {
    const { credentials } = await createTestOrganization(api, { password: 'contrase\u00f1a' });

    const response = await postLogin(api, { ...credentials, password: 'contrasen\u0303a' });

    expect(response.status).toBe(200);
  });

  test.each([
    ['a wrong password', { password: 'wrong-password' }],
    ['a password with a NUL character', { password: 'wrong\0password' }],
    ['an unknown e-mail address', { email: createTestEmail() }],
  ])('returns 401 invalid_credentials for %s', async (description, fields) => {
    const response = await postLogin(api, { ...adminClient.credentials, ...fields });

    expect(response.status).toBe(401);
    expect(response.body.error.code).toBe('invalid_credentials');
  });

  test('does not store the refresh token', async () => {
    const { session } = await createSecondSession(adminClient);

    expect(await findTablesMatching(api.pool, new RegExp(session.refresh_token))).toEqual([]);
  });
});

describe('access token', () => {
  test('lasts 15 minutes', () => {
    const { iat, exp } = jwt.decode(adminClient.session.access_token);

    expect(exp - iat).toBe(15 * 60);
  });

  test.each([
    ['token_expired', 'expired', (claims) => jwt.sign({ ...claims, exp: 1 }, TEST_JWT_SECRET)],
    ['token_invalid', 'signed with another secret', (claims) => jwt.sign(claims, 'other-secret')],
    ['token_invalid', 'unsigned', (claims) => jwt.sign(claims, null, { algorithm: 'none' })],
    ['token_invalid', 'malformed', () => 'not.a.token'],
  ])('gets 401 %s when it is %s', async (expectedCode, description, createToken) => {
    const accessToken = createToken(jwt.decode(adminClient.session.access_token));

    const response = await createSessionClient(api, { access_token: accessToken }).get('/me');

    expect(response.status).toBe(401);
    expect(response.body.error.code).toBe(expectedCode);
  });

  test('is required', async () => {
    const response = await createAnonymousClient(api).get('/me');

    expect(response.status).toBe(401);
    expect(response.body.error.code).toBe('token_invalid');
  });
});

describe('POST /auth/refresh', () => {
  test('returns a valid access token', async () => {
    const { body: session } = await postRefresh(adminClient.session).expect(200);

    const response = await createSessionClient(api, session).get('/me');
    expect(response.status).toBe(200);
  });

  test('accepts the same refresh token again', async () => {
    await postRefresh(adminClient.session).expect(200);

    const response = await postRefresh(adminClient.session);

    expect(response.body.refresh_token).toBe(adminClient.session.refresh_token);
  });

  test('extends the session to 90 days from now', async () => {
    await setSessionExpiry('1 day');

    await postRefresh(adminClient.session).expect(200);

    const { rows } = await api.pool.query(
      `SELECT round(extract(epoch FROM expires_at - now()) / 86400)::integer AS day_count
       FROM sessions WHERE member_id = $1`,
      [adminClient.session.member.id],
    );
    expect(rows).toEqual([{ day_count: 90 }]);
  });

  test('returns 401 token_invalid for an expired session', async () => {
    await setSessionExpiry('-1 second');

    const response = await postRefresh(adminClient.session);

    expect(response.status).toBe(401);
    expect(response.body.error.code).toBe('token_invalid');
  });
});

describe('POST /auth/logout', () => {
  test('revokes both tokens', async () => {
    await adminClient.post('/auth/logout').expect(204);

    expect((await adminClient.get('/me')).status).toBe(401);
    expect((await postRefresh(adminClient.session)).status).toBe(401);
  });

  test("keeps the member's other sessions", async () => {
    const secondClient = await createSecondSession(adminClient);

    await adminClient.post('/auth/logout').expect(204);

    expect((await secondClient.get('/me')).status).toBe(200);
  });
});

test('gives each of many concurrent requests the member of its own session', async () => {
  const otherClient = await createTestOrganization(api);
  const signedOutClient = await createSecondSession(adminClient);
  await signedOutClient.post('/auth/logout').expect(204);
  const clients = Array(10).fill([otherClient, signedOutClient, adminClient]).flat();

  const responses = await Promise.all(clients.map((client) => client.get('/me')));

  expect(responses.map((response) => response.body.member?.id)).toEqual(
    clients.map((client) => (client === signedOutClient ? undefined : client.session.member.id)),
  );
});
