import { subHours } from 'date-fns/subHours';
import { setUpTestApi } from '../support/testApi.js';
import { createTestMember } from '../support/testClients.js';
import { createTestFleet } from '../support/testFleet.js';
import { uploadTestPhoto } from '../support/testPhotos.js';
import {
  createTestVehicle,
  listAllIds,
  listAllItems,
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

function reportVehicleDefect(fields) {
  return reportDefect(driverClient, { vehicle_id: vehicle.id, ...fields });
}

describe('a row', () => {
  let defect;
  let photoKey;
  let expectedDriverRow;

  beforeEach(async () => {
    defect = await reportVehicleDefect({ resultFields: { has_photo: true } });
    photoKey = await uploadTestPhoto(driverClient, defect);
    await resolveDefect(adminClient, defect, { mechanic_name: 'José Muñoz' });
    expectedDriverRow = {
      id: defect.id,
      vehicle_id: vehicle.id,
      unit_number: vehicle.unit_number,
      vehicle_type: vehicle.vehicle_type,
      section: 'Cab',
      item_label: 'Horn',
      note: 'No sound',
      reported_at: defect.reported_at,
      status: 'resolved',
      occurrence_count: 1,
      resolution_type: 'repaired',
      resolution_note: 'Replaced the fuse',
      resolved_at: expect.any(String),
    };
  });

  test("has nothing that identifies another driver's inspection for a driver", async () => {
    const otherDriverClient = await createTestMember(adminClient);

    expect(await listAllItems(otherDriverClient, '/defects')).toEqual([expectedDriverRow]);
  });

  test('adds the inspection, photo and names for an administrator', async () => {
    expect(await listAllItems(adminClient, '/defects')).toEqual([
      {
        ...expectedDriverRow,
        inspection_id: defect.inspection_id,
        driver_name: 'Dana Driver',
        photo_key: photoKey,
        mechanic_name: 'José Muñoz',
        resolution_signature_name: 'Alex Admin',
        acknowledged_at: null,
        acknowledgment_signature_name: null,
      },
    ]);
  });
});

describe('with one defect in each status', () => {
  beforeEach(async () => {
    const acknowledgedDefect = await reportVehicleDefect();
    await resolveDefect(adminClient, acknowledgedDefect);
    await submitInspection(driverClient, {
      vehicle_id: vehicle.id,
      acknowledged_defect_ids: [acknowledgedDefect.id],
    });
    await resolveDefect(adminClient, await reportVehicleDefect());
    await reportVehicleDefect();
  });

  test.each([
    ['admin', undefined, ['resolved', 'open']],
    ['admin', 'open', ['open']],
    ['admin', 'acknowledged', ['acknowledged']],
    ['driver', undefined, ['resolved', 'open']],
    ['driver', 'resolved', ['resolved']],
    ['driver', 'acknowledged', []],
  ])('role %s with status=%s gets %j', async (role, status, expectedStatuses) => {
    const client = { admin: adminClient, driver: driverClient }[role];

    const defects = await listAllItems(client, '/defects', { status });

    expect(defects.map((defect) => defect.status)).toEqual(expectedStatuses);
  });
});

test('has the photo of a repeat when the first report has none', async () => {
  const defect = await reportVehicleDefect();
  const repeat = await reportVehicleDefect({
    resultFields: { duplicate_of_defect_id: defect.id, has_photo: true },
  });

  const photo_key = await uploadTestPhoto(driverClient, repeat);

  expect(await listAllItems(adminClient, '/defects')).toMatchObject([{ photo_key }]);
});

test('filters by vehicle', async () => {
  const otherVehicle = await createTestVehicle(adminClient);
  await reportVehicleDefect({ vehicle_id: otherVehicle.id });
  const defect = await reportVehicleDefect();

  expect(await listAllIds(driverClient, '/defects', { vehicle: vehicle.id })).toEqual([defect.id]);
});

test('lists the oldest first, across statuses and pages', async () => {
  const defects = await Promise.all(
    [3, 2, 1].map((ageHours) =>
      reportVehicleDefect({ submitted_at: subHours(new Date(), ageHours) }),
    ),
  );
  await resolveDefect(adminClient, defects[1]);

  expect(await listAllIds(adminClient, '/defects', { limit: 1 })).toEqual(
    defects.map(({ id }) => id),
  );
});

test('pages through defects with equal timestamps', async () => {
  const submitted_at = subHours(new Date(), 1);
  const defects = await Promise.all(
    Array.from({ length: 3 }, () => reportVehicleDefect({ submitted_at })),
  );

  expect(await listAllIds(adminClient, '/defects', { limit: 1 })).toEqual(
    defects.map(({ id }) => id).toSorted(),
  );
});
