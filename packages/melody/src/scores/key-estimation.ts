import type { Note } from '../score';
import { getMean, getSum } from '../statistics';
import { transposePitchClass } from './chord-symbols';

export type Mode = 'major' | 'minor';

export interface Key {
  /** Pitch class. */
  tonic: number;
  mode: Mode;
}

/** Krumhansl and Kessler's ratings of how well each semitone above the tonic fits a key. */
const KEY_PROFILES: Record<Mode, number[]> = {
  major: [6.35, 2.23, 3.48, 2.33, 4.38, 4.09, 2.52, 5.19, 2.39, 3.66, 2.29, 2.88],
  minor: [6.33, 2.68, 3.52, 5.38, 2.6, 3.53, 2.54, 4.75, 3.98, 2.69, 3.34, 3.17],
};
/** Added to the correlation of the keys whose tonic is the final note. */
const FINAL_NOTE_BONUS = 0.15;

export function estimateKey(notes: Note[]): Key {
  const finalPitchClass = notes[notes.length - 1].pitch % 12;
  let best: { key: Key; fit: number } = { key: { tonic: 0, mode: 'major' }, fit: -Infinity };
  for (let tonic = 0; tonic < 12; tonic++) {
    const degreeSeconds = new Array<number>(12).fill(0);
    for (const note of notes) {
      degreeSeconds[transposePitchClass(note.pitch, -tonic)] += note.durationSeconds;
    }
    for (const mode of ['major', 'minor'] as const) {
      const bonus = tonic === finalPitchClass ? FINAL_NOTE_BONUS : 0;
      const fit = measureCorrelation(degreeSeconds, KEY_PROFILES[mode]) + bonus;
      if (fit > best.fit) best = { key: { tonic, mode }, fit };
    }
  }
  return best.key;
}

function measureCorrelation(first: number[], second: number[]): number {
  const [x, y] = [first, second].map((values) => values.map((value) => value - getMean(values)));
  return getSum(x.map((value, index) => value * y[index])) / (Math.hypot(...x) * Math.hypot(...y));
}
