import getRetryDelayMs from '../utils/getRetryDelayMs';

/**
 * Runs attemptTask one call at a time, and again with backoff until it resolves to true.
 * Calling run restarts the backoff. During an attempt, it adds one more attempt after that one.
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

    if (isStarted && !hasSucceeded) {
      retryTimeoutId = setTimeout(requestAttempt, getRetryDelayMs(retryCount));
      retryCount += 1;
    }
  }

  async function requestAttempt() {
    if (isStarted) {
      clearTimeout(retryTimeoutId);
      isAttemptRequested = true;
      activeRun ??= runRequestedAttempts();
      await activeRun;
    }
  }

  function run() {
    retryCount = 0;
    return requestAttempt();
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
