import { describe, expect, it } from 'vitest';

import { parseChordSymbol } from './chord-symbols';

describe('parseChordSymbol', () => {
  it.each([
    ['Am', [9, 0, 4]],
    ['B♭7', [10, 2, 5, 8]],
    ['Cmaj7', [0, 4, 7, 11]],
    ['Cadd9', [0, 4, 7]],
    ['Cdim7', [0, 3, 6, 9]],
    ['C+', [0, 4, 8]],
    ['D7sus4', [2, 7, 9, 0]],
    ['F#m7(b5)/A', [6, 9, 0, 4]],
    ['N.C.', []],
  ])('parses %s', (symbol, expected) => {
    expect(parseChordSymbol(symbol)).toEqual(expected);
  });

  it.each(['Fine', 'D.C.', 'Coda', 'Bridge', ''])('does not take "%s" for a chord', (text) => {
    expect(parseChordSymbol(text)).toBeUndefined();
  });
});
