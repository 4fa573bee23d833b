import { once } from 'node:events';
import net from 'node:net';
import jwt from 'jsonwebtoken';
import { PING_INTERVAL_MS } from '../../server/services/feed.js';
import {
  setUpSecondInstance,
  setUpTestApi,
  startTestInstance,
  TEST_JWT_SECRET,
} from '../support/testApi.js';
import {
  createSecondSession,
  createSessionClient,
  createTestMember,
  createTestOrganization,
  patchMember,
  requestAccountDeletion,
  TEST_PASSWORD,
} from '../support/testClients.js';
import { openTestFeed } from '../support/testFeed.js';
import { createTestVehicle, submitInspection } from '../support/testRecords.js';

const ACCESS_REVOKED = { code: 1008, reason: 'access_revoked' };

const api = setUpTestApi();
const secondApi = setUpSecondInstance(api);
let adminClient;

beforeEach(async () => {
  adminClient = await createTestOrganization(api);
});

function openAdminFeed(instance, socketOptions) {
  return openTestFeed(createSessionClient(instance, adminClient.session), socketOptions);
}

async function submitCleanInspection(client) {
  const vehicle = await createTestVehicle(client);
  return submitInspection(client, { vehicle_id: vehicle.id });
}

describe('handshake', () => {
  test('returns 401 without a valid token', async () => {
    await expect(openAdminFeed(api, { headers: { Authorization: '' } })).rejects.toThrow('401');
  });

  test('returns 403 when it was not forwarded as HTTPS', async () => {
    const headers = { 'X-Forwarded-Proto': 'http' };

    await expect(openAdminFeed(api, { headers })).rejects.toThrow('403');
  });

  test('returns 403 for a driver', async () => {
    const driverClient = await createTestMember(adminClient);

    await expect(openTestFeed(driverClient)).rejects.toThrow('403');
  });

  test('returns 404 on another path', async () => {
    const response = await adminClient
      .get('/me')
      .set({ Connection: 'Upgrade', Upgrade: 'websocket' });

    expect(response.status).toBe(404);
    expect(response.body.error.code).toBe('not_found');
  });

  test('closes the connection when it is pipelined behind another request', async () => {
    const { hostname, port } = new URL(api.url);
    const socket = net.connect(port, hostname).resume();

    socket.write(
      'GET /health HTTP/1.1\r\nHost: api\r\n\r\n' +
        'GET /feed HTTP/1.1\r\nHost: api\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n',
    );
    await once(socket, 'close');

    expect(socket.bytesRead).toBe(0);
  });

  test('returns 426 for a request without Upgrade', async () => {
    const response = await adminClient.get('/feed');

    expect(response.status).toBe(426);
  });
});

describe('events', () => {
  test('reach a socket on another instance', async () => {
    const feed = await openAdminFeed(secondApi);

    const inspection = await submitCleanInspection(adminClient);

    expect(await feed.waitForEvents(1)).toEqual([
      { type: 'inspection.submitted', id: inspection.id, defect_count: 0 },
    ]);
  });

  test("do not reach another organization's socket", async () => {
    const feed = await openAdminFeed(api);

    await submitCleanInspection(await createTestOrganization(api));
    const ownInspection = await submitCleanInspection(adminClient);

    expect(await feed.waitForEvents(1)).toMatchObject([{ id: ownInspection.id }]);
  });

  test('continue after the member signs out of another session', async () => {
    const secondClient = await createSecondSession(adminClient);
    const secondFeed = await openTestFeed(secondClient);
    const feed = await openAdminFeed(api);

    await secondClient.post('/auth/logout').expect(204);
    await secondFeed.closed;
    await submitCleanInspection(adminClient);

    expect(await feed.waitForEvents(1)).toHaveLength(1);
  });
});

describe('a socket on another instance closes', () => {
  let feed;

  beforeEach(async () => {
    feed = await openAdminFeed(secondApi);
  });

  test('on sign-out', async () => {
    await adminClient.post('/auth/logout').expect(204);

    expect(await feed.closed).toEqual(ACCESS_REVOKED);
  });

  test('on a password change in another session', async () => {
    const secondClient = await createSecondSession(adminClient);

    await secondClient
      .post('/me/password')
      .send({ current_password: TEST_PASSWORD, new_password: 'new-password-2' })
      .expect(204);

    expect(await feed.closed).toEqual(ACCESS_REVOKED);
  });

  test.each([
    ['deactivation', { active: false }],
    ['demotion', { role: 'driver' }],
  ])('on %s', async (description, fields) => {
    const secondAdminClient = await createTestMember(adminClient, { role: 'admin' });

    await patchMember(secondAdminClient, adminClient, fields).expect(200);

    expect(await feed.closed).toEqual(ACCESS_REVOKED);
  });

  test('on account deletion', async () => {
    await createTestMember(adminClient, { role: 'admin' });

    await requestAccountDeletion(adminClient).expect(204);

    expect(await feed.closed).toEqual(ACCESS_REVOKED);
  });

  test('on organization deletion', async () => {
    await requestAccountDeletion(adminClient, { delete_organization: true }).expect(204);

    expect(await feed.closed).toEqual(ACCESS_REVOKED);
  });
});

test('closes a socket when its access token expires', async () => {
  const { session_id } = jwt.decode(adminClient.session.access_token);
  const accessToken = jwt.sign({ session_id }, TEST_JWT_SECRET, { expiresIn: 3 });

  const feed = await openTestFeed(createSessionClient(api, { access_token: accessToken }));

  expect(await feed.closed).toEqual({ code: 1008, reason: 'token_expired' });
});

test('closes a socket that sends an oversized message', async () => {
  const feed = await openAdminFeed(api);

  feed.socket.send('x'.repeat(2048));

  expect(await feed.closed).toMatchObject({ code: 1009 });
});

describe('ping', () => {
  let instance;
  let runPingInterval;

  beforeAll(async () => {
    // Fake timers would also stop those of pg and the HTTP server.
    const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
    instance = await startTestInstance(api.databaseUrl);
    [runPingInterval] = setIntervalSpy.mock.calls.find(
      ([, delayMs]) => delayMs === PING_INTERVAL_MS,
    );
    setIntervalSpy.mockRestore();
  });

  afterAll(() => instance.stop());

  test('terminates a socket that does not answer', async () => {
    const feed = await openAdminFeed(instance, { autoPong: false });

    runPingInterval();
    await once(feed.socket, 'ping');
    runPingInterval();

    expect(await feed.closed).toMatchObject({ code: 1006 });
  });

  test('keeps a socket that answers', async () => {
    const feed = await openAdminFeed(instance);
    runPingInterval();
    await once(feed.socket, 'ping');
    // The server answers this ping after it has read the pong that precedes it.
    feed.socket.ping();
    await once(feed.socket, 'pong');

    runPingInterval();
    await submitCleanInspection(adminClient);

    expect(await feed.waitForEvents(1)).toHaveLength(1);
  });
});
