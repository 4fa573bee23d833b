import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { createInterface } from 'node:readline';
import { createTestDatabase } from '../../support/testDatabase';
import { setUpstreamUrl } from './fakes/tlsProxy';

const HOST = '127.0.0.1';

async function findFreePort() {
  const server = net.createServer();
  await once(server.listen(0, HOST), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function waitUntilListening(serverProcess) {
  return new Promise((resolve, reject) => {
    createInterface(serverProcess.stdout).on(
      'line',
      (line) => /listening/i.test(line) && resolve(),
    );
    serverProcess.on('exit', (code) => reject(new Error(`The API exited with code ${code}`)));
  });
}

/**
 * Runs the production server in a child process, on its own database, for the tests of one file.
 * The returned object has url and databaseUrl once the tests start.
 */
export function setUpFlowApi() {
  const api = {};
  let serverProcess;

  beforeAll(async () => {
    api.databaseUrl = await createTestDatabase();
    const port = await findFreePort();
    serverProcess = spawn(process.execPath, ['server/server.js'], {
      env: {
        DATABASE_URL: api.databaseUrl,
        JWT_SECRET: randomBytes(32).toString('hex'),
        TRUST_PROXY: 'loopback',
        HOST,
        PORT: port,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    await waitUntilListening(serverProcess);
    api.url = `http://${HOST}:${port}`;
    setUpstreamUrl(api.url);
  });

  afterAll(async () => {
    serverProcess.kill('SIGKILL');
    await once(serverProcess, 'exit');
  });

  return api;
}
