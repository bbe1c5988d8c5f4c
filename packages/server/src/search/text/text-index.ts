import { buildGramIndex, findCandidates, type GramIndex } from './gram-index';
import { createSongDocument, type SearchableSong, type SearchField } from './song-document';
import { createStringTable, getString, type StringTable } from './string-table';

/** All of it is in shared memory. Songs are in the order given, which breaks ties in a search. */
export interface TextIndex extends Record<SearchField, GramIndex> {
  songIds: StringTable;
}

/** The songs that one search reads, by their index. */
export interface SongCollection {
  songCount: number;
  getSongId(songIndex: number): string;
  getField(songIndex: number, field: SearchField): string;
  /** Returns, in ascending order, a superset of the songs whose field contains `substring`. */
  findCandidates(field: SearchField, substring: string): Uint32Array;
}

export function buildTextIndex(songs: SearchableSong[]): TextIndex {
  const documents = songs.map(createSongDocument);
  return {
    songIds: createStringTable(songs.map(({ id }) => id)),
    title: buildGramIndex(documents.map(({ title }) => title)),
    artist: buildGramIndex(documents.map(({ artist }) => artist)),
    lyrics: buildGramIndex(documents.map(({ lyrics }) => lyrics)),
  };
}

export function createIndexedCollection(index: TextIndex): SongCollection {
  return {
    songCount: index.songIds.offsets.length - 1,
    getSongId: (songIndex) => getString(index.songIds, songIndex),
    getField: (songIndex, field) => getString(index[field].texts, songIndex),
    findCandidates: (field, substring) => findCandidates(index[field], substring),
  };
}

/** For a family's own songs, which are too few to repay an index. */
export function createScannedCollection(songs: SearchableSong[]): SongCollection {
  const documents = songs.map(createSongDocument);
  const songIndexes = Uint32Array.from(songs.keys());
  return {
    songCount: songs.length,
    getSongId: (songIndex) => songs[songIndex].id,
    getField: (songIndex, field) => documents[songIndex][field],
    findCandidates: () => songIndexes,
  };
}
