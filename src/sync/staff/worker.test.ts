import { computeRetryDelay, startWorker } from './worker';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the retry delay doubles from 1 s up to 1 min', () => {
  expect([1, 2, 3, 7, 5000].map((failureCount) => computeRetryDelay(failureCount, 0))).toEqual([
    1000, 2000, 4000, 60_000, 60_000,
  ]);
});

test('a failing task is repeated until it succeeds', async () => {
  const error = new Error('unreachable');
  const runTask = jest.fn().mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  startWorker(runTask, null);
  await jest.runAllTimersAsync();

  expect(runTask).toHaveBeenCalledTimes(3);
});

test('requestRun ends the backoff', async () => {
  const runTask = jest.fn().mockRejectedValueOnce(new Error('unreachable'));
  const worker = startWorker(runTask, null);
  await jest.advanceTimersByTimeAsync(0);

  worker.requestRun();

  expect(runTask).toHaveBeenCalledTimes(2);
});

test('requests during a run make one more run follow', async () => {
  const runTask = jest.fn().mockResolvedValue(undefined);
  const worker = startWorker(runTask, null);

  worker.requestRun();
  worker.requestRun();
  await jest.runAllTimersAsync();

  expect(runTask).toHaveBeenCalledTimes(2);
});

test('a stopped worker leaves no timer', async () => {
  startWorker(jest.fn().mockRejectedValue(new Error('unreachable')), 50).stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.getTimerCount()).toBe(0);
});
