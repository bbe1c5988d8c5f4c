import { LIMITS, type SongMatch, type SongMatchList } from '@anouta/core';
import type { Member } from '../accounts/caller';
import { listSearchableFamilySongs } from '../catalog/index-queries';
import type { LiveCatalog } from '../catalog/live-catalog';
import { findSongContents, findSongs } from '../catalog/song-queries';
import type { ServerContext } from '../context';
import { insertSearchEvent } from './event-queries';
import { matchSongs } from './text/match-songs';
import { findMatchedLyric } from './text/matched-lyric';
import { listQuerySpellings } from './text/query-spellings';
import { createIndexedCollection, createScannedCollection } from './text/text-index';

export async function searchByText(
  { database, getNow }: ServerContext,
  catalog: LiveCatalog,
  member: Member,
  query: string,
): Promise<SongMatchList> {
  const familySongs = createScannedCollection(
    await listSearchableFamilySongs(database, member.familyId),
  );
  const catalogSongs = createIndexedCollection(catalog.getSnapshot().textIndex);
  const matches = matchSongs([familySongs, catalogSongs], query);
  const songIds = [...matches.keys()];

  const [songs, contents] = await Promise.all([
    findSongs(database, member, songIds),
    findSongContents(
      database,
      songIds.filter((songId) => matches.get(songId) === 'lyrics'),
    ),
    insertSearchEvent(database, member, {
      type: 'text',
      query,
      status: songIds.length > 0 ? 'matched' : 'no_match',
      candidates: songIds.slice(0, LIMITS.maxCandidates).map((songId) => ({ songId })),
      createdAt: getNow(),
    }),
  ]);
  const { typed, inferred } = listQuerySpellings(query);
  return {
    songs: songIds.flatMap((songId): SongMatch[] => {
      const song = songs.get(songId);
      if (!song) return [];
      return [
        {
          ...song,
          matchedLyric: findMatchedLyric(contents.get(songId)?.lyrics ?? [], [
            ...typed,
            ...inferred,
          ]),
        },
      ];
    }),
  };
}
