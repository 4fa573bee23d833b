// The steps of an administrator on the template screens.

import { screen } from '@testing-library/react-native';
import { createTestTemplate, listAllItems } from '../../support/testRecords';
import { pressButton } from './input';
import { launchApp } from './launchApp';

export async function openTemplateList(adminClient) {
  await launchApp({ signedInAs: adminClient });
  await pressButton('Open menu');
  await pressButton('Templates');
}

export async function openNewTemplate(adminClient) {
  await openTemplateList(adminClient);
  await pressButton('New template');
}

/** Creates "Short checklist", with Parking brake in Brakes and Horn in Cab, and opens its editor. */
export async function openStoredTemplate(adminClient, fields) {
  const template = await createTestTemplate(adminClient, fields);
  await openTemplateList(adminClient);
  await pressButton(`Edit ${template.name}`);
  await screen.findByText('Checklist');
  return template;
}

/** Waits for the app to confirm a save and returns the stored template with that name. */
export async function findSavedTemplate(adminClient, name) {
  await screen.findByText('Template saved');
  const templates = await listAllItems(adminClient, '/templates');
  return templates.find((template) => template.name === name);
}

export async function saveTemplate(adminClient, name = 'Short checklist') {
  await pressButton('Save');
  return findSavedTemplate(adminClient, name);
}
