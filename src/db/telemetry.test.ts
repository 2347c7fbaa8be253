import { openTestDatabase } from '../../test/helpers/database';
import { MAX_CRASH_COUNT } from '../api/telemetry/telemetry.types';
import type { Transaction } from './database';
import {
  dequeueBatch,
  enqueueCrash,
  enqueueEvent,
  readTelemetryQueue,
  switchAnalytics,
} from './telemetry';

async function readQueueAfter(write: (transaction: Transaction) => Promise<void>) {
  const { database } = await openTestDatabase();
  await database.write(write);
  return database.read(readTelemetryQueue);
}

test('queues nothing by default', async () => {
  expect(
    await readQueueAfter((transaction) => enqueueEvent(transaction, 'order_saved')),
  ).toBeNull();
});

test('turning analytics off discards the queue', async () => {
  const queue = await readQueueAfter(async (transaction) => {
    await switchAnalytics(transaction, true);
    await enqueueEvent(transaction, 'order_saved');
    await switchAnalytics(transaction, false);
    await switchAnalytics(transaction, true);
  });
  expect(queue).toEqual({ counts: {}, crashes: [] });
});

test('keeps what was counted while a batch was in flight', async () => {
  const queue = await readQueueAfter(async (transaction) => {
    await switchAnalytics(transaction, true);
    await enqueueEvent(transaction, 'order_saved');
    await enqueueEvent(transaction, 'order_saved');
    await dequeueBatch(transaction, { counts: { order_saved: 1 }, crashes: [] });
  });
  expect(queue?.counts).toEqual({ order_saved: 1 });
});

test('limits the number of queued crashes', async () => {
  const queue = await readQueueAfter(async (transaction) => {
    await switchAnalytics(transaction, true);
    for (let index = 0; index <= MAX_CRASH_COUNT; index++) {
      await enqueueCrash(transaction, { errorType: 'Error', frames: [] });
    }
  });
  expect(queue?.crashes).toHaveLength(MAX_CRASH_COUNT);
});
