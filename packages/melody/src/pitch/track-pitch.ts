import type { PitchLine } from '@anouta/core';
import resample from '@audio/resample-polyphase';
import { getSum } from '../statistics';
import { PITCH_TRACKING, SPECTRUM } from '../tunables';
import { findPitchCandidates } from './pitch-candidates';
import { findPitchPath } from './pitch-path';
import { removeBackground } from './remove-background';
import { findSpectralPeaks } from './spectral-peaks';

function isLevelDip(levels: number[], frame: number): boolean {
  const { dipRadiusFrames, dipLevelRatio } = PITCH_TRACKING;
  const before = Math.max(...levels.slice(Math.max(0, frame - dipRadiusFrames), frame));
  const after = Math.max(...levels.slice(frame + 1, frame + 1 + dipRadiusFrames));
  return levels[frame] < dipLevelRatio * Math.min(before, after);
}

/**
 * Tracks the pitch of the most prominent voice in mono `samples`. A brief dip in level is marked
 * unvoiced, because it is all that separates two notes of one pitch.
 */
export function trackPitch(samples: Float32Array, sampleRate: number): PitchLine {
  const frames = findSpectralPeaks(
    resample(samples, { from: sampleRate, to: SPECTRUM.sampleRateHz }),
  );
  const levels = frames.map((peaks) => getSum(peaks.map(({ weight }) => weight)));
  const pitches = findPitchPath(frames.map(findPitchCandidates));
  return removeBackground(pitches, frames).map((pitch, frame) =>
    isLevelDip(levels, frame) ? 0 : Math.round(100 * pitch),
  );
}
