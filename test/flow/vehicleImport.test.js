import { MAX_IMPORT_BYTES } from '@rigwalk/common';
import { screen } from '@testing-library/react-native';
import { createTestOrganization } from '../support/testClients';
import { createTestVehicle, listAllItems } from '../support/testRecords';
import {
  dropResponse,
  findSharedFile,
  interceptRequests,
  listRequests,
  pressButton,
  queueDocument,
} from './support';
import { getFlowApi } from './support/flowApi';
import { openVehicleList } from './support/vehicleActions';

const FLEET_CSV = 'EquipID,License#,Dept\n00712,AB123,Parks\n00713,CD456,Parks\n';

const api = getFlowApi();
let adminClient;

beforeEach(async () => {
  adminClient = await createTestOrganization(api);
  await openVehicleList(adminClient);
  await pressButton('Import');
});

async function chooseFile(content) {
  queueDocument({ name: 'fleet.csv', content });
  await pressButton(/^Choose (another )?file$/);
}

async function findLabels(pattern) {
  const views = await screen.findAllByLabelText(pattern);
  return views.map((view) => view.props['aria-label']);
}

describe('preview', () => {
  test('shows which column becomes which field', async () => {
    await chooseFile(FLEET_CSV);

    expect(await findLabels(/ becomes /)).toEqual([
      'EquipID becomes Unit number',
      'License# becomes Plate',
    ]);
  });

  test('counts new, skipped and rejected rows', async () => {
    await createTestVehicle(adminClient, { unit_number: '1' });

    await chooseFile('Unit\tMake\n1\tMack\n2\tMack\n3\tMack\n\tMack\n');

    expect(await findLabels(/^(To add|Skipped|Can't add): /)).toEqual([
      'To add: 2',
      'Skipped: 1',
      "Can't add: 1",
    ]);
  });

  test('lists errors before warnings, with their row numbers', async () => {
    await chooseFile('Unit,Year\n1,1975\n,2020\n');

    const rowTitles = await screen.findAllByText(/^Row \d+$/);
    expect(rowTitles.map((text) => text.props.children)).toEqual(['Row 3', 'Row 2']);
  });

  test('stores no vehicle', async () => {
    await chooseFile(FLEET_CSV);

    await screen.findByText('Add 2 vehicles');
    expect(await listAllItems(adminClient, '/vehicles')).toEqual([]);
  });

  test('is removed when the next file is rejected', async () => {
    await chooseFile(FLEET_CSV);
    await screen.findByText('Add 2 vehicles');

    await chooseFile('Make\nMack\n');

    await screen.findByText(/no unit number column/);
    expect(screen.queryByText('Add 2 vehicles')).toBeNull();
  });
});

describe('confirmation', () => {
  test('shows the imported vehicles in the list', async () => {
    await chooseFile(FLEET_CSV);

    await pressButton('Add 2 vehicles');

    expect(await screen.findAllByText(/^Unit 0071[23]$/)).toHaveLength(2);
  });

  test('can be repeated after a lost response', async () => {
    await chooseFile(FLEET_CSV);
    await screen.findByText('Add 2 vehicles');
    interceptRequests('POST /vehicles/import', dropResponse, { maxCount: 1 });
    await pressButton('Add 2 vehicles');
    await screen.findByText(/Can't reach Rigwalk/);

    await pressButton('Add 2 vehicles');

    expect(await screen.findByText('These vehicles were already added')).toBeOnTheScreen();
  });
});

test('names the encoding of a file that is not UTF-8 as the cause', async () => {
  await chooseFile(Buffer.from('Unit,Make\n1,Citroën\n', 'latin1'));

  expect(await screen.findByText(/This file is not UTF-8 text/)).toBeOnTheScreen();
});

test('refuses a file over MAX_IMPORT_BYTES without sending it', async () => {
  await chooseFile(Buffer.alloc(MAX_IMPORT_BYTES + 1));

  await screen.findByText(/This file is larger than 5 MB/);
  expect(listRequests('POST /vehicles/import')).toEqual([]);
});

test('shares a sample file that imports without problems', async () => {
  await pressButton('Share a sample file');
  const sampleFile = await findSharedFile();

  await chooseFile(sampleFile.bytes);

  await screen.findByText('Add 3 vehicles');
  expect(screen.queryByText(/^Problems/)).toBeNull();
});
