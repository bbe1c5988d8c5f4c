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
import { findSongContents, findSongs } from './song-queries';
import type { Verse } from './tables';

/**
 * "Songs of those days". Every item plays, a member's recording replaces the preview, and a melody
 * that several songs share has one preview in the list.
 */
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
  const [songs, contents, recordings] = await Promise.all([
    findSongs(database, member, songIds),
    findSongContents(database, songIds),
    findSongRecordings(context, member, songIds),
  ]);

  const listedMelodyIds = new Set<string>();
  const items = songIds.flatMap((songId): PlaylistItem[] => {
    const song = songs.get(songId);
    const content = contents.get(songId);
    const recording = recordings.get(songId);
    const audioUrl = recording?.url ?? song?.previewUrl;
    // A song or its recording can be deleted between the queries.
    if (!song || !content || !audioUrl) return [];
    if (content.melodyId) {
      if (!recording && listedMelodyIds.has(content.melodyId)) return [];
      listedMelodyIds.add(content.melodyId);
    }
    return [
      {
        song,
        audioUrl,
        isRecording: recording !== undefined,
        sungBy: recording?.singer ?? null,
        lyricLines: selectLyricLines(content.lyrics, language),
      },
    ];
  });
  return { items };
}

function selectLyricLines(verses: Verse[], language: Language): string[] {
  return (verses.find((verse) => verse.language === language) ?? verses.at(0))?.lines ?? [];
}
