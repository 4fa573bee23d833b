import ApiError from '../ApiError.js';
import { runTransaction } from '../models/database.js';
import { findOpenInviteCode } from '../models/inviteCodeModel.js';
import { findUserWithResetCode } from '../models/resetCodeModel.js';
import { findUserByEmail } from '../models/userModel.js';
import { deleteAccount } from '../services/accountDeletion.js';
import { replacePassword } from '../services/passwords.js';
import {
  createInvalidInviteCodeError,
  createInvitedAccount,
  createOrganizationAccount,
} from '../services/registration.js';
import { verifySecret } from '../services/secretHashes.js';
import {
  createInvalidCredentialsError,
  endSession,
  loadProfile,
  renewSession,
  startSession,
} from '../services/sessions.js';

function createInvalidResetCodeError() {
  return new ApiError(404, 'not_found', 'reset_code is unknown, used or expired for this email', {
    fieldErrors: [{ path: 'reset_code', message: 'Reset code not valid' }],
  });
}

/** Returns the user that the email and password in the body identify, or throws. */
async function verifyCredentials(request) {
  const { pool, rateLimiter } = request.app.locals;
  const { email, password } = request.validated.body;

  const user = await findUserByEmail(pool, { email });
  const isValid = await rateLimiter.limitFailures({ email, ipAddress: request.ip }, () =>
    verifySecret(user?.password_hash, password),
  );
  if (!isValid) {
    throw createInvalidCredentialsError();
  }
  return user;
}

export async function registerOrganization(request, response) {
  const { pool, rateLimiter, secretKey } = request.app.locals;

  await rateLimiter.countRegistration({ ipAddress: request.ip });
  const session = await createOrganizationAccount(pool, secretKey, request.validated.body);
  response.status(201).json(session);
}

export async function joinOrganization(request, response) {
  const { pool, rateLimiter, secretKey } = request.app.locals;
  const { invite_code: code, ...fields } = request.validated.body;

  const inviteCode = await rateLimiter.limitFailures(
    { email: fields.email, ipAddress: request.ip },
    () => findOpenInviteCode(pool, { code }),
  );
  if (!inviteCode) {
    throw createInvalidInviteCodeError();
  }
  const session = await createInvitedAccount(pool, secretKey, { inviteCode, ...fields });
  response.status(201).json(session);
}

export async function createSession(request, response) {
  const { pool, secretKey } = request.app.locals;

  const user = await verifyCredentials(request);
  response.json(await runTransaction(pool, (client) => startSession(client, secretKey, user)));
}

export async function refreshSession(request, response) {
  const { pool, secretKey } = request.app.locals;
  response.json(await renewSession(pool, secretKey, request.validated.body.refresh_token));
}

export async function revokeSession(request, response) {
  await endSession(request.app.locals.pool, {
    orgId: request.member.org_id,
    sessionId: request.accessToken.sessionId,
  });
  response.status(204).end();
}

export async function redeemResetCode(request, response) {
  const { pool, rateLimiter } = request.app.locals;
  const { email, reset_code, password } = request.validated.body;

  const user = await findUserWithResetCode(pool, { email });
  const isValid = await rateLimiter.limitFailures({ email, ipAddress: request.ip }, () =>
    verifySecret(user?.code_hash, reset_code),
  );
  const isReplaced = isValid && (await replacePassword(pool, { user, password }));
  if (!isReplaced) {
    throw createInvalidResetCodeError();
  }
  response.status(204).end();
}

export async function deleteDeactivatedAccount(request, response) {
  const { pool } = request.app.locals;

  const user = await verifyCredentials(request);
  const { member } = await loadProfile(pool, { userId: user.id });
  if (member.active) {
    throw new ApiError(409, 'member_active', `Member ${member.id} is active: use DELETE /me`);
  }
  await deleteAccount(pool, { orgId: member.org_id, memberId: member.id });
  response.status(204).end();
}
