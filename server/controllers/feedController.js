import ApiError from '../ApiError.js';

export function openFeed(request, response) {
  if (!request.upgradeHead) {
    response.set('Upgrade', 'websocket');
    throw new ApiError(426, 'upgrade_required', 'GET /feed must be a WebSocket handshake');
  }
  request.app.locals.feed.acceptUpgrade(request, {
    head: request.upgradeHead,
    orgId: request.member.org_id,
    accessToken: request.accessToken,
  });
  response.detachSocket(request.socket);
}
