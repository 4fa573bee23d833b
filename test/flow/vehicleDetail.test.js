import { screen } from '@testing-library/react-native';
import { createTestOrganization } from '../support/testClients';
import {
  createTestVehicle,
  reportDefect,
  resolveDefect,
  submitInspection,
} from '../support/testRecords';
import { failRequest, goOffline, interceptRequests, pressButton, typeText } from './support';
import { getFlowApi } from './support/flowApi';
import { openVehicleDetail, openVehicleList } from './support/vehicleActions';

const api = getFlowApi();
let adminClient;
let vehicle;

beforeEach(async () => {
  adminClient = await createTestOrganization(api);
  vehicle = await createTestVehicle(adminClient, { unit_number: '104', plate: 'ABC1234' });
});

async function submitReadings(odometers) {
  for (const odometer of odometers) {
    await submitInspection(adminClient, { vehicle_id: vehicle.id, odometer });
  }
}

test('lists the open defects', async () => {
  await reportDefect(adminClient, { vehicle_id: vehicle.id, resultFields: { note: 'Too quiet' } });

  await openVehicleDetail(adminClient, vehicle);

  expect(await screen.findByText('Too quiet')).toBeOnTheScreen();
});

test('lists a resolved defect that waits for a driver', async () => {
  await resolveDefect(adminClient, await reportDefect(adminClient, { vehicle_id: vehicle.id }));

  await openVehicleDetail(adminClient, vehicle);

  expect(await screen.findByText('Horn')).toBeOnTheScreen();
});

test('shows the data of the list row while offline', async () => {
  await openVehicleList(adminClient);
  await screen.findByText('Unit 104');
  goOffline();

  await pressButton('Unit 104');

  expect(await screen.findByText('Plate ABC1234')).toBeOnTheScreen();
});

test('warns that the data may be out of date when the vehicle request fails', async () => {
  interceptRequests('GET /vehicles/:id', failRequest);

  await openVehicleDetail(adminClient, vehicle);

  expect(await screen.findByText('This may be out of date')).toBeOnTheScreen();
});

test('opens the inspection list filtered to the vehicle', async () => {
  const otherVehicle = await createTestVehicle(adminClient);
  await submitInspection(adminClient, { vehicle_id: otherVehicle.id });
  await submitReadings([100, 200, 300, 400]);
  await openVehicleDetail(adminClient, vehicle);

  await pressButton('See all: Recent inspections');

  expect(await screen.findAllByText('No defects')).toHaveLength(4);
});

test('starts an inspection with the vehicle selected', async () => {
  await openVehicleDetail(adminClient, vehicle);

  await pressButton('Start inspection');
  await pressButton('Start pre-trip');

  expect(await screen.findByText('Unit 104 · Pre-trip')).toBeOnTheScreen();
});

describe('mileage', () => {
  test('shows a current_mileage of 0 as unknown', async () => {
    await openVehicleDetail(adminClient, vehicle);

    expect(await screen.findByText('Mileage unknown')).toBeOnTheScreen();
  });

  test('lists older readings in the full history', async () => {
    await submitReadings([100, 200, 300, 400]);
    await openVehicleDetail(adminClient, vehicle);

    await pressButton('See all: Mileage history');

    expect(await screen.findByText('100 miles')).toBeOnTheScreen();
  });
});

describe('mileage correction', () => {
  beforeEach(async () => {
    await submitReadings([1999105]);
    await openVehicleDetail(adminClient, vehicle);
    await pressButton('Correct mileage');
    await typeText('Actual mileage', '199,105');
    await typeText('Reason', 'Extra digit');
    await pressButton('Save correction');
  });

  test('appears in the history with the previous mileage', async () => {
    expect(await screen.findByText('Corrected from 1,999,105 by Alex Admin')).toBeOnTheScreen();
  });

  test('is counted in the chart legend', async () => {
    expect(await screen.findByText('1 correction')).toBeOnTheScreen();
  });
});
