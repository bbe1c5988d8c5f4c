import { INDEXING } from '../tunables';
import { getMeanPitch, getSpanSeconds, type Contour } from './contour';

/**
 * Melodies reduced to what every singer keeps. Repeated notes become one step, and long steps are
 * compressed, since singers cut held notes and rests short.
 */
export interface Outline extends Contour {
  /** The first note of each step. */
  notes: Int32Array;
  /** First step of each melody, then the step count. */
  stepOffsets: Int32Array;
}

export type WindowType = (typeof INDEXING.windowTypes)[number];

export function isSamePitch(first: number, second: number): boolean {
  return Math.abs(first - second) < INDEXING.samePitchSemitones;
}

export function buildOutline(contour: Contour, noteOffsets: ArrayLike<number>): Outline {
  const pitches = new Float32Array(contour.pitches.length);
  const starts = new Float64Array(contour.starts.length);
  const notes = new Int32Array(contour.pitches.length);
  const stepOffsets = new Int32Array(noteOffsets.length);
  let stepCount = 0;
  for (let melody = 0; melody + 1 < noteOffsets.length; melody++) {
    const noteLimit = noteOffsets[melody + 1];
    let start = noteOffsets[melody];
    for (let end = start + 1; end <= noteLimit; end++) {
      if (end < noteLimit && isSamePitch(contour.pitches[end - 1], contour.pitches[end])) continue;
      const seconds = getSpanSeconds(contour, start, end);
      pitches[stepCount] = getMeanPitch(contour, start, end);
      starts[stepCount + 1] = starts[stepCount] + seconds / (1 + seconds / INDEXING.maxStepSeconds);
      notes[stepCount++] = start;
      start = end;
    }
    stepOffsets[melody + 1] = stepCount;
  }
  return {
    pitches: pitches.subarray(0, stepCount),
    starts: starts.subarray(0, stepCount + 1),
    notes: notes.subarray(0, stepCount),
    stepOffsets,
  };
}

/** Estimates the real duration of steps [start, end) as if they were even, so a rest adds little. */
export function getEvenSpanSeconds(outline: Outline, start: number, end: number): number {
  const seconds = getSpanSeconds(outline, start, end);
  return seconds / (1 - seconds / (end - start) / INDEXING.maxStepSeconds);
}

/** Returns the steps of `melody` at which a window of `type` may start. */
export function findWindowStarts(outline: Outline, melody: number, type: WindowType): number[] {
  const first = outline.stepOffsets[melody];
  const limit = outline.stepOffsets[melody + 1];
  const phraseEndSeconds =
    (INDEXING.phraseStepRatio * getSpanSeconds(outline, first, limit)) / (limit - first);
  const isStart = {
    any: () => true,
    // The second step too, because a hum often begins with a slide or a stray sound.
    phrase: (step: number) =>
      step <= first + 1 || getSpanSeconds(outline, step - 1, step) >= phraseEndSeconds,
    opening: (step: number) => step < first + INDEXING.openingStepCount,
  }[type.start];

  const steps: number[] = [];
  for (let step = first; step < limit; step++) {
    if (isStart(step)) steps.push(step);
  }
  return steps;
}
