import { screen, waitFor } from '@testing-library/react-native';
import {
  createTestTemplate,
  createTestVehicle,
  getResource,
  submitInspection,
} from '../support/testRecords';
import { launchApp, pressButton, typeText } from './support';
import { startInspection } from './support/inspectionActions';
import setUpDriverFleet from './support/setUpDriverFleet';

const fleet = setUpDriverFleet();

async function openVehicleList() {
  await launchApp({ signedInAs: fleet.driverClient });
  await pressButton('Start inspection');
  await screen.findByText('Choose a vehicle');
  await screen.findByText('Unit 104');
}

function listVehicleNames() {
  return screen.getAllByText(/^Unit /).map((text) => text.props.children);
}

test('lists the last used vehicle first', async () => {
  const { id } = await createTestVehicle(fleet.adminClient, { unit_number: '212' });
  await submitInspection(fleet.driverClient, { vehicle_id: id });

  await openVehicleList();

  expect(listVehicleNames()).toEqual(['Unit 212', 'Unit 104']);
});

test('filters the vehicles by the search text', async () => {
  await createTestVehicle(fleet.adminClient, { unit_number: '212' });
  await openVehicleList();

  await typeText('Search vehicles', '21');

  await waitFor(() => expect(listVehicleNames()).toEqual(['Unit 212']));
});

test('returns to the vehicle list on Back from a chosen vehicle', async () => {
  await openVehicleList();
  await pressButton('Unit 104');
  await screen.findByText('Start pre-trip');

  await pressButton('Back');

  expect(await screen.findByText('Choose a vehicle')).toBeVisible();
});

test('uses the checklist that the driver chooses instead of the default', async () => {
  await createTestTemplate(fleet.adminClient, { name: 'Yard check' });
  await openVehicleList();
  await pressButton('Unit 104');

  await pressButton('Template: Standard DVIR');
  await pressButton('Yard check');
  await pressButton('Start pre-trip');

  expect(await screen.findByText('0 of 2 answered')).toBeVisible();
});

test('says what to do when every template is archived', async () => {
  const { items } = await getResource(fleet.adminClient, '/templates');
  for (const { id, version } of items) {
    await fleet.adminClient.patch(`/templates/${id}`).send({ version, archived: true }).expect(200);
  }
  await openVehicleList();

  await pressButton('Unit 104');

  expect(
    await screen.findByText('Ask your administrator to add or restore a template.'),
  ).toBeVisible();
});

test('starts a trailer at its last known mileage and an empty tank', async () => {
  const trailer = await createTestVehicle(fleet.adminClient, {
    vehicle_type: 'trailer',
    current_mileage: 5000,
  });
  await launchApp({ signedInAs: fleet.driverClient });

  await startInspection(trailer);

  expect(screen.getByLabelText('Start Mileage')).toHaveDisplayValue('5000');
  expect(screen.getByLabelText('Fuel E')).toBeChecked();
});
