const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

export interface RetryTimer {
  /** Schedules one retry. The delay doubles with each call, up to `MAX_DELAY_MS`. */
  scheduleRetry(): void;
  /** Cancels the scheduled retry and restores the initial delay. */
  resetTimer(): void;
}

export function createRetryTimer(retry: () => void): RetryTimer {
  let delayMs = INITIAL_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    scheduleRetry() {
      clearTimeout(timer);
      timer = setTimeout(retry, delayMs);
      delayMs = Math.min(2 * delayMs, MAX_DELAY_MS);
    },
    resetTimer() {
      clearTimeout(timer);
      delayMs = INITIAL_DELAY_MS;
    },
  };
}
