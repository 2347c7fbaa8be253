import type { Services } from '../services/services';
import { runSync } from '../sync/icloud/runSync';
import { syncStaffOnce } from '../sync/staff/staffSync';
import { loadAppContext, type AppContext } from './appContext';
import { reconcileReminders } from './reminders/reconcileReminders';

/** Work that the system runs now and then while the app is closed. iOS allows it little time. */
type BackgroundJob = (context: AppContext) => Promise<unknown>;

const refreshReminders: BackgroundJob = (context) => reconcileReminders(context, 'all');

/** Reminders come last, so that they include the changes that the other jobs fetched. */
const BACKGROUND_JOBS: BackgroundJob[] = [syncStaffOnce, runSync, refreshReminders];

/** An entry point calls this at module scope, since a background launch mounts no component. */
export function defineBackgroundTask(services: Services): void {
  services.backgroundTaskScheduler.defineTask(async () =>
    runBackgroundJobs(await loadAppContext(services), BACKGROUND_JOBS),
  );
  services.widgetPublisher.defineRefreshTask(async () => {
    await refreshReminders(await loadAppContext(services));
  });
}

/** Runs `jobs` in order. A failure is thrown only after the remaining jobs have run. */
export async function runBackgroundJobs(
  context: AppContext,
  jobs: readonly BackgroundJob[],
): Promise<void> {
  const errors: unknown[] = [];
  for (const runJob of jobs) {
    await runJob(context).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new Error(`${errors.length} of ${jobs.length} background jobs failed.`, {
      cause: errors[0],
    });
  }
}
