import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { createDatabase, getDatabaseUrl } from '../../dev/databaseServer.js';
import waitUntil from './waitUntil.js';

/** Creates an empty, migrated database and returns its URL. The global teardown drops it. */
export async function createTestDatabase() {
  const templateName = process.env.TEST_TEMPLATE_DATABASE_NAME;
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  await createDatabase(databaseName, templateName);
  return getDatabaseUrl(databaseName);
}

/** Returns every row of every table as text, by table name. */
export async function readAllTables(pool) {
  const { rows: tables } = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename",
  );
  const rowTextsByTable = {};
  for (const { tablename } of tables) {
    const { rows } = await pool.query(
      `SELECT stored_row::text AS text FROM ${pg.escapeIdentifier(tablename)} stored_row ORDER BY 1`,
    );
    rowTextsByTable[tablename] = rows.map((row) => row.text);
  }
  return rowTextsByTable;
}

/** Returns the names of the tables in which the text of a row matches pattern. */
export async function findTablesMatching(pool, pattern) {
  return Object.entries(await readAllTables(pool))
    .filter(([, rowTexts]) => rowTexts.some((rowText) => pattern.test(rowText)))
    .map(([tableName]) => tableName);
}

/** Runs a locking statement in an open transaction, and returns a function that ends it. */
export async function acquireLock(pool, statement, values) {
  const client = await pool.connect();
  await client.query('BEGIN');
  await client.query(statement, values);

  return async function releaseLock() {
    await client.query('ROLLBACK');
    client.release();
  };
}

export function waitForBlockedQueries(pool, queryCount) {
  return waitUntil(async () => {
    const { rowCount } = await pool.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rowCount >= queryCount;
  });
}
