import type { Score } from '@anouta/melody/scores';

import { arrangePreview } from './arrange-preview';
import { countPreviewSamples, masterPreview } from './master-preview';
import { SAMPLE_RATE, synthesizeNotes } from './synthesizer';

/** Renders a score as an MP3 file. It blocks its thread throughout, so call it in a worker. */
export async function renderPreview(score: Score): Promise<Uint8Array> {
  const samples = await synthesizeNotes(arrangePreview(score), countPreviewSamples(SAMPLE_RATE));
  return masterPreview(samples, SAMPLE_RATE);
}

/** Plays a second of sound, so that the first real render runs on compiled code. */
export async function warmUpRenderer(): Promise<void> {
  const notes = [{ startSeconds: 0, durationSeconds: 1, pitch: 60 }];
  const playedNotes = arrangePreview({ notes, chords: [], barStartSeconds: [], beatsPerBar: 4 });
  await masterPreview(await synthesizeNotes(playedNotes, SAMPLE_RATE), SAMPLE_RATE);
}
