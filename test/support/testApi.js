import { once } from 'node:events';
import http from 'node:http';
import pino from 'pino';
import startRuntime from '../../server/runtime.js';
import { createTestDatabase } from './testDatabase.js';

export const TEST_JWT_SECRET = 'test-secret-with-at-least-32-characters';

/**
 * Runs the API in this process, on its own database, for the tests of one file.
 * The returned object has url, databaseUrl and pool once the tests start.
 */
export function setUpTestApi() {
  const api = {};
  let runtime;
  let httpServer;

  beforeAll(async () => {
    api.databaseUrl = await createTestDatabase();
    const config = {
      databaseUrl: api.databaseUrl,
      jwtSecret: TEST_JWT_SECRET,
      trustProxy: 'loopback',
      isHttpsRequired: true,
    };
    runtime = await startRuntime(config, pino({ level: 'error' }));
    httpServer = http.createServer(runtime.app).on('upgrade', runtime.handleUpgrade);
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    api.url = `http://127.0.0.1:${httpServer.address().port}`;
    api.pool = runtime.app.locals.pool;
  });

  afterAll(async () => {
    httpServer.close();
    httpServer.closeAllConnections();
    await runtime.stop();
  });

  return api;
}
