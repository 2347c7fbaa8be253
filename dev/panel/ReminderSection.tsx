import moment from 'moment';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, Text } from 'react-native';

import { Card } from '../../src/components/Card';
import { ListRow } from '../../src/components/ListRow';
import { RowGroup } from '../../src/components/RowGroup';
import { Section } from '../../src/components/Section';
import type { ScheduledNotification } from '../../src/domain/notification';
import { computeExpectedOutput } from '../../src/store/reminders/reconcileReminders';
import { browserServices } from '../browser/browserServices';
import { devSession } from '../devSession';
import { DevSwitch } from './DevSwitch';

const REFRESH_INTERVAL_MS = 1000;
const PREVIEW_REMINDER_COUNT = 5;

const { notificationScheduler: fakeScheduler } = browserServices;

interface Outputs {
  reminders: ScheduledNotification[];
  widgetLines: string[];
  deliveryLines: string[];
}

/** Reminders come from the system's own list. A phone cannot report the rest, so it is computed. */
async function loadOutputs(): Promise<Outputs> {
  const context = await devSession.getContext();
  const { clock, notificationScheduler } = context.services;
  const reminders = await notificationScheduler.listScheduled();
  const { timeline, deliveries } = await computeExpectedOutput(context, clock.getTime());
  return {
    reminders: reminders.sort((first, second) => first.fireAt - second.fireAt),
    widgetLines: timeline
      .slice(0, 1)
      .flatMap(({ content }) => [
        joinTexts([content.title, `${content.count} ${content.countLabel}`, content.lateLabel]),
        joinTexts([content.nextTime, content.nextOrder, content.nextStatusLabel]),
      ]),
    deliveryLines: deliveries.map(({ number, dueTime, recipient, address }) =>
      joinTexts([number, dueTime, recipient, address]),
    ),
  };
}

function joinTexts(texts: string[]): string {
  return texts.filter(Boolean).join(' · ');
}

export function ReminderSection(): ReactNode {
  const [outputs, setOutputs] = useState<Outputs | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  useEffect(() => {
    function refreshOutputs(): void {
      // The load fails while the app restarts or a database fault is switched on.
      loadOutputs().then(setOutputs, () => setOutputs(null));
    }
    refreshOutputs();
    const timer = setInterval(refreshOutputs, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const reminders = outputs?.reminders ?? [];
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : 'Show all',
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <>
      <Section
        title={`Scheduled reminders (${reminders.length})`}
        action={reminders.length > PREVIEW_REMINDER_COUNT ? toggleAction : undefined}
      >
        <RowGroup>
          {Platform.OS === 'web' && <SchedulerSwitches />}
          {reminders.slice(0, isExpanded ? undefined : PREVIEW_REMINDER_COUNT).map((reminder) => (
            <ListRow
              key={reminder.id}
              title={reminder.title}
              subtitle={`${moment(reminder.fireAt).format('D MMM HH:mm')} · ${reminder.body}`}
              onPress={() => fakeScheduler.tap(reminder)}
            />
          ))}
        </RowGroup>
      </Section>
      <TextSection title="Widgets" lines={outputs?.widgetLines ?? []} />
      <TextSection title="Live activities" lines={outputs?.deliveryLines ?? []} />
    </>
  );
}

function SchedulerSwitches(): ReactNode {
  return (
    <>
      <DevSwitch
        title="Notifications are denied (after a relaunch)"
        getValue={() => fakeScheduler.permission === 'denied'}
        setValue={(isDenied) => (fakeScheduler.permission = isDenied ? 'denied' : 'granted')}
      />
      <DevSwitch
        title="Scheduling fails"
        getValue={() => fakeScheduler.isFailing}
        setValue={(isFailing) => (fakeScheduler.isFailing = isFailing)}
      />
    </>
  );
}

function TextSection({ title, lines }: { title: string; lines: string[] }): ReactNode {
  return (
    <Section title={title}>
      <Card>
        <Text className="text-sm text-ink">{lines.join('\n') || 'None'}</Text>
      </Card>
    </Section>
  );
}
