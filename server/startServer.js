import { once } from 'node:events';
import createHttpServer from './createHttpServer.js';
import startRuntime from './runtime.js';

// Longer than the 60 seconds of common proxies, which otherwise reuse a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections, and gives the requests in flight SHUTDOWN_TIMEOUT_MS to finish. */
async function drainHttpServer(httpServer) {
  // close() ends only the keep-alive connections that are idle at this moment.
  httpServer.prependListener('request', (request, response) => {
    response.setHeader('Connection', 'close');
  });
  const idleCheckTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CONNECTION_CHECK_INTERVAL_MS,
  );
  const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);

  await once(httpServer.close(), 'close');
  clearInterval(idleCheckTimer);
  clearTimeout(timeoutTimer);
}

/** Serves the API on config.host and config.port, over TLS when config has tlsOptions. */
export default async function startServer(config, logger) {
  const { host, port, tlsOptions } = config;
  const runtime = await startRuntime(config, logger);

  const httpServer = createHttpServer(runtime.app, tlsOptions);
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  httpServer.on('upgrade', runtime.handleUpgrade);
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    await runtime.stop();
    throw new Error(`Cannot listen on HOST "${host ?? ''}" and PORT ${port} (${error.code})`);
  }

  return {
    address: httpServer.address(),
    async stop() {
      // An open feed socket would keep the HTTP server from closing.
      await Promise.all([drainHttpServer(httpServer), runtime.stopFeed()]);
      await runtime.stop();
    },
  };
}
