import pino from 'pino';
import { setUpTestApi } from '../support/testApi.js';
import { createTestOrganization } from '../support/testClients.js';
import waitUntil from '../support/waitUntil.js';

const logLines = [];
const api = setUpTestApi({ logger: pino({}, { write: (line) => logLines.push(line) }) });

beforeEach(() => {
  logLines.length = 0;
});

function waitForLogEntry(isMatch) {
  return waitUntil(() => logLines.map((line) => JSON.parse(line)).find(isMatch));
}

test('logs the method, route pattern, status and duration of a request', async () => {
  const adminClient = await createTestOrganization(api);

  await adminClient.delete('/invite-codes/ABCDEFGH');

  expect(await waitForLogEntry((entry) => entry.method === 'DELETE')).toMatchObject({
    route: '/invite-codes/:code',
    status: 404,
    duration_ms: expect.any(Number),
  });
});

test('logs no credential, token, code or name', async () => {
  const adminClient = await createTestOrganization(api, { display_name: 'Marisol' });
  const { credentials, session } = adminClient;

  await adminClient.get('/members').query({ search: 'Marisol' });
  await adminClient.delete('/invite-codes/ABCDEFGH');
  await waitForLogEntry((entry) => entry.method === 'DELETE');

  const privateValues = [
    credentials.email,
    credentials.password,
    session.access_token,
    session.refresh_token,
    'ABCDEFGH',
    'Marisol',
  ];
  expect(privateValues.filter((value) => logLines.join('').includes(value))).toEqual([]);
});

describe.each([
  ['whose detail has the row', "display_name <> 'Rejected Name'", '23514'],
  ['whose message has the value', 'display_name::integer > 0', '22P02'],
])('an unexpected database error %s', (_, checkExpression, expectedSqlState) => {
  let response;

  beforeEach(async () => {
    const adminClient = await createTestOrganization(api);
    await api.pool.query(
      `ALTER TABLE members ADD CONSTRAINT failing_check CHECK (${checkExpression}) NOT VALID`,
    );
    response = await adminClient.patch('/me').send({ display_name: 'Rejected Name' });
  });

  afterEach(() => api.pool.query('ALTER TABLE members DROP CONSTRAINT failing_check'));

  test('gives 500 without the cause', () => {
    expect(response.status).toBe(500);
    expect(response.body.error).toEqual({
      code: 'internal_error',
      message: 'Unexpected server error',
    });
  });

  test('is logged with its code and without the data', async () => {
    const logEntry = await waitForLogEntry((entry) => entry.err);

    expect(logEntry.err.code).toBe(expectedSqlState);
    expect(JSON.stringify(logEntry)).not.toContain('Rejected Name');
  });
});
