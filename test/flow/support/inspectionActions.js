// The steps of a driver's inspection, on the screens.

import { ACKNOWLEDGMENT_STATEMENT, DRIVER_STATEMENT, formatVehicleName } from '@rigwalk/common';
import { screen } from '@testing-library/react-native';
import { listStoredFiles, readStoredFile } from './fakes/fileSystem';
import { createJpeg } from './fakes/imageManipulator';
import { queueCameraPhoto } from './fakes/imagePicker';
import { pressButton, pressElement, typeText } from './input';
import waitForValue from './waitForValue';

const START_BUTTON_LABELS = { pre_trip: 'Start pre-trip', post_trip: 'Start post-trip' };

/** Waits until the phone has stored the vehicles and templates for offline use. */
export function waitForOfflineCache() {
  return waitForValue('a cache file with updated_at', () =>
    listStoredFiles().some(
      (fileName) => fileName.endsWith('.json') && JSON.parse(readStoredFile(fileName)).updated_at,
    ),
  );
}

/** Goes from Home to the form of vehicle. */
export async function startInspection(vehicle, type = 'pre_trip') {
  await pressButton('Start inspection');
  await pressButton(formatVehicleName(vehicle));
  await pressButton(START_BUTTON_LABELS[type]);
  await screen.findByText('Fuel level');
}

export async function markDefect(itemLabel, note) {
  await pressButton(`Defect: ${itemLabel}`);
  await typeText(`Note for ${itemLabel}`, note);
}

export async function openCamera(itemLabel) {
  await pressButton(`Add photo of ${itemLabel}`);
  await pressButton('Camera');
}

export async function attachCameraPhoto(itemLabel, imageSize) {
  queueCameraPhoto(await createJpeg(imageSize));
  await openCamera(itemLabel);
  await screen.findByLabelText(`Remove photo of ${itemLabel}`);
}

export function confirmResolvedDefects() {
  return pressButton(ACKNOWLEDGMENT_STATEMENT);
}

/** Passes every item that has no answer yet. */
function passRemainingItems() {
  const defectButtons = screen.getAllByLabelText(/^Defect: /);
  const isChecked = (button) => button.props.accessibilityState.checked;

  screen
    .getAllByLabelText(/^Pass: /)
    .filter((passButton, index) => !isChecked(passButton) && !isChecked(defectButtons[index]))
    .forEach(pressElement);
}

/** Enters the readings, passes the remaining items and signs. It does not press Submit. */
export async function completeForm({ odometer = '120000' } = {}) {
  await typeText(/^(Start|End) Mileage$/, odometer);
  await pressButton('Fuel 3/4');
  passRemainingItems();
  await pressButton(/^Sign as /);
  await pressButton(DRIVER_STATEMENT);
}

/** Completes the open form, submits it and waits for the receipt. */
export async function submitForm(options) {
  await completeForm(options);
  await pressButton('Submit');
  await screen.findByText('Receipt');
}

/** Waits until the open receipt says that the report and all of its photos are on the server. */
export function waitForDelivery() {
  return screen.findByText('Sent to the office');
}
