import { screen } from '@testing-library/react-native';
import {
  createTestEmail,
  createTestOrganization,
  patchMember,
  postLogin,
  TEST_PASSWORD,
} from '../support/testClients';
import { createTestFleet } from '../support/testFleet';
import {
  dropResponse,
  failRequest,
  goOffline,
  interceptRequests,
  launchApp,
  listStoredFiles,
  pressButton,
  readAsyncStorage,
  readSecureStore,
  readStoredFile,
  restartApp,
  typeText,
  waitForResponse,
} from './support';
import {
  enterCredentials,
  findSignInScreen,
  joinWithInviteCode,
  refocusApp,
  resetPassword,
  signIn,
} from './support/accountActions';
import { getFlowApi } from './support/flowApi';
import { waitForOfflineCache } from './support/inspectionActions';

const api = getFlowApi();

function createCredentials() {
  return { email: createTestEmail(), password: TEST_PASSWORD };
}

describe('Sign in', () => {
  let credentials;

  beforeAll(async () => {
    ({ credentials } = (await createTestFleet(api)).driverClient);
  });

  beforeEach(() => launchApp());

  test('opens Driver Home for an e-mail typed with capitals and a trailing space', async () => {
    await signIn({ ...credentials, email: `${credentials.email.toUpperCase()} ` });

    expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
  });

  test('reports a wrong password', async () => {
    await signIn({ ...credentials, password: 'wrong-password' });

    expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
  });

  test('succeeds on a retry after the API was unreachable', async () => {
    interceptRequests('POST /auth/login', failRequest, { maxCount: 1 });
    await signIn(credentials);
    await screen.findByText("Can't reach Rigwalk. Check your connection and try again.");

    await pressButton('Sign in');

    expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
  });

  test('is disabled with the reason while the phone is offline', async () => {
    await findSignInScreen();

    goOffline();

    expect(await screen.findByText("You're offline. Reconnect to sign in.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign in')).toBeDisabled();
  });

  test('hides the password until Show is pressed', async () => {
    expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('stores the tokens in the secure store and nowhere else', async () => {
    await signIn(credentials);
    await waitForOfflineCache();

    const tokens = JSON.parse(readSecureStore()['rigwalk.tokens']);
    const otherStoredText = [
      ...Object.values(readAsyncStorage()),
      ...listStoredFiles().map((fileName) => readStoredFile(fileName)),
    ].join();
    expect(tokens).toEqual({ access_token: expect.any(String), refresh_token: expect.any(String) });
    expect(otherStoredText).not.toContain(tokens.access_token);
    expect(otherStoredText).not.toContain(tokens.refresh_token);
  });

  test('keeps the session across an offline restart', async () => {
    await signIn(credentials);
    await waitForOfflineCache();

    goOffline();
    await restartApp();

    expect(await screen.findByLabelText('Start inspection')).toBeOnTheScreen();
  });
});

describe('Create organization', () => {
  let timeZoneSpy;

  beforeAll(() => {
    timeZoneSpy = jest
      .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
      .mockReturnValue({ timeZone: 'America/Boise' });
  });

  afterAll(() => timeZoneSpy.mockRestore());

  async function submitRegistration(credentials) {
    await launchApp();
    await pressButton('Create organization');
    await typeText('Organization name', 'Ortiz Hauling');
    await typeText('Your name', 'Rosa Ortiz');
    await enterCredentials(credentials);
    await pressButton('Create organization');
  }

  test("registers the organization in the phone's time zone", async () => {
    const credentials = createCredentials();

    await submitRegistration(credentials);

    await screen.findByLabelText('Open menu');
    const { body } = await postLogin(api, credentials);
    expect(body.organization).toMatchObject({ name: 'Ortiz Hauling', time_zone: 'America/Boise' });
  });

  test('succeeds on a retry after the response was lost', async () => {
    interceptRequests('POST /auth/register-org', dropResponse, { maxCount: 1 });
    await submitRegistration(createCredentials());
    await screen.findByText(/^Can't reach Rigwalk/);

    await pressButton('Create organization');

    expect(await screen.findByLabelText('Open menu')).toBeOnTheScreen();
  });

  test('reports an e-mail that already has an account', async () => {
    const { credentials } = await createTestOrganization(api);

    await submitRegistration(credentials);

    expect(await screen.findByText('This e-mail address already has an account')).toBeOnTheScreen();
  });
});

describe('Join with invite code', () => {
  test('succeeds on a retry after the response was lost', async () => {
    const adminClient = await createTestOrganization(api);
    const { body } = await adminClient.post('/invite-codes').send({}).expect(201);
    interceptRequests('POST /auth/join', dropResponse, { maxCount: 1 });
    await launchApp();
    await joinWithInviteCode(body.code, 'Sam Lee');
    await screen.findByText(/^Can't reach Rigwalk/);

    await pressButton('Join');

    expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
  });

  test('shows "Invite code not valid" for an unknown code', async () => {
    await launchApp();

    await joinWithInviteCode('AAAA2222', 'Sam Lee');

    expect(await screen.findByText('Invite code not valid')).toBeOnTheScreen();
  });
});

describe('Forgot password', () => {
  test('shows "Reset code not valid" for an unknown code', async () => {
    await launchApp();

    await resetPassword('AAAA2222', createCredentials());

    expect(await screen.findByText('Reset code not valid')).toBeOnTheScreen();
  });
});

describe('a session that the server ends', () => {
  let fleet;

  beforeEach(async () => {
    fleet = await createTestFleet(api);
    await launchApp({ signedInAs: fleet.driverClient });
    await waitForResponse('GET /me');
    await waitForOfflineCache();
  });

  test('signs a deactivated member out on the next request and says why', async () => {
    await patchMember(fleet.adminClient, fleet.driverClient, { active: false }).expect(200);

    refocusApp();

    expect(await screen.findByText(/^Your account has been deactivated/)).toBeOnTheScreen();
  });

  test('signs a member with a revoked session out and says why', async () => {
    await fleet.driverClient.post('/auth/logout').expect(204);

    refocusApp();

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  });
});
