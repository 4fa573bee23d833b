const MESSAGES_BY_CODE = {
  account_deleted: 'Your account has been deleted.',
  connection_failed: "Can't reach Rigwalk. Check your connection and try again.",
  forbidden: 'Only an administrator can do this.',
  invalid_credentials: 'Wrong e-mail or password.',
  last_admin: 'Your organization needs at least one active administrator.',
  member_deactivated: 'Your account has been deactivated. Ask your administrator to reactivate it.',
  no_inspections: 'No inspections in this range',
  not_found: 'This record is no longer available.',
  token_expired: 'Your session has ended. Sign in again.',
  token_invalid: 'Your session has ended. Sign in again.',
};

const MESSAGES_BY_STATUS = {
  413: 'This is too large to send.',
  429: 'Too many attempts. Wait a few minutes and try again.',
  503: 'Rigwalk is unavailable right now. Try again in a moment.',
};

export const STORAGE_FAILURE_MESSAGE =
  "Couldn't save on this phone. Free up some storage and try again.";

const DEFAULT_MESSAGE = 'Something went wrong. Try again.';

function joinFieldMessages(fieldErrors = []) {
  return [...new Set(fieldErrors.map((fieldError) => fieldError.message))].join('\n');
}

/** Returns any error in the user's words. messagesByCode overrides the wording of single codes. */
export function getErrorMessage(error, messagesByCode = {}) {
  return (
    messagesByCode[error.code] ||
    MESSAGES_BY_CODE[error.code] ||
    joinFieldMessages(error.fieldErrors) ||
    MESSAGES_BY_STATUS[error.status] ||
    DEFAULT_MESSAGE
  );
}
