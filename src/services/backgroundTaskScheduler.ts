export interface BackgroundTaskScheduler {
  /** Sets what a background run does. The system may start the app without any screen for it. */
  defineTask(runTask: () => Promise<void>): void;
  /** Asks for periodic runs: every 15 minutes at best, and on iOS often only overnight. */
  register(): Promise<void>;
}
