import { describe, expect, it } from 'vitest';
import { getMean } from '../statistics';
import { removeTremor } from './remove-tremor';

const STEADY_PITCHES = [60, 62, 65, 60, 67].flatMap((pitch, index) =>
  Array(index === 2 ? 4 : 50).fill(pitch),
);

describe('removeTremor', () => {
  it.each([4.3, 5.5, 6.8])('removes most of a tremor at %d Hz', (rateHz) => {
    const pitches = STEADY_PITCHES.map(
      (pitch, frame) => pitch + Math.sin((2 * Math.PI * rateHz * frame) / 50),
    );
    const errors = removeTremor(pitches).map((pitch, frame) =>
      Math.abs(pitch - STEADY_PITCHES[frame]),
    );

    expect(getMean(errors)).toBeLessThan(0.2);
  });

  it('keeps a note that is shorter than one cycle of tremor', () => {
    expect(removeTremor(STEADY_PITCHES)).toEqual(STEADY_PITCHES);
  });
});
