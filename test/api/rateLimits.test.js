import supertest from 'supertest';
import { setUpTestApi } from '../support/testApi.js';
import {
  createProxyHeaders,
  createTestEmail,
  createTestOrganization,
  postLogin,
  TEST_PASSWORD,
} from '../support/testClients.js';
import { acquireLock, findTablesMatching, waitForBlockedQueries } from '../support/testDatabase.js';

const api = setUpTestApi();
let adminClient;
let proxyHeaders;

beforeEach(async () => {
  adminClient = await createTestOrganization(api);
  proxyHeaders = createProxyHeaders();
  await api.pool.query('DELETE FROM rate_limits');
});

/** Posts the administrator's credentials and fields from the one IP address of the test. */
function postFromAddress(path, fields) {
  return supertest(api.url)
    .post(path)
    .set(proxyHeaders)
    .auth(adminClient.session.access_token, { type: 'bearer' })
    .send({ ...adminClient.credentials, ...fields });
}

function postWrongPassword() {
  return postFromAddress('/auth/login', { password: 'wrong-password' });
}

/** Sends requestCount concurrent requests and returns the number of responses by status. */
async function countStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, sendRequest));
  const statusCounts = {};
  for (const { status } of responses) {
    statusCounts[status] = (statusCounts[status] ?? 0) + 1;
  }
  return statusCounts;
}

test.each([
  ['/auth/login', 401, { password: 'wrong-password' }],
  ['/auth/delete-account', 401, { password: 'wrong-password', confirmation_text: 'DELETE' }],
  ['/auth/join', 404, { invite_code: 'AAAAAAAA', display_name: 'Dana Driver' }],
  ['/auth/reset-password', 404, { reset_code: 'AAAAAAAA' }],
  ['/me/password', 422, { current_password: 'wrong-password', new_password: TEST_PASSWORD }],
])(
  'POST %s answers only 10 of 13 concurrent wrong guesses',
  async (path, failureStatus, fields) => {
    const statusCounts = await countStatuses(13, () => postFromAddress(path, fields));

    expect(statusCounts).toEqual({ [failureStatus]: 10, 429: 3 });
  },
);

describe('after 10 failures for one e-mail and IP address', () => {
  beforeEach(() => countStatuses(10, postWrongPassword));

  test('the correct password gets 429 with Retry-After', async () => {
    const response = await postFromAddress('/auth/login');

    expect(response.status).toBe(429);
    expect(response.body.error.code).toBe('rate_limited');
    expect(response.headers['retry-after']).toMatch(/^[1-9]\d*$/);
  });

  test('the member can sign in from another IP address', async () => {
    const response = await postLogin(api, adminClient.credentials);

    expect(response.status).toBe(200);
  });

  test('another member can sign in from that IP address', async () => {
    const { credentials } = await createTestOrganization(api);

    const response = await postFromAddress('/auth/login', credentials);

    expect(response.status).toBe(200);
  });

  test('the member can sign in 15 minutes later', async () => {
    await api.pool.query('UPDATE rate_limits SET expire = expire - 15 * 60 * 1000');

    const response = await postFromAddress('/auth/login');

    expect(response.status).toBe(200);
  });
});

test('returns 429 for a correct guess that began before the tenth failure was counted', async () => {
  await countStatuses(9, postWrongPassword);
  const releaseLock = await acquireLock(
    api.pool,
    "SELECT FROM rate_limits WHERE starts_with(key, 'account') FOR UPDATE",
  );
  const tenthFailure = countStatuses(1, postWrongPassword);
  await waitForBlockedQueries(api.pool, 1);

  const correctGuess = countStatuses(1, () => postFromAddress('/auth/login'));
  await waitForBlockedQueries(api.pool, 2);
  await releaseLock();
  await tenthFailure;

  expect(await correctGuess).toEqual({ 429: 1 });
});

test('accepts 25 concurrent correct sign-ins from one IP address', async () => {
  const statusCounts = await countStatuses(25, () => postFromAddress('/auth/login'));

  expect(statusCounts).toEqual({ 200: 25 });
});

test('limits one IP address to 100 failures across e-mail addresses', async () => {
  const postUnknownCode = () =>
    postFromAddress('/auth/join', {
      invite_code: 'AAAAAAAA',
      display_name: 'Dana Driver',
      email: createTestEmail(),
    });

  const statusCounts = await countStatuses(103, postUnknownCode);

  expect(statusCounts).toEqual({ 404: 100, 429: 3 });
});

test('limits one IP address to 30 registrations', async () => {
  const postRegistration = () =>
    postFromAddress('/auth/register-org', {
      org_name: 'Test Freight',
      display_name: 'Alex Admin',
      email: createTestEmail(),
    });

  const statusCounts = await countStatuses(32, postRegistration);

  expect(statusCounts).toEqual({ 201: 30, 429: 2 });
});

test('stores neither the e-mail address nor the IP address of a failure', async () => {
  const email = createTestEmail();

  await postFromAddress('/auth/login', { email }).expect(401);

  const pattern = new RegExp(`${email}|${proxyHeaders['X-Forwarded-For'].replaceAll('.', '\\.')}`);
  expect(await findTablesMatching(api.pool, pattern)).toEqual([]);
});
