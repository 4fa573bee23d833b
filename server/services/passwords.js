import { runTransaction } from '../models/database.js';
import { notifyAccessChange } from '../models/feedModel.js';
import { findMemberByUserId } from '../models/memberModel.js';
import { deleteResetCode, upsertResetCode } from '../models/resetCodeModel.js';
import { deleteMemberSessions } from '../models/sessionModel.js';
import { updatePasswordHash } from '../models/userModel.js';
import { hashSecret } from './secretHashes.js';
import { generateAccessCode } from './tokens.js';

export async function issueResetCode(database, { userId }) {
  const resetCode = generateAccessCode();
  const codeHash = await hashSecret(resetCode);
  const expiresAt = await upsertResetCode(database, { userId, codeHash });
  return { reset_code: resetCode, expires_at: expiresAt };
}

/**
 * Sets the password of user, deletes their reset code, and ends their sessions except
 * retainedSessionId. Returns false when the password has changed since user was read, so only one
 * of several concurrent requests can use a reset code.
 */
export async function replacePassword(pool, { user, password, retainedSessionId }) {
  const passwordHash = await hashSecret(password);

  return runTransaction(pool, async (client) => {
    const isUpdated = await updatePasswordHash(client, {
      userId: user.id,
      previousPasswordHash: user.password_hash,
      passwordHash,
    });
    if (!isUpdated) {
      return false;
    }
    const member = await findMemberByUserId(client, { userId: user.id });
    await deleteResetCode(client, { userId: user.id });
    await deleteMemberSessions(client, { memberId: member.id, retainedSessionId });
    await notifyAccessChange(client, { orgId: member.org_id });
    return true;
  });
}
