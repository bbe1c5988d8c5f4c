import { resolve } from 'node:path';
import { ClipError } from '@anouta/melody';
import { ScoreError } from '@anouta/melody/scores';
import { ImportError } from './import-error';
import { type ImportRow, isUrl, LYRICS_FIELDS, type SongFields } from './import-model';
import type { CsvRow } from './read-csv';
import { parseRow } from './row-schema';
import {
  type AssetStore,
  createContentId,
  storeArtwork,
  storeMelody,
  storeRecording,
} from './store-assets';

const STORE_FUNCTIONS = { melody: storeMelody, preview: storeRecording, artwork: storeArtwork };
const JAPANESE_CHARACTER = /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u;

/** Validates a row and stores its files, whose paths are relative to `baseDirectory`. */
export async function loadRow(
  csvRow: CsvRow,
  baseDirectory: string,
  store: AssetStore,
): Promise<ImportRow> {
  const { id, lyrics, melody, preview, artwork, ...plainFields } = parseRow(csvRow);

  async function loadAsset(
    column: keyof typeof STORE_FUNCTIONS,
    reference?: string,
  ): Promise<string | undefined> {
    if (!reference) return undefined;
    try {
      if (!isUrl(reference))
        return await STORE_FUNCTIONS[column](store, resolvePath(baseDirectory, reference));
      if (column === 'melody') throw new ImportError('a melody must be a file, not a URL');
      return normalizeUrl(reference);
    } catch (cause) {
      const isInputError =
        cause instanceof ImportError || cause instanceof ScoreError || cause instanceof ClipError;
      throw isInputError
        ? new ImportError(`${column} "${reference}": ${cause.message}`, { cause })
        : cause;
    }
  }

  const { title, artist, year } = plainFields;
  const melodyPath = melody && resolvePath(baseDirectory, melody);
  return {
    line: csvRow.line,
    id,
    derivedId: createContentId(JSON.stringify([title, artist, year, melodyPath])),
    melodyPath,
    fields: {
      ...plainFields,
      ...(lyrics && parseLyrics(lyrics)),
      melodyId: await loadAsset('melody', melody),
      preview: await loadAsset('preview', preview),
      artwork: await loadAsset('artwork', artwork),
    },
  };
}

/** A list made on Windows separates directories with backslashes. */
function resolvePath(baseDirectory: string, path: string): string {
  return resolve(baseDirectory, path.replaceAll('\\', '/'));
}

function normalizeUrl(url: string): string {
  if (!/^https?:/i.test(url) || !URL.canParse(url))
    throw new ImportError('not a valid http or https URL');
  return new URL(url).href;
}

function parseLyrics(text: string): Partial<SongFields> {
  const lines = text
    .split(/\n| \/ /)
    .map((line) => line.trim())
    .filter(Boolean);
  return { [LYRICS_FIELDS[JAPANESE_CHARACTER.test(text) ? 'ja' : 'en']]: lines.join('\n') };
}
