import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createNativeMethod } from './appProcess';

export const CONNECTIVITY_EVENT = 'netInfo.networkStatusDidChange';

let isConnected = true;

function getNetworkState() {
  return { type: isConnected ? 'wifi' : 'none', isConnected, details: {} };
}

function setConnected(value) {
  isConnected = value;
  act(() => DeviceEventEmitter.emit(CONNECTIVITY_EVENT, getNetworkState()));
}

export function installConnectivity() {
  // jest-expo defines this property without a setter.
  Object.assign(NativeModules.RNCNetInfo, {
    getCurrentState: createNativeMethod(getNetworkState),
    configure() {},
    addListener() {},
    removeListeners() {},
  });
}

export function isOnline() {
  return isConnected;
}

export function goOffline() {
  setConnected(false);
}

export function goOnline() {
  setConnected(true);
}
