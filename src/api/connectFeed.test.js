import { FEED_CONNECT_TIMEOUT_MS, FEED_IDLE_TIMEOUT_MS } from '../config/timeouts';
import connectFeed from './connectFeed';

beforeEach(() => {
  jest.useFakeTimers();
  // Makes each retry delay its maximum.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function startFeed(getValidAccessToken = async () => 'token') {
  const sockets = [];
  const httpClient = { getUri: ({ url }) => `https://api.example.test${url}`, getValidAccessToken };
  const listeners = { onOpen: jest.fn(), onEvent: jest.fn(), onClose: jest.fn() };

  function openSocket(url) {
    sockets.push({ url, createdAtMs: Date.now(), close: jest.fn() });
    return sockets.at(-1);
  }

  const disconnectFeed = connectFeed(httpClient, { openSocket, ...listeners });
  return { sockets, disconnectFeed, ...listeners };
}

async function startHandshake() {
  const feed = startFeed();
  await jest.advanceTimersByTimeAsync(0);
  return feed;
}

test('uses wss for an https API', async () => {
  const { sockets } = await startHandshake();

  expect(sockets[0].url).toBe('wss://api.example.test/feed');
});

test('doubles the retry delay after each failed attempt', async () => {
  const { sockets } = await startHandshake();

  for (let attemptIndex = 0; attemptIndex < 3; attemptIndex += 1) {
    sockets[attemptIndex].onclose({ code: 1006 });
    await jest.advanceTimersToNextTimerAsync();
  }

  const offsetsMs = sockets.map((socket) => socket.createdAtMs - sockets[0].createdAtMs);
  expect(offsetsMs).toEqual([0, 1000, 3000, 7000]);
});

test('retries when no access token is available', async () => {
  const { sockets } = startFeed(
    jest.fn().mockRejectedValueOnce(new Error('Network Error')).mockResolvedValue('token'),
  );

  await jest.advanceTimersByTimeAsync(1000);

  expect(sockets).toHaveLength(1);
});

test('calls onClose for a half-open socket whose replacement does not open', async () => {
  const { sockets, onClose } = await startHandshake();
  sockets[0].onopen();

  await jest.advanceTimersByTimeAsync(FEED_IDLE_TIMEOUT_MS + FEED_CONNECT_TIMEOUT_MS);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('replaces an idle socket without calling onClose', async () => {
  const { sockets, onClose } = await startHandshake();
  sockets[0].onopen();

  await jest.advanceTimersByTimeAsync(FEED_IDLE_TIMEOUT_MS);
  sockets[1].onopen();

  expect(sockets[0].close).toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});

test('keeps a socket that receives events', async () => {
  const { sockets } = await startHandshake();
  sockets[0].onopen();

  await jest.advanceTimersByTimeAsync(FEED_IDLE_TIMEOUT_MS - 1);
  sockets[0].onmessage({ data: '{"id":"1"}' });
  await jest.advanceTimersByTimeAsync(FEED_IDLE_TIMEOUT_MS - 1);

  expect(sockets).toHaveLength(1);
});

test('opens no socket when disconnected while it waits for the token', async () => {
  const { sockets, disconnectFeed } = startFeed();

  disconnectFeed();
  await jest.runAllTimersAsync();

  expect(sockets).toHaveLength(0);
});

test('closes a socket again when its handshake completes after the disconnect', async () => {
  const { sockets, disconnectFeed } = await startHandshake();

  disconnectFeed();
  sockets[0].onopen();

  expect(sockets[0].close).toHaveBeenCalledTimes(2);
});
