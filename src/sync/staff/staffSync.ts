import { ApiError } from '../../api/client';
import type { Topic } from '../../db/database';
import { getSettingTopic, writeSetting } from '../../db/deviceSettings';
import { ENTITLEMENT_TOPIC } from '../../db/entitlement';
import {
  isSignedIn,
  SERVER_REACHABILITY_SETTING,
  STAFF_SESSION_SETTING,
  type StaffSession,
} from '../../domain/staffSession';
import type { Unsubscribe } from '../../services/device';
import { fetchEvents, type PollOptions } from './fetchEvents';
import { fetchJobs } from './fetchJobs';
import { fetchNotifications } from './fetchNotifications';
import { downloadPhotos } from './photoTransfers';
import { publishJobs } from './publishJobs';
import { registerLanguage, registerShop } from './registration';
import { sendOutbox } from './sendOutbox';
import { readSession, runWithLink, type StaffContext, type StaffLink } from './staffLink';
import { startWorker, type Worker } from './worker';

const POLL_WAIT_SECONDS = 20;
const POLL_INTERVAL_MS = 50;

/** Commits after which there may be something to send or download. */
const TRIGGER_TOPICS: Topic[] = [
  'staff',
  'order',
  'payment',
  'photo',
  'customer',
  'shop',
  ENTITLEMENT_TOPIC,
];

/** Keeps a signed-in device in step with the server. Until someone signs in, it makes no request. */
export function startStaffSync(context: StaffContext): Unsubscribe {
  let signInId: string | null = null;
  let stopWorkers: Unsubscribe | null = null;
  let isStopped = false;

  function followSession(session: StaffSession | null): void {
    const currentId = session && isSignedIn(session) ? session.signInId : null;
    if (isStopped || currentId === signInId) return;
    signInId = currentId;
    stopWorkers?.();
    stopWorkers = currentId === null ? null : startWorkers(context);
  }

  const sessionWorker = startWorker(async () => followSession(await readSession(context)), null);
  const stopSessionUpdates = context.database.subscribe((topics) => {
    if (topics.has(getSettingTopic(STAFF_SESSION_SETTING))) sessionWorker.requestRun();
  });
  return () => {
    isStopped = true;
    stopSessionUpdates();
    sessionWorker.stop();
    stopWorkers?.();
  };
}

/** One round without long polls, for a background run. A failed step does not stop the others. */
export async function syncStaffOnce(context: StaffContext): Promise<void> {
  if (!isSignedIn(await readSession(context))) return;
  const steps = [sendChanges, fetchChanges, fetchNotifications, downloadPhotos];
  const errors: unknown[] = [];
  for (const runStep of steps) {
    await runWithLink(context, (link) => runStep(link, { waitSeconds: 0 })).catch((error) =>
      errors.push(error),
    );
  }
  if (errors.length > 0) throw errors[0];
}

function startWorkers(context: StaffContext): Unsubscribe {
  const { database, i18n, services } = context;
  const transferWorkers = [sendChanges, downloadPhotos].map((runStep) =>
    startWorker(() => runWithLink(context, runStep), null),
  );
  let pollWorkers: Worker[] = [];

  function requestRuns(): void {
    [...transferWorkers, ...pollWorkers].forEach((worker) => worker.requestRun());
  }

  /** A held request does not survive a suspension or another network, so both start new ones. */
  function restartPolls(): void {
    pollWorkers.forEach((worker) => worker.stop());
    const isInBackground = services.appStateMonitor.getState() === 'background';
    pollWorkers = isInBackground ? [] : startPollWorkers(context);
    transferWorkers.forEach((worker) => worker.requestRun());
  }

  i18n.on('languageChanged', requestRuns);
  const stopFunctions = [
    () => i18n.off('languageChanged', requestRuns),
    database.subscribe((topics) => {
      if (TRIGGER_TOPICS.some((topic) => topics.has(topic))) requestRuns();
    }),
    services.appStateMonitor.subscribe(restartPolls),
    // The monitor reports its current state at once, which starts the first polls.
    services.networkMonitor.subscribe(restartPolls),
  ];
  return () => {
    stopFunctions.forEach((stopFunction) => stopFunction());
    [...transferWorkers, ...pollWorkers].forEach((worker) => worker.stop());
  };
}

function startPollWorkers(context: StaffContext): Worker[] {
  return [pollChanges, pollNotifications].map((runPoll) =>
    startWorker(
      (signal) => runWithLink(context, (link) => runPoll(link, signal)),
      POLL_INTERVAL_MS,
    ),
  );
}

async function sendChanges(link: StaffLink): Promise<void> {
  await registerLanguage(link);
  if (link.session.role === 'staff') return sendOutbox(link);
  await registerShop(link);
  await publishJobs(link);
}

function fetchChanges(link: StaffLink, options: PollOptions): Promise<void> {
  return link.session.role === 'staff' ? fetchJobs(link, options) : fetchEvents(link, options);
}

function pollNotifications(link: StaffLink, signal: AbortSignal): Promise<void> {
  return fetchNotifications(link, { signal, waitSeconds: POLL_WAIT_SECONDS });
}

/** Also records whether the server answers, for the offline banners. */
async function pollChanges(link: StaffLink, signal: AbortSignal): Promise<void> {
  const wasReachable = await link.readSetting(SERVER_REACHABILITY_SETTING);
  async function saveReachability(isReachable: boolean): Promise<void> {
    if (isReachable === wasReachable || signal.aborted) return;
    await link.write(async (transaction) => {
      await writeSetting(transaction, SERVER_REACHABILITY_SETTING, isReachable);
      // Ends the backoff of the other workers.
      if (isReachable) transaction.markChanged('staff');
    });
  }
  try {
    await fetchChanges(link, { signal, waitSeconds: wasReachable ? POLL_WAIT_SECONDS : 0 });
  } catch (error) {
    await saveReachability(error instanceof ApiError && error.status === 403);
    throw error;
  }
  await saveReachability(true);
}
