// Extends the in-memory file system that expo-file-system ships for Jest.

import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { getFileUri } from '../../../../src/platform/fileStore';
import { createNativeMethod } from './appProcess';
import { sendHttpRequest } from './http';

// The read timeout of the OkHttp client that downloads on Android.
const DOWNLOAD_TIMEOUT_MS = 60_000;

const writeFileContent = File.prototype.write;

let documentDirectoryUri = Paths.document.uri;
let isDiskFull = false;

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) => {
    const error = Object.assign(new Error('The operation was aborted.'), { name: 'AbortError' });
    signal?.addEventListener('abort', () => reject(error));
    if (signal?.aborted) {
      reject(error);
    }
  });
}

// Follows Android, which leaves a partial file at the destination when the connection is lost.
async function downloadFile(url, file, { headers, signal, onProgress }) {
  const response = await Promise.race([
    rejectOnAbort(signal),
    sendHttpRequest({ method: 'GET', url, headers, signal, timeoutMs: DOWNLOAD_TIMEOUT_MS }),
  ]);
  if (response.status < 200 || response.status > 299) {
    throw new Error(`Unable to download a file: HTTP ${response.status}`);
  }
  file.write(response.bytes);
  onProgress?.({ bytesWritten: response.bytes.length, totalBytes: -1 });
  if (response.isTruncated) {
    throw new Error('unexpected end of stream');
  }
  return file;
}

function listFilesRecursively(directory) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFilesRecursively(entry) : [entry]));
}

function emptyDirectory(directory) {
  directory.list().forEach((entry) => entry.delete());
}

function createFile(file, content) {
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
}

export function installFileSystem() {
  Object.defineProperty(Paths, 'document', { get: () => new Directory(documentDirectoryUri) });
  File.createDownloadTask = (url, file, options) => ({
    downloadAsync: createNativeMethod(() => downloadFile(url, file, options)),
  });
  File.prototype.write = function write(content, options) {
    if (isDiskFull) {
      writeFileContent.call(this, content.slice(0, content.length / 2), options);
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
    writeFileContent.call(this, content, options);
  };
}

export function purgeCacheDirectory() {
  emptyDirectory(Paths.cache);
}

export function resetFileSystem() {
  isDiskFull = false;
  emptyDirectory(Paths.document);
  purgeCacheDirectory();
}

/** Makes every File.write store half of its content and throw. */
export function failFileWrites() {
  isDiskFull = true;
  return {
    restore() {
      isDiskFull = false;
    },
  };
}

/** Gives the document directory a new path, as an iOS app update does. */
export function moveDocumentDirectory() {
  const directory = Paths.document;
  directory.rename(randomUUID());
  documentDirectoryUri = directory.uri;
}

export function readFileBytes(uri) {
  return Buffer.from(new File(uri).bytesSync());
}

/** Writes content under a random name, as the pickers and the manipulator do. Returns the URI. */
export function writeCachedFile(directoryName, extension, content) {
  const file = new File(Paths.cache, directoryName, randomUUID() + extension);
  createFile(file, content);
  return file.uri;
}

export function listCachedFiles() {
  return listFilesRecursively(Paths.cache).map((file) => file.name);
}

export function listStoredFiles() {
  return listFilesRecursively(Paths.document).map((file) => file.name);
}

export function readStoredFile(fileName) {
  return readFileBytes(getFileUri(fileName));
}

export function writeStoredFile(fileName, content) {
  createFile(new File(getFileUri(fileName)), content);
}

export function deleteStoredFile(fileName) {
  new File(getFileUri(fileName)).delete();
}
