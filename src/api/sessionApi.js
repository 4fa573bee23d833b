import { ConnectionError } from './errors';

async function requestSession(httpClient, path, body) {
  const session = await httpClient.post(path, body);
  if (!session.access_token) {
    throw new ConnectionError(`${path} returned a body without access_token`);
  }
  return session;
}

export function logIn(httpClient, credentials) {
  return requestSession(httpClient, '/auth/login', credentials);
}

export function registerOrganization(httpClient, registration) {
  return requestSession(httpClient, '/auth/register-org', registration);
}

export function joinOrganization(httpClient, registration) {
  return requestSession(httpClient, '/auth/join', registration);
}

export function refreshSession(httpClient, refreshToken) {
  return requestSession(httpClient, '/auth/refresh', { refresh_token: refreshToken });
}

export function createAuthorizationHeaders(accessToken) {
  return { Authorization: `Bearer ${accessToken}` };
}

/** Refreshes first, because /auth/logout refuses an expired access token. */
export async function revokeSession(httpClient, refreshToken) {
  const { access_token } = await refreshSession(httpClient, refreshToken);
  await httpClient.post('/auth/logout', {}, { headers: createAuthorizationHeaders(access_token) });
}

export async function getAccount(httpClient) {
  const account = await httpClient.get('/me');
  if (!account.member) {
    throw new ConnectionError('/me returned a body without member');
  }
  return account;
}
