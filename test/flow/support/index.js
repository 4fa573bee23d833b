// The toolkit of the flow tests, which run the real app and adapters against the real server.
// Every test starts on a new phone. Modules are not reloaded, so app state must live under <App>.

export { advanceTime } from './clock';
export { expireAccessToken } from './expireAccessToken';
export { answerAlert } from './fakes/alerts';
export { goOffline, goOnline } from './fakes/connectivity';
export { dismissDatePicker, selectDate } from './fakes/datePicker';
export {
  getSettingsOpenCount,
  isScreenKeptAwake,
  moveToBackground,
  moveToForeground,
} from './fakes/device';
export { queueDocument } from './fakes/documentPicker';
export {
  deleteStoredFile,
  failFileWrites,
  listCachedFiles,
  listStoredFiles,
  moveDocumentDirectory,
  purgeCacheDirectory,
  readStoredFile,
  writeStoredFile,
} from './fakes/fileSystem';
export {
  clearRequestLog,
  interceptRequests,
  listRequests,
  waitForRequest,
  waitForResponse,
} from './fakes/http';
export { createJpeg, holdImageResize } from './fakes/imageManipulator';
export {
  denyCameraPermission,
  holdCamera,
  queueCameraPhoto,
  queueGalleryPhoto,
  setPendingCameraPhoto,
} from './fakes/imagePicker';
export { getImageCacheClearCount, loadImage } from './fakes/imageView';
export { failStorageWrites, readAsyncStorage, readSecureStore } from './fakes/keyValueStores';
export { findSharedFile, listSharedFiles, listSharedTexts } from './fakes/sharing';
export { blockSockets, getOpenSocketCount } from './fakes/sockets';
export { listPickerOptions, pressButton, pressElement, typeText } from './input';
export { launchApp, restartApp } from './launchApp';
export { switchToNewPhone, terminateApp } from './phone';
export * from './requestHandlers';
