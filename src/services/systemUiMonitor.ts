/** Knows whether the app has opened a system prompt, picker or sheet that is still showing. */
export interface SystemUiMonitor {
  isOpen(): boolean;
  /** Counts as open until `operation` settles. */
  track<Result>(operation: () => Promise<Result>): Promise<Result>;
}

export function createSystemUiMonitor(): SystemUiMonitor {
  let openCount = 0;
  return {
    isOpen: () => openCount > 0,
    async track(operation) {
      openCount++;
      try {
        return await operation();
      } finally {
        openCount--;
      }
    },
  };
}
