// The API process of npm run dev. It listens on every interface, so that a phone can reach it.

import { getDevelopmentDatabaseUrl } from './databaseServer.js';
import { readPort } from './network.js';
import startDevelopmentApi from './startDevelopmentApi.js';

await startDevelopmentApi({
  databaseUrl: getDevelopmentDatabaseUrl(),
  listenOptions: { port: readPort('PORT') },
});
