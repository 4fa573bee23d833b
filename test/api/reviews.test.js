import { setUpTestApi } from '../support/testApi.js';
import { createTestMember } from '../support/testClients.js';
import { createTestFleet } from '../support/testFleet.js';
import { reloadItemResult, reportDefect } from '../support/testRecords.js';

const api = setUpTestApi();
let adminClient;
let defect;
let reviewPath;

beforeEach(async () => {
  const fleet = await createTestFleet(api);
  adminClient = fleet.adminClient;
  defect = await reportDefect(fleet.driverClient, { vehicle_id: fleet.vehicle.id });
  reviewPath = `/inspections/${defect.inspection_id}/review`;
});

test('returns 200 with the reviewed record', async () => {
  const response = await adminClient.post(reviewPath);

  expect(response.status).toBe(200);
  expect(response.body).toMatchObject({
    id: defect.inspection_id,
    status: 'reviewed',
    reviewed_by: adminClient.session.member.id,
    reviewer_name: 'Alex Admin',
    reviewed_at: expect.any(String),
  });
});

test('keeps the first review', async () => {
  const otherAdminClient = await createTestMember(adminClient, { role: 'admin' });
  const firstResponse = await adminClient.post(reviewPath).expect(200);

  const response = await otherAdminClient.post(reviewPath);

  expect(response.status).toBe(200);
  expect(response.body).toEqual(firstResponse.body);
});

test('does not close a defect', async () => {
  await adminClient.post(reviewPath).expect(200);

  expect(await reloadItemResult(adminClient, defect)).toMatchObject({
    resolved: false,
    defect_status: 'open',
  });
});
