import { screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { findItemResult } from '../support/testRecords';
import {
  clearRequestLog,
  createJpeg,
  deleteStoredFile,
  denyCameraPermission,
  getSettingsOpenCount,
  goOffline,
  goOnline,
  holdImageResize,
  holdRequests,
  interceptRequests,
  launchApp,
  listCachedFiles,
  listRequests,
  listStoredFiles,
  moveDocumentDirectory,
  pressButton,
  purgeCacheDirectory,
  queueCameraPhoto,
  queueGalleryPhoto,
  readStoredFile,
  terminateApp,
  timeOutRequest,
  writeStoredFile,
} from './support';
import {
  attachCameraPhoto,
  completeForm,
  markDefect,
  openCamera,
  submitForm,
  waitForDelivery,
} from './support/inspectionActions';
import setUpDriverFleet from './support/setUpDriverFleet';

const UPLOAD_ROUTE = 'POST /inspections/:id/photos';

const fleet = setUpDriverFleet();

beforeEach(() => fleet.openForm());

function listPhotoFiles() {
  return listStoredFiles().filter((fileName) => fileName.endsWith('.jpg'));
}

async function getStoredItemResult(itemLabel) {
  const [inspection] = await fleet.listStoredInspections();
  return findItemResult(inspection, itemLabel);
}

describe('attaching a photo', () => {
  test.each([
    [
      { width: 3200, height: 1000 },
      { width: 1600, height: 500 },
    ],
    [
      { width: 1000, height: 2000 },
      { width: 800, height: 1600 },
    ],
    [
      { width: 640, height: 480 },
      { width: 640, height: 480 },
    ],
  ])('stores a photo of %j as a JPEG of %j', async (originalSize, expectedSize) => {
    await attachCameraPhoto('Horn', originalSize);

    const metadata = await sharp(readStoredFile(listPhotoFiles()[0])).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', ...expectedSize });
  });

  test('uploads a gallery photo of a passed item', async () => {
    queueGalleryPhoto(await createJpeg());
    await pressButton('Add photo of Horn');
    await pressButton('Gallery');
    await screen.findByLabelText('Remove photo of Horn');

    await submitForm();
    await waitForDelivery();

    expect(await getStoredItemResult('Horn')).toMatchObject({
      result: 'pass',
      photo_status: 'stored',
    });
  });

  test('deletes the file of a replaced photo', async () => {
    await attachCameraPhoto('Horn');
    const [replacedFileName] = listPhotoFiles();

    queueCameraPhoto(await createJpeg());
    await pressButton('Replace photo of Horn');
    await pressButton('Camera');

    await waitFor(() =>
      expect(listPhotoFiles()).toEqual([expect.not.stringContaining(replacedFileName)]),
    );
  });

  test('leaves no file of a removed photo, full-size or resized', async () => {
    await attachCameraPhoto('Horn');

    await pressButton('Remove photo of Horn');

    await waitFor(() => expect([...listCachedFiles(), ...listPhotoFiles()]).toEqual([]));
  });

  test('explains a denied camera permission and offers the gallery and the settings', async () => {
    denyCameraPermission();

    await openCamera('Horn');
    await pressButton('Open phone settings');

    expect(screen.getByText('Camera access is off')).toBeVisible();
    expect(screen.getByLabelText('Gallery')).toBeEnabled();
    expect(getSettingsOpenCount()).toBe(1);
  });

  test('sends a photo whose resize finishes after Submit', async () => {
    await completeForm();
    const resizeGate = holdImageResize();
    queueCameraPhoto(await createJpeg());
    await openCamera('Horn');
    await resizeGate.waitUntilReached();

    await pressButton('Submit');
    await waitFor(() => expect(screen.getByLabelText('Submit')).toBeBusy());
    resizeGate.release();
    await waitForDelivery();

    expect((await getStoredItemResult('Horn')).photo_status).toBe('stored');
  });
});

describe('uploading', () => {
  beforeEach(async () => {
    await markDefect('Horn', 'No sound');
    await attachCameraPhoto('Horn');
  });

  test('stores the defect and stays "Queued" while every upload times out', async () => {
    interceptRequests(UPLOAD_ROUTE, timeOutRequest);

    await submitForm();
    await screen.findByText('1 photo still to send');

    expect(screen.getByText('Queued')).toBeVisible();
    expect(screen.getByText('Photo pending')).toBeVisible();
    expect(await getStoredItemResult('Horn')).toMatchObject({
      result: 'defect',
      photo_status: 'pending',
    });
  });

  test('lists a report with a pending photo once on Home', async () => {
    interceptRequests(UPLOAD_ROUTE, timeOutRequest);
    await submitForm();
    await screen.findByText('1 photo still to send');

    await pressButton('Done');

    expect(await screen.findAllByText('Unit 104')).toHaveLength(1);
  });

  test('sends only the missing photo on Retry', async () => {
    await attachCameraPhoto('Tires');
    const timeoutInterceptor = interceptRequests(UPLOAD_ROUTE, timeOutRequest);
    interceptRequests(UPLOAD_ROUTE, (forwardRequest) => forwardRequest(), { maxCount: 1 });
    await submitForm();
    await screen.findByText('1 photo still to send');
    await waitFor(() => expect(listRequests(UPLOAD_ROUTE).length).toBeGreaterThan(1));
    const uploadGate = holdRequests(UPLOAD_ROUTE);
    timeoutInterceptor.remove();
    clearRequestLog();

    await pressButton('Retry');
    uploadGate.release();
    await waitForDelivery();

    expect(listRequests(UPLOAD_ROUTE)).toHaveLength(1);
    expect((await getStoredItemResult('Tires')).photo_status).toBe('stored');
  });

  test('shows the progress of the running upload', async () => {
    holdRequests(UPLOAD_ROUTE);

    await submitForm();

    expect(await screen.findByLabelText('Photo upload')).toBeVisible();
  });
});

describe('a queued photo', () => {
  beforeEach(async () => {
    await attachCameraPhoto('Horn');
    goOffline();
    await submitForm();
  });

  test('uploads after the document directory moves and the cache directory is purged', async () => {
    await terminateApp();
    moveDocumentDirectory();
    purgeCacheDirectory();
    goOnline();

    await launchApp();
    await screen.findByText('Submitted');

    expect((await getStoredItemResult('Horn')).photo_status).toBe('stored');
  });

  test('can be skipped when its file is gone', async () => {
    deleteStoredFile(listPhotoFiles()[0]);
    goOnline();
    await screen.findByText('This photo is no longer on your phone');

    await pressButton('Finish without it');
    await waitForDelivery();

    expect((await getStoredItemResult('Horn')).photo_status).toBe('unavailable');
  });

  test('can be replaced when the server rejects it', async () => {
    writeStoredFile(listPhotoFiles()[0], 'not a JPEG');
    goOnline();
    await screen.findByText('This photo is damaged or too large');

    queueCameraPhoto(await createJpeg());
    await pressButton('Camera');
    await waitForDelivery();

    expect((await getStoredItemResult('Horn')).photo_status).toBe('stored');
  });
});
