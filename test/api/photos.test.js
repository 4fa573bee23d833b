import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_BYTES } from '@rigwalk/common';
import sharp from 'sharp';
import { setUpTestApi } from '../support/testApi.js';
import { createTestFleet } from '../support/testFleet.js';
import { createTestJpeg, requestPhotoUpload, uploadTestPhoto } from '../support/testPhotos.js';
import {
  findItemResult,
  getResource,
  reloadItemResult,
  submitInspection,
} from '../support/testRecords.js';

const api = setUpTestApi();
let adminClient;
let driverClient;
let vehicle;
let jpegBytes;
let inspection;
let hornResult;

beforeAll(async () => {
  ({ adminClient, driverClient, vehicle } = await createTestFleet(api));
  jpegBytes = await createTestJpeg();
});

beforeEach(async () => {
  inspection = await submitInspection(driverClient, {
    vehicle_id: vehicle.id,
    resultsByLabel: { Horn: { has_photo: true }, Tires: { has_photo: true } },
  });
  hornResult = findItemResult(inspection, 'Horn');
});

function uploadHornPhoto(imageBytes) {
  return requestPhotoUpload(driverClient, hornResult, imageBytes);
}

function padJpeg(byteCount) {
  return Buffer.concat([jpegBytes], byteCount);
}

describe('POST /inspections/:id/photos', () => {
  test('photo_status is pending until the upload', () => {
    expect(hornResult).toMatchObject({ photo_status: 'pending', photo_key: null });
  });

  test('returns 201 with the key that the item result then has', async () => {
    const response = await uploadHornPhoto(jpegBytes);

    expect(response.status).toBe(201);
    expect(await reloadItemResult(adminClient, hornResult)).toMatchObject({
      photo_status: 'stored',
      photo_key: response.body.photo_key,
    });
  });

  test('returns 200 with the first key for a repeat', async () => {
    const firstKey = await uploadTestPhoto(driverClient, hornResult);

    const response = await uploadHornPhoto(jpegBytes);

    expect(response.status).toBe(200);
    expect(response.body).toEqual({ photo_key: firstKey });
  });

  test('keeps the bytes of the first upload', async () => {
    const { body } = await uploadHornPhoto(jpegBytes).expect(201);

    await uploadHornPhoto(await createTestJpeg({ color: 'red' })).expect(200);

    expect(await getResource(driverClient, `/photos/${body.photo_key}`)).toEqual(jpegBytes);
  });

  test('gives concurrent uploads one key', async () => {
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => uploadHornPhoto(jpegBytes)),
    );

    expect(responses.map((response) => response.status).toSorted()).toEqual([200, 200, 200, 201]);
    expect(new Set(responses.map((response) => response.body.photo_key)).size).toBe(1);
  });

  test.each([[['Horn', 'Tires']], [['Tires', 'Horn']]])(
    'gives the list row the first photo in checklist order after uploads of %j',
    async (itemLabels) => {
      const keysByLabel = {};
      for (const itemLabel of itemLabels) {
        keysByLabel[itemLabel] = await uploadTestPhoto(
          driverClient,
          findItemResult(inspection, itemLabel),
        );
      }

      const { items } = await getResource(adminClient, '/inspections', { limit: 1 });

      expect(items[0].photo_key).toBe(keysByLabel.Horn);
    },
  );

  test('accepts a file of exactly the maximum size', async () => {
    const response = await uploadHornPhoto(padJpeg(MAX_PHOTO_BYTES));

    expect(response.status).toBe(201);
  });

  test.each([
    [415, 'an empty file', () => Buffer.alloc(0)],
    [415, 'a PNG named photo.jpg', () => sharp(jpegBytes).png().toBuffer()],
    [415, 'a JPEG cut in its header', () => jpegBytes.subarray(0, 20)],
    [415, 'a JPEG cut near its end', () => jpegBytes.subarray(0, -20)],
    [413, 'a file over 5 MB', () => padJpeg(MAX_PHOTO_BYTES + 1)],
    [413, 'a JPEG over 25 megapixels', () => createTestJpeg({ width: 5001, height: 5000 })],
  ])('returns %i and stores nothing for %s', async (expectedStatus, description, createFile) => {
    const response = await uploadHornPhoto(await createFile());

    expect(response.status).toBe(expectedStatus);
    expect(response.body.error.field_errors).toMatchObject([{ path: 'photo' }]);
    expect(await reloadItemResult(driverClient, hornResult)).toEqual(hornResult);
  });

  test('returns 422 for a result submitted without has_photo', async () => {
    const response = await requestPhotoUpload(
      driverClient,
      findItemResult(inspection, 'Mirrors'),
      jpegBytes,
    );

    expect(response.status).toBe(422);
    expect(response.body.error.field_errors).toMatchObject([{ path: 'item_result_id' }]);
  });

  test.each([
    [422, 'no file', (request) => request.field('item_result_id', hornResult.id)],
    [422, 'no item_result_id', (request) => request.attach('photo', jpegBytes, 'photo.jpg')],
    [422, 'a file in another part', (request) => request.attach('image', jpegBytes, 'photo.jpg')],
    [415, 'JSON', (request) => request.send({ item_result_id: hornResult.id })],
    [
      400,
      'an unfinished part',
      (request) => request.type('multipart/form-data; boundary=x').send('--x\r\n'),
    ],
    [400, 'no boundary', (request) => request.type('multipart/form-data').send('text')],
  ])('returns %i for a body with %s', async (expectedStatus, description, sendBody) => {
    const response = await sendBody(driverClient.post(`/inspections/${inspection.id}/photos`));

    expect(response.status).toBe(expectedStatus);
  });
});

describe('DELETE /inspections/:id/pending-photos/:item_result_id', () => {
  function cancelPendingPhoto({ id }) {
    return driverClient.delete(`/inspections/${inspection.id}/pending-photos/${id}`);
  }

  test('marks a pending photo unavailable', async () => {
    await cancelPendingPhoto(hornResult).expect(204);

    expect(await reloadItemResult(adminClient, hornResult)).toMatchObject({
      photo_status: 'unavailable',
    });
  });

  test('returns 204 for a repeat', async () => {
    await cancelPendingPhoto(hornResult).expect(204);

    const response = await cancelPendingPhoto(hornResult);

    expect(response.status).toBe(204);
  });

  test('keeps a stored photo', async () => {
    await uploadTestPhoto(driverClient, hornResult);

    await cancelPendingPhoto(hornResult).expect(204);

    expect(await reloadItemResult(adminClient, hornResult)).toMatchObject({
      photo_status: 'stored',
    });
  });

  test('does not discard an upload that arrives after it', async () => {
    await cancelPendingPhoto(hornResult).expect(204);

    await uploadTestPhoto(driverClient, hornResult);

    expect(await reloadItemResult(adminClient, hornResult)).toMatchObject({
      photo_status: 'stored',
    });
  });

  test('returns 404 for an unknown item result', async () => {
    const response = await cancelPendingPhoto({ id: randomUUID() });

    expect(response.status).toBe(404);
  });
});

describe('GET /photos/:key', () => {
  test('returns a JPEG that only a private cache can store', async () => {
    const photoKey = await uploadTestPhoto(driverClient, hornResult);

    const response = await adminClient.get(`/photos/${photoKey}`);

    expect(response.headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': expect.stringMatching(/^private,/),
      vary: 'Authorization',
    });
  });

  test('returns an upright thumbnail for size=thumbnail', async () => {
    const rotatedBytes = await sharp(jpegBytes).withMetadata({ orientation: 6 }).toBuffer();
    const { body } = await uploadHornPhoto(rotatedBytes).expect(201);

    const thumbnailBytes = await getResource(adminClient, `/photos/${body.photo_key}`, {
      size: 'thumbnail',
    });

    expect(await sharp(thumbnailBytes).metadata()).toMatchObject({
      format: 'jpeg',
      width: 240,
      height: 320,
    });
  });

  test('returns 404 for an unknown key', async () => {
    const response = await adminClient.get(`/photos/${randomUUID()}`);

    expect(response.status).toBe(404);
  });
});
