import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { promisify } from 'node:util';
import pg from 'pg';
import { createTestDatabase } from '../test/support/testDatabase.js';
import waitUntil from '../test/support/waitUntil.js';
import { getDatabaseUrl } from './databaseServer.js';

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

function waitForRow(databaseUrl, statement) {
  return waitUntil(async () => (await queryValues(databaseUrl, statement)).length > 0);
}

async function interruptSeed(databaseUrl) {
  const run = runPrepareDatabase(databaseUrl);
  // The first output follows the creation of the database.
  await once(run.child.stdout, 'data');
  await waitForRow(databaseUrl, "SELECT 1 FROM pg_tables WHERE tablename = 'inspections'");
  await waitForRow(databaseUrl, 'SELECT 1 FROM inspections');
  run.child.kill('SIGKILL');
  await expect(run).rejects.toMatchObject({ signal: 'SIGKILL' });
}

describe('a new database, prepared again after an interrupted seed', () => {
  // The global teardown drops the databases that have this prefix.
  const databaseUrl = getDatabaseUrl(
    `${process.env.TEST_TEMPLATE_DATABASE_NAME}_${randomBytes(4).toString('hex')}`,
  );

  beforeAll(async () => {
    await interruptSeed(databaseUrl);
    await runPrepareDatabase(databaseUrl);
  });

  test('has defects in every status', async () => {
    const statuses = await queryValues(
      databaseUrl,
      'SELECT DISTINCT status FROM defects ORDER BY 1',
    );

    expect(statuses).toEqual(['acknowledged', 'open', 'resolved']);
  });

  test('keeps its inspections on a later run', async () => {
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
