import { PITCH_LINE_FRAMES_PER_SECOND, type PitchLine } from '@anouta/core';
import { getSum } from '../statistics';
import { SEGMENTATION, TUNE_DETECTION } from '../tunables';
import { getSteadiedPitches, segmentPitches } from './segment-pitches';

export type ClipKind = 'hum' | 'take';

export function hasTune(pitchLine: PitchLine, kind: ClipKind = 'hum'): boolean {
  const notes = segmentPitches(getSteadiedPitches(pitchLine), SEGMENTATION.fineSplitError).filter(
    ({ steadyFrameCount }) => steadyFrameCount >= 3,
  );
  const pitches = notes.map(({ pitch }) => pitch);
  const steadySeconds =
    getSum(notes.map((note) => note.steadyFrameCount)) / PITCH_LINE_FRAMES_PER_SECOND;
  return (
    notes.length >= 4 &&
    steadySeconds >= TUNE_DETECTION.minSteadySeconds[kind] &&
    Math.max(...pitches) - Math.min(...pitches) >= TUNE_DETECTION.minRangeSemitones
  );
}
