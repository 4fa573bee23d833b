import { getHealth } from '../controllers/healthController.js';
import { ROUTE_ACCESS } from './routeAccess.js';

export default [
  {
    method: 'get',
    path: '/health',
    access: ROUTE_ACCESS.PUBLIC,
    summary: 'Check that the server can reach its database',
    handler: getHealth,
  },
];
