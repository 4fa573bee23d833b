// Replaces WebSocketModule, the native module under React Native's WebSocket.

import { DeviceEventEmitter, NativeModules } from 'react-native';
import NodeWebSocket from 'ws';
import { createNativeMethod } from './appProcess';
import { CONNECTIVITY_EVENT, isOnline } from './connectivity';
import { createUpstreamRequest } from './tlsProxy';

const socketsById = new Map();
let isBlocked = false;

function destroySocket(id) {
  const socket = socketsById.get(id);
  socketsById.delete(id);
  // terminate() emits an error when the handshake is incomplete.
  socket
    ?.removeAllListeners()
    .on('error', () => {})
    .terminate();
}

function failSocket(id, message) {
  destroySocket(id);
  DeviceEventEmitter.emit('websocketFailed', { id, message });
}

function failAllSockets() {
  [...socketsById.keys()].forEach((id) => failSocket(id, 'Socket is not connected'));
}

function connectSocket(url, _protocols, { headers }, id) {
  if (isBlocked || !isOnline()) {
    failSocket(id, 'Network is unreachable');
    return;
  }
  const upstreamRequest = createUpstreamRequest({ url, headers });
  const socket = new NodeWebSocket(upstreamRequest.url, { headers: upstreamRequest.headers });
  socketsById.set(id, socket);

  socket.on('open', () => DeviceEventEmitter.emit('websocketOpen', { id, protocol: '' }));
  socket.on('message', (data) => {
    DeviceEventEmitter.emit('websocketMessage', { id, type: 'text', data: data.toString() });
  });
  socket.on('error', (error) => failSocket(id, error.message));
  socket.on('close', (code, reason) => {
    socketsById.delete(id);
    DeviceEventEmitter.emit('websocketClosed', { id, code, reason: reason.toString() });
  });
}

export function installSockets() {
  Object.assign(NativeModules.WebSocketModule, {
    connect: createNativeMethod(connectSocket),
    close: createNativeMethod((code, reason, id) => socketsById.get(id)?.close(code, reason)),
  });

  DeviceEventEmitter.addListener(CONNECTIVITY_EVENT, ({ isConnected }) => {
    if (!isConnected) {
      failAllSockets();
    }
  });
}

/** Closes every connection without an event, as the end of the app's process does. */
export function destroySockets() {
  [...socketsById.keys()].forEach(destroySocket);
}

export function unblockSockets() {
  isBlocked = false;
}

/** Drops the open sockets and refuses new ones, while HTTP keeps working. */
export function blockSockets() {
  isBlocked = true;
  failAllSockets();
  return { unblock: unblockSockets };
}

export function getOpenSocketCount() {
  return [...socketsById.values()].filter((socket) => socket.readyState === socket.OPEN).length;
}
