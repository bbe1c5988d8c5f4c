import { getFailureReason, isTransientFailure, type FailureReason } from '../errors/app-error';
import { logError } from '../errors/log-error';
import { createRetryTimer } from './retry-timer';

export interface SyncTask {
  /** Starts a run now, or as soon as the current one ends. */
  requestRun(): void;
  /** Aborts the current run, which may be waiting on a dead connection, and starts another. */
  restartRun(): void;
  /** Aborts the current run, and cancels any that is requested or scheduled. */
  cancelRuns(): void;
}

/**
 * Runs of `synchronize` never overlap, and a transient failure is retried with backoff.
 * `onSettled` receives the outcome of each run that was not aborted: null, or why it failed.
 */
export function createSyncTask(
  synchronize: (signal: AbortSignal) => Promise<void>,
  onSettled?: (failure: FailureReason | null) => void,
): SyncTask {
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
      onSettled?.(null);
    } catch (error) {
      logError(error);
      if (signal.aborted) return;
      const failure = getFailureReason(error);
      if (isTransientFailure(failure)) retryTimer.scheduleRetry();
      onSettled?.(failure);
    }
  }

  function cancelRuns(): void {
    isRunRequested = false;
    currentRun?.abort();
    retryTimer.resetTimer();
  }

  function restartRun(): void {
    cancelRuns();
    requestRun();
  }

  return { requestRun, restartRun, cancelRuns };
}
