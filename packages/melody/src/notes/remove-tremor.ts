import { PITCH_LINE_FRAMES_PER_SECOND } from '@anouta/core';
import { getPrefixSums, getSum, getSaturation } from '../statistics';
import { TREMOR } from '../tunables';

interface Tremor {
  /** Its share of each frame's pitch, in semitones. */
  offsets: number[];
  explainedFrameCount: number;
}

/** Window weight of about three frames, so that a few frames alone never count as a tremor. */
const FRAME_COUNT_PRIOR = 3 * TREMOR.radiusFrames;

function getMovingSums(values: number[], radius: number): number[] {
  const sums = getPrefixSums(values);
  return values.map(
    (_, index) =>
      sums[Math.min(values.length, index + radius + 1)] - sums[Math.max(0, index - radius)],
  );
}

function getTriangularSums(values: number[]): number[] {
  const radius = TREMOR.radiusFrames / 2;
  return getMovingSums(getMovingSums(values, radius), radius);
}

/**
 * Subtracts vibrato or tremor from `pitches` (0 where unvoiced). Smoothing would erase short notes
 * too, so this fits a local sinusoid to the pitch's slope, where notes leave only brief spikes.
 */
export function removeTremor(pitches: number[]): number[] {
  const usableFlags = pitches.map((pitch, frame) =>
    pitch > 0 && Math.abs(pitch - pitches[frame - 1]) < TREMOR.maxSlopeSemitones ? 1 : 0,
  );
  const slopes = pitches.map((pitch, frame) =>
    usableFlags[frame] ? pitch - pitches[frame - 1] : 0,
  );
  const counts = getTriangularSums(usableFlags).map((count) => count + FRAME_COUNT_PRIOR);
  const energies = getTriangularSums(slopes.map((slope) => slope * slope + 1e-6));

  const fitTremor = (rateHz: number): Tremor => {
    const radiansPerFrame = (2 * Math.PI * rateHz) / PITCH_LINE_FRAMES_PER_SECOND;
    const [cosines, sines] = [Math.cos, Math.sin].map((wave) =>
      getTriangularSums(
        slopes.map((slope, frame) => slope * wave(radiansPerFrame * (frame - 0.5))),
      ),
    );
    const fractions = counts.map(
      (count, frame) => (2 * (cosines[frame] ** 2 + sines[frame] ** 2)) / (count * energies[frame]),
    );
    const offsets = counts.map((count, frame) => {
      const phase = radiansPerFrame * frame;
      const integral = cosines[frame] * Math.sin(phase) - sines[frame] * Math.cos(phase);
      const gain = getSaturation(fractions[frame] ** 2, TREMOR.halfRemovalFraction ** 2);
      return (gain * integral) / (count * Math.sin(radiansPerFrame / 2));
    });
    return {
      offsets,
      explainedFrameCount: getSum(fractions.filter((_, frame) => usableFlags[frame])),
    };
  };

  const [{ offsets }] = TREMOR.ratesHz
    .map(fitTremor)
    .sort((a, b) => b.explainedFrameCount - a.explainedFrameCount);
  return pitches.map((pitch, frame) => (pitch > 0 ? pitch - offsets[frame] : 0));
}
