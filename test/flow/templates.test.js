import { createStandardItems } from '@rigwalk/common';
import { screen } from '@testing-library/react-native';
import { createTestEmail, createTestOrganization, TEST_PASSWORD } from '../support/testClients';
import { createTestTemplate, getResource } from '../support/testRecords';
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
import {
  findSavedTemplate,
  openNewTemplate,
  openStoredTemplate,
  openTemplateList,
  saveTemplate,
} from './support/templateActions';

const api = getFlowApi();

let adminClient;

beforeEach(async () => {
  adminClient = await createTestOrganization(api);
});

function patchTemplate({ id, version }, fields) {
  return adminClient
    .patch(`/templates/${id}`)
    .send({ version, ...fields })
    .expect(200);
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
  await openNewTemplate(adminClient);

  expect(await screen.findByText('Included automatically')).toBeOnTheScreen();
  expect(screen.getByText('Odometer/Mileage and Fuel level')).toBeOnTheScreen();
});

describe('template list', () => {
  test('saves a duplicate with the same items', async () => {
    await openTemplateList(adminClient);

    await pressButton('Duplicate Standard tractor DVIR');

    expect(await saveTemplate(adminClient, 'Standard tractor DVIR (copy)')).toMatchObject({
      is_default: false,
      items: createStandardItems('tractor'),
    });
  });

  test('moves an archived template to the archived list', async () => {
    await openTemplateList(adminClient);

    await pressButton('Archive Standard DVIR');
    await answerAlert('Archive');
    await screen.findByText('Template archived');
    await pressButton('Archived');

    expect(await screen.findByLabelText('Restore Standard DVIR')).toBeOnTheScreen();
  });

  test('returns a restored template to the active list', async () => {
    await patchTemplate(await createTestTemplate(adminClient), { archived: true });
    await openTemplateList(adminClient);
    await pressButton('Archived');

    await pressButton('Restore Short checklist');
    await screen.findByText('No archived templates');
    await pressButton('Active');

    expect(await screen.findByText('Short checklist')).toBeOnTheScreen();
  });
});

test('stays on the list when a save finishes after the editor was left', async () => {
  const responseGate = holdResponses('PATCH /templates/:id');
  await openStoredTemplate(adminClient);
  await pressButton('Save');
  await pressButton('Back');

  responseGate.release();

  await screen.findByText('Template saved');
  expect(screen.getByText('New template')).toBeOnTheScreen();
});

describe('validation', () => {
  test('reports the missing name and items of a new template', async () => {
    await openNewTemplate(adminClient);

    await pressButton('Save');

    expect(await screen.findByText('Enter a template name')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one item')).toBeOnTheScreen();
  });

  test('reports a section whose last item was removed', async () => {
    await openStoredTemplate(adminClient);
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
    template = await openStoredTemplate(adminClient);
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

    expect(await saveTemplate(adminClient, 'My checklist')).toMatchObject({
      id: template.id,
      version: 2,
    });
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

    expect(await findSavedTemplate(adminClient, 'My checklist (copy)')).toMatchObject({
      version: 1,
    });
    expect((await getResource(adminClient, `/templates/${template.id}`)).name).toBe(
      'Their checklist',
    );
  });

  test('can replace and restore a template that was archived meanwhile', async () => {
    await patchTemplate(template, { archived: true });

    await pressButton('Save');
    await pressButton('Replace with my changes');

    expect(await findSavedTemplate(adminClient, 'My checklist')).toMatchObject({
      id: template.id,
      version: 3,
    });
  });
});
