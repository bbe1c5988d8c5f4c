import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readScore } from '@anouta/melody/scores';
import { synthesizeHum, type HumOptions } from '../../../dev/synthesize-hum';

/** Longer than a search, so that Chromium does not loop the file during one. */
const DURATION_SECONDS = 15;

/** A WAV file of a built-in tune being hummed, for `setMicrophoneAudio`. */
export function synthesizeTuneHum(tuneId: string, options?: HumOptions) {
  const file = path.resolve(import.meta.dirname, `../../../catalog/tunes/${tuneId}.abc`);
  const { notes } = readScore(readFileSync(file), file);
  return synthesizeHum(notes, { durationSeconds: DURATION_SECONDS, ...options });
}
