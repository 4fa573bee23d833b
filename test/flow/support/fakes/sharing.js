import { File } from 'expo-file-system';
import { Share } from 'react-native';
import waitForValue from '../waitForValue';
import { createNativeMethod } from './appProcess';
import { readFileBytes } from './fileSystem';

let sharedTexts = [];
let sharedFiles = [];

function recordSharedText({ message }) {
  sharedTexts.push(message);
  return { action: Share.sharedAction };
}

function recordSharedFile(uri, { mimeType }) {
  sharedFiles.push({ fileName: new File(uri).name, mimeType, bytes: readFileBytes(uri) });
}

export function installSharing() {
  Share.share = createNativeMethod(recordSharedText);
  global.expo.modules.ExpoSharing = { shareAsync: createNativeMethod(recordSharedFile) };
}

export function resetSharing() {
  sharedTexts = [];
  sharedFiles = [];
}

export function listSharedTexts() {
  return [...sharedTexts];
}

export function listSharedFiles() {
  return [...sharedFiles];
}

/** Waits until a file is shared and returns the latest one's fileName, mimeType and bytes. */
export function findSharedFile() {
  return waitForValue('a shared file', () => sharedFiles.at(-1));
}
