import type { SongSummary } from '@anouta/core';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { CardKey } from './card-queries';
import type { CardRow } from './tables';
import type { CardDraft } from './writing/card-draft';

export type JobRequest = CardKey & Pick<CardRow, 'requestedSetting' | 'isRegeneration'>;
export type PendingCard = CardRow & { jobId: string };

export const LEASE_SECONDS = 15;
const MAX_PENDING_SECONDS = 300;

// Leases use PostgreSQL's clock, so that servers need not agree on the time.
const NOW = sql<Date>`now()`;
const NEW_JOB = {
  status: 'pending',
  jobId: sql<string>`gen_random_uuid()`,
  leaseExpiresAt: null,
} as const;
const NO_JOB = { jobId: null, leaseExpiresAt: null };

/** Gives the card a new `jobId`, which makes any earlier job of the card obsolete. */
export function upsertPendingCard(database: Database, request: JobRequest): Promise<PendingCard> {
  const { requestedSetting, isRegeneration } = request;
  return database
    .insertInto('memoryCards')
    .values({ ...request, ...NEW_JOB, setting: requestedSetting })
    .onConflict((conflict) =>
      conflict.columns(['familyId', 'songId', 'language']).doUpdateSet({
        ...NEW_JOB,
        requestedSetting,
        isRegeneration,
        requestedAt: NOW,
        setting: sql`case when memory_cards.story is null then excluded.setting else memory_cards.setting end`,
      }),
    )
    .returningAll()
    .$narrowType<{ jobId: string }>()
    .executeTakeFirstOrThrow();
}

export async function countPendingCards(database: Database, familyId: string): Promise<number> {
  const { count } = await database
    .selectFrom('memoryCards')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('familyId', '=', familyId)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return Number(count);
}

/** Sets the lease to end in `seconds`. Resolves to undefined if the job is obsolete. */
export function updateLease(
  database: Database,
  jobId: string,
  seconds: number,
): Promise<PendingCard | undefined> {
  return database
    .updateTable('memoryCards')
    .set({ leaseExpiresAt: sql`now() + make_interval(secs => ${seconds})` })
    .where('jobId', '=', jobId)
    .returningAll()
    .$narrowType<{ jobId: string }>()
    .executeTakeFirst();
}

export function reassignExpiredLeases(database: Database): Promise<PendingCard[]> {
  return database
    .updateTable('memoryCards')
    .set(NEW_JOB)
    .where('status', '=', 'pending')
    .where('leaseExpiresAt', '<', NOW)
    .returningAll()
    .$narrowType<{ jobId: string }>()
    .execute();
}

/** The only place where a regeneration is spent. */
export async function markCardReady(
  database: Database,
  jobId: string,
  draft: CardDraft,
): Promise<void> {
  await database
    .updateTable('memoryCards')
    .set({
      ...draft,
      ...NO_JOB,
      status: 'ready',
      setting: sql`requested_setting`,
      regenCount: sql`regen_count + is_regeneration::integer`,
    })
    .where('jobId', '=', jobId)
    .execute();
}

export async function markCardFailed(database: Database, jobId: string): Promise<void> {
  await database
    .updateTable('memoryCards')
    .set({ ...NO_JOB, status: 'failed' })
    .where('jobId', '=', jobId)
    .execute();
}

export function failOverdueCards(database: Database): Promise<CardRow[]> {
  return database
    .updateTable('memoryCards')
    .set({ ...NO_JOB, status: 'failed' })
    .where('status', '=', 'pending')
    .where('requestedAt', '<', sql<Date>`now() - make_interval(secs => ${MAX_PENDING_SECONDS})`)
    .returningAll()
    .execute();
}

export function getSongTitles(
  database: Database,
  songId: string,
): Promise<Pick<SongSummary, 'id' | 'title' | 'titleEn'>> {
  return database
    .selectFrom('songs')
    .select(['id', 'title', 'titleEn'])
    .where('id', '=', songId)
    .executeTakeFirstOrThrow();
}
