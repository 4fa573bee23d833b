import ApiError from '../ApiError.js';

// A load balancer sends its health check to the instance directly, over plain HTTP.
const EXEMPT_PATH = '/health';

export default function requireHttps(request, response, next) {
  if (!request.secure && request.path !== EXEMPT_PATH) {
    throw new ApiError(
      403,
      'https_required',
      'A request must use HTTPS, or come from a trusted proxy with X-Forwarded-Proto: https',
    );
  }
  next();
}
