import { MAX_PDF_INSPECTION_COUNT } from '@rigwalk/common';
import readPdfText from '../support/readPdfText.js';
import { setUpServerProcess } from '../support/serverProcess.js';
import { copyInspection, getCurrentRange, submitInspectionAt } from '../support/testExports.js';
import { createTestFleet } from '../support/testFleet.js';
import { submitInspection } from '../support/testRecords.js';

const api = setUpServerProcess();
let adminClient;
let driverClient;
let vehicle;

beforeEach(async () => {
  ({ adminClient, driverClient, vehicle } = await createTestFleet(api));
});

function requestRange() {
  return adminClient.get('/export.pdf').query(getCurrentRange());
}

async function readReportIds() {
  const response = await requestRange().expect(200);
  return readPdfText(response.body).match(/(?<=report ID )\S+/g);
}

test('orders reports by submitted_at', async () => {
  const laterInspection = await submitInspection(driverClient, { vehicle_id: vehicle.id });
  const earlierInspection = await submitInspectionAt(driverClient, new Date(Date.now() - 60_000), {
    vehicle_id: vehicle.id,
  });

  expect(await readReportIds()).toEqual([earlierInspection.id, laterInspection.id]);
});

test('prints every report of a range that needs several queries', async () => {
  const inspection = await submitInspection(driverClient, { vehicle_id: vehicle.id });
  await copyInspection(api, inspection, 44);

  expect(new Set(await readReportIds()).size).toBe(45);
});

test('returns 422 with the count for a range over the limit', async () => {
  const inspection = await submitInspection(driverClient, { vehicle_id: vehicle.id });
  await copyInspection(api, inspection, MAX_PDF_INSPECTION_COUNT);

  const response = await requestRange().expect(422);

  expect(response.body.error.field_errors[0].message).toContain('1,001 inspections');
});
