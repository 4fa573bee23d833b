import { FEED_CONNECT_TIMEOUT_MS, FEED_IDLE_TIMEOUT_MS } from '../config/timeouts';
import getRetryDelayMs from '../utils/getRetryDelayMs';

// The server's close code for an expired token and for a member who lost access.
const POLICY_VIOLATION_CLOSE_CODE = 1008;

function closeSocket(socket) {
  // Android ignores close() during the handshake, so a socket that opens later is closed again.
  socket.onopen = () => socket.close();
  socket.onmessage = null;
  socket.onclose = null;
  socket.close();
}

/**
 * Keeps one socket to /feed open, and returns the function that disconnects. onOpen runs for every
 * new socket, and onClose for every lost socket and failed attempt.
 */
export default function connectFeed(httpClient, { openSocket, onOpen, onEvent, onClose }) {
  const url = httpClient.getUri({ url: '/feed' }).replace(/^http/, 'ws');
  let socket = null;
  let timeoutId;
  let retryCount = 0;
  let isDisconnected = false;

  function replaceTimeout(callback, delayMs) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(callback, delayMs);
  }

  function discardSocket() {
    if (socket) {
      closeSocket(socket);
      socket = null;
    }
  }

  function scheduleRetry() {
    discardSocket();
    replaceTimeout(connectSocket, getRetryDelayMs(retryCount));
    retryCount += 1;
    onClose();
  }

  // JavaScript cannot see the server's pings, so a half-open socket looks like an idle one.
  // Replacing an idle socket tells them apart.
  function restartIdleTimeout() {
    replaceTimeout(connectSocket, FEED_IDLE_TIMEOUT_MS);
  }

  function handleOpen() {
    retryCount = 0;
    restartIdleTimeout();
    onOpen();
  }

  function handleMessage({ data }) {
    restartIdleTimeout();
    onEvent(JSON.parse(data));
  }

  function handleClose({ code }) {
    scheduleRetry();
    if (code === POLICY_VIOLATION_CLOSE_CODE) {
      // The refresh renews the token, reports a changed role or ends the session. After a network
      // failure, the scheduled retry continues.
      httpClient.refreshAccessToken().catch(() => {});
    }
  }

  async function connectSocket() {
    discardSocket();
    const accessToken = await httpClient.getValidAccessToken().catch(() => null);
    if (isDisconnected) {
      return;
    }
    if (!accessToken) {
      scheduleRetry();
      return;
    }
    socket = openSocket(url, accessToken);
    socket.onopen = handleOpen;
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    replaceTimeout(scheduleRetry, FEED_CONNECT_TIMEOUT_MS);
  }

  connectSocket();

  return function disconnectFeed() {
    isDisconnected = true;
    clearTimeout(timeoutId);
    discardSocket();
  };
}
