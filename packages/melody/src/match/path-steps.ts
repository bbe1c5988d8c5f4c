import { getSpanSeconds } from '../indexing/contour';
import { clampValue } from '../statistics';
import { ALIGNMENT, WEIGHTS } from '../tunables';
import { getMergeCost, getPitchCost, getTimingCost, getTimingError } from './costs';
import { NO_CELL, type PathGrid } from './path-grid';
import type { Placement } from './placement';
import type { Query } from './query';

/** One alignment in progress. The grid's columns are notes `minNote` to `maxNote` of the index. */
export interface PathSearch {
  grid: PathGrid;
  query: Query;
  placement: Placement;
  minNote: number;
  maxNote: number;
}

const MAX_TEMPO_ERROR = 0.25;
/** A step stops growing once one side is this many times as long as the other. */
const MAX_DURATION_RATIO = 1.5;

function limitKeyError(error: number): number {
  return clampValue(error, -WEIGHTS.maxKeyErrorSemitones, WEIGHTS.maxKeyErrorSemitones);
}

/** A clear note an octave off moves the key: singers change octave when a tune leaves their range. */
function getOctaveShift(error: number, weight: number): number {
  const isOctave = Math.abs(Math.abs(error) - 12) < WEIGHTS.maxKeyErrorSemitones;
  return isOctave && weight >= ALIGNMENT.minOctaveShiftWeight ? 12 * Math.sign(error) : 0;
}

/** Adds the timing cost of a step, and lets the path's key, tempo and lag follow the singer. */
function finishStep(
  { grid, query, minNote }: PathSearch,
  fromCell: number,
  endSegment: number,
  endNote: number,
  cost: number,
  keyShift: number,
  sungSeconds: number,
  expectedSeconds: number,
): void {
  if (cost > grid.costLimits[endSegment]) return;
  let excessSeconds = sungSeconds - expectedSeconds + grid.lagSeconds[fromCell];
  // The end of the recording cuts the last note short.
  if (excessSeconds < 0 && endSegment === query.pitches.length) excessSeconds = 0;
  const error = getTimingError(excessSeconds, sungSeconds, expectedSeconds);
  const pauseStrength = query.pauseStrengths[endSegment - 1];
  const cell = grid.offerPath(
    endSegment,
    endNote - minNote,
    cost + getTimingCost(error, pauseStrength),
    fromCell,
  );
  if (cell === NO_CELL) return;

  const continuity = 1 - pauseStrength;
  grid.setSingerState(
    cell,
    grid.keyOffsets[fromCell] + keyShift,
    grid.timeScales[fromCell] *
      (1 + WEIGHTS.tempoGain * continuity * clampValue(error, -MAX_TEMPO_ERROR, MAX_TEMPO_ERROR)),
    WEIGHTS.lagGain *
      continuity *
      clampValue(excessSeconds, -WEIGHTS.maxLagSeconds, WEIGHTS.maxLagSeconds),
  );
}

/** Extends the path at `cell` by singing `note` as one or more segments from `segment` on. */
export function extendByOneNote(
  search: PathSearch,
  cell: number,
  segment: number,
  note: number,
): void {
  const { grid, query } = search;
  const { index, intervalScale } = search.placement;
  const expectedPitch = intervalScale * index.pitches[note] + grid.keyOffsets[cell];
  const expectedSeconds = getSpanSeconds(index, note, note + 1) * grid.timeScales[cell];
  let cost = grid.costs[cell];
  let errorSum = 0;
  let weightSum = 0;
  for (let last = segment; last < query.pitches.length; last++) {
    const error = query.pitches[last] - expectedPitch;
    cost +=
      query.weights[last] * getPitchCost(error) + (last > segment ? query.splitCosts[last] : 0);
    if (cost > grid.costLimits[last + 1]) return;
    errorSum += query.weights[last] * limitKeyError(error);
    weightSum += query.weights[last];
    const keyShift =
      (WEIGHTS.keyGain * errorSum) / Math.max(1, weightSum) +
      getOctaveShift(error, query.weights[last]);
    const sungSeconds = query.starts[last + 1] - query.starts[segment];
    finishStep(search, cell, last + 1, note + 1, cost, keyShift, sungSeconds, expectedSeconds);
    if (sungSeconds > MAX_DURATION_RATIO * expectedSeconds) return;
  }
}

/** Extends the path at `cell` by singing two or more notes from `note` on as `segment` alone. */
export function extendByMergedNotes(
  search: PathSearch,
  cell: number,
  segment: number,
  note: number,
): void {
  const { grid, query, placement } = search;
  const { pitches, starts } = placement.index;
  const timeScale = grid.timeScales[cell];
  const sungSeconds = query.starts[segment + 1] - query.starts[segment];
  let baseCost = grid.costs[cell];
  let expectedSeconds = 0;
  let pitchCostSum = 0;
  let errorSum = 0;
  for (
    let last = note;
    last < search.maxNote && expectedSeconds < MAX_DURATION_RATIO * sungSeconds;
    last++
  ) {
    const seconds = (starts[last + 1] - starts[last]) * timeScale;
    const error =
      query.pitches[segment] - placement.intervalScale * pitches[last] - grid.keyOffsets[cell];
    expectedSeconds += seconds;
    pitchCostSum += seconds * getPitchCost(error);
    errorSum += seconds * limitKeyError(error);
    if (last === note) continue;
    baseCost += getMergeCost(placement, last, timeScale);
    if (baseCost > grid.costLimits[segment + 1]) return;
    const weightPerSecond = query.weights[segment] / expectedSeconds;
    const cost = baseCost + weightPerSecond * pitchCostSum;
    finishStep(
      search,
      cell,
      segment + 1,
      last + 1,
      cost,
      WEIGHTS.keyGain * weightPerSecond * errorSum,
      sungSeconds,
      expectedSeconds,
    );
  }
}
