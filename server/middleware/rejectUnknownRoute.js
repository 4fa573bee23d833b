import ApiError from '../ApiError.js';

export default function rejectUnknownRoute(request) {
  throw new ApiError(404, 'not_found', `No route matches ${request.method} ${request.path}`);
}
