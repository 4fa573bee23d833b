// Submits reports with retries through two server processes, while the processes are killed and
// their database connections are terminated. FAULT_SUBMISSION_COUNT sets the number of reports.

import pLimit from 'p-limit';
import { queryDatabaseServer } from '../../dev/databaseServer.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createSessionClient, createTestOrganization } from '../support/testClients.js';
import { createTestDatabase } from '../support/testDatabase.js';
import {
  buildSubmission,
  createTestVehicle,
  getResource,
  getStandardTemplate,
  listAllIds,
  listAllItems,
} from '../support/testRecords.js';
import waitUntil from '../support/waitUntil.js';

const SUBMISSION_COUNT = Number(process.env.FAULT_SUBMISSION_COUNT ?? 200);
const SUBMISSIONS_PER_FAULT = 100;
const VEHICLE_COUNT = 20;
const CONCURRENT_REQUEST_COUNT = 16;
const TIMEOUT_MS = 120_000 + SUBMISSION_COUNT * 100;

const limitConcurrency = pLimit(CONCURRENT_REQUEST_COUNT);
// The running processes, as a load balancer would list them.
const servers = [];
const attemptCountsByOutcome = {};
let attemptCount = 0;
let databaseUrl;
let session;
let submissions;

function createClient() {
  return createSessionClient(servers[attemptCount % servers.length], session);
}

async function buildSubmissions(client) {
  const template = await getStandardTemplate(client);
  const vehicles = await Promise.all(
    Array.from({ length: VEHICLE_COUNT }, () => createTestVehicle(client)),
  );
  return Promise.all(
    Array.from({ length: SUBMISSION_COUNT }, (_, index) =>
      buildSubmission(client, {
        template,
        vehicle_id: vehicles[Math.floor(index / 2) % VEHICLE_COUNT].id,
        // The prime factor makes the readings of a vehicle arrive out of order.
        odometer: (index * 7919) % 1_000_000,
        resultsByLabel:
          index % 3 === 0 ? { Horn: { result: 'defect', note: 'No sound', has_photo: true } } : {},
      }),
    ),
  );
}

/** Returns whether the server acknowledged the submission. */
async function attemptSubmission(submission) {
  attemptCount += 1;
  const outcome = await createClient()
    .post('/inspections')
    .send(submission)
    .then((response) => response.status)
    .catch(() => 'connection_error');
  attemptCountsByOutcome[outcome] = (attemptCountsByOutcome[outcome] ?? 0) + 1;
  return outcome === 200 || outcome === 201;
}

async function replaceOldestServer() {
  await servers.shift().stop('SIGKILL');
  servers.push(await startServerProcess(databaseUrl));
}

async function terminateDatabaseConnections() {
  await queryDatabaseServer(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
    [new URL(databaseUrl).pathname.slice(1)],
  );
}

async function submitBatch(batch, injectFault) {
  const acknowledgments = batch.map((submission) =>
    limitConcurrency(() => waitUntil(() => attemptSubmission(submission))),
  );
  await acknowledgments[Math.floor(batch.length / 3)];
  await Promise.all([injectFault(), ...acknowledgments]);
}

beforeAll(async () => {
  databaseUrl = await createTestDatabase();
  servers.push(await startServerProcess(databaseUrl));
  servers.push(await startServerProcess(databaseUrl));
  ({ session } = await createTestOrganization(servers[0]));
  submissions = await buildSubmissions(createClient());

  const faults = [terminateDatabaseConnections, replaceOldestServer];
  for (let start = 0; start < SUBMISSION_COUNT; start += SUBMISSIONS_PER_FAULT) {
    const injectFault = faults[(start / SUBMISSIONS_PER_FAULT) % faults.length];
    await submitBatch(submissions.slice(start, start + SUBMISSIONS_PER_FAULT), injectFault);
  }
  if (process.env.FAULT_SUBMISSION_COUNT) {
    console.info('Attempts by outcome:', attemptCountsByOutcome);
  }
}, TIMEOUT_MS);

afterAll(() => Promise.all(servers.map((server) => server.stop())));

test('the faults interrupt requests', () => {
  expect(attemptCount).toBeGreaterThan(SUBMISSION_COUNT);
});

test('an interrupted request gets 503 or a connection error', () => {
  expect(['200', '201', '503', 'connection_error']).toEqual(
    expect.arrayContaining(Object.keys(attemptCountsByOutcome)),
  );
});

test('each report is stored exactly once', async () => {
  const storedIds = await listAllIds(createClient(), '/inspections', { limit: 200 });

  expect(storedIds.sort()).toEqual(submissions.map((submission) => submission.id).sort());
});

test(
  'each report has all of its results, defects and pending photos',
  async () => {
    const checkReport = async ({ id, odometer, item_results }) => {
      expect(await getResource(createClient(), `/inspections/${id}`)).toMatchObject({
        odometer,
        item_results: item_results.map((itemResult) => ({
          id: itemResult.id,
          result: itemResult.result,
          photo_status: itemResult.has_photo ? 'pending' : 'none',
          ...(itemResult.result === 'defect' && { defect_status: 'open' }),
        })),
      });
    };

    await Promise.all(submissions.map((submission) => limitConcurrency(checkReport, submission)));
  },
  TIMEOUT_MS,
);

test("each vehicle's current_mileage is its highest reading", async () => {
  const expectedMileages = {};
  for (const { vehicle_id, odometer } of submissions) {
    expectedMileages[vehicle_id] = Math.max(expectedMileages[vehicle_id] ?? 0, odometer);
  }

  const vehicles = await listAllItems(createClient(), '/vehicles');

  const mileageEntries = vehicles.map((vehicle) => [vehicle.id, vehicle.current_mileage]);
  expect(Object.fromEntries(mileageEntries)).toEqual(expectedMileages);
});

test('the dashboard counts each report and defect once', async () => {
  const defects = submissions
    .flatMap((submission) => submission.item_results)
    .filter((itemResult) => itemResult.result === 'defect');

  expect(await getResource(createClient(), '/dashboard')).toMatchObject({
    unreviewed_count: SUBMISSION_COUNT,
    open_defect_count: defects.length,
  });
});
