import express from 'express';
import helmet from 'helmet';
import disableCaching from './middleware/disableCaching.js';
import handleError from './middleware/handleError.js';
import logRequest from './middleware/logRequest.js';
import rejectUnknownRoute from './middleware/rejectUnknownRoute.js';
import requireHttps from './middleware/requireHttps.js';
import createRouter from './routes/createRouter.js';

/** Builds an Express app that serves routes. Handlers read locals from request.app.locals. */
export default function createApp({ config, locals, routes }) {
  const app = express();
  Object.assign(app.locals, locals);
  app.set('trust proxy', config.trustProxy);
  // No client revalidates a response, so hashing each body for an ETag has no benefit.
  app.disable('etag');

  app.use(logRequest, helmet(), disableCaching);
  if (config.isHttpsRequired) {
    app.use(requireHttps);
  }
  app.use(createRouter(routes), rejectUnknownRoute, handleError);
  return app;
}
