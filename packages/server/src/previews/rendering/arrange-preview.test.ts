import { getEndSeconds, readScore } from '@anouta/melody/scores';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createAbcFile, createMidiFile } from '../../../../../test/support/score-files';
import { arrangePreview } from './arrange-preview';

function arrangeAbc(instrument: string, body: string, header?: string) {
  const notes = arrangePreview(readScore(createAbcFile(body, header), 'a.abc'));
  return notes.filter((note) => note.instrument === instrument);
}

/** In seconds after the tune's first note. */
function listTuneStarts(body: string, header?: string) {
  const notes = arrangeAbc('flute', body, header);
  return notes.map((note) => Number((note.startSeconds - notes[0].startSeconds).toFixed(2)));
}

describe('arrangePreview', () => {
  it('starts at the tune, not at the silent bars before it', () => {
    const [firstNote] = arrangeAbc('flute', '"C"z4 | z4 | z3 G | C4 | E4 |');
    expect(firstNote.startSeconds).toBeCloseTo(0.2);
  });

  it('shortens an interlude to one bar', () => {
    expect(listTuneStarts('C4 | Z8 | E4 |').slice(0, 2)).toEqual([0, 8]);
  });

  it('repeats a short tune until the end', () => {
    expect(listTuneStarts('C4 | E4 |')).toEqual([0, 4, 8, 12, 16, 20, 24, 28]);
  });

  it('keeps the metre when it repeats a tune with a pickup', () => {
    expect(listTuneStarts('G | C4 | E3 |').slice(0, 6)).toEqual([0, 1, 5, 8, 9, 13]);
  });

  it.each([
    ['high', "c' e' g' c'' |"],
    ['low', 'C,, E,, G,, C, |'],
  ])('moves a %s tune to between A3 and A4', (_name, body) => {
    expect(
      arrangeAbc('flute', body)
        .slice(0, 4)
        .map((note) => note.pitch),
    ).toEqual([57, 61, 64, 69]);
  });

  it('transposes the written chords with the tune', () => {
    const bassNotes = arrangeAbc('bass', '"Am"C3 | "F"c3 |', 'M:3/4\nL:1/4\nK:C');
    expect(bassNotes.slice(0, 2).map((note) => note.pitch % 12)).toEqual([6, 2]);
  });

  it('harmonises a tune that has no chords', () => {
    const chordNotes = arrangeAbc('piano', 'C E G c | G E C2 |');
    expect(new Set(chordNotes.map((note) => note.pitch % 12))).toEqual(new Set([9, 1, 4]));
  });

  it('slows a fast tune', () => {
    expect(listTuneStarts('CDEF GABc |', 'M:4/4\nL:1/8\nQ:1/4=150\nK:C')[1]).toBe(0.26);
  });

  it('arranges any score that the readers accept', () => {
    const note = fc.record({
      start: fc.nat(400).map((steps) => steps / 16),
      length: fc.constantFrom(1 / 480, 0.25, 1, 7, 60),
      pitch: fc.nat(127),
    });
    const files = fc.record({
      notes: fc.uniqueArray(note, { minLength: 1, selector: ({ pitch }) => pitch }),
      microsecondsPerBeat: fc.constantFrom(1, 20_000, 500_000, 16_000_000),
      numerator: fc.constantFrom(1, 3, 4, 64),
      denominator: fc.constantFrom(1, 4, 64),
    });
    const property = fc.property(files, ({ notes, microsecondsPerBeat, ...meter }) => {
      const events = [
        { start: 0, event: { type: 'setTempo', microsecondsPerBeat } },
        { start: 0, event: { type: 'timeSignature', ...meter } },
      ];
      const played = arrangePreview(readScore(createMidiFile({ notes, events }), 'a.mid'));
      expect(played.some(({ instrument }) => instrument === 'flute')).toBe(true);
      expect(played.length).toBeLessThan(5000);
      expect(played.map(getEndSeconds).every(Number.isFinite)).toBe(true);
    });
    fc.assert(property, { seed: 1961, numRuns: 500 });
  });
});
