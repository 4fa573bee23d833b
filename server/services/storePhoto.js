import { MAX_PHOTO_PIXEL_COUNT } from '@rigwalk/common';
import pLimit from 'p-limit';
import ApiError, { createNotFoundError } from '../ApiError.js';
import { storePhotoBytes } from '../models/photoModel.js';
import openImage from './openImage.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const THUMBNAIL_LONG_EDGE_PIXELS = 320;

// Bounds the memory of decoders and query buffers, and leaves worker threads for password hashing
// and database connections for other requests.
const MAX_CONCURRENT_PHOTO_COUNT = 2;
const limitConcurrency = pLimit(MAX_CONCURRENT_PHOTO_COUNT);

function createInvalidJpegError(reason) {
  return new ApiError(415, 'unsupported_media_type', `photo does not decode as JPEG: ${reason}`, {
    fieldErrors: [{ path: 'photo', message: 'This file is damaged or is not a JPEG photo' }],
  });
}

function throwDecodingError(error) {
  throw createInvalidJpegError(error.message);
}

/** Decodes all of imageBytes, so a truncated or corrupt file is rejected here. */
async function createThumbnail(imageBytes) {
  // Checked first so that an upload never reaches sharp's parsers for other formats.
  if (!imageBytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw createInvalidJpegError('the file signature is missing');
  }

  const image = openImage(imageBytes, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwDecodingError);
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw new ApiError(
      413,
      'payload_too_large',
      `photo must have at most ${MAX_PHOTO_PIXEL_COUNT} pixels, received ${width}x${height}`,
      { fieldErrors: [{ path: 'photo', message: 'This photo is too large' }] },
    );
  }

  return image
    .resize(THUMBNAIL_LONG_EDGE_PIXELS, THUMBNAIL_LONG_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg()
    .toBuffer()
    .catch(throwDecodingError);
}

/** Validates imageBytes, stores them with a thumbnail, and returns `{ key, isCreated }`. */
export default function storePhoto(pool, { inspectionId, itemResultId, imageBytes }) {
  return limitConcurrency(async () => {
    const thumbnailBytes = await createThumbnail(imageBytes);
    const photo = await storePhotoBytes(pool, {
      inspectionId,
      itemResultId,
      imageBytes,
      thumbnailBytes,
    });
    if (!photo) {
      throw createNotFoundError('inspection', inspectionId);
    }
    return photo;
  });
}
