import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readScore } from '@anouta/melody/scores';
import { BUILT_IN_DIRECTORY } from '@anouta/server/catalog/built-in/catalog-files';
import { encodeWav } from '../../dev/encode-wav';
import { synthesizeHum, type HumOptions } from '../../dev/synthesize-hum';

const SAMPLE_RATE = 8000;

/** Composed for the tests, with leaps that no tune of the catalog has. */
export const UNKNOWN_TUNE_ABC = `X:1
C:Traditional
M:4/4
L:1/8
Q:1/4=112
K:C
C2 A^F D3 _B | G^C E2 c2 ^G2 | ^DB F3 A D2 | ^F2 cE _B3 ^C |
G2 ^DA C2 ^G2 | EB ^F2 D3 A | F^C _B2 G2 ^D2 | A2 E2 C4 |]`;

export const UNKNOWN_TUNE = readScore(Buffer.from(UNKNOWN_TUNE_ABC), 'unknown.abc');

export function createTuneClip(tuneId: string, options?: HumOptions) {
  const path = join(BUILT_IN_DIRECTORY, 'tunes', `${tuneId}.abc`);
  return synthesizeHum(readScore(readFileSync(path), path).notes, {
    sampleRate: SAMPLE_RATE,
    ...options,
  });
}

export function createUnknownTuneClip(options?: HumOptions) {
  return synthesizeHum(UNKNOWN_TUNE.notes, { sampleRate: SAMPLE_RATE, ...options });
}

export function createSilentClip(durationSeconds = 10) {
  return encodeWav([new Float32Array(durationSeconds * SAMPLE_RATE)], SAMPLE_RATE);
}
