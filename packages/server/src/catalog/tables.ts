import type { Genre, Lyrics } from '@anouta/core';
import type { Score } from '@anouta/melody';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export const SONG_TAGS = ['childhood-ja', 'childhood-en', 'known-en'] as const;
export type SongTag = (typeof SONG_TAGS)[number];

export interface Verse extends Lyrics {
  /** `lines` in hiragana. */
  readings?: string[];
}

export interface CatalogTables {
  /** One row. */
  catalogState: {
    /** Increases with every change to the catalog's songs or melodies. */
    revision: number;
    /** Identifies the built-in files that were loaded last. */
    builtInDigest: string;
  };
  media: { id: string; mediaType: string; bytes: Buffer };
  melodies: {
    id: string;
    score: JSONColumnType<Score>;
    scoreHash: GeneratedAlways<string>;
    composer: string | null;
    isBuiltIn: Generated<boolean>;
  };
  songs: {
    id: string;
    /** Null for a song of the catalog. */
    familyId: string | null;
    addedBy: string | null;
    title: string;
    reading: string | null;
    titleEn: string | null;
    aliases: Generated<string[]>;
    artist: Generated<string>;
    artistReading: string | null;
    artistEn: string | null;
    year: number | null;
    genre: Generated<Genre>;
    tags: Generated<SongTag[]>;
    /** Lower is better known. By default a song follows all the built-in ones. */
    popularityRank: Generated<number>;
    lyrics: JSONColumnType<Verse[], string | undefined>;
    melodyId: string | null;
    /** The file from which the melody was imported. */
    melodyPath: string | null;
    previewUrl: string | null;
    previewMediaId: string | null;
    artworkUrl: string | null;
    artworkMediaId: string | null;
    rights: string | null;
    isBuiltIn: Generated<boolean>;
    /** The columns, in camelCase, that an import has set. Loading the built-in files skips them. */
    importedFields: Generated<string[]>;
    /** Removed from the built-in files. The row stays, unlisted, for the albums that hold it. */
    isRetired: Generated<boolean>;
    hasPreview: GeneratedAlways<boolean>;
    /** A listed song of the catalog that is not military. */
    isSuggestible: GeneratedAlways<boolean>;
  };
}
