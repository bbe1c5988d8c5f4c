import { createHash } from 'node:crypto';
import { decodeClip } from '@anouta/melody';
import { createTuneOutline, readScore, SCORE_LIMITS } from '@anouta/melody/scores';
import { filetypemime } from 'magic-bytes.js';
import type { Database } from '../database/connection';
import { hasMedia, insertMedia, PREVIEW_MEDIA_TYPE } from '../previews/media-queries';
import { cutRecording } from '../previews/rendering/cut-recording';
import { ImportError } from './import-error';
import { IMPORT_LIMITS } from './import-limits';
import type { OutlinesByMelodyId } from './import-model';
import { insertMelody } from './import-queries';
import { readInputFile } from './read-input-file';

/**
 * Assets are written as they are read, so that memory does not grow with their size. Those that no
 * song takes are deleted before the transaction commits.
 */
export interface AssetStore {
  transaction: Database;
  outlines: OutlinesByMelodyId;
}

/** Formats that both phones display. SVG is left out, since it can hold scripts. */
const ARTWORK_MEDIA_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const CONTENT_ID_LENGTH = 20;

export function createContentId(content: string | Buffer): string {
  return `import-${createHash('sha256').update(content).digest('hex').slice(0, CONTENT_ID_LENGTH)}`;
}

/** Returns the id of the melody. */
export async function storeMelody(
  { transaction, outlines }: AssetStore,
  path: string,
): Promise<string> {
  const score = readScore(await readInputFile(path, SCORE_LIMITS.maxMusicXmlBytes), path);
  const scoreJson = JSON.stringify(score);
  const id = createContentId(scoreJson);
  await insertMelody(transaction, id, scoreJson);
  outlines.set(id, createTuneOutline(score.notes));
  return id;
}

/** Returns the id of the media. */
export async function storeRecording({ transaction }: AssetStore, path: string): Promise<string> {
  const { maxAudioBytes, minAudioSeconds: minSeconds, maxAudioSeconds: maxSeconds } = IMPORT_LIMITS;
  const file = await readInputFile(path, maxAudioBytes);
  const id = `${createContentId(file)}-preview`;
  if (await hasMedia(transaction, id)) return id;
  const preview = await cutRecording(await decodeClip(file, { minSeconds, maxSeconds }));
  await insertMedia(transaction, id, {
    bytes: Buffer.from(preview),
    mediaType: PREVIEW_MEDIA_TYPE,
  });
  return id;
}

/** Returns the id of the media. */
export async function storeArtwork({ transaction }: AssetStore, path: string): Promise<string> {
  const bytes = await readInputFile(path, IMPORT_LIMITS.maxArtworkBytes);
  const mediaType = filetypemime(bytes).find((type) => ARTWORK_MEDIA_TYPES.includes(type));
  if (!mediaType) throw new ImportError('the file is not a JPEG, PNG or WebP image');
  const id = `${createContentId(bytes)}-artwork`;
  await insertMedia(transaction, id, { bytes, mediaType });
  return id;
}
