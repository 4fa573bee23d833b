import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { startServerProcess } from '../support/serverProcess.js';
import { createAnonymousClient } from '../support/testClients.js';
import { createTestDatabase } from '../support/testDatabase.js';

const DEFAULT_DATABASE_PORT = 5432;

const proxySockets = [];
let proxy;
let server;

beforeAll(async () => {
  const databaseUrl = new URL(await createTestDatabase());
  const { hostname, port } = databaseUrl;
  proxy = net.createServer((socket) => {
    proxySockets.push(socket);
    pipeline(socket, net.connect(port || DEFAULT_DATABASE_PORT, hostname), socket, () => {});
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  databaseUrl.host = `127.0.0.1:${proxy.address().port}`;
  server = await startServerProcess(databaseUrl.href);
});

afterAll(async () => {
  await server.stop();
  proxySockets.forEach((socket) => socket.destroy());
  proxy.close();
});

test('GET /health returns 503 when an open database connection stops answering', async () => {
  const client = createAnonymousClient(server);
  await client.get('/health').expect(200);
  proxySockets.forEach((socket) => socket.unpipe());

  const response = await client.get('/health');

  expect(response.status).toBe(503);
});
