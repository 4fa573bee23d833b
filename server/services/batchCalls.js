import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 100;

/**
 * Returns a function of one value. Its calls in one event loop iteration share one call of
 * runBatch(values), which resolves to their results in the same order. Concurrent requests thus
 * share a database round trip. No result is cached, and a batch starts after all of its calls.
 */
export default function batchCalls(runBatch) {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return (value) => loader.load(value);
}
