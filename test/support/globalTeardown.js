import pLimit from 'p-limit';
import { dropDatabase, queryDatabaseServer } from '../../dev/databaseServer.js';

// DROP DATABASE waits for a checkpoint, which concurrent statements share.
const MAX_CONCURRENT_DROP_COUNT = 16;

/** Drops the template database of this run and all of its copies. */
async function dropTestDatabases() {
  const { rows } = await queryDatabaseServer(
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    [process.env.TEST_TEMPLATE_DATABASE_NAME],
  );
  const limitConcurrency = pLimit(MAX_CONCURRENT_DROP_COUNT);
  await Promise.all(rows.map((row) => limitConcurrency(() => dropDatabase(row.datname))));
}

export default async function tearDownTestRun() {
  await globalThis.flowServer.stop();
  await dropTestDatabases();
}
