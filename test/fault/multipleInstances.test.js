// The instances are separate processes, so they share nothing but the database.

import { startServerProcess } from '../support/serverProcess.js';
import {
  createProxyHeaders,
  createSessionClient,
  createTestMember,
  createTestOrganization,
  patchMember,
  postLogin,
} from '../support/testClients.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { openTestFeed } from '../support/testFeed.js';

const servers = [];
let adminClient;

beforeAll(async () => {
  const databaseUrl = await createTestDatabase();
  servers.push(await startServerProcess(databaseUrl));
  servers.push(await startServerProcess(databaseUrl));
  adminClient = await createTestOrganization(servers[0]);
});

afterAll(() => Promise.all(servers.map((server) => server.stop())));

test("a deactivation on one instance closes the member's socket on the other", async () => {
  const memberClient = await createTestMember(adminClient, { role: 'admin' });
  const feed = await openTestFeed(createSessionClient(servers[1], memberClient.session));

  await patchMember(adminClient, memberClient, { active: false }).expect(200);

  expect(await feed.closed).toEqual({ code: 1008, reason: 'access_revoked' });
});

test('five failed sign-ins on each instance reach the limit of ten', async () => {
  const proxyHeaders = createProxyHeaders();
  const wrongCredentials = { ...adminClient.credentials, password: 'wrong-password' };
  for (let index = 0; index < 10; index += 1) {
    await postLogin(servers[index % 2], wrongCredentials)
      .set(proxyHeaders)
      .expect(401);
  }

  const response = await postLogin(servers[0], adminClient.credentials).set(proxyHeaders);

  expect(response.status).toBe(429);
});
