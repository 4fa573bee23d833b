import { screen } from '@testing-library/react-native';
import {
  createJpeg,
  holdCamera,
  launchApp,
  pressButton,
  setPendingCameraPhoto,
  terminateApp,
} from './support';
import { markDefect, openCamera } from './support/inspectionActions';
import setUpDriverFleet from './support/setUpDriverFleet';

const fleet = setUpDriverFleet();

beforeEach(async () => {
  await fleet.openForm();
  await markDefect('Horn', 'No sound');
  const cameraGate = holdCamera();
  await openCamera('Horn');
  await cameraGate.waitUntilReached();
  await terminateApp();
});

test('keeps the answers and attaches the photo when Android kills the app behind the camera', async () => {
  setPendingCameraPhoto(await createJpeg());
  await launchApp();
  await pressButton('Draft');

  expect(await screen.findByLabelText('Open photo of Horn')).toBeVisible();
  expect(screen.getByLabelText('Note for Horn')).toHaveDisplayValue('No sound');
});

test('tells the driver when the picker has not kept the photo', async () => {
  await launchApp();

  expect(await screen.findByText(/closed before your photo was added/)).toBeOnTheScreen();
});
