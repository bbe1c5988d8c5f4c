import type { Song } from '@anouta/core';
import type { Member } from '../accounts/caller';
import type { Database } from '../database/connection';

/** The songs of `songIds` that the member may see: the catalog's, and their own family's. */
export async function findSongs(
  database: Database,
  member: Member,
  songIds: string[],
): Promise<Map<string, Song>> {
  const rows = await database
    .selectFrom('songs')
    .selectAll()
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(songIds))))
    .where((eb) => eb.or([eb('familyId', 'is', null), eb('familyId', '=', member.familyId)]))
    .execute();
  return new Map(
    rows.map((row) => [
      row.id,
      {
        ...row,
        previewUrl: row.melodyId && `${member.baseUrl}/songs/${row.id}/preview`,
        artworkUrl: null,
        hasMelody: row.melodyId !== null,
        isFamilySong: row.familyId !== null,
      },
    ]),
  );
}
