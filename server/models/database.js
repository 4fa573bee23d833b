import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const PING_TIMEOUT_MS = 5000;

export function createPool({ databaseUrl, maxConnectionCount, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });

  // An 'error' event without a listener ends the process. A lost connection emits one on its
  // client, and the pool emits it again when that client was idle.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => {});

  return pool;
}

/** Returns an unconnected client outside the pools. Its queries fail when the server is silent. */
export function createDedicatedClient({ databaseUrl, applicationName }) {
  return new pg.Client({
    connectionString: databaseUrl,
    application_name: applicationName,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: CONNECTION_TIMEOUT_MS,
  });
}

/** Calls runQueries(client) in a transaction, which is rolled back when runQueries throws. */
export async function runTransaction(pool, runQueries) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await runQueries(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}

/** Also fails when the connection stays open and the server is silent. */
export async function pingDatabase(database) {
  await database.query({ text: 'SELECT 1', query_timeout: PING_TIMEOUT_MS });
}
