import { setUpTestApi } from '../support/testApi.js';
import { copyInspection, getCurrentRange } from '../support/testExports.js';
import { createTestFleet } from '../support/testFleet.js';
import { getResource, submitInspection } from '../support/testRecords.js';

const TIMESTAMP_COUNT = 5;
const COPIES_PER_TIMESTAMP = 10;
// Does not divide the reports of one timestamp evenly, so pages end between equal timestamps.
const PAGE_SIZE = 7;

const api = setUpTestApi();

test.each([
  ['no filter', {}],
  ['a status', { status: 'submitted' }],
  ['a date range', getCurrentRange()],
])('paging with %s skips and repeats nothing while reports arrive', async (description, filter) => {
  const { adminClient, driverClient, vehicle } = await createTestFleet(api);
  const submitReport = () => submitInspection(driverClient, { vehicle_id: vehicle.id });
  for (let index = 0; index < TIMESTAMP_COUNT; index += 1) {
    await copyInspection(api, await submitReport(), COPIES_PER_TIMESTAMP);
  }
  const { rows } = await api.pool.query(
    'SELECT id FROM inspections WHERE vehicle_id = $1 ORDER BY received_at DESC, id DESC',
    [vehicle.id],
  );
  const getPage = (cursor) =>
    getResource(adminClient, '/inspections', { ...filter, limit: PAGE_SIZE, cursor });

  const pages = [await getPage()];
  while (pages.at(-1).next_cursor) {
    const [page] = await Promise.all([getPage(pages.at(-1).next_cursor), submitReport()]);
    pages.push(page);
  }

  expect(pages.flatMap((page) => page.items)).toMatchObject(rows);
});
