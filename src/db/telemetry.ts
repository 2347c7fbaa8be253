import {
  MAX_CRASH_COUNT,
  MAX_EVENT_COUNT,
  TELEMETRY_EVENTS,
  type CrashReport,
  type TelemetryBatch,
  type TelemetryEvent,
} from '../api/telemetry/telemetry.types';
import type { DeviceSetting } from '../domain/deviceSetting';
import type { Reader, Transaction } from './database';
import { getSettingTopic, readSetting, writeSetting } from './deviceSettings';

type TelemetryQueue = Pick<TelemetryBatch, 'counts' | 'crashes'>;

/** Null while analytics is off, so one write both turns it off and discards what is queued. */
const QUEUE_SETTING: DeviceSetting<TelemetryQueue | null> = {
  key: 'telemetryQueue',
  defaultValue: null,
};

export const TELEMETRY_TOPIC = getSettingTopic(QUEUE_SETTING);

export function readTelemetryQueue(reader: Reader): Promise<TelemetryQueue | null> {
  return readSetting(reader, QUEUE_SETTING);
}

export async function readIsAnalyticsOn(reader: Reader): Promise<boolean> {
  return (await readTelemetryQueue(reader)) !== null;
}

export function switchAnalytics(transaction: Transaction, isOn: boolean): Promise<void> {
  return writeSetting(transaction, QUEUE_SETTING, isOn ? { counts: {}, crashes: [] } : null);
}

export function enqueueEvent(transaction: Transaction, event: TelemetryEvent): Promise<void> {
  return updateQueue(transaction, ({ counts, crashes }) => ({
    counts: { ...counts, [event]: Math.min((counts[event] ?? 0) + 1, MAX_EVENT_COUNT) },
    crashes,
  }));
}

/** A full queue keeps its earliest crashes. */
export function enqueueCrash(transaction: Transaction, crash: CrashReport): Promise<void> {
  return updateQueue(transaction, ({ counts, crashes }) => ({
    counts,
    crashes: [...crashes, crash].slice(0, MAX_CRASH_COUNT),
  }));
}

/** Keeps whatever was queued while `sent` was in flight. */
export function dequeueBatch(transaction: Transaction, sent: TelemetryQueue): Promise<void> {
  return updateQueue(transaction, (queue) => {
    const counts: TelemetryQueue['counts'] = {};
    for (const event of TELEMETRY_EVENTS) {
      const remainingCount = (queue.counts[event] ?? 0) - (sent.counts[event] ?? 0);
      if (remainingCount > 0) counts[event] = remainingCount;
    }
    return { counts, crashes: queue.crashes.slice(sent.crashes.length) };
  });
}

async function updateQueue(
  transaction: Transaction,
  update: (queue: TelemetryQueue) => TelemetryQueue,
): Promise<void> {
  const queue = await readTelemetryQueue(transaction);
  if (queue) await writeSetting(transaction, QUEUE_SETTING, update(queue));
}
