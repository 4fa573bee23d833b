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
export default function createDraftEditor({ recordStorage, resizePhoto, createId }) {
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
    return updateRecordIf(recordId, isDraft, () => null);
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
    return updateDraft(recordId, { photo_picker_item_id: itemId });
  }

  /** Adds or replaces a draft's photo, or replaces a queued photo that cannot be uploaded. */
  function attachPhoto(recordId, itemId, sourceUri) {
    return photoMutex.runExclusive(async () => {
      const fileName = await recordStorage.importPhotoFile(
        await resizePhoto(sourceUri),
        createId(),
      );
      await updateRecordIf(
        recordId,
        (record) => isDraft(record) || isPhotoBlocked(record, itemId),
        (record) =>
          updatePhoto(record, itemId, { file_name: fileName, status: UPLOAD_STATUS.PENDING }),
      );
    });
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
