import { screen, waitFor } from '@testing-library/react-native';
import {
  createTestMember,
  createTestOrganization,
  patchMember,
  postLogin,
} from '../support/testClients';
import { createTestFleet } from '../support/testFleet';
import { getResource, submitInspection } from '../support/testRecords';
import {
  answerAlert,
  dropResponse,
  failRequest,
  interceptRequests,
  launchApp,
  listRequests,
  listStoredFiles,
  pressButton,
  readAsyncStorage,
  readSecureStore,
  switchToNewPhone,
  terminateApp,
  typeText,
} from './support';
import { enterCredentials, queueUnsentReport, refocusApp, signIn } from './support/accountActions';
import { getFlowApi } from './support/flowApi';
import { attachCameraPhoto, startInspection } from './support/inspectionActions';

const api = getFlowApi();
let adminClient;
let driverClient;
let vehicle;

beforeEach(async () => {
  ({ adminClient, driverClient, vehicle } = await createTestFleet(api));
});

async function openDeletionScreen() {
  await pressButton('Open settings');
  await pressButton('Delete account');
}

async function submitDeletion(buttonLabel = 'Delete account') {
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton(buttonLabel);
}

async function deleteOwnAccount() {
  await openDeletionScreen();
  await submitDeletion();
  await screen.findByText('Account deleted');
}

function countStoredRecords() {
  return Object.keys(readAsyncStorage()).filter((key) => key.startsWith('inspection/')).length;
}

describe('a driver', () => {
  beforeEach(() => launchApp({ signedInAs: driverClient }));

  test('acceptance check 11: a deleted driver cannot sign in, and their inspections show "Deleted user"', async () => {
    await submitInspection(driverClient, { vehicle_id: vehicle.id });

    await deleteOwnAccount();

    await signIn(driverClient.credentials);
    expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
    await switchToNewPhone();
    await launchApp({ signedInAs: adminClient });
    expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
  });

  test('must type DELETE', async () => {
    await openDeletionScreen();

    await typeText('Type DELETE to confirm', 'yes');
    await pressButton('Delete account');

    await screen.findByRole('alert', { name: 'Type DELETE to confirm' });
    expect(listRequests('DELETE /me')).toEqual([]);
  });

  test('leaves no draft, photo, cache or token on the phone', async () => {
    await startInspection(vehicle);
    await attachCameraPhoto('Horn');
    await pressButton('Back');

    await deleteOwnAccount();

    expect(readAsyncStorage()).toEqual({});
    expect(listStoredFiles()).toEqual([]);
    expect(readSecureStore()).toEqual({});
  });

  test('leaves no draft on the phone when the response to the deletion is lost', async () => {
    await startInspection(vehicle);
    await pressButton('Back');
    await openDeletionScreen();
    interceptRequests('DELETE /me', dropResponse);
    await submitDeletion();
    await screen.findByText(/^Can't reach Rigwalk/);

    refocusApp();

    await screen.findByText('Your account has been deleted.');
    await waitFor(() => expect(readAsyncStorage()).toEqual({}));
  });

  test("does not erase another member's draft on a shared phone", async () => {
    await startInspection(vehicle);
    await terminateApp();
    await launchApp({ signedInAs: await createTestMember(adminClient) });

    await deleteOwnAccount();

    expect(countStoredRecords()).toBe(1);
  });
});

describe('a driver with an unsent report', () => {
  let reportInterceptor;

  beforeEach(async () => {
    await launchApp({ signedInAs: driverClient });
    reportInterceptor = await queueUnsentReport(vehicle);
    await openDeletionScreen();
  });

  test('sends the report before the deletion', async () => {
    reportInterceptor.remove();

    await submitDeletion();

    await screen.findByText('Account deleted');
    expect((await getResource(adminClient, '/inspections')).items).toHaveLength(1);
  });

  test('keeps the account after declining to discard the report', async () => {
    await submitDeletion();

    const alert = await answerAlert('Keep account');

    expect(alert.title).toBe('Discard 1 unsent inspection?');
    await screen.findByRole('button', { name: 'Delete account', busy: false });
    expect(listRequests('DELETE /me')).toEqual([]);
  });

  test('keeps the report when the deletion request fails', async () => {
    interceptRequests('DELETE /me', failRequest);

    await submitDeletion();
    await answerAlert('Discard and delete');

    await screen.findByText(/^Can't reach Rigwalk/);
    expect(countStoredRecords()).toBe(1);
  });
});

describe('the only administrator', () => {
  beforeEach(async () => {
    await launchApp({ signedInAs: adminClient });
    await openDeletionScreen();
  });

  test('must choose what happens to the organization', async () => {
    await submitDeletion();

    expect(await screen.findByText('Choose what happens to the organization')).toBeOnTheScreen();
  });

  test('hands the organization over to a successor', async () => {
    await pressButton('Hand it over');
    await pressButton('Dana Driver');

    await submitDeletion();

    await screen.findByText('Account deleted');
    expect((await getResource(driverClient, '/me')).member.role).toBe('admin');
  });

  test("deletes the organization with its members' accounts", async () => {
    await pressButton('Delete the whole organization');

    await submitDeletion('Delete organization');

    await screen.findByText('Organization deleted');
    expect((await postLogin(api, driverClient.credentials)).status).toBe(401);
  });

  test('can open Export first', async () => {
    await pressButton('Export reports first');

    expect(await screen.findByRole('heading', { name: 'Export' })).toBeOnTheScreen();
  });
});

describe('one of two administrators', () => {
  test('gets the choice when the other is demoted while the screen is open', async () => {
    const otherAdminClient = await createTestMember(adminClient, { role: 'admin' });
    await launchApp({ signedInAs: adminClient });
    await openDeletionScreen();
    await screen.findByRole('button', { name: 'Delete account', disabled: false });
    await patchMember(adminClient, otherAdminClient, { role: 'driver' }).expect(200);

    await submitDeletion();

    expect(await screen.findByText('Delete the whole organization')).toBeOnTheScreen();
  });
});

describe('a deactivated member', () => {
  async function submitDeletionFromSignIn() {
    await pressButton('Delete account');
    await enterCredentials(driverClient.credentials);
    await submitDeletion('Delete account');
  }

  test('frees the e-mail by deleting the account from Sign in', async () => {
    const { email } = driverClient.credentials;
    await patchMember(adminClient, driverClient, { active: false }).expect(200);
    await launchApp();
    await signIn(driverClient.credentials);

    await submitDeletionFromSignIn();

    await screen.findByText('Account deleted');
    const { session } = await createTestOrganization(api, { email });
    expect(session.member.email).toBe(email);
  });

  test('discards an unsent report on the phone after confirming', async () => {
    await launchApp({ signedInAs: driverClient });
    await queueUnsentReport(vehicle);
    await patchMember(adminClient, driverClient, { active: false }).expect(200);
    refocusApp();

    await submitDeletionFromSignIn();
    await answerAlert('Discard and delete');

    await screen.findByText('Account deleted');
    expect(countStoredRecords()).toBe(0);
  });
});
