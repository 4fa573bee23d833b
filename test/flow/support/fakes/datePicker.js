import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import waitForValue from '../waitForValue';

// The library requires these on Android at import, and the app opens none of them.
const UNUSED_MODULE_NAMES = ['RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'];

let openDialog = null;

export function closeDateDialog() {
  openDialog = null;
}

export function installDatePicker() {
  NativeModules.RNCDatePicker = {
    open: ({ maximumDate }) => new Promise((resolve) => (openDialog = { maximumDate, resolve })),
    dismiss: async () => closeDateDialog(),
  };
  UNUSED_MODULE_NAMES.forEach((moduleName) => (NativeModules[moduleName] = {}));
}

// Neither platform lets the user pass maximumDate.
function createSelection(date, maximumTimestamp = Infinity) {
  return { timestamp: Math.min(date.getTime(), maximumTimestamp), utcOffset: 0 };
}

function findAndroidDialog() {
  return waitForValue('the Android date dialog', () => openDialog);
}

async function answerAndroidDialog(dialog, result) {
  closeDateDialog();
  await act(async () => dialog.resolve(result));
}

/** Waits for the mounted DatePicker and selects date in it. */
export async function selectDate(date) {
  if (Platform.OS === 'android') {
    const dialog = await findAndroidDialog();
    const selection = createSelection(date, dialog.maximumDate);
    await answerAndroidDialog(dialog, { action: 'dateSetAction', ...selection });
    return;
  }
  const calendar = await waitForValue('the iOS calendar', () =>
    screen.UNSAFE_queryByType('RNDateTimePicker'),
  );
  fireEvent(calendar, 'change', { nativeEvent: createSelection(date, calendar.props.maximumDate) });
}

/** Cancels the Android dialog. */
export async function dismissDatePicker() {
  await answerAndroidDialog(await findAndroidDialog(), { action: 'dismissedAction' });
}
