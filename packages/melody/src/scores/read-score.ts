import { extname } from 'node:path';

import type { Score } from '../score';
import { readAbc } from './abc/read-abc';
import { buildScore } from './build-score';
import { readMidi } from './midi/read-midi';
import { readMusicXml } from './musicxml/read-musicxml';
import { readMxl } from './musicxml/read-mxl';
import { ScoreError } from './score-error';
import type { Sequence } from './sequence';

const READERS = new Map<string, (bytes: Uint8Array) => Sequence>([
  ['.mid', readMidi],
  ['.midi', readMidi],
  ['.kar', readMidi],
  ['.musicxml', readMusicXml],
  ['.xml', readMusicXml],
  ['.mxl', readMxl],
  ['.abc', readAbc],
]);

export function isScoreFile(fileName: string): boolean {
  return READERS.has(extname(fileName).toLowerCase());
}

/** Reads the format that the extension of `fileName` names. Throws `ScoreError` for a bad file. */
export function readScore(bytes: Uint8Array, fileName: string): Score {
  const extension = extname(fileName).toLowerCase();
  const readSequence = READERS.get(extension);
  if (!readSequence) {
    const supported = [...READERS.keys()].join(', ');
    throw new ScoreError(`unsupported file extension "${extension}"; expected one of ${supported}`);
  }
  return buildScore(readSequence(bytes));
}
