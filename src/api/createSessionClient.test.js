import createSessionClient from './createSessionClient';
import { ApiError, ConnectionError } from './errors';

let publicHttpClient;
let onSessionRefreshed;
let onSessionRejected;

function createClient(accessToken) {
  return createSessionClient({
    publicHttpClient,
    accessToken,
    refreshToken: 'refresh-token',
    onSessionRefreshed,
    onSessionRejected,
  });
}

beforeEach(() => {
  onSessionRefreshed = jest.fn();
  onSessionRejected = jest.fn();
  publicHttpClient = {
    post: jest.fn(async () => ({ access_token: 'valid-token' })),
    async request({ headers }) {
      if (headers.Authorization !== 'Bearer valid-token') {
        throw new ApiError(401, { code: 'token_expired' });
      }
      return { items: [] };
    },
  };
});

test('repeats a request with a new token after status 401', async () => {
  await expect(createClient('expired-token').get('/vehicles')).resolves.toEqual({ items: [] });
});

test('shares one refresh between concurrent requests', async () => {
  const client = createClient('expired-token');

  await Promise.all([client.get('/vehicles'), client.get('/templates'), client.get('/defects')]);

  expect(publicHttpClient.post).toHaveBeenCalledTimes(1);
});

test('ends the session when the API rejects the refresh token', async () => {
  publicHttpClient.post.mockRejectedValue(new ApiError(401, { code: 'token_invalid' }));

  await expect(createClient().get('/vehicles')).rejects.toThrow(ApiError);

  expect(onSessionRejected).toHaveBeenCalledTimes(1);
});

test('keeps the session when the refresh cannot reach the API', async () => {
  publicHttpClient.post.mockRejectedValue(new ConnectionError('Network Error'));

  await expect(createClient().get('/vehicles')).rejects.toThrow(ConnectionError);

  expect(onSessionRejected).not.toHaveBeenCalled();
});

test('sends no request after close', async () => {
  const client = createClient('valid-token');

  client.close();

  await expect(client.get('/vehicles')).rejects.toThrow('The session client is closed');
});

test('ignores a refresh response that arrives after close', async () => {
  const client = createClient();
  const refresh = client.refreshAccessToken();

  client.close();

  await expect(refresh).rejects.toThrow(ConnectionError);
  expect(onSessionRefreshed).not.toHaveBeenCalled();
});

test('ignores a refresh rejection that arrives after close', async () => {
  publicHttpClient.post.mockRejectedValue(new ApiError(401, { code: 'token_invalid' }));
  const client = createClient();
  const refresh = client.refreshAccessToken();

  client.close();

  await expect(refresh).rejects.toThrow(ConnectionError);
  expect(onSessionRejected).not.toHaveBeenCalled();
});
