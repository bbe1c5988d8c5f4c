import { getMedian, getQuantile, getSum } from '../statistics';
import { PITCH_TRACKING } from '../tunables';
import { isHarmonic } from './pitch-candidates';
import type { SpectralPeak } from './spectral-peaks';
import { findVoicedRuns } from './voiced-runs';

function getPower(peaks: SpectralPeak[]): number {
  return getSum(peaks.map(({ power }) => power));
}

/**
 * Unvoices what was tracked of a television or a talker while the singer paused. Their level shows
 * between the singer's harmonics, so in a quiet room even the softest notes are kept.
 */
export function removeBackground(pitches: number[], frames: SpectralPeak[][]): number[] {
  const voicePowers = frames.map((peaks, frame) => {
    const fundamentalHz = 440 * 2 ** ((pitches[frame] - 69) / 12);
    return pitches[frame] > 0
      ? getPower(peaks.filter((peak) => isHarmonic(peak, fundamentalHz)))
      : 0;
  });
  const voicedPowers = voicePowers.filter((power) => power > 0);
  const medianPower = getMedian(voicedPowers);
  const otherPowers = frames
    .map((peaks, frame) => getPower(peaks) - voicePowers[frame])
    .filter((_, frame) => voicePowers[frame] >= medianPower);
  const minPower = Math.min(
    PITCH_TRACKING.maxRunToBackground * getQuantile(otherPowers, PITCH_TRACKING.backgroundQuantile),
    PITCH_TRACKING.maxRunToVoice * getQuantile(voicedPowers, PITCH_TRACKING.loudQuantile),
  );

  const kept = pitches.slice();
  for (const { start, end } of findVoicedRuns(pitches)) {
    if (Math.max(...voicePowers.slice(start, end)) < minPower) kept.fill(0, start, end);
  }
  return kept;
}
