import type { NavigationTarget } from '../domain/notification';
import type { ProgressStatus } from '../domain/status';
import type { Unsubscribe } from './device';

// Widgets run outside the app, so every text arrives translated. An absent text is empty, because
// iOS stores the content as a property list, which has no null.

export interface WidgetContent {
  /** "Today" */
  title: string;
  /** "5". Empty when there is nothing to count. */
  count: string;
  /** "orders to go", or the whole message when `count` is empty. */
  countLabel: string;
  /** "2 late" */
  lateLabel: string;
  /** "Next 09:30" or "Tomorrow 09:30" */
  nextTime: string;
  /** "#128 · Thu Hà", or the whole message when `nextTime` is empty. */
  nextOrder: string;
  nextAddress: string;
  nextStatus: ProgressStatus;
  nextStatusLabel: string;
  /** Opens the next order, or the app when there is none. */
  nextLink: string;
}

export interface WidgetTimelineEntry {
  /** Epoch milliseconds. */
  startsAt: number;
  content: WidgetContent;
}

export interface DeliveryContent {
  orderId: string;
  /** "#128" */
  number: string;
  statusLabel: string;
  dueTime: string;
  recipient: string;
  address: string;
}

export interface WidgetPublisher {
  /** `entries` is in time order, and its first entry applies now. */
  publishTimeline(entries: readonly WidgetTimelineEntry[]): Promise<void>;
  /** Shows exactly `deliveries`: live activities on iOS, sticky notifications on Android. */
  publishDeliveries(deliveries: readonly DeliveryContent[]): Promise<void>;
  /** Sets what runs when the system asks for fresh content, possibly without any screen. */
  defineRefreshTask(runTask: () => Promise<void>): void;
  /** Also reports the tap that launched the app, once. */
  subscribeToTaps(listener: (target: NavigationTarget) => void): Unsubscribe;
}
