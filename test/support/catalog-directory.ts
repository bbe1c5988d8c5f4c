import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

const SONG_HEADER =
  'id,year,rank,title,reading,title_en,artist,artist_reading,artist_en,genre,tune,aliases,tags';
const VERSE_HEADER = 'song,language,lyricist,lyricist_died,verse,reading';

export const SCALE_TUNE = 'X:1\nC:Traditional\nM:4/4\nL:1/4\nQ:1/4=100\nK:C\nCDEF|GABc|cBAG|FEDC|]';

export function createSongRow(id: string, { year = '1960', title = '歌', tune = '' } = {}) {
  return `${id},${year},1,${title},うた,Song,歌手,かしゅ,Singer,pop,${tune},,`;
}

/** Writes a catalog in the built-in format, which is removed after the current test. */
export function writeCatalogDirectory({
  songs = [],
  verses = [],
  tunes = {},
}: {
  songs?: string[];
  verses?: string[];
  tunes?: Record<string, string>;
}) {
  const directory = mkdtempSync(join(tmpdir(), 'anouta-catalog-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const section of ['songs', 'lyrics', 'tunes']) mkdirSync(join(directory, section));
  writeFileSync(join(directory, 'songs/hits.csv'), [SONG_HEADER, ...songs].join('\n'));
  writeFileSync(join(directory, 'lyrics/hits.csv'), [VERSE_HEADER, ...verses].join('\n'));
  for (const [id, abc] of Object.entries(tunes))
    writeFileSync(join(directory, `tunes/${id}.abc`), abc);
  return directory;
}
