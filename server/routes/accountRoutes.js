import { getOwnProfile } from '../controllers/accountController.js';
import { ROUTE_ACCESS } from './routeAccess.js';

export default [
  {
    method: 'get',
    path: '/me',
    access: ROUTE_ACCESS.MEMBER,
    summary: "Get the caller's member and organization",
    handler: getOwnProfile,
  },
];
