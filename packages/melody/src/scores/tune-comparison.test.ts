import { describe, expect, it } from 'vitest';

import { createAbcFile } from '../../../../test/support/score-files';
import { readScore } from './read-score';
import { createTuneOutline, isSameTune } from './tune-comparison';

const readOutline = (body: string, header?: string) =>
  createTuneOutline(readScore(createAbcFile(body, header), 'a.abc').notes);

const TWINKLE = 'C C G G | A A G2 | F F E E | D D C2 | G G F F | E E D2 | G G F F | E E D2 |';

describe('isSameTune', () => {
  it('accepts another key and tempo', () => {
    const body = 'G G d d | e e d2 | c c B B | A A G2 | d d c c | B B A2 | d d c c | B B A2 |';
    expect(isSameTune(readOutline(TWINKLE), readOutline(body, 'L:1/4\nQ:1/4=150\nK:G'))).toBe(true);
  });

  it('accepts an introduction and an ornament', () => {
    const body = `c e g e | d B G2 | ${TWINKLE.replace('D D C2', 'D D3/4E/4 C2')}`;
    expect(isSameTune(readOutline(TWINKLE), readOutline(body))).toBe(true);
  });

  it('rejects another tune on the same scale', () => {
    const body = 'E D C D | E E E2 | D D D2 | E G G2 | E D C D | E E E E | D D E D | C4 |';
    expect(isSameTune(readOutline(TWINKLE), readOutline(body))).toBe(false);
  });
});
