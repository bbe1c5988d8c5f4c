import { describe, expect, it } from 'vitest';

import {
  createMidiFile,
  createNotes,
  type MidiTrack,
} from '../../../../../test/support/score-files';
import { readScore } from '../read-score';

const TUNE = [64, 65, 67, 69, 67, 65, 64, 62, 60, 62, 64, 60];
const repeatPitches = (pitches: number[], count: number) => Array(count).fill(pitches).flat();
const tune = createNotes(TUNE, [1.5, 0.5, 2]);
const BACKING = {
  'block chords': createNotes(
    [
      [48, 52, 55],
      [53, 57, 60],
      [43, 47, 50, 53],
      [45, 48, 52],
    ],
    [4],
    1,
  ),
  'a walking bass': createNotes(repeatPitches([36, 38, 40, 41, 43, 45, 43, 41], 2), [1], 2),
  'a high arpeggio': createNotes(repeatPitches([72, 76, 79, 84, 77, 81, 84, 89], 4), [0.5], 3),
  'a held descant': createNotes([79, 81, 83, 84], [4], 4),
  'a short fill': createNotes([72, 74, 76, 77, 79, 81], [0.25, 0.5], 5),
  drums: createNotes(repeatPitches([60, 62, 63, 64, 65, 67], 3), [1, 0.5], 9),
};

const readMidi = (...tracks: MidiTrack[]) => readScore(createMidiFile(...tracks), 'a.MID');
const readPitches = (...tracks: MidiTrack[]) => readMidi(...tracks).notes.map((note) => note.pitch);

describe('finding the tune in a MIDI file', () => {
  it.each(Object.entries(BACKING))('prefers it to %s in an earlier track', (_name, notes) => {
    expect(readPitches({ notes }, { notes: tune })).toEqual(TUNE);
  });

  it('separates the channels of a single track', () => {
    expect(readPitches({ notes: [...Object.values(BACKING).flat(), ...tune] })).toEqual(TUNE);
  });

  it('takes the top line of a piano part that holds its own chords', () => {
    const leftHand = createNotes(Array(16).fill([48, 52, 55]));
    expect(readPitches({ notes: [...leftHand, ...tune] })).toEqual(TUNE);
  });

  it('prefers the line that the lyrics follow to a higher countermelody', () => {
    const countermelody = createNotes(
      TUNE.map((pitch) => pitch + 7),
      [1, 2, 1],
      1,
    );
    const events = tune.map(({ start }) => ({ start, event: { type: 'lyrics', text: 'la' } }));
    expect(readPitches({ events }, { notes: countermelody }, { notes: tune })).toEqual(TUNE);
  });

  it('keeps every note of legato playing, a repeated one included', () => {
    const notes = createNotes([72, 67, 67, 60]).map((note) => ({ ...note, length: 1.05 }));
    expect(readMidi({ notes }).notes.map((note) => note.durationSeconds.toFixed(1))).toEqual(
      Array(4).fill('0.5'),
    );
  });
});

describe('MIDI chords', () => {
  it('names the chords of another track', () => {
    const { chords } = readMidi({ notes: tune }, { notes: BACKING['block chords'] });
    expect(chords.map((chord) => chord.pitchClasses)).toEqual([
      [0, 4, 7],
      [5, 9, 0],
      [7, 11, 2, 5],
      [9, 0, 4],
    ]);
  });

  it('hears a broken chord as one chord', () => {
    const { chords } = readMidi({ notes: tune }, { notes: createNotes([45, 48, 52, 48], [1], 1) });
    expect(chords).toEqual([{ startSeconds: 0, durationSeconds: 2, pitchClasses: [9, 0, 4] }]);
  });

  it('states none for a single line', () => {
    expect(readMidi({ notes: tune }).chords).toEqual([]);
  });

  it('states none when the only other track is a single moving line', () => {
    expect(readMidi({ notes: tune }, { notes: BACKING['a walking bass'] }).chords).toEqual([]);
  });
});

describe('MIDI timing', () => {
  it('applies a tempo change from another track', () => {
    const events = [{ start: 2, event: { type: 'setTempo', microsecondsPerBeat: 1e6 } }];
    const { notes } = readMidi({ events }, { notes: createNotes([60, 62, 64, 65]) });
    expect(notes.map((note) => note.startSeconds)).toEqual([0, 0.5, 1, 2]);
  });

  it('finds the downbeat when a pickup starts at tick 0', () => {
    const events = [{ start: 0, event: { type: 'timeSignature', numerator: 3, denominator: 4 } }];
    const notes = createNotes([55, 60, 62, 64, 65, 67], [0.5, 2.5]);
    expect(readMidi({ events, notes }).barStartSeconds).toEqual([0.25, 1.75, 3.25]);
  });
});

describe('bad MIDI files', () => {
  it('rejects a file that is cut short', () => {
    const bytes = createMidiFile({ notes: tune }).subarray(0, 80);
    expect(() => readScore(bytes, 'a.mid')).toThrow('truncated');
  });

  it('rejects another format under a MIDI name', () => {
    expect(() => readScore(Buffer.from('<html>'), 'a.mid')).toThrow('not a MIDI file');
  });

  it('rejects a file of drums alone', () => {
    expect(() => readMidi({ notes: BACKING.drums })).toThrow('no pitched notes');
  });

  it('rejects a small file that lasts for days', () => {
    expect(() => readMidi({ notes: createNotes([60], [500_000]) })).toThrow('more than 5000 bars');
  });
});
