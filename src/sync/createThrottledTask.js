import createRetryingTask from './createRetryingTask';

/**
 * The first call of run starts runTask at once. All calls from then until intervalMs after it has
 * finished add one more run.
 */
export default function createThrottledTask(runTask, intervalMs) {
  const task = createRetryingTask(async () => {
    await runTask();
    await new Promise((resolve) => setTimeout(resolve, intervalMs));
    return true;
  });
  task.start();
  return { run: task.run, stop: task.stop };
}
