import type { ProgressListener } from '../domain/backup';

const MIN_REPORTED_STEP = 0.01;

/** Adds `amount` to the completed work. */
export type AdvanceProgress = (amount: number) => Promise<void>;

/**
 * Reports at most once per percent. After a report it yields to the event loop, since file and
 * zip calls are synchronous and the screen could not draw otherwise.
 */
export function createProgressCounter(total: number, listener?: ProgressListener): AdvanceProgress {
  let completed = 0;
  let reportedFraction = 0;
  return async (amount) => {
    completed += amount;
    const fraction = Math.min(1, completed / total);
    if (!listener || fraction - reportedFraction < MIN_REPORTED_STEP) return;
    reportedFraction = fraction;
    await listener(fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
  };
}
