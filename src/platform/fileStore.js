// Callers keep file names, never URIs: the iOS document directory moves when the app is updated.

import { Directory, File, Paths } from 'expo-file-system';

const STORE_DIRECTORY_NAME = 'rigwalk';
const TEMPORARY_DIRECTORY_NAME = 'rigwalk';

// Where expo-image-picker, expo-image-manipulator and expo-document-picker write in Paths.cache.
const LIBRARY_CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

// Files with these suffixes remain only after an interrupted writeTextFile.
const PARTIAL_SUFFIX = '.partial';
const BACKUP_SUFFIX = '.backup';

function ensureDirectory(parentDirectory, directoryName) {
  const directory = new Directory(parentDirectory, directoryName);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

function ensureStoreDirectory() {
  return ensureDirectory(Paths.document, STORE_DIRECTORY_NAME);
}

function getStoredFile(fileName) {
  return new File(Paths.document, STORE_DIRECTORY_NAME, fileName);
}

function findReadableFile(fileName) {
  return [fileName, fileName + BACKUP_SUFFIX].map(getStoredFile).find((file) => file.exists);
}

function prepareTemporaryFile(fileName) {
  return new File(ensureDirectory(Paths.cache, TEMPORARY_DIRECTORY_NAME), fileName);
}

function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}

export async function readTextFile(fileName) {
  const file = findReadableFile(fileName);
  return file ? file.textSync() : null;
}

/**
 * An interruption leaves the previous text readable. write() is not atomic, and a move with
 * `overwrite` deletes its destination first, so the previous text is kept as a backup until the
 * new file is in place. The steps are synchronous, so no other call can run between them.
 */
export async function writeTextFile(fileName, text) {
  ensureStoreDirectory();
  const partialFile = getStoredFile(fileName + PARTIAL_SUFFIX);
  const backupFile = getStoredFile(fileName + BACKUP_SUFFIX);
  const previousFile = getStoredFile(fileName);

  partialFile.write(text);
  if (previousFile.exists) {
    previousFile.moveSync(backupFile, { overwrite: true });
  }
  partialFile.moveSync(getStoredFile(fileName));
  deleteIfExists(backupFile);
}

export async function moveIntoStore(sourceUri, fileName) {
  ensureStoreDirectory();
  await new File(sourceUri).move(getStoredFile(fileName), { overwrite: true });
}

export async function deleteFile(fileName) {
  deleteIfExists(getStoredFile(fileName + PARTIAL_SUFFIX));
  deleteIfExists(getStoredFile(fileName + BACKUP_SUFFIX));
  deleteIfExists(getStoredFile(fileName));
}

export async function hasFile(fileName) {
  return findReadableFile(fileName) !== undefined;
}

/** Lists a partial or backup file under its original name, which is what deleteFile takes. */
export async function listFileNames() {
  const fileNames = ensureStoreDirectory()
    .list()
    .map((file) => file.name.replace(PARTIAL_SUFFIX, '').replace(BACKUP_SUFFIX, ''));
  return [...new Set(fileNames)];
}

export function getFileUri(fileName) {
  return getStoredFile(fileName).uri;
}

/** Returns a FormData value for XMLHttpRequest. Android rejects a file part without `type`. */
export async function createUploadPart(fileName) {
  return { uri: getFileUri(fileName), name: fileName, type: 'image/jpeg' };
}

/** Rejects on a status outside 200 to 299 and on a lost connection. */
export async function downloadTemporaryFile({ url, fileName, headers, signal, onProgress }) {
  const file = prepareTemporaryFile(fileName);
  // A task waits 60 seconds for data. On Android, File.downloadFileAsync waits only 10.
  const downloadTask = File.createDownloadTask(url, file, {
    headers,
    signal,
    // An iOS background session waits for a lost connection to return instead of failing.
    sessionType: 'foreground',
    onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
  });
  try {
    await downloadTask.downloadAsync();
  } catch (error) {
    // Android streams into the destination and keeps the bytes that arrived before the failure.
    deleteIfExists(file);
    throw error;
  }
  return file.uri;
}

export async function writeTemporaryFile(fileName, text) {
  const file = prepareTemporaryFile(fileName);
  file.write(text);
  return file.uri;
}

export async function getFileSize(uri) {
  return new File(uri).size;
}

export async function readBytes(uri) {
  return new File(uri).bytes();
}

export async function deleteTemporaryFile(uri) {
  deleteIfExists(new File(uri));
}

export async function clearTemporaryFiles() {
  for (const directoryName of [TEMPORARY_DIRECTORY_NAME, ...LIBRARY_CACHE_DIRECTORY_NAMES]) {
    deleteIfExists(new Directory(Paths.cache, directoryName));
  }
}
