import { createStandardItems, MAX_TEMPLATE_ITEM_COUNT } from '@rigwalk/common';
import { screen } from '@testing-library/react-native';
import { createTestOrganization } from '../support/testClients';
import { answerAlert, pressButton, typeText } from './support';
import { getFlowApi } from './support/flowApi';
import { fillPickerField } from './support/pickerField';
import { openStoredTemplate, saveTemplate } from './support/templateActions';

const api = getFlowApi();

let adminClient;

beforeEach(async () => {
  adminClient = await createTestOrganization(api);
});

async function addSection(name) {
  await pressButton('Add section');
  await typeText('Section name', name);
  await pressButton('Add');
}

function listItemPaths(template) {
  return template.items.map(({ section, label }) => `${section}/${label}`);
}

test('starts from the standard items of the chosen vehicle type', async () => {
  await openStoredTemplate(adminClient);

  await fillPickerField('Vehicle type', 'Trailer');
  await pressButton('Start from standard DVIR');
  await answerAlert('Replace');

  expect((await saveTemplate(adminClient)).items).toMatchObject(createStandardItems('trailer'));
});

test('keeps the items when their replacement is canceled', async () => {
  await openStoredTemplate(adminClient);

  await pressButton('Start from standard DVIR');
  await answerAlert('Cancel');

  expect(screen.getByText('2 items')).toBeOnTheScreen();
});

test('names the default that a new default replaces', async () => {
  await openStoredTemplate(adminClient, { vehicle_type: 'tractor' });

  await pressButton('Default template');

  expect(await screen.findByText(/^Replaces “Standard tractor DVIR”/)).toBeOnTheScreen();
});

test('saves an added section with its items', async () => {
  await openStoredTemplate(adminClient);

  await addSection('Engine');
  await pressButton('Add item to Engine');
  await typeText('Item name', 'Oil level');
  await pressButton('Add another');
  await screen.findByText('Added “Oil level”.');
  await typeText('Item name', 'Belts');
  await pressButton('Add');
  await screen.findByText('4 items');

  expect(listItemPaths(await saveTemplate(adminClient)).slice(2)).toEqual([
    'Engine/Oil level',
    'Engine/Belts',
  ]);
});

test('saves a renamed section and item', async () => {
  await openStoredTemplate(adminClient);

  await pressButton('Rename section Cab');
  await typeText('Section name', 'CAB');
  await pressButton('Done');
  await screen.findByText('CAB');
  await pressButton('Edit Horn');
  await pressButton('Rename Horn');
  await typeText('Item name', 'Air horn');
  await pressButton('Done');
  await screen.findByText('Air horn');

  expect(listItemPaths(await saveTemplate(adminClient))).toEqual([
    'Brakes/Parking brake',
    'CAB/Air horn',
  ]);
});

test('saves without a removed section', async () => {
  await openStoredTemplate(adminClient);

  await pressButton('Remove section Brakes');
  await answerAlert('Remove');

  expect(listItemPaths(await saveTemplate(adminClient))).toEqual(['Cab/Horn']);
});

test('saves an item as optional', async () => {
  await openStoredTemplate(adminClient);

  await pressButton('Horn required');

  expect((await saveTemplate(adminClient)).items).toMatchObject([
    { required: true },
    { required: false },
  ]);
});

test('moves an item through the next section with Move down', async () => {
  await openStoredTemplate(adminClient);

  await pressButton('Edit Parking brake');
  await pressButton('Move down Parking brake');
  await pressButton('Move down Parking brake');
  await pressButton('Remove section Brakes');

  expect(listItemPaths(await saveTemplate(adminClient))).toEqual(['Cab/Horn', 'Cab/Parking brake']);
});

test('moves a section with Move up', async () => {
  await openStoredTemplate(adminClient);

  await pressButton('Reorder sections');
  await pressButton('Move up Cab');
  await pressButton('Done');

  expect(listItemPaths(await saveTemplate(adminClient))).toEqual([
    'Cab/Horn',
    'Brakes/Parking brake',
  ]);
});

test('offers no new item at MAX_TEMPLATE_ITEM_COUNT', async () => {
  const item = { section: 'Cab', label: 'Horn', required: true };

  await openStoredTemplate(adminClient, { items: Array(MAX_TEMPLATE_ITEM_COUNT).fill(item) });

  expect(screen.getByText(/^A template can have up to 200 items/)).toBeOnTheScreen();
  expect(screen.queryByText('Add item')).not.toBeOnTheScreen();
});
