// Access to the PostgreSQL server that development, tests and benchmarks share.

import { existsSync } from 'node:fs';
import process from 'node:process';
import pg from 'pg';

const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@127.0.0.1:5432';
const DEFAULT_DATABASE_NAME = 'rigwalk_dev';
const CONNECTION_TIMEOUT_MS = 5000;

export function loadEnvironmentFile() {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
}

export function getDevelopmentDatabaseUrl() {
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_SERVER_URL);
  if (!url?.protocol.startsWith('postgres')) {
    // The message omits the value, which can contain a password.
    throw new Error(
      'DATABASE_URL must be a URL such as postgres://user:password@host:5432/database',
    );
  }
  // Without a name, pg would use the role's own database, such as "postgres".
  url.pathname = url.pathname.slice(1) || DEFAULT_DATABASE_NAME;
  return url.href;
}

/** Returns the URL of databaseName on the server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs a statement, such as CREATE DATABASE, in the server's maintenance database. */
export async function queryDatabaseServer(statement, values) {
  const connectionString = getDatabaseUrl('postgres');
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(connectionString).host} (${error.message || error.code}). ` +
        'Start the server, or set DATABASE_URL to its address.',
    );
  }
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabase(databaseName, templateName = 'template0') {
  await queryDatabaseServer(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}
     TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseName) {
  await queryDatabaseServer(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
