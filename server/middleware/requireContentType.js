import ApiError from '../ApiError.js';

/** Answers 415 when the request declares a Content-Type other than expectedType. */
export default function requireContentType(expectedType) {
  return (request, response, next) => {
    const contentType = request.get('Content-Type');
    if (contentType && request.is(expectedType) === false) {
      throw new ApiError(
        415,
        'unsupported_media_type',
        `Content-Type must be ${expectedType}, received "${contentType}"`,
      );
    }
    next();
  };
}
