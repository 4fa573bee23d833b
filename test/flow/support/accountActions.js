// The steps of signing in and managing accounts, on the screens.

import { screen } from '@testing-library/react-native';
import { createTestEmail, TEST_PASSWORD } from '../../support/testClients';
import { moveToBackground, moveToForeground } from './fakes/device';
import { interceptRequests } from './fakes/http';
import { pressButton, typeText } from './input';
import { startInspection, submitForm } from './inspectionActions';
import { failRequest } from './requestHandlers';

export function findSignInScreen() {
  return screen.findByText('Vehicle inspection log');
}

export async function enterCredentials({ email, password }) {
  await typeText('E-mail', email);
  await typeText('Password', password);
}

export async function signIn(credentials) {
  await enterCredentials(credentials);
  await pressButton('Sign in');
}

export async function joinWithInviteCode(inviteCode, displayName) {
  await pressButton('Join with invite code');
  await typeText('Invite code', inviteCode);
  await typeText('Your name', displayName);
  await enterCredentials({ email: createTestEmail(), password: TEST_PASSWORD });
  await pressButton('Join');
}

export async function resetPassword(resetCode, { email, password }) {
  await pressButton('Forgot password?');
  await typeText('Reset code', resetCode);
  await typeText('E-mail', email);
  await typeText('New password', password);
  await pressButton('Set new password');
}

/** The app sends its next request when it returns to the foreground. */
export function refocusApp() {
  moveToBackground();
  moveToForeground();
}

/** Goes from Home to Home and leaves a report in the queue. Returns the blocking interceptor. */
export async function queueUnsentReport(vehicle) {
  const interceptor = interceptRequests('POST /inspections', failRequest);
  await startInspection(vehicle);
  await submitForm();
  await pressButton('Done');
  return interceptor;
}
