import getRetryDelayMs from '../utils/getRetryDelayMs';

/**
 * Runs attemptTask one call at a time, and again with backoff until it resolves to true.
 * Calling run during an attempt adds one more attempt after it.
 */
export default function createRetryingTask(attemptTask) {
  let isStarted = false;
  let isAttemptRequested = false;
  let activeRun = null;
  let retryCount = 0;
  let retryTimeoutId;

  async function runRequestedAttempts() {
    let hasSucceeded;
    do {
      isAttemptRequested = false;
      hasSucceeded = await attemptTask();
    } while (isStarted && isAttemptRequested);
    activeRun = null;

    if (hasSucceeded) {
      retryCount = 0;
    } else if (isStarted) {
      retryTimeoutId = setTimeout(run, getRetryDelayMs(retryCount));
      retryCount += 1;
    }
  }

  async function run() {
    if (isStarted) {
      clearTimeout(retryTimeoutId);
      isAttemptRequested = true;
      activeRun ??= runRequestedAttempts();
      await activeRun;
    }
  }

  function start() {
    isStarted = true;
  }

  function stop() {
    isStarted = false;
    clearTimeout(retryTimeoutId);
  }

  return { start, stop, run, waitUntilIdle: () => activeRun };
}
