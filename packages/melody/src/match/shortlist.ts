import { findFloorIndex, getMeanPitch, getSpanSeconds } from '../indexing/contour';
import { findNeighbours } from '../indexing/kd-tree';
import type { MelodyIndex } from '../indexing/melody-index';
import {
  findWindowStarts,
  getEvenSpanSeconds,
  type Outline,
  type WindowType,
} from '../indexing/outline';
import { writeShapeVector } from '../indexing/shape-vector';
import { INDEXING, SHORTLIST } from '../tunables';
import { getTempoDeviation } from './costs';
import type { Placement } from './placement';
import type { HumOutline } from './query';

interface StepRange {
  start: number;
  end: number;
}

/** A window of the hum that resembles a window of the index. */
interface WindowHit {
  hum: HumOutline;
  sung: StepRange;
  written: StepRange;
  vote: number;
}

interface Bucket {
  melody: number;
  voteSum: number;
  bestHit: WindowHit;
}

/** The hum's steps are uncertain, so each start is tried with a range of lengths. */
function listWindows(hum: Outline, type: WindowType): StepRange[] {
  const windows: StepRange[] = [];
  for (const start of findWindowStarts(hum, 0, type)) {
    const minEnd = start + Math.round(type.stepCount * SHORTLIST.minStepRatio);
    const maxEnd = Math.min(hum.pitches.length, start + type.stepCount * SHORTLIST.maxStepRatio);
    for (let end = minEnd; end <= maxEnd; end++) windows.push({ start, end });
  }
  return windows;
}

function findHits(hum: HumOutline, index: MelodyIndex, effort: number): WindowHit[] {
  const vector = new Int8Array(INDEXING.dimensionCount);
  const hits: WindowHit[] = [];
  INDEXING.windowTypes.forEach((type, typeIndex) => {
    const windows = listWindows(hum, type);
    const neighbourCount = 1 + Math.ceil((effort * SHORTLIST.neighboursPerTree) / windows.length);
    const maxComparisons = (effort * SHORTLIST.comparisonsPerTree) / windows.length;
    for (const sung of windows) {
      writeShapeVector(hum, sung.start, sung.end, vector);
      const neighbours = findNeighbours(
        index.windowTrees[typeIndex],
        vector,
        neighbourCount,
        maxComparisons,
      );
      for (const { label, squaredDistance } of neighbours) {
        const written = { start: label, end: label + type.stepCount };
        // Measured against the farthest neighbour, so that a common shape earns little.
        const closeness = Math.log(
          (neighbours[0].squaredDistance + SHORTLIST.distanceFloor) /
            (squaredDistance + SHORTLIST.distanceFloor),
        );
        const tempoDeviation = getTempoDeviation(getTimeScale(hum, sung, index.outline, written));
        const tempoFactor = 1 - SHORTLIST.offTempoVoteLoss * tempoDeviation;
        hits.push({
          hum,
          sung,
          written,
          vote: (SHORTLIST.baseVote + closeness) * Math.sqrt(type.stepCount) * tempoFactor,
        });
      }
    }
  });
  return hits;
}

function getTimeScale(
  hum: Outline,
  sung: StepRange,
  melodies: Outline,
  written: StepRange,
): number {
  return (
    getEvenSpanSeconds(hum, sung.start, sung.end) /
    getEvenSpanSeconds(melodies, written.start, written.end)
  );
}

/** Adds up the votes of hits that put the middle of the hum at the same place in a melody. */
function countVotes(melodies: Outline, hits: WindowHit[]): Bucket[] {
  const { starts, stepOffsets } = melodies;
  const buckets = new Map<number, Bucket>();
  for (const hit of hits) {
    const { hum, sung, written } = hit;
    const humSeconds = getSpanSeconds(hum, 0, hum.pitches.length);
    const melody = findFloorIndex(stepOffsets, written.start, 0, stepOffsets.length);
    const firstStep = stepOffsets[melody];
    const rate =
      getSpanSeconds(melodies, written.start, written.end) /
      getSpanSeconds(hum, sung.start, sung.end);
    const startSeconds = starts[written.start] - hum.starts[sung.start] * rate;
    const isOpening =
      Math.abs(startSeconds - starts[firstStep]) < SHORTLIST.openingToleranceSeconds;
    const middleStep = findFloorIndex(
      starts,
      startSeconds + (humSeconds / 2) * rate,
      firstStep,
      stepOffsets[melody + 1],
    );
    const key = middleStep - ((middleStep - firstStep) % SHORTLIST.bucketSteps);

    const bucket = buckets.get(key) ?? { melody, voteSum: 0, bestHit: hit };
    bucket.voteSum += isOpening ? hit.vote * SHORTLIST.openingVoteFactor : hit.vote;
    if (hit.vote > bucket.bestHit.vote) bucket.bestHit = hit;
    buckets.set(key, bucket);
  }
  return [...buckets.values()];
}

/** Returns the placements of the hum that are worth aligning, with the most votes first. */
export function shortlistPlacements(hums: HumOutline[], index: MelodyIndex): Placement[] {
  const { outline } = index;
  const effort = Math.max(
    SHORTLIST.minEffort,
    Math.sqrt(index.pitches.length / SHORTLIST.referenceNoteCount),
  );
  const hits = hums.flatMap((hum) => findHits(hum, index, effort / hums.length));
  return countVotes(outline, hits)
    .sort((a, b) => b.voteSum - a.voteSum)
    .slice(0, effort * SHORTLIST.placementCount)
    .map(({ melody, bestHit: { hum, sung, written } }) => ({
      index,
      melody,
      anchorNote: outline.notes[written.start],
      anchorSeconds: hum.onsetSeconds[sung.start],
      timeScale: getTimeScale(hum, sung, outline, written),
      intervalScale: 1,
      keyOffset:
        getMeanPitch(hum, sung.start, sung.end) - getMeanPitch(outline, written.start, written.end),
    }));
}
