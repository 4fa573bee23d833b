import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import { subMonths } from 'date-fns/subMonths';
import readPdfText from '../support/readPdfText';
import { DAYTIME_TIME_ZONE } from '../support/testClients';
import { createTestFleet } from '../support/testFleet';
import { getResource } from '../support/testRecords';
import {
  failRequest,
  findSharedFile,
  goOffline,
  holdResponses,
  interceptRequests,
  launchApp,
  listSharedFiles,
  pressButton,
  respondWith,
  selectDate,
  truncateResponse,
} from './support';
import { getFlowApi } from './support/flowApi';
import { inspectNewVehicle, seedInspections } from './support/inspectionLists';

const CSV_HEADER =
  'inspection_id,submitted_at,type,vehicle_unit,vin,driver,odometer,fuel,section,item,result,note,resolved,photo_reference';

const api = getFlowApi();
let fleet;
let today;
let lastMonthInspection;
let currentInspection;

/** Returns the 15th of the month that is monthsAgo before the organization's current one. */
function getMidMonthDate(monthsAgo) {
  return subMonths(setDate(parseISO(today), 15), monthsAgo);
}

beforeAll(async () => {
  fleet = await createTestFleet(api, { time_zone: DAYTIME_TIME_ZONE });
  ({ today } = await getResource(fleet.adminClient, '/dashboard'));
  lastMonthInspection = await inspectNewVehicle(fleet, '104', {
    submitted_at: getMidMonthDate(1).toISOString(),
  });
  currentInspection = await inspectNewVehicle(fleet, '212');
});

async function openExport(adminClient = fleet.adminClient) {
  await launchApp({ signedInAs: adminClient });
  await screen.findByText('Live');
  await pressButton('Open menu');
  await pressButton('Export');
}

async function exportCsv() {
  await pressButton('Export CSV');
  const { bytes } = await findSharedFile();
  // trim also removes the byte order mark.
  const [header, ...rows] = Buffer.from(bytes).toString().trim().split(/\r?\n/);
  return { header, inspectionIds: rows.map((row) => row.split(',')[0]) };
}

function listIdPerItem(inspection) {
  return inspection.item_results.map((itemResult) => itemResult.inspection_id);
}

test('acceptance check 10: the CSV of last month has one row per item and the listed columns', async () => {
  await openExport();

  await pressButton('Last month');

  expect(await exportCsv()).toEqual({
    header: CSV_HEADER,
    inspectionIds: listIdPerItem(lastMonthInspection),
  });
});

test("takes today from the organization's date", async () => {
  interceptRequests('GET /dashboard', async (forwardRequest) => {
    const response = await forwardRequest();
    const body = { ...JSON.parse(response.bytes), today: '2024-03-01' };
    return { ...response, bytes: Buffer.from(JSON.stringify(body)) };
  });
  await openExport();

  await pressButton('Last month');

  expect(await screen.findByLabelText('To: Feb 29, 2024')).toBeVisible();
});

test('exports up to a date from the picker', async () => {
  await openExport();

  await pressButton(/^To: /);
  await selectDate(addDays(getMidMonthDate(1), 5));

  expect((await exportCsv()).inspectionIds).toEqual(listIdPerItem(lastMonthInspection));
});

test('exports only the selected vehicle', async () => {
  await openExport();

  await pressButton('Vehicle: All vehicles');
  await pressButton('Unit 212');

  expect((await exportCsv()).inspectionIds).toEqual(listIdPerItem(currentInspection));
});

test('shares the reports of the range as one PDF', async () => {
  await openExport();

  await pressButton('Export PDF');

  const file = await findSharedFile();
  expect(file).toMatchObject({
    fileName: expect.stringMatching(/\.pdf$/),
    mimeType: 'application/pdf',
  });
  expect(readPdfText(file.bytes)).toMatch(/Unit 104.*Unit 212/);
});

test('shows "No inspections in this range" for a driver without reports', async () => {
  await openExport();

  await pressButton('Driver: All drivers');
  await pressButton('Alex Admin');

  expect(await screen.findByText('No inspections in this range')).toBeVisible();
  expect(screen.getByLabelText('Export CSV')).toBeDisabled();
});

test('refuses a range of more than 12 months', async () => {
  await openExport();

  await pressButton(/^From: /);
  await selectDate(getMidMonthDate(13));

  expect(await screen.findByText('Choose a range of 12 months or less')).toBeVisible();
  expect(screen.getByLabelText('Export CSV')).toBeDisabled();
});

test('offers only CSV for more than 1,000 inspections', async () => {
  const largeFleet = await createTestFleet(api);
  await seedInspections(largeFleet, 1001);

  await openExport(largeFleet.adminClient);

  expect(await screen.findByText(/^A PDF holds up to 1,000/)).toBeVisible();
  expect(screen.getByLabelText('Export PDF')).toBeDisabled();
  expect(screen.getByLabelText('Export CSV')).toBeEnabled();
});

test('shows progress during the download', async () => {
  holdResponses('GET /export.csv');
  await openExport();

  await pressButton('Export CSV');

  expect(await screen.findByText('Preparing the file…')).toBeVisible();
});

test('shares no file after an interrupted download', async () => {
  interceptRequests('GET /export.csv', truncateResponse);
  await openExport();

  await pressButton('Export CSV');

  expect(await screen.findByText(/^The download didn't finish/)).toBeVisible();
  expect(listSharedFiles()).toEqual([]);
});

test('says that other exports are running after a 429 response', async () => {
  interceptRequests('GET /export.csv', respondWith(429));
  await openExport();

  await pressButton('Export CSV');

  expect(await screen.findByText(/^Other exports are running/)).toBeVisible();
});

test('counts again with Try again after an error', async () => {
  const interceptor = interceptRequests('GET /export/count', failRequest);
  await openExport();
  await screen.findByText(/^Can't reach Rigwalk/);
  interceptor.remove();

  await pressButton('Try again');

  expect(await screen.findByText('2 inspections in this range')).toBeVisible();
});

test('disables the export with the reason while offline', async () => {
  await openExport();
  await screen.findByText('2 inspections in this range');

  goOffline();

  expect(await screen.findByText('Reconnect to export.')).toBeVisible();
  expect(screen.getByLabelText('Export CSV')).toBeDisabled();
});
