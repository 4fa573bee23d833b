/** An error that the API reports as `{ error: { code, reason, message, field_errors } }`. */
export default class ApiError extends Error {
  constructor(status, code, message, { reason, fieldErrors, retryAfterSeconds } = {}) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.reason = reason;
    this.fieldErrors = fieldErrors;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function createNotFoundError(entityName, id) {
  return new ApiError(404, 'not_found', `No accessible ${entityName} has id ${id}`);
}

/** fieldErrors is `[{ path, message }]`, with each message in the user's words. */
export function createValidationError(fieldErrors) {
  const invalidPaths = new Set(fieldErrors.map((fieldError) => fieldError.path));
  return new ApiError(422, 'validation_failed', `Invalid fields: ${[...invalidPaths].join(', ')}`, {
    fieldErrors,
  });
}
