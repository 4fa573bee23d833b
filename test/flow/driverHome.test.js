import { screen } from '@testing-library/react-native';
import { createTestFleet } from '../support/testFleet';
import { submitInspection } from '../support/testRecords';
import { launchApp, moveToBackground, moveToForeground, pressButton } from './support';
import { getFlowApi } from './support/flowApi';
import {
  inspectNewVehicle,
  listLoadedRows,
  scrollToListEnd,
  seedInspections,
  waitForRowCount,
} from './support/inspectionLists';

const api = getFlowApi();
let fleet;

beforeEach(async () => {
  fleet = await createTestFleet(api);
});

test('shows "No inspections yet" when only other members have reports', async () => {
  await submitInspection(fleet.adminClient, { vehicle_id: fleet.vehicle.id });

  await launchApp({ signedInAs: fleet.driverClient });

  expect(await screen.findByText('No inspections yet')).toBeVisible();
});

test('shows the last 20 inspections', async () => {
  await seedInspections(fleet, 21);

  await launchApp({ signedInAs: fleet.driverClient });

  expect(await screen.findAllByText('Submitted')).toHaveLength(20);
});

test('shows a review after the app returns to the foreground', async () => {
  const inspection = await inspectNewVehicle(fleet, '104');
  await launchApp({ signedInAs: fleet.driverClient });
  await screen.findByText('Submitted');
  moveToBackground();
  await fleet.adminClient.post(`/inspections/${inspection.id}/review`).send({}).expect(200);

  moveToForeground();

  expect(await screen.findByText('Reviewed')).toBeVisible();
});

test('pages through all inspections of the driver', async () => {
  await seedInspections(fleet, 60);
  await launchApp({ signedInAs: fleet.driverClient });
  await pressButton('See all my inspections');
  await waitForRowCount(50);

  scrollToListEnd();

  await waitForRowCount(60);
  expect(new Set(listLoadedRows().map((row) => row.id)).size).toBe(60);
});
