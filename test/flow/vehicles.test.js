import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestOrganization, DAYTIME_TIME_ZONE } from '../support/testClients';
import {
  createTestVehicle,
  getResource,
  listAllItems,
  reportDefect,
  submitInspection,
} from '../support/testRecords';
import { answerAlert, launchApp, listPickerOptions, pressButton, typeText } from './support';
import { getFlowApi } from './support/flowApi';
import { fillPickerField, openPickerField } from './support/pickerField';
import { openVehicleDetail, openVehicleList } from './support/vehicleActions';

const api = getFlowApi();
let adminClient;

beforeEach(async () => {
  adminClient = await createTestOrganization(api, { time_zone: DAYTIME_TIME_ZONE });
});

function listVehicleNames() {
  return screen.queryAllByText(/^Unit \d+$/).map((text) => text.props.children);
}

async function createArchivedVehicle(fields) {
  const { id } = await createTestVehicle(adminClient, fields);
  await adminClient.patch(`/vehicles/${id}`).send({ archived: true }).expect(200);
}

describe('vehicle list', () => {
  test('shows "Add your first vehicle" when the fleet is empty', async () => {
    await openVehicleList(adminClient);

    expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
  });

  test('lists only the vehicles that match the search', async () => {
    await createTestVehicle(adminClient, { unit_number: '1', make: 'Mack' });
    await createTestVehicle(adminClient, { unit_number: '2', make: 'Volvo' });
    await openVehicleList(adminClient);

    await typeText('Search vehicles', 'volvo');

    await waitFor(() => expect(listVehicleNames()).toEqual(['Unit 2']));
  });

  test('filters by the service status that is pressed in the legend', async () => {
    await createTestVehicle(adminClient, { unit_number: '1' });
    const vehicle = await createTestVehicle(adminClient, { unit_number: '2' });
    await reportDefect(adminClient, { vehicle_id: vehicle.id });
    await openVehicleList(adminClient);

    await pressButton('Needs repair: 1 vehicle');

    await waitFor(() => expect(listVehicleNames()).toEqual(['Unit 2']));
  });

  test('omits inspected vehicles when opened from the "Not inspected today" tile', async () => {
    await createTestVehicle(adminClient, { unit_number: '1' });
    const vehicle = await createTestVehicle(adminClient, { unit_number: '2' });
    await submitInspection(adminClient, { vehicle_id: vehicle.id });
    await launchApp({ signedInAs: adminClient });

    await pressButton(/Not inspected today/);

    await waitFor(() => expect(listVehicleNames()).toEqual(['Unit 1']));
  });

  test('reloads the status counts on pull to refresh', async () => {
    await createTestVehicle(adminClient);
    await openVehicleList(adminClient);
    const legendButton = await screen.findByLabelText('Ready: 1 vehicle');
    await createTestVehicle(adminClient);

    fireEvent(legendButton, 'refresh');

    expect(await screen.findByLabelText('Ready: 2 vehicles')).toBeOnTheScreen();
  });
});

describe('new vehicle', () => {
  beforeEach(async () => {
    await openVehicleList(adminClient);
    await pressButton('Add vehicle');
  });

  async function fillRequiredFields() {
    await typeText('Unit number', '104');
    await fillPickerField('Vehicle type', 'Tractor');
    await typeText('Make', 'Shop built');
  }

  test('acceptance check 3: "Fre" in Make suggests Freightliner', async () => {
    await typeText('Make', 'Fre');
    await pressButton('Use Freightliner');

    expect(screen.getByLabelText('Make')).toHaveDisplayValue('Freightliner');
  });

  test('acceptance check 3: Year is a dropdown from next year back to 1980', async () => {
    await openPickerField('Year');

    const [, ...years] = listPickerOptions('1980');
    expect([years[0], years.at(-1)]).toEqual([String(new Date().getFullYear() + 1), '1980']);
  });

  test('stores every field', async () => {
    await fillRequiredFields();
    await typeText('Model', 'Glider');
    await fillPickerField('Year', '2021');
    await typeText('VIN', '3akjhhdr0ms000101');
    await typeText('Plate', 'ABC1234');
    await typeText('Starting mileage', '120,450');

    await pressButton('Save vehicle');

    await screen.findByText('Unit 104 added');
    expect(await listAllItems(adminClient, '/vehicles')).toMatchObject([
      {
        unit_number: '104',
        vehicle_type: 'tractor',
        make: 'Shop built',
        model: 'Glider',
        year: 2021,
        vin: '3AKJHHDR0MS000101',
        plate: 'ABC1234',
        current_mileage: 120450,
      },
    ]);
  });

  test('appears in the list after the save', async () => {
    await fillRequiredFields();

    await pressButton('Save vehicle');

    await waitFor(() => expect(listVehicleNames()).toEqual(['Unit 104']));
  });

  test('shows an error for each missing required field', async () => {
    await pressButton('Save vehicle');

    const alerts = await screen.findAllByRole('alert');
    expect(alerts.map((alert) => alert.props.children)).toEqual([
      'Enter a unit number',
      'Choose a vehicle type',
      'Enter the make',
    ]);
  });

  test('shows a field error for a duplicate unit number', async () => {
    await createTestVehicle(adminClient, { unit_number: '104' });
    await fillRequiredFields();

    await pressButton('Save vehicle');

    expect(
      await screen.findByText('An active or archived vehicle has this unit number'),
    ).toBeOnTheScreen();
  });

  test('keeps the input when the user declines to discard it', async () => {
    await typeText('Unit number', '104');

    await pressButton('Back');
    await answerAlert('Keep editing');

    expect(screen.getByLabelText('Unit number')).toHaveDisplayValue('104');
  });
});

describe('existing vehicle', () => {
  let vehiclePath;

  beforeEach(async () => {
    const vehicle = await createTestVehicle(adminClient, {
      unit_number: '104',
      year: 2021,
      current_mileage: 120000,
    });
    vehiclePath = `/vehicles/${vehicle.id}`;
    await openVehicleDetail(adminClient, vehicle);
    await pressButton('Edit vehicle');
  });

  async function saveVehicle() {
    await pressButton('Save vehicle');
    await screen.findByText('Unit 104 saved');
    return getResource(adminClient, vehiclePath);
  }

  test('shows the current mileage as read-only', () => {
    expect(screen.getByDisplayValue('120,000 miles')).toHaveProp('readOnly', true);
  });

  test('clears the year when "Not set" is selected', async () => {
    await fillPickerField('Year', 'Not set');

    expect(await saveVehicle()).toMatchObject({ year: null });
  });

  test('keeps a concurrent change to a field that was not edited', async () => {
    await typeText('Model', 'Cascadia');
    await adminClient.patch(vehiclePath).send({ plate: 'NEW1234' }).expect(200);

    expect(await saveVehicle()).toMatchObject({ model: 'Cascadia', plate: 'NEW1234' });
  });

  test('archives the vehicle after confirmation', async () => {
    await pressButton('Archive vehicle');
    await answerAlert('Archive');

    await screen.findByText('Unit 104 archived');
    expect(await getResource(adminClient, vehiclePath)).toMatchObject({ archived: true });
  });
});

describe('archived vehicle', () => {
  test('is active again after "Restore vehicle"', async () => {
    await createArchivedVehicle({ unit_number: '104' });
    await openVehicleList(adminClient);
    await pressButton('Archived');
    await pressButton('Unit 104');

    await pressButton('Restore vehicle');

    await screen.findByText('Unit 104 restored');
    expect(await listAllItems(adminClient, '/vehicles')).toHaveLength(1);
  });
});
