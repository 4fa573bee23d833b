/** Logs the route pattern instead of the URL, which can contain an invite code or a name. */
export default function logRequest(request, response, next) {
  const { logger } = request.app.locals;
  const startTimeMs = performance.now();

  response.on('close', () => {
    logger.info(
      {
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        duration_ms: Math.round(performance.now() - startTimeMs),
      },
      response.writableEnded ? 'Request completed' : 'Request aborted',
    );
  });
  next();
}
