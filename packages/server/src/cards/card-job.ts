import type { ServerContext } from '../context';
import { emitSongCards } from './card-events';
import {
  getSongTitles,
  LEASE_SECONDS,
  markCardFailed,
  markCardReady,
  updateLease,
  type PendingCard,
} from './job-queries';
import { GenerationError } from './text-generator';
import type { CardDraft } from './writing/card-draft';
import { createCardInput } from './writing/card-input';
import { writeCard } from './writing/write-card';

const HEARTBEAT_INTERVAL_MS = (LEASE_SECONDS * 1000) / 3;

/** Rejects only if the outcome cannot be stored. The lease then expires, and the job runs again. */
export async function runCardJob(
  context: ServerContext,
  card: PendingCard,
  controller: AbortController,
): Promise<void> {
  const { database, logger } = context;
  const { signal } = controller;
  const heartbeat = startHeartbeat(context, card.jobId, controller);
  let draft: CardDraft | undefined;
  try {
    draft = await generateDraft(context, card, signal);
  } catch (err) {
    if (!signal.aborted) logger.warn({ err }, 'card generation failed');
  } finally {
    clearInterval(heartbeat);
  }

  if (draft) await markCardReady(database, card.jobId, draft);
  else if (signal.aborted) await updateLease(database, card.jobId, 0);
  else await markCardFailed(database, card.jobId);
  await emitSongCards(context, card);
}

async function generateDraft(
  { database, textGenerator }: ServerContext,
  card: PendingCard,
  signal: AbortSignal,
): Promise<CardDraft> {
  if (!textGenerator) throw new GenerationError('model_not_configured');
  const song = await getSongTitles(database, card.songId);
  const input = createCardInput(
    song,
    card.requestedSetting,
    card.language,
    card.regenCount + Number(card.isRegeneration),
  );
  return writeCard(textGenerator, input, { signal });
}

/** Renews the lease, and aborts `controller` once the job is obsolete. */
function startHeartbeat(
  { database, logger }: ServerContext,
  jobId: string,
  controller: AbortController,
): NodeJS.Timeout {
  return setInterval(async () => {
    try {
      if (!(await updateLease(database, jobId, LEASE_SECONDS))) controller.abort();
    } catch (err) {
      logger.warn({ err }, 'card lease renewal failed');
    }
  }, HEARTBEAT_INTERVAL_MS);
}
