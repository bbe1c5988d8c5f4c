import { describe, expect, it } from 'vitest';

import { createAbcFile } from '../../../../test/support/score-files';
import { fitHarmony } from './harmony-fit';
import { readScore } from './read-score';

function fitDownbeatChords(body: string) {
  return fitHarmony(readScore(createAbcFile(body), 'a.abc'))
    .filter((chord) => chord.startSeconds % 4 === 0)
    .map((chord) => chord.pitchClasses.join(' '));
}

describe('fitHarmony', () => {
  it('gives a major tune its three primary chords', () => {
    expect(fitDownbeatChords('G B d B | c e e c | A ^F D A | G4')).toEqual([
      '7 11 2',
      '0 4 7',
      '2 6 9',
      '7 11 2',
    ]);
  });

  it('gives a minor tune minor chords and a major dominant', () => {
    expect(fitDownbeatChords('A c e c | d f f d | e B ^G B | A4')).toEqual([
      '9 0 4',
      '2 5 9',
      '4 8 11',
      '9 0 4',
    ]);
  });
});
