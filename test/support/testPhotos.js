import sharp from 'sharp';

export function createTestJpeg({ width = 640, height = 480, color = 'gray' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}

/** Returns the request that uploads imageBytes as the photo of itemResult. */
export function requestPhotoUpload(driverClient, itemResult, imageBytes) {
  return driverClient
    .post(`/inspections/${itemResult.inspection_id}/photos`)
    .field('item_result_id', itemResult.id)
    .attach('photo', imageBytes, 'photo.jpg');
}

/** Uploads a JPEG for itemResult, which was submitted with has_photo, and returns its photo_key. */
export async function uploadTestPhoto(driverClient, itemResult, imageOptions) {
  const imageBytes = await createTestJpeg(imageOptions);
  const response = await requestPhotoUpload(driverClient, itemResult, imageBytes).expect(201);
  return response.body.photo_key;
}
