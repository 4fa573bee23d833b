import { randomBytes, randomUUID } from 'node:crypto';
import supertest from 'supertest';

export const TEST_PASSWORD = 'test-password-1';

// The local time here is between 06:00 and 18:00, so "today" cannot end during a test.
export const DAYTIME_TIME_ZONE = new Date().getUTCHours() < 12 ? 'Asia/Dhaka' : 'America/Guatemala';

export function createTestEmail() {
  return `member-${randomUUID()}@example.test`;
}

/** The headers that a TLS proxy adds. Each call has a new IP address, and so its own rate limits. */
export function createProxyHeaders() {
  return { 'X-Forwarded-Proto': 'https', 'X-Forwarded-For': `10.${randomBytes(3).join('.')}` };
}

export function createAnonymousClient(api) {
  return supertest.agent(api.url).set(createProxyHeaders());
}

/** Returns a supertest agent that sends the session's token and has api, session and credentials. */
export function createSessionClient(api, session, credentials) {
  const client = createAnonymousClient(api).auth(session.access_token, { type: 'bearer' });
  return Object.assign(client, { api, session, credentials });
}

async function createAccount(api, path, fields) {
  const body = { email: createTestEmail(), password: TEST_PASSWORD, ...fields };
  const response = await createAnonymousClient(api).post(path).send(body).expect(201);
  return createSessionClient(api, response.body, { email: body.email, password: body.password });
}

/** Registers an organization and returns its administrator's client. */
export function createTestOrganization(api, fields = {}) {
  return createAccount(api, '/auth/register-org', {
    org_name: 'Test Freight',
    display_name: 'Alex Admin',
    ...fields,
  });
}

/** Invites a member, a driver unless role is given, and returns that member's client. */
export async function createTestMember(adminClient, { role, ...fields } = {}) {
  const inviteResponse = await adminClient.post('/invite-codes').send({ role }).expect(201);
  return createAccount(adminClient.api, '/auth/join', {
    invite_code: inviteResponse.body.code,
    display_name: 'Dana Driver',
    ...fields,
  });
}

export function postLogin(api, credentials) {
  return createAnonymousClient(api).post('/auth/login').send(credentials);
}

/** Signs the member of client in again, as on a second phone, and returns that session's client. */
export async function createSecondSession({ api, credentials }) {
  const response = await postLogin(api, credentials).expect(200);
  return createSessionClient(api, response.body, credentials);
}

/** Sends PATCH /members/{id} for the member of memberClient. */
export function patchMember(adminClient, memberClient, fields) {
  return adminClient.patch(`/members/${memberClient.session.member.id}`).send(fields);
}

/** Sends DELETE /me with the confirmation text. */
export function requestAccountDeletion(client, fields) {
  return client.delete('/me').send({ confirmation_text: 'DELETE', ...fields });
}
