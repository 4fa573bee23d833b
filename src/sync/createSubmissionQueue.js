import { createStore } from 'zustand/vanilla';
import { RECORD_STATUS, UPLOAD_STATUS } from '../constants/localStatuses';
import listReportPhotos from '../utils/listReportPhotos';
import createRetryingTask from './createRetryingTask';

const SENDABLE_UPLOAD_STATUSES = [UPLOAD_STATUS.PENDING, UPLOAD_STATUS.CANCELING];

/**
 * Delivers queued records in signing order. Reports and photos are separate tasks, so a slow
 * upload never delays a report. `store` has the progress of the running upload.
 */
export default function createSubmissionQueue({ recordStorage, recordSender }) {
  const store = createStore(() => ({ uploadingItemId: null, uploadFraction: 0 }));
  let isStopped = false;

  /** A failure does not stop the remaining entries. Resolves to whether all of them succeeded. */
  async function sendInOrder(entries, sendEntry) {
    let hasSucceeded = true;
    for (const entry of entries) {
      if (isStopped) {
        return false;
      }
      try {
        await sendEntry(entry);
      } catch {
        hasSucceeded = false;
      }
    }
    return hasSucceeded;
  }

  function listQueuedRecords() {
    return recordStorage
      .listRecords()
      .filter((record) => record.status === RECORD_STATUS.QUEUED)
      .sort((first, second) => Date.parse(first.submitted_at) - Date.parse(second.submitted_at));
  }

  function listUnsentPhotos() {
    return listQueuedRecords()
      .filter((record) => record.is_report_stored)
      .flatMap((record) => listReportPhotos(record).map((photo) => ({ record, photo })))
      .filter(({ photo }) => SENDABLE_UPLOAD_STATUSES.includes(photo.status));
  }

  async function sendPhoto({ record, photo }) {
    store.setState({ uploadingItemId: photo.itemId, uploadFraction: 0 });
    try {
      await recordSender.sendPhoto(record, photo, (uploadFraction) =>
        store.setState({ uploadFraction }),
      );
    } finally {
      store.setState({ uploadingItemId: null });
    }
  }

  const photoTask = createRetryingTask(() => sendInOrder(listUnsentPhotos(), sendPhoto));

  const reportTask = createRetryingTask(async () => {
    const unsentRecords = listQueuedRecords().filter((record) => !record.is_report_stored);
    const hasSucceeded = await sendInOrder(unsentRecords, recordSender.sendReport);
    photoTask.run();
    return hasSucceeded;
  });

  /** Resolves when every queued report and photo has been tried. Never rejects. */
  async function run() {
    await reportTask.run();
    await photoTask.waitUntilIdle();
  }

  function start() {
    isStopped = false;
    reportTask.start();
    photoTask.start();
    run();
  }

  function stop() {
    isStopped = true;
    reportTask.stop();
    photoTask.stop();
  }

  return { store, start, stop, run };
}
