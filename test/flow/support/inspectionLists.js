// Set-up and queries for the tests of Home and the other inspection lists.

import { fireEvent, screen } from '@testing-library/react-native';
import pg from 'pg';
import { copyInspection } from '../../support/testExports';
import { createTestVehicle, submitInspection } from '../../support/testRecords';
import { listRequests } from './fakes/http';
import { launchApp } from './launchApp';
import waitForValue from './waitForValue';

// One request when Home mounts, and one when the socket opens.
const LAUNCH_LIST_REQUEST_COUNT = 2;

/** Resolves when no launch request remains, so that only the feed can change the list afterward. */
export async function launchLiveFeed(adminClient) {
  await launchApp({ signedInAs: adminClient });
  await waitForValue(
    'the list responses of a launch',
    () =>
      listRequests('GET /inspections').filter(({ query, status }) => status && !query.driver)
        .length >= LAUNCH_LIST_REQUEST_COUNT,
  );
}

/** Adds the vehicle unit_number to fleet and submits its driver's inspection of it. */
export async function inspectNewVehicle({ adminClient, driverClient }, unit_number, fields) {
  const vehicle = await createTestVehicle(adminClient, { unit_number });
  return submitInspection(driverClient, { vehicle_id: vehicle.id, ...fields });
}

/** Stores inspectionCount inspections by fleet's driver, all but one of them through SQL. */
export async function seedInspections({ driverClient, vehicle }, inspectionCount) {
  const inspection = await submitInspection(driverClient, { vehicle_id: vehicle.id });
  const pool = new pg.Pool({ connectionString: driverClient.api.databaseUrl });
  await copyInspection({ pool }, inspection, inspectionCount - 1);
  await pool.end();
}

function getTopmostList() {
  return screen.UNSAFE_getAllByType('RCTScrollView').findLast(({ props }) => props.onEndReached);
}

/** Includes the rows that the virtualized list has not rendered. */
export function listLoadedRows() {
  return getTopmostList()?.props.data ?? [];
}

export function waitForRowCount(rowCount) {
  return waitForValue(`${rowCount} rows`, () => listLoadedRows().length === rowCount);
}

export function scrollToListEnd() {
  fireEvent(getTopmostList(), 'endReached');
}
