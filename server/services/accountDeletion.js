import { MEMBER_ROLE } from '@rigwalk/common';
import ApiError, { createValidationError } from '../ApiError.js';
import { anonymizeMemberRecords } from '../models/anonymizationModel.js';
import { runTransaction } from '../models/database.js';
import { insertDeletedAccountTokens } from '../models/deletedAccountTokenModel.js';
import { notifyAccessChange } from '../models/feedModel.js';
import { findActiveAdminIds, findMember, lockMember, updateMember } from '../models/memberModel.js';
import { lockOrganization } from '../models/organizationModel.js';
import { markOrganizationDeleted } from '../models/purgeModel.js';
import { deleteUser } from '../models/userModel.js';
import { createSessionEndedError } from './sessions.js';

function createSuccessorError(message) {
  return createValidationError([{ path: 'successor_member_id', message }]);
}

function validateDeletionOptions(member, { successorId, includesOrganization }) {
  if ((successorId || includesOrganization) && member.role !== MEMBER_ROLE.ADMIN) {
    throw new ApiError(
      403,
      'forbidden',
      `delete_organization and successor_member_id require role "admin", received "${member.role}"`,
    );
  }
  if (successorId && includesOrganization) {
    throw createSuccessorError('Choose a new administrator or delete the organization, not both');
  }
}

async function isSoleAdmin(client, member) {
  const adminIds = await findActiveAdminIds(client, { orgId: member.org_id });
  return adminIds.length === 1 && adminIds[0] === member.id;
}

async function promoteSuccessor(client, member, successorId) {
  const successorKey = { orgId: member.org_id, memberId: successorId };
  const successor = await findMember(client, successorKey);
  if (!successor?.active || successor.id === member.id) {
    throw createSuccessorError('Choose another active member of your organization');
  }
  await updateMember(client, { ...successorKey, role: MEMBER_ROLE.ADMIN });
}

async function deleteMemberAccount(client, member, successorId) {
  if (successorId) {
    await promoteSuccessor(client, member, successorId);
  }
  if (await isSoleAdmin(client, member)) {
    throw new ApiError(
      409,
      'last_admin',
      'The only active administrator must send successor_member_id or delete_organization',
    );
  }
  await anonymizeMemberRecords(client, { memberId: member.id });
  await insertDeletedAccountTokens(client, { orgId: member.org_id, memberId: member.id });
  await deleteUser(client, { userId: member.user_id });
}

async function deleteOrganizationAccounts(client, member) {
  if (!(await isSoleAdmin(client, member))) {
    throw new ApiError(
      409,
      'not_sole_admin',
      'delete_organization requires that the caller is the only active administrator',
    );
  }
  await insertDeletedAccountTokens(client, { orgId: member.org_id });
  await markOrganizationDeleted(client, { orgId: member.org_id });
}

/** Deletes a member's account, or with includesOrganization all accounts of the organization. */
export function deleteAccount(pool, { orgId, memberId, successorId, includesOrganization }) {
  return runTransaction(pool, async (client) => {
    await lockOrganization(client, { orgId });
    const member = await lockMember(client, { memberId });
    if (!member) {
      throw createSessionEndedError();
    }
    validateDeletionOptions(member, { successorId, includesOrganization });

    if (includesOrganization) {
      await deleteOrganizationAccounts(client, member);
    } else {
      await deleteMemberAccount(client, member, successorId);
    }
    await notifyAccessChange(client, { orgId });
  });
}
