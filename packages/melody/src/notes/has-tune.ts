import { PITCH_LINE_FRAMES_PER_SECOND, type PitchLine } from '@anouta/core';
import { getSum } from '../statistics';
import { SEGMENTATION, TUNE_DETECTION } from '../tunables';
import { getSteadiedPitches, segmentPitches, type Segment } from './segment-pitches';

export type ClipKind = 'hum' | 'take';

const SLOPE_FRAMES = 4;

function getSteadySeconds({ steadyFrameCount }: Segment): number {
  return steadyFrameCount / PITCH_LINE_FRAMES_PER_SECOND;
}

/** Returns the fraction of voiced time in which the pitch falls: about one half in song. */
function getFallingFraction(pitches: number[]): number {
  const slopes = pitches
    .slice(SLOPE_FRAMES)
    .flatMap((pitch, start) =>
      pitches.slice(start, start + SLOPE_FRAMES + 1).includes(0) ? [] : [pitch - pitches[start]],
    );
  return slopes.filter((slope) => slope < 0).length / slopes.length;
}

/** Speech holds no pitch for long, and sinks within most of its syllables. */
function isSpeech(pitches: number[], segments: Segment[]): boolean {
  const lengths = segments.map(getSteadySeconds);
  const heldSeconds = getSum(lengths.map((seconds) => seconds * seconds)) / getSum(lengths);
  const fallingExcess = Math.max(0, getFallingFraction(pitches) - 0.5);
  return (
    heldSeconds < TUNE_DETECTION.minHeldSeconds + TUNE_DETECTION.heldSecondsPerFall * fallingExcess
  );
}

/** Tells a tune from silence, noise, speech and one held note. A take needs more tune than a hum. */
export function hasTune(pitchLine: PitchLine, kind: ClipKind = 'hum'): boolean {
  const pitches = getSteadiedPitches(pitchLine);
  const segments = segmentPitches(pitches, SEGMENTATION.fineSplitError);
  const notes = segments.filter(
    (segment) => getSteadySeconds(segment) >= TUNE_DETECTION.minNoteSeconds,
  );
  const notePitches = notes.map(({ pitch }) => pitch);
  return (
    notes.length >= TUNE_DETECTION.minNoteCount[kind] &&
    getSum(notes.map(getSteadySeconds)) >= TUNE_DETECTION.minSteadySeconds[kind] &&
    Math.max(...notePitches) - Math.min(...notePitches) >= TUNE_DETECTION.minRangeSemitones &&
    !isSpeech(pitches, segments)
  );
}
