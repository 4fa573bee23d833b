import { once } from 'node:events';
import http from 'node:http';
import { finished } from 'node:stream/promises';
import { setUpTestApi } from '../support/testApi.js';
import { createProxyHeaders } from '../support/testClients.js';
import { getCurrentRange } from '../support/testExports.js';
import { createTestFleet } from '../support/testFleet.js';
import { buildSubmission, submitInspection } from '../support/testRecords.js';
import waitUntil from '../support/waitUntil.js';

// About 40 MB of CSV, which is more than the socket buffers hold.
const LARGE_EXPORT_ROW_COUNT = 40_000;
const RUNNING_COPIES_SQL = `
  FROM pg_stat_activity
  WHERE datname = current_database() AND state = 'active' AND starts_with(query, 'COPY')`;
const EXPORT_CONNECTION_COUNT = 3;
// More than the connections of both pools.
const CONCURRENT_EXPORT_COUNT = 20;

const api = setUpTestApi();
let fleet;
let downloads = [];

beforeAll(async () => {
  fleet = await createTestFleet(api);
  const inspection = await submitInspection(fleet.driverClient, { vehicle_id: fleet.vehicle.id });
  await api.pool.query(
    `INSERT INTO item_results (inspection_id, position, id, section, item_label, result, note)
     SELECT $1, 100 + number, gen_random_uuid(), 'Cab', 'Horn', 'pass', repeat('x', 1000)
     FROM generate_series(1, $2) AS number`,
    [inspection.id, LARGE_EXPORT_ROW_COUNT],
  );
});

afterEach(async () => {
  jest.restoreAllMocks();
  abortDownloads();
  await waitForCopyCount(0);
});

/** Returns the response of a large export, with its body unread. */
async function startDownload() {
  const request = http.get(`${api.url}/export.csv?${new URLSearchParams(getCurrentRange())}`, {
    headers: {
      ...createProxyHeaders(),
      Authorization: `Bearer ${fleet.adminClient.session.access_token}`,
    },
  });
  const [download] = await once(request, 'response');
  downloads.push(download);
  return download;
}

function startDownloads(downloadCount) {
  return Promise.all(Array.from({ length: downloadCount }, startDownload));
}

function abortDownloads() {
  downloads.forEach((download) => download.destroy());
  downloads = [];
}

async function countRunningCopies() {
  const { rowCount } = await api.pool.query(`SELECT ${RUNNING_COPIES_SQL}`);
  return rowCount;
}

function waitForCopyCount(expectedCount) {
  return waitUntil(async () => (await countRunningCopies()) === expectedCount);
}

test('aborts the response when the database connection ends during the download', async () => {
  const download = await startDownload();
  await waitForCopyCount(1);

  await api.pool.query(`SELECT pg_terminate_backend(pid) ${RUNNING_COPIES_SQL}`);

  await expect(finished(download.resume())).rejects.toMatchObject({ code: 'ECONNRESET' });
});

test('stops the queries of abandoned downloads and serves the next export', async () => {
  await startDownloads(EXPORT_CONNECTION_COUNT);
  await waitForCopyCount(EXPORT_CONNECTION_COUNT);

  abortDownloads();
  await waitForCopyCount(0);

  expect(await startDownload()).toHaveProperty('statusCode', 200);
});

test('stops the query of a stalled download when its socket times out', async () => {
  const setTimeoutSpy = jest.spyOn(http.ServerResponse.prototype, 'setTimeout');
  const download = await startDownload();
  await waitForCopyCount(1);

  // Shortens the server's idle timeout, and keeps its listener.
  setTimeoutSpy.mock.contexts[0].socket.setTimeout(1);
  await waitForCopyCount(0);

  await expect(finished(download.resume())).rejects.toMatchObject({ code: 'ECONNRESET' });
});

// The tests share one run, which lasts for the export pool's connection timeout.
describe('while many downloads stall', () => {
  let stalledDownloads;
  let submissionResponse;

  beforeAll(async () => {
    const submission = await buildSubmission(fleet.driverClient, { vehicle_id: fleet.vehicle.id });
    stalledDownloads = await startDownloads(CONCURRENT_EXPORT_COUNT);
    submissionResponse = await fleet.driverClient.post('/inspections').send(submission);
  });

  test('a submission is accepted', () => {
    expect(submissionResponse.status).toBe(201);
  });

  test('each export without a connection gets 429 with Retry-After', () => {
    const refusedDownloads = stalledDownloads.filter((download) => download.statusCode !== 200);

    expect(refusedDownloads).toMatchObject(
      Array(CONCURRENT_EXPORT_COUNT - EXPORT_CONNECTION_COUNT).fill({
        statusCode: 429,
        headers: { 'retry-after': '10' },
      }),
    );
  });
});

test('queues more short exports than there are export connections', async () => {
  const { adminClient, driverClient, vehicle } = await createTestFleet(api);
  await submitInspection(driverClient, { vehicle_id: vehicle.id });
  const sendExport = () => adminClient.get('/export.csv').query(getCurrentRange());

  const responses = await Promise.all(Array.from({ length: CONCURRENT_EXPORT_COUNT }, sendExport));

  expect(responses.map((response) => response.status)).toEqual(
    Array(CONCURRENT_EXPORT_COUNT).fill(200),
  );
});
