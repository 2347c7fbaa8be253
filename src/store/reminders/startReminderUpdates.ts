import { APP_LOCK_TOPIC } from '../../db/appLock';
import type { Topic } from '../../db/database';
import { getSettingTopic } from '../../db/deviceSettings';
import { MINUTE_MS } from '../../domain/dates';
import {
  HAS_ASKED_FOR_NOTIFICATIONS_SETTING,
  MUTED_REMINDERS_SETTING,
} from '../../domain/reminders/reminder';
import { getUtcOffsetMs } from '../../domain/utcOffsets';
import type { Unsubscribe } from '../../services/device';
import type { AppContext } from '../appContext';
import { reconcileReminders, type ReconcileScope } from './reconcileReminders';

/** Lets the screens' queries reach the database first, and joins a burst of saves into one run. */
export const RECONCILE_DELAY_MS = 400;
/** Refills the slots of reminders that have fired while the app stays open. */
const REFILL_INTERVAL_MS = 15 * MINUTE_MS;

const WATCHED_TOPICS: Topic[] = [
  'order',
  'payment',
  'customer',
  'shop',
  APP_LOCK_TOPIC,
  getSettingTopic(MUTED_REMINDERS_SETTING),
  // iOS can refuse to schedule until its prompt is answered.
  getSettingTopic(HAS_ASKED_FOR_NOTIFICATIONS_SETTING),
];

/** Reconciles at launch, on foreground, and after a change of data, language or time zone. */
export function startReminderUpdates(context: AppContext): Unsubscribe {
  const { database, i18n } = context;
  const { appStateMonitor, backgroundTaskScheduler, clock } = context.services;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let pendingScope: ReconcileScope | null = null;
  let lastRun = { time: clock.getTime(), utcOffset: getUtcOffset(), hasFailed: false };

  function getUtcOffset(): number {
    return getUtcOffsetMs(clock.getTime());
  }

  function runPendingRequest(): void {
    const scope = pendingScope;
    clearTimeout(timer);
    pendingScope = null;
    if (!scope) return;
    lastRun = { time: clock.getTime(), utcOffset: getUtcOffset(), hasFailed: false };
    reconcileReminders(context, scope).catch(() => (lastRun.hasFailed = true));
  }

  function requestRun(scope: ReconcileScope): void {
    if (!pendingScope) timer = setTimeout(runPendingRequest, RECONCILE_DELAY_MS);
    if (pendingScope !== 'all') pendingScope = scope;
    // A timer may never fire once the app has left the foreground.
    if (appStateMonitor.getState() === 'background') runPendingRequest();
  }

  function requestFullRun(): void {
    requestRun('all');
  }

  const stopFunctions = [
    database.subscribe((topics) => {
      if (WATCHED_TOPICS.some((topic) => topics.has(topic))) requestRun('changes');
    }),
    appStateMonitor.subscribe((state) =>
      state === 'active' ? requestFullRun() : runPendingRequest(),
    ),
    clock.subscribe(() => {
      const isRefillDue = Math.abs(clock.getTime() - lastRun.time) >= REFILL_INTERVAL_MS;
      if (lastRun.hasFailed || isRefillDue || lastRun.utcOffset !== getUtcOffset())
        requestFullRun();
    }),
  ];
  i18n.on('languageChanged', requestFullRun);
  requestFullRun();
  // The user can forbid background runs. Reminders that are already scheduled fire without them.
  backgroundTaskScheduler.register().catch(() => undefined);

  return () => {
    clearTimeout(timer);
    i18n.off('languageChanged', requestFullRun);
    stopFunctions.forEach((stopUpdates) => stopUpdates());
  };
}
