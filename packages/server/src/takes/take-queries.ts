import type { Take } from '@anouta/core';
import { sql, type Insertable } from 'kysely';
import { selectAuthor } from '../accounts/user-queries';
import type { Database } from '../database/connection';
import type { TakeTables } from './tables';

export interface TakeRow extends Omit<Take, 'recordingUrl' | 'createdAt'> {
  hasRecording: boolean;
  createdAt: Date;
}

export interface TakeUsage {
  songTakeCount: number;
  familyTakeCount: number;
  recordingBytes: number;
}

const TAKE_COLUMNS = [
  'id',
  'songId',
  'source',
  'pitchLine',
  'createdAt',
  selectAuthor('takes.singerId').as('singer'),
  sql<boolean>`recording is not null`.as('hasRecording'),
] as const;

/** Latest first. */
export function listSongTakes(
  database: Database,
  familyId: string,
  songId: string,
): Promise<TakeRow[]> {
  return database
    .selectFrom('takes')
    .select(TAKE_COLUMNS)
    .where('familyId', '=', familyId)
    .where('songId', '=', songId)
    .orderBy('sequence', 'desc')
    .execute();
}

export function findTake(
  database: Database,
  familyId: string,
  id: string,
): Promise<TakeRow | undefined> {
  return database
    .selectFrom('takes')
    .select(TAKE_COLUMNS)
    .where('familyId', '=', familyId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function insertTake(
  database: Database,
  values: Insertable<TakeTables['takes']>,
): Promise<TakeRow> {
  return database
    .insertInto('takes')
    .values(values)
    .returning(TAKE_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function deleteTakeRow(database: Database, id: string): Promise<void> {
  await database.deleteFrom('takes').where('id', '=', id).execute();
}

export function getTakeUsage(
  database: Database,
  familyId: string,
  songId: string,
): Promise<TakeUsage> {
  return database
    .selectFrom('takes')
    .select([
      sql<number>`count(*) filter (where song_id = ${songId})::integer`.as('songTakeCount'),
      sql<number>`count(*)::integer`.as('familyTakeCount'),
      sql<number>`coalesce(sum(octet_length(recording)), 0)::float8`.as('recordingBytes'),
    ])
    .where('familyId', '=', familyId)
    .executeTakeFirstOrThrow();
}
