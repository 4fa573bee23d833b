import { postInspection } from '../api/inspectionApi';
import { cancelPendingPhoto, uploadPhoto } from '../api/photoApi';
import { RECORD_STATUS, SETTLED_UPLOAD_STATUSES, UPLOAD_STATUS } from '../constants/localStatuses';
import { getErrorMessage } from '../utils/errorMessages';
import listReportPhotos from '../utils/listReportPhotos';
import { convertToSubmission } from './recordConversions';
import updatePhoto from './updatePhoto';

// Only an ApiError has a status, so a proxy's or a captive portal's response never matches.
const REPORT_REJECTION_STATUSES = [400, 413, 422];
const PHOTO_REJECTION_STATUSES = [400, 413, 415, 422];

function isDelivered(record) {
  return (
    record.is_report_stored &&
    listReportPhotos(record).every((photo) => SETTLED_UPLOAD_STATUSES.includes(photo.status))
  );
}

function resetDelivery(record) {
  return listReportPhotos(record).reduce(
    (nextRecord, { itemId }) => updatePhoto(nextRecord, itemId, { status: UPLOAD_STATUS.PENDING }),
    record,
  );
}

/**
 * Sends one report or one photo and stores the outcome. Both functions reject when the request
 * must be repeated, which is safe because the server ignores repeats.
 */
export default function createRecordSender({
  httpClient,
  recordStorage,
  fileStore,
  onReportStored,
  onPhotoSettled,
}) {
  /** This is the only place that deletes a signed record: after the server has confirmed all of it. */
  function saveProgress(recordId, createNextRecord) {
    return recordStorage.updateRecord(recordId, (record) => {
      const nextRecord = createNextRecord(record);
      return isDelivered(nextRecord) ? null : nextRecord;
    });
  }

  async function requestReportStorage(record) {
    try {
      await onReportStored(await postInspection(httpClient, convertToSubmission(record)));
      return { is_report_stored: true };
    } catch (error) {
      if (REPORT_REJECTION_STATUSES.includes(error.status)) {
        return {
          status: RECORD_STATUS.FAILED,
          is_report_stored: false,
          failure_message: getErrorMessage(error),
        };
      }
      throw error;
    }
  }

  async function sendReport(record) {
    const changes = await requestReportStorage(record);
    await saveProgress(record.id, (storedRecord) => ({ ...storedRecord, ...changes }));
  }

  async function requestPhotoStorage(record, { itemId, file_name, status }, onProgress) {
    const target = { inspectionId: record.id, itemId };
    if (status === UPLOAD_STATUS.CANCELING) {
      await cancelPendingPhoto(httpClient, target);
      onPhotoSettled({ ...target, photoKey: null });
      return UPLOAD_STATUS.CANCELED;
    }
    // Android reports a missing upload file as a network error, which would be retried forever.
    if (!(await fileStore.hasFile(file_name))) {
      return UPLOAD_STATUS.FILE_MISSING;
    }
    const uploadPart = await fileStore.createUploadPart(file_name);
    const photoKey = await uploadPhoto(httpClient, { ...target, uploadPart, onProgress });
    onPhotoSettled({ ...target, photoKey });
    return UPLOAD_STATUS.STORED;
  }

  async function handlePhotoError(record, error) {
    if (PHOTO_REJECTION_STATUSES.includes(error.status)) {
      return UPLOAD_STATUS.REJECTED;
    }
    if (error.status === 404) {
      // The server was restored from a backup that is older than this report.
      await saveProgress(record.id, resetDelivery);
      await sendReport(record);
    }
    throw error;
  }

  async function sendPhoto(record, photo, onProgress) {
    const status = await requestPhotoStorage(record, photo, onProgress).catch((error) =>
      handlePhotoError(record, error),
    );
    await saveProgress(record.id, (storedRecord) =>
      updatePhoto(storedRecord, photo.itemId, { status }),
    );
  }

  return { sendReport, sendPhoto };
}
