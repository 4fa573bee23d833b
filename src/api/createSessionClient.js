import { ACCESS_TOKEN_REFRESH_INTERVAL_MS } from '../config/timeouts';
import { ConnectionError } from './errors';
import { createAuthorizationHeaders, refreshSession } from './sessionApi';

/**
 * Returns an HTTP client that authenticates as one session, so a request can never use the token
 * of a member who signs in later. Without accessToken, the first request refreshes the session.
 */
export default function createSessionClient({
  publicHttpClient,
  accessToken: initialAccessToken,
  refreshToken,
  onSessionRefreshed,
  onSessionRejected,
}) {
  const abortController = new AbortController();
  let accessToken = initialAccessToken;
  let accessTokenReceivedAtMs = Date.now();
  let pendingRefresh = null;

  function throwIfClosed() {
    if (abortController.signal.aborted) {
      throw new ConnectionError('The session client is closed');
    }
  }

  async function requestAccessToken() {
    try {
      const session = await refreshSession(publicHttpClient, refreshToken);
      throwIfClosed();
      accessToken = session.access_token;
      accessTokenReceivedAtMs = Date.now();
      onSessionRefreshed(session);
      return accessToken;
    } catch (error) {
      throwIfClosed();
      if (error.status === 401) {
        onSessionRejected(error);
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  function refreshAccessToken() {
    pendingRefresh ??= requestAccessToken();
    return pendingRefresh;
  }

  async function getValidAccessToken() {
    throwIfClosed();
    const tokenAgeMs = Date.now() - accessTokenReceivedAtMs;
    const isTokenValid =
      accessToken && tokenAgeMs >= 0 && tokenAgeMs < ACCESS_TOKEN_REFRESH_INTERVAL_MS;
    return isTokenValid ? accessToken : refreshAccessToken();
  }

  function sendWithToken(config, token) {
    return publicHttpClient.request({
      ...config,
      headers: { ...config.headers, ...createAuthorizationHeaders(token) },
      signal: abortController.signal,
    });
  }

  async function sendRequest(config) {
    const token = await getValidAccessToken();
    try {
      return await sendWithToken(config, token);
    } catch (error) {
      if (error.status !== 401 && error.status !== 403) {
        throw error;
      }
      // The refresh renews an expired token, reports a changed role, or ends a revoked session.
      return sendWithToken(config, await refreshAccessToken());
    }
  }

  return {
    get: (url, config) => sendRequest({ ...config, method: 'get', url }),
    post: (url, data, config) => sendRequest({ ...config, method: 'post', url, data }),
    patch: (url, data, config) => sendRequest({ ...config, method: 'patch', url, data }),
    delete: (url, config) => sendRequest({ ...config, method: 'delete', url }),
    getUri: (config) => publicHttpClient.getUri(config),
    getValidAccessToken,
    refreshAccessToken,
    close: () => abortController.abort(),
  };
}
