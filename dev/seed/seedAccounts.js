import { DELETION_CONFIRMATION_TEXT } from '@rigwalk/common';
import { ADMIN_ACCOUNT, DRIVER_ACCOUNTS, TEST_LOGIN_PASSWORD } from '../testLogins.js';
import createApiClient from './createApiClient.js';
import { ORGANIZATION } from './fleet.js';

/** Creates the organization and its members, and returns an API client for each member. */
export async function createSeedAccounts(apiUrl) {
  const anonymousClient = createApiClient(apiUrl);
  const adminSession = await anonymousClient.post('/auth/register-org', {
    ...ADMIN_ACCOUNT,
    password: TEST_LOGIN_PASSWORD,
    org_name: ORGANIZATION.name,
    time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const adminClient = createApiClient(apiUrl, adminSession);
  await adminClient.patch('/organization', ORGANIZATION);

  const driverClients = [];
  for (const account of DRIVER_ACCOUNTS) {
    const { code } = await adminClient.post('/invite-codes', {});
    const driverSession = await anonymousClient.post('/auth/join', {
      ...account,
      password: TEST_LOGIN_PASSWORD,
      invite_code: code,
    });
    driverClients.push(createApiClient(apiUrl, driverSession));
  }
  return { adminClient, driverClients };
}

/** Deletes the organization of createSeedAccounts with its members and records. */
export async function deleteSeedAccounts(apiUrl) {
  const adminSession = await createApiClient(apiUrl).post('/auth/login', {
    email: ADMIN_ACCOUNT.email,
    password: TEST_LOGIN_PASSWORD,
  });
  await createApiClient(apiUrl, adminSession).delete('/me', {
    data: { confirmation_text: DELETION_CONFIRMATION_TEXT, delete_organization: true },
  });
}
