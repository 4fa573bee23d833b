import routes from '../../server/routes/index.js';
import { setUpServerProcess } from '../support/serverProcess.js';
import {
  createAnonymousClient,
  createTestMember,
  createTestOrganization,
} from '../support/testClients.js';
import { createTestFleet } from '../support/testFleet.js';
import { getResource, listAllItems } from '../support/testRecords.js';
import { buildRouteRequests, getRouteName, sendRouteRequest } from './support/routeRequests.js';

// The columns of the tables. Each request names records of driver and admin's organization.
// otherOrganization is an administrator.
const CLIENT_NAMES = ['anonymous', 'otherOrganization', 'otherDriver', 'driver', 'admin'];

const ROUTE_STATUSES = [
  ['GET /health', [200, 200, 200, 200, 200]],
  ['POST /auth/register-org', [409, 409, 409, 409, 409]],
  ['POST /auth/join', [404, 404, 404, 404, 404]],
  ['POST /auth/login', [200, 200, 200, 200, 200]],
  ['POST /auth/refresh', [200, 200, 200, 200, 200]],
  ['POST /auth/reset-password', [404, 404, 404, 404, 404]],
  ['POST /auth/delete-account', [409, 409, 409, 409, 409]],
  ['GET /me', [401, 200, 200, 200, 200]],
  ['PATCH /me', [401, 200, 200, 200, 200]],
  ['POST /me/password', [401, 204, 204, 204, 204]],
  ['PATCH /organization', [401, 200, 403, 403, 200]],
  ['GET /members', [401, 200, 403, 403, 200]],
  ['PATCH /members/:id', [401, 404, 403, 403, 200]],
  ['POST /members/:id/reset-code', [401, 404, 403, 403, 201]],
  ['GET /invite-codes', [401, 200, 403, 403, 200]],
  ['POST /invite-codes', [401, 201, 403, 403, 201]],
  ['DELETE /invite-codes/:code', [401, 404, 403, 403, 204]],
  ['GET /vehicles', [401, 200, 200, 200, 200]],
  ['POST /vehicles', [401, 201, 403, 403, 201]],
  ['GET /vehicles/:id', [401, 404, 200, 200, 200]],
  ['PATCH /vehicles/:id', [401, 404, 403, 403, 200]],
  ['POST /vehicles/:id/mileage-corrections', [401, 404, 403, 403, 201]],
  ['GET /vehicles/:id/mileage-history', [401, 404, 403, 403, 200]],
  ['POST /vehicles/import', [401, 200, 403, 403, 200]],
  ['GET /templates', [401, 200, 200, 200, 200]],
  ['POST /templates', [401, 201, 403, 403, 201]],
  ['GET /templates/:id', [401, 404, 200, 200, 200]],
  ['PATCH /templates/:id', [401, 404, 403, 403, 200]],
  ['POST /inspections', [401, 409, 409, 201, 409]],
  ['GET /inspections', [401, 200, 200, 200, 200]],
  ['GET /inspections/:id', [401, 404, 404, 200, 200]],
  ['POST /inspections/:id/review', [401, 404, 403, 403, 200]],
  ['POST /inspections/:id/resolve', [401, 404, 403, 403, 200]],
  ['PATCH /inspections/:id', [401, 404, 403, 403, 200]],
  ['POST /inspections/:id/photos', [401, 404, 404, 200, 404]],
  ['DELETE /inspections/:id/pending-photos/:item_result_id', [401, 404, 404, 204, 404]],
  ['GET /photos/:key', [401, 404, 404, 200, 200]],
  ['GET /defects', [401, 200, 200, 200, 200]],
  ['GET /dashboard', [401, 200, 403, 403, 200]],
  ['GET /feed', [401, 426, 403, 403, 426]],
  ['GET /export/count', [401, 200, 403, 403, 200]],
  ['GET /export.csv', [401, 404, 403, 403, 200]],
  ['GET /export.pdf', [401, 404, 403, 403, 200]],
  ['GET /inspections/:id/report.pdf', [401, 404, 404, 200, 200]],
];

// Each of these needs its own fixture.
const SESSION_ENDING_ROUTE_STATUSES = [
  ['POST /auth/logout', [401, 204, 204, 204, 204]],
  // The request names driver as the successor.
  ['DELETE /me', [401, 422, 403, 403, 204]],
];

const api = setUpServerProcess();
let fixture;

async function createFixture() {
  const fleet = await createTestFleet(api);
  const clients = {
    anonymous: createAnonymousClient(api),
    otherOrganization: await createTestOrganization(api),
    otherDriver: await createTestMember(fleet.adminClient),
    driver: fleet.driverClient,
    admin: fleet.adminClient,
  };
  return { clients, requests: await buildRouteRequests(fleet) };
}

beforeAll(async () => {
  fixture = await createFixture();
});

async function collectStatuses({ clients, requests }, routeName) {
  const statuses = [];
  for (const clientName of CLIENT_NAMES) {
    const response = await sendRouteRequest(clients[clientName], routeName, requests[routeName]);
    statuses.push(response.status);
  }
  return statuses;
}

test('the tables have every route of the API', () => {
  const routeNames = [...ROUTE_STATUSES, ...SESSION_ENDING_ROUTE_STATUSES].map(([name]) => name);

  expect(routeNames.sort()).toEqual(routes.map(getRouteName).sort());
});

test.each(ROUTE_STATUSES)('%s returns %j', async (routeName, expectedStatuses) => {
  expect(await collectStatuses(fixture, routeName)).toEqual(expectedStatuses);
});

test.each(SESSION_ENDING_ROUTE_STATUSES)('%s returns %j', async (routeName, expectedStatuses) => {
  expect(await collectStatuses(await createFixture(), routeName)).toEqual(expectedStatuses);
});

describe('another organization', () => {
  test.each(['/members', '/invite-codes', '/vehicles', '/templates'])(
    "gets none of the organization's records from %s",
    async (path) => {
      const { admin, otherOrganization } = fixture.clients;
      await admin.post('/invite-codes').expect(201);

      const items = await listAllItems(otherOrganization, path);

      expect(items.map((item) => item.org_id)).not.toContain(admin.session.organization.id);
    },
  );

  test.each([
    ['/inspections', { items: [] }],
    ['/defects', { items: [] }],
    ['/export/count', { inspection_count: 0 }],
    ['/dashboard', { unreviewed_count: 0, submitted_today_count: 0 }],
  ])("gets an empty result from %s for the organization's vehicle", async (path, expectedBody) => {
    const { query } = fixture.requests['GET /export/count'];

    expect(await getResource(fixture.clients.otherOrganization, path, query)).toMatchObject(
      expectedBody,
    );
  });
});

test("another driver's list has none of the driver's inspections", async () => {
  expect(await listAllItems(fixture.clients.otherDriver, '/inspections')).toEqual([]);
});
