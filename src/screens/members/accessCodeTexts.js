import { ACCESS_CODE_LENGTH } from '@rigwalk/common';
import { formatDate, formatDateTime } from '../../utils/dateFormats';

/** Returns "ABCD-2345". The API ignores the hyphen. */
export function formatAccessCode(code) {
  const middleIndex = ACCESS_CODE_LENGTH / 2;
  return `${code.slice(0, middleIndex)}-${code.slice(middleIndex)}`;
}

export function formatExpiry(expiresAt) {
  return `Expires ${formatDateTime(expiresAt)}`;
}

export function createInviteMessage({ code, expires_at }, organization) {
  return [
    `Your invite code for ${organization.name} is ${formatAccessCode(code)}`,
    'Open the Rigwalk app and tap "Join with invite code".',
    `The code works once and expires on ${formatDate(expires_at)}.`,
  ].join('\n');
}

export function createResetMessage({ reset_code, expires_at }, member) {
  return [
    `Your reset code for ${member.email} is ${formatAccessCode(reset_code)}`,
    'Open the Rigwalk app and tap "Forgot password?".',
    `The code works once and expires on ${formatDateTime(expires_at)}.`,
  ].join('\n');
}
