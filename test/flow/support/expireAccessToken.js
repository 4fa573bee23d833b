import { shiftClock } from './clock';
import { interceptRequests } from './fakes/http';
import { respondWith } from './requestHandlers';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60 * 1000;

const respondWithExpiredToken = respondWith(401, {
  error: { code: 'token_expired', message: 'access_token expired' },
});

/**
 * Shifts the phone's clock past the lifetime of its access token, and answers requests that carry
 * a token with 401 until the app refreshes its session.
 */
export function expireAccessToken() {
  shiftClock(ACCESS_TOKEN_LIFETIME_MS);
  const interceptor = interceptRequests('*', (forwardRequest, { url, headers }) => {
    if (url.endsWith('/auth/refresh')) {
      interceptor.remove();
    }
    const hasToken = Object.keys(headers ?? {}).some((name) => /^authorization$/i.test(name));
    return hasToken ? respondWithExpiredToken() : forwardRequest();
  });
}
