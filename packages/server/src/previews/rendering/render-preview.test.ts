import { decodeClip } from '@anouta/melody';
import { readScore } from '@anouta/melody/scores';
import { describe, expect, it } from 'vitest';

import { createAbcFile } from '../../../../../test/support/score-files';
import { arrangePreview } from './arrange-preview';
import { measureLevels } from './master-preview';
import { renderPreview } from './render-preview';
import { SAMPLE_RATE, synthesizeNotes } from './synthesizer';

const SPARSE_TUNE = readScore(createAbcFile('"C"C2 z2 | "G"D2 z2 |'), 'a.abc');
const BUSY_TUNE = readScore(createAbcFile('"C"C/D/E/F/ G/A/B/c/ | "G7"d B G D |'), 'a.abc');

const [sparse, busy] = await Promise.all(
  [SPARSE_TUNE, BUSY_TUNE].map(async (score) =>
    decodeClip(await renderPreview(score), { minSeconds: 0, maxSeconds: 60 }),
  ),
);

const measureDecibels = (samples: Float32Array) => 20 * Math.log10(measureLevels(samples).rms);

async function measureInstruments(...instruments: string[]) {
  const notes = arrangePreview(BUSY_TUNE).filter((note) => instruments.includes(note.instrument));
  return measureDecibels(await synthesizeNotes(notes, 8 * SAMPLE_RATE));
}

describe('renderPreview', () => {
  it('lasts 30 seconds', () => {
    expect(busy.samples.length / busy.sampleRate).toBeCloseTo(30, 1);
  });

  it('makes a sparse and a busy tune equally loud', () => {
    expect(Math.abs(measureDecibels(sparse.samples) - measureDecibels(busy.samples))).toBeLessThan(
      1,
    );
  });

  it('does not clip', () => {
    expect(measureLevels(sparse.samples).peak).toBeLessThan(0.95);
  });

  it('fades out', () => {
    const ending = busy.samples.subarray(-busy.sampleRate / 4);
    expect(measureDecibels(ending)).toBeLessThan(measureDecibels(busy.samples) - 30);
  });

  it('keeps the tune well above the accompaniment', async () => {
    const tuneDecibels = await measureInstruments('flute', 'vibraphone');
    expect(tuneDecibels - (await measureInstruments('piano', 'bass'))).toBeGreaterThan(5);
  });
});
