import { createValidationError } from '../ApiError.js';
import { updateMember } from '../models/memberModel.js';
import { findUser } from '../models/userModel.js';
import { deleteAccount } from '../services/accountDeletion.js';
import { replacePassword } from '../services/passwords.js';
import { verifySecret } from '../services/secretHashes.js';
import { createSessionEndedError, loadProfile } from '../services/sessions.js';

// Not a 401, which would sign the member out of the app.
function createWrongPasswordError() {
  return createValidationError([
    { path: 'current_password', message: 'This is not your current password' },
  ]);
}

export async function getOwnProfile(request, response) {
  response.json(await loadProfile(request.app.locals.pool, { userId: request.member.user_id }));
}

export async function updateOwnProfile(request, response) {
  const { pool } = request.app.locals;
  const { id: memberId, org_id: orgId, user_id: userId } = request.member;

  await updateMember(pool, { orgId, memberId, displayName: request.validated.body.display_name });
  response.json(await loadProfile(pool, { userId }));
}

export async function updateOwnPassword(request, response) {
  const { pool, rateLimiter } = request.app.locals;
  const { current_password, new_password } = request.validated.body;

  const user = await findUser(pool, { userId: request.member.user_id });
  if (!user) {
    throw createSessionEndedError();
  }
  const isValid = await rateLimiter.limitFailures(
    { email: user.email, ipAddress: request.ip },
    () => verifySecret(user.password_hash, current_password),
  );
  if (!isValid) {
    throw createWrongPasswordError();
  }

  const isReplaced = await replacePassword(pool, {
    user,
    password: new_password,
    retainedSessionId: request.accessToken.sessionId,
  });
  if (!isReplaced) {
    throw createWrongPasswordError();
  }
  response.status(204).end();
}

export async function deleteOwnAccount(request, response) {
  const { pool, purge } = request.app.locals;
  const { delete_organization, successor_member_id } = request.validated.body;

  await deleteAccount(pool, {
    orgId: request.member.org_id,
    memberId: request.member.id,
    successorId: successor_member_id,
    includesOrganization: delete_organization,
  });
  if (delete_organization) {
    purge.requestRun();
  }
  response.status(204).end();
}
