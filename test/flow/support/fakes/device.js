// AppState, the link to system settings and keep-awake.

import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';

const keepAwakeTags = new Set();

function setAppState(state) {
  AppState.currentState = state;
  act(() => DeviceEventEmitter.emit('appState.change', state));
}

export function installDevice() {
  AppState.currentState = 'active';
  AppState.addEventListener = (eventName, listener) =>
    DeviceEventEmitter.addListener(`appState.${eventName}`, listener);

  global.expo.modules.ExpoKeepAwake = {
    activate: async (tag) => keepAwakeTags.add(tag),
    deactivate: async (tag) => keepAwakeTags.delete(tag),
  };
}

/** Resets the state that the operating system keeps only while the app's process runs. */
export function resetProcessState() {
  setAppState('active');
  keepAwakeTags.clear();
}

export function resetDevice() {
  Linking.openSettings.mockClear();
}

export function moveToBackground() {
  setAppState('background');
}

export function moveToForeground() {
  setAppState('active');
}

export function getSettingsOpenCount() {
  return Linking.openSettings.mock.calls.length;
}

export function isScreenKeptAwake() {
  return keepAwakeTags.size > 0;
}
