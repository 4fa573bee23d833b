import { runServerScript, startServerProcess } from '../support/serverProcess.js';
import { setUpTestApi, TEST_JWT_SECRET } from '../support/testApi.js';
import { setUpTestCertificate } from '../support/testCertificate.js';
import { createSessionClient, createTestOrganization } from '../support/testClients.js';
import { acquireLock, waitForBlockedQueries } from '../support/testDatabase.js';
import { openTestFeed } from '../support/testFeed.js';
import { createTestVehicle, submitInspection } from '../support/testRecords.js';

const api = setUpTestApi();
const tlsFiles = setUpTestCertificate();
let server;
let adminClient;

async function startServer(environment) {
  server = await startServerProcess(api.databaseUrl, {
    JWT_SECRET: TEST_JWT_SECRET,
    ...environment,
  });
  const { session } = await createTestOrganization(api);
  adminClient = createSessionClient(server, session).ca(tlsFiles.certificatePem);
}

function runServer(environment) {
  return runServerScript(['server/server.js'], { DATABASE_URL: api.databaseUrl, ...environment });
}

afterEach(() => server?.stop());

describe('start', () => {
  test('fails and names both options without TLS files or TRUST_PROXY', () => {
    expect(runServer({ TRUST_PROXY: '' })).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/TLS_CERT_FILE and TLS_KEY_FILE.*TRUST_PROXY/),
    });
  });

  test('fails and names PORT when the port is in use', () => {
    const { port } = new URL(api.url);

    expect(runServer({ PORT: port })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`PORT ${port} (EADDRINUSE)`),
    });
  });
});

test('returns 403 for X-Forwarded-Proto from an address outside TRUST_PROXY', async () => {
  await startServer({ TRUST_PROXY: '192.0.2.1' });

  const response = await adminClient.get('/me');

  expect(response.status).toBe(403);
  expect(response.body.error.code).toBe('https_required');
});

describe('with TLS files', () => {
  beforeEach(() =>
    startServer({
      TLS_CERT_FILE: tlsFiles.certificatePath,
      TLS_KEY_FILE: tlsFiles.keyPath,
      TRUST_PROXY: '',
    }),
  );

  test('serves requests over HTTPS', async () => {
    const response = await adminClient.get('/me');

    expect(response.status).toBe(200);
  });

  test('delivers feed events over WSS', async () => {
    const feed = await openTestFeed(adminClient, { ca: tlsFiles.certificatePem });
    const vehicle = await createTestVehicle(adminClient);

    const inspection = await submitInspection(adminClient, { vehicle_id: vehicle.id });

    expect(await feed.waitForEvents(1)).toMatchObject([{ id: inspection.id }]);
  });
});

describe('shutdown', () => {
  beforeEach(() => startServer());

  test.each(['SIGTERM', 'SIGINT'])('exits with code 0 on %s', async (signal) => {
    expect(await server.stop(signal)).toBe(0);
  });

  test('closes the feed sockets with code 1001', async () => {
    const feed = await openTestFeed(adminClient);

    await server.stop('SIGTERM');

    expect(await feed.closed).toEqual({ code: 1001, reason: 'server_shutdown' });
  });

  test('completes a submission that is in flight', async () => {
    const feed = await openTestFeed(adminClient);
    const vehicle = await createTestVehicle(adminClient);
    const releaseLock = await acquireLock(api.pool, 'SELECT FROM vehicles FOR UPDATE');
    const submission = submitInspection(adminClient, { vehicle_id: vehicle.id });
    await waitForBlockedQueries(api.pool, 1);

    server.stop('SIGTERM');
    // The closed socket shows that the shutdown has begun.
    await feed.closed;
    await releaseLock();

    expect(await submission).toHaveProperty('status', 'submitted');
  });
});
