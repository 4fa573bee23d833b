import { PHOTO_STATUS } from '@rigwalk/common';
import { createNotFoundError, createValidationError } from '../ApiError.js';
import { findPhoto, markPhotoUnavailable } from '../models/photoModel.js';
import {
  canReadInspection,
  isInspectionDriver,
  loadInspectionRecord,
} from '../services/inspectionAccess.js';
import { publishInspectionUpdated } from '../services/inspectionEvents.js';
import storePhoto from '../services/storePhoto.js';

// The bytes of a key never change. `private` keeps them out of shared caches.
const PHOTO_CACHE_CONTROL = 'private, max-age=31536000, immutable';

async function loadOwnInspectionRecord(pool, { member, inspectionId }) {
  const record = await loadInspectionRecord(pool, { member, inspectionId });
  if (!isInspectionDriver(member, record)) {
    throw createNotFoundError('inspection', inspectionId);
  }
  return record;
}

function findResultWithPhoto(record, itemResultId) {
  return record.item_results.find(
    ({ id, photo_status }) => id === itemResultId && photo_status !== PHOTO_STATUS.NONE,
  );
}

export async function uploadPhoto(request, response) {
  const { pool, feed } = request.app.locals;
  const inspectionId = request.validated.params.id;
  const itemResultId = request.validated.body.item_result_id;

  const record = await loadOwnInspectionRecord(pool, { member: request.member, inspectionId });
  if (!findResultWithPhoto(record, itemResultId)) {
    throw createValidationError([
      { path: 'item_result_id', message: 'This item was submitted without a photo' },
    ]);
  }

  const imageBytes = request.file.buffer;
  const { key, isCreated } = await storePhoto(pool, { inspectionId, itemResultId, imageBytes });
  await publishInspectionUpdated(feed, record);
  response.status(isCreated ? 201 : 200).json({ photo_key: key });
}

export async function cancelPendingPhoto(request, response) {
  const { pool, feed } = request.app.locals;
  const { id: inspectionId, item_result_id: itemResultId } = request.validated.params;

  const record = await loadOwnInspectionRecord(pool, { member: request.member, inspectionId });
  if (!findResultWithPhoto(record, itemResultId)) {
    throw createNotFoundError('item result with a photo', itemResultId);
  }

  await markPhotoUnavailable(pool, { inspectionId, itemResultId });
  await publishInspectionUpdated(feed, record);
  response.status(204).end();
}

export async function getPhoto(request, response) {
  const { key } = request.validated.params;
  const isThumbnail = request.validated.query.size === 'thumbnail';

  const photo = await findPhoto(request.app.locals.pool, { key, isThumbnail });
  if (!photo || !canReadInspection(request.member, photo)) {
    throw createNotFoundError('photo', key);
  }
  response
    .type('jpeg')
    .set('Cache-Control', PHOTO_CACHE_CONTROL)
    .vary('Authorization')
    .send(photo.bytes);
}
