import type { AudioClip } from '@anouta/melody';

import { countPreviewSamples, masterPreview, measureLevels } from './master-preview';

/** The music starts where a sample first reaches this share of the peak: -40 dB. */
const SILENCE_SHARE = 0.01;

/** Makes an MP3 preview of the opening of a recording, as loud as the rendered ones. */
export function cutRecording({ samples, sampleRate }: AudioClip): Promise<Uint8Array> {
  const threshold = SILENCE_SHARE * measureLevels(samples).peak;
  const startIndex = samples.findIndex((sample) => Math.abs(sample) >= threshold);
  return masterPreview(
    samples.subarray(startIndex, startIndex + countPreviewSamples(sampleRate)),
    sampleRate,
  );
}
