import { isDeepStrictEqual } from 'node:util';
import { LIMITS, type CardSetting, type Language, type MemoryCard } from '@anouta/core';
import type { Member } from '../accounts/caller';
import { requireSong } from '../catalog/song-rules';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { getPerson } from '../families/family-queries';
import { runFamilyTransaction } from '../families/family-transaction';
import { ApiError } from '../http/api-error';
import { getEntitlement, requirePlan } from '../plans/entitlement-rules';
import {
  countReservedRegenerations,
  findCardRow,
  listSongCards,
  type SongKey,
} from './card-queries';
import type { JobRequest } from './job-queries';
import { getCardSetting } from './writing/card-setting';

export interface CardScheduler {
  /** Marks the card pending and queues its job, atomically with the rest of `transaction`. */
  enqueueJob(transaction: Database, request: JobRequest): Promise<void>;
  /** Call it after the transaction has committed. */
  wakeWorker(): void;
}

export interface CardRequest {
  member: Member;
  songId: string;
  language: Language;
}

export async function requireCard(
  database: Database,
  { member, songId, language }: CardRequest,
): Promise<MemoryCard> {
  const cards = await listSongCards(database, { familyId: member.familyId, songId });
  const card = cards.find((candidate) => candidate.language === language);
  if (!card)
    throw new ApiError(
      'not_found',
      `The song "${songId}" has no card in the language "${language}".`,
    );
  return card;
}

/** Starts a job only for a song without a card, or after the birth year, place or song year changed. */
export function openCard(
  context: ServerContext,
  scheduler: CardScheduler,
  request: CardRequest,
): Promise<MemoryCard> {
  const { member, songId, language } = request;
  const key = { familyId: member.familyId, songId, language };
  const now = context.getNow();
  return scheduleCard(context, scheduler, request, async (transaction, requestedSetting) => {
    const card = await findCardRow(transaction, key);
    if (!card) await requirePlan(transaction, member, now);
    else if (isDeepStrictEqual(card.requestedSetting, requestedSetting)) return undefined;
    else if (!(await hasPlan(transaction, member, now))) return undefined;
    return { ...key, requestedSetting, isRegeneration: false };
  });
}

/** Also retries a failed card. Only replacing a good card of the current setting is a regeneration. */
export function regenerateCard(
  context: ServerContext,
  scheduler: CardScheduler,
  request: CardRequest,
): Promise<MemoryCard> {
  const { member, songId, language } = request;
  const key = { familyId: member.familyId, songId, language };
  return scheduleCard(context, scheduler, request, async (transaction, requestedSetting) => {
    await requirePlan(transaction, member, context.getNow());
    const card = await findCardRow(transaction, key);
    const isRegeneration =
      Boolean(card?.story) && isDeepStrictEqual(card?.setting, requestedSetting);
    if (isRegeneration) await requireRegenerationLeft(transaction, key);
    return card?.status === 'pending' ? undefined : { ...key, requestedSetting, isRegeneration };
  });
}

export async function openCardIfEntitled(
  context: ServerContext,
  scheduler: CardScheduler,
  request: CardRequest,
): Promise<void> {
  if (await hasPlan(context.database, request.member, context.getNow()))
    await openCard(context, scheduler, request);
}

/** Runs `decideJob` under the family's lock, and starts the job that it returns, if any. */
async function scheduleCard(
  context: ServerContext,
  scheduler: CardScheduler,
  request: CardRequest,
  decideJob: (
    transaction: Database,
    currentSetting: CardSetting,
  ) => Promise<JobRequest | undefined>,
): Promise<MemoryCard> {
  const { member, songId } = request;
  const { card, job } = await runFamilyTransaction(
    context.database,
    member,
    async (transaction) => {
      const song = await requireSong(transaction, member, songId);
      const person = await getPerson(transaction, member.familyId);
      const job = await decideJob(
        transaction,
        getCardSetting(person, song.year, context.getNow().getFullYear()),
      );
      if (job) await scheduler.enqueueJob(transaction, job);
      return { job, card: await requireCard(transaction, request) };
    },
  );
  if (job) {
    context.realtime.emitToFamily(member.familyId, 'card:changed', card);
    scheduler.wakeWorker();
  }
  return card;
}

async function hasPlan(database: Database, member: Member, now: Date): Promise<boolean> {
  return (await getEntitlement(database, member, now)).plan !== 'free';
}

async function requireRegenerationLeft(transaction: Database, key: SongKey): Promise<void> {
  if ((await countReservedRegenerations(transaction, key)) >= LIMITS.maxCardRegenerations) {
    throw new ApiError(
      'regeneration_limit_reached',
      `The song "${key.songId}" has used its ${LIMITS.maxCardRegenerations} regenerations.`,
    );
  }
}
