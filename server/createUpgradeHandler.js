import { ServerResponse } from 'node:http';

/**
 * Returns a listener for an HTTP server's 'upgrade' event that passes the request to app. A
 * WebSocket handshake then has the same HTTPS check, authentication and errors as any request.
 */
export default function createUpgradeHandler(app) {
  return (request, socket, head) => {
    // Node removes its own 'error' listener from the socket before it emits 'upgrade'.
    socket.on('error', () => socket.destroy());

    const response = new ServerResponse(request);
    try {
      response.assignSocket(socket);
    } catch {
      // The handshake was pipelined behind a request whose response still uses the socket.
      socket.destroy();
      return;
    }
    response.setHeader('Connection', 'close');
    response.on('finish', () => socket.destroySoon());

    request.upgradeHead = head;
    app(request, response);
  };
}
