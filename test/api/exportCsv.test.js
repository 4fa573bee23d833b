import Papa from 'papaparse';
import { setUpTestApi } from '../support/testApi.js';
import { createTestMember } from '../support/testClients.js';
import { getCurrentRange } from '../support/testExports.js';
import { createTestFleet } from '../support/testFleet.js';
import { uploadTestPhoto } from '../support/testPhotos.js';
import {
  createTestTemplate,
  createTestVehicle,
  reportDefect,
  resolveDefect,
  submitInspection,
} from '../support/testRecords.js';

const api = setUpTestApi();
let adminClient;
let driverClient;
let vehicle;

beforeEach(async () => {
  ({ adminClient, driverClient, vehicle } = await createTestFleet(api));
});

function requestCsv() {
  return adminClient.get('/export.csv').query(getCurrentRange()).expect(200);
}

async function downloadRows() {
  const response = await requestCsv();
  return Papa.parse(response.text, { header: true, skipEmptyLines: true, newline: '\n' }).data;
}

async function downloadHornRows() {
  const rows = await downloadRows();
  return rows.filter((row) => row.item === 'Horn');
}

test('sends a UTF-8 CSV attachment', async () => {
  await submitInspection(driverClient, { vehicle_id: vehicle.id });

  const response = await requestCsv();

  expect(response.headers).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': expect.stringMatching(/^attachment; filename="?inspections_.+\.csv/),
  });
});

test('begins with a byte order mark and the header row', async () => {
  await submitInspection(driverClient, { vehicle_id: vehicle.id });

  const response = await requestCsv();

  expect(response.text.split('\n')[0]).toBe(
    '\uFEFFinspection_id,submitted_at,type,vehicle_unit,vin,driver,odometer,fuel,section,item,result,note,resolved,photo_reference',
  );
});

test('writes every column of an item result', async () => {
  const truck = await createTestVehicle(adminClient, {
    unit_number: '0104',
    vin: '3AKJHHDR5KSKA1234',
  });
  const submitted_at = new Date().toISOString();
  const defect = await reportDefect(driverClient, {
    vehicle_id: truck.id,
    fuel_level: 'Q1',
    submitted_at,
  });

  expect(await downloadHornRows()).toEqual([
    {
      inspection_id: defect.inspection_id,
      submitted_at,
      type: 'pre_trip',
      vehicle_unit: '0104',
      vin: '3AKJHHDR5KSKA1234',
      driver: 'Dana Driver',
      odometer: '120000',
      fuel: 'Q1',
      section: 'Cab',
      item: 'Horn',
      result: 'defect',
      note: 'No sound',
      resolved: 'false',
      photo_reference: '',
    },
  ]);
});

test('orders rows by submitted_at and then by item position', async () => {
  const laterInspection = await submitInspection(driverClient, { vehicle_id: vehicle.id });
  const earlierInspection = await submitInspection(driverClient, {
    vehicle_id: vehicle.id,
    submitted_at: new Date(Date.now() - 60_000).toISOString(),
  });

  const rows = await downloadRows();

  const itemResults = [...earlierInspection.item_results, ...laterInspection.item_results];
  expect(rows).toMatchObject(
    itemResults.map(({ inspection_id, item_label }) => ({ inspection_id, item: item_label })),
  );
});

test('writes photo_reference only on the row that has the photo', async () => {
  const defect = await reportDefect(driverClient, {
    vehicle_id: vehicle.id,
    resultFields: { has_photo: true },
  });
  const photoKey = await uploadTestPhoto(driverClient, defect);

  const rows = await downloadRows();

  expect(rows.filter((row) => row.photo_reference)).toMatchObject([
    { item: 'Horn', photo_reference: photoKey },
  ]);
});

test('marks a resolved defect and its repeat report as resolved', async () => {
  const defect = await reportDefect(driverClient, { vehicle_id: vehicle.id });
  await reportDefect(driverClient, {
    vehicle_id: vehicle.id,
    resultFields: { duplicate_of_defect_id: defect.id },
  });
  await resolveDefect(adminClient, defect);

  expect(await downloadHornRows()).toMatchObject([{ resolved: 'true' }, { resolved: 'true' }]);
});

test('marks no other result of the report as resolved', async () => {
  const defectFields = { result: 'defect', note: 'Broken' };
  const { item_results } = await submitInspection(driverClient, {
    vehicle_id: vehicle.id,
    resultsByLabel: { Horn: defectFields, Tires: defectFields },
  });
  const [openDefect, resolvedDefect] = item_results.filter(({ result }) => result === 'defect');
  await resolveDefect(adminClient, resolvedDefect);

  const rows = await downloadRows();

  expect(rows.filter((row) => row.result === 'defect' || row.resolved !== 'false')).toMatchObject([
    { item: openDefect.item_label, resolved: 'false' },
    { item: resolvedDefect.item_label, resolved: 'true' },
  ]);
});

test.each([
  'José Muñoz y Nguyễn 🚚',
  'The "left" one, maybe',
  'One\ntwo\r\nthree',
  "C:\\new\n\\.\nit's \\N",
])('preserves the note %j', async (note) => {
  await reportDefect(driverClient, { vehicle_id: vehicle.id, resultFields: { note } });

  expect(await downloadHornRows()).toMatchObject([{ note }]);
});

test('preserves multi-byte characters across the chunks of a large file', async () => {
  const note = '€'.repeat(1000);
  const labels = Array.from({ length: 150 }, (_, index) => `Item ${index}`);
  const template = await createTestTemplate(adminClient, {
    items: labels.map((label) => ({ section: 'Cab', label, required: true })),
  });
  await submitInspection(driverClient, {
    vehicle_id: vehicle.id,
    template,
    resultsByLabel: Object.fromEntries(labels.map((label) => [label, { note }])),
  });

  expect(await downloadRows()).toMatchObject(labels.map((label) => ({ item: label, note })));
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)'])(
  'prefixes %s with an apostrophe in every text column',
  async (text) => {
    const memberClient = await createTestMember(adminClient, { display_name: text });
    const truck = await createTestVehicle(adminClient, { unit_number: text });
    const template = await createTestTemplate(adminClient, {
      items: [{ section: text, label: text, required: true }],
    });
    await submitInspection(memberClient, {
      vehicle_id: truck.id,
      template,
      resultsByLabel: { [text]: { note: text } },
    });

    const [{ vehicle_unit, driver, section, item, note }] = await downloadRows();

    expect([vehicle_unit, driver, section, item, note]).toEqual(Array(5).fill(`'${text}`));
  },
);
