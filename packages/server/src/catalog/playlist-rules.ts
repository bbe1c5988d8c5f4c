import { getEraYears, type Language, type Playlist, type PlaylistItem } from '@anouta/core';
import type { Member } from '../accounts/caller';
import type { ServerContext } from '../context';
import { getPerson } from '../families/family-queries';
import { findSongRecordings } from '../takes/recording-rules';
import {
  listChildhoodSongIds,
  listFamilyFavoriteIds,
  listPlayableEraSongIds,
} from './playlist-queries';
import { findLyrics, findSongs } from './song-queries';
import type { Verse } from './tables';

/** "Songs of those days". Every item plays, and a member's recording replaces the preview. */
export async function getPlaylist(
  context: ServerContext,
  member: Member,
  language: Language,
): Promise<Playlist> {
  const { database } = context;
  const { familyId } = member;
  const era = getEraYears((await getPerson(database, familyId)).birthYear);
  const groups = await Promise.all([
    listFamilyFavoriteIds(database, familyId),
    listPlayableEraSongIds(database, familyId, era, language),
    listChildhoodSongIds(database, familyId, era.from, language),
  ]);
  const songIds = [...new Set(groups.flat())];
  const [songs, lyrics, recordings] = await Promise.all([
    findSongs(database, member, songIds),
    findLyrics(database, songIds),
    findSongRecordings(context, member, songIds),
  ]);

  const items = songIds.flatMap((songId): PlaylistItem[] => {
    const song = songs.get(songId);
    const recording = recordings.get(songId);
    const audioUrl = recording?.url ?? song?.previewUrl;
    // A song or its recording can be deleted between the queries.
    if (!song || !audioUrl) return [];
    const lyricLines = selectLyricLines(lyrics.get(songId) ?? [], language);
    return [
      {
        song,
        audioUrl,
        isRecording: recording !== undefined,
        sungBy: recording?.singer ?? null,
        lyricLines,
      },
    ];
  });
  return { items };
}

function selectLyricLines(verses: Verse[], language: Language): string[] {
  return (verses.find((verse) => verse.language === language) ?? verses.at(0))?.lines ?? [];
}
