import { setUpTestApi } from '../support/testApi.js';
import { openTestFeed } from '../support/testFeed.js';
import { createTestFleet } from '../support/testFleet.js';
import { uploadTestPhoto } from '../support/testPhotos.js';
import { buildSubmission, reportDefect, resolveDefect } from '../support/testRecords.js';

const api = setUpTestApi();
let adminClient;
let driverClient;
let vehicle;
let feed;

beforeEach(async () => {
  ({ adminClient, driverClient, vehicle } = await createTestFleet(api));
  feed = await openTestFeed(adminClient);
});

function reportDefectWithPhoto() {
  return reportDefect(driverClient, { vehicle_id: vehicle.id, resultFields: { has_photo: true } });
}

test('publishes inspection.submitted with defect_count before the photos arrive', async () => {
  const defect = await reportDefectWithPhoto();

  expect(await feed.waitForEvents(1)).toEqual([
    { type: 'inspection.submitted', id: defect.inspection_id, defect_count: 1 },
  ]);
});

test('publishes inspection.submitted once for ten concurrent posts of one id', async () => {
  const submission = await buildSubmission(driverClient, { vehicle_id: vehicle.id });

  await Promise.all(
    Array.from({ length: 10 }, () => driverClient.post('/inspections').send(submission)),
  );

  const events = await feed.waitForEvents(10);
  expect(events.map((event) => event.type).sort()).toEqual([
    'inspection.submitted',
    ...Array(9).fill('inspection.updated'),
  ]);
});

test.each([
  ['a photo upload', (defect) => uploadTestPhoto(driverClient, defect)],
  [
    'a canceled photo',
    ({ id, inspection_id }) =>
      driverClient.delete(`/inspections/${inspection_id}/pending-photos/${id}`),
  ],
  ['a review', (defect) => adminClient.post(`/inspections/${defect.inspection_id}/review`)],
  ['a resolution', (defect) => resolveDefect(adminClient, defect)],
])('publishes inspection.updated after %s', async (description, updateInspection) => {
  const defect = await reportDefectWithPhoto();

  await updateInspection(defect);

  const [, updateEvent] = await feed.waitForEvents(2);
  expect(updateEvent).toEqual({ type: 'inspection.updated', id: defect.inspection_id });
});
