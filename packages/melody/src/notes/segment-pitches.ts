import { PITCH_LINE_FRAMES_PER_SECOND, type PitchLine } from '@anouta/core';
import { findVoicedRuns } from '../pitch/voiced-runs';
import type { Note } from '../score';
import { getPrefixSums, getSaturation } from '../statistics';
import { SEGMENTATION } from '../tunables';
import { removeTremor } from './remove-tremor';

/** A stretch of one fractional pitch. A sung note is one segment, or several if it slides. */
export interface Segment extends Note {
  /** Frame count, with each frame weighted by how steady its pitch is. */
  steadyFrameCount: number;
}

/** Returns each frame's pitch in semitones, without tremor, or 0 where it is unvoiced. */
export function getSteadiedPitches(pitchLine: PitchLine): number[] {
  return removeTremor(pitchLine.map((cents) => cents / 100));
}

/** Returns each frame's weight: 1 where the pitch is level, and towards 0 in a slide. */
function getSteadiness(run: number[]): number[] {
  const { halfSteadySemitones } = SEGMENTATION;
  return run.map((pitch, frame) => {
    const before = frame > 0 ? Math.abs(pitch - run[frame - 1]) : halfSteadySemitones;
    const after = frame + 1 < run.length ? Math.abs(pitch - run[frame + 1]) : halfSteadySemitones;
    return 1 - getSaturation((before + after) / 2, halfSteadySemitones);
  });
}

/** Finds the partition with the least weighted squared error plus `splitError` for each part. */
function segmentRun(run: number[], firstFrame: number, splitError: number): Segment[] {
  const steadiness = getSteadiness(run);
  const [weights, sums, squareSums] = [0, 1, 2].map((power) =>
    getPrefixSums(run.map((pitch, frame) => steadiness[frame] * pitch ** power)),
  );
  const errors = new Float64Array(run.length + 1).fill(Infinity, 1);
  const partStarts = new Int32Array(run.length + 1);
  for (let end = 1; end <= run.length; end++) {
    for (let start = 0; start < end; start++) {
      const weight = weights[end] - weights[start];
      if (weight < SEGMENTATION.minSteadyFrames) break;
      const sum = sums[end] - sums[start];
      const error =
        errors[start] + squareSums[end] - squareSums[start] - (sum * sum) / weight + splitError;
      if (error < errors[end]) {
        errors[end] = error;
        partStarts[end] = start;
      }
    }
  }
  if (errors[run.length] === Infinity) return [];

  const segments: Segment[] = [];
  for (let end = run.length; end > 0; end = partStarts[end]) {
    const start = partStarts[end];
    const steadyFrameCount = weights[end] - weights[start];
    segments.unshift({
      startSeconds: (firstFrame + start) / PITCH_LINE_FRAMES_PER_SECOND,
      durationSeconds: (end - start) / PITCH_LINE_FRAMES_PER_SECOND,
      pitch: (sums[end] - sums[start]) / steadyFrameCount,
      steadyFrameCount,
    });
  }
  return segments;
}

/** Splits per-frame pitches into segments. A larger `splitError` gives fewer of them. */
export function segmentPitches(pitches: number[], splitError: number): Segment[] {
  return findVoicedRuns(pitches).flatMap(({ start, end }) =>
    segmentRun(pitches.slice(start, end), start, splitError),
  );
}
