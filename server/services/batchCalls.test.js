import batchCalls from './batchCalls.js';

const doubleValues = async (values) => values.map((value) => value * 2);

test('passes concurrent calls to one batch', async () => {
  const runBatch = jest.fn(doubleValues);
  const doubleValue = batchCalls(runBatch);

  await Promise.all([doubleValue(1), doubleValue(2)]);

  expect(runBatch.mock.calls).toEqual([[[1, 2]]]);
});

test('runs a new batch for a value that an earlier batch had', async () => {
  const runBatch = jest.fn(doubleValues);
  const doubleValue = batchCalls(runBatch);

  await doubleValue(1);
  await doubleValue(1);

  expect(runBatch).toHaveBeenCalledTimes(2);
});
