import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { cleanupAsync } from '@testing-library/react-native';
import { closeAlerts, installAlerts } from './fakes/alerts';
import { killAppProcess } from './fakes/appProcess';
import { goOnline, installConnectivity } from './fakes/connectivity';
import { closeDateDialog, installDatePicker } from './fakes/datePicker';
import { installDevice, resetDevice, resetProcessState } from './fakes/device';
import { installDocumentPicker, resetDocumentPicker } from './fakes/documentPicker';
import { installFileSystem, resetFileSystem } from './fakes/fileSystem';
import { resetHttp } from './fakes/http';
import { installImageManipulator, resetImageManipulator } from './fakes/imageManipulator';
import { installImagePicker, resetImagePicker } from './fakes/imagePicker';
import { installImageView, resetImageView } from './fakes/imageView';
import { installKeyValueStores, resetKeyValueStores } from './fakes/keyValueStores';
import { installNetworking } from './fakes/networking';
import { installSharing, resetSharing } from './fakes/sharing';
import { destroySockets, installSockets, unblockSockets } from './fakes/sockets';

export function installFakes() {
  installAlerts();
  installConnectivity();
  installDatePicker();
  installDevice();
  installDocumentPicker();
  installFileSystem();
  installImageManipulator();
  installImagePicker();
  installImageView();
  installKeyValueStores();
  installNetworking();
  installSharing();
  installSockets();
}

/** Kills the app as the operating system would: no pending work finishes, and storage stays. */
export async function terminateApp() {
  killAppProcess();
  destroySockets();
  await cleanupAsync();
  // Promise callbacks that are already queued can still start timers.
  await waitForNextTask();
  jest.clearAllTimers();
  closeAlerts();
  closeDateDialog();
  resetProcessState();
}

/** Terminates the app and returns every fake to its initial state. */
export async function switchToNewPhone() {
  await terminateApp();
  goOnline();
  unblockSockets();
  resetDevice();
  resetDocumentPicker();
  resetFileSystem();
  resetHttp();
  resetImageManipulator();
  resetImagePicker();
  resetImageView();
  resetKeyValueStores();
  resetSharing();
}
