import { once } from 'node:events';
import WebSocket from 'ws';
import { createProxyHeaders } from './testClients.js';
import waitUntil from './waitUntil.js';

/**
 * Opens /feed with the session of client. A refused handshake rejects with its status in the
 * message. `closed` resolves to `{ code, reason }`. The socket closes when its instance stops.
 */
export async function openTestFeed(client, { headers, ...socketOptions } = {}) {
  const socket = new WebSocket(`${client.api.url}/feed`, {
    ...socketOptions,
    headers: {
      ...createProxyHeaders(),
      Authorization: `Bearer ${client.session.access_token}`,
      ...headers,
    },
  });
  const events = [];
  socket.on('message', (message) => events.push(JSON.parse(message)));
  const closed = new Promise((resolve) => {
    socket.on('close', (code, reason) => resolve({ code, reason: reason.toString() }));
  });
  await once(socket, 'open');

  async function waitForEvents(eventCount) {
    await waitUntil(() => events.length >= eventCount);
    return events;
  }

  return { socket, events, waitForEvents, closed };
}
