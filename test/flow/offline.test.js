import { DRIVER_STATEMENT } from '@rigwalk/common';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSecondSession, createTestMember, patchMember } from '../support/testClients';
import { findItemResult, getStandardTemplate } from '../support/testRecords';
import {
  answerAlert,
  clearRequestLog,
  dropResponse,
  getImageCacheClearCount,
  goOffline,
  goOnline,
  interceptRequests,
  launchApp,
  listRequests,
  listStoredFiles,
  moveToBackground,
  moveToForeground,
  pressButton,
  pressElement,
  readAsyncStorage,
  respondWith,
  respondWithHtml,
  restartApp,
  terminateApp,
  typeText,
  waitForRequest,
  waitForResponse,
} from './support';
import { shiftClock } from './support/clock';
import {
  attachCameraPhoto,
  completeForm,
  markDefect,
  startInspection,
  submitForm,
  waitForDelivery,
  waitForOfflineCache,
} from './support/inspectionActions';
import setUpDriverFleet from './support/setUpDriverFleet';

const WEEK_MS = 7 * 24 * 60 * 60_000;

const fleet = setUpDriverFleet();

function respondWithApiError(status, field_errors) {
  return respondWith(status, {
    error: { code: 'injected', message: 'Injected error', field_errors },
  });
}

async function queueReportOffline() {
  await fleet.openForm();
  goOffline();
  await submitForm();
}

describe('the queue', () => {
  test('acceptance check 8: a report submitted offline is "Queued" and uploads once after reconnecting', async () => {
    await queueReportOffline();
    expect(screen.getByText('Queued')).toBeVisible();

    goOnline();
    await screen.findByText('Submitted');

    expect(await fleet.listStoredInspections()).toHaveLength(1);
  });

  test('sends a queued report when the app returns to the foreground', async () => {
    const interceptor = interceptRequests('POST /inspections', respondWith(502));
    await fleet.openForm();
    await submitForm();
    await waitForResponse('POST /inspections');
    await pressButton('Done');
    moveToBackground();
    // The retry timer would also send the report.
    jest.clearAllTimers();
    interceptor.remove();

    moveToForeground();

    expect(await screen.findByText('Submitted')).toBeVisible();
  });

  test('stores one record when the response is lost after the commit', async () => {
    interceptRequests('POST /inspections', dropResponse, { maxCount: 1 });
    await fleet.openForm();

    await submitForm();
    await waitForDelivery();

    expect(listRequests('POST /inspections')).toHaveLength(2);
    expect(await fleet.listStoredInspections()).toHaveLength(1);
  });

  test('stores one record when Submit is tapped twice', async () => {
    await fleet.openForm();
    await completeForm();
    const submitButton = screen.getByLabelText('Submit');

    pressElement(submitButton);
    pressElement(submitButton);
    await waitForDelivery();

    expect(await fleet.listStoredInspections()).toHaveLength(1);
  });

  test('keeps the receipt open when the second tap on Submit reaches Done', async () => {
    const nativeEvent = { pageX: 200, pageY: 800 };
    await fleet.openForm();
    await completeForm();

    fireEvent.press(screen.getByLabelText('Submit'), { nativeEvent, timeStamp: 0 });
    fireEvent.press(await screen.findByLabelText('Done'), { nativeEvent, timeStamp: 200 });

    expect(await screen.findByText('Sent to the office')).toBeOnTheScreen();
  });

  test('keeps the report queued and the driver signed in behind a captive portal', async () => {
    await fleet.openForm();
    interceptRequests('*', respondWithHtml);
    await submitForm();
    await waitForResponse('POST /inspections');

    clearRequestLog();
    await restartApp();
    await waitForResponse('POST /auth/refresh');

    expect(await screen.findByText('Queued')).toBeVisible();
    expect(screen.getByText('1 inspection not sent')).toBeVisible();
  });

  test('tells the driver that the office has not seen a queued defect', async () => {
    await fleet.openForm();
    goOffline();
    await markDefect('Horn', 'No sound');

    await submitForm();

    expect(screen.getByText('The office has not seen this yet')).toBeVisible();
  });

  test('keeps the labels that the driver saw when the template is edited meanwhile', async () => {
    await queueReportOffline();
    const { id, version } = await getStandardTemplate(fleet.adminClient);
    const items = [{ section: 'Cab', label: 'Air horn', required: true }];
    await fleet.adminClient.patch(`/templates/${id}`).send({ version, items }).expect(200);

    goOnline();
    await waitForDelivery();

    const [inspection] = await fleet.listStoredInspections();
    expect(findItemResult(inspection, 'Horn').result).toBe('pass');
  });

  test('delivers a report whose vehicle is archived meanwhile', async () => {
    await queueReportOffline();
    await fleet.adminClient
      .patch(`/vehicles/${fleet.vehicle.id}`)
      .send({ archived: true })
      .expect(200);

    goOnline();
    await waitForDelivery();

    expect(await fleet.listStoredInspections()).toHaveLength(1);
  });
});

describe('a report that the API rejects', () => {
  beforeEach(async () => {
    const fieldErrors = [{ path: 'odometer', message: 'Check the mileage' }];
    interceptRequests('POST /inspections', respondWithApiError(422, fieldErrors), { maxCount: 1 });
    await fleet.openForm();
    await markDefect('Horn', 'No sound');
    await attachCameraPhoto('Horn');
    await submitForm();
  });

  test('is "Failed" with the message of the API and a warning about its defect', async () => {
    expect(await screen.findByText('Failed')).toBeVisible();
    expect(screen.getByText(/^Check the mileage\sThe office has not seen/)).toBeVisible();
  });

  test('can be reopened and signed again with its answers and photos', async () => {
    await pressButton('Reopen and fix');
    await pressButton(DRIVER_STATEMENT);
    await pressButton('Submit');
    await waitForDelivery();

    const [inspection] = await fleet.listStoredInspections();
    expect(findItemResult(inspection, 'Horn')).toMatchObject({
      note: 'No sound',
      photo_status: 'stored',
    });
  });
});

describe('the offline cache', () => {
  async function restartOffline() {
    await terminateApp();
    goOffline();
    await launchApp();
  }

  test('lets a cold start in airplane mode submit an inspection a week later', async () => {
    await launchApp({ signedInAs: fleet.driverClient });
    await waitForOfflineCache();
    shiftClock(WEEK_MS);
    await restartOffline();

    await startInspection(fleet.vehicle);
    await submitForm();

    expect(screen.getByText('Queued')).toBeVisible();
  });

  test('holds 5,000 vehicles outside the storage that drafts use', async () => {
    const unitNumbers = Array.from({ length: 5000 }, (_, index) => `V${index + 1}`);
    await fleet.adminClient
      .post('/vehicles/import')
      .type('text/csv')
      .send(['Unit', ...unitNumbers].join('\n'))
      .expect(200);
    await launchApp({ signedInAs: fleet.driverClient });
    await waitForOfflineCache();
    await restartOffline();

    await pressButton('Start inspection');
    await typeText('Search vehicles', 'v5000');

    expect(await screen.findByText('Unit V5000')).toBeVisible();
    expect(Object.keys(readAsyncStorage())).toEqual(['account']);
  });
});

describe('a shared phone with a queued report', () => {
  beforeEach(async () => {
    await queueReportOffline();
    await pressButton('Done');
  });

  async function signOut() {
    await pressButton('Open settings');
    await pressButton('Sign out');
    await answerAlert('Sign out');
    await waitFor(() => expect(readAsyncStorage().account).toBeUndefined());
  }

  async function signInOnline(client) {
    await terminateApp();
    goOnline();
    clearRequestLog();
    await launchApp({ signedInAs: client });
  }

  test('has no cached data or images after sign-out', async () => {
    await signOut();

    await waitFor(() => expect(getImageCacheClearCount()).toBe(1));
    expect(listStoredFiles()).toEqual([]);
  });

  test('neither shows nor sends it for the next member', async () => {
    await signOut();

    await signInOnline(await createTestMember(fleet.adminClient));
    await waitForOfflineCache();

    expect(await screen.findByText('No inspections yet')).toBeVisible();
    expect(listRequests('POST /inspections')).toEqual([]);
  });

  test('sends it when its member signs in again', async () => {
    await signOut();

    await signInOnline(await createSecondSession(fleet.driverClient));

    expect(await screen.findByText('Submitted')).toBeVisible();
  });

  test('keeps it through a deactivation and sends it after reactivation', async () => {
    await patchMember(fleet.adminClient, fleet.driverClient, { active: false }).expect(200);
    goOnline();
    await screen.findByText(/Your account has been deactivated/);

    await patchMember(fleet.adminClient, fleet.driverClient, { active: true }).expect(200);
    await signInOnline(await createSecondSession(fleet.driverClient));
    await waitForRequest('POST /inspections');

    expect(await screen.findByText('Submitted')).toBeVisible();
  });
});
