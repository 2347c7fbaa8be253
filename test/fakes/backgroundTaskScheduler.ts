import type { BackgroundTaskScheduler } from '../../src/services/backgroundTaskScheduler';

export interface FakeBackgroundTaskScheduler extends BackgroundTaskScheduler {
  isRegistered: boolean;
  /** Runs the defined task as the system would. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundTaskScheduler(): FakeBackgroundTaskScheduler {
  const scheduler: FakeBackgroundTaskScheduler = {
    isRegistered: false,
    runTask: () => Promise.reject(new Error('runTask was called before defineTask.')),
    defineTask: (runTask) => void (scheduler.runTask = runTask),
    register: async () => void (scheduler.isRegistered = true),
  };
  return scheduler;
}
