import { randomUUID } from 'node:crypto';
import { DRIVER_STATEMENT } from '@rigwalk/common';
import { addHours } from 'date-fns/addHours';
import { subDays } from 'date-fns/subDays';
import { setUpTestApi } from '../support/testApi.js';
import { createTestMember, createTestOrganization } from '../support/testClients.js';
import {
  buildSubmission,
  createTestTemplate,
  createTestVehicle,
  findItemResult,
  getResource,
  submitInspection,
} from '../support/testRecords.js';

const api = setUpTestApi();
let adminClient;
let driverClient;
let vehicle;
let template;

beforeAll(async () => {
  adminClient = await createTestOrganization(api);
  driverClient = await createTestMember(adminClient);
});

beforeEach(async () => {
  vehicle = await createTestVehicle(adminClient, { vin: '1FUJGLDR5CLBP8834' });
  template = await createTestTemplate(adminClient);
});

function submitReport(fields) {
  return submitInspection(driverClient, { vehicle_id: vehicle.id, template, ...fields });
}

function buildPassResult(templateItem) {
  return { id: randomUUID(), template_item_id: templateItem.id, result: 'pass' };
}

describe('POST /inspections', () => {
  test('returns 201 with the record', async () => {
    const submission = await buildSubmission(driverClient, {
      vehicle_id: vehicle.id,
      template,
      remarks: 'Washed',
    });

    const response = await driverClient.post('/inspections').send(submission);

    const { signature_confirmed, ...storedFields } = submission;
    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      ...storedFields,
      org_id: vehicle.org_id,
      unit_number: vehicle.unit_number,
      vin: vehicle.vin,
      vehicle_type: vehicle.vehicle_type,
      driver_name: 'Dana Driver',
      signature_statement: DRIVER_STATEMENT,
      received_at: new Date(response.body.received_at).toISOString(),
      status: 'submitted',
      reviewed_by: null,
      reviewer_name: null,
      reviewed_at: null,
      defect_count: 0,
      photo_key: null,
      acknowledged_defects: [],
      item_results: template.items.map((item, index) => ({
        ...submission.item_results[index],
        inspection_id: submission.id,
        section: item.section,
        item_label: item.label,
        note: null,
        photo_key: null,
        photo_status: 'none',
        resolved: false,
        resolution_note: null,
      })),
    });
  });

  test('returns the record that GET /inspections/:id returns', async () => {
    const inspection = await submitReport({
      remarks: 'José said "it\'s fine"\n\\ 🚚',
      resultsByLabel: {
        Horn: { result: 'defect', note: '{"a",\\u0000} \'); --', has_photo: true },
      },
    });

    expect(await getResource(driverClient, `/inspections/${inspection.id}`)).toEqual(inspection);
  });

  test('counts the defects', async () => {
    const defect = { result: 'defect', note: 'Broken' };

    const inspection = await submitReport({
      resultsByLabel: { Horn: defect, 'Parking brake': defect },
    });

    expect(inspection.defect_count).toBe(2);
  });

  test("takes a checklist item's label from the template", async () => {
    const inspection = await submitReport({ resultsByLabel: { Horn: { item_label: 'Radio' } } });

    expect(inspection.item_results[1].item_label).toBe('Horn');
  });

  test('sorts results in checklist order, with additional defects last', async () => {
    const additionalDefect = {
      id: randomUUID(),
      template_item_id: null,
      item_label: 'Mud flap',
      result: 'defect',
      note: 'Torn',
    };

    const inspection = await submitReport({
      item_results: [additionalDefect, ...template.items.toReversed().map(buildPassResult)],
    });

    expect(inspection.item_results).toMatchObject([
      { section: 'Brakes', item_label: 'Parking brake' },
      { section: 'Cab', item_label: 'Horn' },
      { section: 'Other defects', item_label: 'Mud flap', defect_status: 'open' },
    ]);
  });

  test('accepts an unanswered optional item', async () => {
    template = await createTestTemplate(adminClient, {
      items: [
        { section: 'Cab', label: 'Radio', required: false },
        { section: 'Cab', label: 'Horn', required: true },
      ],
    });

    const inspection = await submitReport({ item_results: [buildPassResult(template.items[1])] });

    expect(inspection.item_results).toMatchObject([{ item_label: 'Horn' }]);
  });

  test('keeps the unit number and VIN after the vehicle is edited', async () => {
    const inspection = await submitReport();

    await adminClient
      .patch(`/vehicles/${vehicle.id}`)
      .send({ unit_number: 'Renamed', vin: null })
      .expect(200);

    expect(await getResource(adminClient, `/inspections/${inspection.id}`)).toEqual(inspection);
  });
});

describe('a change while the phone was offline', () => {
  test('stores the labels that the driver saw when the template was edited', async () => {
    const items = [{ section: 'Cab', label: 'Air horn', required: true }];
    await adminClient.patch(`/templates/${template.id}`).send({ version: 1, items }).expect(200);

    const inspection = await submitReport();

    expect(inspection.template_version).toBe(1);
    expect(findItemResult(inspection, 'Horn')).toBeDefined();
  });

  test('accepts an archived template', async () => {
    await adminClient
      .patch(`/templates/${template.id}`)
      .send({ version: 1, archived: true })
      .expect(200);

    expect(await submitReport()).toMatchObject({ template_id: template.id });
  });

  test('accepts an archived vehicle', async () => {
    await adminClient.patch(`/vehicles/${vehicle.id}`).send({ archived: true }).expect(200);

    expect(await submitReport()).toMatchObject({ vehicle_id: vehicle.id });
  });
});

describe("the phone's clock", () => {
  const IMPLAUSIBLE_TIMES = [
    ['in the future', addHours(new Date(), 1).toISOString()],
    ['over two years old', subDays(new Date(), 735).toISOString()],
    ['in the year 0000', '0000-01-01T00:00:00+23:59'],
    ['in the year 9999', '9999-12-31T23:59:59.999999999-23:59'],
  ];

  test('keeps the signing time of a late upload', async () => {
    const times = {
      started_at: subDays(new Date(), 701).toISOString(),
      submitted_at: subDays(new Date(), 700).toISOString(),
    };

    expect(await submitReport(times)).toMatchObject(times);
  });

  test.each(IMPLAUSIBLE_TIMES)(
    'replaces a submitted_at %s with received_at',
    async (description, submitted_at) => {
      const inspection = await submitReport({ submitted_at });

      expect(inspection.submitted_at).toBe(inspection.received_at);
    },
  );

  test.each(IMPLAUSIBLE_TIMES)(
    'replaces a started_at %s with submitted_at',
    async (description, started_at) => {
      const inspection = await submitReport({ started_at });

      expect(inspection.started_at).toBe(inspection.submitted_at);
    },
  );

  test('does not move last_inspected_at back for a late upload', async () => {
    const latestInspection = await submitReport();

    await submitReport({ submitted_at: subDays(new Date(), 3) });

    expect(await getResource(adminClient, `/vehicles/${vehicle.id}`)).toMatchObject({
      last_inspected_at: latestInspection.submitted_at,
    });
  });
});
