import { screen } from '@testing-library/react-native';
import { getResource, reportDefect, resolveDefect } from '../support/testRecords';
import { goOffline, goOnline, launchApp, pressButton, restartApp, typeText } from './support';
import { shiftClock } from './support/clock';
import {
  completeForm,
  confirmResolvedDefects,
  markDefect,
  startInspection,
  submitForm,
  waitForDelivery,
  waitForOfflineCache,
} from './support/inspectionActions';
import setUpDriverFleet from './support/setUpDriverFleet';

const DAY_MS = 24 * 60 * 60 * 1000;

const fleet = setUpDriverFleet();

function reportHornDefect() {
  return reportDefect(fleet.adminClient, { vehicle_id: fleet.vehicle.id });
}

async function listDefects(status) {
  const { items } = await getResource(fleet.adminClient, '/defects', { status });
  return items;
}

describe('an open defect', () => {
  beforeEach(reportHornDefect);

  test('shows "Needs repair" and a warning in Start inspection', async () => {
    await launchApp({ signedInAs: fleet.driverClient });
    await pressButton('Start inspection');

    await pressButton('Needs repair');

    expect(await screen.findByText('This vehicle has an open defect')).toBeVisible();
  });

  test('is in the form offline, with the age of the data', async () => {
    await launchApp({ signedInAs: fleet.driverClient });
    await waitForOfflineCache();
    goOffline();
    shiftClock(3 * DAY_MS);
    await restartApp();

    await startInspection(fleet.vehicle);

    expect(screen.getByText('No sound')).toBeVisible();
    expect(screen.getByText('Updated 3 days ago')).toBeVisible();
  });

  test('stays one entry after "Still not fixed"', async () => {
    await fleet.openForm();

    await pressButton('Still not fixed: Horn');
    await submitForm();
    await waitForDelivery();

    expect(await listDefects('open')).toMatchObject([{ item_label: 'Horn', occurrence_count: 2 }]);
  });

  test('stays separate from a problem that is typed over its copied note', async () => {
    await fleet.openForm();
    await pressButton('Still not fixed: Horn');
    await typeText('Note for Horn', 'Button is loose');

    await pressButton('Still not fixed: Horn');
    await submitForm();
    await waitForDelivery();

    expect(await listDefects('open')).toMatchObject([
      { note: 'No sound', occurrence_count: 2 },
      { note: 'Button is loose', occurrence_count: 1 },
    ]);
  });
});

describe('a resolved defect', () => {
  beforeEach(async () => resolveDefect(fleet.adminClient, await reportHornDefect()));

  test('must be confirmed before a pre-trip is submitted', async () => {
    await fleet.openForm();
    await completeForm();

    await pressButton('Submit');

    expect(await screen.findByText(/confirm that you reviewed the resolved defects/)).toBeVisible();
  });

  test('is on the receipt of a queued pre-trip that signed it off', async () => {
    await fleet.openForm();
    await confirmResolvedDefects();
    goOffline();

    await submitForm();

    expect(screen.getByText('Previous defects signed off (1)')).toBeVisible();
    expect(screen.getByText('Replaced the fuse')).toBeVisible();
  });

  test('is not acknowledged by a post-trip', async () => {
    await fleet.openForm('post_trip');

    await submitForm();
    await waitForDelivery();

    expect(await listDefects('resolved')).toHaveLength(1);
  });

  test('becomes a new open defect after "Still not fixed"', async () => {
    await fleet.openForm();

    await pressButton('Still not fixed: Horn');
    await confirmResolvedDefects();
    await submitForm();
    await waitForDelivery();

    expect(await listDefects('open')).toMatchObject([
      { driver_name: 'Dana Driver', occurrence_count: 1 },
    ]);
  });
});

test('a defect of a queued report can be repeated offline and stays one entry', async () => {
  await fleet.openForm();
  goOffline();
  await markDefect('Horn', 'No sound');
  await submitForm();
  await pressButton('Done');

  await startInspection(fleet.vehicle, 'post_trip');
  await pressButton('Still not fixed: Horn');
  await submitForm();
  goOnline();
  await waitForDelivery();

  expect(await listDefects('open')).toMatchObject([{ item_label: 'Horn', occurrence_count: 2 }]);
});
