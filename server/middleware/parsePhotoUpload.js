import { MAX_PHOTO_BYTES } from '@rigwalk/common';
import multer from 'multer';
import ApiError, { createValidationError } from '../ApiError.js';
import requireContentType from './requireContentType.js';

const MAX_TEXT_FIELD_COUNT = 10;
const MAX_TEXT_FIELD_BYTES = 1024;
const MISSING_PHOTO_ERROR = { path: 'photo', message: 'Attach one photo' };

const readMultipartBody = multer({
  limits: {
    fileSize: MAX_PHOTO_BYTES,
    fields: MAX_TEXT_FIELD_COUNT,
    fieldSize: MAX_TEXT_FIELD_BYTES,
  },
}).single('photo');

function translateMultipartError(error) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError(
      413,
      'payload_too_large',
      `photo must be at most ${MAX_PHOTO_BYTES} bytes`,
      {
        fieldErrors: [{ path: 'photo', message: 'This photo is too large' }],
      },
    );
  }
  if (error.code === 'LIMIT_UNEXPECTED_FILE') {
    return createValidationError([MISSING_PHOTO_ERROR]);
  }
  return new ApiError(400, 'malformed_request', `Invalid multipart body: ${error.message}`);
}

function readPhotoPart(request, response, next) {
  readMultipartBody(request, response, (error) => {
    if (error) {
      next(translateMultipartError(error));
    } else if (!request.file) {
      next(createValidationError([MISSING_PHOTO_ERROR]));
    } else {
      next();
    }
  });
}

/** Sets request.file to the part named photo, and request.body to the text fields. */
export default [requireContentType('multipart/form-data'), readPhotoPart];
