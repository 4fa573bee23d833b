import { setUpTestApi } from '../support/testApi.js';
import {
  createAnonymousClient,
  createTestMember,
  createTestOrganization,
  patchMember,
  postLogin,
  requestAccountDeletion,
} from '../support/testClients.js';
import { acquireLock, findTablesMatching, waitForBlockedQueries } from '../support/testDatabase.js';
import { createTestFleet } from '../support/testFleet.js';
import {
  buildSubmission,
  getResource,
  listAllItems,
  reportDefect,
  resolveDefect,
  submitInspection,
} from '../support/testRecords.js';

const api = setUpTestApi();
let adminClient;
let driverClient;
let vehicle;

beforeEach(async () => {
  ({ adminClient, driverClient, vehicle } = await createTestFleet(api));
});

/** Makes the member of client a driver, reviewer, mechanic, certifier, next driver and corrector. */
async function createRecordsInEveryRole(client) {
  const defect = await reportDefect(client, { vehicle_id: vehicle.id });
  await client.post(`/inspections/${defect.inspection_id}/review`).expect(200);
  await resolveDefect(client, defect, {
    mechanic_name: client.session.member.display_name.toUpperCase(),
  });
  await submitInspection(client, { vehicle_id: vehicle.id, acknowledged_defect_ids: [defect.id] });
  await client
    .post(`/vehicles/${vehicle.id}/mileage-corrections`)
    .send({ mileage: 100, reason: 'Typo' })
    .expect(201);
}

describe('DELETE /me', () => {
  test('removes the credentials', async () => {
    await requestAccountDeletion(driverClient).expect(204);

    const response = await postLogin(api, driverClient.credentials);
    expect(response.body.error.code).toBe('invalid_credentials');
  });

  test('ends the session', async () => {
    await requestAccountDeletion(driverClient).expect(204);

    const response = await driverClient.get('/me');
    expect(response.body.error.code).toBe('token_invalid');
  });

  test('changes only the name and member id on a report', async () => {
    const inspection = await submitInspection(driverClient, { vehicle_id: vehicle.id });

    await requestAccountDeletion(driverClient).expect(204);

    expect(await getResource(adminClient, `/inspections/${inspection.id}`)).toEqual({
      ...inspection,
      driver_member_id: null,
      driver_name: 'Deleted user',
      signature_name: 'Deleted user',
    });
  });

  test('leaves no current name, earlier name or e-mail address in any table', async () => {
    const client = await createTestMember(adminClient, {
      role: 'admin',
      display_name: 'Zoë Quillfeather',
      email: 'quillfeather@example.test',
    });
    await createRecordsInEveryRole(client);
    await client.patch('/me').send({ display_name: 'Z. Quillfeather' }).expect(200);
    const findTablesWithName = () => findTablesMatching(api.pool, /quillfeather/i);
    expect(await findTablesWithName()).toEqual(['defects', 'inspections', 'members', 'users']);

    await requestAccountDeletion(client).expect(204);

    expect(await findTablesWithName()).toEqual([]);
  });

  test("keeps another member's name", async () => {
    await submitInspection(adminClient, { vehicle_id: vehicle.id });

    await requestAccountDeletion(driverClient).expect(204);

    expect(await listAllItems(adminClient, '/inspections')).toMatchObject([
      { driver_name: 'Alex Admin', signature_name: 'Alex Admin' },
    ]);
  });

  test('returns 422 for a confirmation_text other than DELETE', async () => {
    const response = await requestAccountDeletion(driverClient, { confirmation_text: 'yes' });

    expect(response.body.error.field_errors).toMatchObject([{ path: 'confirmation_text' }]);
  });

  test('refuses one request when both administrators delete their accounts at once', async () => {
    const secondAdminClient = await createTestMember(adminClient, { role: 'admin' });

    const responses = await Promise.all([
      requestAccountDeletion(adminClient),
      requestAccountDeletion(secondAdminClient),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([204, 409]);
  });
});

describe('POST /auth/refresh', () => {
  async function getRefreshError({ session }) {
    const response = await createAnonymousClient(api)
      .post('/auth/refresh')
      .send(session)
      .expect(401);
    return response.body.error;
  }

  test('gives the reason account_deleted after the account is deleted', async () => {
    await requestAccountDeletion(driverClient).expect(204);

    expect(await getRefreshError(driverClient)).toMatchObject({
      code: 'token_invalid',
      reason: 'account_deleted',
    });
  });

  test('gives the reason account_deleted after the organization is deleted', async () => {
    await requestAccountDeletion(adminClient, { delete_organization: true }).expect(204);

    expect(await getRefreshError(driverClient)).toHaveProperty('reason', 'account_deleted');
  });

  test('gives no reason for the ended session of a remaining member', async () => {
    await requestAccountDeletion(driverClient).expect(204);
    await adminClient.post('/auth/logout').expect(204);

    expect(await getRefreshError(adminClient)).not.toHaveProperty('reason');
  });
});

describe('a sole administrator', () => {
  function requestSuccession(successorClient) {
    return requestAccountDeletion(adminClient, {
      successor_member_id: successorClient.session.member.id,
    });
  }

  async function deactivateDriver() {
    await patchMember(adminClient, driverClient, { active: false }).expect(200);
    return driverClient;
  }

  test('gets 409 last_admin without a successor', async () => {
    const response = await requestAccountDeletion(adminClient).expect(409);

    expect(response.body.error.code).toBe('last_admin');
  });

  test('is replaced by the successor', async () => {
    await requestSuccession(driverClient).expect(204);

    expect(await listAllItems(driverClient, '/members')).toMatchObject([
      { id: driverClient.session.member.id, role: 'admin' },
    ]);
  });

  test.each([
    ['the caller', () => adminClient],
    ['deactivated', deactivateDriver],
    ['in another organization', () => createTestOrganization(api)],
  ])('gets 422 for a successor who is %s', async (description, getSuccessorClient) => {
    const response = await requestSuccession(await getSuccessorClient()).expect(422);

    expect(response.body.error.field_errors).toMatchObject([{ path: 'successor_member_id' }]);
  });
});

describe('POST /auth/delete-account', () => {
  function postAccountDeletion(fields) {
    return createAnonymousClient(api)
      .post('/auth/delete-account')
      .send({ ...driverClient.credentials, confirmation_text: 'DELETE', ...fields });
  }

  test("frees a deactivated member's e-mail address", async () => {
    const { email } = driverClient.credentials;
    await patchMember(adminClient, driverClient, { active: false }).expect(200);

    await postAccountDeletion().expect(204);

    const { session } = await createTestOrganization(api, { email });
    expect(session.member.email).toBe(email);
  });

  test('returns 401 for a wrong password', async () => {
    await patchMember(adminClient, driverClient, { active: false }).expect(200);

    const response = await postAccountDeletion({ password: 'wrong-password' }).expect(401);

    expect(response.body.error.code).toBe('invalid_credentials');
  });

  test('returns 409 for an active member', async () => {
    const response = await postAccountDeletion().expect(409);

    expect(response.body.error.code).toBe('member_active');
  });
});

describe("a submission concurrent with its driver's deletion", () => {
  let submission;

  beforeEach(async () => {
    submission = await buildSubmission(driverClient, { vehicle_id: vehicle.id });
  });

  async function getStatus(request) {
    return (await request).status;
  }

  test('gets 409 and stores nothing when the deletion commits first', async () => {
    const releaseLock = await acquireLock(api.pool, 'SELECT FROM vehicles FOR UPDATE');
    const submissionStatus = getStatus(driverClient.post('/inspections').send(submission));
    await waitForBlockedQueries(api.pool, 1);

    await requestAccountDeletion(driverClient).expect(204);
    await releaseLock();

    expect(await submissionStatus).toBe(409);
    expect(await listAllItems(adminClient, '/inspections')).toEqual([]);
  });

  test('is anonymized when it commits first', async () => {
    // The trigger blocks the submission at its commit, after it has referenced the member.
    await api.pool.query(`
      CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
      CREATE CONSTRAINT TRIGGER block_commit AFTER INSERT ON inspections
        INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION wait_for_lock()`);
    const releaseLock = await acquireLock(api.pool, 'SELECT pg_advisory_xact_lock(1)');
    const submissionStatus = getStatus(driverClient.post('/inspections').send(submission));
    await waitForBlockedQueries(api.pool, 1);

    const deletionStatus = getStatus(requestAccountDeletion(driverClient));
    await waitForBlockedQueries(api.pool, 2);
    await releaseLock();

    expect(await Promise.all([submissionStatus, deletionStatus])).toEqual([201, 204]);
    expect(await listAllItems(adminClient, '/inspections')).toMatchObject([
      { id: submission.id, driver_name: 'Deleted user', signature_name: 'Deleted user' },
    ]);
  });
});
