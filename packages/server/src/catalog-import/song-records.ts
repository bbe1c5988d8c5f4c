import { type Language, LANGUAGES } from '@anouta/core';
import type { Selectable, Updateable } from 'kysely';
import { foldText } from '../catalog/fold-text';
import type { CatalogTables, Verse } from '../catalog/tables';
import { type CatalogSong, isUrl, LYRICS_FIELDS, type SongFields } from './import-model';

export type SongRecord = Selectable<CatalogTables['songs']>;
export type SongColumns = Updateable<CatalogTables['songs']>;

export function convertToCatalogSong(record: SongRecord): CatalogSong {
  const { id, isBuiltIn, melodyId, lyrics } = record;
  return {
    id,
    isBuiltIn,
    melodyPath: record.melodyPath ?? undefined,
    otherTitles: [record.titleEn, ...record.aliases].filter((title) => title !== null),
    otherArtistNames: [record.artistReading, record.artistEn].filter((name) => name !== null),
    fields: {
      title: record.title,
      reading: record.reading ?? undefined,
      artist: record.artist || undefined,
      year: record.year ?? undefined,
      genre:
        record.genre === 'other' && !record.importedFields.includes('genre')
          ? undefined
          : record.genre,
      japaneseLyrics: findVerse(lyrics, 'ja')?.lines.join('\n'),
      englishLyrics: findVerse(lyrics, 'en')?.lines.join('\n'),
      melodyId: melodyId ?? undefined,
      preview: record.previewUrl ?? record.previewMediaId ?? undefined,
      artwork: record.artworkUrl ?? record.artworkMediaId ?? undefined,
      rights: record.rights ?? undefined,
    },
  };
}

/** Returns the columns that `changes` set in `record`, which is absent for a new song. */
export function convertToColumns(changes: Partial<SongFields>, record?: SongRecord): SongColumns {
  const { japaneseLyrics, englishLyrics, preview, artwork, ...plainChanges } = changes;
  const columns: SongColumns = plainChanges;
  if (preview) [columns.previewUrl, columns.previewMediaId] = splitReference(preview);
  if (artwork) [columns.artworkUrl, columns.artworkMediaId] = splitReference(artwork);
  if (japaneseLyrics || englishLyrics)
    columns.lyrics = JSON.stringify(mergeVerses(record?.lyrics ?? [], changes));
  const importedFields = [...new Set([...(record?.importedFields ?? []), ...Object.keys(columns)])];
  return { ...columns, importedFields, isRetired: false };
}

function splitReference(reference: string): [url: string | null, mediaId: string | null] {
  return isUrl(reference) ? [reference, null] : [null, reference];
}

function findVerse(verses: Verse[], language: Language): Verse | undefined {
  return verses.find((verse) => verse.language === language);
}

function mergeVerses(verses: Verse[], changes: Partial<SongFields>): Verse[] {
  return LANGUAGES.flatMap((language) => {
    const verse = findVerse(verses, language);
    const lines = changes[LYRICS_FIELDS[language]]?.split('\n');
    if (!lines) return verse ?? [];
    // Lyrics that continue the stored verse keep its lyricist and readings.
    const continuesVerse = verse?.lines.every(
      (line, index) => foldText(line) === foldText(lines[index] ?? ''),
    );
    return { language, lyricist: null, ...(continuesVerse && verse), lines };
  });
}
