import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import App from '../../../App';
import nativeAdapters from '../../../src/platform/nativeAdapters';
import createSessionManager from '../../../src/sync/createSessionManager';
import { startAppProcess } from './fakes/appProcess';
import { API_URL } from './fakes/tlsProxy';
import { terminateApp } from './phone';

function storeSession(session) {
  const { tokenStore } = nativeAdapters;
  return createSessionManager({ storage: AsyncStorage, tokenStore }).startSession(session);
}

/** signedInAs is a client from testClients.js, whose session is stored before the app starts. */
export async function launchApp({ signedInAs } = {}) {
  startAppProcess();
  if (signedInAs) {
    await storeSession(signedInAs.session);
  }
  render(<App platformAdapters={nativeAdapters} apiUrl={API_URL} />);
}

export async function restartApp() {
  await terminateApp();
  await launchApp();
}
