// Replaces the native modules under AsyncStorage and expo-secure-store.

import { NativeModules } from 'react-native';
import { createNativeMethod, runNativeCall } from './appProcess';

const asyncStorageEntries = new Map();
const secureStoreEntries = new Map();
let areWritesFailing = false;

function readEntries(operation, callback) {
  runNativeCall(operation).then((result) => callback(null, result));
}

function writeEntries(operation, callback) {
  runNativeCall(() => {
    if (areWritesFailing) {
      return { message: 'database or disk is full (code 13 SQLITE_FULL)' };
    }
    operation();
    return null;
  }).then(callback);
}

export function installKeyValueStores() {
  NativeModules.RNCAsyncStorage = {
    getAllKeys: (callback) => readEntries(() => [...asyncStorageEntries.keys()], callback),
    multiGet: (keys, callback) =>
      readEntries(() => keys.map((key) => [key, asyncStorageEntries.get(key) ?? null]), callback),
    multiSet: (entries, callback) =>
      writeEntries(() => entries.forEach((entry) => asyncStorageEntries.set(...entry)), callback),
    multiRemove: (keys, callback) =>
      writeEntries(() => keys.forEach((key) => asyncStorageEntries.delete(key)), callback),
  };

  global.expo.modules.ExpoSecureStore = {
    getValueWithKeyAsync: createNativeMethod((key) => secureStoreEntries.get(key) ?? null),
    setValueWithKeyAsync: createNativeMethod((value, key) => secureStoreEntries.set(key, value)),
    deleteValueWithKeyAsync: createNativeMethod((key) => secureStoreEntries.delete(key)),
  };
}

export function resetKeyValueStores() {
  areWritesFailing = false;
  asyncStorageEntries.clear();
  secureStoreEntries.clear();
}

/** Makes every AsyncStorage write and removal reject. */
export function failStorageWrites() {
  areWritesFailing = true;
  return {
    restore() {
      areWritesFailing = false;
    },
  };
}

export function readAsyncStorage() {
  return Object.fromEntries(asyncStorageEntries);
}

export function readSecureStore() {
  return Object.fromEntries(secureStoreEntries);
}
