import { setUpTestApi } from '../support/testApi.js';
import {
  createAnonymousClient,
  createSecondSession,
  createTestMember,
  createTestOrganization,
  postLogin,
  TEST_PASSWORD,
} from '../support/testClients.js';
import { acquireLock, findTablesMatching, waitForBlockedQueries } from '../support/testDatabase.js';

const NEW_PASSWORD = 'new-password-2';
const MS_PER_HOUR = 60 * 60 * 1000;

const api = setUpTestApi();
let adminClient;
let driverClient;

beforeAll(async () => {
  adminClient = await createTestOrganization(api);
});

beforeEach(async () => {
  driverClient = await createTestMember(adminClient);
});

function postPasswordChange(fields) {
  return driverClient
    .post('/me/password')
    .send({ current_password: TEST_PASSWORD, new_password: NEW_PASSWORD, ...fields });
}

function postResetCode(client = adminClient) {
  return client.post(`/members/${driverClient.session.member.id}/reset-code`);
}

async function createResetCode() {
  const response = await postResetCode().expect(201);
  return response.body.reset_code;
}

function postPasswordReset(resetCode, email = driverClient.credentials.email) {
  return createAnonymousClient(api)
    .post('/auth/reset-password')
    .send({ email, reset_code: resetCode, password: NEW_PASSWORD });
}

function expireResetCodes() {
  return api.pool.query("UPDATE reset_codes SET expires_at = now() - interval '1 second'");
}

async function getLoginStatus(password) {
  const response = await postLogin(api, { ...driverClient.credentials, password });
  return response.status;
}

describe('POST /me/password', () => {
  test('replaces the password', async () => {
    await postPasswordChange().expect(204);

    expect(await getLoginStatus(NEW_PASSWORD)).toBe(200);
    expect(await getLoginStatus(TEST_PASSWORD)).toBe(401);
  });

  test('ends all sessions except the current one', async () => {
    const secondClient = await createSecondSession(driverClient);

    await postPasswordChange().expect(204);

    expect((await driverClient.get('/me')).status).toBe(200);
    expect((await secondClient.get('/me')).status).toBe(401);
  });

  test('refuses a concurrent sign-in with the old password', async () => {
    await createSecondSession(driverClient);
    // The change blocks on the session rows, after it has written the new password.
    const releaseLock = await acquireLock(api.pool, 'SELECT FROM sessions FOR UPDATE');
    const passwordChange = Promise.resolve(postPasswordChange().expect(204));
    await waitForBlockedQueries(api.pool, 1);

    const loginStatus = getLoginStatus(TEST_PASSWORD);
    await waitForBlockedQueries(api.pool, 2);
    await releaseLock();
    await passwordChange;

    expect(await loginStatus).toBe(401);
  });

  test('returns 422 for a wrong current_password', async () => {
    const response = await postPasswordChange({ current_password: 'wrong-password' });

    expect(response.status).toBe(422);
    expect(response.body.error.field_errors).toMatchObject([{ path: 'current_password' }]);
  });
});

describe('POST /members/:id/reset-code', () => {
  test('returns a code that expires in 24 hours', async () => {
    const response = await postResetCode();

    expect(response.status).toBe(201);
    expect((Date.parse(response.body.expires_at) - Date.now()) / MS_PER_HOUR).toBeCloseTo(24, 1);
  });

  test('does not store the code', async () => {
    const resetCode = await createResetCode();

    expect(await findTablesMatching(api.pool, new RegExp(resetCode))).toEqual([]);
  });

  test("returns 404 for another organization's member", async () => {
    const otherAdminClient = await createTestOrganization(api);

    const response = await postResetCode(otherAdminClient);

    expect(response.status).toBe(404);
  });
});

describe('POST /auth/reset-password', () => {
  test('replaces the password', async () => {
    await postPasswordReset(await createResetCode()).expect(204);

    expect(await getLoginStatus(NEW_PASSWORD)).toBe(200);
    expect(await getLoginStatus(TEST_PASSWORD)).toBe(401);
  });

  test('ends all sessions', async () => {
    await postPasswordReset(await createResetCode()).expect(204);

    expect((await driverClient.get('/me')).status).toBe(401);
  });

  test.each([
    ['used', (resetCode) => postPasswordReset(resetCode).expect(204)],
    ['expired', expireResetCodes],
    ['replaced by a newer code', createResetCode],
    ['older than a password change', () => postPasswordChange().expect(204)],
  ])('returns 404 for a code that is %s', async (description, invalidateCode) => {
    const resetCode = await createResetCode();
    await invalidateCode(resetCode);

    const response = await postPasswordReset(resetCode);

    expect(response.status).toBe(404);
  });

  test("returns 404 for another account's code", async () => {
    const resetCode = await createResetCode();

    const response = await postPasswordReset(resetCode, adminClient.credentials.email);

    expect(response.status).toBe(404);
  });

  test('accepts one of two concurrent requests with one code', async () => {
    const resetCode = await createResetCode();

    const responses = await Promise.all([
      postPasswordReset(resetCode),
      postPasswordReset(resetCode),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([204, 404]);
  });
});
