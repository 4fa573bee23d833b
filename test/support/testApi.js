import { once } from 'node:events';
import http from 'node:http';
import pino from 'pino';
import startRuntime from '../../server/runtime.js';
import { createTestDatabase } from './testDatabase.js';

export const TEST_JWT_SECRET = 'test-secret-with-at-least-32-characters';

/** Runs one API instance in this process and returns `{ url, databaseUrl, pool, stop }`. */
export async function startTestInstance(databaseUrl, logger = pino({ level: 'error' })) {
  const config = {
    databaseUrl,
    jwtSecret: TEST_JWT_SECRET,
    trustProxy: 'loopback',
    isHttpsRequired: true,
  };
  const runtime = await startRuntime(config, logger);
  const httpServer = http.createServer(runtime.app).on('upgrade', runtime.handleUpgrade);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    databaseUrl,
    pool: runtime.app.locals.pool,
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await runtime.stop();
    },
  };
}

function setUpInstance(startInstance) {
  const instance = {};
  beforeAll(async () => {
    Object.assign(instance, await startInstance());
  });
  afterAll(() => instance.stop());
  return instance;
}

/**
 * Runs the API on its own database for the tests of one file.
 * The returned object has url, databaseUrl and pool once the tests start.
 */
export function setUpTestApi({ logger } = {}) {
  return setUpInstance(async () => startTestInstance(await createTestDatabase(), logger));
}

/** Runs another instance on the database of api, a result of setUpTestApi. */
export function setUpSecondInstance(api) {
  return setUpInstance(() => startTestInstance(api.databaseUrl));
}
