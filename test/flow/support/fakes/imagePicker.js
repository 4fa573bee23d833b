import { Platform } from 'react-native';
import createGate from '../createGate';
import { createNativeMethod } from './appProcess';
import { writeCachedFile } from './fileSystem';

function createInitialState() {
  return {
    permissionStatus: 'undetermined',
    cameraPhotos: [],
    galleryPhotos: [],
    pendingResult: null,
    cameraGate: null,
  };
}

let state = createInitialState();

// A real picker can report a width and height of 0, so the app must not rely on them.
function createPickerResult(bytes) {
  if (!bytes) {
    return { canceled: true, assets: null };
  }
  const uri = writeCachedFile('ImagePicker', '.jpeg', bytes);
  const asset = { uri, type: 'image', mimeType: 'image/jpeg', width: 0, height: 0 };
  return { canceled: false, assets: [asset] };
}

function getCameraPermission() {
  const status = state.permissionStatus;
  const granted = status === 'granted';
  return { status, granted, canAskAgain: status !== 'denied', expires: 'never' };
}

function requestCameraPermission() {
  if (state.permissionStatus === 'undetermined') {
    state.permissionStatus = 'granted';
  }
  return getCameraPermission();
}

async function launchCamera() {
  if (!getCameraPermission().granted) {
    throw new Error('Missing camera or camera roll permission');
  }
  const bytes = state.cameraPhotos.shift();
  await state.cameraGate?.waitForRelease();
  return createPickerResult(bytes);
}

function launchGallery() {
  return createPickerResult(state.galleryPhotos.shift());
}

function takePendingResult() {
  const { pendingResult } = state;
  state.pendingResult = null;
  return Platform.OS === 'android' ? pendingResult : null;
}

export function installImagePicker() {
  global.expo.modules.ExponentImagePicker = {
    getCameraPermissionsAsync: createNativeMethod(getCameraPermission),
    requestCameraPermissionsAsync: createNativeMethod(requestCameraPermission),
    launchCameraAsync: createNativeMethod(launchCamera),
    launchImageLibraryAsync: createNativeMethod(launchGallery),
    getPendingResultAsync: createNativeMethod(takePendingResult),
  };
}

export function resetImagePicker() {
  state = createInitialState();
}

export function denyCameraPermission() {
  state.permissionStatus = 'denied';
}

/** Sets the result of the next camera launch. Without one, the user cancels. */
export function queueCameraPhoto(bytes) {
  state.cameraPhotos.push(bytes);
}

/** Sets the result of the next gallery launch. Without one, the user cancels. */
export function queueGalleryPhoto(bytes) {
  state.galleryPhotos.push(bytes);
}

/** Sets the photo that Android delivers after it killed the app behind the camera. */
export function setPendingCameraPhoto(bytes) {
  state.pendingResult = createPickerResult(bytes);
}

/** Keeps the camera open. Returns the gate that closes it. */
export function holdCamera() {
  state.cameraGate = createGate();
  return state.cameraGate;
}
