// Replaces one field at a time in a valid request, for every field of every route.

import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import routes from '../../server/routes/index.js';
import { setUpServerProcess } from '../support/serverProcess.js';
import { createTestFleet } from '../support/testFleet.js';
import { createUnusualArbitrary, listInvalidArbitraries } from './support/fieldArbitraries.js';
import { buildRouteRequests, getRouteName, sendRouteRequest } from './support/routeRequests.js';

const RUN_COUNT = 2;
const PART_NAMES = ['params', 'query', 'body', 'form'];
const ROUTE_NAMES = routes.filter((route) => route.schemas).map(getRouteName);

const api = setUpServerProcess();
let client;
let requestsByRouteName;

beforeAll(async () => {
  const fleet = await createTestFleet(api, { time_zone: 'America/Los_Angeles' });
  // The administrator is also the driver of the reports, so one client passes every access check.
  client = fleet.adminClient;
  requestsByRouteName = await buildRouteRequests({ ...fleet, driverClient: client });
});

/** Renews the unique values, since a repeated one would end the request before it is stored. */
function buildValidRequest(routeName) {
  const { body, ...otherParts } = requestsByRouteName[routeName];
  const uniqueValues = {
    id: body?.id && randomUUID(),
    unit_number: body?.unit_number && randomUUID().slice(0, 8),
  };
  return { ...otherParts, body: body && { ...body, ...uniqueValues } };
}

/** Returns `{ path, validValue }` for each property and element of container, at any depth. */
function listNestedValues(container, pathPrefix = '') {
  return Object.entries(container).flatMap(([key, value]) => [
    { path: `${pathPrefix}${key}`, validValue: value },
    ...(typeof value === 'object' ? listNestedValues(value, `${pathPrefix}${key}.`) : []),
  ]);
}

function listFields(routeName) {
  const requestParts = requestsByRouteName[routeName];
  return PART_NAMES.flatMap((partName) =>
    listNestedValues(requestParts[partName] ?? {}).map((field) => ({ ...field, partName })),
  );
}

function replaceNestedValue(container, [key, ...nestedKeys], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = nestedKeys.length > 0 ? replaceNestedValue(copy[key], nestedKeys, value) : value;
  return copy;
}

function sendWithValue(routeName, { partName, path }, value) {
  const keys = [partName, ...path.split('.')];
  const requestParts = replaceNestedValue(buildValidRequest(routeName), keys, value);
  return sendRouteRequest(client, routeName, requestParts);
}

describe.each(ROUTE_NAMES)('%s', (routeName) => {
  test('returns 422 that names a field with an invalid value', async () => {
    expect.hasAssertions();

    for (const [fieldIndex, field] of listFields(routeName).entries()) {
      for (const arbitrary of listInvalidArbitraries(field)) {
        await fc.assert(
          fc.asyncProperty(arbitrary, async (value) => {
            const { status, body } = await sendWithValue(routeName, field, value);

            const paths = body.error?.field_errors?.map((fieldError) => fieldError.path);
            expect({ status, paths }).toEqual({
              status: 422,
              paths: expect.arrayContaining([expect.stringMatching(`^${field.path}\\b`)]),
            });
          }),
          { seed: fieldIndex, numRuns: RUN_COUNT },
        );
      }
    }
  });

  test('returns no server error for an unusual value', async () => {
    expect.hasAssertions();

    for (const [fieldIndex, field] of listFields(routeName).entries()) {
      await fc.assert(
        fc.asyncProperty(createUnusualArbitrary(field), async (value) => {
          const { status } = await sendWithValue(routeName, field, value);

          expect(status).toBeLessThan(500);
        }),
        { seed: fieldIndex, numRuns: RUN_COUNT },
      );
    }
  });
});
