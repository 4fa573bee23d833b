import { idParamsSchema, memberListQuerySchema, memberUpdateSchema } from '@rigwalk/common';
import {
  createResetCode,
  listMembers,
  updateMemberAccess,
} from '../controllers/memberController.js';
import { ROUTE_ACCESS } from './routeAccess.js';

export default [
  {
    method: 'get',
    path: '/members',
    access: ROUTE_ACCESS.ADMIN,
    summary: 'List members by name',
    schemas: { query: memberListQuerySchema },
    handler: listMembers,
  },
  {
    method: 'patch',
    path: '/members/:id',
    access: ROUTE_ACCESS.ADMIN,
    summary: "Change a member's role, or deactivate or reactivate the member",
    schemas: { params: idParamsSchema, body: memberUpdateSchema },
    handler: updateMemberAccess,
  },
  {
    method: 'post',
    path: '/members/:id/reset-code',
    access: ROUTE_ACCESS.ADMIN,
    summary: 'Create a single-use password reset code for a member',
    schemas: { params: idParamsSchema },
    handler: createResetCode,
  },
];
