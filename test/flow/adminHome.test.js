import { screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { createTestOrganization, DAYTIME_TIME_ZONE } from '../support/testClients';
import { createTestFleet } from '../support/testFleet';
import {
  blockSockets,
  failRequest,
  interceptRequests,
  launchApp,
  pressButton,
  typeText,
} from './support';
import { getFlowApi } from './support/flowApi';
import { attachCameraPhoto, startInspection, submitForm } from './support/inspectionActions';
import { inspectNewVehicle, listLoadedRows } from './support/inspectionLists';

const api = getFlowApi();

function listUnitNumbers() {
  return listLoadedRows().map((row) => row.unit_number);
}

describe('a new organization', () => {
  beforeEach(async () => {
    await launchApp({ signedInAs: await createTestOrganization(api) });
    await screen.findByText('No inspections yet');
  });

  test('opens the vehicle form from its next steps', async () => {
    await pressButton('Add a vehicle');

    expect(await screen.findByLabelText('Unit number')).toBeVisible();
  });

  test('opens Drivers from its next steps', async () => {
    await pressButton('Invite a driver');

    expect(await screen.findByText('Drivers')).toBeVisible();
  });
});

describe('an organization with reports', () => {
  let fleet;

  // Unit 104 has an open defect from today. Unit 212 is archived, with an older, reviewed report.
  beforeAll(async () => {
    fleet = await createTestFleet(api, { time_zone: DAYTIME_TIME_ZONE });
    const { adminClient } = fleet;
    const submitted_at = subDays(Date.now(), 10).toISOString();
    const { id, vehicle_id } = await inspectNewVehicle(fleet, '212', { submitted_at });
    await adminClient.post(`/inspections/${id}/review`).send({}).expect(200);
    await adminClient.patch(`/vehicles/${vehicle_id}`).send({ archived: true }).expect(200);
    await inspectNewVehicle(fleet, '104', {
      resultsByLabel: { Horn: { result: 'defect', note: 'No sound' } },
    });
  });

  async function launchAdminHome() {
    await launchApp({ signedInAs: fleet.adminClient });
    await screen.findByText('Unit 212');
  }

  test.each([
    ['Unreviewed: 1', 'Status filter: Submitted'],
    ['Submitted today: 1', 'Dates filter: Today'],
    ['Open defects: 1', 'Status: Open'],
  ])('the tile "%s" opens the list that it counts', async (tileLabel, expectedFilterLabel) => {
    await launchAdminHome();

    await pressButton(tileLabel);

    await screen.findByLabelText(expectedFilterLabel);
    await waitFor(() => expect(listUnitNumbers()).toEqual(['104']));
  });

  test('the tile "Not inspected today" opens the vehicles that it counts', async () => {
    await launchAdminHome();

    await pressButton('Not inspected today: 1');

    await waitFor(() => expect(listUnitNumbers()).toEqual([fleet.vehicle.unit_number]));
  });

  test('filters by status', async () => {
    await launchAdminHome();

    await pressButton('Status filter: All');
    await pressButton('Marked reviewed by an administrator');

    await waitFor(() => expect(listUnitNumbers()).toEqual(['212']));
  });

  test('filters by an archived vehicle', async () => {
    await launchAdminHome();

    await pressButton('Vehicle filter: All');
    await typeText('Search vehicles', '212');
    await pressButton('Archived');

    await screen.findByLabelText('Vehicle filter: Unit 212');
    await waitFor(() => expect(listUnitNumbers()).toEqual(['212']));
  });

  test('filters by date range', async () => {
    await launchAdminHome();

    await pressButton('Dates filter: All');
    await pressButton('Last 7 days');
    await pressButton('Apply');

    await waitFor(() => expect(listUnitNumbers()).toEqual(['104']));
  });

  test('lists every report again, newest first, after Clear filters', async () => {
    await launchAdminHome();
    await pressButton('Driver filter: All');
    await pressButton('Alex Admin');
    await screen.findByText('No inspections match');

    await pressButton('Clear filters');

    await waitFor(() => expect(listUnitNumbers()).toEqual(['104', '212']));
  });

  test('loads the feed with Try again after an error', async () => {
    blockSockets();
    const interceptor = interceptRequests('GET /inspections', failRequest);
    await launchApp({ signedInAs: fleet.adminClient });
    await screen.findByText("Couldn't load this");
    interceptor.remove();

    await pressButton('Try again');

    expect(await screen.findByText('Unit 104')).toBeVisible();
  });
});

describe('an administrator who inspects', () => {
  beforeEach(async () => {
    const { adminClient, vehicle } = await createTestFleet(api);
    await launchApp({ signedInAs: adminClient });
    await startInspection(vehicle);
  });

  test('sees their draft on Home', async () => {
    await pressButton('Back');

    expect(await screen.findByText('Draft')).toBeVisible();
  });

  test('sees a report once while its photo is unsent', async () => {
    interceptRequests('POST /inspections/:id/photos', failRequest);
    await attachCameraPhoto('Horn');
    await submitForm();

    await pressButton('Done');

    await screen.findByLabelText('Status filter: All');
    expect(screen.getAllByText('Queued')).toHaveLength(1);
  });
});
