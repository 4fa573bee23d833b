import {
  ACKNOWLEDGMENT_STATEMENT,
  DRIVER_STATEMENT,
  MAX_TEMPLATE_ITEM_COUNT,
  RESOLUTION_STATEMENTS,
} from '@rigwalk/common';
import sharp from 'sharp';
import readPdfText from '../support/readPdfText.js';
import { setUpServerProcess } from '../support/serverProcess.js';
import { createTestMember, createTestOrganization } from '../support/testClients.js';
import { submitInspectionAt } from '../support/testExports.js';
import { createTestFleet } from '../support/testFleet.js';
import { createTestJpeg, requestPhotoUpload, uploadTestPhoto } from '../support/testPhotos.js';
import {
  createTestTemplate,
  createTestVehicle,
  reportDefect,
  resolveDefect,
  submitInspection,
} from '../support/testRecords.js';

const EXIF_ORIENTATION_ROTATED_90 = 6;

const api = setUpServerProcess();
let adminClient;
let driverClient;
let vehicle;

beforeEach(async () => {
  ({ adminClient, driverClient, vehicle } = await createTestFleet(api, {
    time_zone: 'America/Los_Angeles',
  }));
});

function requestReport(inspectionId, client = adminClient) {
  return client.get(`/inspections/${inspectionId}/report.pdf`);
}

async function readReportText(inspectionId) {
  const response = await requestReport(inspectionId).expect(200);
  return readPdfText(response.body);
}

async function readImageSizes(inspectionId) {
  const response = await requestReport(inspectionId).expect(200);
  const matches = response.body.toString('latin1').matchAll(/\/Width (\d+)\s+\/Height (\d+)/g);
  return [...matches].map(([, width, height]) => `${width}x${height}`);
}

function removeSigningTimes(text) {
  return text.replace(/Signed \w+ \d+, \d+, [\d:]+ [AP]M P[SD]T /g, '');
}

describe('GET /inspections/:id/report.pdf', () => {
  test('prints the carrier and its USDOT number', async () => {
    await adminClient.patch('/organization').send({ usdot_number: '1234567' }).expect(200);
    const inspection = await submitInspection(driverClient, { vehicle_id: vehicle.id });

    expect(await readReportText(inspection.id)).toContain('Test Freight USDOT 1234567');
  });

  test('prints the vehicle, local time, driver, odometer and fuel level', async () => {
    const truck = await createTestVehicle(adminClient, {
      unit_number: '104',
      vin: '3AKJHHDR5KSKA1234',
    });
    const inspection = await submitInspectionAt(driverClient, '2026-02-01T07:30:00Z', {
      vehicle_id: truck.id,
      type: 'post_trip',
      fuel_level: 'Q3',
    });

    expect(await readReportText(inspection.id)).toContain(
      [
        'Unit 104 · Post-trip ✓ No defects',
        'Date and time Jan 31, 2026, 11:30 PM PST',
        'Driver Dana Driver',
        'VIN 3AKJHHDR5KSKA1234',
        'Odometer (End Mileage) 120,000',
        'Fuel level 3/4',
      ].join(' '),
    );
  });

  test('prints the three signatures of a defect with their wording', async () => {
    const defect = await reportDefect(driverClient, {
      vehicle_id: vehicle.id,
      signature_name: 'José Muñoz',
    });
    await resolveDefect(adminClient, defect);
    const nextDriverClient = await createTestMember(adminClient, { display_name: 'Linh Nguyễn' });
    await submitInspection(nextDriverClient, {
      vehicle_id: vehicle.id,
      acknowledged_defect_ids: [defect.id],
    });

    const text = await readReportText(defect.inspection_id);

    expect(removeSigningTimes(text)).toContain(
      [
        `Driver’s signature José Muñoz ${DRIVER_STATEMENT}`,
        `Carrier’s certification Alex Admin ${RESOLUTION_STATEMENTS.repaired}`,
        `Next driver’s sign-off Linh Nguyễn ${ACKNOWLEDGMENT_STATEMENT}`,
      ].join(' '),
    );
  });

  test.each(['张伟 (Wei)', '陳 (Chen)', 'ਗੁਰਮੀਤ (Gurmeet)'])(
    'prints the signature %s in a font of its script',
    async (name) => {
      const inspection = await submitInspection(driverClient, {
        vehicle_id: vehicle.id,
        signature_name: name,
      });

      expect(await readReportText(inspection.id)).toContain(`Driver’s signature ${name}`);
    },
  );

  test('prints the name of an emoji', async () => {
    const inspection = await submitInspection(driverClient, {
      vehicle_id: vehicle.id,
      remarks: 'Brakes 👍🏽, lights ⚠️',
    });

    expect(await readReportText(inspection.id)).toContain('Brakes [thumbs up], lights [warning]');
  });

  test('marks the missing signatures of an open defect', async () => {
    const defect = await reportDefect(driverClient, { vehicle_id: vehicle.id });

    expect(await readReportText(defect.inspection_id)).toContain(
      'Carrier’s certification Not signed yet Next driver’s sign-off Not signed yet',
    );
  });

  test('prints an amended resolution with its mechanic, amendment time and earlier note', async () => {
    const defect = await reportDefect(driverClient, { vehicle_id: vehicle.id });
    await resolveDefect(adminClient, defect, { mechanic_name: 'Sam Ortiz' });
    await adminClient
      .patch(`/inspections/${defect.inspection_id}`)
      .send({ item_result_id: defect.id, resolution_note: 'Replaced the relay' })
      .expect(200);

    expect(await readReportText(defect.inspection_id)).toMatch(
      /Mechanic: Sam Ortiz Replaced the relay Note amended .+? P[SD]T Earlier note: Replaced the fuse/,
    );
  });

  test('prints the earlier defects that the report acknowledged', async () => {
    const defect = await reportDefect(adminClient, { vehicle_id: vehicle.id });
    await resolveDefect(adminClient, defect);
    const inspection = await submitInspection(driverClient, {
      vehicle_id: vehicle.id,
      acknowledged_defect_ids: [defect.id],
    });

    const text = await readReportText(inspection.id);

    expect(removeSigningTimes(text)).toContain(
      `Replaced the fuse Next driver’s sign-off Dana Driver ${ACKNOWLEDGMENT_STATEMENT}`,
    );
  });

  test('marks a repeat report of an open defect', async () => {
    const defect = await reportDefect(driverClient, { vehicle_id: vehicle.id });
    const repeat = await reportDefect(driverClient, {
      vehicle_id: vehicle.id,
      resultFields: { duplicate_of_defect_id: defect.id },
    });

    expect(await readReportText(repeat.inspection_id)).toContain('Repeat report. First reported');
  });

  test('prints every answer of the longest checklist', async () => {
    const labels = Array.from({ length: MAX_TEMPLATE_ITEM_COUNT }, (_, index) => `Item ${index}`);
    const template = await createTestTemplate(adminClient, {
      items: labels.map((label) => ({ section: 'Cab', label, required: true })),
    });
    const inspection = await submitInspection(driverClient, { vehicle_id: vehicle.id, template });

    const text = await readReportText(inspection.id);

    expect(text.match(/Item \d+(?= ✓ Pass)/g)).toEqual(labels);
  });

  test('wraps long remarks onto the next page without losing a word', async () => {
    const words = Array.from({ length: 500 }, (_, index) => `WORD${index}`);
    const inspection = await submitInspection(driverClient, {
      vehicle_id: vehicle.id,
      remarks: words.join(' '),
    });

    const text = await readReportText(inspection.id);

    expect(text.match(/WORD\d+/g)).toEqual(words);
  });

  test('repeats the carrier and the vehicle on a later page', async () => {
    const inspection = await submitInspection(driverClient, {
      vehicle_id: vehicle.id,
      remarks: 'Line\n'.repeat(40),
    });

    expect(await readReportText(inspection.id)).toMatch(
      new RegExp(`Test Freight Unit ${vehicle.unit_number} · Pre-trip · [^(]+ \\(continued\\)`),
    );
  });

  test('numbers every page', async () => {
    const inspection = await submitInspection(driverClient, {
      vehicle_id: vehicle.id,
      remarks: 'Line\n'.repeat(40),
    });

    const text = await readReportText(inspection.id);

    expect(text.match(/Page \d+ of \d+/g)).toEqual(['Page 1 of 2', 'Page 2 of 2']);
  });

  test.each(['defect', 'pass'])('embeds one downscaled photo of a %s result', async (result) => {
    const itemResult = await reportDefect(driverClient, {
      vehicle_id: vehicle.id,
      resultFields: { result, has_photo: true },
    });
    await uploadTestPhoto(driverClient, itemResult, { width: 1600, height: 1200 });

    expect(await readImageSizes(itemResult.inspection_id)).toEqual(['640x480']);
  });

  test('applies the EXIF orientation of a photo', async () => {
    const defect = await reportDefect(driverClient, {
      vehicle_id: vehicle.id,
      resultFields: { has_photo: true },
    });
    const imageBytes = await sharp(await createTestJpeg({ width: 1600, height: 1200 }))
      .withMetadata({ orientation: EXIF_ORIENTATION_ROTATED_90 })
      .toBuffer();
    await requestPhotoUpload(driverClient, defect, imageBytes).expect(201);

    expect(await readImageSizes(defect.inspection_id)).toEqual(['360x480']);
  });

  test('marks a photo that has not been uploaded', async () => {
    const defect = await reportDefect(driverClient, {
      vehicle_id: vehicle.id,
      resultFields: { has_photo: true },
    });

    expect(await readReportText(defect.inspection_id)).toContain('Photo pending');
  });

  test('sends a PDF to the driver of the inspection', async () => {
    const inspection = await submitInspection(driverClient, { vehicle_id: vehicle.id });

    const response = await requestReport(inspection.id, driverClient).expect(200);

    expect(response.type).toBe('application/pdf');
  });

  test.each([
    ['another driver', () => createTestMember(adminClient)],
    ['another organization', () => createTestOrganization(api)],
  ])('returns 404 to %s', async (description, createClient) => {
    const inspection = await submitInspection(driverClient, { vehicle_id: vehicle.id });

    const response = await requestReport(inspection.id, await createClient());

    expect(response.status).toBe(404);
  });
});
