import { inviteCodeCreationSchema, inviteCodeParamsSchema, pageQuerySchema } from '@rigwalk/common';
import {
  createInviteCode,
  listInviteCodes,
  revokeInviteCode,
} from '../controllers/inviteCodeController.js';
import { ROUTE_ACCESS } from './routeAccess.js';

export default [
  {
    method: 'get',
    path: '/invite-codes',
    access: ROUTE_ACCESS.ADMIN,
    summary: 'List the unused, unexpired invite codes, newest first',
    schemas: { query: pageQuerySchema },
    handler: listInviteCodes,
  },
  {
    method: 'post',
    path: '/invite-codes',
    access: ROUTE_ACCESS.ADMIN,
    summary: 'Create a single-use invite code',
    schemas: { body: inviteCodeCreationSchema },
    handler: createInviteCode,
  },
  {
    method: 'delete',
    path: '/invite-codes/:code',
    access: ROUTE_ACCESS.ADMIN,
    summary: 'Revoke an unused invite code',
    schemas: { params: inviteCodeParamsSchema },
    handler: revokeInviteCode,
  },
];
