import type { Chord, Score } from '../score';
import { type Beat, listBeats } from './beats';
import { estimateKey, type Mode } from './key-estimation';

interface Triad {
  /** Root first. */
  pitchClasses: number[];
  /** Per beat; the less usual a chord, the better the tune must fit it. */
  cost: number;
}

/** The chords of C major and C minor, tonic first. */
const TRIADS: Record<Mode, Triad[]> = {
  major: [
    { pitchClasses: [0, 4, 7], cost: 0 },
    { pitchClasses: [7, 11, 2], cost: 0.05 },
    { pitchClasses: [5, 9, 0], cost: 0.12 },
    { pitchClasses: [9, 0, 4], cost: 0.3 },
    { pitchClasses: [2, 5, 9], cost: 0.35 },
    { pitchClasses: [2, 6, 9], cost: 0.5 },
    { pitchClasses: [4, 8, 11], cost: 0.5 },
  ],
  minor: [
    { pitchClasses: [0, 3, 7], cost: 0 },
    { pitchClasses: [7, 11, 2], cost: 0.08 },
    { pitchClasses: [5, 8, 0], cost: 0.1 },
    { pitchClasses: [3, 7, 10], cost: 0.3 },
    { pitchClasses: [10, 2, 5], cost: 0.3 },
    { pitchClasses: [8, 0, 3], cost: 0.35 },
  ],
};

/** Chords change most readily, and the tune's notes count most, on strong beats. */
const DOWNBEAT = { changeCost: 0.1, weight: 1.4 };
const MID_BAR_BEAT = { changeCost: 0.55, weight: 1 };
const WEAK_BEAT = { changeCost: 1.4, weight: 0.7 };
/** For a note of the tune that lies a semitone from a chord tone. */
const CLASH_COST = 0.35;

/** Fits plain triads to a tune, one for each beat, by the Viterbi algorithm. */
export function fitHarmony({ notes, barStartSeconds, beatsPerBar }: Score): Chord[] {
  const { tonic, mode } = estimateKey(notes);
  const triads = TRIADS[mode].map(({ pitchClasses, cost }) => ({
    pitchClasses: pitchClasses.map((pitchClass) => (pitchClass + tonic) % 12),
    cost,
  }));
  const beats = listBeats(notes, barStartSeconds, beatsPerBar);

  let pathCosts = triads.map((_, index): number => (index === 0 ? 0 : Infinity));
  const predecessors = beats.map((beat) => {
    const { changeCost, weight } = getBeatStrength(beat.indexInBar, beatsPerBar);
    const bestIndex = findMinIndex(pathCosts);
    const costAfterChange = pathCosts[bestIndex] + changeCost;
    const indexes = pathCosts.map((cost, index) => (cost <= costAfterChange ? index : bestIndex));
    pathCosts = triads.map(
      (triad, index) =>
        Math.min(pathCosts[index], costAfterChange) + triad.cost - weight * rateFit(triad, beat),
    );
    return indexes;
  });

  const chords = new Array<Chord>(beats.length);
  let triadIndex = findMinIndex(pathCosts);
  for (let index = beats.length - 1; index >= 0; index--) {
    const { startSeconds, durationSeconds } = beats[index];
    chords[index] = {
      startSeconds,
      durationSeconds,
      pitchClasses: triads[triadIndex].pitchClasses,
    };
    triadIndex = predecessors[index][triadIndex];
  }
  return chords;
}

function getBeatStrength(indexInBar: number, beatsPerBar: number): typeof DOWNBEAT {
  if (indexInBar === 0) return DOWNBEAT;
  return indexInBar * 2 === beatsPerBar ? MID_BAR_BEAT : WEAK_BEAT;
}

function rateFit({ pitchClasses }: Triad, beat: Beat): number {
  let fitSeconds = 0;
  for (const [pitchClass, seconds] of beat.pitchClassSeconds.entries()) {
    const isClash = [1, 11].some((step) => pitchClasses.includes((pitchClass + step) % 12));
    if (pitchClasses.includes(pitchClass)) fitSeconds += seconds;
    else if (isClash) fitSeconds -= CLASH_COST * seconds;
  }
  return fitSeconds / beat.durationSeconds;
}

function findMinIndex(values: number[]): number {
  return values.indexOf(Math.min(...values));
}
