import { type MidiData, type MidiEvent, parseMidi } from 'midi-file';

import { ScoreError } from '../score-error';
import { checkByteCount, checkNoteCount, SCORE_LIMITS } from '../score-limits';
import { createMeter, type Sequence, type TempoChange } from '../sequence';
import { layOutBars, type MeterChange } from './midi-bars';
import { countSyllables, readTrackParts, type TimedEvent } from './midi-parts';

/** The tempo of a MIDI file until its first tempo event. */
const MIDI_DEFAULT_QUARTERS_PER_MINUTE = 120;

export function readMidi(bytes: Uint8Array): Sequence {
  checkByteCount(bytes.length, SCORE_LIMITS.maxMidiBytes);
  const { header, tracks } = parseMidiFile(bytes);
  // With SMPTE timing, ticks count real time, and tempo events have no effect.
  const ticksPerSecond = (header.framesPerSecond ?? 0) * (header.ticksPerFrame ?? 0);
  const ticksPerQuarter =
    header.ticksPerBeat ?? (ticksPerSecond * 60) / MIDI_DEFAULT_QUARTERS_PER_MINUTE;
  if (!ticksPerQuarter) throw new ScoreError('invalid MIDI file: the time division is 0');

  const timedTracks = tracks.map((events) => addPositions(events, ticksPerQuarter));
  const parts = timedTracks.flatMap(readTrackParts);
  checkNoteCount(parts.reduce((count, part) => count + part.notes.length, 0));

  const tempoChanges: TempoChange[] = [
    { start: 0, quartersPerMinute: MIDI_DEFAULT_QUARTERS_PER_MINUTE },
  ];
  const meterChanges: MeterChange[] = [];
  const syllableStarts: number[] = [];
  const metaEvents = timedTracks.flatMap((track) => track.filter(({ event }) => 'meta' in event));
  for (const { event, start } of metaEvents.sort((a, b) => a.start - b.start)) {
    if (event.type === 'setTempo' && !ticksPerSecond) {
      tempoChanges.push({ start, quartersPerMinute: 60e6 / event.microsecondsPerBeat });
    } else if (event.type === 'timeSignature') {
      const meter = createMeter(event.numerator, event.denominator);
      if (meter) meterChanges.push({ start, meter });
    } else if (event.type === 'lyrics' || event.type === 'text') {
      // Karaoke files store their syllables as text events.
      syllableStarts.push(start);
    }
  }

  return {
    parts: countSyllables(parts, syllableStarts),
    chordChanges: [],
    tempoChanges,
    ...layOutBars(meterChanges, parts),
  };
}

function parseMidiFile(bytes: Uint8Array): MidiData {
  if (new TextDecoder().decode(bytes.subarray(0, 4)) !== 'MThd') {
    throw new ScoreError('not a MIDI file: it does not start with "MThd"');
  }
  let midi: MidiData;
  try {
    midi = parseMidi(bytes);
  } catch (cause) {
    throw new ScoreError(`invalid MIDI file: ${String(cause)}`, { cause });
  }
  // The parser accepts a file that stops early, which would import as part of a tune.
  if (midi.tracks.length < midi.header.numTracks || !midi.tracks.at(-1)?.some(isEndOfTrack)) {
    throw new ScoreError('the MIDI file is truncated: its last track has no end');
  }
  return midi;
}

function isEndOfTrack(event: MidiEvent): boolean {
  return event.type === 'endOfTrack';
}

function addPositions(events: MidiEvent[], ticksPerQuarter: number): TimedEvent[] {
  let tick = 0;
  return events.map((event) => {
    if (event.deltaTime < 0) throw new ScoreError('invalid MIDI file: a delta time overflows');
    tick += event.deltaTime;
    return { event, start: tick / ticksPerQuarter };
  });
}
