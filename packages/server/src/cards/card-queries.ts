import {
  LIMITS,
  type CardPage,
  type Language,
  type MemoryCard,
  type PageQuery,
} from '@anouta/core';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { createPage } from '../database/pagination';
import type { CardRow } from './tables';

export type SongKey = Pick<CardRow, 'familyId' | 'songId'>;
export type CardKey = SongKey & { language: Language };

const SONG_REGEN_COUNT = sql<number>`(
  select sum(regen_count)::integer from memory_cards song_cards
  where song_cards.family_id = memory_cards.family_id and song_cards.song_id = memory_cards.song_id
)`;

const CARD_FIELDS = [
  'id',
  'songId',
  'language',
  'status',
  'story',
  'questions',
  'setting',
  SONG_REGEN_COUNT.as('regenCount'),
  sql<number>`${LIMITS.maxCardRegenerations} - ${SONG_REGEN_COUNT}`.as('regenerationsLeft'),
] as const;

export function findCardRow(database: Database, key: CardKey): Promise<CardRow | undefined> {
  return database
    .selectFrom('memoryCards')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();
}

/** The song's card in each language that has one. */
export function listSongCards(
  database: Database,
  { familyId, songId }: SongKey,
): Promise<MemoryCard[]> {
  return database
    .selectFrom('memoryCards')
    .select(CARD_FIELDS)
    .where('familyId', '=', familyId)
    .where('songId', '=', songId)
    .execute();
}

export async function listCards(
  database: Database,
  familyId: string,
  { language, cursor, limit }: PageQuery & { language: Language },
): Promise<CardPage> {
  let query = database
    .selectFrom('memoryCards')
    .select([...CARD_FIELDS, 'sequence'])
    .where('familyId', '=', familyId)
    .where('language', '=', language)
    .orderBy('sequence', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where('sequence', '<', cursor);
  const { rows, nextCursor } = createPage(await query.execute(), limit, (row) => row.sequence);
  return { cards: rows.map(({ sequence, ...card }) => card), nextCursor };
}

/** Counts the song's successful regenerations plus those in progress, over all languages. */
export async function countReservedRegenerations(
  database: Database,
  { familyId, songId }: SongKey,
): Promise<number> {
  const { count } = await database
    .selectFrom('memoryCards')
    .select(
      sql<string>`sum(regen_count) + count(*) filter (where status = 'pending' and is_regeneration)`.as(
        'count',
      ),
    )
    .where('familyId', '=', familyId)
    .where('songId', '=', songId)
    .executeTakeFirstOrThrow();
  return Number(count);
}
