import type { Note } from '../score';
import { clampValue, getMean, getQuantile, getSum } from '../statistics';

export interface TuneCandidate {
  name: string;
  /** Every note of the part, sorted by start time. */
  notes: Note[];
  topLine: Note[];
  syllableCount: number;
}

const TUNE_NAME = /melod|vocal|voice|\bvox\b|\bsing|soprano|メロディ|ボーカル|旋律|歌/i;
const BACKING_NAME = /back|harmon|counter|sub|bass|chord|accomp|伴奏/i;
/** A longer wait for the next note counts as a rest of the part. */
const MAX_ONSET_GAP_SECONDS = 2;

/** Each feature runs from 0 to 1, where 1 is typical of a sung tune. */
const FEATURE_WEIGHTS = {
  monophony: 2,
  coverage: 3,
  register: 3,
  height: 0.6,
  narrowRange: 1.5,
  stepwiseMotion: 2,
  noteRate: 2,
  pitchVariety: 2,
  rhythmicVariety: 1,
  lyrics: 4,
  name: 2,
};

type Features = Record<keyof typeof FEATURE_WEIGHTS, number>;

/** Rates how much a part behaves like a sung tune. Ratings compare within one piece only. */
export function rateTuneLikeness(candidate: TuneCandidate, pieceSeconds: number): number {
  if (candidate.topLine.length < 2) return 0;
  const features = measureFeatures(candidate, pieceSeconds);
  const featureNames = Object.keys(FEATURE_WEIGHTS) as (keyof Features)[];
  return getSum(featureNames.map((name) => FEATURE_WEIGHTS[name] * features[name]));
}

function measureFeatures(candidate: TuneCandidate, pieceSeconds: number): Features {
  const { name, notes, topLine, syllableCount } = candidate;
  const pitches = topLine.map((note) => note.pitch);
  const meanPitch = getMean(pitches);
  const intervals = listDifferences(pitches).filter((interval) => interval !== 0);
  const onsetGaps = listDifferences(topLine.map((note) => note.startSeconds));
  const activeSeconds = getSum(onsetGaps.map((gap) => Math.min(gap, MAX_ONSET_GAP_SECONDS)));
  const notesPerSecond = onsetGaps.length / activeSeconds;
  const stepShare = measureShare(intervals, (interval) => Math.abs(interval) <= 2);
  const rhythmChangeShare = measureShare(
    listDifferences(onsetGaps.map(Math.log2)),
    (change) => Math.abs(change) > 0.4,
  );
  return {
    monophony: mapToUnitRange(topLine.length / notes.length, 0.35, 0.95),
    coverage: mapToUnitRange(activeSeconds / pieceSeconds, 0.1, 0.65),
    register: Math.min(mapToUnitRange(meanPitch, 45, 57), mapToUnitRange(meanPitch, 94, 80)),
    height: mapToUnitRange(meanPitch, 52, 80),
    narrowRange: mapToUnitRange(getQuantile(pitches, 0.95) - getQuantile(pitches, 0.05), 27, 16),
    stepwiseMotion: mapToUnitRange(stepShare, 0.1, 0.5),
    noteRate: Math.min(
      mapToUnitRange(notesPerSecond, 0.5, 1.3),
      mapToUnitRange(notesPerSecond, 8, 4),
    ),
    pitchVariety: mapToUnitRange(new Set(pitches).size, 1, 6),
    rhythmicVariety: mapToUnitRange(rhythmChangeShare, 0, 0.3),
    lyrics: mapToUnitRange(syllableCount / topLine.length, 0.3, 0.9),
    name: TUNE_NAME.test(name) && !BACKING_NAME.test(name) ? 1 : 0,
  };
}

/** Maps `zeroAt` to 0 and `oneAt` to 1, clamping outside that range. */
function mapToUnitRange(value: number, zeroAt: number, oneAt: number): number {
  return clampValue((value - zeroAt) / (oneAt - zeroAt), 0, 1);
}

function listDifferences(values: number[]): number[] {
  return values.slice(1).map((value, index) => value - values[index]);
}

function measureShare(values: number[], predicate: (value: number) => boolean): number {
  return values.filter(predicate).length / Math.max(1, values.length);
}
