import { accountDeletionSchema, passwordUpdateSchema, profileUpdateSchema } from '@rigwalk/common';
import {
  deleteOwnAccount,
  getOwnProfile,
  updateOwnPassword,
  updateOwnProfile,
} from '../controllers/accountController.js';
import { ROUTE_ACCESS } from './routeAccess.js';

export default [
  {
    method: 'get',
    path: '/me',
    access: ROUTE_ACCESS.MEMBER,
    summary: "Get the caller's member and organization",
    handler: getOwnProfile,
  },
  {
    method: 'patch',
    path: '/me',
    access: ROUTE_ACCESS.MEMBER,
    summary: "Change the caller's name",
    schemas: { body: profileUpdateSchema },
    handler: updateOwnProfile,
  },
  {
    method: 'post',
    path: '/me/password',
    access: ROUTE_ACCESS.MEMBER,
    summary: "Change the caller's password and end their other sessions",
    schemas: { body: passwordUpdateSchema },
    handler: updateOwnPassword,
  },
  {
    method: 'delete',
    path: '/me',
    access: ROUTE_ACCESS.MEMBER,
    summary: "Delete the caller's account, or the whole organization",
    schemas: { body: accountDeletionSchema },
    handler: deleteOwnAccount,
  },
];
