/** Keeps responses out of the HTTP cache of a proxy or a shared phone. */
export default function disableCaching(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}
