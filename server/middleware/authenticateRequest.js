import ApiError from '../ApiError.js';
import { createSessionEndedError, requireActiveMember } from '../services/sessions.js';
import { verifyAccessToken } from '../services/tokens.js';

const BEARER_HEADER_PATTERN = /^Bearer +(\S+)$/i;

function getBearerToken(request) {
  const match = request.headers.authorization?.match(BEARER_HEADER_PATTERN);
  if (!match) {
    throw new ApiError(401, 'token_invalid', 'Authorization must be "Bearer <access_token>"');
  }
  return match[1];
}

/**
 * Sets request.member, request.organization and request.accessToken. The member is read from the
 * database on every request, so a sign-out, deactivation or role change applies at once.
 */
export default async function authenticateRequest(request, response, next) {
  const { findSessionContext, secretKey } = request.app.locals;
  const accessToken = verifyAccessToken(secretKey, getBearerToken(request));

  const context = await findSessionContext(accessToken.sessionId);
  if (!context) {
    throw createSessionEndedError();
  }
  requireActiveMember(context.member);

  request.accessToken = accessToken;
  request.member = context.member;
  request.organization = context.organization;
  next();
}
