import { createStandardItems, MAX_TEMPLATE_ITEM_COUNT } from '@rigwalk/common';
import { screen } from '@testing-library/react-native';
import { createTestEmail, createTestOrganization, TEST_PASSWORD } from '../support/testClients';
import { createTestTemplate, getResource, listAllItems } from '../support/testRecords';
import {
  answerAlert,
  clearRequestLog,
  failRequest,
  holdResponses,
  interceptRequests,
  launchApp,
  pressButton,
  typeText,
  waitForResponse,
} from './support';
import { enterCredentials, refocusApp } from './support/accountActions';
import { getFlowApi } from './support/flowApi';
import { fillPickerField } from './support/pickerField';

const api = getFlowApi();

let adminClient;

beforeEach(async () => {
  adminClient = await createTestOrganization(api);
});

async function openTemplateList() {
  await launchApp({ signedInAs: adminClient });
  await pressButton('Open menu');
  await pressButton('Templates');
}

async function openNewTemplate() {
  await openTemplateList();
  await pressButton('New template');
}

/** Creates "Short checklist", with Parking brake in Brakes and Horn in Cab, and opens its editor. */
async function openStoredTemplate(fields) {
  const template = await createTestTemplate(adminClient, fields);
  await openTemplateList();
  await pressButton(`Edit ${template.name}`);
  await screen.findByText('Checklist');
  return template;
}

function patchTemplate({ id, version }, fields) {
  return adminClient
    .patch(`/templates/${id}`)
    .send({ version, ...fields })
    .expect(200);
}

/** Waits for the app to confirm a save and returns the stored template with that name. */
async function findSavedTemplate(name) {
  await screen.findByText('Template saved');
  const templates = await listAllItems(adminClient, '/templates');
  return templates.find((template) => template.name === name);
}

async function saveTemplate(name = 'Short checklist') {
  await pressButton('Save');
  return findSavedTemplate(name);
}

async function addSection(name) {
  await pressButton('Add section');
  await typeText('Section name', name);
  await pressButton('Add');
}

function listItemPaths(template) {
  return template.items.map(({ section, label }) => `${section}/${label}`);
}

test('acceptance check 1: a new organization sees empty states and saves a template', async () => {
  await launchApp();
  await pressButton('Create organization');
  await typeText('Organization name', 'Fresh Freight');
  await typeText('Your name', 'Alex Admin');
  await enterCredentials({ email: createTestEmail(), password: TEST_PASSWORD });
  await pressButton('Create organization');

  expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
  expect(await screen.findByText('Add a vehicle')).toBeOnTheScreen();

  await pressButton('Open menu');
  await pressButton('Templates');
  await pressButton('New template');
  await typeText('Template name', 'Daily check');
  await pressButton('Start from standard DVIR');
  await pressButton('Save');

  expect(await screen.findByText('Template saved')).toBeOnTheScreen();
  expect(await screen.findByText('Daily check')).toBeOnTheScreen();
});

test('acceptance check 4: the editor lists the automatically included fields', async () => {
  await openNewTemplate();

  expect(await screen.findByText('Included automatically')).toBeOnTheScreen();
  expect(screen.getByText('Odometer/Mileage and Fuel level')).toBeOnTheScreen();
});

describe('template list', () => {
  test('saves a duplicate with the same items', async () => {
    await openTemplateList();

    await pressButton('Duplicate Standard tractor DVIR');

    expect(await saveTemplate('Standard tractor DVIR (copy)')).toMatchObject({
      is_default: false,
      items: createStandardItems('tractor'),
    });
  });

  test('moves an archived template to the archived list', async () => {
    await openTemplateList();

    await pressButton('Archive Standard DVIR');
    await answerAlert('Archive');
    await screen.findByText('Template archived');
    await pressButton('Archived');

    expect(await screen.findByLabelText('Restore Standard DVIR')).toBeOnTheScreen();
  });

  test('returns a restored template to the active list', async () => {
    await patchTemplate(await createTestTemplate(adminClient), { archived: true });
    await openTemplateList();
    await pressButton('Archived');

    await pressButton('Restore Short checklist');
    await screen.findByText('No archived templates');
    await pressButton('Active');

    expect(await screen.findByText('Short checklist')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('starts from the standard items of the chosen vehicle type', async () => {
    await openStoredTemplate();

    await fillPickerField('Vehicle type', 'Trailer');
    await pressButton('Start from standard DVIR');
    await answerAlert('Replace');

    expect((await saveTemplate()).items).toMatchObject(createStandardItems('trailer'));
  });

  test('keeps the items when their replacement is canceled', async () => {
    await openStoredTemplate();

    await pressButton('Start from standard DVIR');
    await answerAlert('Cancel');

    expect(screen.getByText('2 items')).toBeOnTheScreen();
  });

  test('names the default that a new default replaces', async () => {
    await openStoredTemplate({ vehicle_type: 'tractor' });

    await pressButton('Default template');

    expect(await screen.findByText(/^Replaces “Standard tractor DVIR”/)).toBeOnTheScreen();
  });

  test('saves an added section with its items', async () => {
    await openStoredTemplate();

    await addSection('Engine');
    await pressButton('Add item to Engine');
    await typeText('Item name', 'Oil level');
    await pressButton('Add another');
    await screen.findByText('Added “Oil level”.');
    await typeText('Item name', 'Belts');
    await pressButton('Add');
    await screen.findByText('4 items');

    expect(listItemPaths(await saveTemplate()).slice(2)).toEqual([
      'Engine/Oil level',
      'Engine/Belts',
    ]);
  });

  test('saves a renamed section and item', async () => {
    await openStoredTemplate();

    await pressButton('Rename section Cab');
    await typeText('Section name', 'CAB');
    await pressButton('Done');
    await screen.findByText('CAB');
    await pressButton('Edit Horn');
    await pressButton('Rename Horn');
    await typeText('Item name', 'Air horn');
    await pressButton('Done');
    await screen.findByText('Air horn');

    expect(listItemPaths(await saveTemplate())).toEqual(['Brakes/Parking brake', 'CAB/Air horn']);
  });

  test('saves without a removed section', async () => {
    await openStoredTemplate();

    await pressButton('Remove section Brakes');
    await answerAlert('Remove');

    expect(listItemPaths(await saveTemplate())).toEqual(['Cab/Horn']);
  });

  test('saves an item as optional', async () => {
    await openStoredTemplate();

    await pressButton('Horn required');

    expect((await saveTemplate()).items).toMatchObject([{ required: true }, { required: false }]);
  });

  test('moves an item through the next section with Move down', async () => {
    await openStoredTemplate();

    await pressButton('Edit Parking brake');
    await pressButton('Move down Parking brake');
    await pressButton('Move down Parking brake');
    await pressButton('Remove section Brakes');

    expect(listItemPaths(await saveTemplate())).toEqual(['Cab/Horn', 'Cab/Parking brake']);
  });

  test('moves a section with Move up', async () => {
    await openStoredTemplate();

    await pressButton('Reorder sections');
    await pressButton('Move up Cab');
    await pressButton('Done');

    expect(listItemPaths(await saveTemplate())).toEqual(['Cab/Horn', 'Brakes/Parking brake']);
  });

  test('offers no new item at MAX_TEMPLATE_ITEM_COUNT', async () => {
    const item = { section: 'Cab', label: 'Horn', required: true };

    await openStoredTemplate({ items: Array(MAX_TEMPLATE_ITEM_COUNT).fill(item) });

    expect(screen.getByText(/^A template can have up to 200 items/)).toBeOnTheScreen();
    expect(screen.queryByText('Add item')).not.toBeOnTheScreen();
  });
});

test('stays on the list when a save finishes after the editor was left', async () => {
  const responseGate = holdResponses('PATCH /templates/:id');
  await openStoredTemplate();
  await pressButton('Save');
  await pressButton('Back');

  responseGate.release();

  await screen.findByText('Template saved');
  expect(screen.getByText('New template')).toBeOnTheScreen();
});

describe('validation', () => {
  test('reports the missing name and items of a new template', async () => {
    await openNewTemplate();

    await pressButton('Save');

    expect(await screen.findByText('Enter a template name')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one item')).toBeOnTheScreen();
  });

  test('reports a section whose last item was removed', async () => {
    await openStoredTemplate();
    await pressButton('Edit Horn');
    await pressButton('Remove Horn');
    await answerAlert('Remove');

    await pressButton('Save');

    expect(await screen.findByText(/^Add an item to “Cab”/)).toBeOnTheScreen();
  });
});

describe('unsaved changes', () => {
  let template;

  beforeEach(async () => {
    template = await openStoredTemplate();
    await typeText('Template name', 'My checklist');
  });

  test('stay when Back is canceled', async () => {
    await pressButton('Back');
    await answerAlert('Keep editing');

    expect(screen.getByDisplayValue('My checklist')).toBeOnTheScreen();
  });

  test('are saved by a retry after a failed request', async () => {
    interceptRequests('PATCH /templates/:id', failRequest, { maxCount: 1 });
    await pressButton('Save');
    await screen.findByText(/^Can't reach Rigwalk/);

    expect(await saveTemplate('My checklist')).toMatchObject({ id: template.id, version: 2 });
  });

  test('do not overwrite a newer version that the app has refetched', async () => {
    await patchTemplate(template, { name: 'Their checklist' });
    clearRequestLog();
    refocusApp();
    await waitForResponse('GET /templates/:id');

    await pressButton('Save');
    await screen.findByText(/^Version 2 of “Their checklist”/);
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('My checklist')).toBeOnTheScreen();
  });

  test('can be saved as a copy after version_conflict', async () => {
    await patchTemplate(template, { name: 'Their checklist' });

    await pressButton('Save');
    await pressButton('Save as a copy');

    expect(await findSavedTemplate('My checklist (copy)')).toMatchObject({ version: 1 });
    expect((await getResource(adminClient, `/templates/${template.id}`)).name).toBe(
      'Their checklist',
    );
  });

  test('can replace and restore a template that was archived meanwhile', async () => {
    await patchTemplate(template, { archived: true });

    await pressButton('Save');
    await pressButton('Replace with my changes');

    expect(await findSavedTemplate('My checklist')).toMatchObject({ id: template.id, version: 3 });
  });
});
