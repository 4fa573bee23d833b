import createSimulatedApi from '../../test/support/simulation/createSimulatedApi';
import createSimulatedPhone from '../../test/support/simulation/createSimulatedPhone';
import { ApiError } from '../api/errors';
import { INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from '../config/timeouts';

let api;
let post;
let app;

function createApiError(status) {
  return new ApiError(status, { code: 'injected', message: 'Injected error' });
}

function listRecordStatuses() {
  return app.recordStorage.listRecords().map((record) => record.status);
}

function listStoredVehicleIds() {
  return api.listSubmissions().map((submission) => submission.vehicle_id);
}

beforeEach(async () => {
  jest.useFakeTimers();
  api = createSimulatedApi();
  post = jest.fn(async (path, body) => api.handlePost(path, body));
  app = await createSimulatedPhone().launchApp({ post });
  app.submissionQueue.start();
  await app.submissionQueue.run();
});

afterEach(() => jest.useRealTimers());

test('sends reports in signing order', async () => {
  await app.startDraft('signed-second');
  await app.signReport({ vehicleId: 'signed-first' });
  jest.advanceTimersByTime(1000);
  await app.signReport({ vehicleId: 'signed-second' });

  await app.submissionQueue.run();

  expect(listStoredVehicleIds()).toEqual(['signed-first', 'signed-second']);
});

test('sends every report before any photo', async () => {
  await app.signReport({ vehicleId: 'first', photoUris: ['photo'] });
  await app.signReport({ vehicleId: 'second' });

  await app.submissionQueue.run();

  expect(post.mock.calls.map(([path]) => path)).toEqual([
    '/inspections',
    '/inspections',
    expect.stringMatching(/photos$/),
  ]);
});

test('sends a later report while an upload is still running', async () => {
  await app.signReport({ vehicleId: 'first', photoUris: ['photo'] });
  const endlessUpload = new Promise(() => {});
  post.mockImplementationOnce(post.getMockImplementation()).mockReturnValueOnce(endlessUpload);
  app.submissionQueue.run();
  await jest.advanceTimersByTimeAsync(0);

  await app.signReport({ vehicleId: 'second' });
  app.submissionQueue.run();
  await jest.advanceTimersByTimeAsync(0);

  expect(listStoredVehicleIds()).toEqual(['first', 'second']);
});

test('sends the next report when one fails', async () => {
  await app.signReport({ vehicleId: 'first' });
  await app.signReport({ vehicleId: 'second' });
  post.mockRejectedValueOnce(createApiError(500));

  await app.submissionQueue.run();

  expect(listStoredVehicleIds()).toEqual(['second']);
});

test('posts a report once when runs overlap', async () => {
  await app.signReport({ vehicleId: 'first' });

  await Promise.all([app.submissionQueue.run(), app.submissionQueue.run()]);

  expect(post).toHaveBeenCalledTimes(1);
});

test('does not send a draft', async () => {
  await app.startDraft('first');

  await app.submissionQueue.run();

  expect(post).not.toHaveBeenCalled();
});

test('sends the signed answers when an autosave finishes after Submit', async () => {
  const draft = await app.signReport({ vehicleId: 'first' });
  await app.draftEditor.saveDraft(draft.id, draft.values);

  await app.submissionQueue.run();

  expect(api.listSubmissions()[0].item_results).toHaveLength(draft.values.checklist_items.length);
});

test.each([400, 413, 422])('marks a report as failed after status %i', async (status) => {
  await app.signReport({ vehicleId: 'first' });
  post.mockRejectedValue(createApiError(status));

  await app.submissionQueue.run();

  expect(listRecordStatuses()).toEqual(['failed']);
});

test.each([401, 403, 404, 409, 415, 429, 500, 503])(
  'keeps a report queued after status %i',
  async (status) => {
    await app.signReport({ vehicleId: 'first' });
    post.mockRejectedValue(createApiError(status));

    await app.submissionQueue.run();

    expect(listRecordStatuses()).toEqual(['queued']);
  },
);

test('retries within the maximum delay after hours of failures', async () => {
  await app.signReport({ vehicleId: 'first' });
  const forwardPost = post.getMockImplementation();
  post.mockRejectedValue(createApiError(503));
  await app.submissionQueue.run();
  await jest.advanceTimersByTimeAsync(200 * MAX_RETRY_DELAY_MS);

  post.mockImplementation(forwardPost);
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(listStoredVehicleIds()).toEqual(['first']);
});

test('retries after the initial delay when the first attempt after a reconnect fails', async () => {
  await app.signReport({ vehicleId: 'first' });
  const forwardPost = post.getMockImplementation();
  post.mockRejectedValue(createApiError(503));
  await app.submissionQueue.run();
  await jest.advanceTimersByTimeAsync(10 * MAX_RETRY_DELAY_MS);

  await app.submissionQueue.run();
  post.mockImplementation(forwardPost);
  await jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS);

  expect(listStoredVehicleIds()).toEqual(['first']);
});

test('sends no further report after a stop during a run', async () => {
  await app.signReport({ vehicleId: 'first' });
  await app.signReport({ vehicleId: 'second' });

  const runPromise = app.submissionQueue.run();
  app.submissionQueue.stop();
  await runPromise;

  expect(listStoredVehicleIds()).toEqual(['first']);
});

test('does not retry after stop', async () => {
  await app.signReport({ vehicleId: 'first' });
  post.mockRejectedValue(createApiError(503));
  await app.submissionQueue.run();

  app.submissionQueue.stop();
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(post).toHaveBeenCalledTimes(1);
});

test('sends a report and its stored photos again when the server no longer has them', async () => {
  await app.signReport({ vehicleId: 'first', photoUris: ['first-photo', 'second-photo'] });
  const forwardPost = post.getMockImplementation();
  post
    .mockImplementationOnce(forwardPost)
    .mockImplementationOnce(forwardPost)
    .mockRejectedValueOnce(createApiError(503));
  await app.submissionQueue.run();

  api.deleteAllData();
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(api.listReports()[0].photoUris).toEqual(['first-photo', 'second-photo']);
});
