import type { MidiEvent } from 'midi-file';

import type { SequenceNote, SequencePart } from '../sequence';

export interface TimedEvent {
  event: MidiEvent;
  /** In quarter notes. */
  start: number;
}

const PERCUSSION_CHANNEL = 9;
/** Syllables are paired with notes on a grid of this many steps to a quarter note. */
const SYLLABLE_GRID_STEPS = 8;

/** Returns one part for each pitched channel of a track. */
export function readTrackParts(track: TimedEvent[]): SequencePart[] {
  const trackEnd = track.at(-1)?.start ?? 0;
  const notesByChannel = new Map<number, SequenceNote[]>();
  const soundingNotes = new Map<number, { note: SequenceNote; isRetriggered: boolean }>();
  let name = '';

  for (const { event, start } of track) {
    if (event.type === 'trackName') name = event.text;
    if (event.type !== 'noteOn' && event.type !== 'noteOff') continue;
    if (event.channel === PERCUSSION_CHANNEL) continue;

    const key = event.channel * 256 + event.noteNumber;
    const sounding = soundingNotes.get(key);
    if (event.type === 'noteOff' && sounding?.isRetriggered) {
      // Some sequencers end a repeated note just after they start its successor.
      sounding.isRetriggered = false;
      if (start - sounding.note.start < 1 / 8) continue;
    }
    if (sounding) sounding.note.length = start - sounding.note.start;
    if (event.type === 'noteOff') {
      soundingNotes.delete(key);
      continue;
    }
    const note = { start, length: trackEnd - start, pitch: event.noteNumber };
    soundingNotes.set(key, { note, isRetriggered: sounding !== undefined });
    const channelNotes = notesByChannel.get(event.channel) ?? [];
    channelNotes.push(note);
    notesByChannel.set(event.channel, channelNotes);
  }
  return [...notesByChannel.values()].map((notes) => ({ name, notes, syllableCount: 0 }));
}

/** Lyric events belong to no channel, so each part is credited with those that meet its notes. */
export function countSyllables(parts: SequencePart[], syllableStarts: number[]): SequencePart[] {
  const syllableSteps = new Set(syllableStarts.map(snapToGrid));
  if (parts.length < 2 || syllableSteps.size < 8) return parts;
  return parts.map((part) => {
    const noteSteps = new Set(part.notes.map((note) => snapToGrid(note.start)));
    const matchCount = [...noteSteps].filter((step) => syllableSteps.has(step)).length;
    // A bass line meets a syllable with each of its notes, but leaves most syllables unsung.
    return { ...part, syllableCount: matchCount >= 0.75 * syllableSteps.size ? matchCount : 0 };
  });
}

function snapToGrid(position: number): number {
  return Math.round(position * SYLLABLE_GRID_STEPS);
}
