import { MEMBER_ROLE, STANDARD_TEMPLATES } from '@rigwalk/common';
import ApiError from '../ApiError.js';
import { runTransaction } from '../models/database.js';
import { redeemInviteCode } from '../models/inviteCodeModel.js';
import { insertMember } from '../models/memberModel.js';
import { insertOrganization } from '../models/organizationModel.js';
import { insertTemplate } from '../models/templateModel.js';
import { insertUser } from '../models/userModel.js';
import { hashSecret } from './secretHashes.js';
import { startSession } from './sessions.js';

export function createInvalidInviteCodeError() {
  return new ApiError(404, 'not_found', 'invite_code is unknown, used or expired', {
    fieldErrors: [{ path: 'invite_code', message: 'Invite code not valid' }],
  });
}

/** Creates an organization with its administrator and templates, and returns a session. */
export async function createOrganizationAccount(pool, secretKey, fields) {
  const passwordHash = await hashSecret(fields.password);

  return runTransaction(pool, async (client) => {
    const user = await insertUser(client, { email: fields.email, passwordHash });
    const orgId = await insertOrganization(client, {
      name: fields.org_name,
      timeZone: fields.time_zone,
    });
    await insertMember(client, {
      orgId,
      userId: user.id,
      displayName: fields.display_name,
      role: MEMBER_ROLE.ADMIN,
    });
    for (const template of STANDARD_TEMPLATES) {
      await insertTemplate(client, { orgId, ...template });
    }
    return startSession(client, secretKey, user);
  });
}

/** Creates a member with the organization and role of inviteCode, and returns a session. */
export async function createInvitedAccount(pool, secretKey, { inviteCode, ...fields }) {
  const passwordHash = await hashSecret(fields.password);

  return runTransaction(pool, async (client) => {
    const user = await insertUser(client, { email: fields.email, passwordHash });
    const memberId = await insertMember(client, {
      orgId: inviteCode.org_id,
      userId: user.id,
      displayName: fields.display_name,
      role: inviteCode.role,
    });
    if (!(await redeemInviteCode(client, { code: inviteCode.code, memberId }))) {
      throw createInvalidInviteCodeError();
    }
    return startSession(client, secretKey, user);
  });
}
