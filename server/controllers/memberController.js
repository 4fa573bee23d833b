import { createNotFoundError } from '../ApiError.js';
import { findMember, findMemberPage } from '../models/memberModel.js';
import { changeMemberAccess } from '../services/memberAccess.js';
import { issueResetCode } from '../services/passwords.js';

export async function listMembers(request, response) {
  const page = await findMemberPage(request.app.locals.pool, {
    orgId: request.member.org_id,
    ...request.validated.query,
  });
  response.json(page);
}

export async function updateMemberAccess(request, response) {
  const member = await changeMemberAccess(request.app.locals.pool, {
    orgId: request.member.org_id,
    memberId: request.validated.params.id,
    ...request.validated.body,
  });
  response.json(member);
}

export async function createResetCode(request, response) {
  const { pool } = request.app.locals;
  const memberId = request.validated.params.id;

  const member = await findMember(pool, { orgId: request.member.org_id, memberId });
  if (!member) {
    throw createNotFoundError('member', memberId);
  }
  response.status(201).json(await issueResetCode(pool, { userId: member.user_id }));
}
