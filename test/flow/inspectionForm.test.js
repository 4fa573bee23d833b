import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { COLOR_TOKENS } from '../../src/constants/theme';
import { getResource } from '../support/testRecords';
import {
  answerAlert,
  failStorageWrites,
  isScreenKeptAwake,
  listRequests,
  pressButton,
  readAsyncStorage,
  restartApp,
  typeText,
} from './support';
import {
  completeForm,
  markDefect,
  startInspection,
  submitForm,
  waitForDelivery,
} from './support/inspectionActions';
import setUpDriverFleet from './support/setUpDriverFleet';

const fleet = setUpDriverFleet();

async function getStoredMileage() {
  const vehicle = await getResource(fleet.adminClient, `/vehicles/${fleet.vehicle.id}`);
  return vehicle.current_mileage;
}

describe('the form', () => {
  test.each([
    ['post_trip', 'End Mileage'],
    ['pre_trip', 'Start Mileage'],
  ])('acceptance check 5: labels the odometer of a %s "%s"', async (type, expectedLabel) => {
    await fleet.openForm(type);

    expect(screen.getByLabelText(/ Mileage$/)).toHaveAccessibleName(expectedLabel);
  });

  test('acceptance check 6: blocks Submit and highlights a defect that has no note', async () => {
    await fleet.openForm();
    await pressButton('Defect: Horn');
    await completeForm();

    await pressButton('Submit');

    const itemCard = screen.getByLabelText('Horn');
    expect(await within(itemCard).findByText('Add a note about this defect')).toBeVisible();
    expect(itemCard).toHaveStyle({ backgroundColor: COLOR_TOKENS.dangerSurface });
    expect(listRequests('POST /inspections')).toEqual([]);
  });

  test('removes the highlight when the note is added', async () => {
    await fleet.openForm();
    await pressButton('Defect: Horn');
    await pressButton('Submit');
    await screen.findByText('Add a note about this defect');

    await typeText('Note for Horn', 'No sound');

    await waitFor(() =>
      expect(screen.getByLabelText('Horn')).toHaveStyle({ backgroundColor: COLOR_TOKENS.card }),
    );
  });

  test('scrolls to the first problem on Submit', async () => {
    const topsByLabel = { Horn: 700, Tires: 1400 };
    View.prototype.measureLayout.mockImplementationOnce(function measureLayout(_parent, onSuccess) {
      onSuccess(0, topsByLabel[this.props['aria-label']]);
    });
    await fleet.openForm();
    await pressButton('Defect: Tires');
    await pressButton('Defect: Horn');
    await completeForm();

    await pressButton('Submit');

    await waitFor(() =>
      expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: topsByLabel.Horn }),
    );
  });

  test('does not scroll to the first problem until the keyboard has closed', async () => {
    await fleet.openForm();
    KeyboardController.dismiss.mockClear().mockReturnValueOnce(new Promise(() => {}));
    View.prototype.measureLayout.mockClear();

    await pressButton('Submit');

    await waitFor(() => expect(KeyboardController.dismiss).toHaveBeenCalled());
    expect(View.prototype.measureLayout).not.toHaveBeenCalled();
  });

  test('keeps an optional note field open when its text is deleted', async () => {
    await fleet.openForm();
    await markDefect('Horn', 'No sound');
    await pressButton('Pass: Horn');
    fireEvent(screen.getByLabelText('Note for Horn'), 'focus');

    await typeText('Note for Horn', '');

    expect(screen.getByLabelText('Note for Horn')).toHaveDisplayValue('');
  });

  test('keeps the screen awake', async () => {
    await fleet.openForm();

    await waitFor(() => expect(isScreenKeptAwake()).toBe(true));
  });

  test('submits the readings, remarks and signature', async () => {
    await fleet.openForm('post_trip');
    await typeText('Remarks', 'Washed at the yard');

    await submitForm({ odometer: '120100' });
    await waitForDelivery();

    expect(await fleet.listStoredInspections()).toMatchObject([
      {
        type: 'post_trip',
        odometer: 120100,
        fuel_level: 'Q3',
        remarks: 'Washed at the yard',
        signature_name: 'Dana Driver',
      },
    ]);
  });

  test('submits the remaining additional defect after another is removed', async () => {
    await fleet.openForm();
    await pressButton('Add another defect');
    await pressButton('Add another defect');
    await typeText('Part for Other defect 2', 'Mud flap');
    await typeText('Note for Other defect 2', 'Torn off');

    await pressButton('Remove Other defect 1');
    await answerAlert('Remove');
    await submitForm();
    await waitForDelivery();

    const [inspection] = await fleet.listStoredInspections();
    expect(inspection.item_results.filter(({ result }) => result === 'defect')).toMatchObject([
      { item_label: 'Mud flap', note: 'Torn off' },
    ]);
  });
});

describe('mileage', () => {
  test('acceptance check 9: 120,450 raises the mileage, and a later 119,000 warns and leaves it', async () => {
    await fleet.openForm();
    await submitForm({ odometer: '120,450' });
    await waitForDelivery();
    expect(await getStoredMileage()).toBe(120450);

    await pressButton('Done');
    await startInspection(fleet.vehicle, 'post_trip');
    await completeForm({ odometer: '119,000' });
    await pressButton('Submit');
    const warning = await answerAlert("It's correct");
    await waitForDelivery();

    expect(warning.message).toBe('You entered 119,000. The last known mileage is 120,450.');
    expect(await getStoredMileage()).toBe(120450);
  });

  test('does not sign the report when the driver chooses to fix the mileage', async () => {
    await fleet.openForm();
    await completeForm({ odometer: '12000' });
    await pressButton('Submit');

    await answerAlert('Fix mileage');
    await pressButton('Back');

    expect(await screen.findByText('Draft')).toBeVisible();
  });
});

describe('drafts', () => {
  test('resumes a draft after a restart', async () => {
    await fleet.openForm();
    await markDefect('Horn', 'No sound');
    await waitFor(() => expect(JSON.stringify(readAsyncStorage())).toContain('No sound'));

    await restartApp();
    await pressButton('Draft');

    expect(await screen.findByLabelText('Note for Horn')).toHaveDisplayValue('No sound');
  });

  test('deletes a discarded draft from storage', async () => {
    await fleet.openForm();

    await pressButton('Discard draft');
    await answerAlert('Discard');
    await screen.findByText('No inspections yet');

    expect(Object.keys(readAsyncStorage())).toEqual(['account']);
  });

  test('shows a failed autosave instead of "Saved on this phone"', async () => {
    await fleet.openForm();
    failStorageWrites();

    await pressButton('Pass: Horn');

    expect(await screen.findByText(/Couldn't save on this phone/)).toBeVisible();
    expect(screen.queryByText('Saved on this phone')).toBeNull();
  });

  test('stays on the form when the signed report cannot be saved', async () => {
    await fleet.openForm();
    await completeForm();
    await waitFor(() =>
      expect(JSON.stringify(readAsyncStorage())).toMatch(/signature_confirmed\W+true/),
    );
    failStorageWrites();

    await pressButton('Submit');

    expect(await screen.findByText(/Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Submit')).toBeVisible();
  });
});
