import ApiError, { createValidationError } from '../ApiError.js';
import {
  isDatabaseUnavailable,
  isForeignKeyViolation,
  isUniqueViolation,
} from '../models/databaseErrors.js';

const DATABASE_RETRY_AFTER_SECONDS = 1;

// The statuses that Express's router and body parsers set on their errors.
const REQUEST_ERROR_CODES = {
  400: 'malformed_request',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

function createReusedDefectIdError() {
  return createValidationError([
    { path: 'item_results', message: 'A defect in this report belongs to another report' },
  ]);
}

const UNIQUE_CONSTRAINT_ERROR_FACTORIES = {
  users_email_unique: () =>
    new ApiError(409, 'email_in_use', 'Another account has this email', {
      fieldErrors: [{ path: 'email', message: 'This e-mail address already has an account' }],
    }),
  vehicles_unit_number_unique: () =>
    new ApiError(409, 'unit_number_in_use', 'Another vehicle has this unit_number', {
      fieldErrors: [
        { path: 'unit_number', message: 'An active or archived vehicle has this unit number' },
      ],
    }),
  defects_pkey: createReusedDefectIdError,
  defect_occurrences_pkey: createReusedDefectIdError,
};

function translateError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.status in REQUEST_ERROR_CODES) {
    const message = error.limit ? `The body must be at most ${error.limit} bytes` : error.message;
    return new ApiError(error.status, REQUEST_ERROR_CODES[error.status], message);
  }
  if (isUniqueViolation(error) && error.constraint in UNIQUE_CONSTRAINT_ERROR_FACTORIES) {
    return UNIQUE_CONSTRAINT_ERROR_FACTORIES[error.constraint]();
  }
  // Handlers check references before they write, so only a concurrent deletion causes this.
  if (isForeignKeyViolation(error)) {
    return new ApiError(
      409,
      'record_deleted',
      'A referenced record was deleted during the request',
    );
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, 'service_unavailable', 'The database is unavailable', {
      retryAfterSeconds: DATABASE_RETRY_AFTER_SECONDS,
    });
  }
  return new ApiError(500, 'internal_error', 'Unexpected server error');
}

// eslint-disable-next-line no-unused-vars -- Express identifies an error handler by its four parameters.
export default function handleError(error, request, response, next) {
  const { status, code, reason, message, fieldErrors, retryAfterSeconds } = translateError(error);

  if (status >= 500) {
    const level = status === 500 ? 'error' : 'warn';
    request.app.locals.logger[level]({ err: error, route: request.route?.path }, 'Request failed');
  }
  if (response.headersSent) {
    // Ending the response normally would make a partial body look complete.
    response.destroy();
    return;
  }
  if (retryAfterSeconds) {
    response.set('Retry-After', retryAfterSeconds);
  }
  // A download handler can fail after it has set the headers of its file.
  response.removeHeader('Content-Disposition');
  response
    .status(status)
    .type('json')
    .json({ error: { code, reason, message, field_errors: fieldErrors } });
}
