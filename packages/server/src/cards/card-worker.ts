import type { ServerContext } from '../context';
import { emitSongCards } from './card-events';
import { runCardJob } from './card-job';
import { failOverdueCards, type PendingCard } from './job-queries';
import type { JobStore } from './job-store';

export const MAX_CONCURRENT_JOBS = 4;
const POLL_INTERVAL_MS = 2000;

export interface CardWorker {
  /** Claims waiting jobs now, without waiting for the next poll. */
  wake(): void;
  /** Aborts the jobs in progress and releases them to the next server that polls. */
  stop(): Promise<void>;
}

/**
 * Used in place of pg-boss 10's `work()`, which does not await its own completion query: if
 * PostgreSQL is down when a job ends, the unhandled rejection terminates the process.
 */
export function startCardWorker(context: ServerContext, jobStore: JobStore): CardWorker {
  const runningJobs = new Map<AbortController, Promise<void>>();
  const logError = (err: unknown): void => context.logger.warn({ err }, 'card worker query failed');
  let isStopped = false;
  let pollTimer: NodeJS.Timeout | undefined;
  let lastClaim = Promise.resolve();
  let lastPoll = pollQueue();

  function startJob(card: PendingCard): void {
    const controller = new AbortController();
    const job = runCardJob(context, card, controller)
      .catch((err: unknown) => context.logger.warn({ err }, 'storing a card failed'))
      .finally(() => {
        runningJobs.delete(controller);
        wake();
      });
    runningJobs.set(controller, job);
  }

  async function claimJobs(): Promise<void> {
    while (!isStopped && runningJobs.size < MAX_CONCURRENT_JOBS) {
      const card = await jobStore.claimNextCard();
      // A card claimed during stop() is requeued when its lease expires.
      if (!card || isStopped) return;
      startJob(card);
    }
  }

  function wake(): void {
    // Claims run one after another, so that two cannot take the same free slot.
    lastClaim = lastClaim.then(claimJobs).catch(logError);
  }

  async function recoverCards(): Promise<void> {
    for (const card of await failOverdueCards(context.database)) await emitSongCards(context, card);
    await jobStore.requeueExpiredLeases();
  }

  async function pollQueue(): Promise<void> {
    await recoverCards().then(wake, logError);
    if (!isStopped) pollTimer = setTimeout(() => (lastPoll = pollQueue()), POLL_INTERVAL_MS);
  }

  return {
    wake,
    async stop() {
      isStopped = true;
      clearTimeout(pollTimer);
      for (const controller of runningJobs.keys()) controller.abort();
      await Promise.all([lastPoll, lastClaim, ...runningJobs.values()]);
    },
  };
}
