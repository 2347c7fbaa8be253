import type { NavigationTarget } from '../../src/domain/notification';
import { parseWidgetLink } from '../../src/domain/reminders/widgetLink';
import type { Clock } from '../../src/services/device';
import type {
  DeliveryContent,
  WidgetContent,
  WidgetPublisher,
  WidgetTimelineEntry,
} from '../../src/services/widgetPublisher';
import { createEmitter } from './emitter';

export interface FakeWidgetPublisher extends WidgetPublisher {
  timeline: readonly WidgetTimelineEntry[];
  deliveries: readonly DeliveryContent[];
  /** Makes both publish methods reject. */
  isFailing: boolean;
  /** What the widgets show at the clock's time. */
  getContent(): WidgetContent | undefined;
  openLink(url: string): void;
  /** Runs the defined task as the system would. */
  runRefreshTask(): Promise<void>;
}

export function createFakeWidgetPublisher(clock: Clock): FakeWidgetPublisher {
  const taps = createEmitter<NavigationTarget>();
  const publisher: FakeWidgetPublisher = {
    timeline: [],
    deliveries: [],
    isFailing: false,
    getContent: () =>
      publisher.timeline.filter(({ startsAt }) => startsAt <= clock.getTime()).at(-1)?.content,
    openLink(url) {
      const target = parseWidgetLink(url);
      if (target) taps.emit(target);
    },
    runRefreshTask: () => Promise.reject(new Error('No refresh task is defined.')),

    async publishTimeline(entries) {
      if (publisher.isFailing) throw new Error('Simulated failure to publish the timeline.');
      publisher.timeline = entries;
    },
    async publishDeliveries(deliveries) {
      if (publisher.isFailing) throw new Error('Simulated failure to publish deliveries.');
      publisher.deliveries = deliveries;
    },
    defineRefreshTask: (runTask) => void (publisher.runRefreshTask = runTask),
    subscribeToTaps: taps.subscribe,
  };
  return publisher;
}
