import type { Song } from '@anouta/core';
import type { Melody } from '@anouta/melody';
import { sql } from 'kysely';
import type { Member } from '../accounts/caller';
import { convertToSong, isNotHidden, SONG_COLUMNS } from '../catalog/song-queries';
import type { Database } from '../database/connection';

/** No melody id holds a colon. */
const TAUGHT_TUNE_PREFIX = 'song:';

/** A take of a song with a score is a version of that tune, so the two share one confidence. */
const TUNE_ID = sql<string>`coalesce(songs.melody_id, ${TAUGHT_TUNE_PREFIX} || songs.id)`;

/** An insert raises `lastSequence` and a delete lowers `takeCount`. */
export function getTakesVersion(
  database: Database,
  familyId: string,
): Promise<{ takeCount: number; lastSequence: string | null }> {
  return database
    .selectFrom('takes')
    .select(({ fn }) => [
      sql<number>`count(*)::integer`.as('takeCount'),
      fn.max('sequence').as('lastSequence'),
    ])
    .where('familyId', '=', familyId)
    .executeTakeFirstOrThrow();
}

export function listTakeMelodies(database: Database, familyId: string): Promise<Melody[]> {
  return database
    .selectFrom('takes')
    .innerJoin('songs', 'songs.id', 'takes.songId')
    .select([TUNE_ID.as('id'), 'pitchLine'])
    .where('takes.familyId', '=', familyId)
    .orderBy('sequence')
    .execute();
}

/** The songs of the tunes: those that the family has taught first, then the best known. */
export async function listTuneSongs(
  database: Database,
  member: Member,
  tuneIds: string[],
): Promise<{ tuneId: string; song: Song & { isHidden: boolean } }[]> {
  const taughtSongIds = tuneIds
    .filter((id) => id.startsWith(TAUGHT_TUNE_PREFIX))
    .map((id) => id.slice(TAUGHT_TUNE_PREFIX.length));
  const rows = await database
    .selectFrom('songs')
    .select([...SONG_COLUMNS, TUNE_ID.as('tuneId'), isNotHidden(member.familyId).as('isShown')])
    .where(sql<boolean>`melody_id = any(${tuneIds}) or id = any(${taughtSongIds})`)
    .orderBy(
      sql`exists (select from takes where takes.family_id = ${member.familyId} and takes.song_id = songs.id)`,
      'desc',
    )
    .orderBy('popularityRank')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({
    tuneId: row.tuneId,
    song: { ...convertToSong(row, member.baseUrl), isHidden: !row.isShown },
  }));
}
