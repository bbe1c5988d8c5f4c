import { type MidiEvent, writeMidi } from 'midi-file';

const TICKS_PER_QUARTER = 480;

/** ABC bodies of two tunes that are unlike each other and the built-in ones. */
export const TEST_TUNES = {
  march: 'C A F B | G2 D E | c3/2 ^F/ G E | A2 D2 | B, G E c | A3/2 F/ D B | G ^C D A | C4 |',
  lament: 'e2 _B A | F3 ^G | A/ _e/ d c ^F | G3 _B, | D2 _A G | _E3 c | B/ G/ _D F E | A,4 |',
};

/** Positions and lengths are in quarter notes. */
export interface MidiNote {
  start: number;
  length: number;
  pitch: number;
  channel?: number;
}

export interface MidiTrack {
  notes?: MidiNote[];
  events?: { start: number; event: object }[];
}

/** Lays `pitches` end to end, cycling through `lengths`. An inner array is a chord. */
export function createNotes(
  pitches: (number | number[])[],
  lengths = [1],
  channel = 0,
): MidiNote[] {
  let position = 0;
  return pitches.flatMap((chord, index) => {
    const start = position;
    const length = lengths[index % lengths.length];
    position += length;
    return [chord].flat().map((pitch) => ({ start, length, pitch, channel }));
  });
}

export function createMidiFile(...tracks: MidiTrack[]) {
  const header = { format: 1 as const, numTracks: tracks.length, ticksPerBeat: TICKS_PER_QUARTER };
  return Uint8Array.from(writeMidi({ header, tracks: tracks.map(listTrackEvents) }));
}

function listTrackEvents({ notes = [], events = [] }: MidiTrack) {
  const noteEvents = notes.flatMap(({ start, length, pitch: noteNumber, channel = 0 }) => [
    { start, event: { type: 'noteOn', channel, noteNumber, velocity: 80 } },
    { start: start + length, event: { type: 'noteOff', channel, noteNumber, velocity: 0 } },
  ]);
  const sorted = [...events, ...noteEvents].sort((first, second) => first.start - second.start);
  const ticks = sorted.map(({ start }) => Math.round(start * TICKS_PER_QUARTER));
  return [
    ...sorted.map(({ event }, index) => ({
      ...event,
      deltaTime: ticks[index] - (ticks[index - 1] ?? 0),
    })),
    { type: 'endOfTrack', deltaTime: 0 },
  ] as MidiEvent[];
}

/** By default a quarter note is the unit length, and lasts one second. */
export function createAbcFile(body: string, header = 'M:4/4\nL:1/4\nQ:1/4=60\nK:C') {
  return Buffer.from(`X:1\n${header}\n${body}\n`);
}

/** Takes the contents of each part's measures. A quarter note is one division. */
export function createMusicXmlFile(...parts: string[][]) {
  const partElements = parts.map(
    (measures, index) =>
      `<part id="P${index}">${measures.map((measure) => `<measure>${measure}</measure>`).join('')}</part>`,
  );
  return Buffer.from(
    `<?xml version="1.0"?><score-partwise>${partElements.join('')}</score-partwise>`,
  );
}

/** `name` is a letter and an octave, such as `C4`. */
export function createXmlNote(name: string, duration = 1, children = '') {
  const pitch = `<pitch><step>${name[0]}</step><octave>${name[1]}</octave></pitch>`;
  return `<note>${children}${pitch}<duration>${duration}</duration></note>`;
}
