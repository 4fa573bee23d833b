import { UPLOAD_TIMEOUT_MS } from '../config/timeouts';
import { ConnectionError } from './errors';
import { createAuthorizationHeaders } from './sessionApi';

/** Resolves to the photo_key. onProgress receives a fraction from 0 to 1. */
export async function uploadPhoto(httpClient, { inspectionId, itemId, uploadPart, onProgress }) {
  const path = `/inspections/${inspectionId}/photos`;
  const formData = new FormData();
  formData.append('item_result_id', itemId);
  formData.append('photo', uploadPart);

  const { photo_key } = await httpClient.post(path, formData, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  if (!photo_key) {
    throw new ConnectionError(`${path} returned a body without photo_key`);
  }
  return photo_key;
}

export function cancelPendingPhoto(httpClient, { inspectionId, itemId }) {
  return httpClient.delete(`/inspections/${inspectionId}/pending-photos/${itemId}`, {
    validateStatus: (status) => status === 204,
  });
}

/** Returns an expo-image source. size is "thumbnail" or undefined. */
export async function createPhotoSource(httpClient, { photoKey, size }) {
  const uri = httpClient.getUri({ url: `/photos/${photoKey}`, params: { size } });
  // Offline there is no valid token, and the image cache can still have the photo.
  const headers = await httpClient
    .getValidAccessToken()
    .then(createAuthorizationHeaders, () => ({}));
  // On Android the default cache key includes the headers, and so changes with every token.
  return { uri, cacheKey: uri, headers };
}
