import { readIsAppLockOn } from '../../db/appLock';
import { createMutexLookup } from '../../db/createMutexLookup';
import type { Database, Reader } from '../../db/database';
import { readSetting, writeSetting } from '../../db/deviceSettings';
import {
  queryDeliveriesInProgress,
  queryOpenOrders,
  queryUnpaidDeliveries,
} from '../../db/reminders';
import { queryShop } from '../../db/shop';
import type { ScheduledNotification } from '../../domain/notification';
import {
  computeReminderSchedule,
  type ReminderInput,
} from '../../domain/reminders/computeReminderSchedule';
import { computeWidgetTimeline } from '../../domain/reminders/computeWidgetTimeline';
import { findChangedNotifications, findObsoleteIds } from '../../domain/reminders/diffSchedule';
import {
  HAS_REMINDER_FAILURE_SETTING,
  MUTED_REMINDERS_SETTING,
  type ReminderOrder,
} from '../../domain/reminders/reminder';
import { DEFAULT_CURRENCY, DEFAULT_REMINDER_LEAD_MINUTES } from '../../domain/shop';
import { getLanguage } from '../../i18n/createI18n';
import { createFormatters } from '../../i18n/formatters';
import type { WidgetTimelineEntry, DeliveryContent } from '../../services/widgetPublisher';
import type { AppContext } from '../appContext';
import { renderReminder } from './renderReminder';
import { renderDelivery, renderWidgetContent } from './renderWidgets';

/**
 * `changes` schedules only what differs from the system's list. `all` schedules every reminder
 * again, because the list can be wrong: Android keeps it when a force stop clears the alarms, and
 * an alarm that was set before exact timing was allowed stays inexact.
 */
export type ReconcileScope = 'changes' | 'all';

/** Everything that the phone should show outside the app. */
interface ExpectedOutput {
  notifications: ScheduledNotification[];
  timeline: WidgetTimelineEntry[];
  deliveries: DeliveryContent[];
}

interface Snapshot extends ReminderInput {
  deliveringOrders: ReminderOrder[];
  currency: string;
  isPrivate: boolean;
}

const getReconcileMutex = createMutexLookup();

/**
 * Makes the reminders, the widgets and the live activities agree with the database. Each of the
 * three is attempted even if another fails. Rejects when a reminder could not be scheduled.
 */
export function reconcileReminders(context: AppContext, scope: ReconcileScope): Promise<void> {
  const { database, i18n, services } = context;
  return getReconcileMutex(database).runExclusive(async () => {
    const output = await computeExpectedOutput({ database, i18n }, services.clock.getTime());
    const schedulingResults = await Promise.allSettled([
      applySchedule(context, output.notifications, scope),
    ]);
    // The user can turn live activities off, so a refusal is no fault. The next run publishes again.
    await Promise.allSettled([
      services.widgetPublisher.publishTimeline(output.timeline),
      services.widgetPublisher.publishDeliveries(output.deliveries),
    ]);
    await recordFailure(database, schedulingResults[0].status === 'rejected');
    throwFirstRejection(schedulingResults);
  });
}

export async function computeExpectedOutput(
  { database, i18n }: Pick<AppContext, 'database' | 'i18n'>,
  now: number,
): Promise<ExpectedOutput> {
  const snapshot = await database.read((reader) => readSnapshot(reader, now));
  const formatters = createFormatters(i18n.t, getLanguage(i18n), snapshot.currency);
  const textContext = { t: i18n.t, formatters, isPrivate: snapshot.isPrivate };
  return {
    notifications: computeReminderSchedule(snapshot).map((reminder) =>
      renderReminder(reminder, textContext),
    ),
    timeline: computeWidgetTimeline(snapshot.openOrders, now).map((entry) => ({
      startsAt: entry.startsAt,
      content: renderWidgetContent(entry, textContext),
    })),
    deliveries: snapshot.deliveringOrders.map((order) => renderDelivery(order, textContext)),
  };
}

async function readSnapshot(reader: Reader, now: number): Promise<Snapshot> {
  const shop = await queryShop(reader);
  return {
    now,
    currency: shop?.currency ?? DEFAULT_CURRENCY,
    leadMinutes: shop?.reminderLeadMin ?? DEFAULT_REMINDER_LEAD_MINUTES,
    mutedTypes: await readSetting(reader, MUTED_REMINDERS_SETTING),
    isPrivate: await readIsAppLockOn(reader),
    openOrders: await queryOpenOrders(reader, now),
    unpaidOrders: await queryUnpaidDeliveries(reader, now),
    deliveringOrders: await queryDeliveriesInProgress(reader),
  };
}

async function applySchedule(
  { i18n, services }: AppContext,
  expected: readonly ScheduledNotification[],
  scope: ReconcileScope,
): Promise<void> {
  const { clock, notificationScheduler: scheduler } = services;
  if (scope === 'all') {
    await scheduler.configureChannels(i18n.t('reminders.channel', { returnObjects: true }));
  }
  const scheduled = await scheduler.listScheduled();
  // Cancelling comes first, so that the count never exceeds the system's limit.
  const cancelResults = await Promise.allSettled(
    findObsoleteIds(scheduled, expected, clock.getTime()).map((id) => scheduler.cancel(id)),
  );
  const scheduleResults = await Promise.allSettled(
    (scope === 'all' ? expected : findChangedNotifications(scheduled, expected))
      .filter(({ fireAt }) => fireAt > clock.getTime())
      .map((notification) => scheduler.schedule(notification)),
  );
  throwFirstRejection([...cancelResults, ...scheduleResults]);
}

async function recordFailure(database: Database, hasFailure: boolean): Promise<void> {
  const hadFailure = await database.read((reader) =>
    readSetting(reader, HAS_REMINDER_FAILURE_SETTING),
  );
  if (hasFailure === hadFailure) return;
  await database.write((transaction) =>
    writeSetting(transaction, HAS_REMINDER_FAILURE_SETTING, hasFailure),
  );
}

function throwFirstRejection(results: readonly PromiseSettledResult<unknown>[]): void {
  const rejection = results.find((result) => result.status === 'rejected');
  if (rejection) throw rejection.reason;
}
