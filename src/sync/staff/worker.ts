const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface Worker {
  /** Ends the current wait. During a run, it makes another run follow. */
  requestRun(): void;
  /** Aborts the task's signal. No further run starts. */
  stop(): void;
}

/** Doubles with each failure. The jitter spreads out phones that lost the server together. */
export function computeRetryDelay(failureCount: number, random = Math.random()): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (1 - random / 4);
}

/**
 * Runs `runTask` now, one run at a time. A failed run is repeated with backoff and without limit.
 * A successful one is repeated after `intervalMs`, or only on `requestRun` when that is null.
 */
export function startWorker(
  runTask: (signal: AbortSignal) => Promise<void>,
  intervalMs: number | null,
): Worker {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isRunRequested = false;
  let failureCount = 0;

  async function runOnce(): Promise<void> {
    isRunning = true;
    isRunRequested = false;
    try {
      await runTask(controller.signal);
      failureCount = 0;
    } catch {
      failureCount += 1;
    }
    isRunning = false;

    if (isRunRequested) return requestRun();
    const delayMs = failureCount > 0 ? computeRetryDelay(failureCount) : intervalMs;
    if (delayMs !== null && !controller.signal.aborted) timer = setTimeout(requestRun, delayMs);
  }

  function requestRun(): void {
    clearTimeout(timer);
    if (controller.signal.aborted) return;
    if (isRunning) isRunRequested = true;
    else void runOnce();
  }

  requestRun();
  return {
    requestRun,
    stop() {
      controller.abort();
      clearTimeout(timer);
    },
  };
}
