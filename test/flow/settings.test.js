import { screen, waitFor } from '@testing-library/react-native';
import { postLogin } from '../support/testClients';
import { createTestFleet } from '../support/testFleet';
import { getResource } from '../support/testRecords';
import {
  answerAlert,
  goOffline,
  launchApp,
  pressButton,
  readSecureStore,
  typeText,
  waitForResponse,
} from './support';
import { findSignInScreen, queueUnsentReport } from './support/accountActions';
import { getFlowApi } from './support/flowApi';

const api = getFlowApi();
let adminClient;
let driverClient;
let vehicle;

beforeEach(async () => {
  ({ adminClient, driverClient, vehicle } = await createTestFleet(api));
});

async function openSettings(client) {
  await launchApp({ signedInAs: client });
  await pressButton('Open settings');
}

describe('Profile', () => {
  beforeEach(async () => {
    await openSettings(driverClient);
    await pressButton('Profile');
    await typeText('Your name', 'Dana Núñez');
  });

  test('shows the saved name in Settings', async () => {
    await pressButton('Save');

    expect(await screen.findByText('Dana Núñez')).toBeOnTheScreen();
  });

  test('asks before Back discards the typed name', async () => {
    await pressButton('Back');
    await answerAlert('Keep editing');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Dana Núñez');
  });
});

describe('Change password', () => {
  async function submitPasswords(currentPassword, newPassword) {
    await openSettings(driverClient);
    await pressButton('Change password');
    await typeText('Current password', currentPassword);
    await typeText('New password', newPassword);
    await pressButton('Save');
  }

  test('replaces the password', async () => {
    const { email, password } = driverClient.credentials;

    await submitPasswords(password, 'new-password-2');

    await screen.findByText('Password changed');
    expect((await postLogin(api, { email, password: 'new-password-2' })).status).toBe(200);
  });

  test('reports a wrong current password', async () => {
    await submitPasswords('wrong-password', 'new-password-2');

    expect(await screen.findByText('This is not your current password')).toBeOnTheScreen();
  });
});

describe('Organization', () => {
  test('saves the name, a searched time zone and the USDOT number', async () => {
    await openSettings(adminClient);
    await pressButton('Organization');

    await typeText('Organization name', 'Island Freight');
    await pressButton(/^Time zone: /);
    await typeText('Search by city or country', 'guam');
    await pressButton(/\(Guam\)/);
    await typeText('USDOT number', '1234567');
    await pressButton('Save');

    await screen.findByText('Island Freight');
    expect((await getResource(adminClient, '/me')).organization).toMatchObject({
      name: 'Island Freight',
      time_zone: 'Pacific/Guam',
      usdot_number: '1234567',
    });
  });

  test('is not offered to a driver', async () => {
    await openSettings(driverClient);

    await screen.findByText('Profile');
    expect(screen.queryByText('Organization')).toBeNull();
  });
});

describe('Sign out', () => {
  test('revokes the session on the server', async () => {
    await openSettings(driverClient);

    await pressButton('Sign out');

    await waitForResponse('POST /auth/logout');
    expect((await driverClient.get('/me')).status).toBe(401);
  });

  test('deletes the tokens while the phone is offline', async () => {
    await openSettings(driverClient);
    goOffline();

    await pressButton('Sign out');
    await answerAlert('Sign out');

    await findSignInScreen();
    await waitFor(() => expect(readSecureStore()).toEqual({}));
  });

  test('warns about unsent reports', async () => {
    await launchApp({ signedInAs: driverClient });
    await queueUnsentReport(vehicle);
    await pressButton('Open settings');

    await pressButton('Sign out');

    const alert = await answerAlert('Stay signed in');
    expect(alert.message).toContain('1 inspection not sent yet');
  });
});
