import { MAX_IMPORT_BYTES } from '@rigwalk/common';
import express from 'express';
import ApiError from '../ApiError.js';
import requireContentType from './requireContentType.js';

const CONTENT_TYPES = ['text/csv', 'text/tab-separated-values'];
const MAX_IMPORT_MEBIBYTES = MAX_IMPORT_BYTES / 2 ** 20;

function explainSizeError(error, request, response, next) {
  if (error.type !== 'entity.too.large') {
    next(error);
    return;
  }
  const message = `This file is larger than ${MAX_IMPORT_MEBIBYTES} MB. Remove the columns that you don’t need, or split it into smaller files.`;
  throw new ApiError(
    413,
    'payload_too_large',
    `The body must be at most ${MAX_IMPORT_BYTES} bytes`,
    {
      fieldErrors: [{ path: 'file', message }],
    },
  );
}

export default [
  requireContentType(CONTENT_TYPES),
  express.raw({ type: CONTENT_TYPES, limit: MAX_IMPORT_BYTES }),
  explainSizeError,
];
