import { describe, expect, it } from 'vitest';

import { createAbcFile } from '../../../../../test/support/score-files';
import { readScore } from '../read-score';

const readAbc = (body: string, header?: string) => readScore(createAbcFile(body, header), 'a.abc');
const readPitches = (body: string, header?: string) =>
  readAbc(body, header).notes.map((note) => note.pitch);
const readLetters = (body: string, header?: string) =>
  readPitches(body, header)
    .map((pitch) => 'C.D.EF.G.A.B'[pitch % 12])
    .join('');
const readStarts = (body: string, header?: string) =>
  readAbc(body, header).notes.map((note) => Number(note.startSeconds.toFixed(3)));

describe('ABC pitches', () => {
  it('applies the key signature in every octave', () => {
    expect(readPitches("F, F f f'", 'K:G')).toEqual([54, 66, 78, 90]);
  });

  it('keeps an accidental until the bar line', () => {
    expect(readPitches('^C C c C | C')).toEqual([61, 61, 72, 61, 60]);
  });

  it('follows a key change', () => {
    expect(readPitches('F B | [K:F] F B', 'K:G')).toEqual([66, 71, 65, 70]);
  });

  it('leaves out grace notes and trills', () => {
    expect(readLetters('{B}C TD')).toBe('CD');
  });

  it('takes the top note of a written chord', () => {
    expect(readLetters('[CEG] [DFA]')).toBe('GA');
  });

  it('leaves out a voice overlay', () => {
    expect(readLetters('"^A & B"C2 D2 & e4 :| F4')).toBe('CDCDF');
  });

  it('finds the tune in the second voice', () => {
    expect(readLetters('V:1\nC,,4 | G,,4 |\nV:2\nE F G2 | A B G2 |')).toBe('EFGABG');
  });
});

describe('ABC rhythm', () => {
  it('joins a tie across a bar line, with its accidental', () => {
    expect(readAbc('z3 ^F- | F2').notes).toEqual([
      { startSeconds: 3, durationSeconds: 3, pitch: 66 },
    ]);
  });

  it('fits a triplet into two beats', () => {
    expect(readStarts('(3CDE F G')).toEqual([0, 0.667, 1.333, 2, 3]);
  });

  it('applies a tempo change', () => {
    expect(readStarts('C D [Q:1/4=120] E F')).toEqual([0, 1, 2, 2.5]);
  });

  it('restores the opening tempo on a repeat', () => {
    expect(readStarts('C4 | [Q:1/4=120] D4 :|')).toEqual([0, 4, 6, 10]);
  });

  it('counts 6/8 in two dotted beats', () => {
    expect(readAbc('CDE FGA | B6', 'M:6/8\nL:1/8\nQ:3/8=60\nK:C')).toMatchObject({
      beatsPerBar: 2,
      barStartSeconds: [0, 2],
    });
  });

  it('starts no bar at a pickup, nor at a repeat sign inside a bar', () => {
    expect(readAbc('G | C4 | D3 :| G | E4 |').barStartSeconds).toEqual([1, 5, 9, 13, 17]);
  });

  it('holds a multi-bar rest for its bars', () => {
    expect(readStarts('Z2 | C4')).toEqual([8]);
  });
});

describe('ABC repeats', () => {
  it.each([
    ['a repeat', 'C4 |: D4 | E4 :| F4', 'CDEDEF'],
    ['a repeat without an opening sign', 'C4 :| D4 :|', 'CCDD'],
    ['back-to-back repeats', '|: C4 :: D4 :|', 'CCDD'],
    ['first and second endings', '|: C4 |1 D4 :|2 E4 | F4 |]', 'CDCEF'],
    ['an ending shared by two verses', '|: C4 |1,2 D4 :|3 E4 |]', 'CDCDCE'],
    ['a repeat after a second ending', 'C4 |1 D4 :|2 E4 || F4 :|', 'CDCEFF'],
    ['D.C. al Fine', 'C4 | D4 !fine!|| E4 !D.C.!|]', 'CDECD'],
    [
      'a D.C. written as text, without repeats',
      'C4 :| "^Fine"D4 || "^D.C. al Fine"E4 |]',
      'CCDECD',
    ],
    ['D.S. al Coda', 'C4 | !segno!D4 !coda!| E4 !D.S.alcoda!|| !coda!F4 |]', 'CDEDF'],
    ['a D.C. that has no Fine', 'C4 | D4 !D.C.!|]', 'CDCD'],
  ])('unrolls %s', (_name, body, expected) => {
    expect(readLetters(body)).toBe(expected);
  });

  it('plays parts in the order of the header', () => {
    expect(readLetters('P:A\nC4 |\nP:B\nD4 |', 'L:1/4\nP:A2(BA)2\nK:C')).toBe('CCDCDC');
  });
});

describe('ABC chord symbols', () => {
  it('holds each chord until the next', () => {
    expect(readAbc('"C"C4 | D2 "Bb7"E2').chords).toEqual([
      { startSeconds: 0, durationSeconds: 6, pitchClasses: [0, 4, 7] },
      { startSeconds: 6, durationSeconds: 2, pitchClasses: [10, 2, 5, 8] },
    ]);
  });

  it('does not take a rehearsal letter for a chord', () => {
    expect(readAbc('"^A"C4').chords).toEqual([]);
  });
});

describe('bad ABC files', () => {
  it('rejects prose', () => {
    expect(() => readScore(Buffer.from('a bad cabbage'), 'a.abc')).toThrow('no K: line');
  });

  it('rejects a tune book rather than guess the tune', () => {
    expect(() => readAbc('C4\n\nX:2\nK:C\nD4')).toThrow('holds 2 tunes');
  });

  it('rejects a part order that never ends', () => {
    expect(() => readAbc('P:A\nC4 |', 'P:((A999)999)999\nK:C')).toThrow('more than 5000 bars');
  });

  it('rejects a rest of a billion bars', () => {
    expect(() => readAbc('Z999999999 | C4')).toThrow('more than 5000 bars');
  });

  it('rejects a note that lasts for hours', () => {
    expect(() => readAbc('C9999')).toThrow('the limit is 3600 s');
  });
});
