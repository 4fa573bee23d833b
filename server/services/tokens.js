import { createHash, randomBytes, randomInt } from 'node:crypto';
import { ACCESS_CODE_LENGTH } from '@rigwalk/common';
import jwt from 'jsonwebtoken';
import ApiError from '../ApiError.js';

const ACCESS_TOKEN_ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const REFRESH_TOKEN_BYTE_COUNT = 32;
// Without 0, O, 1 and I, which are easy to misread.
const ACCESS_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export function signAccessToken(secretKey, { sessionId, member }) {
  return jwt.sign(
    { session_id: sessionId, user_id: member.user_id, role: member.role },
    secretKey,
    {
      algorithm: ACCESS_TOKEN_ALGORITHM,
      expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
    },
  );
}

/** Returns `{ sessionId, expiresAtMs }`, or throws a 401 error. */
export function verifyAccessToken(secretKey, accessToken) {
  try {
    const claims = jwt.verify(accessToken, secretKey, { algorithms: [ACCESS_TOKEN_ALGORITHM] });
    return { sessionId: claims.session_id, expiresAtMs: claims.exp * 1000 };
  } catch (error) {
    if (error instanceof jwt.TokenExpiredError) {
      const expiredAt = error.expiredAt.toISOString();
      throw new ApiError(401, 'token_expired', `access_token expired at ${expiredAt}`);
    }
    throw new ApiError(401, 'token_invalid', 'access_token is malformed or has a wrong signature');
  }
}

export function generateRefreshToken() {
  return randomBytes(REFRESH_TOKEN_BYTE_COUNT).toString('base64url');
}

// A fast hash is sufficient for a token of 256 random bits.
export function hashRefreshToken(refreshToken) {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

/** Returns a random invite code or reset code. */
export function generateAccessCode() {
  return Array.from(
    { length: ACCESS_CODE_LENGTH },
    () => ACCESS_CODE_ALPHABET[randomInt(ACCESS_CODE_ALPHABET.length)],
  ).join('');
}
