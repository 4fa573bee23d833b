import ApiError from '../ApiError.js';
import { runTransaction } from '../models/database.js';
import { isDeletedAccountToken } from '../models/deletedAccountTokenModel.js';
import { notifyAccessChange } from '../models/feedModel.js';
import { findMemberByUserId } from '../models/memberModel.js';
import { findOrganization } from '../models/organizationModel.js';
import { deleteSession, extendSession, insertSession } from '../models/sessionModel.js';
import { generateRefreshToken, hashRefreshToken, signAccessToken } from './tokens.js';

export function createSessionEndedError() {
  return new ApiError(401, 'token_invalid', 'The token belongs to no current session');
}

function createAccountDeletedError() {
  return new ApiError(401, 'token_invalid', 'refresh_token belongs to a deleted account', {
    reason: 'account_deleted',
  });
}

export function createInvalidCredentialsError() {
  return new ApiError(401, 'invalid_credentials', 'email and password match no account');
}

export function requireActiveMember(member) {
  if (!member.active) {
    throw new ApiError(401, 'member_deactivated', `Member ${member.id} is deactivated`);
  }
}

/** Returns `{ member, organization }`, or throws a 401 error when the account was just deleted. */
export async function loadProfile(database, { userId }) {
  const member = await findMemberByUserId(database, { userId });
  if (!member) {
    throw createSessionEndedError();
  }
  return { member, organization: await findOrganization(database, { orgId: member.org_id }) };
}

async function createSessionResponse(database, secretKey, { userId, sessionId, refreshToken }) {
  const { member, organization } = await loadProfile(database, { userId });
  requireActiveMember(member);
  return {
    access_token: signAccessToken(secretKey, { sessionId, member }),
    refresh_token: refreshToken,
    member,
    organization,
  };
}

/** client must be in a transaction, so that a deactivated member's attempt stores no session. */
export async function startSession(client, secretKey, user) {
  const refreshToken = generateRefreshToken();
  const sessionId = await insertSession(client, {
    userId: user.id,
    passwordHash: user.password_hash,
    refreshTokenHash: hashRefreshToken(refreshToken),
  });
  if (!sessionId) {
    throw createInvalidCredentialsError();
  }
  return createSessionResponse(client, secretKey, { userId: user.id, sessionId, refreshToken });
}

/** The refresh token does not rotate, so a response that the phone never receives is harmless. */
export async function renewSession(pool, secretKey, refreshToken) {
  const refreshTokenHash = hashRefreshToken(refreshToken);
  const session = await extendSession(pool, { refreshTokenHash });
  if (!session) {
    const isAccountDeleted = await isDeletedAccountToken(pool, { refreshTokenHash });
    throw isAccountDeleted ? createAccountDeletedError() : createSessionEndedError();
  }
  return createSessionResponse(pool, secretKey, {
    userId: session.user_id,
    sessionId: session.id,
    refreshToken,
  });
}

export function endSession(pool, { orgId, sessionId }) {
  return runTransaction(pool, async (client) => {
    await deleteSession(client, { sessionId });
    await notifyAccessChange(client, { orgId });
  });
}
