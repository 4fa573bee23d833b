import { once } from 'node:events';
import http from 'node:http';
import cors from 'cors';
import pino from 'pino';
import startRuntime from '../server/runtime.js';

const DEVELOPMENT_JWT_SECRET = 'development-secret-never-used-in-production';
const PREFLIGHT_MAX_AGE_SECONDS = 3600;

const handleCors = cors({ exposedHeaders: '*', maxAge: PREFLIGHT_MAX_AGE_SECONDS });

// The preview sends "Sec-WebSocket-Protocol: bearer, <token>" where a phone sends Authorization.
function copySocketTokenToAuthorization({ headers }) {
  const accessToken = headers['sec-websocket-protocol']?.match(/^bearer, ?(\S+)$/)?.[1];
  if (accessToken) {
    headers.authorization = `Bearer ${accessToken}`;
  }
}

/**
 * Serves the API over plain HTTP, with what the browser preview needs, and returns
 * `{ port, url, stop }`. By default it listens on a loopback port that the system chooses.
 */
export default async function startDevelopmentApi({
  databaseUrl,
  listenOptions = { host: '127.0.0.1', port: 0 },
}) {
  const config = {
    databaseUrl,
    jwtSecret: DEVELOPMENT_JWT_SECRET,
    trustProxy: 'loopback',
    isHttpsRequired: false,
  };
  const runtime = await startRuntime(config, pino({ level: 'warn' }));

  const httpServer = http.createServer((request, response) => {
    handleCors(request, response, () => runtime.app(request, response));
  });
  httpServer.on('upgrade', (request, socket, head) => {
    copySocketTokenToAuthorization(request);
    runtime.handleUpgrade(request, socket, head);
  });
  await once(httpServer.listen(listenOptions), 'listening');

  const boundPort = httpServer.address().port;
  return {
    port: boundPort,
    url: `http://127.0.0.1:${boundPort}`,
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await runtime.stop();
    },
  };
}
