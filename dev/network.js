import { once } from 'node:events';
import net from 'node:net';
import os from 'node:os';
import process from 'node:process';
import { setTimeout as sleep } from 'node:timers/promises';
import { parsePort } from '../server/config.js';

const DEFAULT_PORTS = { PORT: 4000, METRO_PORT: 8081, PREVIEW_PORT: 8082 };
const POLL_INTERVAL_MS = 250;

/** Returns the port in the environment variable variableName, a key of DEFAULT_PORTS. */
export function readPort(variableName) {
  return parsePort(variableName, process.env[variableName] || DEFAULT_PORTS[variableName]);
}

/** Returns the result of readPort, and throws when that port cannot be bound. */
export async function readAvailablePort(variableName) {
  const port = readPort(variableName);
  const server = net.createServer();
  try {
    await once(server.listen(port), 'listening');
  } catch (error) {
    const reason = error.code === 'EADDRINUSE' ? 'is in use' : `is not available (${error.code})`;
    throw new Error(`Port ${port} ${reason}. Free it, or set ${variableName} to another port.`);
  }
  await once(server.close(), 'close');
  return port;
}

/** Returns the address at which a phone on the same network reaches this computer. */
export function getLanHost() {
  const lanInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME || lanInterface?.address || '127.0.0.1';
}

async function isResponding(url) {
  try {
    const response = await fetch(url, { method: 'HEAD' });
    return response.ok;
  } catch {
    return false;
  }
}

export async function waitForUrl(url, timeoutMs) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isResponding(url))) {
    if (Date.now() > deadline) {
      throw new Error(`${url} did not respond within ${timeoutMs} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
