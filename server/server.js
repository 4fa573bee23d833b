import pino from 'pino';
import runCommand from './commands/runCommand.js';
import { readConfig } from './config.js';
import startServer from './startServer.js';

// The listeners stay, because Ctrl-C under npm delivers SIGINT twice.
function waitForStopSignal() {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

await runCommand(async () => {
  const config = readConfig(process.env);
  // Asynchronous writes keep a slow log reader from blocking requests. pino flushes on exit.
  const logger = pino(pino.destination({ sync: false }));

  const server = await startServer(config, logger);
  logger.info({ ...server.address, tls: Boolean(config.tlsOptions) }, 'Server listening');

  const signal = await waitForStopSignal();
  logger.info({ signal }, 'Server stopping');
  await server.stop();
  logger.info('Server stopped');
});
