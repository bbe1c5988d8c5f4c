import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import {
  createAbcFile,
  createMidiFile,
  createMusicXmlFile,
  createNotes,
  createXmlNote,
} from '../../../../test/support/score-files';
import { getEndSeconds, type Score } from '../score';
import { readScore } from './read-score';
import { ScoreError } from './score-error';
import { SCORE_LIMITS } from './score-limits';

const RUN_OPTIONS = { seed: 1961, numRuns: 500 };

const MUSIC_XML = createMusicXmlFile([createXmlNote('C4', 4), createXmlNote('E4', 4)]);
const VALID_FILES = {
  'a.mid': createMidiFile(
    {
      events: [
        { start: 0, event: { type: 'setTempo', microsecondsPerBeat: 600_000 } },
        { start: 0, event: { type: 'timeSignature', numerator: 3, denominator: 4 } },
      ],
    },
    { notes: createNotes([60, 62, 64, 65]) },
    { notes: createNotes([[48, 52, 55]], [4], 1) },
  ),
  'a.abc': createAbcFile('|: "C"C (3DEF G- |1 G4 :|2 [CE]4 !D.C.!|]'),
  'a.musicxml': MUSIC_XML,
  'a.mxl': zipSync({ 'score.xml': MUSIC_XML }, { mtime: '2000-01-01' }),
};

const numberText = fc.constantFrom(
  '',
  '0',
  '1',
  '2',
  '3',
  '4',
  '-1',
  '0.5',
  '1e9',
  '99999999999',
  'x',
  '\0',
  '\ud800',
);
const fillTemplates = (templates: string[]) =>
  fc
    .array(fc.tuple(fc.constantFrom(...templates), numberText), { maxLength: 16, size: 'max' })
    .map((items) => items.map(([template, value]) => template.replaceAll('#', value)).join(''));

const abcBody = fillTemplates([
  'C#',
  '^f#-',
  'B,/#',
  'z#',
  'Z#',
  '(#',
  '[CEG]#',
  '>',
  '&',
  '|',
  '|:',
  ':|',
  '::',
  '|#',
  '|1-#',
  '"G#"',
  '{ab}',
  '!segno!',
  '!coda!',
  '!fine!',
  '!D.C.!',
  '!D.S.!',
  '[Q:1/4=#]',
  '[M:#/#]',
  '[L:1/#]',
  '[K:#]',
  '\nV:#\n',
  '\nP:A\n',
]);
const xmlMeasure = fillTemplates([
  createXmlNote('E4'),
  createXmlNote('G4', 2, '<chord/><tie type="stop"/>'),
  '<note><pitch><step>C</step><alter>#</alter><octave>4</octave></pitch><duration>#</duration></note>',
  '<note><pitch><step>#</step><octave>#</octave></pitch><duration>1</duration></note>',
  '<backup><duration>#</duration></backup>',
  '<attributes><divisions>#</divisions></attributes>',
  '<attributes><time><beats>#</beats><beat-type>4</beat-type></time></attributes>',
  '<harmony><root><root-step>C</root-step><root-alter>#</root-alter></root><offset>#</offset></harmony>',
  '<barline><repeat direction="backward" times="#"/></barline>',
  '<barline><ending type="start" number="#"/></barline>',
  '<sound tempo="#"/>',
  '<sound dalsegno="#" tocoda="#"/>',
]);

function isValidScore({ notes, chords, barStartSeconds, beatsPerBar }: Score) {
  const isSequential = (spans: Score['notes'] | Score['chords']) =>
    spans.every(
      (span, index) =>
        span.startSeconds >= 0 &&
        span.durationSeconds > 0 &&
        getEndSeconds(span) <= (spans[index + 1]?.startSeconds ?? Number.MAX_VALUE) + 1e-6,
    );
  return (
    notes.length > 0 &&
    isSequential(notes) &&
    isSequential(chords) &&
    notes.every(({ pitch }) => Number.isInteger(pitch) && pitch >= 0 && pitch <= 127) &&
    barStartSeconds.every((start, index) => start > (barStartSeconds[index - 1] ?? -1)) &&
    Number.isInteger(beatsPerBar)
  );
}

function isReadOrRejected(bytes: Uint8Array, fileName: string) {
  try {
    return isValidScore(readScore(bytes, fileName));
  } catch (error) {
    if (error instanceof ScoreError) return true;
    throw error;
  }
}

function assertAllHandled(files: fc.Arbitrary<Uint8Array>, fileName: string) {
  fc.assert(
    fc.property(files, (bytes) => isReadOrRejected(bytes, fileName)),
    RUN_OPTIONS,
  );
}

describe('readScore returns a valid score or throws ScoreError', () => {
  it.each(Object.entries(VALID_FILES))('for %s with corrupt bytes', (fileName, bytes) => {
    const edits = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { maxLength: 4 });
    const files = fc.noBias(edits).map((entries) => {
      const replacements = new Map(entries);
      return bytes.map((byte, index) => replacements.get(index) ?? byte);
    });
    assertAllHandled(files, fileName);
  });

  it.each(Object.entries(VALID_FILES))('for %s cut at any length', (fileName, bytes) => {
    assertAllHandled(
      fc.nat(bytes.length).map((length) => bytes.subarray(0, length)),
      fileName,
    );
  });

  it('for ABC symbols in any order, with any numbers', () => {
    assertAllHandled(
      abcBody.map((body) => createAbcFile(body)),
      'a.abc',
    );
  });

  it('for MusicXML elements in any order, with any numbers', () => {
    const parts = fc.array(fc.array(xmlMeasure, { maxLength: 3 }), { maxLength: 2 });
    assertAllHandled(
      parts.map((measures) => createMusicXmlFile(...measures)),
      'a.musicxml',
    );
  });
});

describe('readScore', () => {
  it('lists the supported extensions for any other', () => {
    expect(() => readScore(new Uint8Array(), 'a.pdf')).toThrow('".pdf"; expected one of .mid');
  });

  it.each([
    ['a.mid', SCORE_LIMITS.maxMidiBytes],
    ['a.abc', SCORE_LIMITS.maxAbcBytes],
    ['a.musicxml', SCORE_LIMITS.maxMusicXmlBytes],
  ])('rejects %s past its size limit', (fileName, maxBytes) => {
    expect(() => readScore(new Uint8Array(maxBytes + 1), fileName)).toThrow(
      `the limit is ${maxBytes}`,
    );
  });
});
