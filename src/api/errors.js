/** A response in the API's own error format. */
export class ApiError extends Error {
  constructor(status, { code, reason, message, field_errors = [] }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    // reason, when the API sends it, is a more specific code.
    this.code = reason ?? code;
    this.fieldErrors = field_errors;
  }
}

/** No response, or a response from something other than the API, such as a captive portal. */
export class ConnectionError extends Error {
  constructor(message) {
    super(message);
    this.name = 'ConnectionError';
    this.code = 'connection_failed';
  }
}
