import { runTransaction } from '../models/database.js';
import { findOpenInviteCode } from '../models/inviteCodeModel.js';
import { findUserByEmail } from '../models/userModel.js';
import {
  createInvalidInviteCodeError,
  createInvitedAccount,
  createOrganizationAccount,
} from '../services/registration.js';
import { verifySecret } from '../services/secretHashes.js';
import {
  createInvalidCredentialsError,
  endSession,
  renewSession,
  startSession,
} from '../services/sessions.js';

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
