import { ACKNOWLEDGMENT_STATEMENT, DRIVER_STATEMENT, formatVehicleName } from '@rigwalk/common';
import { screen, waitFor } from '@testing-library/react-native';
import readPdfText from '../support/readPdfText';
import { createTestFleet } from '../support/testFleet';
import { uploadTestPhoto } from '../support/testPhotos';
import {
  createTestTemplate,
  createTestVehicle,
  findItemResult,
  reportDefect,
  resolveDefect,
  submitInspection,
} from '../support/testRecords';
import {
  expireAccessToken,
  failRequest,
  findSharedFile,
  goOffline,
  interceptRequests,
  launchApp,
  listSharedFiles,
  loadImage,
  pressButton,
  respondWith,
  truncateResponse,
  waitForRequest,
} from './support';
import { getFlowApi } from './support/flowApi';
import { startInspection, submitForm } from './support/inspectionActions';

const PDF_ROUTE = 'GET /inspections/:id/report.pdf';

const api = getFlowApi();
let adminClient;
let driverClient;
let vehicle;

beforeEach(async () => {
  ({ adminClient, driverClient, vehicle } = await createTestFleet(api));
});

function submitDriverInspection(fields) {
  return submitInspection(driverClient, { vehicle_id: vehicle.id, ...fields });
}

/** Opens the only inspection on the Home screen of client. */
async function openInspection(client) {
  await launchApp({ signedInAs: client });
  await pressButton(formatVehicleName(vehicle));
  await screen.findByText('Signature');
}

describe('report', () => {
  test('shows the readings, remarks and signature', async () => {
    await submitDriverInspection({
      type: 'post_trip',
      odometer: 120450,
      fuel_level: 'Q3',
      remarks: 'Parked in bay 4',
      signature_name: 'Dana M. Driver',
    });

    await openInspection(driverClient);

    expect(screen.getByText('End Mileage 120,450')).toBeOnTheScreen();
    expect(screen.getByText('Fuel 3/4')).toBeOnTheScreen();
    expect(screen.getByText('Parked in bay 4')).toBeOnTheScreen();
    expect(screen.getByText('Dana M. Driver')).toBeOnTheScreen();
    expect(screen.getByText(DRIVER_STATEMENT)).toBeOnTheScreen();
  });

  test('lists the defects before the answers of each section', async () => {
    const template = await createTestTemplate(adminClient);
    await reportDefect(driverClient, { vehicle_id: vehicle.id, template });
    const expectedTexts = [
      'Defects (1)',
      'Horn',
      'No sound',
      'Cab',
      'Brakes',
      'Parking brake',
      'Pass',
      'Cab',
      'Horn',
      'Defect',
    ];

    await openInspection(driverClient);

    const displayedTexts = screen.getAllByText(/./).map((text) => text.props.children);
    expect(displayedTexts.filter((text) => expectedTexts.includes(text))).toEqual(expectedTexts);
  });

  test('shows the note and photo of a passed item', async () => {
    const inspection = await submitDriverInspection({
      resultsByLabel: { Mirrors: { note: 'Adjusted', has_photo: true } },
    });
    await uploadTestPhoto(driverClient, findItemResult(inspection, 'Mirrors'), { width: 800 });

    await openInspection(adminClient);

    expect(screen.getByText('Adjusted')).toBeOnTheScreen();
    expect(await loadImage(screen.getByLabelText('Photo of Mirrors'))).toMatchObject({
      width: 800,
    });
  });

  test('shows the previous defects that it signed off', async () => {
    const defect = await reportDefect(adminClient, { vehicle_id: vehicle.id });
    await resolveDefect(adminClient, defect, { resolution_note: 'New relay' });
    await submitDriverInspection({ acknowledged_defect_ids: [defect.id] });

    await openInspection(driverClient);

    expect(screen.getByText('Previous defects signed off (1)')).toBeOnTheScreen();
    expect(screen.getByText('New relay')).toBeOnTheScreen();
    expect(screen.getByText(ACKNOWLEDGMENT_STATEMENT)).toBeOnTheScreen();
  });

  test('shows a defect on the last of 200 items without rendering every answer', async () => {
    const items = Array.from({ length: 200 }, (_, index) => ({
      section: 'Body',
      label: `Rivet ${index + 1}`,
      required: true,
    }));
    await submitDriverInspection({
      template: await createTestTemplate(adminClient, { items }),
      resultsByLabel: { 'Rivet 200': { result: 'defect', note: 'Sheared off' } },
    });

    await openInspection(driverClient);

    expect(screen.getByText('Sheared off')).toBeOnTheScreen();
    expect(screen.queryByText('Rivet 199')).toBeNull();
  });

  test('offers a driver no administrator action', async () => {
    await reportDefect(driverClient, { vehicle_id: vehicle.id });

    await openInspection(driverClient);

    expect(screen.queryByText('Resolve')).toBeNull();
    expect(screen.queryByText('Mark reviewed')).toBeNull();
  });

  test('loads on "Try again" after a failed request', async () => {
    await submitDriverInspection();
    const respondWithRateLimit = respondWith(429, { error: { code: 'rate_limited' } });
    interceptRequests('GET /inspections/:id', respondWithRateLimit, { maxCount: 1 });
    await launchApp({ signedInAs: driverClient });
    await pressButton(formatVehicleName(vehicle));

    await pressButton('Try again');

    expect(await screen.findByText('Signature')).toBeOnTheScreen();
  });
});

describe('review', () => {
  beforeEach(async () => {
    await submitDriverInspection();
    await openInspection(adminClient);
  });

  test('names the reviewer on the report', async () => {
    await pressButton('Mark reviewed');

    expect(await screen.findByText(/^Reviewed by Alex Admin · /)).toBeOnTheScreen();
    expect(screen.queryByText('Mark reviewed')).toBeNull();
  });

  test('updates the feed row and the unreviewed count', async () => {
    await pressButton('Mark reviewed');
    await pressButton('Back');

    expect(await screen.findByLabelText('Unreviewed: 0')).toBeOnTheScreen();
    expect(await screen.findByText('Reviewed')).toBeOnTheScreen();
  });

  test('reports a failure and leaves the report unreviewed', async () => {
    interceptRequests('POST /inspections/:id/review', failRequest);

    await pressButton('Mark reviewed');

    expect(await screen.findByText(/^Can't reach Rigwalk/)).toBeOnTheScreen();
    expect(screen.getByText('Not reviewed yet')).toBeOnTheScreen();
  });
});

describe('photo viewer', () => {
  test('loads the full photo after the access token has expired', async () => {
    const defect = await reportDefect(driverClient, {
      vehicle_id: vehicle.id,
      resultFields: { has_photo: true },
    });
    await uploadTestPhoto(driverClient, defect, { width: 1600, height: 1200 });
    await openInspection(driverClient);
    await loadImage(screen.getByLabelText('Photo of Horn'));
    expireAccessToken();

    await pressButton('Open photo of Horn');
    await waitFor(() => expect(screen.queryByText('Signature')).not.toBeOnTheScreen());

    const image = await loadImage(screen.getByLabelText('Photo of Horn'));
    expect(image).toMatchObject({ width: 1600, height: 1200 });
  });
});

describe('Share PDF', () => {
  beforeEach(async () => {
    await submitDriverInspection({ remarks: 'Parked in bay 4' });
    await openInspection(driverClient);
  });

  test('gives a driver a copy of their own report', async () => {
    await pressButton('Share PDF');

    const { mimeType, bytes } = await findSharedFile();
    expect(mimeType).toBe('application/pdf');
    expect(readPdfText(bytes)).toContain('Parked in bay 4');
  });

  test('downloads after the access token has expired', async () => {
    expireAccessToken();

    await pressButton('Share PDF');

    expect((await findSharedFile()).bytes.toString('latin1')).toMatch(/^%PDF/);
  });

  test('reports an interrupted download and shares nothing', async () => {
    interceptRequests(PDF_ROUTE, truncateResponse);

    await pressButton('Share PDF');

    expect(await screen.findByText(/^The download didn't finish/)).toBeOnTheScreen();
    expect(listSharedFiles()).toEqual([]);
  });

  test('names the connection as the cause when offline', async () => {
    goOffline();

    await pressButton('Share PDF');

    expect(await screen.findByText(/^Can't reach Rigwalk/)).toBeOnTheScreen();
  });

  test.each(['Cancel download', 'Back'])('aborts the download on "%s"', async (buttonLabel) => {
    const sendNoResponse = jest.fn(() => new Promise(() => {}));
    interceptRequests(PDF_ROUTE, sendNoResponse);
    await pressButton('Share PDF');
    await waitForRequest(PDF_ROUTE);

    await pressButton(buttonLabel);

    const [, request] = sendNoResponse.mock.lastCall;
    await waitFor(() => expect(request.signal.aborted).toBe(true));
    expect(screen.queryByText(/^The download didn't finish/)).toBeNull();
  });
});

describe('receipt', () => {
  async function openReceipt(inspectedVehicle) {
    await launchApp({ signedInAs: driverClient });
    await startInspection(inspectedVehicle);
    await submitForm();
  }

  test('leads from a tractor to a list of only the trailers', async () => {
    const tractor = await createTestVehicle(adminClient, { vehicle_type: 'tractor' });
    await createTestVehicle(adminClient, { unit_number: 'T-18', vehicle_type: 'trailer' });
    await openReceipt(tractor);

    await pressButton('Inspect trailer next');

    expect(await screen.findByText('Trailer T-18')).toBeOnTheScreen();
    expect(screen.queryByText(formatVehicleName(vehicle))).toBeNull();
  });
});
