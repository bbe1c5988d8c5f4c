import { getFailureReason, isTransientFailure } from '../errors/app-error';
import { logError } from '../errors/log-error';
import { createRetryTimer } from './retry-timer';

export interface SyncTask {
  /** Starts a run now, or as soon as the current one ends. */
  requestRun(): void;
  /** Aborts the current run, and cancels any that is requested or scheduled. */
  cancelRuns(): void;
}

/** Runs of `synchronize` never overlap. A transient failure is retried with backoff. */
export function createSyncTask(synchronize: (signal: AbortSignal) => Promise<void>): SyncTask {
  const retryTimer = createRetryTimer(requestRun);
  let currentRun: AbortController | null = null;
  let isRunRequested = false;

  function requestRun(): void {
    isRunRequested = true;
    if (!currentRun) runWhileRequested().catch(logError);
  }

  async function runWhileRequested(): Promise<void> {
    while (isRunRequested) {
      isRunRequested = false;
      currentRun = new AbortController();
      await runOnce(currentRun.signal);
    }
    currentRun = null;
  }

  async function runOnce(signal: AbortSignal): Promise<void> {
    try {
      await synchronize(signal);
      retryTimer.resetTimer();
    } catch (error) {
      logError(error);
      if (!signal.aborted && isTransientFailure(getFailureReason(error)))
        retryTimer.scheduleRetry();
    }
  }

  function cancelRuns(): void {
    isRunRequested = false;
    currentRun?.abort();
    retryTimer.resetTimer();
  }

  return { requestRun, cancelRuns };
}
