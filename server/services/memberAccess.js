import ApiError, { createNotFoundError } from '../ApiError.js';
import { runTransaction } from '../models/database.js';
import { notifyAccessChange } from '../models/feedModel.js';
import { findActiveAdminIds, findMember, updateMember } from '../models/memberModel.js';
import { lockOrganization } from '../models/organizationModel.js';
import { deleteMemberSessions } from '../models/sessionModel.js';

/** Changes a member's role or active flag, unless no active administrator would remain. */
export function changeMemberAccess(pool, { orgId, memberId, role, active }) {
  return runTransaction(pool, async (client) => {
    // Without the lock, two administrators who demote each other would each see one remaining.
    await lockOrganization(client, { orgId });
    const previousMember = await findMember(client, { orgId, memberId });
    if (!previousMember) {
      throw createNotFoundError('member', memberId);
    }

    const member = await updateMember(client, { orgId, memberId, role, active });
    const adminIds = await findActiveAdminIds(client, { orgId });
    if (adminIds.length === 0) {
      throw new ApiError(409, 'last_admin', `Member ${memberId} is the only active administrator`);
    }

    // Deactivation keeps the sessions, so that their next request gets member_deactivated.
    // They must not work again after a reactivation: the phone may have been lost.
    if (member.active && !previousMember.active) {
      await deleteMemberSessions(client, { memberId });
    }
    await notifyAccessChange(client, { orgId });
    return member;
  });
}
