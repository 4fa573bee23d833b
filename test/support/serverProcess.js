// Runs the server's production entry points in child processes.

import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { createInterface } from 'node:readline';
import pg from 'pg';
import { createTestDatabase } from './testDatabase.js';

const HOST = '127.0.0.1';
const ERROR_LOG_PREFIX = '{"level":50';
const DEFAULT_ENVIRONMENT = {
  HOST,
  JWT_SECRET: 'secret-that-all-test-processes-share',
  TRUST_PROXY: 'loopback',
};

async function findFreePort() {
  const server = net.createServer();
  await once(server.listen(0, HOST), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function waitUntilListening(childProcess) {
  return new Promise((resolve, reject) => {
    createInterface(childProcess.stdout).on('line', (line) => {
      if (line.includes('Server listening')) {
        resolve();
      } else if (line.startsWith(ERROR_LOG_PREFIX)) {
        console.error(line);
      }
    });
    childProcess.on('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
  });
}

/** Returns `{ url, pid, databaseUrl, stop }`. stop(signal) resolves to the exit code. */
export async function startServerProcess(databaseUrl, environment = {}) {
  const port = await findFreePort();
  const childProcess = spawn(process.execPath, ['server/server.js'], {
    env: { ...DEFAULT_ENVIRONMENT, DATABASE_URL: databaseUrl, PORT: port, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(childProcess, 'exit');
  await waitUntilListening(childProcess);

  return {
    url: `${environment.TLS_CERT_FILE ? 'https' : 'http'}://${HOST}:${port}`,
    pid: childProcess.pid,
    databaseUrl,
    async stop(signal = 'SIGKILL') {
      childProcess.kill(signal);
      const [exitCode] = await exitEvent;
      return exitCode;
    },
  };
}

/**
 * Like setUpTestApi, with the server in a child process. A test that requests a PDF needs this,
 * because PDFKit depends on an ES module that Jest cannot load.
 */
export function setUpServerProcess() {
  const api = {};
  beforeAll(async () => {
    Object.assign(api, await startServerProcess(await createTestDatabase()));
    api.pool = new pg.Pool({ connectionString: api.databaseUrl });
  });
  afterAll(() => Promise.all([api.stop(), api.pool.end()]));
  return api;
}

/** Runs `node ...nodeArguments` to its end and returns `{ status, stdout, stderr }`. */
export function runServerScript(nodeArguments, environment) {
  return spawnSync(process.execPath, nodeArguments, {
    env: { ...DEFAULT_ENVIRONMENT, ...environment },
    encoding: 'utf8',
    timeout: 30_000,
  });
}
