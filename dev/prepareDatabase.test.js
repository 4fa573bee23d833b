import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import pg from 'pg';
import { createTestDatabase } from '../test/support/testDatabase.js';
import { getDatabaseUrl } from './databaseServer.js';
import { createSeedAccounts } from './seed/seedAccounts.js';
import startDevelopmentApi from './startDevelopmentApi.js';

// A child process, because Jest cannot load node-pg-migrate and faker, which are ES modules only.
function runPrepareDatabase(databaseUrl) {
  const script = `
    import prepareDatabase from './dev/prepareDatabase.js';
    await prepareDatabase(process.argv[1]);`;
  const nodeArguments = ['--input-type=module', '--eval', script, databaseUrl];
  return promisify(execFile)(process.execPath, nodeArguments);
}

async function queryValues(databaseUrl, statement) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query({ text: statement, rowMode: 'array' });
  await client.end();
  return rows.flat();
}

function listDefectStatuses(databaseUrl) {
  return queryValues(databaseUrl, 'SELECT DISTINCT status FROM defects ORDER BY status');
}

async function createPartlySeededDatabase() {
  const databaseUrl = await createTestDatabase();
  await queryValues(databaseUrl, 'CREATE TABLE development_seed_pending ()');
  const api = await startDevelopmentApi({ databaseUrl });
  await createSeedAccounts(api.url);
  await api.stop();
  return databaseUrl;
}

describe('a database that did not exist', () => {
  // The global teardown drops the databases that have this prefix.
  const databaseUrl = getDatabaseUrl(
    `${process.env.TEST_TEMPLATE_DATABASE_NAME}_${randomBytes(4).toString('hex')}`,
  );

  beforeAll(() => runPrepareDatabase(databaseUrl));

  test('has defects in every status', async () => {
    const statuses = await listDefectStatuses(databaseUrl);

    expect(statuses).toEqual(['acknowledged', 'open', 'resolved']);
  });

  test('keeps its inspections on a second run', async () => {
    const statement = 'SELECT id FROM inspections ORDER BY id';
    const expectedIds = await queryValues(databaseUrl, statement);

    await runPrepareDatabase(databaseUrl);

    expect(await queryValues(databaseUrl, statement)).toEqual(expectedIds);
  });
});

test('adds no test login to a database that has tables', async () => {
  const databaseUrl = await createTestDatabase();

  await runPrepareDatabase(databaseUrl);

  expect(await queryValues(databaseUrl, 'SELECT email FROM users')).toEqual([]);
});

test('completes an interrupted seed', async () => {
  const databaseUrl = await createPartlySeededDatabase();

  await runPrepareDatabase(databaseUrl);

  expect(await listDefectStatuses(databaseUrl)).toEqual(['acknowledged', 'open', 'resolved']);
});
