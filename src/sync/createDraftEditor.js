import { Mutex } from 'async-mutex';
import { BLOCKED_UPLOAD_STATUSES, RECORD_STATUS, UPLOAD_STATUS } from '../constants/localStatuses';
import createDraft from './createDraft';
import updatePhoto from './updatePhoto';

function isDraft(record) {
  return record.status === RECORD_STATUS.DRAFT;
}

function isPhotoBlocked(record, itemId) {
  return BLOCKED_UPLOAD_STATUSES.includes(record.photos[itemId]?.status);
}

/** The changes that a driver makes to local records. resizePhoto(uri) resolves to a new file's URI. */
export default function createDraftEditor({ recordStorage, fileStore, resizePhoto, createId }) {
  // Held during a resize, so that a later change to the record waits for the photo.
  const photoMutex = new Mutex();

  function updateRecordIf(recordId, isAllowed, createNextRecord) {
    return recordStorage.updateRecord(recordId, (record) =>
      isAllowed(record) ? createNextRecord(record) : record,
    );
  }

  /** Ignores a record that is no longer a draft, so a late autosave cannot undo a signature. */
  function updateDraft(recordId, changes) {
    return updateRecordIf(recordId, isDraft, (record) => ({ ...record, ...changes }));
  }

  /** Takes `{ member, vehicle, template, type }` and resolves to the id of the new record. */
  async function startDraft(draftOptions) {
    const draft = createDraft({ ...draftOptions, createId });
    await recordStorage.insertRecord(draft);
    return draft.id;
  }

  // The form mutates its values in place, so the record gets a copy.
  function saveDraft(recordId, values) {
    return updateDraft(recordId, { values: structuredClone(values) });
  }

  /** Queues the draft, with any photo that is still being resized. */
  async function signDraft(recordId, values) {
    const changes = {
      values: structuredClone(values),
      status: RECORD_STATUS.QUEUED,
      submitted_at: new Date().toISOString(),
      photo_picker_item_id: null,
    };
    await photoMutex.runExclusive(() => updateDraft(recordId, changes));
  }

  function discardDraft(recordId) {
    return photoMutex.runExclusive(() => updateRecordIf(recordId, isDraft, () => null));
  }

  function reopenFailedRecord(recordId) {
    return updateRecordIf(
      recordId,
      (record) => record.status === RECORD_STATUS.FAILED,
      (record) => ({
        ...record,
        status: RECORD_STATUS.DRAFT,
        submitted_at: null,
        values: { ...record.values, signature_confirmed: false },
      }),
    );
  }

  /** Stores the item that the open camera or gallery is for, because Android can kill the app. */
  function setPhotoPickerItem(recordId, itemId) {
    return recordStorage.updateRecord(recordId, (record) => ({
      ...record,
      photo_picker_item_id: itemId,
    }));
  }

  async function storeResizedPhoto(recordId, itemId, sourceUri) {
    const record = recordStorage.getRecord(recordId);
    const isAttachable = record && (isDraft(record) || isPhotoBlocked(record, itemId));
    if (!isAttachable) {
      return false;
    }
    const fileName = await recordStorage.importPhotoFile(await resizePhoto(sourceUri), createId());
    await recordStorage.updateRecord(recordId, (storedRecord) =>
      updatePhoto(storedRecord, itemId, { file_name: fileName, status: UPLOAD_STATUS.PENDING }),
    );
    return true;
  }

  /**
   * Adds or replaces a draft's photo, or replaces a queued photo that cannot be uploaded. Resolves
   * to false for any other record. Deletes the picker's full-size file at sourceUri.
   */
  async function attachPhoto(recordId, itemId, sourceUri) {
    try {
      return await photoMutex.runExclusive(() => storeResizedPhoto(recordId, itemId, sourceUri));
    } finally {
      // After a failed deletion, the system or the next sign-out purges the file.
      await fileStore.deleteTemporaryFile(sourceUri).catch(() => {});
    }
  }

  function removePhoto(recordId, itemId) {
    return photoMutex.runExclusive(() =>
      updateRecordIf(recordId, isDraft, (record) => {
        const { [itemId]: removedPhoto, ...photos } = record.photos;
        return { ...record, photos };
      }),
    );
  }

  function skipBlockedPhoto(recordId, itemId) {
    return photoMutex.runExclusive(() =>
      updateRecordIf(
        recordId,
        (record) => isPhotoBlocked(record, itemId),
        (record) => updatePhoto(record, itemId, { status: UPLOAD_STATUS.CANCELING }),
      ),
    );
  }

  return {
    startDraft,
    saveDraft,
    signDraft,
    discardDraft,
    reopenFailedRecord,
    setPhotoPickerItem,
    attachPhoto,
    removePhoto,
    skipBlockedPhoto,
  };
}
