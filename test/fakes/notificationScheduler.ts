import type {
  LocalNotification,
  NavigationTarget,
  NotificationChannel,
  ScheduledNotification,
} from '../../src/domain/notification';
import type { Clock } from '../../src/services/device';
import type {
  NotificationPermission,
  NotificationScheduler,
} from '../../src/services/notificationScheduler';

const IOS_PENDING_LIMIT = 64;

export interface FakeNotificationScheduler extends NotificationScheduler {
  permission: NotificationPermission;
  /** What the user answers to the system prompt. */
  promptAnswer: NotificationPermission;
  promptCount: number;
  /** Makes `schedule` and `present` reject. */
  isFailing: boolean;
  channelNames: Record<NotificationChannel, string> | null;
  /** What `present` showed, oldest first. */
  presented: LocalNotification[];
  /** The notifications that have yet to fire, earliest first. */
  getScheduled(): ScheduledNotification[];
  /** A tap before the app subscribes is a cold start. */
  tap(notification: Pick<LocalNotification, 'target'>): void;
}

/** Like iOS, it refuses a time that has passed and silently keeps only the earliest 64. */
export function createFakeNotificationScheduler(clock: Clock): FakeNotificationScheduler {
  let scheduled: ScheduledNotification[] = [];
  let tapListener: ((target: NavigationTarget) => void) | null = null;
  let launchTarget: NavigationTarget | null = null;

  const scheduler: FakeNotificationScheduler = {
    permission: 'granted',
    promptAnswer: 'granted',
    promptCount: 0,
    isFailing: false,
    channelNames: null,
    presented: [],
    getScheduled: () => scheduled.filter(({ fireAt }) => fireAt > clock.getTime()),
    tap({ target }) {
      if (tapListener) tapListener(target);
      else launchTarget = target;
    },

    getPermission: async () => scheduler.permission,
    async requestPermission() {
      if (scheduler.permission === 'requestable') {
        scheduler.promptCount++;
        scheduler.permission = scheduler.promptAnswer;
      }
      return scheduler.permission;
    },
    configureChannels: async (names) => void (scheduler.channelNames = names),
    async schedule(notification) {
      if (scheduler.isFailing) throw new Error(`Simulated failure to schedule ${notification.id}.`);
      if (notification.fireAt <= clock.getTime()) {
        throw new Error(`fireAt of ${notification.id} has passed: ${notification.fireAt}.`);
      }
      scheduled = [
        ...scheduler.getScheduled().filter(({ id }) => id !== notification.id),
        notification,
      ]
        .sort((first, second) => first.fireAt - second.fireAt)
        .slice(0, IOS_PENDING_LIMIT);
    },
    cancel: async (cancelledId) =>
      void (scheduled = scheduled.filter(({ id }) => id !== cancelledId)),
    listScheduled: async () => scheduler.getScheduled(),
    async present(notification) {
      if (scheduler.isFailing) throw new Error(`Simulated failure to present ${notification.id}.`);
      scheduler.presented = [
        ...scheduler.presented.filter(({ id }) => id !== notification.id),
        notification,
      ];
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchTarget) listener(launchTarget);
      launchTarget = null;
      return () => void (tapListener = null);
    },
    openExactAlarmSettings: null,
  };
  return scheduler;
}
