import type { PitchLine } from '@anouta/core';
import resample from '@audio/resample-polyphase';
import { SPECTRUM } from '../tunables';
import { findPitchCandidates } from './pitch-candidates';
import { findPitchPath } from './pitch-path';
import { findSpectralPeaks } from './spectral-peaks';

/** Tracks the pitch of the most prominent voice in mono `samples`. */
export function trackPitch(samples: Float32Array, sampleRate: number): PitchLine {
  const peaks = findSpectralPeaks(
    resample(samples, { from: sampleRate, to: SPECTRUM.sampleRateHz }),
  );
  const pitches = findPitchPath(peaks.map(findPitchCandidates));
  return pitches.map((pitch) => Math.round(100 * pitch));
}
