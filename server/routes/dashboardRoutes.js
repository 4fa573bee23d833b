import { getDashboard } from '../controllers/dashboardController.js';
import { ROUTE_ACCESS } from './routeAccess.js';

export default [
  {
    method: 'get',
    path: '/dashboard',
    access: ROUTE_ACCESS.ADMIN,
    summary: 'Count unreviewed and recent inspections, open defects, and vehicles by status',
    handler: getDashboard,
  },
];
