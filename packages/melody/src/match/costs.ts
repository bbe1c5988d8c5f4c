import type { MelodyIndex } from '../indexing/melody-index';
import { isSamePitch } from '../indexing/outline';
import { getSaturation } from '../statistics';
import { ALIGNMENT, WEIGHTS } from '../tunables';
import type { Placement } from './placement';

const MAX_PITCH_ERROR_SEMITONES = 6;
const MAX_MERGED_SECONDS = 0.4;
const NOTES_PER_LINE = 20;

/** Returns the cost, for each unit of weight, of singing `error` semitones off. */
export function getPitchCost(error: number): number {
  let distance = Math.abs(error);
  if (distance > MAX_PITCH_ERROR_SEMITONES) {
    distance = Math.min(
      MAX_PITCH_ERROR_SEMITONES,
      Math.abs(distance - 12) + WEIGHTS.octaveErrorSemitones,
    );
  }
  return (
    WEIGHTS.wrongPitchCost * getSaturation(distance, WEIGHTS.halfWrongSemitones) +
    WEIGHTS.costPerSemitone * distance
  );
}

/** Returns `excessSeconds` relative to the durations: about half the log of their ratio. */
export function getTimingError(
  excessSeconds: number,
  sungSeconds: number,
  expectedSeconds: number,
): number {
  const floor = WEIGHTS.timingFloorSeconds;
  return excessSeconds / (2 * Math.sqrt((sungSeconds + floor) * (expectedSeconds + floor)));
}

export function getTimingCost(error: number, pauseStrength: number): number {
  const pauseFactor = error < 0 ? WEIGHTS.shortPauseFactor : WEIGHTS.longPauseFactor;
  const cost = (WEIGHTS.timingCost * error * error) / (Math.abs(error) + WEIGHTS.timingTolerance);
  return cost * (1 + pauseStrength * (pauseFactor - 1));
}

/** Returns the cost of hearing no onset between `note` and the note before it. */
export function getMergeCost(
  { index, melody }: Placement,
  note: number,
  timeScale: number,
): number {
  const { pitches, starts } = index;
  const shorterSeconds =
    timeScale * Math.min(starts[note] - starts[note - 1], starts[note + 1] - starts[note]);
  const cost =
    (isSamePitch(pitches[note - 1], pitches[note])
      ? WEIGHTS.mergeRepeatCost
      : WEIGHTS.mergeChangeCost) +
    WEIGHTS.mergeCostPerSecond * Math.min(shorterSeconds, MAX_MERGED_SECONDS);
  return index.takeFlags[melody] ? cost * WEIGHTS.takeMergeFactor : cost;
}

/** Returns the cost of starting at `note`. It also offsets a long melody's many chances to match. */
export function getStartCost(index: MelodyIndex, melody: number, note: number): number {
  const position = note - index.noteOffsets[melody];
  if (position === 0) return 0;
  return (
    ALIGNMENT.laterStartCost +
    ALIGNMENT.midPhraseCost * (1 - index.phraseStrengths[note]) +
    ALIGNMENT.lateStartCost * Math.log(1 + position / NOTES_PER_LINE)
  );
}

/** Rises from 0 at the written tempo towards 1, so that no tempo is ruled out. */
export function getTempoDeviation(timeScale: number): number {
  const halfDoublings = timeScale > 1 ? ALIGNMENT.slowTempoDoublings : ALIGNMENT.fastTempoDoublings;
  return getSaturation(Math.log2(timeScale), halfDoublings);
}

/** Returns the part of an alignment's cost that does not depend on its path. */
export function getPlacementCost({ index, melody, timeScale, intervalScale }: Placement): number {
  return (
    ALIGNMENT.offTempoCost * getTempoDeviation(timeScale) +
    WEIGHTS.intervalScaleCost * Math.abs(intervalScale - 1) +
    (index.takeFlags[melody] ? 0 : ALIGNMENT.scoreCost)
  );
}
