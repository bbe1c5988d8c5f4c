import { REACTION_TYPES, type AlbumEntry, type AlbumPage, type AlbumQuery } from '@anouta/core';
import { sql } from 'kysely';
import type { Member } from '../accounts/caller';
import { selectAuthor } from '../accounts/user-queries';
import { findSongs } from '../catalog/song-queries';
import type { Database } from '../database/connection';
import { createPage } from '../database/pagination';

type ReactionCounts = AlbumEntry['reactionCounts'];

const ZERO_COUNTS = Object.fromEntries(REACTION_TYPES.map((type) => [type, 0])) as ReactionCounts;

const ENTRY_REACTIONS = sql`
  reactions
  where reactions.family_id = album_entries.family_id and reactions.song_id = album_entries.song_id
`;

const REACTION_COUNTS = sql<Partial<ReactionCounts> | null>`(
  select json_object_agg(type, count)
  from (select type, count(*) from ${ENTRY_REACTIONS} group by type) counts
)`;

export async function listEntries(
  database: Database,
  member: Member,
  { cursor, limit, reaction, songId }: AlbumQuery & { songId?: string },
): Promise<AlbumPage> {
  let query = database
    .selectFrom('albumEntries')
    .select([
      'songId',
      'addedAt',
      'activitySequence',
      selectAuthor('albumEntries.addedBy').as('addedBy'),
      REACTION_COUNTS.as('counts'),
    ])
    .where('familyId', '=', member.familyId)
    .orderBy('activitySequence', 'desc')
    .limit(limit + 1);
  if (songId) query = query.where('songId', '=', songId);
  if (cursor) query = query.where('activitySequence', '<', cursor);
  if (reaction)
    query = query.where(
      sql<boolean>`exists (select from ${ENTRY_REACTIONS} and type = ${reaction})`,
    );

  const { rows, nextCursor } = createPage(
    await query.execute(),
    limit,
    (row) => row.activitySequence,
  );
  const songs = await findSongs(
    database,
    member,
    rows.map((row) => row.songId),
  );
  const entries = rows.flatMap((row): AlbumEntry[] => {
    const song = songs.get(row.songId);
    // A family song can be deleted between the two queries.
    if (!song) return [];
    return [
      {
        song,
        addedBy: row.addedBy,
        addedAt: row.addedAt.toISOString(),
        reactionCounts: { ...ZERO_COUNTS, ...row.counts },
      },
    ];
  });
  return { entries, nextCursor };
}

export async function findEntry(
  database: Database,
  member: Member,
  songId: string,
): Promise<AlbumEntry | undefined> {
  const { entries } = await listEntries(database, member, { songId, limit: 1 });
  return entries[0];
}

/** Inserts the entry, or moves an existing one to the top of the album. */
export async function upsertEntry(
  database: Database,
  { familyId, userId }: Member,
  songId: string,
  addedAt: Date,
): Promise<void> {
  await database
    .insertInto('albumEntries')
    .values({ familyId, songId, addedBy: userId, addedAt })
    .onConflict((conflict) =>
      conflict
        .columns(['familyId', 'songId'])
        .doUpdateSet((eb) => ({ activitySequence: eb.ref('excluded.activitySequence') })),
    )
    .execute();
}

export async function deleteEntryRow(
  database: Database,
  familyId: string,
  songId: string,
): Promise<void> {
  await database
    .deleteFrom('albumEntries')
    .where('familyId', '=', familyId)
    .where('songId', '=', songId)
    .execute();
}
