import { once } from 'node:events';
import http from 'node:http';
import createHttpClient from './createHttpClient';
import { ConnectionError } from './errors';

async function requestFromServer(status, bodyText) {
  const server = http.createServer((_request, response) =>
    response.writeHead(status, { connection: 'close' }).end(bodyText),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  try {
    return await createHttpClient(`http://127.0.0.1:${server.address().port}`).get('/', {
      proxy: false,
    });
  } finally {
    server.close();
  }
}

test('rejects with the status, code and field errors of an API error', async () => {
  const fieldErrors = [{ path: 'odometer', message: 'Check the mileage' }];
  const bodyText = JSON.stringify({
    error: { code: 'validation_failed', field_errors: fieldErrors },
  });

  await expect(requestFromServer(422, bodyText)).rejects.toMatchObject({
    status: 422,
    code: 'validation_failed',
    fieldErrors,
  });
});

test.each([
  [200, '<html>Guest Wi-Fi</html>'],
  [200, ''],
  [400, '{"error":"blocked"}'],
  [401, 'Proxy login required'],
  [413, '<html>Request Entity Too Large</html>'],
])('treats status %i with the body %j as a connection error', async (status, bodyText) => {
  await expect(requestFromServer(status, bodyText)).rejects.toThrow(ConnectionError);
});
