import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

const STORAGE_KEY_PREFIX = 'inspection/';

/** Returns the records of every member who has used this phone. */
export async function readAllRecords(storage) {
  const keys = await storage.getAllKeys();
  const entries = await storage.multiGet(keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX)));
  // iOS deletes a value before its key, so a kill during removeItem leaves a key with a null value.
  return entries.map(([, recordJson]) => JSON.parse(recordJson)).filter(Boolean);
}

function listPhotoFileNames(record) {
  return Object.values(record.photos).map((photo) => photo.file_name);
}

/**
 * Persists one member's records, one storage key each, and owns their photo files. Writes are
 * serialized, and `store` changes only after a write has succeeded.
 */
export default function createRecordStorage({ memberId, storage, fileStore }) {
  const store = createStore(() => ({ recordsById: {} }));
  const writeMutex = new Mutex();
  const photoFileNamePrefix = `photo-${memberId}-`;

  function getRecord(recordId) {
    return store.getState().recordsById[recordId];
  }

  function listRecords() {
    return Object.values(store.getState().recordsById);
  }

  // loadRecords removes any file that an error or a restart leaves behind here.
  function deleteFiles(fileNames) {
    return Promise.allSettled(fileNames.map((fileName) => fileStore.deleteFile(fileName)));
  }

  async function loadRecords() {
    const allRecords = await readAllRecords(storage);
    const records = allRecords.filter((record) => record.member.id === memberId);
    store.setState({
      recordsById: Object.fromEntries(records.map((record) => [record.id, record])),
    });

    const referencedFileNames = records.flatMap(listPhotoFileNames);
    const fileNames = await fileStore.listFileNames();
    await deleteFiles(
      fileNames.filter(
        (name) => name.startsWith(photoFileNamePrefix) && !referencedFileNames.includes(name),
      ),
    );
  }

  async function writeRecord(record) {
    await storage.setItem(STORAGE_KEY_PREFIX + record.id, JSON.stringify(record));
    store.setState(({ recordsById }) => ({ recordsById: { ...recordsById, [record.id]: record } }));
  }

  async function removeRecord(recordId) {
    await storage.removeItem(STORAGE_KEY_PREFIX + recordId);
    const { [recordId]: removedRecord, ...recordsById } = store.getState().recordsById;
    store.setState({ recordsById });
  }

  function insertRecord(record) {
    return writeMutex.runExclusive(() => writeRecord(record));
  }

  /**
   * Stores createNextRecord(record), or deletes the record when that returns null. Then deletes
   * the photo files that are no longer referenced. Does nothing for an unknown recordId.
   */
  function updateRecord(recordId, createNextRecord) {
    return writeMutex.runExclusive(async () => {
      const record = getRecord(recordId);
      const nextRecord = record && createNextRecord(record);
      if (nextRecord === record) {
        return;
      }
      await (nextRecord ? writeRecord(nextRecord) : removeRecord(recordId));

      const keptFileNames = nextRecord ? listPhotoFileNames(nextRecord) : [];
      await deleteFiles(listPhotoFileNames(record).filter((name) => !keptFileNames.includes(name)));
    });
  }

  /** Moves a file out of the cache directory, which the system purges, and returns its new name. */
  async function importPhotoFile(sourceUri, fileId) {
    const fileName = `${photoFileNamePrefix}${fileId}.jpg`;
    await fileStore.moveIntoStore(sourceUri, fileName);
    return fileName;
  }

  async function deleteAllRecords() {
    await Promise.all(listRecords().map((record) => updateRecord(record.id, () => null)));
  }

  return {
    store,
    getRecord,
    listRecords,
    loadRecords,
    insertRecord,
    updateRecord,
    importPhotoFile,
    deleteAllRecords,
  };
}

/** Deletes the records and photo files of a member who has no session. */
export async function deleteMemberRecords({ memberId, storage, fileStore }) {
  const recordStorage = createRecordStorage({ memberId, storage, fileStore });
  await recordStorage.loadRecords();
  await recordStorage.deleteAllRecords();
}
