import type { Language } from '@anouta/core';
import type { Member } from '../accounts/caller';
import type { ServerContext } from '../context';
import { openCardIfEntitled, type CardScheduler } from './card-rules';
import { startCardWorker } from './card-worker';
import { upsertPendingCard } from './job-queries';
import { startJobStore } from './job-store';

export interface CardQueue extends CardScheduler {
  /** Does nothing without a plan or if the card exists. Logs errors, so it cannot fail a search. */
  startCardForMatch(member: Member, songId: string, language: Language): Promise<void>;
  stop(): Promise<void>;
}

export async function startCardQueue(context: ServerContext): Promise<CardQueue> {
  const jobStore = await startJobStore(context);
  const worker = startCardWorker(context, jobStore);
  const scheduler: CardScheduler = {
    async enqueueJob(transaction, request) {
      await jobStore.addJob(transaction, await upsertPendingCard(transaction, request));
    },
    wakeWorker: worker.wake,
  };
  return {
    ...scheduler,
    async startCardForMatch(member, songId, language) {
      try {
        await openCardIfEntitled(context, scheduler, { member, songId, language });
      } catch (err) {
        context.logger.warn({ err }, 'starting a card for a match failed');
      }
    },
    async stop() {
      await worker.stop();
      await jobStore.stop();
    },
  };
}
