import { pitchLineSchema } from '@anouta/core';
import { describe, expect, it } from 'vitest';
import { encodeWav } from '../../../dev/encode-wav';
import { createSeededRandom } from '../../../dev/seeded-random';
import { synthesizeHum } from '../../../dev/synthesize-hum';
import { composeTune, TEST_SAMPLE_RATE } from '../../../test/support/test-tunes';
import { extractPitchLine } from './extract-pitch-line';

const LONG_CLIP = synthesizeHum(composeTune(1), {
  sampleRate: TEST_SAMPLE_RATE,
  durationSeconds: 32,
});

describe('extractPitchLine', () => {
  it.each([
    ['hum', 500],
    ['take', 1500],
  ])('cuts a long %s to %i frames', async (kind, frameCount) => {
    const { pitchLine } = await extractPitchLine(LONG_CLIP, kind);

    expect(pitchLineSchema.parse(pitchLine)).toHaveLength(frameCount);
  });

  it('finds no tune in noise', async () => {
    const random = createSeededRandom(1);
    const noise = new Float32Array(10 * TEST_SAMPLE_RATE).map(() => 0.1 * random.nextNormal());

    expect(
      (await extractPitchLine(encodeWav([noise], TEST_SAMPLE_RATE), 'hum')).pitchLine,
    ).toBeNull();
  });
});
