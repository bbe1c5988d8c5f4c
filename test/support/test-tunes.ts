import { extractPitchLine, type Note } from '@anouta/melody';
import { createSeededRandom } from '../../dev/seeded-random';
import { synthesizeHum, type HumOptions } from '../../dev/synthesize-hum';

const SCALE = [55, 57, 59, 60, 62, 64, 65, 67, 69, 71, 72];
const NOTES_PER_PHRASE = 8;
const PHRASE_COUNT = 8;

export const TEST_SAMPLE_RATE = 8000;

/** Lays out `[pitch, seconds, restSeconds?]` entries one after another. */
export function createNotes(entries: number[][]): Note[] {
  let startSeconds = 0;
  return entries.map(([pitch, durationSeconds, restSeconds = 0]) => {
    const note = { startSeconds, durationSeconds, pitch };
    startSeconds += durationSeconds + restSeconds;
    return note;
  });
}

/** Composes phrases for `createNotes` by a random walk on a scale. Each ends in a rest. */
export function composePhrases(seed: number) {
  const random = createSeededRandom(seed);
  const chooseValue = (values: number[]) =>
    values[Math.floor(values.length * random.nextUniform())];
  let degree = 5;
  return Array.from({ length: PHRASE_COUNT }, () =>
    Array.from({ length: NOTES_PER_PHRASE }, (_, index) => {
      degree += chooseValue([-3, -2, -1, -1, 0, 1, 1, 2, 3].filter((step) => SCALE[degree + step]));
      return index === NOTES_PER_PHRASE - 1
        ? [SCALE[degree], 0.6, 0.4]
        : [SCALE[degree], chooseValue([0.25, 0.25, 0.5])];
    }),
  );
}

export function composeTune(seed: number) {
  return createNotes(composePhrases(seed).flat());
}

/** Returns `tune-0`, `tune-1` and so on, composed from those seeds. */
export function composeMelodies(count: number) {
  return Array.from({ length: count }, (_, seed) => ({
    id: `tune-${seed}`,
    notes: composeTune(seed),
  }));
}

export async function trackSynthesizedHum(notes: Note[], options?: HumOptions) {
  const clip = synthesizeHum(notes, { sampleRate: TEST_SAMPLE_RATE, ...options });
  return (await extractPitchLine(clip, 'hum')).pitchLine;
}
