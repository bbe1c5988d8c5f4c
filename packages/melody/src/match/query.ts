import { LIMITS, PITCH_LINE_FRAMES_PER_SECOND, type PitchLine } from '@anouta/core';
import type { Contour } from '../indexing/contour';
import { buildOutline, type Outline } from '../indexing/outline';
import { getSteadiedPitches, segmentPitches, type Segment } from '../notes/segment-pitches';
import { getEndSeconds } from '../score';
import { clampValue, getPrefixSums, getSaturation } from '../statistics';
import { SEGMENTATION, WEIGHTS } from '../tunables';

export interface HumOutline extends Outline {
  /** The time in the recording at which each step starts. */
  onsetSeconds: number[];
}

export interface SegmentedHum {
  segments: Segment[];
  outlines: HumOutline[];
}

/** A hum prepared for matching. Each array has one entry for each segment. */
export interface Query extends Contour {
  /** How much the segment's pitch counts, from 0 to 1. */
  weights: Float64Array;
  /** The total weight before each segment, then that of the whole hum. */
  weightSums: Float64Array;
  /** The silence after the segment. */
  gapSeconds: Float64Array;
  /** How surely that silence is a pause, from 0 to 1. */
  pauseStrengths: Float64Array;
  /** The cost if the segment continues the note of the one before. */
  splitCosts: Float64Array;
  outlines: HumOutline[];
}

export const MAX_QUERY_FRAMES = LIMITS.humSeconds * PITCH_LINE_FRAMES_PER_SECOND;

const HALF_FRAME_SECONDS = 0.5 / PITCH_LINE_FRAMES_PER_SECOND;
const FULL_FALL_SEMITONES = 2;

function buildContour(segments: Segment[]): Contour {
  const starts = [
    ...segments.map(({ startSeconds }) => startSeconds),
    Math.max(0, ...segments.map(getEndSeconds)),
  ];
  return {
    pitches: new Float32Array(segments.map(({ pitch }) => pitch)),
    starts: new Float64Array(starts),
  };
}

function buildHumOutline(segments: Segment[]): HumOutline {
  const outline = buildOutline(buildContour(segments), [0, segments.length]);
  const onsetSeconds = Array.from(outline.notes, (segment) => segments[segment].startSeconds);
  return { ...outline, onsetSeconds };
}

export function segmentHum(pitchLine: PitchLine): SegmentedHum {
  const pitches = getSteadiedPitches(pitchLine.slice(0, MAX_QUERY_FRAMES));
  const { fineSplitError, mediumSplitError, coarseSplitError } = SEGMENTATION;
  return {
    segments: segmentPitches(pitches, fineSplitError),
    outlines: [mediumSplitError, coarseSplitError].map((splitError) =>
      buildHumOutline(segmentPitches(pitches, splitError)),
    ),
  };
}

function getWeights(segments: Segment[], gapSeconds: Float64Array): Float64Array {
  const weights = new Float64Array(
    segments.map(
      ({ steadyFrameCount }) =>
        1 / (1 + (WEIGHTS.halfWeightFrames / steadyFrameCount) ** WEIGHTS.weightExponent),
    ),
  );
  return weights.map((weight, index) => {
    const slidesUp =
      gapSeconds[index] < HALF_FRAME_SECONDS && segments[index].pitch < segments[index + 1]?.pitch;
    const scoop = slidesUp ? Math.max(0, 1 - weight / weights[index + 1]) : 0;
    return weight / (1 + WEIGHTS.scoopDiscount * scoop);
  });
}

export function buildQuery({ segments, outlines }: SegmentedHum): Query {
  const { pitches, starts } = buildContour(segments);
  const gapSeconds = new Float64Array(
    segments.map((segment, index) => starts[index + 1] - getEndSeconds(segment)),
  );
  const pauseStrengths = gapSeconds.map((seconds) =>
    getSaturation(seconds, WEIGHTS.halfPauseSeconds),
  );
  const weights = getWeights(segments, gapSeconds);
  const splitCosts = weights.map((weight, index) => {
    if (index === 0) return 0;
    const gap = gapSeconds[index - 1];
    // Singers slide up into a note far more often than down.
    const fall = clampValue((pitches[index - 1] - pitches[index]) / FULL_FALL_SEMITONES, 0, 1);
    return (
      WEIGHTS.splitCost +
      (WEIGHTS.splitGapCost * gap) / (gap + WEIGHTS.halfGapSeconds) +
      WEIGHTS.splitPauseCost * pauseStrengths[index - 1] +
      WEIGHTS.splitWeightCost * Math.min(weight, weights[index - 1]) +
      WEIGHTS.splitFallCost * fall
    );
  });
  const weightSums = getPrefixSums(weights);
  return { pitches, starts, weights, weightSums, gapSeconds, pauseStrengths, splitCosts, outlines };
}
