import { queryDatabaseServer } from '../../dev/databaseServer.js';
import { setUpTestApi, startTestInstance } from '../support/testApi.js';
import { createAnonymousClient, createTestOrganization } from '../support/testClients.js';
import { openTestFeed } from '../support/testFeed.js';
import { createTestVehicle, submitInspection } from '../support/testRecords.js';
import waitUntil from '../support/waitUntil.js';

const TERMINATION_TIMEOUT_MS = 10_000;

const api = setUpTestApi();
let adminClient;
let databaseName;

async function startOutage() {
  await queryDatabaseServer(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
  await queryDatabaseServer(
    'SELECT pg_terminate_backend(pid, $2) FROM pg_stat_activity WHERE datname = $1',
    [databaseName, TERMINATION_TIMEOUT_MS],
  );
}

async function endOutage() {
  await queryDatabaseServer(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);
}

function waitForOpenFeed() {
  return waitUntil(() => openTestFeed(adminClient).catch(() => undefined));
}

beforeAll(async () => {
  adminClient = await createTestOrganization(api);
  databaseName = new URL(api.databaseUrl).pathname.slice(1);
});

afterEach(endOutage);

test.each(['/health', '/me'])('GET %s returns 503 during an outage', async (path) => {
  await startOutage();

  const response = await adminClient.get(path);

  expect(response.status).toBe(503);
  expect(response.body.error.code).toBe('service_unavailable');
});

test('an instance starts during an outage', async () => {
  await startOutage();

  const instance = await startTestInstance(api.databaseUrl);
  const response = await createAnonymousClient(instance).get('/health');
  await instance.stop();

  expect(response.status).toBe(503);
});

test('an outage closes the feed sockets', async () => {
  const feed = await waitForOpenFeed();

  await startOutage();

  expect(await feed.closed).toEqual({ code: 1013, reason: 'service_unavailable' });
});

test('the feed delivers events again after an outage', async () => {
  await startOutage();
  await endOutage();
  const feed = await waitForOpenFeed();
  const vehicle = await createTestVehicle(adminClient);

  const inspection = await submitInspection(adminClient, { vehicle_id: vehicle.id });

  expect(await feed.waitForEvents(1)).toMatchObject([{ id: inspection.id }]);
});
