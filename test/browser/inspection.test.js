import sharp from 'sharp';
import {
  createTestMember,
  createTestOrganization,
  TEST_PASSWORD,
  createTestEmail,
} from '../support/testClients.js';
import { createTestVehicle, listAllItems } from '../support/testRecords.js';
import {
  clickSlowly,
  completeCleanPreTrip,
  fillFields,
  getButton,
  getVisibleText,
  markDefect,
  signIn,
  submitForm,
} from './support/pageActions.js';
import { setUpTestBrowser } from './support/testBrowser.js';

const MAX_CLEAN_PRE_TRIP_TAP_COUNT = 20;

const { api, openDevice } = setUpTestBrowser();

function getFeedRow(page) {
  return page.getByRole('button', { name: /Unit 104.*Pre-trip/ });
}

describe('a new organization', () => {
  async function createOrganization(page) {
    await getButton(page, 'Create organization').click();
    await fillFields(page, {
      'Organization name': 'Test Freight',
      'Your name': 'Alex Admin',
      'E-mail': createTestEmail(),
      Password: TEST_PASSWORD,
    });
    await clickSlowly(getButton(page, 'Create organization'));
  }

  async function addVehicle(page) {
    await getVisibleText(page, 'Add a vehicle').click();
    await fillFields(page, { 'Unit number': '104', Make: 'Freightliner' });
    await page.getByLabel('Vehicle type').selectOption({ label: 'Van' });
    await getButton(page, 'Save vehicle').click();
  }

  async function createInviteCode(page) {
    await getVisibleText(page, 'Invite a driver').click();
    await getButton(page, 'Invite').click();
    await clickSlowly(getButton(page, 'Create invite code'));
    const inviteCode = await getVisibleText(page, /^[A-Z2-9]{4}-[A-Z2-9]{4}$/).textContent();
    await getButton(page, 'Close').click();
    await getButton(page, 'Back').click();
    return inviteCode;
  }

  async function joinOrganization(page, inviteCode) {
    await getButton(page, 'Join with invite code').click();
    await fillFields(page, {
      'Invite code': inviteCode,
      'Your name': 'Dana Driver',
      'E-mail': createTestEmail(),
      Password: TEST_PASSWORD,
    });
    await clickSlowly(getButton(page, 'Join'));
  }

  test("shows an invited driver's first report on the administrator's feed without a refresh", async () => {
    const [adminPage, driverPage] = await Promise.all([openDevice(), openDevice()]);
    await createOrganization(adminPage);
    await addVehicle(adminPage);
    await joinOrganization(driverPage, await createInviteCode(adminPage));

    await completeCleanPreTrip(driverPage, { unit_number: '104' });
    await markDefect(driverPage, 'Horn', 'No sound');
    await submitForm(driverPage);

    expect(await getFeedRow(adminPage).textContent()).toMatch(/Dana Driver.*1 defect/);
  });
});

describe('a signed-in driver', () => {
  let adminClient;
  let vehicle;
  let driverPage;

  beforeEach(async () => {
    adminClient = await createTestOrganization(api);
    vehicle = await createTestVehicle(adminClient, { unit_number: '104' });
    driverPage = await openDevice();
    await signIn(driverPage, (await createTestMember(adminClient)).credentials);
  });

  async function attachGalleryPhoto(itemLabel) {
    const buffer = await sharp({
      create: { width: 2400, height: 1800, channels: 3, background: 'gray' },
    })
      .jpeg()
      .toBuffer();
    await getButton(driverPage, `Add photo of ${itemLabel}`).click();
    const [fileChooser] = await Promise.all([
      driverPage.waitForEvent('filechooser'),
      getButton(driverPage, 'Gallery').click(),
    ]);
    await fileChooser.setFiles({ name: 'horn.jpg', mimeType: 'image/jpeg', buffer });
    await getButton(driverPage, `Remove photo of ${itemLabel}`).waitFor();
  }

  test("acceptance check 7: a report with a defect and a photo appears on the administrator's feed", async () => {
    const adminPage = await openDevice();
    await signIn(adminPage, adminClient.credentials);
    await getVisibleText(adminPage, 'Live').waitFor();

    await completeCleanPreTrip(driverPage, vehicle);
    await markDefect(driverPage, 'Horn', 'No sound');
    await attachGalleryPhoto('Horn');
    await submitForm(driverPage);

    const thumbnailWidth = await getFeedRow(adminPage)
      .locator('img')
      .evaluate((image) => image.decode().then(() => image.naturalWidth));
    expect(thumbnailWidth).toBeGreaterThan(0);
    expect(await getFeedRow(adminPage).textContent()).toContain('1 defect');
  });

  test('acceptance check 8: a report submitted offline is "Queued" and uploads once after reconnecting', async () => {
    await completeCleanPreTrip(driverPage, vehicle);
    await driverPage.context().setOffline(true);
    await submitForm(driverPage);
    await getVisibleText(driverPage, 'Queued').waitFor();
    expect(await listAllItems(adminClient, '/inspections')).toHaveLength(0);

    await driverPage.context().setOffline(false);
    await getVisibleText(driverPage, 'Sent to the office').waitFor();

    expect(await listAllItems(adminClient, '/inspections')).toHaveLength(1);
  });

  test(`submits a clean pre-trip in at most ${MAX_CLEAN_PRE_TRIP_TAP_COUNT} taps from Home`, async () => {
    await driverPage.evaluate(() => {
      globalThis.tapCount = 0;
      globalThis.addEventListener('pointerdown', () => (globalThis.tapCount += 1), {
        capture: true,
      });
    });

    await completeCleanPreTrip(driverPage, vehicle);
    await submitForm(driverPage);

    expect(await driverPage.evaluate(() => globalThis.tapCount)).toBeLessThanOrEqual(
      MAX_CLEAN_PRE_TRIP_TAP_COUNT,
    );
  });
});
