import { runTransaction } from '../models/database.js';
import { isDatabaseUnavailable } from '../models/databaseErrors.js';
import {
  deleteExpiredRows,
  deleteInspectionBatch,
  deleteOrganization,
  lockDeletedOrganization,
} from '../models/purgeModel.js';

export const PURGE_BATCH_SIZE = 200;
const PURGE_INTERVAL_MS = 5 * 60 * 1000;

/** Deletes one batch of a deleted organization's rows. Returns false when there was no work. */
async function purgeNextBatch(client) {
  const orgId = await lockDeletedOrganization(client);
  if (!orgId) {
    return false;
  }
  const deletedCount = await deleteInspectionBatch(client, { orgId, batchSize: PURGE_BATCH_SIZE });
  if (deletedCount === 0) {
    await deleteOrganization(client, { orgId });
  }
  return true;
}

/**
 * Removes deleted organizations and expired sessions, codes and rate limit counters: at start, on
 * request and periodically. All progress is in the database, so any instance can continue it.
 */
export default function startPurge({ pool, logger }) {
  let isStopped = false;
  let lastRun = Promise.resolve();

  async function runPurge() {
    try {
      await deleteExpiredRows(pool);
      let hasMoreWork = true;
      while (hasMoreWork && !isStopped) {
        hasMoreWork = await runTransaction(pool, purgeNextBatch);
      }
    } catch (error) {
      const level = isDatabaseUnavailable(error) ? 'warn' : 'error';
      logger[level]({ err: error, retry_interval_ms: PURGE_INTERVAL_MS }, 'Purge failed');
    }
  }

  function requestRun() {
    lastRun = lastRun.then(runPurge);
  }

  requestRun();
  const intervalTimer = setInterval(requestRun, PURGE_INTERVAL_MS);

  return {
    requestRun,
    async stop() {
      isStopped = true;
      clearInterval(intervalTimer);
      await lastRun;
    },
  };
}
