import {
  ACKNOWLEDGMENT_STATEMENT,
  DRIVER_STATEMENT,
  formatVehicleName,
  RESOLUTION_STATEMENTS,
} from '@rigwalk/common';
import { screen } from '@testing-library/react-native';
import readPdfText from '../support/readPdfText';
import { createTestMember } from '../support/testClients';
import { createTestFleet } from '../support/testFleet';
import {
  createTestVehicle,
  reloadItemResult,
  reportDefect,
  resolveDefect,
} from '../support/testRecords';
import {
  answerAlert,
  findSharedFile,
  goOffline,
  launchApp,
  listRequests,
  pressButton,
  switchToNewPhone,
  typeText,
} from './support';
import { getFlowApi } from './support/flowApi';
import {
  confirmResolvedDefects,
  markDefect,
  startInspection,
  submitForm,
  waitForDelivery,
} from './support/inspectionActions';

const DAY_MS = 24 * 60 * 60 * 1000;

const api = getFlowApi();
let adminClient;
let driverClient;
let vehicle;

beforeEach(async () => {
  ({ adminClient, driverClient, vehicle } = await createTestFleet(api));
});

function reportHornDefect(fields) {
  return reportDefect(driverClient, { vehicle_id: vehicle.id, ...fields });
}

async function openDefectList() {
  await launchApp({ signedInAs: adminClient });
  await pressButton(/^Open defects: /);
}

async function selectStatus(statusLabel) {
  await pressButton(/^Status: /);
  await pressButton(statusLabel);
}

async function fillResolutionForm(statement = RESOLUTION_STATEMENTS.repaired) {
  await typeText('Note', 'New relay');
  await pressButton(/^Sign as /);
  await pressButton(statement);
}

describe('defect list', () => {
  test('shows the oldest defect first, with its age', async () => {
    await reportHornDefect();
    await reportHornDefect({ submitted_at: new Date(Date.now() - 3.5 * DAY_MS).toISOString() });

    await openDefectList();

    const ageTexts = await screen.findAllByText(/^Reported /);
    expect(ageTexts.map((text) => text.props.children)).toEqual([
      'Reported 3 days ago',
      'Reported just now',
    ]);
  });

  test('shows a repeated defect once, with its number of reports', async () => {
    const defect = await reportHornDefect();
    await reportHornDefect({ resultFields: { duplicate_of_defect_id: defect.id } });

    await openDefectList();

    expect(await screen.findByText('2 reports')).toBeOnTheScreen();
    expect(screen.getAllByText('Horn')).toHaveLength(1);
  });

  test('filters by vehicle', async () => {
    const otherVehicle = await createTestVehicle(adminClient, { make: 'Isuzu' });
    await reportHornDefect();
    await reportHornDefect({ vehicle_id: otherVehicle.id, resultFields: { note: 'Stuck on' } });
    await openDefectList();

    await pressButton('Vehicle: All vehicles');
    await pressButton(/^Isuzu/);

    expect(await screen.findByText('Stuck on')).toBeOnTheScreen();
    expect(screen.queryByText(formatVehicleName(vehicle))).toBeNull();
  });
});

describe('resolution form', () => {
  let defect;

  beforeEach(async () => {
    defect = await reportHornDefect();
    await openDefectList();
    await pressButton('Resolve Horn');
  });

  test('stores "Repair not needed" with the statement that was confirmed', async () => {
    await pressButton('Repair not needed');
    await fillResolutionForm(RESOLUTION_STATEMENTS.repair_unnecessary);

    await pressButton('Sign and resolve');
    await screen.findByText('Defect resolved');

    expect(await reloadItemResult(adminClient, defect)).toMatchObject({
      resolution_type: 'repair_unnecessary',
      resolution_statement: RESOLUTION_STATEMENTS.repair_unnecessary,
    });
  });

  test('clears the confirmation when the resolution type changes', async () => {
    await pressButton(RESOLUTION_STATEMENTS.repaired);

    await pressButton('Repair not needed');

    expect(screen.getByLabelText(RESOLUTION_STATEMENTS.repair_unnecessary)).not.toBeChecked();
  });

  test('requires a note, a name and the confirmation', async () => {
    await pressButton('Sign and resolve');

    expect(await screen.findByText('Add a note about what was done')).toBeOnTheScreen();
    expect(screen.getByText('Type your name to sign')).toBeOnTheScreen();
    expect(screen.getByText('Check the box to confirm your signature')).toBeOnTheScreen();
    expect(listRequests('POST /inspections/:id/resolve')).toEqual([]);
  });

  test('keeps the input when another administrator resolved the defect first', async () => {
    await fillResolutionForm();
    await resolveDefect(await createTestMember(adminClient, { role: 'admin' }), defect);

    await pressButton('Sign and resolve');

    expect(await screen.findByText(/already been resolved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('New relay');
  });

  test('disables saving with the reason while offline', async () => {
    goOffline();

    expect(await screen.findByText('Reconnect to save.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign and resolve')).toBeDisabled();
  });

  test('asks before discarding a typed note', async () => {
    await typeText('Note', 'New relay');

    await pressButton('Back');
    await answerAlert('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('New relay');
  });
});

describe('defect history', () => {
  async function openInspection() {
    await launchApp({ signedInAs: adminClient });
    await pressButton(formatVehicleName(vehicle));
  }

  test('shows a resolution that was made from the report', async () => {
    await reportHornDefect();
    await openInspection();
    await pressButton('Resolve Horn');
    await typeText('Mechanic', 'Valley Truck Repair');
    await fillResolutionForm();

    await pressButton('Sign and resolve');

    expect(await screen.findByText('Needs driver sign-off')).toBeOnTheScreen();
    expect(screen.getByText('Alex Admin')).toBeOnTheScreen();
    expect(screen.getByText('New relay')).toBeOnTheScreen();
    expect(screen.getByText('Mechanic: Valley Truck Repair')).toBeOnTheScreen();
  });

  test('shows an amended note with the time of the amendment', async () => {
    await resolveDefect(adminClient, await reportHornDefect());
    await openInspection();
    await pressButton('Amend note for Horn');
    await typeText('Resolution note', 'Replaced the fuse and the relay');

    await pressButton('Save note');

    expect(await screen.findByText(/^Note amended · /)).toBeOnTheScreen();
    expect(screen.getByText('Replaced the fuse and the relay')).toBeOnTheScreen();
  });

  test("offers no amendment of another administrator's note", async () => {
    const otherAdminClient = await createTestMember(adminClient, { role: 'admin' });
    await resolveDefect(otherAdminClient, await reportHornDefect());

    await openInspection();

    await screen.findByText('Replaced the fuse');
    expect(screen.queryByText('Amend note')).toBeNull();
  });
});

describe('three signatures', () => {
  async function launchOnNewPhone(client) {
    await switchToNewPhone();
    await launchApp({ signedInAs: client });
  }

  async function deliverForm() {
    await submitForm();
    await waitForDelivery();
    await pressButton('Done');
  }

  async function signDefectReport() {
    await startInspection(vehicle, 'post_trip');
    await markDefect('Horn', 'No sound');
    await deliverForm();
  }

  async function signResolution() {
    await pressButton(/^Open defects: /);
    await pressButton('Resolve Horn');
    await fillResolutionForm();
    await pressButton('Sign and resolve');
    await screen.findByText('No open defects');
    await pressButton('Back');
  }

  async function signAcknowledgment() {
    await startInspection(vehicle, 'pre_trip');
    await confirmResolvedDefects();
    await deliverForm();
  }

  /** Shares the PDF of the signed-off defect. Returns its text with each signing time as "<time>". */
  async function readSharedDefectReport() {
    await pressButton(/^Open defects: /);
    await selectStatus('Signed off');
    await pressButton('Horn');
    await screen.findByText('Driver sign-off');
    await pressButton('Share PDF');
    const { bytes } = await findSharedFile();
    return readPdfText(bytes).replace(/Signed \w{3} \d.*? UTC/g, '<time>');
  }

  function formatSignatures(reporterName, certifierName, nextDriverName) {
    return [
      `Driver’s signature ${reporterName} <time> ${DRIVER_STATEMENT}`,
      `Carrier’s certification ${certifierName} <time> ${RESOLUTION_STATEMENTS.repaired}`,
      `Next driver’s sign-off ${nextDriverName} <time> ${ACKNOWLEDGMENT_STATEMENT}`,
    ].join(' ');
  }

  test('the PDF holds the signatures of the driver, the carrier and the next driver', async () => {
    const nextDriverClient = await createTestMember(adminClient, { display_name: 'José Muñoz' });
    await launchOnNewPhone(driverClient);
    await signDefectReport();
    await launchOnNewPhone(adminClient);
    await signResolution();
    await launchOnNewPhone(nextDriverClient);
    await signAcknowledgment();
    await launchOnNewPhone(adminClient);

    const pdfText = await readSharedDefectReport();

    expect(pdfText).toContain(formatSignatures('Dana Driver', 'Alex Admin', 'José Muñoz'));
  });

  test('an owner-operator gives all three signatures alone', async () => {
    await launchApp({ signedInAs: adminClient });
    await signDefectReport();
    await signResolution();
    await signAcknowledgment();

    const pdfText = await readSharedDefectReport();

    expect(pdfText).toContain(formatSignatures('Alex Admin', 'Alex Admin', 'Alex Admin'));
  });
});
