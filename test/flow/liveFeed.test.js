import { screen, waitFor } from '@testing-library/react-native';
import { FEED_POLL_INTERVAL_MS } from '../../src/config/timeouts';
import { createTestMember, patchMember } from '../support/testClients';
import { createTestFleet } from '../support/testFleet';
import { uploadTestPhoto } from '../support/testPhotos';
import {
  createTestTemplate,
  listAllIds,
  reportDefect,
  submitInspection,
} from '../support/testRecords';
import {
  advanceTime,
  blockSockets,
  clearRequestLog,
  failRequest,
  getOpenSocketCount,
  goOffline,
  goOnline,
  holdResponses,
  interceptRequests,
  listRequests,
  loadImage,
  moveToBackground,
  moveToForeground,
  pressButton,
  waitForRequest,
  waitForResponse,
} from './support';
import { getFlowApi } from './support/flowApi';
import {
  inspectNewVehicle,
  launchLiveFeed,
  listLoadedRows,
  scrollToListEnd,
  seedInspections,
  waitForRowCount,
} from './support/inspectionLists';

const api = getFlowApi();
let fleet;

beforeEach(async () => {
  fleet = await createTestFleet(api);
});

function reportDefectWithPendingPhoto() {
  return reportDefect(fleet.driverClient, {
    vehicle_id: fleet.vehicle.id,
    resultFields: { has_photo: true },
  });
}

function markReviewed(inspection) {
  return fleet.adminClient.post(`/inspections/${inspection.id}/review`).send({}).expect(200);
}

function listLoadedIds() {
  return listLoadedRows().map((row) => row.id);
}

describe('events', () => {
  test('acceptance check 7: a report appears on the feed with its defect count and photo', async () => {
    await launchLiveFeed(fleet.adminClient);

    const itemResult = await reportDefectWithPendingPhoto();
    expect(await screen.findByText('1 defect')).toBeVisible();
    await uploadTestPhoto(fleet.driverClient, itemResult);

    const image = await loadImage(await screen.findByLabelText('Inspection photo'));
    expect(image.width).toBeGreaterThan(0);
  });

  test('updates the tiles', async () => {
    await launchLiveFeed(fleet.adminClient);

    await reportDefectWithPendingPhoto();

    expect(await screen.findByLabelText('Open defects: 1')).toBeVisible();
  });

  test('updates an open inspection', async () => {
    const itemResult = await reportDefectWithPendingPhoto();
    await launchLiveFeed(fleet.adminClient);
    await pressButton('1 defect');
    await screen.findByText('Photo pending');

    await uploadTestPhoto(fleet.driverClient, itemResult);

    expect(await screen.findByLabelText('Open photo of Horn')).toBeVisible();
  });

  test('adds a defect to the open defect list', async () => {
    await launchLiveFeed(fleet.adminClient);
    await pressButton('Open defects: 0');
    await screen.findByText('No open defects');

    await reportDefectWithPendingPhoto();

    expect(await screen.findByText('No sound')).toBeVisible();
  });

  test('updates the service status in the open vehicle list', async () => {
    await launchLiveFeed(fleet.adminClient);
    await pressButton('Open menu');
    await pressButton('Vehicles');
    await waitForRowCount(1);

    await reportDefectWithPendingPhoto();

    await waitFor(() => expect(listLoadedRows()[0].service_status).toBe('certification_required'));
  });

  test('adds only the reports that match the filters', async () => {
    await launchLiveFeed(fleet.adminClient);
    await inspectNewVehicle(fleet, '104');
    await pressButton('Driver filter: All');
    await pressButton('Alex Admin');
    await screen.findByText('No inspections match');

    await inspectNewVehicle(fleet, '212');
    const matchingInspection = await submitInspection(fleet.adminClient, {
      vehicle_id: fleet.vehicle.id,
    });

    await waitFor(() => expect(listLoadedIds()).toEqual([matchingInspection.id]));
  });

  test('removes a row that stops matching the filters', async () => {
    const inspection = await inspectNewVehicle(fleet, '104');
    await launchLiveFeed(fleet.adminClient);
    await pressButton('Unreviewed: 1');
    await screen.findByLabelText('Status filter: Submitted');
    await waitForRowCount(1);

    await markReviewed(inspection);

    expect(await screen.findByText('No inspections match')).toBeVisible();
  });

  test('refetches the list when the request for a changed row fails', async () => {
    await launchLiveFeed(fleet.adminClient);
    interceptRequests('GET /inspections', failRequest, { maxCount: 1 });

    await inspectNewVehicle(fleet, '104');

    expect(await screen.findByText('Unit 104')).toBeVisible();
  });
});

describe('a list with several pages', () => {
  beforeEach(async () => {
    await seedInspections(fleet, 150);
    await launchLiveFeed(fleet.adminClient);
    await waitForRowCount(50);
    scrollToListEnd();
    await waitForRowCount(100);
  });

  test('loads the rows of 100 events with two requests and no gap', async () => {
    const template = await createTestTemplate(fleet.adminClient);
    clearRequestLog();
    // All events arrive during the first request, however slow the machine is.
    const responseGate = holdResponses('GET /inspections');

    await Promise.all(
      Array.from({ length: 100 }, () =>
        submitInspection(fleet.driverClient, { vehicle_id: fleet.vehicle.id, template }),
      ),
    );
    responseGate.release();
    await waitForRowCount(200);

    const storedIds = await listAllIds(fleet.adminClient, '/inspections');
    expect(listLoadedIds()).toEqual(storedIds.slice(0, 200));
    expect(listRequests('GET /inspections')).toHaveLength(2);
  });

  test('keeps a report that arrives while the next page loads', async () => {
    clearRequestLog();
    const nextPageGate = holdResponses('GET /inspections');
    scrollToListEnd();
    await waitForRequest('GET /inspections');
    interceptRequests('GET /inspections', (forwardRequest) => forwardRequest());

    await inspectNewVehicle(fleet, '104');
    await waitForResponse('GET /inspections');
    nextPageGate.release();
    await waitForRowCount(151);

    expect(listLoadedIds()).toEqual(await listAllIds(fleet.adminClient, '/inspections'));
  });
});

describe('connection', () => {
  beforeEach(() => launchLiveFeed(fleet.adminClient));

  test('polls while the socket is down', async () => {
    blockSockets();
    await screen.findByText('Reconnecting…');
    await inspectNewVehicle(fleet, '104');

    advanceTime(FEED_POLL_INTERVAL_MS);

    expect(await screen.findByText('Unit 104')).toBeVisible();
  });

  test('loads the reports that it missed after a reconnect', async () => {
    const socketBlock = blockSockets();
    await inspectNewVehicle(fleet, '104');

    socketBlock.unblock();

    expect(await screen.findByText('Unit 104')).toBeVisible();
  });

  test.each([
    ['the network returns', goOffline, goOnline],
    ['the app returns to the foreground', moveToBackground, moveToForeground],
  ])('reconnects when %s', async (_description, suspendFeed, resumeFeed) => {
    suspendFeed();
    await waitFor(() => expect(screen.queryByText('Live')).not.toBeOnTheScreen());

    resumeFeed();

    await screen.findByText('Live');
    expect(getOpenSocketCount()).toBe(1);
  });

  test('shows Driver Home when the administrator is demoted', async () => {
    const otherAdminClient = await createTestMember(fleet.adminClient, { role: 'admin' });

    await patchMember(otherAdminClient, fleet.adminClient, { role: 'driver' }).expect(200);

    expect(await screen.findByText('Tap Start inspection before your first trip.')).toBeVisible();
  });
});
