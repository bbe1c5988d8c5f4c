import { describe, expect, it } from 'vitest';
import { hasTune } from './has-tune';

const GAP = [0, 0, 0];

function singNotes(pitches) {
  return pitches.flatMap((pitch) => [...Array(20).fill(100 * pitch), ...GAP]);
}

describe('hasTune', () => {
  it('accepts five notes as a hum', () => {
    expect(hasTune(singNotes([60, 62, 64, 62, 60]), 'hum')).toBe(true);
  });

  it('refuses five notes as a take', () => {
    expect(hasTune(singNotes([60, 62, 64, 62, 60]), 'take')).toBe(false);
  });

  it('refuses silence', () => {
    expect(hasTune(Array(500).fill(0))).toBe(false);
  });

  it('refuses one pitch, however often it is repeated', () => {
    expect(hasTune(singNotes(Array(12).fill(60)))).toBe(false);
  });

  it('refuses the short falling syllables of speech', () => {
    const pitchLine = Array.from({ length: 36 }, (_, syllable) => [
      ...Array.from({ length: 9 }, (_, frame) => 5000 + 130 * (syllable % 4) - 18 * frame),
      ...GAP,
    ]).flat();

    expect(hasTune(pitchLine)).toBe(false);
  });
});
