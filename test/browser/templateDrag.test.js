import { createTestOrganization } from '../support/testClients.js';
import { createTestTemplate, getResource } from '../support/testRecords.js';
import { clickSlowly, getButton, signIn } from './support/pageActions.js';
import { setUpTestBrowser } from './support/testBrowser.js';

const POINTER_STEP_COUNT = 10;

const { api, openDevice } = setUpTestBrowser();

let adminClient;
let template;
let page;

/** Drags the handle named sourceName to the position of the handle named targetName. */
async function dragHandle(sourceName, targetName) {
  const sourceHandle = getButton(page, sourceName);
  await sourceHandle.hover();
  const { x, y, width, height } = await getButton(page, targetName).boundingBox();
  await page.mouse.down();
  await sourceHandle.and(page.locator('[aria-busy=true]')).waitFor();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: POINTER_STEP_COUNT });
  await page.mouse.up();
  await sourceHandle.and(page.locator('[aria-busy=false]')).waitFor();
}

/** Saves the template and returns its stored items as "section/label". */
async function saveItemOrder() {
  await clickSlowly(getButton(page, 'Save'));
  await page.getByText('Template saved').waitFor();
  const { items } = await getResource(adminClient, `/templates/${template.id}`);
  return items.map(({ section, label }) => `${section}/${label}`);
}

beforeEach(async () => {
  adminClient = await createTestOrganization(api);
  template = await createTestTemplate(adminClient, {
    items: [
      { section: 'Cab', label: 'Horn', required: true },
      { section: 'Cab', label: 'Mirrors', required: true },
      { section: 'Body', label: 'Doors', required: true },
    ],
  });
  page = await openDevice();
  await signIn(page, adminClient.credentials);
  await getButton(page, 'Open menu').click();
  await getButton(page, 'Templates').click();
  await getButton(page, `Edit ${template.name}`).click();
  await getButton(page, 'Add section').scrollIntoViewIfNeeded();
});

test('saves the order of an item dragged within its section', async () => {
  await dragHandle('Drag Mirrors', 'Drag Horn');

  expect(await saveItemOrder()).toEqual(['Cab/Mirrors', 'Cab/Horn', 'Body/Doors']);
});

test('saves the section of an item dragged into another section', async () => {
  await dragHandle('Drag Horn', 'Drag Doors');

  expect(await saveItemOrder()).toEqual(['Cab/Mirrors', 'Body/Doors', 'Body/Horn']);
});

test('saves the order of a dragged section, with its items', async () => {
  await getButton(page, 'Reorder sections').click();

  await dragHandle('Drag section Cab', 'Drag section Body');
  await getButton(page, 'Done').click();

  expect(await saveItemOrder()).toEqual(['Body/Doors', 'Cab/Horn', 'Cab/Mirrors']);
});
