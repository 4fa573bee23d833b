import { openFeed } from '../controllers/feedController.js';
import { ROUTE_ACCESS } from './routeAccess.js';

export default [
  {
    method: 'get',
    path: '/feed',
    access: ROUTE_ACCESS.ADMIN,
    summary: "Open a WebSocket that receives the organization's inspection events",
    handler: openFeed,
  },
];
