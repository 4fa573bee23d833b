import {
  credentialsSchema,
  deactivatedAccountDeletionSchema,
  joinSchema,
  passwordResetSchema,
  registrationSchema,
  tokenRefreshSchema,
} from '@rigwalk/common';
import {
  createSession,
  deleteDeactivatedAccount,
  joinOrganization,
  redeemResetCode,
  refreshSession,
  registerOrganization,
  revokeSession,
} from '../controllers/authController.js';
import validateTimeZone from '../validateTimeZone.js';
import { ROUTE_ACCESS } from './routeAccess.js';

export default [
  {
    method: 'post',
    path: '/auth/register-org',
    access: ROUTE_ACCESS.PUBLIC,
    summary: 'Create an organization and its first administrator',
    schemas: { body: registrationSchema.superRefine(validateTimeZone) },
    handler: registerOrganization,
  },
  {
    method: 'post',
    path: '/auth/join',
    access: ROUTE_ACCESS.PUBLIC,
    summary: 'Create an account with an invite code',
    schemas: { body: joinSchema },
    handler: joinOrganization,
  },
  {
    method: 'post',
    path: '/auth/login',
    access: ROUTE_ACCESS.PUBLIC,
    summary: 'Start a session with an e-mail address and password',
    schemas: { body: credentialsSchema },
    handler: createSession,
  },
  {
    method: 'post',
    path: '/auth/refresh',
    access: ROUTE_ACCESS.PUBLIC,
    summary: 'Get a new access token with a refresh token',
    schemas: { body: tokenRefreshSchema },
    handler: refreshSession,
  },
  {
    method: 'post',
    path: '/auth/logout',
    access: ROUTE_ACCESS.MEMBER,
    summary: 'End the current session',
    handler: revokeSession,
  },
  {
    method: 'post',
    path: '/auth/reset-password',
    access: ROUTE_ACCESS.PUBLIC,
    summary: 'Set a new password with a reset code and end all sessions',
    schemas: { body: passwordResetSchema },
    handler: redeemResetCode,
  },
  {
    method: 'post',
    path: '/auth/delete-account',
    access: ROUTE_ACCESS.PUBLIC,
    summary: "Delete a deactivated member's account",
    schemas: { body: deactivatedAccountDeletionSchema },
    handler: deleteDeactivatedAccount,
  },
];
