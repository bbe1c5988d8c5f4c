import { LIMITS } from '@anouta/core';
import { createMp3Encoder } from 'wasm-media-encoders';

/** -16.5 dBFS. */
const TARGET_RMS = 0.15;
/** -1.4 dBFS, which leaves room for the overshoot of MP3 coding. */
const MAX_PEAK = 0.85;
const FADE_OUT_SECONDS = 3;
const BITRATE_KBPS = 80;
/** The samples by which the encoder's delay and padding lengthen a stream. */
const MP3_PADDING_SAMPLE_COUNT = 1152;

/** Returns how many samples make an MP3 stream of `LIMITS.previewSeconds`. */
export function countPreviewSamples(sampleRate: number): number {
  return LIMITS.previewSeconds * sampleRate - MP3_PADDING_SAMPLE_COUNT;
}

/** Brings mono `samples` to the loudness of all previews, fades them out and encodes them as MP3. */
export async function masterPreview(
  samples: Float32Array,
  sampleRate: number,
): Promise<Uint8Array> {
  const { rms, peak } = measureLevels(samples);
  const gain = peak > 0 ? Math.min(TARGET_RMS / rms, MAX_PEAK / peak) : 0;
  const fadeSampleCount = FADE_OUT_SECONDS * sampleRate;
  const mastered = samples.map((sample, index) => {
    const fade = Math.min(1, (samples.length - 1 - index) / fadeSampleCount);
    return sample * gain * fade * fade;
  });

  const encoder = await createMp3Encoder();
  encoder.configure({ sampleRate, channels: 1, bitrate: BITRATE_KBPS });
  // The encoder reuses its output buffer, so the first result is copied before the second call.
  return Buffer.concat([encoder.encode([mastered]).slice(), encoder.finalize()]);
}

export function measureLevels(samples: Float32Array): { rms: number; peak: number } {
  let energy = 0;
  let peak = 0;
  for (const sample of samples) {
    energy += sample * sample;
    peak = Math.max(peak, Math.abs(sample));
  }
  return { rms: Math.sqrt(energy / samples.length), peak };
}
