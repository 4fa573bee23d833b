import { PURGE_BATCH_SIZE } from '../../server/services/purge.js';
import { startServerProcess } from '../support/serverProcess.js';
import { setUpTestApi, startTestInstance, TEST_JWT_SECRET } from '../support/testApi.js';
import {
  createAnonymousClient,
  createSessionClient,
  createTestEmail,
  createTestMember,
  postLogin,
  requestAccountDeletion,
  TEST_PASSWORD,
} from '../support/testClients.js';
import {
  acquireLock,
  findTablesMatching,
  readAllTables,
  waitForBlockedQueries,
} from '../support/testDatabase.js';
import { copyInspection } from '../support/testExports.js';
import { createTestFleet } from '../support/testFleet.js';
import { createTestJpeg, requestPhotoUpload, uploadTestPhoto } from '../support/testPhotos.js';
import { reportDefect } from '../support/testRecords.js';
import waitUntil from '../support/waitUntil.js';

const api = setUpTestApi();

/** Creates a fleet that has rows in every table, and more inspections than one purge batch. */
async function createPopulatedFleet() {
  const { adminClient, driverClient, vehicle } = await createTestFleet(api);
  const defect = await reportDefect(driverClient, {
    vehicle_id: vehicle.id,
    resultFields: { has_photo: true },
  });
  await uploadTestPhoto(driverClient, defect);
  await copyInspection(api, { id: defect.inspection_id }, PURGE_BATCH_SIZE);
  await adminClient.post(`/members/${driverClient.session.member.id}/reset-code`).expect(201);
  await adminClient
    .post(`/vehicles/${vehicle.id}/mileage-corrections`)
    .send({ mileage: 100, reason: 'Typo' })
    .expect(201);
  const { body: inviteCode } = await adminClient.post('/invite-codes').expect(201);
  return { adminClient, driverClient, inviteCode, orgId: vehicle.org_id };
}

// The omitted tables hold only hashes, which refer to no organization.
async function readOrganizationTables() {
  const { rate_limits, deleted_account_tokens, ...tables } = await readAllTables(api.pool);
  return tables;
}

function waitForPurge() {
  return waitUntil(async () => {
    const { rowCount } = await api.pool.query(
      'SELECT FROM organizations WHERE deleted_at IS NOT NULL',
    );
    return rowCount === 0;
  });
}

function blockPurge() {
  return acquireLock(api.pool, 'LOCK inspections IN SHARE MODE');
}

test("removes all of the organization's rows and photos, and no other row", async () => {
  await createPopulatedFleet();
  const expectedTables = await readOrganizationTables();
  // An empty table means that createPopulatedFleet does not cover it.
  expect(Object.values(expectedTables)).not.toContainEqual([]);
  const { adminClient } = await createPopulatedFleet();

  await requestAccountDeletion(adminClient, { delete_organization: true }).expect(204);
  await waitForPurge();

  expect(await readOrganizationTables()).toEqual(expectedTables);
});

test('resumes the purge at the next start after the server is killed', async () => {
  const { adminClient, orgId } = await createPopulatedFleet();
  const server = await startServerProcess(api.databaseUrl, { JWT_SECRET: TEST_JWT_SECRET });
  const unblockPurge = await blockPurge();
  await requestAccountDeletion(createSessionClient(server, adminClient.session), {
    delete_organization: true,
  }).expect(204);
  await waitForBlockedQueries(api.pool, 1);
  await server.stop('SIGKILL');
  await unblockPurge();
  // Waits until the transaction of the killed server has rolled back.
  await api.pool.query('SELECT FROM organizations FOR UPDATE');

  const restartedInstance = await startTestInstance(api.databaseUrl);
  await waitForPurge();
  await restartedInstance.stop();

  expect(await findTablesMatching(api.pool, new RegExp(orgId))).toEqual([]);
});

describe('before the purge completes', () => {
  let fleet;
  let unblockPurge;

  beforeAll(async () => {
    fleet = await createPopulatedFleet();
    unblockPurge = await blockPurge();
    await requestAccountDeletion(fleet.adminClient, { delete_organization: true }).expect(204);
  });

  afterAll(async () => {
    await unblockPurge();
    await waitForPurge();
  });

  test("another member's session has ended", async () => {
    const response = await fleet.driverClient.get('/me');

    expect(response.body.error.code).toBe('token_invalid');
  });

  test('another member cannot sign in', async () => {
    const response = await postLogin(api, fleet.driverClient.credentials);

    expect(response.body.error.code).toBe('invalid_credentials');
  });

  test('an invite code gets 404', async () => {
    const response = await createAnonymousClient(api).post('/auth/join').send({
      invite_code: fleet.inviteCode.code,
      display_name: 'Dana Driver',
      email: createTestEmail(),
      password: TEST_PASSWORD,
    });

    expect(response.status).toBe(404);
  });
});

test('returns 404 for a photo whose inspection is purged during the upload', async () => {
  const { driverClient, vehicle } = await createTestFleet(api);
  const defect = await reportDefect(driverClient, {
    vehicle_id: vehicle.id,
    resultFields: { has_photo: true },
  });
  const purgeClient = await api.pool.connect();
  await purgeClient.query('BEGIN');
  await purgeClient.query('DELETE FROM inspections WHERE id = $1', [defect.inspection_id]);

  const [response] = await Promise.all([
    requestPhotoUpload(driverClient, defect, await createTestJpeg()),
    waitForBlockedQueries(api.pool, 1).then(() => purgeClient.query('COMMIT')),
  ]);
  purgeClient.release();

  expect(response.status).toBe(404);
});

test('returns 409 when another administrator is active', async () => {
  const { adminClient } = await createTestFleet(api);
  await createTestMember(adminClient, { role: 'admin' });

  const response = await requestAccountDeletion(adminClient, { delete_organization: true });

  expect(response.status).toBe(409);
  expect(response.body.error.code).toBe('not_sole_admin');
});

test('returns 403 to a driver', async () => {
  const { driverClient } = await createTestFleet(api);

  const response = await requestAccountDeletion(driverClient, { delete_organization: true });

  expect(response.status).toBe(403);
});
