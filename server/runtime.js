import { createSecretKey } from 'node:crypto';
import createApp from './app.js';
import createUpgradeHandler from './createUpgradeHandler.js';
import { createPool } from './models/database.js';
import { findSessionContexts } from './models/sessionModel.js';
import feedRoutes from './routes/feedRoutes.js';
import routes from './routes/index.js';
import serializeError from './serializeError.js';
import batchCalls from './services/batchCalls.js';
import startFeed from './services/feed.js';
import startPurge from './services/purge.js';
import createRateLimiter from './services/rateLimiter.js';

const POOL_CONNECTION_COUNT = 10;
const EXPORT_POOL_CONNECTION_COUNT = 3;

/**
 * Starts all parts of an API instance except the HTTP server. config is
 * `{ databaseUrl, jwtSecret, trustProxy, isHttpsRequired }`. An unreachable database does not
 * prevent the start: requests get 503 until it answers.
 */
export default async function startRuntime(config, parentLogger) {
  const { databaseUrl } = config;
  const logger = parentLogger.child({}, { serializers: { err: serializeError } });
  // jsonwebtoken converts a string secret to a KeyObject on every call.
  const secretKey = createSecretKey(config.jwtSecret, 'utf8');

  const pool = createPool({ databaseUrl, maxConnectionCount: POOL_CONNECTION_COUNT, logger });
  // An export holds its connection for the whole download, so it must not use the main pool.
  const exportPool = createPool({
    databaseUrl,
    maxConnectionCount: EXPORT_POOL_CONNECTION_COUNT,
    logger,
  });
  const rateLimiter = createRateLimiter({ pool, secretKey });
  const feed = await startFeed({ databaseUrl, pool, logger });
  const purge = startPurge({ pool, logger });
  const findSessionContext = batchCalls((sessionIds) => findSessionContexts(pool, { sessionIds }));
  const locals = {
    pool,
    exportPool,
    feed,
    findSessionContext,
    purge,
    rateLimiter,
    secretKey,
    logger,
  };

  return {
    app: createApp({ config, locals, routes }),
    handleUpgrade: createUpgradeHandler(createApp({ config, locals, routes: feedRoutes })),
    stopFeed: feed.stop,
    async stop() {
      await Promise.all([feed.stop(), purge.stop()]);
      await Promise.all([pool.end(), exportPool.end()]);
    },
  };
}
