import { dropDatabase, queryDatabaseServer } from '../../dev/databaseServer.js';

/** Drops the template database of this run and all of its copies. */
export default async function dropTestDatabases() {
  const { rows } = await queryDatabaseServer(
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    [process.env.TEST_TEMPLATE_DATABASE_NAME],
  );
  for (const row of rows) {
    await dropDatabase(row.datname);
  }
}
