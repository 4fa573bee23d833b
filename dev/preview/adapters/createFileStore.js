import * as indexedDatabase from 'idb-keyval';
import { clearTemporaryFiles, downloadTemporaryFile, writeTemporaryFile } from './temporaryFiles';

async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

async function getFileSize(uri) {
  const blob = await readBlob(uri);
  return blob.size;
}

async function readBytes(uri) {
  const blob = await readBlob(uri);
  return new Uint8Array(await blob.arrayBuffer());
}

function createEntry(blob) {
  return { blob, uri: URL.createObjectURL(blob) };
}

/** Keeps files in IndexedDB, with an index in memory because getFileUri is synchronous. */
export default async function createFileStore() {
  const storedFiles = await indexedDatabase.entries();
  const entries = new Map(storedFiles.map(([fileName, blob]) => [fileName, createEntry(blob)]));

  async function writeBlob(fileName, blob) {
    await indexedDatabase.set(fileName, blob);
    URL.revokeObjectURL(entries.get(fileName)?.uri);
    entries.set(fileName, createEntry(blob));
  }

  async function deleteFile(fileName) {
    await indexedDatabase.del(fileName);
    URL.revokeObjectURL(entries.get(fileName)?.uri);
    entries.delete(fileName);
  }

  return {
    readTextFile: async (fileName) => entries.get(fileName)?.blob.text() ?? null,
    writeTextFile: (fileName, text) => writeBlob(fileName, new Blob([text])),
    moveIntoStore: async (sourceUri, fileName) => writeBlob(fileName, await readBlob(sourceUri)),
    deleteFile,
    hasFile: async (fileName) => entries.has(fileName),
    listFileNames: async () => [...entries.keys()],
    getFileUri: (fileName) => entries.get(fileName)?.uri,
    createUploadPart: async (fileName) =>
      new File([entries.get(fileName).blob], fileName, { type: 'image/jpeg' }),
    downloadTemporaryFile,
    writeTemporaryFile,
    getFileSize,
    readBytes,
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    clearTemporaryFiles,
  };
}
