/** The status of an inspection record that is stored on the phone. */
export const RECORD_STATUS = Object.freeze({ DRAFT: 'draft', QUEUED: 'queued', FAILED: 'failed' });

/** The status of one photo of such a record. */
export const UPLOAD_STATUS = Object.freeze({
  PENDING: 'pending',
  STORED: 'stored',
  // The driver must replace or skip a photo in one of these two statuses.
  FILE_MISSING: 'file_missing',
  REJECTED: 'rejected',
  // The driver skipped the photo. The status is CANCELED once the server has confirmed that.
  CANCELING: 'canceling',
  CANCELED: 'canceled',
});

export const BLOCKED_UPLOAD_STATUSES = [UPLOAD_STATUS.FILE_MISSING, UPLOAD_STATUS.REJECTED];
export const SKIPPED_UPLOAD_STATUSES = [UPLOAD_STATUS.CANCELING, UPLOAD_STATUS.CANCELED];
export const SETTLED_UPLOAD_STATUSES = [UPLOAD_STATUS.STORED, UPLOAD_STATUS.CANCELED];
