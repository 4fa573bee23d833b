import { screen, waitFor } from '@testing-library/react-native';
import { createTestMember, patchMember, postLogin } from '../support/testClients';
import { createTestFleet } from '../support/testFleet';
import { getResource } from '../support/testRecords';
import {
  answerAlert,
  launchApp,
  listSharedTexts,
  pressButton,
  switchToNewPhone,
  typeText,
  waitForResponse,
} from './support';
import { joinWithInviteCode, refocusApp, resetPassword } from './support/accountActions';
import { getFlowApi } from './support/flowApi';
import { waitForOfflineCache } from './support/inspectionActions';
import waitForValue from './support/waitForValue';

const ACCESS_CODE_PATTERN = /(?<= is )[A-Z2-9]{4}-[A-Z2-9]{4}/;
const DRIVER_HOME_TEXT = 'Tap Start inspection before your first trip.';

const api = getFlowApi();
let adminClient;
let driverClient;

beforeEach(async () => {
  ({ adminClient, driverClient } = await createTestFleet(api));
});

async function openDriversScreen() {
  await launchApp({ signedInAs: adminClient });
  await pressButton('Open menu');
  await pressButton('Drivers');
}

/** Presses Share code and returns the code in the shared text. */
async function shareAccessCode() {
  await pressButton('Share code');
  const sharedText = await waitForValue('a shared text', () => listSharedTexts()[0]);
  return sharedText.match(ACCESS_CODE_PATTERN)[0];
}

async function changeAccess(memberName, actionLabel) {
  await pressButton(memberName);
  await pressButton(actionLabel);
  await answerAlert(actionLabel);
  await waitForResponse('PATCH /members/:id');
}

describe('invite codes', () => {
  test('acceptance check 2: an invited driver lands on Driver Home and cannot open Vehicles', async () => {
    await openDriversScreen();
    await pressButton('Invite');
    await pressButton('Create invite code');
    const inviteCode = await shareAccessCode();

    await switchToNewPhone();
    await launchApp();
    await joinWithInviteCode(inviteCode, 'Sam Lee');

    expect(await screen.findByText(DRIVER_HOME_TEXT)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Open menu')).toBeNull();
    expect(screen.queryByText(/Vehicles/)).toBeNull();
    await pressButton('Open settings');
    expect(await screen.findByText('Driver')).toBeOnTheScreen();
    expect(screen.queryByText(/Vehicles/)).toBeNull();
  });

  test('creates a code for the administrator role', async () => {
    await openDriversScreen();
    await pressButton('Invite codes');
    await pressButton('Invite');

    await pressButton('Administrator');
    await pressButton('Create invite code');

    await screen.findByText('Administrator invite code');
    const { items } = await getResource(adminClient, '/invite-codes');
    expect(items).toMatchObject([{ role: 'admin' }]);
  });

  test('revokes an open code', async () => {
    await adminClient.post('/invite-codes').send({}).expect(201);
    await openDriversScreen();
    await pressButton('Invite codes');
    await screen.findByText(/^Expires /);

    await pressButton(/^Revoke /);
    await answerAlert('Revoke');

    expect(await screen.findByText('No open invite codes')).toBeOnTheScreen();
  });
});

describe('members', () => {
  test('lists only the members that match the search', async () => {
    await openDriversScreen();
    await screen.findByText('Alex Admin (you)');

    await typeText('Search members', 'DANA');

    await waitFor(() => expect(screen.queryByText('Alex Admin (you)')).not.toBeOnTheScreen());
    expect(await screen.findByText('Dana Driver')).toBeOnTheScreen();
  });

  test('deactivates a member', async () => {
    await openDriversScreen();

    await changeAccess('Dana Driver', 'Deactivate');

    const { body } = await postLogin(api, driverClient.credentials);
    expect(body.error.code).toBe('member_deactivated');
  });

  test('removes a reactivated member from the Deactivated filter', async () => {
    await patchMember(adminClient, driverClient, { active: false }).expect(200);
    await openDriversScreen();
    await pressButton('Deactivated');

    await changeAccess('Dana Driver', 'Reactivate');

    expect(await screen.findByText('No one matches')).toBeOnTheScreen();
  });

  test('lets a member set a new password with a shared reset code', async () => {
    await openDriversScreen();
    await pressButton('Dana Driver');
    await pressButton('Create reset code');
    const resetCode = await shareAccessCode();
    await switchToNewPhone();
    await launchApp();

    await resetPassword(resetCode, { ...driverClient.credentials, password: 'new-password-2' });
    await typeText('Password', 'new-password-2');
    await pressButton('Sign in');

    expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
  });
});

describe('roles', () => {
  test('promotes a driver to administrator', async () => {
    await openDriversScreen();

    await changeAccess('Dana Driver', 'Make administrator');

    expect((await getResource(driverClient, '/me')).member.role).toBe('admin');
  });

  test('refuses to demote the only administrator', async () => {
    await openDriversScreen();

    await changeAccess('Alex Admin (you)', 'Make driver');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /needs at least one active administrator/,
    );
  });

  test('opens Driver Home when administrators demote themselves', async () => {
    await createTestMember(adminClient, { role: 'admin' });
    await openDriversScreen();

    await changeAccess('Alex Admin (you)', 'Make driver');

    expect(await screen.findByText(DRIVER_HOME_TEXT)).toBeOnTheScreen();
  });

  test('gives a promoted driver the menu without a new sign-in', async () => {
    await launchApp({ signedInAs: driverClient });
    await waitForResponse('GET /me');
    await waitForOfflineCache();

    await patchMember(adminClient, driverClient, { role: 'admin' }).expect(200);
    refocusApp();

    await pressButton('Open menu');
    await pressButton('Drivers');
    expect(await screen.findByText('Alex Admin')).toBeOnTheScreen();
  });

  test('moves a demoted administrator to Driver Home on the next request', async () => {
    const otherAdminClient = await createTestMember(adminClient, { role: 'admin' });
    await openDriversScreen();
    await screen.findByText('Alex Admin (you)');

    await patchMember(otherAdminClient, adminClient, { role: 'driver' }).expect(200);
    refocusApp();

    expect(await screen.findByText(DRIVER_HOME_TEXT)).toBeOnTheScreen();
  });

  test('offers Back to an administrator who is demoted while Settings is open', async () => {
    const otherAdminClient = await createTestMember(adminClient, { role: 'admin' });
    await launchApp({ signedInAs: adminClient });
    await waitForResponse('GET /me');
    await pressButton('Open menu');
    await pressButton('Settings');

    await patchMember(otherAdminClient, adminClient, { role: 'driver' }).expect(200);
    refocusApp();

    expect(await screen.findByLabelText('Back')).toBeOnTheScreen();
  });
});
