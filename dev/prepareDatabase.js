import pg from 'pg';
import runMigrations from '../server/models/runMigrations.js';
import { createDatabase, queryDatabaseServer } from './databaseServer.js';
import backdateRecords from './seed/backdateRecords.js';
import { createSeedAccounts, deleteSeedAccounts } from './seed/seedAccounts.js';
import seedFleet from './seed/seedFleet.js';
import startDevelopmentApi from './startDevelopmentApi.js';
import { ADMIN_ACCOUNT } from './testLogins.js';

// Created only in a database without tables, and dropped when the seed is complete.
const SEED_MARKER_TABLE = 'development_seed_pending';

async function createDatabaseIfMissing(databaseName) {
  const { rowCount } = await queryDatabaseServer('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await createDatabase(databaseName);
  }
}

async function listTableNames(client) {
  const { rows } = await client.query(
    `SELECT tablename FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  return rows.map((row) => row.tablename);
}

async function hasSeedAccounts(client) {
  const { rowCount } = await client.query('SELECT FROM users WHERE email = $1', [
    ADMIN_ACCOUNT.email,
  ]);
  return rowCount > 0;
}

async function seedDatabase(client, databaseUrl) {
  const api = await startDevelopmentApi({ databaseUrl });
  try {
    // An interrupted seed starts over.
    if (await hasSeedAccounts(client)) {
      await deleteSeedAccounts(api.url);
    }
    const { adminClient, driverClients } = await createSeedAccounts(api.url);
    await seedFleet({ adminClient, driverClients });
    await backdateRecords(client, adminClient.member.org_id);
  } finally {
    await api.stop();
  }
}

/**
 * Creates the database when it is missing, migrates it, and seeds it when it had no tables.
 * Returns `{ hasTestLogins }`.
 */
export default async function prepareDatabase(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await createDatabaseIfMissing(client.database);
  await client.connect();
  try {
    const tableNames = await listTableNames(client);
    const isSeedRequired = tableNames.length === 0 || tableNames.includes(SEED_MARKER_TABLE);
    if (isSeedRequired) {
      console.log(`Seeding database ${client.database}...`);
      await client.query(`CREATE TABLE IF NOT EXISTS ${SEED_MARKER_TABLE} ()`);
      await runMigrations(databaseUrl);
      await seedDatabase(client, databaseUrl);
      await client.query(`DROP TABLE ${SEED_MARKER_TABLE}`);
    } else {
      await runMigrations(databaseUrl);
    }
    return { hasTestLogins: await hasSeedAccounts(client) };
  } finally {
    await client.end();
  }
}
