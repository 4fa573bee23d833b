import { createNotFoundError } from '../ApiError.js';
import {
  deleteInviteCode,
  findOpenInviteCodePage,
  insertInviteCode,
} from '../models/inviteCodeModel.js';
import { generateAccessCode } from '../services/tokens.js';

export async function listInviteCodes(request, response) {
  const page = await findOpenInviteCodePage(request.app.locals.pool, {
    orgId: request.member.org_id,
    ...request.validated.query,
  });
  response.json(page);
}

export async function createInviteCode(request, response) {
  let inviteCode;
  // A generated code can collide with a stored one.
  while (!inviteCode) {
    inviteCode = await insertInviteCode(request.app.locals.pool, {
      code: generateAccessCode(),
      orgId: request.member.org_id,
      role: request.validated.body.role,
    });
  }
  response.status(201).json(inviteCode);
}

export async function revokeInviteCode(request, response) {
  const { code } = request.validated.params;

  const isDeleted = await deleteInviteCode(request.app.locals.pool, {
    orgId: request.member.org_id,
    code,
  });
  if (!isDeleted) {
    throw createNotFoundError('invite code', code);
  }
  response.status(204).end();
}
